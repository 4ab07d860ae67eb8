import type { Change, PushResult, Rejection } from '@tarelka/core/sync/protocol';
import { runTransaction, type Transaction } from '../../database/connection';
import { isDataError } from '../../database/errors';
import type { ServerContext } from '../../serverModule';
import type { SessionUser } from '../auth/sessionRepository';
import { validateChange, type ValidChange } from './changeValidation';
import { RecordBatch } from './RecordBatch';
import { isHouseholdMember, lockScopes, type Scope } from './scopeRepository';
import { resolveTimestampCaps } from './timestampCaps';

function isValidChange(change: ValidChange | Rejection): change is ValidChange {
  return !('code' in change);
}

async function lockWritableScopes(
  transaction: Transaction,
  user: SessionUser,
  changes: readonly Change[],
): Promise<Map<string, Scope>> {
  const requestedIds = new Set(
    changes.flatMap((change) => [change.scopeId, change.movedFromScopeId]),
  );
  const scopes = await lockScopes(
    transaction,
    [user.id, user.householdId].filter((id) => requestedIds.has(id)),
  );
  // The membership may have ended between authentication and the lock.
  if (
    scopes.has(user.householdId) &&
    !(await isHouseholdMember(transaction, user.id, user.householdId))
  ) {
    scopes.delete(user.householdId);
  }
  return scopes;
}

function applyChange(batch: RecordBatch, user: SessionUser, change: ValidChange): PushResult {
  const source = change.sourceKey && batch.getRecord(change.sourceKey);
  if (source && source.scopeId !== user.id && source.authorId !== user.id) {
    return {
      status: 'rejected',
      rejection: {
        code: 'not_author',
        message: `only the author of record ${change.id} may change its scope`,
      },
    };
  }
  const record = batch.mergeRecord(change, change);
  // A delayed retry of a move that a later write superseded must leave the source alone.
  const isMoveCurrent = record.timestamps.deleted === change.timestamps.deleted;
  if (source && isMoveCurrent && !source.values.deleted)
    batch.overwriteFields(source, { deleted: true });
  return { status: 'accepted', record };
}

async function applyChanges(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  changes: readonly Change[],
): Promise<PushResult[]> {
  const scopes = await lockWritableScopes(transaction, user, changes);
  const validatedChanges = changes.map((change) => validateChange(change, scopes));
  const validChanges = validatedChanges.filter(isValidChange);

  const allTimestamps = validChanges.flatMap((change) => Object.values(change.timestamps));
  const caps = await resolveTimestampCaps(
    transaction,
    user.id,
    allTimestamps,
    context.clock.getTime(),
  );
  for (const { timestamps } of validChanges) {
    for (const [field, timestamp] of Object.entries(timestamps))
      timestamps[field] = caps.get(timestamp) ?? timestamp;
  }

  const batch = new RecordBatch(transaction, context, user, scopes);
  await batch.loadRecords(
    validChanges.flatMap((change) => (change.sourceKey ? [change, change.sourceKey] : [change])),
  );
  const results = validatedChanges.map((change): PushResult =>
    isValidChange(change)
      ? applyChange(batch, user, change)
      : { status: 'rejected', rejection: change },
  );
  await batch.saveChanges();
  return results;
}

/** Merges `changes` in one transaction. A constraint violation is isolated by bisection. */
export async function pushChanges(
  context: ServerContext,
  user: SessionUser,
  changes: readonly Change[],
): Promise<PushResult[]> {
  try {
    return await runTransaction(context.database, (transaction) =>
      applyChanges(transaction, context, user, changes),
    );
  } catch (error) {
    if (!isDataError(error)) throw error;
    if (changes.length <= 1) {
      context.logger.error({ err: error }, 'pushed record violates a database constraint');
      return [
        {
          status: 'rejected',
          rejection: { code: 'invalid_record', message: 'record violates a database constraint' },
        },
      ];
    }
    const middleIndex = Math.ceil(changes.length / 2);
    const firstResults = await pushChanges(context, user, changes.slice(0, middleIndex));
    return [...firstResults, ...(await pushChanges(context, user, changes.slice(middleIndex)))];
  }
}
