import { once } from 'node:events';
import { getAccountEndpoint, updateAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import {
  listSessionsEndpoint,
  revokeSessionEndpoint,
  signOutEndpoint,
} from '@tarelka/core/platform/sessions/endpoints';
import { openLiveSocket } from '@tarelka/dev-server/liveSocket';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
afterAll(() => server.close());
beforeEach(() => server.clock.advanceTime(DAY_MS));

const EMAIL = 'user@example.com';

const postCodeRequest = (email) =>
  server.fastify.inject({ method: 'POST', url: '/auth/request-code', body: { email } });
const verifyCode = (code, email = EMAIL) =>
  server.fastify.inject({ method: 'POST', url: '/auth/verify-code', body: { email, code } });
const countSuccesses = (responses) =>
  responses.filter((response) => response.statusCode === 200).length;

async function requestCode() {
  await postCodeRequest(EMAIL);
  return server.inbox.getLatestCode(EMAIL);
}

test('a mailed code signs in once, in any letter case of the address', async () => {
  const code = await requestCode();
  const responses = await Promise.all([
    verifyCode(code, ' User@Example.com '),
    verifyCode(code, 'USER@example.com'),
  ]);
  expect(countSuccesses(responses)).toBe(1);
  const { token, userId } = responses.find((response) => response.statusCode === 200).json();
  const account = await server.fastify.inject({
    url: '/me',
    headers: { authorization: `Bearer ${token}` },
  });
  expect(account.json()).toMatchObject({ id: userId, role: 'user', points: 0, premiumUntil: null });
  expect(account.json()).not.toHaveProperty('tokenHash');
  expect((await verifyCode(await requestCode())).json().userId).toBe(userId);
});

test('codes and tokens are stored only as hashes', async () => {
  const { token } = (await verifyCode(await requestCode())).json();
  const code = await requestCode();
  const { rows } = await server.context.database.$client.query(
    'select code_hash as hash from sign_in_codes union all select token_hash from sessions',
  );
  for (const { hash } of rows) {
    expect(hash).toMatch(/^[0-9a-f]{64}$/);
    expect([code, token]).not.toContain(hash);
  }
});

test.each([
  [9, 200],
  [10, 400],
])('a code aged %i minutes gets status %i', async (minutes, expectedStatus) => {
  const code = await requestCode();
  server.clock.advanceTime(minutes * MINUTE_MS);
  expect((await verifyCode(code)).statusCode).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'the right code after %i wrong attempts gets status %i',
  async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () =>
        verifyCode(code === '000000' ? '000001' : '000000'),
      ),
    );
    expect((await verifyCode(code)).statusCode).toBe(expectedStatus);
  },
);

test('an address gets 5 codes an hour', async () => {
  const responses = await Promise.all(Array.from({ length: 8 }, () => postCodeRequest(EMAIL)));
  expect(countSuccesses(responses)).toBe(5);
  expect((await postCodeRequest(EMAIL)).json().error.code).toBe('rate_limited');
  server.clock.advanceTime(HOUR_MS);
  expect((await postCodeRequest(EMAIL)).statusCode).toBe(200);
});

const getLongCode = () => server.inbox.getLatestLongCode(EMAIL);

test('after 10 failed guesses only the long code works, until a day has passed', async () => {
  for (let round = 0; round < 2; round++) {
    const wrongCode = (await requestCode()) === '000000' ? '000001' : '000000';
    await Promise.all(Array.from({ length: 8 }, () => verifyCode(wrongCode)));
    expect(getLongCode()).toBeUndefined();
  }
  server.clock.advanceTime(23 * HOUR_MS);
  expect((await verifyCode(await requestCode())).json().error.code).toBe('long_code_required');
  const responses = await Promise.all(Array.from({ length: 20 }, () => verifyCode('0'.repeat(16))));
  expect(countSuccesses(responses)).toBe(0);
  expect(countSuccesses([await verifyCode(getLongCode()), await verifyCode(getLongCode())])).toBe(
    1,
  );
  server.clock.advanceTime(HOUR_MS);
  expect((await verifyCode(await requestCode())).statusCode).toBe(200);
});

