import { convertReadingsToSamples } from '@tarelka/dev-fakes/healthReadings';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../platform/common/dates';
import { buildHealthDays } from '../metrics/healthDays';
import { findContributors } from './contributors';
import { computeEnergyBalance } from './energyBalance';
import { compareWithBaseline, computeDailyScores } from './scores';

const BODY = { weightKg: 70, bmr: 1390.25 };

/** Scores the last of `inputs`, which are consecutive days. */
function computeLastDay(inputs, intakeKcal = 0) {
  const dates = inputs.map((_, index) => addDays('2026-06-01', index));
  const days = buildHealthDays(
    inputs.flatMap((input, index) => convertReadingsToSamples(dates[index], input)),
    inputs.flatMap(({ activity }, index) =>
      activity
        ? { id: String(index), ...createSampleActivity({ ...activity, date: dates[index] }) }
        : [],
    ),
  );
  const date = dates.at(-1);
  const details = computeDailyScores(days, date);
  const energy = computeEnergyBalance(
    days.find((day) => day.date === date),
    intakeKcal,
    BODY,
  );
  const scores = Object.fromEntries(
    ['sleep', 'recovery', 'load', 'fatigue'].map((name) => [name, details[name]?.score ?? null]),
  );
  return {
    scores,
    details,
    energy,
    componentScores: details.recovery?.components.map(({ score }) => Number(score.toFixed(2))),
  };
}

const ALTERNATING_MONTH = [
  ...Array.from({ length: 28 }, (_, index) =>
    index % 2 === 0
      ? { rmssd: 40, restingHr: 58, asleepMinutes: 420 }
      : {
          rmssd: 60,
          restingHr: 62,
          asleepMinutes: 480,
          activity: { type: 'jogging', minutes: 40, feeling: 3 },
        },
  ),
  {
    rmssd: 38,
    restingHr: 63,
    asleepMinutes: 360,
    inBedMinutes: 450,
    activity: { type: 'jogging', minutes: 50, feeling: 2 },
  },
];

describe('reference vectors', () => {
  test('a poor night and a hard jog after an alternating month', () => {
    const { scores, componentScores, details, energy } = computeLastDay(ALTERNATING_MONTH, 1900);
    expect(scores).toEqual({ sleep: 56, recovery: 29, load: 75, fatigue: 58 });
    expect(componentScores).toEqual([35.39, 30.54, 20]);
    expect(details.fatigue).toMatchObject({
      acuteLoad: expect.closeTo(192.86),
      chronicLoad: expect.closeTo(166.07),
    });
    expect(energy.balanceKcal).toBe(-147);
  });

  test('scores start on the third day, without a component that has no baseline', () => {
    const inputs = [
      { asleepMinutes: 400, restingHr: 60 },
      { asleepMinutes: 440, restingHr: 62 },
      {
        asleepMinutes: 450,
        restingHr: 60,
        rmssd: 55,
        activeKcal: 310,
        activity: { type: 'briskWalking', minutes: 30, feeling: null },
      },
    ];
    expect(computeLastDay(inputs.slice(0, 2)).scores).toEqual({
      sleep: null,
      recovery: null,
      load: null,
      fatigue: null,
    });
    const { scores, componentScores, energy } = computeLastDay(inputs, 1500);
    expect(scores).toEqual({ sleep: 90, recovery: 72, load: 48, fatigue: 40 });
    expect(componentScores).toEqual([70, 73.33]);
    expect(energy).toMatchObject({
      balanceKcal: -200,
      activityKcal: 310,
      everydayKcal: 0,
      deviceKcal: 310,
    });
  });

  test('two exhausting runs after a light month give the maximum fatigue', () => {
    const inputs = Array.from({ length: 28 }, (_, index) => {
      if ([1, 8, 15].includes(index + 1))
        return { activity: { type: 'strength', minutes: 30, feeling: 4 } };
      return [26, 27].includes(index + 1)
        ? { activity: { type: 'running', minutes: 60, feeling: 1 } }
        : {};
    });
    const { scores, details } = computeLastDay(inputs);
    expect(scores).toEqual({ sleep: null, recovery: null, load: 0, fatigue: 100 });
    expect(details.fatigue).toMatchObject({
      acuteLoad: expect.closeTo(171.43),
      chronicLoad: expect.closeTo(51.86),
    });
    expect(findContributors(details, [], [])).toEqual([
      { cause: 'fatigue', value: 100, reference: 50 },
    ]);
  });
});

