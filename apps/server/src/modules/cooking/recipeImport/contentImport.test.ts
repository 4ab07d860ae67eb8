import { importRecipeTask, type ImportRequest } from '@tarelka/core/cooking/recipeImport/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import {
  createPdf,
  createTextPhoto,
  createVideo,
} from '@tarelka/dev-fakes/recipeImport/sampleDocuments';
import {
  formatSampleText,
  SAMPLE_RECIPES,
  type SampleRecipe,
} from '@tarelka/dev-fakes/recipeImport/sampleRecipes';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { BufferSource, Input, WEBM } from 'mediabunny';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';

const server = await startTestServer();
const user = await server.createUser({ aiConsent: true, premiumUntil: new Date('2999-01-01') });
const runModelTask = vi.spyOn(server.context.aiModel, 'runTask');
beforeEach(() => void runModelTask.mockClear());
afterAll(() => server.close());

function importRecipe(body: ImportRequest, caller = user) {
  return caller.callEndpoint(importRecipeTask.endpoint, { body });
}

async function uploadFile(bytes: Uint8Array): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([bytes]));
  const headers = { authorization: `Bearer ${user.token}` };
  return (await (await fetch(`${server.url}/media`, { method: 'POST', headers, body })).json()).id;
}

function buildExpectedRecipe(recipe: SampleRecipe) {
  return { ...recipe, servings: 4, ingredients: recipe.ingredients.map((line) => ({ line })) };
}

test.each([{}, { text: 'Soup', url: 'example.com' }, { text: 'a'.repeat(50_001) }])(
  'a request without exactly one valid source is refused (%#)',
  async (body) => {
    await expect(importRecipe(body)).rejects.toMatchObject({ status: 400 });
  },
);

describe('text', () => {
  const incompleteText = 'Toast\n2 slices bread\n10 g butter';

  test('that is a whole recipe never reaches the model', async () => {
    const { recipe } = await importRecipe({ text: formatSampleText('ru') });
    expect(recipe).toMatchObject({ ...buildExpectedRecipe(SAMPLE_RECIPES.ru), language: 'ru' });
    expect(runModelTask).not.toHaveBeenCalled();
  });

  test('without steps is improved by the model', async () => {
    const reply = {
      title: '',
      ingredients: ['2 slices bread'],
      steps: ['Toast it.'],
      servings: 1,
      minutes: null,
    };
    runModelTask.mockResolvedValueOnce(reply);
    expect(await importRecipe({ text: incompleteText })).toMatchObject({
      method: 'model',
      recipe: { title: 'Toast', steps: ['Toast it.'] },
    });
  });

  test('keeps its own result when the model fails or lacks consent', async () => {
    runModelTask.mockRejectedValueOnce(new ApiError(503, 'ai_unavailable', 'no response'));
    for (const caller of [user, await server.createUser()]) {
      expect(await importRecipe({ text: incompleteText }, caller)).toMatchObject({
        method: 'text',
        warnings: ['missingSteps', 'missingServings'],
        recipe: { ingredients: { length: 2 } },
      });
    }
    expect(runModelTask).toHaveBeenCalledOnce();
  });

  test('over the limits of a recipe is cut with a warning, and a long step is split', async () => {
    const longStep = 'Stir the pot well. '.repeat(300).trim();
    const oversized = { title: 'Feast', ingredients: Array(150).fill('1 egg'), steps: [longStep] };
    const { recipe, warnings } = await importRecipe({ text: formatSampleText('en', oversized) });
    expect([recipe.ingredients.length, recipe.steps.length, warnings]).toEqual([
      100,
      28,
      ['truncated'],
    ]);
    expect(recipe.steps.join(' ')).toBe(longStep);
  });
});

describe('a PDF', () => {
  test('gives the first recipe of its text layer, across pages', async () => {
    const pages = [
      'My cookbook',
      ...formatSampleText('en').split(/(?=Method)/),
      'Toast\n2 slices bread\n10 g butter\nToast and spread.',
    ];
    expect(await importRecipe({ mediaId: await uploadFile(await createPdf(pages)) })).toMatchObject(
      { method: 'text', warnings: ['truncated'], recipe: buildExpectedRecipe(SAMPLE_RECIPES.en) },
    );
  });

  test('without a text layer is recognized, also in the language that was not expected', async () => {
    const mediaId = await uploadFile(
      await createPdf([await createTextPhoto(formatSampleText('ru'))]),
    );
    expect(await importRecipe({ mediaId, language: 'en' })).toMatchObject({
      method: 'ocr',
      recipe: buildExpectedRecipe(SAMPLE_RECIPES.ru),
    });
  });

  test('that is damaged is reported, and is hidden from other users', async () => {
    const mediaId = await uploadFile(Buffer.from('%PDF-1.7 damaged'));
    await expect(importRecipe({ mediaId })).rejects.toMatchObject({ code: 'pdf_unreadable' });
    await expect(importRecipe({ mediaId }, await server.createUser())).rejects.toMatchObject({
      status: 404,
    });
  });
});

test('fractions and percent signs in a photo are read, each on its own line', async () => {
  const lines = ['½ tsp salt', '¾ cup butter', '1½ cups flour', '⅓ cup 2% milk', '12 eggs'];
  const photo = await createTextPhoto(
    ['Pie', 'Ingredients', ...lines, 'Method', 'Mix and bake.'].join('\n'),
  );
  const { recipe, doubtfulAmounts } = await importRecipe({ mediaId: await uploadFile(photo) });
  expect(recipe.ingredients.map(({ line }) => line)).toEqual([
    '1/2 tsp salt',
    '3/4 cup butter',
    '1 1/2 cups flour',
    '1/3 cup 2% milk',
    '12 eggs',
  ]);
  expect(doubtfulAmounts).toEqual([]);
});

test('the frames and the sound track of a video go to the model', async () => {
  const mediaId = await uploadFile(await createVideo(3));
  const frameMediaIds = [
    await uploadFile(await createTextPhoto('Start')),
    await uploadFile(await createTextPhoto('End')),
  ];
  const { recipe } = await importRecipe({ mediaId, frameMediaIds });
  expect(recipe).toMatchObject({
    title: 'Tomato omelette',
    videoMediaId: mediaId,
    photoMediaIds: [frameMediaIds[1]],
  });

  const [[, { frames, audio }]] = runModelTask.mock.calls;
  const tracks = await new Input({
    formats: [WEBM],
    source: new BufferSource(audio.bytes),
  }).getTracks();
  expect([frames.length, tracks.map(({ type }) => type)]).toEqual([2, ['audio']]);
  await expect(importRecipe({ mediaId, frameMediaIds: [mediaId] })).rejects.toMatchObject({
    status: 400,
  });
});
