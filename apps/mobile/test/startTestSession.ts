import type { AppServices } from '../src/services/AppServices';
import { writeCredentials } from '../src/services/session/accountStorage';
import { refreshAccount } from '../src/stores/accountStore';
import { refreshClock } from '../src/stores/clockStore';
import { installServices } from '../src/stores/servicesStore';
import { removeAccountFromDevice, restoreSession } from '../src/stores/sessionActions';
import { getSession } from '../src/stores/sessionStore';
import { startSync, syncNow } from '../src/stores/syncStore';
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
  await Promise.all([syncNow(), refreshAccount()]);

  async function stopSession() {
    stopSync();
    await removeAccountFromDevice(session);
  }

  return { services, session, stopSession };
}
