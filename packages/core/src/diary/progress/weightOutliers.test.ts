import { expect, test } from 'vitest';
import { addDays } from '../../platform/common/dates';
import { findContradictingWeight, markWeightOutliers } from './weightOutliers';
import { computeWeightTrend } from './weights';

const createReadings = (weightsKg, intervalDayCount = 1) =>
  weightsKg.map((weightKg, index) => ({
    date: addDays('2026-03-01', index * intervalDayCount),
    weightKg,
  }));

test.each([
  ['a final typo', [70.2, 70, 96.9], 1, [96.9]],
  ['a typo after one reading', [70, 96.9], 1, [96.9]],
  ['an inner typo', [70, 96.9, 69.8], 1, [96.9]],
  ['an initial typo', [96.9, 70, 69.8], 1, [96.9]],
  ['two typos in a row', [70, 70, 70, 96.9, 96.9, 70, 70, 70], 1, [96.9, 96.9]],
  ['a confirmed step', [70, 70, 70, 80, 80, 80], 1, []],
  ['a daily swing', [70, 72.5, 69.5, 71], 1, []],
  ['a fast loss with monthly readings', [130, 121, 113, 106], 30, []],
  ['a change over a year', [95, 70], 365, []],
])('outliers of %s', (_name, weightsKg, intervalDayCount, expected) => {
  const readings = markWeightOutliers(createReadings(weightsKg, intervalDayCount));
  expect(readings.filter(({ isOutlier }) => isOutlier).map(({ weightKg }) => weightKg)).toEqual(
    expected,
  );
});

test('an outlier does not move the trend', () => {
  const readings = createReadings([70.2, 70, 69.9, 96.9]);
  expect(computeWeightTrend(markWeightOutliers(readings), '2026-03-01')).toEqual(
    computeWeightTrend(readings.slice(0, -1), '2026-03-01'),
  );
});

test('a new reading is also compared with the stored one of its date', () => {
  const [stored] = createReadings([70]);
  expect(findContradictingWeight({ ...stored, weightKg: 96.9 }, [stored])).toBe(stored);
  expect(findContradictingWeight({ ...stored, weightKg: 69.9 }, [stored])).toBeNull();
  expect(findContradictingWeight(stored, [])).toBeNull();
});
