import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { EMPTY_RECIPE } from './extractedRecipe';
import { createImportDraft } from './importDraft';
import { parseRecipeText } from './parseRecipeText';
import { findPublishedNutrition, parsePublishedNutrition } from './publishedNutrition';

function createDraft(values) {
  return createImportDraft({ recipe: { ...EMPTY_RECIPE, ...values } }, loadCatalog());
}

test('steps that were joined into one string are divided', () => {
  expect(
    createDraft({ steps: ['Chill for 2 hours.When ready, bake at 180C.Serve.'] }).recipe.steps,
  ).toEqual(['Chill for 2 hours.', 'When ready, bake at 180C.', 'Serve.']);
  const text = 'Stir 1 tbsp. Dijon mustard into the sauce until it thickens. '.repeat(30).trim();
  const { steps } = createDraft({ steps: [text] }).recipe;
  expect(steps).toHaveLength(10);
  expect(steps.join(' ')).toBe(text);
});

test.each(['TO SERVE', 'To serve'])('"%s" in a list is a heading', (heading) => {
  const lines = ['2 eggs', 'MSG', '1 onion', heading, '1 lime'];
  const { recipe } = createDraft({ ingredients: lines.map((line) => ({ line, section: null })) });
  expect(recipe.ingredients.map(({ section }) => section)).toEqual([null, null, null, 'To serve']);
});

test.each([
  [
    'Fry 1 onion in 2 tbsp olive oil. Add 800 g tomatoes and simmer for 20 minutes at 90°C. Divide into 4 bowls.',
    ['1 onion', '2 tbsp olive oil', '800 g tomatoes'],
  ],
  [
    'Обжарьте 2 луковицы на 1 ст. л. масла. Добавьте 500 г фарша и тушите 15 минут.',
    ['2 луковицы', '1 ст. л. масла', '500 г фарша'],
  ],
  [
    'Fry an onion in a tablespoon of ghee in a large pan. Add 200 g lentils and a can of coconut milk, then bring to a boil.',
    ['an onion', 'a tablespoon of ghee', '200 g lentils', 'a can of coconut milk'],
  ],
])('the prose "%s" gives its ingredients', (text, expectedLines) => {
  const { recipe, warnings } = createDraft(parseRecipeText(text));
  expect(recipe.ingredients.map(({ line }) => line)).toEqual(expectedLines);
  expect(recipe.steps.join(' ')).toBe(text);
  expect(warnings).toContain('ingredientsFromSteps');
});

test.each([
  [
    { kcal: '1,020 calories', fat: '12,5 г' },
    { kcal: 1020, fat: 12.5, protein: null, carbs: null },
  ],
  [{ kcal: '1674 kJ' }, { kcal: 400, fat: null, protein: null, carbs: null }],
  [{ kcal: '150 ккал', basis: '100 г' }, undefined],
  [{ kcal: '0' }, undefined],
  [{ kcal: '99999999' }, undefined],
])('published figures %j are read as %j', (texts, expected) => {
  expect(parsePublishedNutrition(texts)).toEqual(expected);
});

test.each([
  'Per serving: 420 kcal, 30 g protein, 12 g fat, 45 g carbs',
  'Nutrition per serving\nCalories: 420\nProtein: 30 g\nFat: 12 g\nCarbs: 45 g',
  'На 100 г: 150 ккал\nНа порцию: 420 ккал, белки 30 г, жиры 12 г, углеводы 45 г',
])('figures per serving are found in "%s"', (text) => {
  expect(findPublishedNutrition(text.split('\n'))).toEqual({
    kcal: 420,
    protein: 30,
    fat: 12,
    carbs: 45,
  });
});

test.each([
  ['Serves 4–6', true],
  ['Serves four to six', true],
  ['На 4-6 порций', true],
  ['Serves 4', false],
])('"%s" has a range warning: %s', (yieldLine, hasWarning) => {
  const { recipe, warnings } = createDraft(parseRecipeText(`${yieldLine}\n2 eggs\n100 g flour`));
  expect(recipe.servings).toBe(4);
  expect(warnings.includes('servingsRange')).toBe(hasWarning);
});

test.each([
  ['Whisk three eggs with 100ml milk.', ['three eggs', '100ml milk']],
  ['Rub 100 g butter into 200 g flour, bake 20 min at 180C.', ['100 g butter', '200 g flour']],
  ['Mix the flour (200 g) and 2 eggs. Bake it.', ['flour (200 g)', '2 eggs']],
  ['Залейте 100 г овсянки стаканом молока.', ['100 г овсянки', 'стаканом молока']],
])('the short prose "%s" has the ingredients %j', (text, lines) => {
  const { recipe } = createDraft(parseRecipeText(text));
  expect(recipe.ingredients.map(({ line }) => line)).toEqual(lines);
});

test.each([
  [['Step 1 Mix it. Step 2 Bake it.'], ['Mix it.', 'Bake it.']],
  [['Chop it.,Fry it.'], ['Chop it.', 'Fry it.']],
  [['• Chop • Fry'], ['Chop', 'Fry']],
  [['Выпекайте при 180°С.Остудите.'], ['Выпекайте при 180°С.', 'Остудите.']],
  [['For the sauce', 'Melt it.'], ['For the sauce: Melt it.']],
])('the steps %j become %j', (steps, expected) => {
  expect(createDraft({ steps }).recipe.steps).toEqual(expected);
});
