import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { matchIngredientLines } from './ingredientLines';
import { createEmptyContent } from './recipe';
import { scaleSteps } from './scaleSteps';

const LINES = {
  en: ['200 g spaghetti', '2 large eggs', '1 tbsp olive oil', '2 cloves garlic', '10 olives'],
  ru: ['2 крупные луковицы', 'Куриное филе — 400 г', 'Масло сливочное — 20 г', 'Соль — 1 ч. л.'],
};

function createRecipe(language, steps, lines = LINES[language]) {
  const ingredients = matchIngredientLines(lines, { catalog: loadCatalog(), language });
  return { ...createEmptyContent(language), servings: 2, ingredients, steps };
}

function listStepLines(recipe, servings) {
  return scaleSteps(recipe, servings).map(({ ingredients }) => ingredients.map(({ line }) => line));
}

test.each([
  ['Boil 200 g spaghetti for 8-10 minutes.', 'Boil 600 g spaghetti for 8-10 minutes.'],
  ['Beat two large eggs with 1 clove garlic.', 'Beat 6 large eggs with 3 cloves garlic.'],
  ['Add half a cup of water.', 'Add 1½ cups of water.'],
  ['Add a cup of water and 2 of the olives.', 'Add 3 cups of water and 6 of the olives.'],
  ['Shape into 4 patties of 4 oz each.', 'Shape into 12 patties of 4 oz each.'],
  ['Reserve 1/2 cup of the water.', 'Reserve 1½ cups of the water.'],
  ['Add 1 tbsp oil to a 2-quart saucepan.', 'Add 3 tbsp oil to a 2-quart saucepan.'],
])('"%s" is tripled', (step, expected) => {
  expect(scaleSteps(createRecipe('en', [step]), 6)[0].text).toBe(expected);
});

test.each([
  'Bake at 180 C (350°F, gas 4) in a 9x13-inch pan for 1 hour.',
  'Add the eggs one at a time, then half the olives and 1/3 of the spaghetti.',
  'Add the oil 1 tbsp at a time.',
  'Spoon 2 tbsp filling into each case and cut into 8 pieces.',
  'Place 1 teaspoon of the filling in the middle.',
  'Use 1/4 cup batter per pancake.',
])('"%s" does not scale', (step) => {
  expect(scaleSteps(createRecipe('en', [step]), 6)[0].text).toBe(step);
});

test('a Russian step keeps its grammar, times and temperatures', () => {
  const step = 'Обжарьте 2 крупные луковицы на 20 г масла 5 минут, запекайте 1 ч при 180 °С.';
  expect(scaleSteps(createRecipe('ru', [step]), 1)[0].text).toBe(
    'Обжарьте 1 крупную луковицу на 10 г масла 5 минут, запекайте 1 ч при 180 °С.',
  );
});

test('each step lists the scaled ingredients that it names', () => {
  expect(
    listStepLines(
      createRecipe('en', ['Fry the garlic in olive oil.', 'Add the olives.', 'Serve.']),
      4,
    ),
  ).toEqual([['2 tbsp olive oil', '4 cloves garlic'], ['20 olives'], []]);
  expect(
    listStepLines(createRecipe('ru', ['Обжарьте лук на масле.', 'Курицу посолите.']), 2),
  ).toEqual([
    ['2 крупные луковицы', 'Масло сливочное — 20 г'],
    ['Куриное филе — 400 г', 'Соль — 1 ч. л.'],
  ]);
});

test('a step that says "spices" lists those that no step names', () => {
  const lines = ['1 tsp cumin', '1 tsp paprika', '1 tsp turmeric'];
  expect(
    listStepLines(createRecipe('en', ['Toast the cumin.', 'Add the spices.'], lines), 2),
  ).toEqual([['1 tsp cumin'], ['1 tsp paprika', '1 tsp turmeric']]);
});

test('equally named ingredients go to the steps in order', () => {
  const lines = ['100 g butter', '200 g cake flour', 'Icing:', '50 g butter'];
  const steps = ['Line a cake pan.', 'Rub the butter into the flour.', 'Beat the butter.'];
  expect(listStepLines(createRecipe('en', steps, lines), 2)).toEqual([
    [],
    ['100 g butter', '200 g cake flour'],
    ['50 g butter'],
  ]);
});

test.each([
  ['Смешайте со стаканом молока.', 6, 'Смешайте с 3 стаканами молока.'],
  ['Смешайте со стаканом молока.', 1, 'Смешайте с ½ стакана молока.'],
  ['Взбейте с 2 крупными яйцами.', 1, 'Взбейте с 1 крупным яйцом.'],
  ['Разведите в стакане воды.', 4, 'Разведите в 2 стаканах воды.'],
  ['Добавьте столовую ложку муки.', 4, 'Добавьте 2 столовые ложки муки.'],
  ['Разотрите с 1 ст. ложкой муки.', 4, 'Разотрите с 2 ст. ложками муки.'],
  ['Слепите 8 котлет по 60 г.', 1, 'Слепите 4 котлеты по 60 г.'],
  ['Вырежьте стаканом кружки.', 4, 'Вырежьте стаканом кружки.'],
  ['Налейте в стакан молоко.', 4, 'Налейте в стакан молоко.'],
])('"%s" keeps its grammatical case for %d servings', (step, servings, expected) => {
  const recipe = createRecipe('ru', [step], ['2 яйца', '1 стакан молока', '200 г муки']);
  expect(scaleSteps(recipe, servings)[0]?.text).toBe(expected);
});

test('an article that counts eggs scales', () => {
  const recipe = createRecipe('en', ['Add a couple of eggs, then an egg. Make an egg wash.']);
  expect(scaleSteps(recipe, 6)[0]?.text).toBe('Add 6 eggs, then 3 eggs. Make an egg wash.');
});
