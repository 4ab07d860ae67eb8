import { ApiError } from '@tarelka/core/platform/api/errors';
import { ACCOUNT_DELETED_TOPIC } from '@tarelka/core/userData/accountDeletion/endpoints';
import { runTransaction, type Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { computeKeyedHash, redeemSignInCode } from '../../account/auth/service';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { publishLiveEvent } from '../../platform/live/publisher';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { lockScopes } from '../../platform/sync/scopeRepository';
import {
  deleteUserRows,
  findUser,
  insertDeletedAccountSessions,
  listTokenHashes,
} from './repository';
import { detachSharedRecipeMedia, findSharedRecipeMedia } from './sharedRecipes';

interface DeletionOptions {
  deletePosts: boolean;
}

async function deleteAccountRows(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  options: DeletionOptions,
): Promise<void> {
  const sharedMedia = await findSharedRecipeMedia(transaction, user.id);
  // Scopes are locked before any other row, as in a push, so that the two cannot deadlock.
  const lockedScopes = await lockScopes(transaction, [
    user.id,
    user.householdId,
    ...sharedMedia.scopeIds,
  ]);
  if (!lockedScopes.has(user.id)) return;
  const tokenHashes = await listTokenHashes(transaction, user.id);
  await insertDeletedAccountSessions(transaction, tokenHashes);
  await detachSharedRecipeMedia(transaction, context, user, sharedMedia);
  for (const serverModule of context.modules)
    await serverModule.onAccountDeleting?.(transaction, context, user, options);
  await deleteUserRows(transaction, user.id, computeKeyedHash(context, user.email));
  await publishLiveEvent(transaction, [user.id], { topic: ACCOUNT_DELETED_TOPIC });
  await appendJournalEntry(transaction, accountDeletionEntry, {
    ...options,
    userId: user.id,
    tokenHashes,
  });
}

export const accountDeletionEntry: JournalEntryType<
  DeletionOptions & { userId: string; tokenHashes: string[] }
> = {
  name: 'accountDeletion',
  async replayEntry(transaction, context, { userId, tokenHashes, ...options }) {
    await insertDeletedAccountSessions(transaction, tokenHashes);
    const user = await findUser(transaction, 'id', userId);
    if (user) await deleteAccountRows(transaction, context, user, options);
  },
};

/** Deletes the rows in one transaction, which enqueues the deletion of the files. */
export function deleteAccount(
  context: ServerContext,
  user: SessionUser,
  options: DeletionOptions,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    // One statement cascades to as many records as the quota allows.
    await transaction.$client.query(`set local statement_timeout = '10 min'`);
    await deleteAccountRows(transaction, context, user, options);
  });
}

/** Only the holder of a valid code learns whether `email` has an account. */
export async function deleteAccountWithCode(
  context: ServerContext,
  email: string,
  code: string,
  options: DeletionOptions,
): Promise<void> {
  const user = await redeemSignInCode(context, email, code, (transaction) =>
    findUser(transaction, 'email', email),
  );
  if (!user) throw new ApiError(404, 'not_found', 'email has no account');
  await deleteAccount(context, user, options);
}
