import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import { estimatePhotoTask, parseMealTask } from '@tarelka/core/diary/capture/mealTasks';
import { createSampleEntry, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/diary';
import {
  createCompletion,
  SAMPLE_MODEL_ITEM,
  startMockModelServer,
} from '@tarelka/dev-server/mockModelServer';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import { startTestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { saveImage } from '../../platform/media/service';

const mockServer = await startMockModelServer();
const server = await startTestServer({
  environment: { AI_BASE_URL: mockServer.url, AI_MODEL: 'test-model' },
});
const { aiModel } = server.context;
const photoBytes = await createSamplePhoto(64);
const invalidResponse = createCompletion('{}');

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

test('a model failure keeps what the parser found', async () => {
  mockServer.setResponses(invalidResponse, invalidResponse);
  expect(
    await parseText(await server.createUser({ aiConsent: true }), '100 g banana, zorblax'),
  ).toMatchObject({ items: [{ grams: 100 }], unrecognized: ['zorblax'] });
});

test('a photo item takes its mass from the model and its nutrients from the catalog', async () => {
  setModelItems({ nameEn: 'Banana', nameRu: 'Банан', grams: 120 });
  const [banana] = loadCatalog().searchFoods('banana', { language: 'en' });
  const { items } = await estimatePhoto(await server.createUser({ aiConsent: true }));
  expect(items).toMatchObject([{ grams: 120, food: { id: banana!.id, per100g: banana!.per100g } }]);
  expect(mockServer.requests[0]!.body).toContain('data:image/jpeg;base64,');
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
