import moment from 'moment';
import { addDays, type LocalDate } from '../../platform/common/dates';
import type { ActivityType } from '../workouts/activity';

/** The types with one value per day, in display order. */
export const HEALTH_METRICS = [
  'sleep',
  'steps',
  'restingHr',
  'hrv',
  'activeKcal',
  'respRate',
  'spo2',
  'temp',
  'skinTemp',
  'weight',
  'bodyFat',
  'leanMass',
  'vo2max',
] as const;
export type HealthMetric = (typeof HEALTH_METRICS)[number];

/** Each type has its own permission. */
export const HEALTH_DATA_TYPES = [...HEALTH_METRICS, 'exercise'] as const;
export type HealthDataType = (typeof HEALTH_DATA_TYPES)[number];

/** Raw records of these types overlap across devices, so only the source's daily totals are read. */
export type DailyTotalType = 'steps' | 'activeKcal';
export type RecordedType = Exclude<HealthDataType, DailyTotalType>;

export function isDailyTotalType(type: HealthDataType): type is DailyTotalType {
  return type === 'steps' || type === 'activeKcal';
}

/** `asleep` is sleep of an unspecified stage. */
export const SLEEP_STAGES = ['awake', 'rem', 'light', 'deep', 'asleep'] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

export interface SleepStageInterval {
  stage: SleepStage;
  startMs: number;
  endMs: number;
}

/** What a watch or phone measured during an exercise session. It never leaves the device. */
export interface SessionMeasurements {
  distanceMeters: number | null;
  /** Beats per minute. */
  averageHeartRate: number | null;
  maxHeartRate: number | null;
}

/** Rounds the values. Both health stores report a missing one as 0 or omit it. */
export function createMeasurements(
  distanceMeters = 0,
  averageHeartRate = 0,
  maxHeartRate = 0,
): SessionMeasurements {
  return {
    distanceMeters: Math.round(distanceMeters) || null,
    averageHeartRate: Math.round(averageHeartRate) || null,
    maxHeartRate: Math.round(maxHeartRate) || null,
  };
}

/** Health Connect stores RMSSD and HealthKit stores SDNN. Their values are not comparable. */
export type HrvMethod = 'rmssd' | 'sdnn';

export interface HealthSample {
  /** The source's record id, which its deletions refer to. */
  id: string;
  type: HealthDataType;
  /** Local date of the start for `exercise` and daily totals, otherwise of the end. */
  date: LocalDate;
  startMs: number;
  endMs: number;
  /** Metric units; minutes for sessions, without pauses; the deviation in °C for `skinTemp`. */
  value: number;
  stages?: SleepStageInterval[];
  activityType?: ActivityType;
  measurements?: SessionMeasurements;
  /** Defaults to `rmssd`. */
  hrvMethod?: HrvMethod;
  /** For `activeKcal`: consecutive buckets from `startMs`; empty if only the total is known. */
  bucketKcal?: number[];
}

export interface DailyValue {
  date: LocalDate;
  value: number;
}

/** Returns the first instant of `date` in the time zone of the device. */
export function getDayStartMs(date: LocalDate): number {
  return moment(date).valueOf();
}

export function createDailyTotalSample(
  type: DailyTotalType,
  { date, value }: DailyValue,
): HealthSample {
  return {
    id: `${type}:${date}`,
    type,
    date,
    value,
    startMs: getDayStartMs(date),
    endMs: getDayStartMs(addDays(date, 1)),
  };
}

/** Devices write 0 for a failed reading; only a temperature deviation can be 0 or negative. */
export function isValidSample({ type, value }: HealthSample): boolean {
  return Number.isFinite(value) && (value > 0 || type === 'skinTemp');
}
