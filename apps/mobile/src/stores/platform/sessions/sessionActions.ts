import { ACCOUNT_DELETED_CODE, signOutEndpoint } from '@tarelka/core/platform/sessions/endpoints';
import { i18n } from '../../../i18n';
import { createApiClient, type ApiClient } from '../../../services/platform/api/apiClient';
import { JobQueue } from '../../../services/platform/jobs/JobQueue';
import {
  deleteAccountStorage,
  deleteCredentials,
  getJobQueueKey,
  openAccountRecords,
  readAccountEmail,
  readCredentials,
  type Credentials,
} from '../../../services/platform/sessions/accountStorage';
import { useNetworkStore } from '../api/networkStore';
import { getServices } from '../common/servicesStore';
import { dismissToast, showErrorToast, showToast } from '../common/toastStore';
import { getSession, useSessionStore, type Session } from './sessionStore';

const SIGN_OUT_TIMEOUT_MS = 3000;

export function createClient(
  token?: string,
  onUnauthorized?: (code: string | undefined) => void,
): ApiClient {
  return createApiClient({
    baseUrl: getServices().apiUrl,
    token,
    onUnauthorized,
    onReachabilityChange: (isServerReachable) => useNetworkStore.setState({ isServerReachable }),
  });
}

/** Forgets the token and closes the database; the database file and its outbox stay. */
async function closeSession(
  session: Session,
  status: 'signedOut' | 'expired',
  expiredEmail: string | null = null,
): Promise<void> {
  if (useSessionStore.getState().session !== session) return;
  session.jobs.stopJobs();
  dismissToast();
  useSessionStore.setState({ status, expiredEmail, session: null });
  await deleteCredentials(getServices());
  await session.records.database.close();
  await Promise.allSettled([...session.sessionCleanups].map((cleanUp) => cleanUp()));
}

async function expireSession(session: Session): Promise<void> {
  await closeSession(session, 'expired', await readAccountEmail(getServices()));
}

export async function openSession(credentials: Credentials): Promise<void> {
  const services = getServices();
  const session: Session = {
    ...credentials,
    api: createClient(credentials.token, (code) => {
      if (code === ACCOUNT_DELETED_CODE) removeDeletedAccount(session).catch(showErrorToast);
      else void expireSession(session);
    }),
    records: await openAccountRecords(services, credentials.userId),
    jobs: new JobQueue(services.storage, getJobQueueKey(credentials.userId), services.clock),
    deviceCleanups: new Set([() => services.openMediaFiles(credentials.userId).deleteAllFiles()]),
    sessionCleanups: new Set(),
  };
  useSessionStore.setState({ status: 'signedIn', session });
}

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ status: 'starting' });
  try {
    const credentials = await readCredentials(getServices());
    if (credentials) return await openSession(credentials);
    const expiredEmail = await readAccountEmail(getServices());
    useSessionStore.setState({ status: expiredEmail ? 'expired' : 'signedOut', expiredEmail });
  } catch (startupError) {
    useSessionStore.setState({ status: 'failed', startupError });
  }
}

/** Ends the session and deletes the account's data from this device, unsynced records included. */
export async function removeAccountFromDevice(session: Session): Promise<void> {
  const cleanups = [...session.deviceCleanups];
  await closeSession(session, 'signedOut');
  await Promise.all([
    deleteAccountStorage(getServices(), session.userId),
    ...cleanups.map((cleanUp) => cleanUp()),
  ]);
}

/** A device can learn of a deletion several times: from the reply, the event and each 401. */
const removals = new WeakMap<Session, Promise<void>>();

export function removeDeletedAccount(session: Session): Promise<void> {
  const removal =
    removals.get(session) ??
    removeAccountFromDevice(session).then(() => {
      showToast({ message: i18n.t('errors.account_deleted') });
    });
  removals.set(session, removal);
  return removal;
}

export async function signOut(): Promise<void> {
  const session = getSession();
  await removeAccountFromDevice(session);
  // Offline, the token cannot be revoked; it expires, or is revoked from the list of devices.
  await session.api
    .callEndpoint(
      signOutEndpoint,
      { body: { sessions: 'current' } },
      { timeout: SIGN_OUT_TIMEOUT_MS },
    )
    .catch(() => undefined);
}
