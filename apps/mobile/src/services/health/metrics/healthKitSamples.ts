import {
  currentAppSource,
  queryCategorySamples,
  queryCategorySamplesWithAnchor,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamples,
  queryWorkoutSamplesWithAnchor,
  type BaseSample,
  type DateFilter,
  type FilterForWorkouts,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import type { HealthChanges } from '@tarelka/core/health/metrics/HealthSource';
import {
  createMeasurements,
  type HealthDataType,
  type HealthSample,
} from '@tarelka/core/health/metrics/samples';
import type { ActivityType } from '@tarelka/core/health/workouts/activity';
import { getLocalDate } from '@tarelka/core/platform/common/dates';
import { computeMean } from '@tarelka/core/platform/common/statistics';
import { buildSleepSessions } from './healthKitSleep';

const UNLIMITED_COUNT = 0;
const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';
const HEART_RATE_IDENTIFIER = 'HKQuantityTypeIdentifierHeartRate';
export const WORKOUT_IDENTIFIER = 'HKWorkoutTypeIdentifier';

/** Without a unit, a query returns the user's preferred one. */
export const QUANTITY_TYPES = {
  steps: { identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count' },
  restingHr: { identifier: 'HKQuantityTypeIdentifierRestingHeartRate', unit: 'count/min' },
  hrv: { identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  activeKcal: { identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned', unit: 'kcal' },
  respRate: { identifier: 'HKQuantityTypeIdentifierRespiratoryRate', unit: 'count/min' },
  spo2: { identifier: 'HKQuantityTypeIdentifierOxygenSaturation', unit: '%' },
  temp: { identifier: 'HKQuantityTypeIdentifierBodyTemperature', unit: 'degC' },
  skinTemp: { identifier: 'HKQuantityTypeIdentifierAppleSleepingWristTemperature', unit: 'degC' },
  weight: { identifier: 'HKQuantityTypeIdentifierBodyMass', unit: 'kg' },
  bodyFat: { identifier: 'HKQuantityTypeIdentifierBodyFatPercentage', unit: '%' },
  leanMass: { identifier: 'HKQuantityTypeIdentifierLeanBodyMass', unit: 'kg' },
  vo2max: { identifier: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)' },
} as const;

export const READ_IDENTIFIERS = [
  ...Object.values(QUANTITY_TYPES).map(({ identifier }) => identifier),
  SLEEP_IDENTIFIER,
  WORKOUT_IDENTIFIER,
  HEART_RATE_IDENTIFIER,
] as const;

/** Keys are values of `HKWorkoutActivityType`. */
const ACTIVITY_TYPE_BY_CODE: Record<number, ActivityType> = {
  11: 'cardio',
  13: 'cycling',
  16: 'cardio',
  20: 'strength',
  24: 'briskWalking',
  35: 'cardio',
  37: 'running',
  44: 'cardio',
  46: 'swimming',
  50: 'strength',
  52: 'walking',
  57: 'yoga',
  59: 'strength',
  62: 'stretching',
  63: 'cardio',
  64: 'cardio',
  66: 'yoga',
  73: 'cardio',
  80: 'stretching',
};

interface SampleQuery {
  date?: DateFilter;
  /** Restricts the result to the changes since the query that returned this anchor. */
  anchor?: string;
}

interface SampleQueryResult extends HealthChanges {
  /** The number of HealthKit samples behind `upsertedSamples`. */
  sourceSampleCount: number;
}

function convertSample(
  type: HealthDataType,
  { uuid, startDate, endDate }: Pick<BaseSample, 'uuid' | 'startDate' | 'endDate'>,
  value: number,
): HealthSample {
  const [startMs, endMs] = [startDate.getTime(), endDate.getTime()];
  const date = getLocalDate(type === 'exercise' ? startMs : endMs);
  return {
    id: uuid,
    type,
    date,
    startMs,
    endMs,
    value,
    ...(type === 'hrv' && { hrvMethod: 'sdnn' }),
  };
}

async function convertWorkout(workout: WorkoutProxyTyped): Promise<HealthSample> {
  const heartRate = await workout.getStatistic(HEART_RATE_IDENTIFIER, 'count/min');
  return {
    ...convertSample('exercise', workout, workout.duration.quantity / 60),
    activityType: ACTIVITY_TYPE_BY_CODE[workout.workoutActivityType] ?? 'other',
    measurements: createMeasurements(
      workout.totalDistance?.quantity,
      heartRate?.averageQuantity?.quantity,
      heartRate?.maximumQuantity?.quantity,
    ),
  };
}

function createResult(
  response: { deletedSamples: readonly { uuid: string }[]; newAnchor: string },
  sourceSampleCount: number,
  upsertedSamples: HealthSample[],
): SampleQueryResult {
  const deletedIds = response.deletedSamples.map(({ uuid }) => uuid);
  return { sourceSampleCount, upsertedSamples, deletedIds, nextToken: response.newAnchor };
}

/** Excludes what this app wrote. */
function createFilter(date?: DateFilter): FilterForWorkouts {
  return { date, NOT: [{ sources: [currentAppSource()] }] };
}

/** Uses plain queries, because deletions count against the limit of an anchored one. */
export async function hasSamples(type: HealthDataType): Promise<boolean> {
  const options = { limit: 1, filter: createFilter() };
  if (type === 'exercise') return (await queryWorkoutSamples(options)).length > 0;
  if (type === 'sleep') return (await queryCategorySamples(SLEEP_IDENTIFIER, options)).length > 0;
  const { identifier, unit } = QUANTITY_TYPES[type];
  return (await queryQuantitySamples(identifier, { ...options, unit })).length > 0;
}

export async function querySamples(
  type: HealthDataType,
  { date, anchor }: SampleQuery,
): Promise<SampleQueryResult> {
  const options = { anchor, limit: UNLIMITED_COUNT, filter: createFilter(date) };
  if (type === 'exercise') {
    const response = await queryWorkoutSamplesWithAnchor(options);
    return createResult(
      response,
      response.workouts.length,
      await Promise.all(response.workouts.map(convertWorkout)),
    );
  }
  if (type === 'sleep') {
    const response = await queryCategorySamplesWithAnchor(SLEEP_IDENTIFIER, options);
    const intervals = response.samples.map((sample) => ({
      ...convertSample(type, sample, sample.value),
      sourceId: sample.sourceRevision.source.bundleIdentifier,
    }));
    return createResult(response, intervals.length, buildSleepSessions(intervals));
  }
  const { identifier, unit } = QUANTITY_TYPES[type];
  const response = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
  const { samples } = response;
  // A percentage is a fraction of 1. Wrist temperature is absolute, but `skinTemp` is a deviation.
  const factor = unit === '%' ? 100 : 1;
  const baseline =
    type === 'skinTemp' ? (computeMean(samples.map(({ quantity }) => quantity)) ?? 0) : 0;
  return createResult(
    response,
    samples.length,
    samples.map((sample) => convertSample(type, sample, sample.quantity * factor - baseline)),
  );
}
