import { getAiStatusEndpoint, IDEMPOTENCY_HEADER } from '@tarelka/core/account/ai/endpoints';
import { updateAccountEndpoint } from '@tarelka/core/account/auth/endpoints';
import { parseMealTask } from '@tarelka/core/diary/capture/mealTasks';
import type { ApiError } from '@tarelka/core/platform/api/errors';
import { HOUR_MS, SECOND_MS } from '@tarelka/core/platform/common/clock';
import { startTestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { runTransaction } from '../../../database/connection';
import { reserveCall } from './quotaRepository';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.clock.setTime('2026-06-12T12:00:00Z'));

function sendCall(user: TestUser, text = '2 eggs', idempotencyKey = ''): Promise<number> {
  return user
    .callEndpoint(
      parseMealTask.endpoint,
      { body: { text, language: 'en' } },
      { [IDEMPOTENCY_HEADER]: idempotencyKey },
    )
    .then(
      () => 200,
      (error: ApiError) => error.status,
    );
}

async function countSuccessfulCalls(user: TestUser, callCount: number): Promise<number> {
  const statuses = await Promise.all(Array.from({ length: callCount }, () => sendCall(user)));
  expect(statuses.filter((status) => status !== 200 && status !== 402)).toEqual([]);
  return statuses.filter((status) => status === 200).length;
}

async function getRemainingCount(user: TestUser) {
  return (await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount;
}

test('of 20 simultaneous calls by a free user, exactly 5 succeed', async () => {
  const user = await server.createUser();
  expect(await countSuccessfulCalls(user, 20)).toBe(5);
  expect(await getRemainingCount(user)).toBe(0);
  expect(await getRemainingCount(await server.createUser())).toBe(5);
});

test('Premium is unlimited, and its calls do not count after it lapses', async () => {
  const user = await server.createUser({ premiumUntil: new Date('2026-06-12T13:00:00Z') });
  expect(await countSuccessfulCalls(user, 8)).toBe(8);
  expect(await getRemainingCount(user)).toBeNull();
  server.clock.advanceTime(2 * HOUR_MS);
  expect(await countSuccessfulCalls(user, 6)).toBe(5);
});

test('the quota resets at midnight in the time zone of the account', async () => {
  const user = await server.createUser({ timeZone: 'Asia/Vladivostok' });
  await countSuccessfulCalls(user, 5);
  server.clock.setTime('2026-06-12T13:58:00Z');
  expect(await sendCall(user)).toBe(402);
  server.clock.setTime('2026-06-12T14:00:00Z');
  expect(await countSuccessfulCalls(user, 6)).toBe(5);
});

test.each([
  ['east', 'UTC', 'Pacific/Kiritimati'],
  ['west', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'],
])('a time zone change to the %s grants no calls', async (_, timeZone, newTimeZone) => {
  const user = await server.createUser({ timeZone });
  await countSuccessfulCalls(user, 3);
  await user.callEndpoint(updateAccountEndpoint, { body: { timeZone: newTimeZone } });
  expect(await countSuccessfulCalls(user, 5)).toBe(2);
  server.clock.advanceTime(48 * HOUR_MS);
  expect(await getRemainingCount(user)).toBe(5);
});

test('requests with one idempotency key count once, unless their input differs', async () => {
  const user = await server.createUser();
  expect(await Promise.all([1, 2, 3].map(() => sendCall(user, '2 eggs', 'key')))).toEqual([
    200, 200, 200,
  ]);
  expect(await getRemainingCount(user)).toBe(4);
  await countSuccessfulCalls(user, 4);
  expect(await sendCall(user, '2 eggs', 'key')).toBe(200);
  expect(await sendCall(user, 'an apple', 'key')).toBe(402);
});

test('invalid input and a result without foods cost nothing', async () => {
  const user = await server.createUser();
  expect(
    await Promise.all(
      [' ', 'a'.repeat(2001), 'egg\0', 'zorblax'].map((text) => sendCall(user, text)),
    ),
  ).toEqual([400, 400, 400, 200]);
  expect(await getRemainingCount(user)).toBe(5);
});

test('the reservation of a terminated process expires', async () => {
  const user = await server.createUser();
  const sessionUser = await user.getSessionUser();
  await runTransaction(server.context.database, (transaction) =>
    reserveCall(transaction, sessionUser, 'hash', server.clock.getTime()),
  );
  expect(await getRemainingCount(user)).toBe(4);
  server.clock.advanceTime(7 * SECOND_MS);
  expect(await countSuccessfulCalls(user, 6)).toBe(5);
});
