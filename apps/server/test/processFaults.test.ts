import { createTestTimeScript, getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import { getAiStatusEndpoint, IDEMPOTENCY_HEADER } from '@tarelka/core/account/ai/endpoints';
import {
  getAccountEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@tarelka/core/account/auth/endpoints';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { startMailInbox } from '@tarelka/dev-server/mailInbox';
import { startMockModelServer } from '@tarelka/dev-server/mockModelServer';
import { creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import { startServerProcess } from '@tarelka/dev-server/serverProcess';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { countOutboxEntries } from '../../mobile/src/repositories/platform/sync/outbox';
import { createApiClient } from '../../mobile/src/services/platform/api/apiClient';
import { syncRecords } from '../../mobile/src/services/platform/sync/syncRecords';
import { openTestDevice } from '../../mobile/test/testDevice';
import { listRecords } from '../src/modules/platform/sync/serverRecords';

const ENTRY_COUNT = 3;

let server;
let processes;

beforeAll(async () => {
  server = await startTestServer();
  server.environment.NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(createTestTimeScript())}`;
  processes = await Promise.all([0, 1].map(() => startServerProcess(server.environment, 'source')));
});

afterAll(async () => {
  await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
  await server.close();
});

async function startDisposableProcess(overrides = {}) {
  const serverProcess = await startServerProcess({ ...server.environment, ...overrides }, 'source');
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

async function openDeviceWithEntries(serverProcess, user) {
  const device = await openTestDevice(serverProcess, user);
  const entry = createSampleEntry({
    date: getLocalDate(getTestTime()),
    createdAt: new Date(getTestTime()).toISOString(),
  });
  await device.records.runWrite((writer) =>
    writer.saveRecords('diaryEntries', Array(ENTRY_COUNT).fill(entry)),
  );
  return device;
}

/** Starts a push and resolves once its transaction waits on a table lock that the test holds. */
async function startBlockedPush(serverProcess) {
  const user = await server.createUser();
  const device = await openDeviceWithEntries(serverProcess, user);
  const client = await server.context.database.$client.connect();
  await client.query('begin; lock table diary_entries in share mode');
  const outcome = device.syncRecords().then(
    () => 'synced',
    (error) => error.code,
  );
  await expect
    .poll(
      async () =>
        (
          await client.query(
            `select 1 from pg_locks where relation = 'diary_entries'::regclass and not granted`,
          )
        ).rowCount,
    )
    .toBe(1);
  const releaseLock = () => client.query('rollback').then(() => client.release());
  return { user, device, client, outcome, releaseLock };
}

async function expectEntriesStoredOnce({ user, device }) {
  await syncRecords(
    device.records,
    createApiClient({ baseUrl: processes[0].url, token: user.token }),
  );
  expect(
    await listRecords(server.context.database, server.context, 'diaryEntries', user.id),
  ).toHaveLength(ENTRY_COUNT);
  expect(await device.records.listRecords('diaryEntries')).toHaveLength(ENTRY_COUNT);
  expect(await countOutboxEntries(device.records.database)).toEqual({
    pendingCount: 0,
    rejectedCount: 0,
  });
}

/** Sends 20 simultaneous requests, alternating between the two processes; counts the 200 replies. */
async function countAcceptedRequests(path, body, token) {
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      fetch(processes[index % 2].url + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        body: JSON.stringify(body),
      }),
    ),
  );
  return responses.filter(({ ok }) => ok).length;
}

test('a server killed during a push loses and duplicates nothing', async () => {
  const serverProcess = await startDisposableProcess();
  const push = await startBlockedPush(serverProcess);
  await serverProcess.stop('SIGKILL');
  await push.releaseLock();
  expect(await push.outcome).toBe('offline');
  await expectEntriesStoredOnce(push);
});

test('the retry of an AI call whose process was killed gets a result and is charged once', async () => {
  const model = await startMockModelServer();
  onTestFinished(() => model.close());
  model.setResponses({ isStalled: true });
  const serverProcess = await startDisposableProcess({ AI_BASE_URL: model.url, AI_MODEL: 'test' });
  const user = await server.createUser({ aiConsent: true });
  const parseMeal = ({ url }) =>
    fetch(`${url}/ai/parse-meal`, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${user.token}`,
        [IDEMPOTENCY_HEADER]: user.id,
      },
      body: JSON.stringify({ text: '2 eggs and 200 g zorblax', language: 'en' }),
    });
  const firstCall = Promise.allSettled([parseMeal(serverProcess)]);
  await expect.poll(() => model.requests).toHaveLength(1);
  await serverProcess.stop('SIGKILL');
  expect(await firstCall).toMatchObject([{ status: 'rejected' }]);
  expect((await (await parseMeal(processes[0])).json()).items).toHaveLength(1);
  const api = createApiClient({ baseUrl: processes[0].url, token: user.token });
  expect(await api.callEndpoint(getAiStatusEndpoint, {})).toMatchObject({ remainingCount: 4 });
});

