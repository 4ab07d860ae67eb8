import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { expect, test } from 'vitest';
import { createUntranslatedText } from '../../platform/common/language';
import { DEFAULT_FOOD_ICON, selectFoodIcon } from './foodIcon';

test.each([
  ['Bananas, raw', 'banana'],
  ['Banana bread', 'bread'],
  ['Chicken soup with noodles', 'potOfFood'],
  ['Peanut butter', 'peanuts'],
  ['Chocolate ice cream', 'softIceCream'],
  ['Салат из курицы', 'greenSalad'],
  ['Масло сливочное 82,5%', 'butter'],
  ['Картофель фри', 'frenchFries'],
  ['Zorblax', DEFAULT_FOOD_ICON],
])('"%s" has the icon %s', (name, expectedIcon) => {
  expect(selectFoodIcon(createUntranslatedText(name))).toBe(expectedIcon);
});

test('at least 75% of the curated foods have a specific icon', () => {
  const foods = loadCatalog().listCuratedFoods();
  const matchedFoods = foods.filter(({ name }) => selectFoodIcon(name) !== DEFAULT_FOOD_ICON);
  expect(matchedFoods.length / foods.length).toBeGreaterThan(0.75);
});
