import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@tarelka/dev-server/freePort';
import { createTestTimeScript } from '@tarelka/dev-fakes/testTime';
import { startServerProcess } from '@tarelka/dev-server/serverProcess';
import { startStalledUpload } from '@tarelka/dev-server/stalledUpload';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createPool } from '../src/database/connection';
import { isTransientDatabaseError } from '../src/database/errors';

const server = await startTestServer();
const pool = server.context.database.$client;
afterAll(() => server.close());

async function startInstance(overrides = {}) {
  const port = await findFreePort();
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(createTestTimeScript())}`;
  const instance = await startServerProcess(
    { ...server.environment, NODE_OPTIONS, METRICS_PORT: String(port), ...overrides },
    'source',
  );
  onTestFinished(() => instance.stop('SIGKILL'));
  return {
    ...instance,
    readMetrics: async () => (await fetch(`http://127.0.0.1:${port}/metrics`)).text(),
  };
}

test('two instances run each batch of a job once, and report it only on the metrics port', async () => {
  const instances = await Promise.all([startInstance(), startInstance()]);
  await pool.query(`insert into rate_limits select 'expired:' || n, '{}', '2000-01-01' from generate_series(1, 2500) n;
    select graphile_worker.add_job('deleteExpiredRateLimits');
    select graphile_worker.add_job('deleteFiles', '{"keys": []}') from generate_series(1, 20)`);
  const countRuns = async () => {
    const texts = await Promise.all(instances.map(({ readMetrics }) => readMetrics()));
    const matches = texts
      .join()
      .matchAll(/job_duration_seconds_count{task="deleteFiles",outcome="success"} (\d+)/g);
    return [...matches].reduce((sum, [, count]) => sum + Number(count), 0);
  };
  await expect.poll(async () => (await pool.query('select from rate_limits')).rowCount).toBe(0);
  await expect.poll(countRuns).toBe(20);

  expect((await fetch(`${instances[0].url}/metrics`)).status).toBe(404);
  await fetch(`${instances[0].url}/healthz`);
  const metrics = await instances[0].readMetrics();
  expect(metrics).toContain(
    'request_duration_seconds_count{method="GET",route="/healthz",status="200"} 1',
  );
  expect(metrics).toContain('tarelka_database_connections{state="waiting"}');
  expect(metrics).toContain('tarelka_jobs{state="failed"} 0');
});

test('a stalled upload has no file that a kill would leave, and does not prevent shutdown', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'tarelka-temporary-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const instance = await startInstance({ TMPDIR: directory });
  const user = await server.createUser();
  const uploadError = once(startStalledUpload(instance.url, user.token), 'error');
  const selectLimit = () =>
    pool.query('select from rate_limits where key = $1', [`mediaUploads:${user.id}`]);
  await expect.poll(async () => (await selectLimit()).rowCount).toBe(1);
  await fetch(`${instance.url}/healthz`);
  await expect.poll(async () => (await readdir(directory)).join()).not.toContain('upload');
  expect(await instance.stop(), instance.readLog()).toBe(0);
  expect(await uploadError).toMatchObject([{ code: 'ECONNRESET' }]);
});

test.each([9, 40])('a push of %i MB gets 413 with its code', async (megabyteCount) => {
  const { token } = await server.createUser();
  const response = await fetch(`${server.url}/sync/push`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ changes: [], padding: ' '.repeat(megabyteCount * 1e6) }),
  });
  expect([response.status, await response.json()]).toMatchObject([
    413,
    { error: { code: 'payload_too_large' } },
  ]);
});

test('a slow statement and a lock wait end in retryable errors', async () => {
  const limitedPool = createPool(server.environment.DATABASE_URL, { statementTimeoutMs: 1000 });
  const client = await pool.connect();
  onTestFinished(() => limitedPool.end().then(() => client.release(true)));
  await client.query('select pg_advisory_lock(1)');
  const errors = await Promise.all(
    ['select pg_sleep(60)', 'select pg_advisory_lock(1)'].map((text) =>
      limitedPool.query(text).catch((error) => error),
    ),
  );
  expect(errors.map(isTransientDatabaseError)).toEqual([true, true]);
});
