import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { expect, test } from 'vitest';
import { computeEnergyBalance } from '../scores/energyBalance';
import { packEnergyBuckets } from './energyBuckets';
import { buildHealthDays } from './healthDays';
import { buildMetricTrend } from './metricTrend';

const DATE = '2026-06-12';

/** `start` and `end` are a day of June 2026 with a local time, such as `12T07:00`. */
function createSample(type, start, end, overrides = {}) {
  const [startMs, endMs] = [start, end].map((time) => new Date(`2026-06-${time}`).getTime());
  return {
    id: `${type}:${start}:${end}`,
    type,
    date: `2026-06-${end.slice(0, 2)}`,
    startMs,
    endMs,
    value: (endMs - startMs) / 60_000,
    ...overrides,
  };
}

function buildDay(samples, activities = []) {
  return buildHealthDays(samples, activities).find(({ date }) => date === DATE);
}

test('a second sleep on the same date is a nap', () => {
  const { sleep } = buildDay([
    createSample('sleep', '12T14:00', '12T15:00'),
    createSample('sleep', '12T00:00', '12T08:00'),
  ]);
  expect(sleep).toMatchObject({ asleepMinutes: 480, napMinutes: 60, efficiency: 1 });
});

test('one night recorded by two devices counts once', () => {
  const { sleep } = buildDay([
    createSample('sleep', '11T23:10', '12T06:55'),
    createSample('sleep', '11T23:00', '12T07:00'),
  ]);
  expect(sleep).toMatchObject({ asleepMinutes: 480, napMinutes: 0 });
});

test.each([
  [
    '11T23:00',
    '12T03:00',
    '12T03:20',
    { asleepMinutes: 460, napMinutes: 0, efficiency: 460 / 480 },
  ],
  ['11T22:00', '11T23:50', '12T00:10', { asleepMinutes: 520, napMinutes: 0 }],
  ['11T23:00', '12T04:00', '12T03:00', { asleepMinutes: 480, efficiency: 1 }],
  ['11T23:00', '12T03:00', '12T04:30', { asleepMinutes: 390, napMinutes: 0 }],
  ['11T23:00', '12T03:00', '12T04:31', { asleepMinutes: 240, napMinutes: 149 }],
])('sleep from %s to %s and from %s to 07:00 gives %o', (start, end, secondStart, expected) => {
  const days = buildHealthDays([
    createSample('sleep', secondStart, '12T07:00'),
    createSample('sleep', start, end),
  ]);
  expect(days.filter(({ sleep }) => sleep)).toMatchObject([{ date: DATE, sleep: expected }]);
});

test('an awake stage that two devices recorded is subtracted once', () => {
  const { startMs, endMs } = createSample('sleep', '12T02:00', '12T02:30');
  const stages = [{ stage: 'awake', startMs, endMs }];
  const { sleep } = buildDay([
    createSample('sleep', '11T23:00', '12T07:00'),
    createSample('sleep', '11T23:30', '12T06:00', { stages }),
    createSample('sleep', '12T00:00', '12T06:00', { stages }),
  ]);
  expect(sleep.asleepMinutes).toBe(450);
});

test.each([
  ['stretching', 'cycling', 2],
  ['cardio', 'cycling', 1],
  ['jogging', 'running', 1],
  ['stretching', undefined, 1],
  ['other', 'cycling', 1],
])(
  '%s logged during an import of type %s gives %i sessions',
  (type, activityType, expectedCount) => {
    const { sessions } = buildDay(
      [createSample('exercise', '12T12:00', '12T13:00', { activityType })],
      [{ id: 'logged', ...createSampleActivity({ date: DATE, type, minutes: 45 }) }],
    );
    expect(sessions).toHaveLength(expectedCount);
  },
);

test.each([
  ['without the watch', { 100: 177 }, 150, 327],
  ['without the watch, above the device total', { 100: 177 }, 400, 577],
  ['partly recorded', { 100: 117, 144: 40, 149: 20 }, 150, 267],
  ['fully recorded', { 100: 17, 145: 160 }, 150, 177],
  ['with only a daily total', Array(288).fill(177 / 288), 150, 177],
])(
  'a session at noon adds what a device with 177 kcal missed: %s',
  (_, kcalByIndex, kcal, expectedKcal) => {
    const sample = createSample('activeKcal', '12T00:00', '12T23:59', { value: 177 });
    const buckets = Object.entries(kcalByIndex).map(([index, value]) => ({
      startMs: sample.startMs + index * 300_000,
      kcal: value,
    }));
    const day = buildDay(
      [{ ...sample, bucketKcal: packEnergyBuckets(buckets, sample.startMs) }],
      [
        {
          id: 'swim',
          ...createSampleActivity({ date: DATE, type: 'swimming', minutes: 30, kcal }),
        },
      ],
    );
    expect(computeEnergyBalance(day, 0, { bmr: 1400, weightKg: 70 }).activityKcal).toBe(
      expectedKcal,
    );
  },
);

test('HRV is the mean during the night, across midnight, or else of the date', () => {
  const readings = [
    ['11T23:30', 40],
    ['12T03:00', 60],
    ['12T15:00', 20],
  ].map(([time, value]) => createSample('hrv', time, time, { value }));
  expect(buildDay([...readings, createSample('sleep', '11T23:00', '12T06:00')]).rmssd).toBe(50);
  expect(buildDay(readings).rmssd).toBe(40);
});

test('resting heart rate is the latest of the date', () => {
  const readings = [
    ['12T20:00', 58],
    ['12T07:00', 61],
  ].map(([time, value]) => createSample('restingHr', time, time, { value }));
  expect(buildDay(readings).restingHr).toBe(58);
});

test('a played workout and the watch’s record of the same hour count once', () => {
  const day = buildDay(
    [
      createSample('exercise', '12T12:03', '12T13:05', { activityType: 'running' }),
      createSample('activeKcal', '12T00:00', '12T23:59', { value: 280 }),
    ],
    [{ id: 'logged', ...createSampleActivity({ date: DATE, minutes: 60, kcal: 300 }) }],
  );
  expect(day.sessions.map(({ id }) => id)).toEqual(['logged']);
  expect(computeEnergyBalance(day, 0, { bmr: 1400, weightKg: 70 })).toMatchObject({
    activityKcal: 300,
    balanceKcal: -1700,
  });
});

test('imports of one session count once, and a long import keeps its uncovered minutes', () => {
  const { sessions } = buildDay(
    [
      createSample('exercise', '12T11:05', '12T13:55'),
      createSample('exercise', '12T11:00', '12T14:00'),
    ],
    [{ id: 'logged', ...createSampleActivity({ date: DATE, minutes: 10 }) }],
  );
  expect(sessions.map(({ minutes }) => minutes)).toEqual([10, 170]);
});

test('a trend compares the latest value with the earlier ones, except today’s running total', () => {
  const createValues = (...values) =>
    values.map((value, index) => ({ date: `2026-06-1${index}`, value }));
  expect(buildMetricTrend('restingHr', createValues(60, 60, 63), DATE)).toMatchObject({
    usual: { mean: 60, min: 58, max: 62 },
    comparison: 'above',
  });
  expect(buildMetricTrend('restingHr', createValues(60, 63), DATE)).toMatchObject({
    usual: null,
    comparison: 'unknown',
  });
  expect(buildMetricTrend('steps', createValues(8000, 9000, 300), DATE).comparison).toBe('partial');
  expect(buildMetricTrend('steps', [], DATE)).toBeNull();
});
