import type { AppServices } from '../src/services/platform/common/AppServices';
import { writeCredentials } from '../src/services/platform/sessions/accountStorage';
import { refreshAccount, startAccountSync } from '../src/stores/account/auth/accountStore';
import { refreshClock } from '../src/stores/platform/common/clockStore';
import { installServices } from '../src/stores/platform/common/servicesStore';
import {
  removeAccountFromDevice,
  restoreSession,
} from '../src/stores/platform/sessions/sessionActions';
import { getSession } from '../src/stores/platform/sessions/sessionStore';
import { startSync, syncNow } from '../src/stores/platform/sync/syncStore';
import { createTestServices } from './createTestServices';

/** Signs the app's stores in as `user` and completes the first sync. */
export async function startTestSession(
  server: { url: string },
  user: { id: string; token: string },
  overrides: Partial<AppServices> = {},
) {
  const services = createTestServices({ apiUrl: server.url, ...overrides });
  installServices(services);
  refreshClock();
  await writeCredentials(services, { userId: user.id, token: user.token });
  await restoreSession();
  const session = getSession();
  const stopSync = startSync(session);
  const stopAccountSync = startAccountSync(session);
  await Promise.all([syncNow(), refreshAccount()]);

  async function stopSession() {
    stopSync();
    stopAccountSync();
    await removeAccountFromDevice(session);
  }

  return { services, session, stopSession };
}
