import { getEntryNutrients } from '@tarelka/core/diary/entries/entryNutrients';
import { createGramAmount } from '@tarelka/core/food/foods/amount';
import { computeDishPer100g, createFoodContent } from '@tarelka/core/food/foods/entryContent';
import { buildMainNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { expect, test } from 'vitest';
import { loadCatalog } from '../src/loadCatalog';

const catalog = loadCatalog();

function computeEntryNutrients(food, grams) {
  return getEntryNutrients(
    { foodId: food.id, content: createFoodContent(food, createGramAmount(grams)) },
    catalog,
  );
}

test.each([
  ['coffee', 250, 'caffeine', 100],
  ['beer', 500, 'alcohol', 19.5],
  ['banana', 100, 'alcohol', 0],
  ['banana', 200, 'potassium', 716],
  ['hard-seltzer', 100, 'alcohol', 3.7],
  ['hard-seltzer', 100, 'sodium', undefined],
])('%s, %i g, has %s %s', (foodId, grams, key, expected) => {
  expect(computeEntryNutrients(catalog.getFood(foodId), grams)[key]).toBe(expected);
});

test('an entry stored with only the main nutrients takes the others from the catalog', () => {
  const per100g = buildMainNutrients((key) => (key === 'kcal' ? 100 : null));
  expect(computeEntryNutrients({ id: 'banana', per100g, ingredients: [] }, 200)).toMatchObject({
    kcal: 200,
    protein: null,
    potassium: 716,
  });
});

test.each([
  [10, 358],
  [100, undefined],
])('a dish with 100 g of banana and %i kcal without data has potassium %s', (kcal, expected) => {
  const ingredients = [
    { grams: 100, per100g: catalog.getFood('banana').per100g },
    { grams: 100, per100g: buildMainNutrients((key) => (key === 'kcal' ? kcal : null)) },
  ];
  expect(computeDishPer100g(ingredients, 100).potassium).toBe(expected);
});

test.each([
  ['cheerios-original', 'cheerios', 140 / 39],
  ['snickers-original', 'snickers', 250 / 52.7],
  ['mcdonalds-big-mac', 'big-mac', 580 / 217],
])(
  '%s has its own energy and the minerals of the USDA row %s',
  (productId, foodId, kcalPerGram) => {
    const [product, food] = [productId, foodId].map((id) => loadCatalog().getFood(id).per100g);
    expect(product.kcal).toBeCloseTo(100 * kcalPerGram, 0);
    expect(product.iron).toBeGreaterThan(0);
    expect(product.iron).toBe(food.iron);
  },
);
