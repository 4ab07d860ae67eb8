import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { expect, test } from 'vitest';
import { computeGoalProgress, isProteinByGoalWeightOffered, listPaceOptions } from './goalPlan';
import { computeTargets } from './targets';

const TODAY = '2026-01-01';
const INPUTS = {
  ...SAMPLE_PROFILE,
  goal: 'lose',
  paceKgPerWeek: 0.5,
  weightGoal: { weightKg: 60, startWeightKg: 70 },
};
const computeProgress = (inputs, fixedKcal) =>
  computeGoalProgress({ ...INPUTS, ...inputs }, TODAY, 'metric', fixedKcal);

test.each([
  ['0.5 kg a week', {}, 1362],
  ['1% of the weight', { paceKgPerWeek: 1, activity: 1.9 }, 1871],
  ['the floor', { paceKgPerWeek: 0.7 }, 1200],
  ['no deficit under age 18', { birthYear: 2010 }, 2049],
  ['a gain', { goal: 'gain', paceKgPerWeek: 0.25 }, 2187],
])('the kcal target of a pace reflects %s', (_name, inputs, expected) => {
  expect(computeTargets({ ...INPUTS, ...inputs }, 2026).kcal).toBe(expected);
});

test.each([
  ['are at most 1% of the weight', { activity: 1.9 }, 'metric', [0.25, 0.45, 0.5, 0.7]],
  ['reach 1 kg at 100 kg', { weightKg: 100 }, 'metric', [0.25, 0.45, 0.5, 0.75, 1]],
  ['end at the calorie floor', { activity: 1.2 }, 'metric', [0.25, 0.43]],
  ['list 1 lb once', { activity: 1.9, paceKgPerWeek: null }, 'imperial', [0.23, 0.45, 0.68]],
])('offered paces %s', (_name, inputs, unitSystem, expected) => {
  const options = listPaceOptions({ ...INPUTS, ...inputs }, 2026, unitSystem);
  expect(options.map(({ actualKgPerWeek }) => actualKgPerWeek)).toEqual(
    expected.map((pace) => expect.closeTo(pace, 1.9)),
  );
});

test('10 kg at 0.5 kg a week take 20 weeks, and longer at the floor', () => {
  expect(computeProgress({}).expectedDate).toBe('2026-05-21');
  expect(computeProgress({ activity: 1.2 }).expectedDate).toMatch(/^2026-07/);
});

test('a typed target above the expenditure gives no date', () => {
  expect(computeProgress({}, 2200)).toMatchObject({ isReached: false, expectedDate: null });
});

test('milestones are even steps from the start weight', () => {
  const { milestones, completedFraction } = computeProgress({ weightKg: 66 });
  expect(milestones.map(({ weightKg }) => weightKg)).toEqual([68, 66, 64, 62, 60]);
  expect(milestones.filter(({ isReached }) => isReached)).toHaveLength(2);
  expect(completedFraction).toBe(0.4);
  expect(computeProgress({ weightKg: 59.5 })).toMatchObject({
    isReached: true,
    completedFraction: 1,
  });
});

test('a goal weight in the other direction is inactive', () => {
  expect(computeProgress({ goal: 'gain' })).toBeNull();
});

test('protein by goal weight is offered above 35% of the calories', () => {
  const inputs = {
    ...INPUTS,
    weightKg: 120,
    activity: 1.2,
    weightGoal: { weightKg: 80, startWeightKg: 120 },
  };
  expect(isProteinByGoalWeightOffered(INPUTS, 2026, {})).toBe(false);
  expect(isProteinByGoalWeightOffered(inputs, 2026, {})).toBe(true);
  expect(computeTargets({ ...inputs, isProteinByGoalWeight: true }, 2026).proteinG).toBe(128);
});
