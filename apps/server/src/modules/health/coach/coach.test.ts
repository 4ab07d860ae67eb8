import { getAiStatusEndpoint, IDEMPOTENCY_HEADER } from '@tarelka/core/account/ai/endpoints';
import { coachTask } from '@tarelka/core/health/coach/endpoints';
import { coachModelTask, createModelContext } from '@tarelka/core/health/coach/modelTask';
import { SAMPLE_COACH_CONTEXT, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/coach';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aiCalls } from '../../account/ai/tables';
import { coachItems } from './tables';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function requestPlan(user, overrides = {}) {
  return (
    await user.callEndpoint(coachTask.endpoint, {
      body: { context: SAMPLE_COACH_CONTEXT, language: 'en', ...overrides },
    })
  ).items;
}

test('each request gives a different plan from the rules, until the daily limit', async () => {
  const user = await server.createUser({ aiConsent: true });
  let previousPlan = [];
  for (let callIndex = 0; callIndex < 5; callIndex += 1) {
    const plan = await requestPlan(user, { previousPlan });
    expect(plan.map(({ task }) => task.code)).not.toContain('custom');
    expect(plan).not.toEqual(previousPlan);
    previousPlan = plan;
  }
  await expect(requestPlan(user)).rejects.toMatchObject({ status: 402 });
});

test('a preference goes to the model, which is offered only workouts that suit the day', async () => {
  const user = await server.createUser({ aiConsent: true });
  const [movement, , habit] = await requestPlan(user, {
    preference: 'Мало времени',
    language: 'ru',
    context: { ...SAMPLE_COACH_CONTEXT, recovery: 20 },
  });
  expect(movement).toMatchObject({
    task: { code: 'custom', text: { ru: expect.stringMatching(/[а-я]/) } },
    action: { workoutId: 'morningMobility' },
    reason: { code: 'lowRecovery', value: 20 },
  });
  expect(habit.action).toEqual({ type: 'water', ml: 2000 });
});

test('the model receives no score and no imported minutes', () => {
  const values = {
    recovery: 38,
    fatigue: 83,
    sleep: 47,
    load: 91,
    todayActiveMinutes: 77,
    weekActiveMinutes: 444,
  };
  const context = createModelContext({ ...SAMPLE_COACH_CONTEXT, ...values });
  expect(context.isRestDay).toBe(true);
  expect(JSON.stringify(context)).not.toMatch(new RegExp(Object.values(values).join('|')));
});

test('the server stores no reason that a client pushes', async () => {
  const user = await server.createUser();
  const record = sampleRecords.coachItems;
  const reason = { code: 'lowRecovery', value: 38 };
  await user.saveRecords('coachItems', [
    { ...record, suggestion: { ...record.suggestion, reason } },
  ]);
  const rows = await server.context.database.select().from(coachItems);
  expect(rows.map(({ suggestion }) => suggestion.reason)).toEqual([{ code: 'custom' }]);
});

test('the reply that is stored for a repeated request quotes no score', async () => {
  const user = await server.createUser();
  const { items } = await user.callEndpoint(
    coachTask.endpoint,
    { body: { context: { ...SAMPLE_COACH_CONTEXT, recovery: 38 }, language: 'en' } },
    { [IDEMPOTENCY_HEADER]: 'key' },
  );
  const rows = await server.context.database.select().from(aiCalls);
  expect(rows.find(({ userId }) => userId === user.id).result.output.items).toEqual(
    items.map((item) => ({ ...item, reason: { code: 'requested' } })),
  );
});

test('a preference without consent is refused and not counted', async () => {
  const user = await server.createUser();
  await expect(requestPlan(user, { preference: 'No jumping' })).rejects.toMatchObject({
    code: 'ai_consent_required',
  });
  expect((await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount).toBe(5);
});

test('an out-of-range score or an overlong preference is refused', async () => {
  const user = await server.createUser();
  await expect(
    requestPlan(user, { context: { ...SAMPLE_COACH_CONTEXT, recovery: 101 } }),
  ).rejects.toMatchObject({ status: 400 });
  await expect(requestPlan(user, { preference: 'a'.repeat(301) })).rejects.toMatchObject({
    status: 400,
  });
});

test('a model reply needs every kind and only offered workouts', () => {
  const input = { workouts: [{ id: 'offered' }] };
  const createReply = (kinds, workoutId) => ({ items: kinds.map((kind) => ({ kind, workoutId })) });
  expect(
    coachModelTask.isReplyValid(createReply(['move', 'food', 'habit'], 'offered'), input),
  ).toBe(true);
  expect(
    coachModelTask.isReplyValid(createReply(['move', 'food', 'habit'], 'invented'), input),
  ).toBe(false);
  expect(coachModelTask.isReplyValid(createReply(['move', 'food', 'food'], null), input)).toBe(
    false,
  );
});
