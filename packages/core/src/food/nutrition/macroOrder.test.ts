import { expect, test } from 'vitest';
import { orderByNutrient } from './macroOrder';

test.each([
  ['en', 'protein carbs fat sodium'],
  ['ru', 'protein fat carbs sodium'],
])('the nutrient order in %s is %s', (language, expected) => {
  const items = ['protein', 'carbs', 'fat', 'sodium'].map((nutrient) => ({ nutrient }));
  expect(
    orderByNutrient(items, language)
      .map(({ nutrient }) => nutrient)
      .join(' '),
  ).toBe(expected);
});
