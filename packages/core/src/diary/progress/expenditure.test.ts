import { simulateEnergyUsers } from '@tarelka/dev-fakes/simulatedEnergyUsers';
import { expect, test } from 'vitest';
import { listDates } from '../../platform/common/dates';
import { analyzeExpenditure } from './expenditure';

const today = '2026-03-29';
const dates = listDates('2026-03-01', 28);
const days = dates.map((date) => ({ date, kcal: 2000 }));
const weights = dates.map((date, index) => ({ date, weightKg: 80 - (index * 500) / 7700 }));
const analyzeSampleData = (overrides = {}) =>
  analyzeExpenditure({ today, days, weights, targetKcal: 2000, ...overrides });

test('the median error on 1,000 simulated users is at most 100 kcal', () => {
  const errors = simulateEnergyUsers(1000, 1)
    .map((user) =>
      Math.abs(analyzeExpenditure(user).estimate.expenditureKcal - user.expenditureKcal),
    )
    .sort((first, second) => first - second);
  expect(errors[500]).toBeLessThanOrEqual(100);
});

test('expenditure is intake plus the energy of the lost weight', () => {
  expect(analyzeSampleData().estimate).toMatchObject({
    expenditureKcal: 2500,
    meanIntakeKcal: 2000,
    weeklyChangeKg: expect.closeTo(-0.45, 2),
  });
});

test('today, partly logged days and days before the window are ignored', () => {
  const { estimate, evidence } = analyzeSampleData({
    days: [
      { date: '2026-02-28', kcal: 9000 },
      { date: dates[0], kcal: 400 },
      ...days.slice(1),
      { date: today, kcal: 1200 },
    ],
  });
  expect([estimate.expenditureKcal, evidence.loggedDayCount]).toEqual([2500, 27]);
});

test('a mistyped weight is ignored', () => {
  const { estimate, evidence } = analyzeSampleData({
    weights: [...weights, { date: today, weightKg: 87.2 }],
  });
  expect([estimate.expenditureKcal, evidence.weighInCount]).toEqual([2500, 28]);
});

test.each([
  ['13 logged days', { days: days.slice(15) }],
  ['3 weigh-ins', { weights: [weights[0], weights[14], weights[27]] }],
  ['20 days of weights', { weights: weights.slice(8) }],
  ['no data', { days: [], weights: [] }],
  [
    'a gain that the intake cannot explain',
    { weights: dates.map((date, index) => ({ date, weightKg: 80 + index / 4 })) },
  ],
])('there is no estimate with %s', (_, overrides) => {
  expect(analyzeSampleData(overrides).estimate).toBeNull();
});

test('weekly weigh-ins give an estimate with a wider margin', () => {
  const { estimate } = analyzeSampleData({
    weights: weights.filter((_, index) => index % 7 === 0),
  });
  expect(estimate.expenditureKcal).toBe(2500);
  expect(estimate.marginKcal).toBeGreaterThan(2 * analyzeSampleData().estimate.marginKcal);
});