const WALK_DAY = { activity: { type: 'walking', minutes: 30, feeling: 3 } };
const RUN_DAY = { activity: { type: 'running', minutes: 40, feeling: 3 } };

test.each([
  [
    'three walks',
    [...Array(25).fill({ restingHr: 60 }), ...Array(3).fill(WALK_DAY)],
    ['unknown', 'unknown'],
  ],
  ['no activity', Array(28).fill({ restingHr: 60 }), ['unknown', 'unknown']],
  ['a first week of runs', Array(7).fill(RUN_DAY), ['usual', 'unknown']],
  ['a month of runs', Array(28).fill(RUN_DAY), ['usual', 'usual']],
])('load and fatigue are compared only with a personal baseline: %s', (_, inputs, expected) => {
  const { details } = computeLastDay(inputs);
  expect(['load', 'fatigue'].map((name) => compareWithBaseline(name, details[name]))).toEqual(
    expected,
  );
});

test('a zero reading is missing, today and in the baseline', () => {
  const validDay = { rmssd: 50, restingHr: 60, asleepMinutes: 450 };
  const zeroDay = { rmssd: 0, restingHr: 0, asleepMinutes: 0, inBedMinutes: 300 };
  expect(computeLastDay([validDay, zeroDay, validDay, validDay]).scores.recovery).toBe(60);
  expect(computeLastDay([validDay, validDay, zeroDay]).scores).toMatchObject({
    sleep: null,
    recovery: null,
  });
});

test('an exact half rounds up despite floating-point error', () => {
  for (let baselineHr = 50.01; baselineHr < 80; baselineHr += 0.37) {
    const inputs = [baselineHr, baselineHr, baselineHr, baselineHr + 0.95].map((restingHr) => ({
      restingHr,
    }));
    expect(computeLastDay(inputs).scores.recovery).toBe(51);
  }
});

test('readings older than 28 days are no baseline', () => {
  const day = { restingHr: 60 };
  expect(computeLastDay([day, day, ...Array(26).fill({}), day]).scores.recovery).toBe(60);
  expect(computeLastDay([day, day, ...Array(27).fill({}), day]).scores.recovery).toBeNull();
});

test('every score is null or an integer from 0 to 100', () => {
  const createReadingArbitrary = (max) => fc.option(fc.integer({ min: 0, max }));
  const activity = fc.record({
    type: fc.constantFrom('yoga', 'running'),
    minutes: fc.integer({ min: 1, max: 1440 }),
    feeling: fc.constantFrom(null, 1, 5),
  });
  const day = fc.record({
    asleepMinutes: createReadingArbitrary(1000),
    inBedMinutes: createReadingArbitrary(1000),
    rmssd: createReadingArbitrary(300),
    restingHr: createReadingArbitrary(200),
    activity: fc.option(activity),
  });
  fc.assert(
    fc.property(fc.array(day, { minLength: 1, maxLength: 35 }), (inputs) => {
      for (const score of Object.values(computeLastDay(inputs).scores))
        expect(score === null || (Number.isInteger(score) && score >= 0 && score <= 100)).toBe(
          true,
        );
    }),
  );
});

test('contributors list the lowest components first, then a large deficit, protein and water', () => {
  const { details } = computeLastDay(ALTERNATING_MONTH);
  const listCauses = (balancesKcal, waterMl) =>
    findContributors(details, balancesKcal, [
      { nutrient: 'protein', consumed: 50, target: 112 },
      { nutrient: 'fiber', consumed: 5, target: 27 },
      { nutrient: 'water', consumed: waterMl, target: 2100 },
    ]).map(({ cause }) => cause);
  expect(listCauses([-900, -800], 500)).toEqual([
    'sleep',
    'restingHr',
    'hrv',
    'deficit',
    'protein',
    'water',
  ]);
  expect(listCauses([-500, -600], 0)).toEqual(['sleep', 'restingHr', 'hrv', 'protein']);
});
