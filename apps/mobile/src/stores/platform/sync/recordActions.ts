import type { RecordValues, TableName } from '@tarelka/core/platform/sync/registry';
import { i18n } from '../../../i18n';
import {
  writeRecordEdit,
  type OriginalRecord,
} from '../../../repositories/platform/sync/recordEdits';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { showToast } from '../common/toastStore';
import { getSession } from '../sessions/sessionStore';

/** Deletes synced records and shows `message` in a toast whose Undo restores them. */
export async function deleteRecordsWithUndo(
  table: TableName,
  ids: readonly string[],
  message: string,
): Promise<void> {
  const { records } = getSession();
  await records.runWrite((writer) => writer.deleteRecords(table, ids));
  showToast({
    message,
    onUndo: () => records.runWrite((writer) => writer.restoreRecords(table, ids)),
  });
}

/**
 * Saves what an editor changed, with `writeRelated` in the same transaction. A record that was
 * deleted meanwhile is restored, and a toast says so.
 */
export async function saveRecordEdit<Table extends TableName>(
  table: Table,
  original: OriginalRecord<Table>,
  edited: Partial<RecordValues<Table>>,
  writeRelated?: (writer: RecordWriter) => Promise<void>,
): Promise<void> {
  const { records } = getSession();
  const wasDeleted = await records.runWrite(async (writer) => {
    await writeRelated?.(writer);
    return writeRecordEdit(writer, table, original, edited);
  });
  if (wasDeleted)
    showToast({
      message: i18n.t('restoredByEdit'),
      onUndo: () => records.runWrite((writer) => writer.deleteRecords(table, [original.id])),
    });
}
