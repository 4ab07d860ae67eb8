import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';
import { expect, test } from 'vitest';
import { resolveActivityTiming } from './activityTiming';
import { computePace, isSpeedPlausible, sumEffortsBySport } from './endurance';
import { mergeSessions } from './sessions';

const getTime = (time) => new Date(`2026-06-12T${time}`).getTime();

test.each([
  ['running', 10_000, 'metric', 'perUnit', 360],
  ['running', 10_000, 'imperial', 'perUnit', 579],
  ['swimming', 2500, 'metric', 'perHundred', 144],
  ['cycling', 27_500, 'metric', 'speed', 27.5],
])('an hour of %s over %s m in %s units', (sport, distanceMeters, unitSystem, kind, value) => {
  expect(computePace({ sport, distanceMeters, seconds: 3600 }, unitSystem)).toEqual({
    kind,
    value,
  });
});

test('50 km in an hour is plausible for cycling but not for running', () => {
  expect(
    ['cycling', 'running'].map((sport) =>
      isSpeedPlausible({ sport, distanceMeters: 50_000, seconds: 3600 }),
    ),
  ).toEqual([true, false]);
});

test('totals combine jogging with running and omit sessions without a distance', () => {
  const activities = [
    { distanceMeters: 4000 },
    { type: 'running', distanceMeters: 6000 },
    {},
    { type: 'cycling' },
  ].map(createSampleActivity);
  expect(sumEffortsBySport(mergeSessions(activities, []))).toEqual([
    { sport: 'running', distanceMeters: 10_000, seconds: 3600 },
  ]);
});

test('the pace includes typed seconds and excludes the pauses of an import', () => {
  const pausedRide = {
    activityType: 'cycling',
    startMs: getTime('07:00'),
    endMs: getTime('08:00'),
    value: 40,
    measurements: { distanceMeters: 20_000 },
  };
  const sessions = mergeSessions(
    [createSampleActivity({ minutes: 24, extraSeconds: 35, distanceMeters: 5000 })],
    [pausedRide],
  );
  expect(sessions.map(({ minutes }) => minutes)).toEqual([24, 40]);
  expect(sumEffortsBySport(sessions).map((effort) => computePace(effort, 'metric').value)).toEqual([
    295, 30,
  ]);
});

test.each([
  [600, true],
  [9, true],
  [8, false],
])('at 12:58, %s minutes from 12:50 end in the future: %s', (minutes, endsInFuture) => {
  expect(
    resolveActivityTiming({ pickedStartMs: getTime('12:50'), minutes, nowMs: getTime('12:58') }),
  ).toMatchObject({ endsInFuture });
});

test.each([
  [45, '12:00'],
  [90, '11:28'],
])(
  'at 12:58, an activity from 12:00 lengthened to %s minutes starts at %s',
  (minutes, expected) => {
    expect(
      resolveActivityTiming({
        original: createSampleActivity(),
        pickedStartMs: null,
        minutes,
        nowMs: getTime('12:58'),
      }),
    ).toEqual({ startMs: getTime(expected), endsInFuture: false });
  },
);
