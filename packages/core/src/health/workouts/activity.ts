import { z } from 'zod';
import { WEIGHT_RANGE_KG } from '../../account/profile/profile';
import { instantSchema, localDateSchema } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import {
  DISTANCE_RANGE_METERS,
  loggedExerciseSchema,
  MAX_LOGGED_EXERCISE_COUNT,
} from './loggedExercise';

export const ACTIVITY_TYPES = [
  'walking',
  'briskWalking',
  'jogging',
  'running',
  'cycling',
  'swimming',
  'strength',
  'cardio',
  'yoga',
  'stretching',
  'other',
] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** Metabolic equivalents: energy use as a multiple of rest. */
export const MET_BY_ACTIVITY_TYPE: Record<ActivityType, number> = {
  walking: 3.8,
  briskWalking: 4.8,
  jogging: 7.5,
  running: 9.3,
  cycling: 7,
  swimming: 5.8,
  strength: 3.5,
  cardio: 6,
  yoga: 2.3,
  stretching: 2.3,
  other: 4,
};

export const ACTIVITY_MINUTES_RANGE = { min: 1, max: 1440 };
export const EXTRA_SECONDS_RANGE = { min: 0, max: 59 };
export const ACTIVITY_KCAL_RANGE = { min: 0, max: 20_000 };
export const HEART_RATE_RANGE = { min: 30, max: 240 };
/** 1 is exhausted and 5 is great. */
export const FEELINGS = [1, 2, 3, 4, 5] as const;
export type Feeling = (typeof FEELINGS)[number];

export const workoutIdSchema = createTextSchema(64);

export const activitySchema = z.object({
  date: localDateSchema,
  type: z.enum(ACTIVITY_TYPES),
  /** The workout's title when it was played; null shows the name of `type`. */
  title: localizedNameSchema.nullable(),
  start: instantSchema,
  minutes: z.int().min(ACTIVITY_MINUTES_RANGE.min).max(ACTIVITY_MINUTES_RANGE.max),
  /** The seconds beyond `minutes`. Only the pace uses them. */
  extraSeconds: z
    .int()
    .min(EXTRA_SECONDS_RANGE.min)
    .max(EXTRA_SECONDS_RANGE.max)
    .nullable()
    .default(null),
  /** Entered by the user; null uses `estimateNetKcal`. */
  kcal: z.int().min(ACTIVITY_KCAL_RANGE.min).max(ACTIVITY_KCAL_RANGE.max).nullable(),
  feeling: z.literal(FEELINGS).nullable(),
  workoutId: workoutIdSchema.nullable(),
  /** The weight for `estimateNetKcal`, fixed when logging; null uses the weight history. */
  bodyWeightKg: z
    .number()
    .min(WEIGHT_RANGE_KG.min)
    .max(WEIGHT_RANGE_KG.max)
    .nullable()
    .default(null),
  /** Entered by the user, like `averageHeartRate`. Values of the health source never sync. */
  distanceMeters: z
    .number()
    .min(DISTANCE_RANGE_METERS.min)
    .max(DISTANCE_RANGE_METERS.max)
    .nullable()
    .default(null),
  averageHeartRate: z
    .int()
    .min(HEART_RATE_RANGE.min)
    .max(HEART_RATE_RANGE.max)
    .nullable()
    .default(null),
  exercises: z.array(loggedExerciseSchema).max(MAX_LOGGED_EXERCISE_COUNT).default([]),
});
export type ActivityValues = z.infer<typeof activitySchema>;
export type Activity = ActivityValues & { id: string };

/** Energy above rest, so that adding it to the BMR does not count resting energy twice. */
export function estimateNetKcal(type: ActivityType, minutes: number, weightKg: number): number {
  return ((MET_BY_ACTIVITY_TYPE[type] - 1) * weightKg * minutes) / 60;
}
