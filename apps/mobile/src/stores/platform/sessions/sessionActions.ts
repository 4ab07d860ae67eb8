import { signOutEndpoint } from '@tarelka/core/platform/sessions/endpoints';
import { createApiClient, type ApiClient } from '../../../services/platform/api/apiClient';
import { JobQueue } from '../../../services/platform/jobs/JobQueue';
import {
  deleteAccountStorage,
  deleteCredentials,
  getJobQueueKey,
  openAccountRecords,
  readCredentials,
  type Credentials,
} from '../../../services/platform/sessions/accountStorage';
import { useNetworkStore } from '../api/networkStore';
import { getServices } from '../common/servicesStore';
import { getSession, useSessionStore, type Session } from './sessionStore';

const SIGN_OUT_TIMEOUT_MS = 3000;

export function createClient(token?: string, onUnauthorized?: () => void): ApiClient {
  return createApiClient({
    baseUrl: getServices().apiUrl,
    token,
    onUnauthorized,
    onReachabilityChange: (isServerReachable) => useNetworkStore.setState({ isServerReachable }),
  });
}

/** Forgets the token and closes the database; the database file and its outbox stay. */
async function closeSession(session: Session, status: 'signedOut' | 'expired'): Promise<void> {
  if (useSessionStore.getState().session !== session) return;
  session.jobs.stopJobs();
  useSessionStore.setState({ status, session: null });
  await deleteCredentials(getServices());
  await session.records.database.close();
}

export async function openSession(credentials: Credentials): Promise<void> {
  const services = getServices();
  const session: Session = {
    ...credentials,
    api: createClient(credentials.token, () => void closeSession(session, 'expired')),
    records: await openAccountRecords(services, credentials.userId),
    jobs: new JobQueue(services.storage, getJobQueueKey(credentials.userId), services.clock),
    deviceCleanups: new Set(),
  };
  useSessionStore.setState({ status: 'signedIn', session });
}

export async function restoreSession(): Promise<void> {
  useSessionStore.setState({ status: 'starting' });
  try {
    const credentials = await readCredentials(getServices());
    if (credentials) await openSession(credentials);
    else useSessionStore.setState({ status: 'signedOut' });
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

export async function signOut(): Promise<void> {
  const session = getSession();
  await removeAccountFromDevice(session);
  // Offline, the token cannot be revoked; "sign out of other devices" revokes it later.
  await session.api
    .callEndpoint(
      signOutEndpoint,
      { body: { sessions: 'current' } },
      { timeout: SIGN_OUT_TIMEOUT_MS },
    )
    .catch(() => undefined);
}

export async function signOutOtherDevices(): Promise<void> {
  await getSession().api.callEndpoint(signOutEndpoint, { body: { sessions: 'others' } });
}
