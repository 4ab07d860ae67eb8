import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { describe, expect, test } from 'vitest';
import { createRecipe } from '../../../test/cooking/createRecipe';
import { applyCookingMethod } from './cookingMethod';
import { assignIngredientFood, matchIngredientLine } from './ingredientLines';
import { reviewRecipeNutrition } from './nutritionReview';
import { createServingsDraft } from './recipeEntry';
import { computeRecipeNutrition } from './recipeNutrition';

const catalog = loadCatalog();

test.each([
  ['3 eggs + 1 yolk', 167],
  ['2 яйца и 2 желтка', 134],
  ['thumb-sized piece of ginger', 15],
  ['1 sheet puff pastry', 245],
  ['1 лист слоёного теста', 245],
  ['Сахар — 100 г + 20 г', 120],
  ['1.000 g flour', 1000],
  ['1.250 kg flour', 1250],
  ['2-inch piece ginger', 15],
  ['имбирь 5 см', 14.8],
  ['9-inch pie crust', 200],
  ['4 (6-inch) flour tortillas', 104],
  ['4 (1 lb) chicken breasts', 454],
  ['4 (6 oz) chicken breasts', 680],
])('"%s" weighs %d g', (line, expectedGrams) => {
  expect(matchIngredientLine(line, { catalog, language: 'en' }).grams).toBe(expectedGrams);
});

test.each([
  ['3 eggs + 1 yolk', { '3 eggs': 150, '1 yolk': 17 }],
  ['1 carrot and 1 parsnip, diced', { '1 carrot': 70, '1 parsnip, diced': 120 }],
  ['Морковь — 1 шт, лук — 2 шт', { 'Морковь — 1 шт': 70, 'Лук — 2 шт': 220 }],
  ['1 and 1/2 cups flour', { '1 and 1/2 cups flour': 188 }],
  ['2 onions, 1 sliced and 1 diced', { '2 onions, 1 sliced and 1 diced': 220 }],
  ['50 g honey or 30 g sugar + 20 g water', { '50 g honey or 30 g sugar + 20 g water': 50 }],
])('"%s" gives the lines %j', (text, expectedGrams) => {
  const { ingredients } = createRecipe([text]);
  expect(ingredients.map(({ line, grams }) => [line, grams])).toEqual(
    Object.entries(expectedGrams),
  );
});

test('a line that offers a substitute for its neighbor is not counted', () => {
  expect(computeRecipeNutrition(createRecipe(['100 g butter', 'or 80 g lard']))).toEqual(
    computeRecipeNutrition(createRecipe(['100 g butter'])),
  );
});

test.each([
  [['500 г картофеля', 'Масло для жарки'], 'Обжарьте картофель.', 25],
  [['2 kg potatoes', 'oil'], 'Deep-fry the potatoes in the oil.', 100],
  [['2 kg potatoes', 'oil, for frying'], 'Fry the potatoes.', 42],
  [['2 kg potatoes', 'oil, for greasing'], 'Heat the oven and oil the tray.', 0],
])('unmeasured oil in %j with "%s" adds %d g of fat', (lines, step, expectedGrams) => {
  const [withOil, withoutOil] = [lines, lines.slice(0, 1)].map((recipeLines) =>
    computeRecipeNutrition(createRecipe(recipeLines, [step])),
  );
  expect(withOil.perServing.fat - withoutOil.perServing.fat).toBeCloseTo(expectedGrams, 0);
  expect(withOil.unmatchedCount).toBe(0);
});

test.each([
  ['12 corn husks', true],
  ['Рукав для запекания', true],
  ['8 wooden skewers', true],
  ['parchment paper', true],
  ['12 paper muffin cases', true],
  ['Деревянные шпажки — 8 шт.', true],
  ['Бумага для выпечки', true],
  ['4 chicken skewers', false],
  ['8 sheets rice paper', false],
  ['1 tbsp butter, for the parchment', false],
])('"%s" is equipment: %s', (line, isEquipment) => {
  const recipe = createRecipe([line]);
  expect(recipe.ingredients[0].food === null).toBe(isEquipment);
  expect(computeRecipeNutrition(recipe).unmatchedCount).toBe(0);
});

describe('pulses', () => {
  test.each([
    ['2 cups chickpeas', 'Toss the chickpeas with the dressing.', 'chickpeas-boiled'],
    ['2 cups chickpeas', 'Add the chickpeas and simmer for 10 minutes.', 'chickpeas-boiled'],
    ['2 cups chickpeas', 'Soak the chickpeas overnight.', 'chickpeas-dry'],
    ['2 cups dried chickpeas', 'Grind.', 'chickpeas-dry'],
    ['200 г фасоли', 'Фасоль отварить до мягкости.', 'kidney-beans-dry'],
    ['1 cup lentils', 'Add the lentils. Simmer for 25 minutes.', 'lentils-dry'],
  ])('"%s" with "%s" is %s', (line, step, expectedId) => {
    expect(createRecipe([line], [step]).ingredients[0].food.id).toBe(expectedId);
  });

  test('keep the form that the user picked', () => {
    const [cooked] = createRecipe(['2 cups chickpeas']).ingredients;
    const ingredients = [assignIngredientFood(cooked, catalog.getFood('chickpeas-dry'), catalog)];
    expect(applyCookingMethod({ ingredients, steps: [] }, catalog)).toEqual(ingredients);
  });
});

describe('review', () => {
  const published = {
    kcal: 100,
    protein: 2,
    fat: null,
    carbs: null,
    servings: 4,
    isSelected: null,
  };
  const recipe = createRecipe(['500 g apples', '200 g sugar'], [], 4);

  test.each([
    [['1 kg butter'], 'implausible'],
    [['100 g rice', '2 tbsp zorblax'], 'partial'],
    [['500 g potatoes', '1 quart oil, for frying'], 'uncertain'],
    [['100 g rice', 'fresh dill'], null],
    [['100 g rice'], null],
    [['500 g tomatoes', '100 g mayonnaise'], 'fatContent'],
    [['Творог — 400 г', '1 яйцо'], 'fatContent'],
    [['Творог 5% — 400 г', '1 яйцо'], null],
  ])('marks %j as %s', (lines, expectedDoubt) => {
    expect(reviewRecipeNutrition(createRecipe(lines, [], 2)).doubt).toBe(expectedDoubt);
  });

  test('names only the lines whose fat content is in doubt', () => {
    const stew = createRecipe(['200 g rice', '800 g ground beef'], [], 4);
    expect(reviewRecipeNutrition(stew)).toMatchObject({
      doubt: 'fatContent',
      doubtfulIndexes: [1],
    });
    expect(reviewRecipeNutrition({ ...stew, collection: 'bundled' }).doubt).toBeNull();
  });

  test('reports a published figure only when it differs by over 25%', () => {
    expect(reviewRecipeNutrition({ ...recipe, publishedNutrition: published })).toEqual({
      computedKcal: 258.5,
      publishedKcal: 100,
      doubt: 'disputed',
      doubtfulIndexes: [1, 0],
    });
    expect(
      reviewRecipeNutrition({ ...recipe, publishedNutrition: { ...published, kcal: 230 } }),
    ).toMatchObject({ publishedKcal: null, doubt: null });
  });

  test('selected published figures are logged, converted to the current servings', () => {
    const selected = {
      ...recipe,
      servings: 2,
      publishedNutrition: { ...published, isSelected: true },
    };
    expect(createServingsDraft(selected, 1.5)).toMatchObject({
      isEstimate: false,
      content: { nutrients: { kcal: 300, protein: 6 } },
    });
  });
});
