import {
  ACCOUNT_DELETED_TOPIC,
  deleteAccountEndpoint,
} from '@tarelka/core/userData/accountDeletion/endpoints';
import { i18n } from '../../../i18n';
import { showErrorToast, showToast } from '../../platform/common/toastStore';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import { removeAccountFromDevice } from '../../platform/sessions/sessionActions';
import { getSession, useSessionStore, type Session } from '../../platform/sessions/sessionStore';

/** The device that asks for the deletion learns of it twice: from the reply and from the event. */
const removals = new WeakMap<Session, Promise<void>>();

function removeDeletedAccount(session: Session): Promise<void> {
  const removal =
    removals.get(session) ??
    removeAccountFromDevice(session).then(() => {
      // A request that was refused first has marked the session as expired.
      if (useSessionStore.getState().status === 'expired')
        useSessionStore.setState({ status: 'signedOut', expiredEmail: null });
      showToast({ message: i18n.t('userData:deletion.done') });
    });
  removals.set(session, removal);
  return removal;
}

export async function deleteAccount(deletePosts: boolean): Promise<void> {
  const session = getSession();
  await session.api.callEndpoint(deleteAccountEndpoint, { body: { deletePosts } });
  await removeDeletedAccount(session);
}

/** Erases this device's copy when the account is deleted elsewhere. Returns the stop function. */
export function watchAccountDeletion(session: Session): () => void {
  return subscribeToLiveTopic(ACCOUNT_DELETED_TOPIC, ({ topic }) => {
    if (topic === ACCOUNT_DELETED_TOPIC) removeDeletedAccount(session).catch(showErrorToast);
  });
}
