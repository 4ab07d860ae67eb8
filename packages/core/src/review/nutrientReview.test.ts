import { createQuickEntry } from '@tarelka/dev-fakes/quickEntries';
import { expect, test } from 'vitest';
import { sumNutrients } from '../nutrition/nutrients';
import {
  computeMealTargets,
  computeTargetPercent,
  findConfirmedGaps,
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

function listGapNutrients(...nutrientsList) {
  const entries = nutrientsList.map((nutrients) => createQuickEntry(date, nutrients));
  const intake = {
    date,
    waterMl: 0,
    nutrients: sumNutrients(entries.map(({ content }) => content.nutrients)),
  };
  return findConfirmedGaps(intake, entries, targets, Date.parse('2026-03-05')).map(
    ({ nutrient }) => nutrient,
  );
}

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

test('an entry with unknown amounts removes a gap only when it is large enough to explain it', () => {
  const knownNutrients = { kcal: 1400, protein: 50, carbs: 200, fat: 50, fiber: 25, sugar: 80 };
  expect(listGapNutrients(knownNutrients, { kcal: 100 })).toEqual(['protein']);
  expect(listGapNutrients(knownNutrients, { kcal: 600 })).toEqual([]);
  expect(listGapNutrients({ ...knownNutrients, sugar: 91 }, { kcal: 600 })).toEqual(['sugar']);
  expect(listGapNutrients({ kcal: 300 })).toEqual(['kcal']);
});

test('a meal is compared with its share of the targets', () => {
  expect(computeMealTargets(targets, 'lunch')).toMatchObject({ kcal: 700, proteinG: 35 });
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
