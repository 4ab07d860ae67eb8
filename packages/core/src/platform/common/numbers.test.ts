import { expect, test } from 'vitest';
import { parseDecimal, roundTo } from './numbers';

test.each([
  ['12,5', 12.5],
  ['12.5', 12.5],
  ['0.75', 0.75],
  ['0,750', 0.75],
  [',5', 0.5],
  ['3.', 3],
  [' 1 500,5 ', 1500.5],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '1,500', '1.2.3', '1e3', '0x10', '1 5'])(
  'parseDecimal refuses %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('roundTo rounds a decimal half up despite its binary representation', () => {
  expect([roundTo(1.005, 2), roundTo(8.45, 1), roundTo(0.04, 1)]).toEqual([1.01, 8.5, 0]);
});
