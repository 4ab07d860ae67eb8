import { groupBy } from '@tarelka/core/platform/common/collections';
import {
  formatRecordKey,
  type PushResult,
  type RecordKey,
} from '@tarelka/core/platform/sync/protocol';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import isDeepEqual from 'fast-deep-equal';
import type { SqlReader, SqlTransaction, SqlValue } from '../../../db/LocalDatabase';
import { purgeRows, readRows, writeOutboxEntries, type RecordRow } from './recordRows';
import type { RecordWriter } from './RecordWriter';
import { storeServerRecords } from './serverRecords';
import { readPullState, writePullState } from './syncState';

export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** Returns the rows whose outbox entries match `where`, in queue order. */
export async function listOutboxRows(
  reader: SqlReader,
  where: string,
  parameters: readonly SqlValue[] = [],
  limit = -1,
): Promise<RecordRow[]> {
  const keys = await reader.query<RecordKey & { table: TableName }>(
    `SELECT table_name AS "table", scope_id AS scopeId, id FROM sync_outbox WHERE ${where} ORDER BY sequence LIMIT ?`,
    [...parameters, limit],
  );
  const rowsByTable = new Map<TableName, Map<string, RecordRow>>();
  for (const [table, tableKeys] of groupBy(keys, (key) => key.table)) {
    rowsByTable.set(table, await readRows(reader, table, tableKeys));
  }
  return keys.flatMap((key) => rowsByTable.get(key.table)?.get(formatRecordKey(key)) ?? []);
}

export function listPendingRows(reader: SqlReader, limit: number): Promise<RecordRow[]> {
  return listOutboxRows(reader, 'rejection_code IS NULL', [], limit);
}

export function listRejectedRows(reader: SqlReader): Promise<RecordRow[]> {
  return listOutboxRows(reader, 'rejection_code IS NOT NULL');
}

export async function countOutboxEntries(reader: SqlReader): Promise<OutboxCounts> {
  const [counts] = await reader.query<OutboxCounts>(
    'SELECT count(*) - count(rejection_code) AS pendingCount, count(rejection_code) AS rejectedCount FROM sync_outbox',
  );
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}

/** Applies the server's reply to `sentRows`. A field edited since it was sent stays pending. */
export async function applyPushResults(
  writer: RecordWriter,
  sentRows: readonly RecordRow[],
  results: readonly PushResult[],
): Promise<void> {
  const { transaction } = writer;
  const outcomes = sentRows.map((sentRow, index) => ({ sentRow, result: results[index] }));
  for (const [table, tableOutcomes] of groupBy(outcomes, ({ sentRow }) => sentRow.table)) {
    const acknowledgements = tableOutcomes.flatMap(({ sentRow, result }) =>
      result?.status === 'accepted' ? { ...result.record, sentTimestamps: sentRow.timestamps } : [],
    );
    await storeServerRecords(writer, table, acknowledgements);

    const rejectedRows = tableOutcomes.flatMap(({ sentRow, result }) =>
      result?.status === 'rejected' ? { ...sentRow, rejectionCode: result.rejection.code } : [],
    );
    if (rejectedRows.length === 0) continue;
    const currentRows = await readRows(transaction, table, rejectedRows);
    const isUnchanged = (row: RecordRow): boolean =>
      isDeepEqual(currentRows.get(formatRecordKey(row))?.timestamps, row.timestamps);
    await writeOutboxEntries(transaction, table, rejectedRows.filter(isUnchanged));
  }
}

/** The rows that exceeded the quota share their cause, so they are retried together. */
export async function retryRejectedRow(transaction: SqlTransaction, row: RecordRow): Promise<void> {
  if (row.rejectionCode === 'quota_exceeded')
    await transaction.query(
      'UPDATE sync_outbox SET rejection_code = NULL WHERE rejection_code = ?',
      [row.rejectionCode],
    );
  await writeOutboxEntries(transaction, row.table, [{ ...row, rejectionCode: null }]);
}

/** Drops the local version; the next pull restores the server's version, if there is one. */
export async function discardRejectedRow(
  transaction: SqlTransaction,
  row: RecordRow,
): Promise<void> {
  await purgeRows(transaction, row.table, [row]);
  const state = await readPullState(transaction);
  for (const versions of Object.values(state.cursors)) versions[row.table] = 0;
  await writePullState(transaction, state);
}
