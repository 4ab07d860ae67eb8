import { expect, test } from 'vitest';
import { listDates } from '../../platform/common/dates';
import { computeTrendChangeKg, computeWeightTrend, mergeWeights } from './weights';

const dates = listDates('2026-03-01', 30);

test('a record replaces the Health Connect reading of its date', () => {
  const healthReadings = [
    { date: dates[1], weightKg: 71 },
    { date: dates[2], weightKg: 72 },
  ];
  const records = [
    { id: 'b', date: dates[2], weightKg: 70.5 },
    { id: 'a', date: dates[0], weightKg: 70 },
  ];
  expect(
    mergeWeights(records, healthReadings).map(({ weightKg, recordId }) => [weightKg, recordId]),
  ).toEqual([
    [70, 'a'],
    [71, null],
    [70.5, 'b'],
  ]);
});

test('the trend follows a steady loss and removes daily swings', () => {
  const readings = dates.map((date, index) => ({
    date,
    weightKg: 80 - index / 10 + (index % 2 ? 0.6 : -0.6),
  }));
  const points = computeWeightTrend(readings, dates[10]);
  expect(points).toHaveLength(20);
  for (const [index, { trendKg }] of points.entries())
    expect(Math.abs(trendKg - (79 - index / 10))).toBeLessThan(0.15);
  expect(computeTrendChangeKg(points)).toBeCloseTo(-1.8, 1);
});

test('an isolated reading is its own trend, and one reading has no change', () => {
  const readings = [
    { date: '2025-01-01', weightKg: 90 },
    { date: dates[0], weightKg: 70 },
  ];
  const points = computeWeightTrend(readings, dates[0]);
  expect(points).toEqual([{ date: dates[0], weightKg: 70, trendKg: 70 }]);
  expect(computeTrendChangeKg(points)).toBeNull();
});
