import { getAmountGrams } from '@tarelka/core/food/foods/amount';
import { expect, test } from 'vitest';
import { loadCatalog } from '../src/loadCatalog';
import { parseText } from './parsing/mealSummaries';

test.each([
  ['a can of beer', 'US', 355],
  ['a can of beer', 'GB', 440],
  ['2 банки пива', 'RU', 900],
  ['a yogurt', 'US', 170],
  ['a yogurt', 'GB', 125],
  ['йогурт', 'RU', 150],
  ['йогурт', 'US', 170],
  ['бутылка пива 0,33', 'RU', 330],
  ['кружка пива', 'RU', 500],
  ['картошка', 'RU', 200],
  ['3 картошки', 'RU', 300],
])('"%s" in %s weighs %d g', (text, region, expectedGrams) => {
  const { items } = parseText(text, { region });
  expect(items.map(({ amount }) => Math.round(getAmountGrams(amount)))).toEqual([expectedGrams]);
});

test('search uses the portions of the region, and getFood those of the food row', () => {
  const catalog = loadCatalog();
  const [food] = catalog.searchFoods('йогурт', { language: 'ru' });
  expect(food?.defaultAmount.unit).toEqual({ key: 'package', grams: 150 });
  expect(catalog.getFood('yogurt')?.defaultAmount.unit).toEqual({ key: 'package', grams: 170 });
});
