import { overlayFields, type FieldState } from '@tarelka/core/platform/sync/merge';
import { formatRecordKey, type SyncRecord } from '@tarelka/core/platform/sync/protocol';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import isDeepEqual from 'fast-deep-equal';
import {
  deleteOutboxEntries,
  readRows,
  writeOutboxEntries,
  writeRows,
  type RecordRow,
} from './recordRows';
import type { RecordWriter } from './RecordWriter';

/** `sentTimestamps` is set when the record is the server's reply to a push. */
type ReceivedRecord = SyncRecord & { sentTimestamps?: FieldState['timestamps'] };

/** The server decides every field except those with an unacknowledged local write. */
function mergeServerRecord(
  table: TableName,
  record: ReceivedRecord,
  localRow: RecordRow | undefined,
): RecordRow {
  const { id, scopeId, authorId, sentTimestamps } = record;
  const pendingFields =
    localRow?.pendingFields.filter(
      (field) => localRow.timestamps[field] !== sentTimestamps?.[field],
    ) ?? [];
  const baseRow: RecordRow = {
    table,
    id,
    scopeId,
    values: {},
    timestamps: {},
    rejectionCode: null,
    ...localRow,
    authorId,
    pendingFields,
    movedFromScopeId: pendingFields.includes('deleted')
      ? (localRow?.movedFromScopeId ?? null)
      : null,
  };
  const serverFields = Object.keys(record.values).filter((field) => !pendingFields.includes(field));
  return overlayFields(baseRow, record, serverFields);
}

export async function storeServerRecords(
  { transaction }: RecordWriter,
  table: TableName,
  records: readonly ReceivedRecord[],
): Promise<void> {
  const localRows = await readRows(transaction, table, records);
  const getLocalRow = (record: SyncRecord): RecordRow | undefined =>
    localRows.get(formatRecordKey(record));
  const changedRows = records
    .map((record) => mergeServerRecord(table, record, getLocalRow(record)))
    .filter((row) => !isDeepEqual(row, getLocalRow(row)));
  await writeRows(transaction, table, changedRows);
  if (changedRows.some((row) => !isDeepEqual(row.values, getLocalRow(row)?.values)))
    transaction.markChanged(table);

  const queuedRows = changedRows.filter((row) => getLocalRow(row)?.pendingFields.length);
  await writeOutboxEntries(
    transaction,
    table,
    queuedRows.filter((row) => row.pendingFields.length > 0),
  );
  await deleteOutboxEntries(
    transaction,
    table,
    queuedRows.filter((row) => row.pendingFields.length === 0),
  );
}
