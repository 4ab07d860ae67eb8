import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { expect, test } from 'vitest';
import { addDays } from '../../platform/common/dates';
import { listMealOffers } from './mealOffers';

const date = '2026-06-12';

/** `days` starts yesterday and goes back; each letter is a food eaten at lunch. */
function listOffers(days, savedMeals = [], meal = 'lunch') {
  const entries = days.flatMap((names, index) =>
    createEntries(names, addDays(date, -1 - index)).reverse(),
  );
  return listMealOffers({ entries, savedMeals, customFoods: [] }, { date, meal }).map(
    ({ kind, drafts }) => `${kind} ${drafts.map(({ name }) => name.en).join('')}`,
  );
}

function createEntries(names, entryDate = date) {
  return [...names].map((name) => createQuickEntry(entryDate, { kcal: 100 }, name));
}

test('foods logged together on three days are offered without their changing companions', () => {
  expect(listOffers(['xy', 'abc', 'abd', 'eab'])).toEqual(['yesterday xy', 'frequent ab']);
  expect(listOffers(['', 'abc', 'abd', 'ae'])).toEqual([]);
});

test('the combination that saves the most taps wins', () => {
  expect(listOffers(['', 'ab', 'abcd', 'abcd', 'abcd'])).toEqual(['frequent abcd']);
});

test('equal offers appear once, and only for their own meal', () => {
  const savedMeals = [{ id: '1', name: 'Usual', meal: 'lunch', items: createEntries('ba') }];
  expect(listOffers(['ab', 'ab', 'ab'], savedMeals)).toEqual(['saved ba']);
  expect(listOffers(['ab', 'ab', 'ab'], savedMeals, 'dinner')).toEqual([]);
});
