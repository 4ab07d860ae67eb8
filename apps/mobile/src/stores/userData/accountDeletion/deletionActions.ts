import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { ACCOUNT_DELETED_CODE } from '@tarelka/core/platform/sessions/endpoints';
import {
  ACCOUNT_DELETED_TOPIC,
  deleteAccountEndpoint,
} from '@tarelka/core/userData/accountDeletion/endpoints';
import { showErrorToast } from '../../platform/common/toastStore';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import { removeDeletedAccount } from '../../platform/sessions/sessionActions';
import { getSession, type Session } from '../../platform/sessions/sessionStore';

export async function deleteAccount(deletePosts: boolean): Promise<void> {
  const session = getSession();
  await session.api
    .callEndpoint(deleteAccountEndpoint, { body: { deletePosts } })
    .catch((error: unknown) => {
      // The reply to an earlier attempt was lost.
      if (getErrorCode(error) !== ACCOUNT_DELETED_CODE) throw error;
    });
  await removeDeletedAccount(session);
}

/** Erases this device's copy when the account is deleted elsewhere. Returns the stop function. */
export function watchAccountDeletion(session: Session): () => void {
  return subscribeToLiveTopic(ACCOUNT_DELETED_TOPIC, ({ topic }) => {
    if (topic === ACCOUNT_DELETED_TOPIC) removeDeletedAccount(session).catch(showErrorToast);
  });
}
