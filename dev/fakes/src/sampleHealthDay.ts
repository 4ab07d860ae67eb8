import {
  createDailyTotalSample,
  createMeasurements,
  getDayStartMs,
  type HealthSample,
  type RecordedType,
  type SleepStage,
  type SleepStageInterval,
} from '@tarelka/core/health/metrics/samples';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { getLocalDate, type LocalDate } from '@tarelka/core/platform/common/dates';
import { clampNumber, roundTo } from '@tarelka/core/platform/common/numbers';
import { createSeededRandom, type RandomSource } from '@tarelka/core/platform/common/random';

const EXERCISE_TYPES = ['briskWalking', 'cycling', 'running'] as const;
const EXERCISE_PROFILES = {
  briskWalking: { metersPerMinute: 100, heartRate: 112 },
  cycling: { metersPerMinute: 340, heartRate: 132 },
  running: { metersPerMinute: 160, heartRate: 151 },
};
const EXERCISE_INTERVAL_DAY_COUNT = 3;
const SHORT_NIGHT_INTERVAL_DAY_COUNT = 6;

export function hasShortNight(wakeDate: LocalDate): boolean {
  return (Date.parse(wakeDate) / DAY_MS) % SHORT_NIGHT_INTERVAL_DAY_COUNT === 0;
}

/** Deep sleep shortens and REM lengthens from one cycle to the next. */
function createSleepStages(
  random: RandomSource,
  cycleCount: number,
  wakeMs: number,
): SleepStageInterval[] {
  const durations = Array.from({ length: cycleCount }, (_, cycleIndex): [SleepStage, number][] => [
    ['awake', cycleIndex === 0 ? 12 : 5],
    ['light', 36],
    ['deep', 36 - 8 * cycleIndex],
    ['light', 15],
    ['rem', 10 + 5 * cycleIndex],
  ]).flat();
  const stages: SleepStageInterval[] = [];
  for (const [stage, minutes] of durations.reverse()) {
    const endMs = stages[0]?.startMs ?? wakeMs;
    stages.unshift({
      stage,
      endMs,
      startMs: endMs - Math.round(minutes * (0.6 + 0.8 * random())) * MINUTE_MS,
    });
  }
  return stages;
}

/**
 * Generates what a watch and a scale record on `date`, the same on every call. Today's night ends
 * by `timeMs` at the latest, so that scores exist at any hour.
 */
export function createSampleHealthDay(
  date: LocalDate,
  timeMs: number,
  nightReadingCount = 4,
): HealthSample[] {
  const dayNumber = Date.parse(date) / DAY_MS;
  const random = createSeededRandom(dayNumber);
  const drawValue = (mean: number, spread: number): number =>
    roundTo(mean + (random() + random() - 1) * spread, 1);
  const dayStartMs = getDayStartMs(date);
  const elapsedFraction = clampNumber((timeMs - dayStartMs) / DAY_MS, 0.02, 1);
  const strain = Number(hasShortNight(date));
  const wakeMs = Math.min(dayStartMs + Math.round(drawValue(430, 40)) * MINUTE_MS, timeMs);
  const stages = createSleepStages(random, 5 - strain, wakeMs);
  const bedMs = stages[0]?.startMs ?? wakeMs;
  const weightKg = drawValue(70.2, 0.5);
  const bodyFat = drawValue(28.5, 0.6);
  const hasExercise = dayNumber % EXERCISE_INTERVAL_DAY_COUNT === 2 && elapsedFraction === 1;
  const exerciseMinutes = hasExercise ? Math.round(drawValue(36, 12)) : 0;
  const exerciseStartMs = dayStartMs + 18 * HOUR_MS;

  function createSample(
    type: RecordedType,
    value: number,
    overrides: Partial<HealthSample> = {},
  ): HealthSample {
    return {
      id: `${type}:${date}`,
      type,
      date,
      value,
      startMs: wakeMs,
      endMs: wakeMs,
      ...overrides,
    };
  }

  function createNightReadings(type: RecordedType, mean: number, spread: number): HealthSample[] {
    return Array.from({ length: nightReadingCount }, (_, index) => {
      const readingMs = Math.round(wakeMs - ((wakeMs - bedMs) * index) / nightReadingCount);
      return createSample(type, drawValue(mean, spread), {
        id: `${type}:${date}:${index}`,
        date: readingMs < dayStartMs ? getLocalDate(readingMs) : date,
        startMs: readingMs,
        endMs: readingMs,
      });
    });
  }

  const activityType = EXERCISE_TYPES[Math.floor(random() * EXERCISE_TYPES.length)] ?? 'running';
  const { metersPerMinute, heartRate } = EXERCISE_PROFILES[activityType];
  const effortFactor = 0.96 + 0.02 * (dayNumber % 5);
  const exercise = createSample('exercise', exerciseMinutes, {
    startMs: exerciseStartMs,
    endMs: exerciseStartMs + exerciseMinutes * MINUTE_MS,
    activityType,
    measurements: createMeasurements(
      exerciseMinutes * metersPerMinute * effortFactor,
      heartRate * effortFactor,
      heartRate * effortFactor * 1.13,
    ),
  });
  return [
    createSample('sleep', (wakeMs - bedMs) / MINUTE_MS, { startMs: bedMs, stages }),
    createSample('restingHr', Math.round(drawValue(59 + 4 * strain, 2.5))),
    createSample('skinTemp', drawValue(0.3 * strain, 0.3), { startMs: bedMs }),
    ...createNightReadings('hrv', drawValue(54 - 12 * strain, 8), 6),
    ...createNightReadings('respRate', 14.4 + 0.6 * strain, 1),
    ...createNightReadings('spo2', 96.8, 1.5),
    createDailyTotalSample('steps', {
      date,
      value: Math.round(drawValue(7600 + 90 * exerciseMinutes, 3500) * elapsedFraction),
    }),
    createDailyTotalSample('activeKcal', {
      date,
      value: Math.round(drawValue(360 + 6 * exerciseMinutes, 110) * elapsedFraction),
    }),
    ...(hasExercise ? [exercise] : []),
    ...(dayNumber % 2 === 0
      ? [
          createSample('weight', weightKg),
          createSample('bodyFat', bodyFat),
          createSample('leanMass', roundTo(weightKg * (1 - bodyFat / 100), 1)),
        ]
      : []),
    ...(dayNumber % 5 === 0
      ? [createSample('vo2max', drawValue(38.5, 0.8)), createSample('temp', drawValue(36.6, 0.2))]
      : []),
  ];
}
