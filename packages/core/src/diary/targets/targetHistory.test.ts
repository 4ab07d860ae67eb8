import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDates } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { addActivityAllowance, listTargetTerms } from './dayTargets';
import { findTargetConflicts } from './targetConflicts';
import { createTargetResolver } from './targetHistory';
import { computeTargets } from './targets';

/** `changes` are given in the order of their creation. */
function createResolver(changes, snapshots = []) {
  const records = changes.map((change, index) => ({
    id: String(index),
    createdAt: new Date(index).toISOString(),
    inputs: {},
    overrides: {},
    ...change,
  }));
  return createTargetResolver({ changes: records.reverse(), snapshots });
}

const SIGN_UP = { date: '2026-01-08', inputs: SAMPLE_PROFILE };

test('a change on the sign-up day leaves the previous day unchanged', () => {
  const resolveTargets = createResolver([
    SIGN_UP,
    { date: '2026-01-08', inputs: { goal: 'lose' } },
  ]);
  expect(resolveTargets('2026-01-07').values.kcal).toBe(1912);
  expect(resolveTargets('2026-01-08').values.kcal).toBe(1412);
});

test('changes made on the 9th and then, further west, on the 8th give one target', () => {
  const resolveTargets = createResolver([
    SIGN_UP,
    { date: '2026-01-09', inputs: { weightKg: 80, goal: 'lose' } },
    { date: '2026-01-08', inputs: { goal: 'gain' } },
  ]);
  expect(resolveTargets('2026-01-07').values.kcal).toBe(1912);
  expect(resolveTargets('2026-01-08').values.kcal).toBe(2349);
  expect(resolveTargets('2026-01-09').values.kcal).toBe(2349);
});

test('a change from a device whose date is weeks behind brings no other change forward', () => {
  const resolveTargets = createResolver([
    SIGN_UP,
    { date: '2026-02-01', inputs: { weightKg: 80 } },
    { date: '2026-01-10', inputs: { goal: 'gain' } },
  ]);
  expect(resolveTargets('2026-01-31').values.kcal).toBe(2212);
});

test('the age follows the year of the date', () => {
  const resolveTargets = createResolver([SIGN_UP]);
  expect(resolveTargets('2026-12-31').values.kcal).toBe(1912);
  expect(resolveTargets('2027-01-01').values.kcal).toBe(1905);
});

test('snapshots apply until the first change, and an empty history gives null', () => {
  const targets = { values: computeTargets(SAMPLE_PROFILE, 2026, { kcal: 1777 }), overrides: {} };
  const resolveTargets = createResolver([SIGN_UP], [{ date: '2026-01-02', targets }]);
  expect(
    ['2026-01-01', '2026-01-07', '2026-01-08'].map((date) => resolveTargets(date).values.kcal),
  ).toEqual([1777, 1777, 1912]);
  expect(createResolver([])('2026-01-08')).toBeNull();
});

test('higher weekend days are offset by the other five', () => {
  const weekdayPlan = { higherDayIndexes: [5, 6], extraKcal: 250 };
  const resolveTargets = createResolver([SIGN_UP, { date: '2026-01-08', inputs: { weekdayPlan } }]);
  expect(listDates('2026-01-12', 7).map((date) => resolveTargets(date).values.kcal)).toEqual([
    1812, 1812, 1812, 1812, 1812, 2162, 2162,
  ]);
});

test('any inputs keep the weekly total and the floor, and the terms sum to the target', () => {
  const inputsArbitrary = fc.record({
    weightKg: fc.double({ min: 40, max: 180, noNaN: true }),
    activity: fc.constantFrom(1.2, 1.375, 1.9),
    goal: fc.constantFrom('lose', 'maintain', 'gain'),
    paceKgPerWeek: fc.constantFrom(null, 0.25, 1, 4),
    activityShare: fc.constantFrom(0, 0.5, 1),
    weekdayPlan: fc.record({
      higherDayIndexes: fc.array(fc.nat(6), { maxLength: 6 }),
      extraKcal: fc.integer({ min: 50, max: 600 }),
    }),
  });
  const property = fc.property(inputsArbitrary, fc.nat(1500), (inputs, extraKcal) => {
    const resolveTargets = createResolver([SIGN_UP, { date: '2026-01-08', inputs }]);
    const days = listDates('2026-01-12', 7).map((date) =>
      addActivityAllowance(resolveTargets(date), date, extraKcal),
    );
    const baseKcals = days.map(({ values, allowance }) => values.kcal - allowance.kcal);
    expect(sumBy(baseKcals, (kcal) => kcal)).toBe(7 * days[0].averageValues.kcal);
    expect(Math.min(...baseKcals)).toBeGreaterThanOrEqual(1200);
    for (const day of days)
      expect(sumBy(listTargetTerms(day), ({ kcal }) => kcal)).toBe(day.values.kcal);
  });
  fc.assert(property, { seed: 18, numRuns: 500 });
});

test.each([
  [{ kcal: 1200, proteinG: 400 }, [{ kind: 'macros', macroKcal: 1960 }]],
  [{ carbsG: 30 }, [{ kind: 'macros', macroKcal: 1144 }]],
  [{ kcal: 8100 }, [{ kind: 'calories' }]],
  [{ waterMl: 100 }, [{ kind: 'water' }]],
  [{ kcal: 1800, proteinG: 150, waterMl: 3000 }, []],
])('the overrides %j give the conflicts %j', (overrides, expected) => {
  const [targets, formulaTargets] = [overrides, {}].map((values) =>
    computeTargets(SAMPLE_PROFILE, 2026, values),
  );
  expect(findTargetConflicts(targets, formulaTargets)).toEqual(expected);
});
