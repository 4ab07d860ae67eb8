import { BUNDLED_WORKOUTS } from '@tarelka/catalog/workouts/bundledWorkouts';
import { SAMPLE_COACH_CONTEXT } from '@tarelka/dev-fakes/sampleRecords/coach';
import { expect, test } from 'vitest';
import { createUntranslatedText } from '../../platform/common/language';
import { getTaskKey } from './coachItem';
import { buildCoachPlan } from './coachPlan';
import { explainSuggestion } from './explainSuggestion';

function buildPlan(overrides = {}, previousPlan = []) {
  return buildCoachPlan({ ...SAMPLE_COACH_CONTEXT, ...overrides }, BUNDLED_WORKOUTS, previousPlan);
}

/** Requests another plan ten times. */
function listPlans(overrides) {
  const plans = [buildPlan(overrides)];
  while (plans.length <= 10) plans.push(buildPlan(overrides, plans.at(-1)));
  return plans;
}

function listProposedValues(overrides, field) {
  return new Set(
    listPlans(overrides).flatMap(
      ([{ action }]) => BUNDLED_WORKOUTS.find(({ id }) => id === action.workoutId)?.[field] ?? [],
    ),
  );
}

test.each([
  [{ recovery: 44 }, 'lowRecovery'],
  [{ recovery: 90, fatigue: 80 }, 'highFatigue'],
  [{ sleep: 45, isPoorNight: true }, 'poorNight'],
  [{ todayActiveMinutes: 25, load: 78 }, 'activeToday'],
  [{ todayActiveMinutes: 45 }, 'activeToday'],
])('%o allows only gentle movement', (overrides, expectedReason) => {
  expect(buildPlan(overrides)[0].reason.code).toBe(expectedReason);
  expect(listProposedValues(overrides, 'category')).toEqual(new Set(['mobility', 'recovery']));
  expect(listProposedValues(overrides, 'level')).toEqual(new Set(['beginner']));
});

test('a new user without health data gets all three kinds at the first level', () => {
  const overrides = {
    recovery: null,
    fatigue: null,
    sleep: null,
    weekActiveMinutes: 0,
    hasRecentDiary: false,
  };
  expect(buildPlan(overrides)).toMatchObject([
    { kind: 'move', reason: { code: 'noActivity' } },
    { kind: 'food', task: { code: 'logMeals' } },
    { kind: 'habit' },
  ]);
  expect(listProposedValues(overrides, 'level')).toEqual(new Set(['beginner']));
});

test('advanced workouts need an active user with high recovery', () => {
  const activeUser = { activity: 1.725, weekActiveMinutes: 300 };
  expect(listProposedValues({ ...activeUser, recovery: 80 }, 'level')).toEqual(
    new Set(['advanced']),
  );
  expect(listProposedValues(activeUser, 'level')).toEqual(new Set(['intermediate']));
});

test('strength is not proposed on consecutive days', () => {
  expect(listProposedValues({}, 'category')).toContain('strength');
  expect(listProposedValues({ hasRecentStrengthSession: true }, 'category')).not.toContain(
    'strength',
  );
});

test('gaps and short sleep choose the food and habit items', () => {
  const recentGaps = [
    { nutrient: 'fiber', consumed: 9, target: 27 },
    { nutrient: 'water', consumed: 800, target: 2100 },
  ];
  expect(buildPlan({ recentGaps }).slice(1)).toMatchObject([
    { task: { code: 'addFiber' }, reason: { code: 'fiberGap', value: 9, target: 27 } },
    { task: { code: 'drinkWater', value: 2100 }, reason: { code: 'waterGap', value: 800 } },
  ]);
  expect(buildPlan({ recentGaps, sleep: 55 })[2].task.code).toBe('earlyBedtime');
});

test('the next unlogged planned meal is proposed, or the richest in protein after a protein gap', () => {
  const plannedMeals = [
    ['breakfast', 50, true],
    ['lunch', 20, false],
    ['dinner', 40, false],
  ].map(([meal, protein, isLogged]) => ({
    meal,
    protein,
    isLogged,
    kcal: 500,
    title: createUntranslatedText(meal),
  }));
  expect(buildPlan({ plannedMeals })[1]).toMatchObject({
    task: { meal: 'lunch' },
    reason: { code: 'planned', value: 500 },
  });
  expect(
    buildPlan({
      plannedMeals,
      recentGaps: [{ nutrient: 'protein', consumed: 50, target: 112 }],
    })[1],
  ).toMatchObject({ task: { meal: 'dinner' }, reason: { code: 'plannedProtein', value: 40 } });
});

test('another plan shares no task with the previous one', () => {
  const plans = listPlans({});
  expect(
    plans
      .slice(1)
      .flatMap((plan, index) =>
        plan.filter((item) =>
          plans[index].some((previous) => getTaskKey(previous) === getTaskKey(item)),
        ),
      ),
  ).toEqual([]);
});

test.each([
  [2100, 'waterTarget'],
  [2000, 'requested'],
])('with a target of 2,100 ml, a task of %i ml has the reason %s', (ml, code) => {
  const context = { ...SAMPLE_COACH_CONTEXT, waterTargetMl: 2100, recentGaps: [] };
  expect(explainSuggestion({ kind: 'habit', action: { type: 'water', ml } }, context)).toEqual({
    code,
  });
});
