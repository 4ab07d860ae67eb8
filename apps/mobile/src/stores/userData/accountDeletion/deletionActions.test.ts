import { signOutEndpoint } from '@tarelka/core/platform/sessions/endpoints';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { stagePhoto } from '../../platform/media/mediaActions';
import { useSessionStore } from '../../platform/sessions/sessionStore';
import { syncNow } from '../../platform/sync/syncStore';
import { deleteAccount } from './deletionActions';

const server = await startTestServer();
afterAll(() => server.close());

async function startDevice() {
  const user = await server.createUser();
  const { services, stopSession } = await startTestSession(server, user);
  onTestFinished(stopSession);
  const mediaId = await stagePhoto('data:image/jpeg;base64,AAAA');
  const deleteDatabase = vi.spyOn(services.databaseDriver, 'deleteDatabase');
  const getState = async () => ({
    status: useSessionStore.getState().status,
    hasDatabase: deleteDatabase.mock.calls.length === 0,
    hasPhoto: (await services.openMediaFiles(user.id).getUri(mediaId)) !== null,
  });
  return { user, getState };
}

test.each([
  ['its next sync', () => syncNow().catch(() => undefined)],
  ['a repeated deletion request', () => deleteAccount(false)],
])('a device that missed the deletion erases its data on %s', async (_name, sendRequest) => {
  const { user, getState } = await startDevice();
  await user.callEndpoint(deleteAccountEndpoint, { body: {} });
  await sendRequest();
  await expect.poll(getState).toEqual({ status: 'signedOut', hasDatabase: false, hasPhoto: false });
});

test.each([
  [
    'a revoked session',
    (user) => user.callEndpoint(signOutEndpoint, { body: { sessions: 'current' } }),
  ],
  [
    'an account that is missing without a recorded deletion',
    (user) => server.context.database.$client.query('delete from users where id = $1', [user.id]),
  ],
])('%s keeps the data on the device', async (_name, endSession) => {
  const { user, getState } = await startDevice();
  await endSession(user);
  await syncNow().catch(() => undefined);
  await expect.poll(getState).toEqual({ status: 'expired', hasDatabase: true, hasPhoto: true });
});