test('losing every database connection during a push gives a retryable error', async () => {
  const push = await startBlockedPush(processes[0]);
  await push.client.query(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await push.releaseLock();
  expect(await push.outcome).toBe('server_unavailable');
  await expectEntriesStoredOnce(push);
});

test('shutdown refuses new requests and completes the one in progress', async () => {
  const serverProcess = await startDisposableProcess();
  const push = await startBlockedPush(serverProcess);
  const exitCode = serverProcess.stop();
  await expect
    .poll(() =>
      fetch(`${serverProcess.url}/healthz`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  await push.releaseLock();
  await push.outcome;
  expect(await countOutboxEntries(push.device.records.database)).toMatchObject({ pendingCount: 0 });
  expect(await exitCode).toBe(0);
  await expectEntriesStoredOnce(push);
});

test('an SMTP outage is reported, and sign-in works again after it', async () => {
  const closedInbox = await startMailInbox();
  const serverProcess = await startDisposableProcess({ SMTP_URL: closedInbox.smtpUrl });
  await closedInbox.close();
  const body = { email: `${randomUUID()}@tarelka.test` };
  await expect(
    createApiClient({ baseUrl: serverProcess.url }).callEndpoint(requestCodeEndpoint, { body }),
  ).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
  const api = createApiClient({ baseUrl: processes[0].url });
  await api.callEndpoint(requestCodeEndpoint, { body });
  const code = server.inbox.getLatestCode(body.email);
  expect(await api.callEndpoint(verifyCodeEndpoint, { body: { ...body, code } })).toHaveProperty(
    'token',
  );
});

test('two processes share one limit on sign-in codes', async () => {
  expect(
    await countAcceptedRequests(requestCodeEndpoint.path, { email: 'limit@tarelka.test' }),
  ).toBe(5);
});

test('two processes share one AI quota', async () => {
  const { token } = await server.createUser();
  expect(
    await countAcceptedRequests('/ai/parse-meal', { text: '2 eggs', language: 'en' }, token),
  ).toBe(5);
});

test('two processes keep the points ledger exact', async () => {
  const user = await server.createUser();
  await creditSamplePoints(server.context, user.id, 1000);
  const devices = await Promise.all(
    [0, 1, 0, 1].map((index) => openDeviceWithEntries(processes[index], user)),
  );
  const [redemptionCount] = await Promise.all([
    countAcceptedRequests('/points/redeem', { reward: 'premiumMonth' }, user.token),
    ...devices.map((device) => device.syncRecords()),
  ]);
  const account = await user.callEndpoint(getAccountEndpoint, {});
  const { rows } = await server.context.database.$client.query(
    'select sum(delta)::int as points from points_transactions where user_id = $1',
    [user.id],
  );
  expect(redemptionCount).toBe(1);
  expect([account, ...rows]).toMatchObject([{ points: 10 }, { points: 10 }]);
});

test('the log holds no address, code, token, body measurement or search text', async () => {
  const serverProcess = await startDisposableProcess();
  const api = createApiClient({ baseUrl: serverProcess.url });
  const email = `${randomUUID()}@tarelka.test`;
  await api.callEndpoint(requestCodeEndpoint, { body: { email } });
  const code = server.inbox.getLatestCode(email);
  const { token, userId } = await api.callEndpoint(verifyCodeEndpoint, { body: { email, code } });
  await fetch(`${serverProcess.url}/foods/search?q=buckwheat&language=en`, {
    headers: { authorization: `Bearer ${token}` },
  });

  // PostgreSQL repeats the whole row in the detail of a constraint violation.
  await server.context.database.$client.query(
    'alter table profiles add check (weight_kg <> 93.417)',
  );
  const device = await openTestDevice(serverProcess, { id: userId, token });
  await device.records.runWrite((writer) =>
    writer.saveRecords('profiles', [{ ...SAMPLE_PROFILE, weightKg: 93.417 }]),
  );
  await device.syncRecords();
  await serverProcess.stop();

  expect(serverProcess.readLog()).toContain('violates a database constraint');
  expect(serverProcess.readLog()).not.toMatch(
    new RegExp(`${email}|\\b${code}\\b|${token}|93\\.417|buckwheat`),
  );
});
