import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import { suggestFoodsTask } from '@tarelka/core/cooking/suggestions/endpoints';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeAll, expect, test } from 'vitest';

const INPUT = {
  language: 'en',
  meal: 'dinner',
  totals: { kcal: 1000, protein: 40, carbs: 130, fat: 30, sugar: 40, fiber: 10 },
  targets: {
    kcal: 2000,
    proteinG: 110,
    carbsG: 240,
    fatG: 66,
    sugarMaxG: 90,
    fiberG: 28,
    waterMl: 2000,
  },
  avoidList: [],
  excludedFoodIds: [],
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function requestFoodIds(user, overrides = {}) {
  const { items } = await user.callEndpoint(suggestFoodsTask.endpoint, {
    body: { ...INPUT, ...overrides },
  });
  return items.map(({ food }) => food.id);
}

test('avoided and already shown foods are dropped from the reply of the model', async () => {
  const user = await server.createUser({ aiConsent: true });
  const firstIds = await requestFoodIds(user);
  expect(firstIds).toContain('peanuts');
  const secondIds = await requestFoodIds(user, {
    avoidList: [{ text: 'арахис' }],
    excludedFoodIds: [firstIds[0]],
  });
  expect(secondIds).toHaveLength(4);
  expect(secondIds).not.toContain('peanuts');
  expect(secondIds).not.toContain(firstIds[0]);
  expect((await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount).toBe(3);
});

test('a reply in which nothing fits is empty and not counted', async () => {
  const user = await server.createUser({ aiConsent: true });
  expect(await requestFoodIds(user, { totals: { ...INPUT.totals, kcal: 1949 } })).toEqual([]);
  expect((await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount).toBe(5);
});

test('the model is not called without consent', async () => {
  await expect(requestFoodIds(await server.createUser())).rejects.toMatchObject({
    code: 'ai_consent_required',
  });
});
