import { expect, test } from 'vitest';
import { listMealsFromHour, listRemainingMeals } from './meals';

test.each([
  [10, ['breakfast', 'lunch', 'dinner']],
  [11, ['lunch', 'dinner']],
  [23, ['dinner']],
])('at %i:00 the remaining meals are %j', (hour, expected) => {
  const items = [{ meal: 'breakfast' }, { meal: 'lunch' }, { meal: 'dinner' }] as const;
  expect(listRemainingMeals(items, hour).map(({ meal }) => meal)).toEqual(expected);
});

test.each([
  [8, 'breakfast lunch dinner snack'],
  [16, 'snack dinner breakfast lunch'],
  [21, 'dinner snack breakfast lunch'],
  [25, 'snack breakfast lunch dinner'],
])('at hour %i the meals come in the order %s', (hour, expected) => {
  expect(listMealsFromHour(hour).join(' ')).toBe(expected);
});
