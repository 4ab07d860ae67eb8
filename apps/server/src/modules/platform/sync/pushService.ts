import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { Change, PushResult } from '@tarelka/core/platform/sync/protocol';
import { runTransaction, type Transaction } from '../../../database/connection';
import { isDataError } from '../../../database/errors';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { applyChange } from './applyChange';
import { isValidChange, validateChange, type ValidChange } from './changeValidation';
import { chargePushCost, computePushCost, countBytes } from './pushLimits';
import { RecordBatch } from './RecordBatch';
import { listMemberIds, lockScopes, savePushCost, type Scope } from './scopeRepository';
import { resolveTimestampCaps } from './timestampCaps';

async function lockWritableScopes(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  changes: readonly Change[],
): Promise<Map<string, Scope>> {
  const requestedIds = new Set(
    changes.flatMap((change) => [change.scopeId, change.movedFromScopeId]),
  );
  const needsBothScopes = changes.some(({ table }) => context.syncRegistry.isMovableTable(table));
  const scopes = await lockScopes(
    transaction,
    [user.id, user.householdId].filter((id) => needsBothScopes || requestedIds.has(id)),
  );
  // The membership may have ended between authentication and the lock.
  if (
    scopes.has(user.householdId) &&
    !(await listMemberIds(transaction, user.householdId)).includes(user.id)
  ) {
    scopes.delete(user.householdId);
  }
  return scopes;
}

/** Discards each claimed author who is not a member of the caller's household. */
async function discardUnknownAuthors(
  transaction: Transaction,
  user: SessionUser,
  changes: readonly ValidChange[],
): Promise<void> {
  const claims = changes.filter(({ authorId }) => authorId !== null && authorId !== user.id);
  if (claims.length === 0) return;
  const memberIds = await listMemberIds(transaction, user.householdId);
  for (const change of claims)
    change.authorId = memberIds.find((id) => id === change.authorId) ?? null;
}

/** Lists the other members, if `changes` touch a record that only one of them may delete. */
async function listGuardedAuthorIds(
  transaction: Transaction,
  user: SessionUser,
  batch: RecordBatch,
  changes: readonly ValidChange[],
): Promise<string[]> {
  if (changes.every((change) => (batch.getRecord(change)?.authorId ?? user.id) === user.id))
    return [];
  return (await listMemberIds(transaction, user.householdId)).filter((id) => id !== user.id);
}

async function applyChanges(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  changes: readonly Change[],
): Promise<PushResult[]> {
  const scopes = await lockWritableScopes(transaction, context, user, changes);
  const validatedChanges = changes.map((change) =>
    validateChange(context.syncRegistry, change, scopes),
  );
  const validChanges = validatedChanges.filter(isValidChange);
  const chargedScope = scopes.get(validChanges[0]?.scopeId ?? '');
  const initialVersion = chargedScope?.version;
  const cost = computePushCost(validChanges.length, sumBy(validChanges, countBytes));
  if (chargedScope) chargePushCost(chargedScope, cost, context.clock.getTime());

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
    validChanges.flatMap((change) =>
      change.otherScopeKey ? [change, change.otherScopeKey] : [change],
    ),
  );
  await discardUnknownAuthors(
    transaction,
    user,
    validChanges.filter((change) => !batch.getRecord(change)),
  );
  const isGuarded = ({ table }: ValidChange): boolean =>
    context.syncRegistry.tables[table].isDeletedByAuthor === true;
  const guardedAuthorIds = await listGuardedAuthorIds(
    transaction,
    user,
    batch,
    validChanges.filter(isGuarded),
  );
  const results = validatedChanges.map((change): PushResult =>
    isValidChange(change)
      ? applyChange(batch, user.id, change, isGuarded(change) ? guardedAuthorIds : [])
      : { status: 'rejected', rejection: change },
  );
  await batch.saveChanges();
  if (chargedScope && chargedScope.version === initialVersion)
    await savePushCost(transaction, chargedScope);
  return results;
}

/** Merges `changes` in one transaction. A constraint violation is isolated by bisection. */
export async function pushChanges(
  context: ServerContext,
  user: SessionUser,
  changes: readonly Change[],
): Promise<PushResult[]> {
  try {
    return await runTransaction(
      context.database,
      (transaction) => applyChanges(transaction, context, user, changes),
      { reusesPlans: true },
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
