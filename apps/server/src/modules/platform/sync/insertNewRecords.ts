import { groupBy } from '@tarelka/core/platform/common/collections';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { Change, PushResult } from '@tarelka/core/platform/sync/protocol';
import { MIN_TIMESTAMP } from '@tarelka/core/platform/sync/timestamp';
import { isFutureTimestamp } from '@tarelka/core/platform/sync/timestampCap';
import { defineCoalescedQuery } from '../../../database/coalescedQuery';
import type { DatabasePool } from '../../../database/connection';
import { isDataError } from '../../../database/errors';
import type { RecordChange, ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { createChangeEvents } from './changeEvents';
import type { ChangeEventBatcher } from './ChangeEventBatcher';
import { isValidChange, validateChange, type ValidChange } from './changeValidation';
import { computePushCost, countBytes, getPushHour } from './pushLimits';
import { getRecordQueries, type RecordQueries } from './recordQueries';

/** A larger push gets a statement of its own, so that it delays no other. */
const MAX_COALESCED_BYTE_COUNT = 32_000;

interface PushSummary {
  scopeId: string;
  rowCount: number;
  byteCount: number;
  cost: number;
  hour: number;
  events: object[] | null;
}

interface Insertion {
  queries: RecordQueries;
  summary: PushSummary;
  rows: object[];
}

/** Runs one statement per table, for at most one insertion per scope. Returns which were stored. */
async function storeInsertions(
  database: DatabasePool,
  insertions: readonly Insertion[],
): Promise<boolean[]> {
  const insertionsByScopeId = new Map(insertions.map((item) => [item.summary.scopeId, item]));
  const storedInsertions = new Set<Insertion | undefined>();
  for (const [queries, batch] of groupBy(
    [...insertionsByScopeId.values()],
    (item) => item.queries,
  )) {
    const [result] = await queries
      .insertNewRows(database, [
        JSON.stringify(batch.map(({ summary }) => summary)),
        JSON.stringify(batch.flatMap(({ rows }) => rows)),
      ])
      .catch((error: unknown) => {
        if (isDataError(error)) return [];
        throw error;
      });
    for (const scopeId of result?.scopeIds ?? [])
      storedInsertions.add(insertionsByScopeId.get(scopeId));
  }
  return insertions.map((insertion) => storedInsertions.has(insertion));
}

const storeCoalescedInsertion = defineCoalescedQuery(storeInsertions);

/** True for a record that was written once, by a device whose clock is not ahead. */
function isFirstWrite({ values, timestamps }: ValidChange, timeMs: number): boolean {
  const { deleted: creationTimestamp = MIN_TIMESTAMP } = timestamps;
  return (
    !values.deleted &&
    !isFutureTimestamp(creationTimestamp, timeMs) &&
    Object.values(timestamps).every(
      (timestamp) => timestamp === creationTimestamp || timestamp === MIN_TIMESTAMP,
    )
  );
}

/**
 * Stores the usual push, new records of one personal table, in one statement that concurrent pushes
 * share. For any other push it stores nothing and resolves to null.
 */
export async function insertNewRecords(
  context: ServerContext,
  eventBatcher: ChangeEventBatcher,
  user: SessionUser,
  changes: readonly Change[],
): Promise<PushResult[] | null> {
  const { syncRegistry, database, modules } = context;
  const timeMs = context.clock.getTime();
  const table = changes[0]?.table ?? '';
  if (!syncRegistry.isTableName(table) || syncRegistry.isMovableTable(table)) return null;
  if (changes.some((change) => change.table !== table)) return null;
  const scopes = new Map([[user.id, { kind: 'user' } as const]]);
  const records = changes
    .map((change) => validateChange(syncRegistry, change, scopes))
    .filter(isValidChange)
    .filter((change) => isFirstWrite(change, timeMs));
  if (new Set(records.map(({ id }) => id)).size < changes.length) return null;
  const recordChanges = records.map(
    ({ scopeId, id, values }) =>
      ({ table, scopeId, id, previous: null, current: values }) as RecordChange,
  );
  const needsTransaction = modules.some(
    (listener) =>
      listener.onRecordsChanged &&
      recordChanges.some((change) => listener.isChangeRelevant?.(change) ?? true),
  );
  if (needsTransaction) return null;

  const events = createChangeEvents(context, user, recordChanges);
  const rows = records.map(({ scopeId, id, values, timestamps }, index) => ({
    ...values,
    scopeId,
    id,
    timestamps,
    version: index + 1,
  }));
  const byteCount = sumBy(records, countBytes);
  const summary = {
    scopeId: user.id,
    rowCount: rows.length,
    byteCount,
    cost: computePushCost(rows.length, byteCount),
    hour: getPushHour(timeMs),
    events: events && [events],
  };
  const insertion = { queries: getRecordQueries(context, table), summary, rows };
  const isStored =
    byteCount > MAX_COALESCED_BYTE_COUNT
      ? (await storeInsertions(database, [insertion]))[0]
      : await storeCoalescedInsertion(database, insertion);
  if (!isStored) return null;
  if (events) eventBatcher.addUser(user.id);
  return records.map(({ scopeId, id, values, timestamps }) => ({
    status: 'accepted',
    record: { table, scopeId, id, authorId: null, values, timestamps },
  }));
}
