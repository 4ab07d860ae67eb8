import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { Change, PushResult } from '@tarelka/core/platform/sync/protocol';
import { MIN_TIMESTAMP } from '@tarelka/core/platform/sync/timestamp';
import { isFutureTimestamp } from '@tarelka/core/platform/sync/timestampCap';
import { isDataError } from '../../../database/errors';
import type { RecordChange, ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { createChangeEvents } from './changeEvents';
import type { ChangeEventBatcher } from './ChangeEventBatcher';
import { isValidChange, validateChange, type ValidChange } from './changeValidation';
import { computePushCost, countQuotaBytes, getPushHour } from './pushLimits';
import { getRecordQueries } from './recordQueries';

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
 * Stores the usual push, new records of one personal table, in one statement. For any other push it
 * stores nothing and resolves to null.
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
  const updatedScopes = await getRecordQueries(context, table)
    .insertNewRows(database, [
      user.id,
      JSON.stringify(rows),
      rows.length,
      sumBy(records, countQuotaBytes),
      computePushCost(records),
      getPushHour(timeMs),
      events && JSON.stringify([events]),
    ])
    .catch((error: unknown) => {
      if (isDataError(error)) return [];
      throw error;
    });
  if (updatedScopes.length === 0) return null;
  if (events) eventBatcher.addUser(user.id);
  return records.map(({ scopeId, id, values, timestamps }) => ({
    status: 'accepted',
    record: { table, scopeId, id, authorId: null, values, timestamps },
  }));
}
