import { groupBy } from '@tarelka/core/platform/common/collections';
import type { PullResponse } from '@tarelka/core/platform/sync/protocol';
import { deriveCopyId } from '@tarelka/core/platform/sync/registry';
import {
  formatTimestamp,
  getLatestTimestamp,
  getTimestampNodeId,
} from '@tarelka/core/platform/sync/timestamp';
import { isFutureTimestamp } from '@tarelka/core/platform/sync/timestampCap';
import isDeepEqual from 'fast-deep-equal';
import type { SqlTransaction } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';
import { listOutboxRows } from './outbox';
import { OUTBOX_TOPIC, purgeRows, type RecordRow } from './recordRows';
import type { RecordWriter } from './RecordWriter';
import { storeServerRecords } from './serverRecords';
import { readClockState, readPullState, writeClockState, writePullState } from './syncState';

/** Adopts the server's time, and abandons a logical clock that a wrong device clock pushed ahead. */
async function correctClock(
  transaction: SqlTransaction,
  serverTimeMs: number,
  offsetMs: number,
): Promise<void> {
  const { nodeId, lastTimestamp } = await readClockState(transaction);
  const serverTimestamp = formatTimestamp(serverTimeMs, 0, getTimestampNodeId(lastTimestamp));
  await writeClockState(
    transaction,
    isFutureTimestamp(lastTimestamp, serverTimeMs)
      ? { offsetMs, nodeId: null, lastTimestamp: serverTimestamp }
      : { offsetMs, nodeId, lastTimestamp: getLatestTimestamp([lastTimestamp, serverTimestamp]) },
  );
}

/** Queues every record with its original timestamps, to refill a restored server. */
async function queueAllRecords({ transaction, registry }: RecordWriter): Promise<void> {
  for (const table of registry.tableNames) {
    await transaction.query(
      `INSERT INTO sync_outbox (table_name, id, scope_id, pending_fields)
       SELECT ?, id, scope_id, (SELECT json_group_array(key) FROM json_each(fields))
       FROM ${getSqlTableName(table)} WHERE true
       ON CONFLICT DO UPDATE SET pending_fields = excluded.pending_fields`,
      [table],
    );
  }
  transaction.markChanged(OUTBOX_TOPIC);
}

/**
 * Applies the unsent fields of `row` to the record that the server moved to the user's new
 * household or copied to their scope. Without such a record, it saves a personal one.
 */
async function keepUnsentRecord(writer: RecordWriter, row: RecordRow): Promise<void> {
  const { table, id, values, pendingFields } = row;
  const copyId =
    row.movedFromScopeId === writer.userId ? id : deriveCopyId(writer.userId, table, id);
  const target = (await writer.findRecord(table, id)) ?? (await writer.findRecord(table, copyId));
  const patch = Object.fromEntries(pendingFields.map((field) => [field, values[field]]));
  if (target) await writer.updateRecord(table, target.id, patch);
  else await writer.saveRecords(table, [{ ...values, id: copyId }] as never[], 'user');
}

/**
 * Removes the records of a household that the user has left. Unsent records of their own are kept
 * where the table allows a user scope; other unsent records stay and surface as rejected.
 */
async function removeHouseholdRecords(writer: RecordWriter, householdId: string): Promise<void> {
  const { transaction, registry } = writer;
  for (const table of registry.tableNames.filter((name) =>
    registry.tables[name].scopes.includes('household'),
  )) {
    if (registry.isMovableTable(table)) {
      const unsentRows = await listOutboxRows(
        transaction,
        'table_name = ? AND ? IN (scope_id, moved_from_scope_id)',
        [table, householdId],
      );
      const ownRows = unsentRows.filter(
        (row) => [row.authorId, row.scopeId].includes(writer.userId) && !row.values.deleted,
      );
      await purgeRows(transaction, table, ownRows);
      for (const row of ownRows) await keepUnsentRecord(writer, row);
    }
    await transaction.query(
      `DELETE FROM ${getSqlTableName(table)}
       WHERE scope_id = ?1 AND id NOT IN (SELECT id FROM sync_outbox WHERE table_name = ?2 AND scope_id = ?1)`,
      [householdId, table],
    );
    transaction.markChanged(table);
  }
}

/** Stores one page together with its cursors, so an interrupted pull resumes after it. */
export async function applyPullPage(
  writer: RecordWriter,
  page: PullResponse,
  clockOffsetMs: number,
): Promise<void> {
  const { transaction, registry } = writer;
  const state = await readPullState(transaction);
  await correctClock(transaction, page.serverTimeMs, clockOffsetMs);
  for (const [table, records] of groupBy(page.records, (record) => record.table)) {
    if (registry.isTableName(table)) await storeServerRecords(writer, table, records);
  }
  const householdId = page.scopeIds.household;
  const isHistoryComplete = !page.hasMore || (state.isHistoryComplete && !page.isResetRequired);
  const nextState = {
    ...state,
    cursors: page.cursors,
    epoch: page.epoch,
    householdId,
    isHistoryComplete,
  };
  if (!isDeepEqual(state, nextState)) await writePullState(transaction, nextState);
  if (state.householdId && state.householdId !== householdId)
    await removeHouseholdRecords(writer, state.householdId);
  if (page.isResetRequired) await queueAllRecords(writer);
}
