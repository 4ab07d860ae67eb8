import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import { lightenRecipeTask, translateRecipeTask } from '@tarelka/core/cooking/recipes/endpoints';
import { matchIngredientLines } from '@tarelka/core/cooking/recipes/ingredientLines';
import { createSampleRecipe } from '@tarelka/dev-fakes/sampleRecords/recipes';
import { createCompletion, startMockModelServer } from '@tarelka/dev-server/mockModelServer';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, describe, expect, test } from 'vitest';

const modelServer = await startMockModelServer();
const server = await startTestServer({
  environment: { AI_BASE_URL: modelServer.url, AI_MODEL: 'test-model' },
});

afterAll(async () => {
  modelServer.close();
  await server.close();
});

function createRecipe(lines) {
  return createSampleRecipe({
    ingredients: matchIngredientLines(lines, { catalog: loadCatalog(), language: 'en' }),
  });
}

function setReplies(...replies) {
  modelServer.setResponses(...replies.map((reply) => createCompletion(JSON.stringify(reply))));
}

async function getRemainingCount(user) {
  return (await user.callEndpoint(getAiStatusEndpoint, {})).remainingCount;
}

describe('translation', () => {
  const recipe = createRecipe(['1½ cups granola', 'Topping:', '2 tbsp honey']);
  const request = { body: { recipe, language: 'ru' } };
  const reply = {
    title: 'Жареная гранола',
    lines: ['1 1/2 стакана гранолы', '2 ст. л. мёда'],
    sections: ['Для подачи'],
    steps: ['Обжарьте на сухой сковороде 5 минут.'],
    tags: ['Быстро'],
  };

  test('replaces the text and keeps amounts and matches', async () => {
    const user = await server.createUser({ aiConsent: true });
    setReplies(reply);
    expect(await user.callEndpoint(translateRecipeTask.endpoint, request)).toMatchObject({
      title: reply.title,
      language: 'ru',
      steps: reply.steps,
      tags: reply.tags,
      ingredients: [
        { ...recipe.ingredients[0], line: reply.lines[0] },
        { ...recipe.ingredients[1], line: reply.lines[1], section: 'Для подачи' },
      ],
    });
    expect(await getRemainingCount(user)).toBe(4);
  });

  test.each([
    ['a changed quantity', { lines: [reply.lines[0], '3 ст. л. мёда'] }],
    ['a changed unit', { lines: [reply.lines[0], '2 ч. л. мёда'] }],
    ['a changed duration', { steps: ['Обжарьте 15 минут.'] }],
    ['a missing line', { lines: [reply.lines[0]] }],
  ])('with %s is retried once, then refused and refunded', async (_, defect) => {
    const user = await server.createUser({ aiConsent: true });
    setReplies({ ...reply, ...defect }, { ...reply, ...defect });
    await expect(user.callEndpoint(translateRecipeTask.endpoint, request)).rejects.toMatchObject({
      code: 'ai_invalid_reply',
    });
    expect(modelServer.requests).toHaveLength(2);
    expect(await getRemainingCount(user)).toBe(5);
  });
});

describe('a lighter version', () => {
  async function requestLighterChanges(user, lines) {
    const { changes } = await user.callEndpoint(lightenRecipeTask.endpoint, {
      body: { recipe: createRecipe(lines) },
    });
    return changes.map(({ index, ingredient }) => [index, ingredient.food.id, ingredient.grams]);
  }

  function avoidFood(user, term) {
    return user.saveRecords('foodPreferences', [{ kind: 'avoid', term }]);
  }

  test('comes from the rules without consent and follows the avoid list', async () => {
    const user = await server.createUser();
    setReplies();
    expect(await requestLighterChanges(user, ['100 g mayonnaise'])).toEqual([
      [0, 'greek-yogurt', 100],
    ]);
    await avoidFood(user, { preset: 'milk' });
    expect(await requestLighterChanges(user, ['100 g mayonnaise'])).toEqual([
      [0, 'mayonnaise-light', 100],
    ]);
    await avoidFood(user, { text: 'индейка' });
    expect(await requestLighterChanges(user, ['400 g ground pork'])).toEqual([
      [0, 'lean-ground-beef-raw', 400],
    ]);
    expect(modelServer.requests).toEqual([]);
  });

  test('takes from the model only known, allowed, plausible and lighter proposals', async () => {
    const user = await server.createUser({ aiConsent: true });
    await avoidFood(user, { preset: 'soy' });
    setReplies({
      rejectedIndexes: [0],
      proposals: [
        { index: 1, foodName: 'cauliflower', grams: 400 },
        { index: 2, foodName: 'tofu', grams: 200 },
        { index: 2, foodName: 'zorblax', grams: 200 },
        { index: 2, foodName: 'pork belly', grams: 300 },
        { index: 2, foodName: 'cod', grams: 1 },
        { index: 50, foodName: 'cod', grams: 300 },
      ],
    });
    expect(
      await requestLighterChanges(user, [
        '50 g butter',
        '200 g rice',
        '300 g salmon',
        '40 g olive oil',
      ]),
    ).toEqual([
      [1, 'cauliflower', 400],
      [3, 'olive-oil', 20],
    ]);
  });

  test('keeps the rule changes when the model fails, and is free when there are none', async () => {
    const user = await server.createUser({ aiConsent: true });
    setReplies();
    expect(await requestLighterChanges(user, ['40 g olive oil'])).toEqual([[0, 'olive-oil', 20]]);
    expect(await requestLighterChanges(user, ['2 cucumbers'])).toEqual([]);
    expect(await getRemainingCount(user)).toBe(4);
  });
});
