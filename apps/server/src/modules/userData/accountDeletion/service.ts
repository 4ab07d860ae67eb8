import { ApiError } from '@tarelka/core/platform/api/errors';
import { ACCOUNT_DELETED_TOPIC } from '@tarelka/core/userData/accountDeletion/endpoints';
import { runTransaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { computeKeyedHash, redeemSignInCode } from '../../account/auth/service';
import { publishLiveEvent } from '../../platform/live/publisher';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { deleteUserRows, findUserByEmail } from './repository';
import { detachSharedRecipeMedia, findSharedRecipeMedia } from './sharedRecipes';

interface DeletionOptions {
  deletePosts: boolean;
}

/** Deletes the rows in one transaction, which enqueues the deletion of the files. */
export async function deleteAccount(
  context: ServerContext,
  user: SessionUser,
  options: DeletionOptions,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const sharedMedia = await findSharedRecipeMedia(transaction, user.id);
    // Scopes are locked before any other row, as in a push, so that the two cannot deadlock.
    const lockedScopes = await lockScopes(transaction, [
      user.id,
      user.householdId,
      ...sharedMedia.scopeIds,
    ]);
    if (!lockedScopes.has(user.id)) return;
    await detachSharedRecipeMedia(transaction, context, user, sharedMedia);
    for (const serverModule of context.modules)
      await serverModule.onAccountDeleting?.(transaction, context, user, options);
    await deleteUserRows(transaction, user.id, computeKeyedHash(context, user.email));
    await publishLiveEvent(transaction, [user.id], { topic: ACCOUNT_DELETED_TOPIC });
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
    findUserByEmail(transaction, email),
  );
  if (!user) throw new ApiError(404, 'not_found', 'email has no account');
  await deleteAccount(context, user, options);
}
