import { expect, test } from 'vitest';
import { convertGramsToQuantity, shouldConvertTypedAmount } from './unitChange';

const UNIT_GRAMS = { g: 1, oz: 28.3495, slice: 30, tsp: 6 };

test.each([
  [90, 'g', 'oz', 30, 3.17],
  [90, 'g', 'oz', 250, 3.17],
  [2, 'slice', 'g', 30, 60],
  [90, 'g', 'slice', 30, 3],
  [150, 'slice', 'g', 30, 150],
  [400, 'slice', 'g', 30, 400],
  [2, 'g', 'slice', 100, 2],
  [8, 'g', 'oz', 100, 8],
  [2, 'tsp', 'g', 6, 2],
  [1, 'g', 'tsp', 100, 1],
  [0, 'g', 'oz', 100, 0],
  [NaN, 'g', 'oz', 100, NaN],
])(
  '%d %s changed to %s beside a usual %d g is %d',
  (quantity, key, newKey, usualGrams, expected) => {
    const [unit, newUnit] = [{ grams: UNIT_GRAMS[key] }, { grams: UNIT_GRAMS[newKey] }];
    const actual = shouldConvertTypedAmount({ quantity, unit }, newUnit, usualGrams)
      ? convertGramsToQuantity(quantity * unit.grams, newUnit)
      : quantity;
    expect(actual).toBe(expected);
  },
);