test('while no further code can be requested, the latest mail signs in', async () => {
  for (let index = 0; index < 5; index++) await requestCode();
  server.clock.advanceTime(59 * MINUTE_MS);
  expect((await postCodeRequest(EMAIL)).statusCode).toBe(429);
  expect((await verifyCode(getLongCode())).statusCode).toBe(200);
});

test('failed sends do not count and keep the earlier code', async () => {
  const code = await requestCode();
  const sendMail = vi
    .spyOn(server.context.mailer, 'sendMail')
    .mockRejectedValue(new Error('ECONNREFUSED'));
  for (let index = 0; index < 7; index++)
    expect((await postCodeRequest(EMAIL)).statusCode).toBe(503);
  sendMail.mockRestore();
  expect((await verifyCode(code)).statusCode).toBe(200);
  expect(
    countSuccesses(await Promise.all(Array.from({ length: 5 }, () => postCodeRequest(EMAIL)))),
  ).toBe(4);
});

test('a session expires after 90 days without a request', async () => {
  const { token } = (await verifyCode(await requestCode())).json();
  const statuses = [];
  for (const dayCount of [89, 89, 90, 0]) {
    server.clock.advanceTime(dayCount * DAY_MS);
    const headers = { authorization: `Bearer ${token}` };
    statuses.push((await server.fastify.inject({ url: '/me', headers })).statusCode);
  }
  expect(statuses).toEqual([200, 200, 401, 401]);
});

test('revoking a listed device closes only its socket', async () => {
  const phone = await server.createUser();
  const tablet = await server.createUser({ email: phone.email, deviceName: 'iPad' });
  const [phoneSocket, tabletSocket] = await Promise.all(
    [phone, tablet].map(({ token }) => openLiveSocket(server.url, token)),
  );
  const { items } = await phone.callEndpoint(listSessionsEndpoint, {});
  expect(items).toMatchObject([{ isCurrent: true }, { isCurrent: false, deviceName: 'iPad' }]);
  await Promise.all([
    once(tabletSocket, 'close'),
    phone.callEndpoint(revokeSessionEndpoint, { params: items[1] }),
  ]);
  await expect(tablet.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({ status: 401 });
  expect(phoneSocket.readyState).toBe(phoneSocket.OPEN);
});

test('an IP address gets 60 codes an hour', async () => {
  const responses = await Promise.all(
    Array.from({ length: 63 }, (_, index) => postCodeRequest(`user${index}@example.com`)),
  );
  expect(countSuccesses(responses)).toBe(60);
});

test('known and unknown addresses get the same reply', async () => {
  const { email } = await server.createUser();
  const [known, unknown] = await Promise.all([
    postCodeRequest(email),
    postCodeRequest('nobody@example.com'),
  ]);
  expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
});

test('sessions can be revoked', async () => {
  const first = await server.createUser();
  const second = await server.createUser({ email: first.email });
  await first.callEndpoint(signOutEndpoint, { body: { sessions: 'others' } });
  await expect(second.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({ status: 401 });
  await first.callEndpoint(signOutEndpoint, { body: { sessions: 'current' } });
  await expect(first.callEndpoint(getAccountEndpoint, {})).rejects.toMatchObject({ status: 401 });
});

test.each([
  { role: 'moderator' },
  { points: 1000 },
  { premiumUntil: '2099-01-01T00:00:00Z' },
  { timeZone: 'Mars/Olympus' },
])('PATCH /me refuses %o', async (body) => {
  const user = await server.createUser();
  await expect(user.callEndpoint(updateAccountEndpoint, { body })).rejects.toMatchObject({
    status: 400,
    code: 'invalid_request',
  });
});

test('an obscene display name is refused', async () => {
  const user = await server.createUser();
  await expect(
    user.callEndpoint(updateAccountEndpoint, { body: { name: 'мудак' } }),
  ).rejects.toMatchObject({ code: 'text_not_allowed' });
});

test('the health check and the OpenAPI document need no token', async () => {
  expect((await server.fastify.inject('/healthz')).json()).toEqual({ status: 'ok' });
  expect((await server.fastify.inject('/openapi.json')).json().paths).toHaveProperty([
    '/auth/request-code',
    'post',
  ]);
});
