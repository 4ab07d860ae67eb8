import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { expect, test } from 'vitest';
import { MEALS } from '../entries/meals';
import {
  computeMealTargets,
  computeTargetPercent,
  imputeTotals,
  findNutrientSources,
} from './nutrientReview';

const date = '2026-03-01';
const targets = {
  kcal: 2000,
  proteinG: 100,
  carbsG: 250,
  fatG: 60,
  sugarMaxG: 90,
  fiberG: 30,
  waterMl: 0,
};

test('sources add up repeated foods and name those with an unknown amount', () => {
  const entries = [
    ['Egg', 6],
    ['Fish', 10],
    ['Egg', 6],
    ['Tea', 0],
    ['Pie', null],
    ['Rice', 3],
    ['Kiwi', 1],
  ].map(([name, protein]) => createQuickEntry(date, { kcal: 50, protein }, name));
  const { topSources, unknownNames } = findNutrientSources(entries, 'protein');
  expect(topSources.map(({ name, amount }) => `${name.en} ${amount}`)).toEqual([
    'Egg 12',
    'Fish 10',
    'Rice 3',
  ]);
  expect(unknownNames.map(({ en }) => en)).toEqual(['Pie']);
});

test('an unknown amount is imputed from the energy of its entry', () => {
  const entries = [
    createQuickEntry(date, { kcal: 400, protein: 30, fiber: 0 }),
    createQuickEntry(date, { kcal: 1000 }),
  ];
  expect(imputeTotals(entries, targets)).toMatchObject({
    kcal: 1400,
    protein: 80,
    fiber: 15,
    fat: 42,
  });
});

test('a meal is compared with its share of the targets', () => {
  expect(computeMealTargets(targets, 'lunch')).toMatchObject({ kcal: 700, proteinG: 35 });
});

test('the meal targets add up to the daily target', () => {
  const shares = MEALS.map((meal) => computeMealTargets({ ...targets, kcal: 1410 }, meal).kcal);
  expect(shares).toEqual([353, 493, 423, 141]);
});

test('the energy of a source is the sum that its entries show', () => {
  const entry = createQuickEntry(date, { kcal: 77.5 }, 'Rye bread');
  expect(findNutrientSources([entry, entry], 'kcal').topSources[0].amount).toBe(78 + 78);
});

test('a percent rounds down and is null without an amount or a target', () => {
  expect(
    [
      [69.9, 100],
      [0.29, 1],
      [null, 100],
      [5, 0],
    ].map(([consumed, target]) => computeTargetPercent(consumed, target)),
  ).toEqual([69, 29, null, null]);
});
