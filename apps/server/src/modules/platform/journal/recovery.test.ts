import { getAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
const pool = server.context.database.$client;
afterAll(() => server.close());

async function terminateConnection() {
  await Promise.allSettled([
    new Promise((resolve) => pool.once('remove', resolve)),
    pool.query('select pg_terminate_backend(pg_backend_pid())'),
  ]);
}

test('a running server ends the sessions after a reconnection only if the epoch has changed', async () => {
  const user = await server.createUser();
  await terminateConnection();
  expect(await user.callEndpoint(getAccountEndpoint, {})).toMatchObject({ id: user.id });
  await pool.query('insert into snapshot_restores default values');
  await terminateConnection();
  await expect(user.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({ status: 401 });
});
