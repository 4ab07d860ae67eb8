import { pickChangedFields } from '@tarelka/core/platform/common/changedFields';
import { rebaseParts } from '@tarelka/core/platform/sync/merge';
import type { RecordValues, TableName } from '@tarelka/core/platform/sync/registry';
import type { RecordWriter } from './RecordWriter';

/** The record as it was when its editor opened. */
export type OriginalRecord<Table extends TableName> = Partial<RecordValues<Table>> & { id: string };

/**
 * Writes the fields and parts in which `edited` differs from `original`. The edit wins over an
 * earlier deletion, pulled or not, unless only the record's author may restore it. Returns true when
 * the record was deleted on this device.
 */
export async function writeRecordEdit<Table extends TableName>(
  writer: RecordWriter,
  table: Table,
  original: OriginalRecord<Table>,
  edited: Partial<RecordValues<Table>>,
): Promise<boolean> {
  const originalValues: Record<string, unknown> = original;
  const patch = pickChangedFields<Record<string, unknown>>(originalValues, edited);
  const stored = await writer.findRecord(table, original.id);
  const wasDeleted = !stored;
  if (!wasDeleted && Object.keys(patch).length === 0) return false;
  if (!writer.registry.tables[table].isDeletedByAuthor || stored?.isOwn !== false)
    await writer.restampFields(table, original.id, { deleted: false });
  const current: Record<string, unknown> | null = await writer.findRecord(table, original.id);
  for (const [field, partition] of Object.entries(writer.registry.tables[table].partitions))
    if (partition && field in patch)
      patch[field] = rebaseParts(partition, originalValues[field], patch[field], current?.[field]);
  await writer.updateRecord(table, original.id, patch as typeof edited);
  return wasDeleted;
}
