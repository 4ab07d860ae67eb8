import {
  createDinnerSlot,
  createSampleContext,
  createSampleEater,
} from '@tarelka/dev-server/samplePlans';
import { expect, test } from 'vitest';
import { sumBy } from '../../platform/common/numbers';
import { computeHeadCount, createTargetAppetite, getAppetiteKcal } from '../household/eaters';
import { findRecipeAvoidance } from './avoidance';
import { generateWeek } from './generateWeek';
import { listPlannedDays } from './plannedMeals';
import { convertCopyToRecipe, copyFood } from './recipeCopy';
import { suggestPlates } from './serving';

const [MONDAY, SATURDAY] = ['2026-06-08', '2026-06-13'];
const anna = createSampleEater('Anna', { kind: 'target', factor: 0.8 }, { isSelf: true });
const boris = createSampleEater('Boris', { kind: 'target', factor: 1.4 });
const masha = createSampleEater(
  'Masha',
  { kind: 'child', birthYear: 2021 },
  { avoid: [{ preset: 'egg' }] },
);
const eaters = [anna, boris, masha];
const weekendTargets = {
  kcal: 2000,
  proteinG: 100,
  dayKcal: [1800, 1800, 1800, 1800, 1800, 2500, 2500],
};

test('a portion factor is rounded to a tenth, and a child’s appetite follows their age', () => {
  expect([1412, 1499, 2550].map((kcal) => createTargetAppetite({ kcal }).factor)).toEqual([
    0.7, 0.7, 1.3,
  ]);
  expect(
    [2024, 2016, 2005].map((birthYear) => getAppetiteKcal({ kind: 'child', birthYear }, MONDAY)),
  ).toEqual([1000, 1800, 2400]);
});

test('plates shrink to fit a small pot, and an eater gets none of a dish that they avoid', () => {
  const context = createSampleContext({ eaters });
  const pot = {
    date: MONDAY,
    meal: 'dinner',
    recipe: context.recipesById.get('shakshuka'),
    side: null,
    cookedServings: 2,
  };
  const [annaPlate, borisPlate, mashaPlate] = suggestPlates(pot, undefined, context);
  expect(annaPlate.portion + borisPlate.portion).toBeCloseTo(2, 1);
  expect(borisPlate.portion).toBeGreaterThan(1.5 * annaPlate.portion);
  expect(mashaPlate.portion).toBe(0);
});

test('a side cooked outside the plan gives a child no more than an unnamed adult', () => {
  const context = createSampleContext({ people: 2, eaters: [masha] });
  const recipe = context.recipesById.get('plain-buckwheat');
  const pot = { date: MONDAY, meal: 'dinner', recipe, side: null, cookedServings: 8 };
  expect(suggestPlates(pot, undefined, context).map(({ portion }) => portion)).toEqual([0.75, 1]);
});

test('suggested portions follow each day’s own target, and a day’s total is the sum of its rows', () => {
  const context = createSampleContext({ targets: weekendTargets });
  const slots = generateWeek({ weekStart: MONDAY, slots: [], seed: 1 }, context);
  listPlannedDays(slots, MONDAY, context).forEach(({ meals, totals }, dayIndex) => {
    expect(totals.kcal / weekendTargets.dayKcal[dayIndex]).toBeCloseTo(1, 1);
    expect(totals.kcal).toBe(sumBy(meals, ({ nutrients }) => Math.round(nutrients.kcal)));
  });
});

test('a target that differs by weekday is shared as rounded factors, which size each pot', () => {
  const appetite = createTargetAppetite(weekendTargets);
  expect(appetite).toEqual({
    kind: 'target',
    factor: 1,
    dayFactors: [0.9, 0.9, 0.9, 0.9, 0.9, 1.3, 1.3],
  });
  const slots = [MONDAY, SATURDAY].map((date) => createDinnerSlot(date, 'borscht'));
  const [monday, saturday] = listPlannedDays(
    slots,
    MONDAY,
    createSampleContext({ eaters: [{ ...boris, appetite }] }),
  ).flatMap(({ meals }) => meals);
  expect(saturday.cookedServings).toBeGreaterThan(1.25 * monday.cookedServings);
});

test.each([
  ['a child of a user who cooked for one', 1, [masha], 2],
  ['a partner of a user who cooked for one', 1, [boris], 2],
  ['the user', 1, [anna], 1],
  ['the last person of a head count', 2, [boris, masha], 2],
  ['a part of a head count', 4, [masha], 4],
])('naming %s leaves everyone a plate', (_name, people, namedEaters, expectedCount) => {
  expect(computeHeadCount({ eaters: namedEaters, settings: { people } })).toBe(expectedCount);
});

test('a refused plain food names who avoids which part of it', () => {
  const context = createSampleContext({ eaters });
  const copy = copyFood(context.catalog.getFood('pelmeni'), 'copy', 'en');
  expect(
    findRecipeAvoidance(convertCopyToRecipe(copy, 'en'), context, context.catalog),
  ).toMatchObject({ eaterNames: ['Masha'], ingredientName: { en: 'Egg' } });
});
