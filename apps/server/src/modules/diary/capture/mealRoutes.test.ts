import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import {
  estimatePhotoTask,
  matchPhrasesEndpoint,
  parseMealTask,
} from '@tarelka/core/diary/capture/mealTasks';
import { createPortionContent } from '@tarelka/core/food/foods/entryContent';
import { createSampleEntry, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/diary';
import {
  createCompletion,
  SAMPLE_MODEL_ITEM,
  startMockModelServer,
} from '@tarelka/dev-server/mockModelServer';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import { createSampleProduct } from '@tarelka/dev-server/seed/seedProducts';
import { startTestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { saveMenuItems } from '../../food/products/menuRepository';
import { saveProducts } from '../../food/products/repository';
import { saveImage } from '../../platform/media/service';

const mockServer = await startMockModelServer();
const server = await startTestServer({
  environment: { AI_BASE_URL: mockServer.url, AI_MODEL: 'test-model' },
});
const { aiModel } = server.context;
const photoBytes = await createSamplePhoto(64);
const invalidResponse = createCompletion('{}');

await saveProducts(server.context.database, [
  createSampleProduct({
    barcode: '2000000000015',
    brand: 'Vexora',
    name: 'Zibble',
    kcal: 410,
    units: [{ key: 'serving', grams: 40 }],
  }),
  createSampleProduct({
    barcode: '2000000000022',
    brand: 'Vexora',
    name: 'Cherry yogurt',
    kcal: 77,
  }),
]);
await saveMenuItems(
  server.context.database,
  Object.entries({ 'Tower Burger': null, 'Nebula Bowl': 400 }).map(([name, servingSize]) => ({
    id: `menu:${name}`,
    restaurantId: 'ottos',
    restaurantName: "Otto's",
    name,
    category: null,
    year: 2022,
    servingSize,
    isLiquid: false,
    perServing: { kcal: 540, protein: 25, fat: 28, carbs: 45, sugar: 9, fiber: 3 },
  })),
);

beforeEach(() => {
  server.context.aiModel = aiModel;
  mockServer.setResponses();
});
afterAll(() => Promise.all([server.close(), mockServer.close()]));

function parseText(user: TestUser, text: string, language: 'en' | 'ru' = 'en') {
  return user.callEndpoint(parseMealTask.endpoint, { body: { text, language } });
}

async function estimatePhoto(user: TestUser, owner = user) {
  const mediaId = await saveImage(server.context, owner.id, photoBytes);
  return user.callEndpoint(estimatePhotoTask.endpoint, { body: { mediaId, language: 'en' } });
}

function setModelItems(...items: object[]): void {
  mockServer.setResponses(
    createCompletion(
      JSON.stringify({ items: items.map((item) => ({ ...SAMPLE_MODEL_ITEM, ...item })) }),
    ),
  );
}

test('catalog and custom foods are parsed without the model', async () => {
  const user = await server.createUser({ aiConsent: true });
  await user.saveRecords('customFoods', [sampleRecords.customFoods]);
  expect(await parseText(user, '300 г борща и 50 г домашней гранолы', 'ru')).toMatchObject({
    items: [
      { name: expect.stringMatching(/борщ/i), grams: 300 },
      { name: 'Домашняя гранола', grams: 50, nutrients: { kcal: 200 } },
    ],
    unrecognized: [],
  });
  expect(mockServer.requests).toEqual([]);
});

test("a product from the user's diary is recognized for that user only", async () => {
  const user = await server.createUser();
  await user.saveRecords('diaryEntries', [
    createSampleEntry({ name: { en: 'Zorblax', ru: 'Зорблакс' } }),
  ]);
  expect((await parseText(user, '50 g zorblax')).items).toMatchObject([
    { nutrients: { kcal: 200 } },
  ]);
  expect((await parseText(await server.createUser(), '50 g zorblax')).items).toEqual([]);
});

test('only unrecognized phrases reach the model, and those that it omits stay unrecognized', async () => {
  setModelItems({ phraseIndex: 0 });
  expect(
    await parseText(await server.createUser({ aiConsent: true }), '100 g banana, zorblax, qwxzv'),
  ).toMatchObject({
    items: [
      { grams: 100 },
      { name: 'Zorblax', text: 'zorblax', food: { source: 'ai' }, nutrients: { kcal: 500 } },
    ],
    unrecognized: ['qwxzv'],
  });
  expect(mockServer.requests).toMatchObject([{ body: expect.not.stringContaining('banana') }]);
});

test('a model failure keeps what the parser found and costs no quota', async () => {
  const user = await server.createUser({ aiConsent: true });
  mockServer.setResponses(invalidResponse, invalidResponse);
  expect(await parseText(user, '100 g banana, zorblax')).toMatchObject({
    items: [{ grams: 100 }],
    unrecognized: ['zorblax'],
    hasModelFailed: true,
  });
  expect((await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount).toBe(5);
});

test('a remembered correction and a product resolve before the model', async () => {
  const user = await server.createUser({ aiConsent: true });
  await user.saveRecords('phraseCorrections', [
    { ...sampleRecords.phraseCorrections, phrase: 'cereal' },
  ]);
  expect(await parseText(user, '50 g cereal, 100 g vexora zibble')).toMatchObject({
    items: [{ name: 'House granola', grams: 50 }, { nutrients: { kcal: 410 } }],
    unrecognized: [],
  });
  expect(mockServer.requests).toEqual([]);
});

test.each([
  ['a vexora zibble', [{ amount: { quantity: 1, unit: { grams: 40 } }, needsReview: false }]],
  ['2 vexora zibble', [{ amount: { quantity: 2, unit: { grams: 40 } }, needsReview: true }]],
  [
    '150 g vexora cherry yogurt',
    [{ food: { per100g: { kcal: 77 } }, amount: { quantity: 150 }, needsReview: false }],
  ],
  ['vexora cherry yogurt', [{ needsReview: true }]],
  ['150 g vexora yogurt', [{ food: { per100g: { kcal: 77 } }, needsReview: true }]],
  ['a zibble', [{ food: { per100g: { kcal: 410 } }, needsReview: true }]],
  ['2 ottos tower burgers', [{ nutrients: { kcal: 1080 }, needsReview: false }]],
  ['300 g ottos tower burger', [{ nutrients: { kcal: 540 }, needsReview: true }]],
  ['ottos nebula bowl', [{ food: { per100g: { kcal: 135 } }, amount: { unit: { grams: 400 } } }]],
  ['vexora', []],
  ['zib', []],
  ['a bucket of yogurt', []],
])('"%s" is looked up in the products for free', async (phrase, expectedMatches) => {
  const user = await server.createUser();
  const { matches } = await user.callEndpoint(matchPhrasesEndpoint, {
    body: { phrases: [phrase], language: 'en' },
  });
  expect(matches).toMatchObject(expectedMatches);
  expect((await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount).toBe(5);
});

test('a photo item takes its mass from the model and its nutrients from the catalog', async () => {
  setModelItems({
    nameEn: 'Banana',
    nameRu: 'Банан',
    grams: 120,
    per100g: { kcal: 95, protein: 1, fat: 0, carbs: 23, sugar: 12, fiber: 3 },
  });
  const [banana] = loadCatalog().searchFoods('banana', { language: 'en' });
  const { items } = await estimatePhoto(await server.createUser({ aiConsent: true }));
  expect(items).toMatchObject([{ grams: 120, food: { id: banana!.id, per100g: banana!.per100g } }]);
  expect(mockServer.requests[0]!.body).toContain('data:image/jpeg;base64,');
});

test('a photo is sent with the median portion of each food that the user logged repeatedly', async () => {
  const user = await server.createUser({ aiConsent: true });
  const entry = createSampleEntry();
  const createEntry = ([name, quantity]) => ({
    ...entry,
    name: { en: name, ru: name },
    content: createPortionContent({
      ...entry.content.portion,
      amount: { quantity, unit: { key: 'g', grams: 1 } },
    }),
  });
  await user.saveRecords(
    'diaryEntries',
    [
      ['Kasha', 150],
      ['Kasha', 600],
      ['Kasha', 180],
      ['Cake', 90],
    ].map(createEntry),
  );
  setModelItems({});
  await estimatePhoto(user);
  const [{ text }] = JSON.parse(mockServer.requests[0]!.body).messages[1].content;
  expect(JSON.parse(text).usualFoods).toEqual([{ name: 'Kasha', grams: 180 }]);
});

test('without consent nothing reaches the model', async () => {
  const user = await server.createUser();
  expect((await parseText(user, 'zorblax')).unrecognized).toEqual(['zorblax']);
  await expect(estimatePhoto(user)).rejects.toMatchObject({
    status: 403,
    code: 'ai_consent_required',
  });
  expect(mockServer.requests).toEqual([]);
});

test('a failed photo estimate costs no quota', async () => {
  const user = await server.createUser({ aiConsent: true });
  await expect(estimatePhoto(user, await server.createUser())).rejects.toMatchObject({
    status: 404,
  });
  mockServer.setResponses(invalidResponse, invalidResponse);
  await expect(estimatePhoto(user)).rejects.toMatchObject({
    status: 502,
    code: 'ai_invalid_reply',
  });
  server.context.aiModel = null;
  await expect(estimatePhoto(user)).rejects.toMatchObject({
    status: 503,
    code: 'ai_not_configured',
  });
  expect(await user.callEndpoint(getAiStatusEndpoint, {})).toEqual({
    isModelConfigured: false,
    remainingCount: 5,
  });
});
