import { SAMPLE_PROFILE } from '@tarelka/dev-fakes/sampleRecords/profile';
import { expect, test } from 'vitest';
import { computeTargets } from '../targets/targets';
import { summarizeIntake } from './intakeSummary';
import { getPeriodRange } from './periods';

const today = '2026-03-29';
const getTargets = (date) =>
  computeTargets(SAMPLE_PROFILE, 2026, { kcal: date < '2026-03-28' ? 2000 : 1600 });
const days = [
  { date: '2026-03-23', kcal: 2100, protein: 100 },
  { date: '2026-03-28', kcal: 1500, protein: null },
  { date: today, kcal: 300, protein: 10 },
  { date: '2026-03-24', waterMl: 1500 },
];
const summarizePeriod = (dayCount, totals = days) =>
  summarizeIntake(getPeriodRange(today, dayCount, 0), today, totals, getTargets);

test('averages leave out today, unlogged days and unknown amounts', () => {
  expect(summarizePeriod(7)).toMatchObject({
    loggedDayCount: 3,
    averages: { kcal: 1800, protein: 100, fat: null, waterMl: 1500 },
    targets: { kcal: 1800 },
  });
  expect(summarizePeriod(7, [days[2]]).averages.kcal).toBe(300);
});

test('each day has its total and the target then in force', () => {
  const { buckets } = summarizePeriod(7);
  expect(buckets.map(({ averages }) => averages.kcal)).toEqual([
    2100,
    null,
    null,
    null,
    null,
    1500,
    300,
  ]);
  expect(buckets.map(({ targets }) => targets.kcal)).toEqual([
    2000, 2000, 2000, 2000, 2000, 1600, 1600,
  ]);
});

test('a year has 52 weekly averages', () => {
  const { buckets } = summarizePeriod(364);
  expect(buckets).toHaveLength(52);
  expect(buckets.at(-1)).toMatchObject({
    startDate: '2026-03-23',
    endDate: today,
    averages: { kcal: 1800 },
  });
});

test('consecutive periods are adjacent', () => {
  expect(getPeriodRange(today, 7, 1)).toEqual({ startDate: '2026-03-16', endDate: '2026-03-22' });
});
