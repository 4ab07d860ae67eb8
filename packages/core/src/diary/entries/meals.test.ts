import { expect, test } from 'vitest';
import { listRemainingMeals } from './meals';

test.each([
  [10, ['breakfast', 'lunch', 'dinner']],
  [11, ['lunch', 'dinner']],
  [23, ['dinner']],
])('at %i:00 the remaining meals are %j', (hour, expected) => {
  const items = [{ meal: 'breakfast' }, { meal: 'lunch' }, { meal: 'dinner' }] as const;
  expect(listRemainingMeals(items, hour).map(({ meal }) => meal)).toEqual(expected);
});
