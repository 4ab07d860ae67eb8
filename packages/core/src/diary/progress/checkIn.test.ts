import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { expect, test } from 'vitest';
import { listDates } from '../../platform/common/dates';
import { computeTargets } from '../targets/targets';
import { buildCheckIn } from './checkIn';

const dates = listDates('2026-03-01', 28);

/** The weight is constant, so the expenditure equals `intakeKcal`. */
function createCheckIn({
  intakeKcal,
  weightKg = 70,
  overrides = {},
  lastCheckInDate = null,
  allowanceKcal = 0,
  loggedDayCount = dates.length,
  ...profileFields
}) {
  const profile = { ...SAMPLE_PROFILE, ...profileFields };
  return buildCheckIn({
    today: '2026-03-29',
    profile,
    targets: { overrides, values: computeTargets(profile, 2026, overrides) },
    days: dates.slice(-loggedDayCount).map((date) => ({ date, kcal: intakeKcal })),
    weights: dates.map((date) => ({ date, weightKg })),
    lastCheckInDate,
    allowanceKcal,
  });
}

test.each([
  ['maintain', 2100, 2100, null],
  ['lose', 2100, 1600, null],
  ['gain', 2100, 2400, null],
  ['maintain', 3000, 2212, 'step'],
  ['maintain', 1300, 1612, 'step'],
  ['lose', 1400, 1200, 'floor'],
])(
  'the goal "%s" with an expenditure of %i kcal proposes %i kcal',
  (goal, intakeKcal, expectedKcal, limit) => {
    expect(createCheckIn({ goal, intakeKcal })).toMatchObject({
      isDue: true,
      proposal: { measuredKcal: expectedKcal, limit, targets: { kcal: expectedKcal } },
    });
  },
);

test('a target at the floor, or within 50 kcal of the ideal, stays', () => {
  expect(
    createCheckIn({ goal: 'lose', intakeKcal: 1300, overrides: { kcal: 1200 } }).proposal,
  ).toBeNull();
  expect(createCheckIn({ intakeKcal: 1950 })).toMatchObject({ isDue: true, proposal: null });
});

test('activity that the allowance adds daily is left out of the proposal', () => {
  expect(createCheckIn({ intakeKcal: 2200, allowanceKcal: 150 }).proposal.measuredKcal).toBe(2050);
});

test('the deficit ends when the trend falls under BMI 18.5', () => {
  expect(createCheckIn({ goal: 'lose', intakeKcal: 1600, weightKg: 49 })).toMatchObject({
    adjustmentKcal: 0,
    proposal: { measuredKcal: 1600 },
  });
});

test('without an estimate, a changed weight proposes the formula and keeps the overrides', () => {
  const overrides = { waterMl: 3000 };
  expect(createCheckIn({ intakeKcal: 0, weightKg: 66, overrides }).proposal).toEqual({
    weightKg: 66,
    measuredKcal: null,
    limit: null,
    targets: computeTargets({ ...SAMPLE_PROFILE, weightKg: 66 }, 2026, overrides),
  });
  expect(createCheckIn({ intakeKcal: 0, weightKg: 69.5 }).isDue).toBe(false);
});

test('the first check-in is due a week after the first logged day', () => {
  const inputs = { intakeKcal: 2100, weightKg: 66 };
  expect(createCheckIn({ ...inputs, loggedDayCount: 6 }).isDue).toBe(false);
  expect(createCheckIn({ ...inputs, loggedDayCount: 7 }).isDue).toBe(true);
});

test('the next check-in is due 7 days after the last', () => {
  expect(createCheckIn({ intakeKcal: 2100, lastCheckInDate: '2026-03-23' })).toMatchObject({
    isDue: false,
    nextDate: '2026-03-30',
  });
  expect(createCheckIn({ intakeKcal: 2100, lastCheckInDate: '2026-03-22' }).isDue).toBe(true);
});
