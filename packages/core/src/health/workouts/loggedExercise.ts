import { z } from 'zod';
import { convertWeightToKg } from '../../account/profile/bodyUnits';
import type { UnitSystem } from '../../account/profile/profile';
import type { LocalDate } from '../../platform/common/dates';
import { localizedNameSchema, type LocalizedText } from '../../platform/common/language';
import { roundTo, sumBy } from '../../platform/common/numbers';
import { createTextSchema, normalizeText } from '../../platform/common/text';
import type { SetMeasurement } from './exercise';

export const SET_TYPES = ['normal', 'warmup', 'drop', 'failure'] as const;
export type SetType = (typeof SET_TYPES)[number];

export const SET_WEIGHT_RANGE_KG = { min: 0, max: 1500 };
export const SET_AMOUNT_RANGES = { reps: { min: 1, max: 3600 }, seconds: { min: 1, max: 86_400 } };
export const DISTANCE_RANGE_METERS = { min: 1, max: 1_000_000 };
export const MAX_LOGGED_SET_COUNT = 100;
export const MAX_LOGGED_EXERCISE_COUNT = 60;

const loggedSetSchema = z.object({
  type: z.enum(SET_TYPES),
  /** For a bodyweight exercise, the added weight. */
  weightKg: z.number().min(SET_WEIGHT_RANGE_KG.min).max(SET_WEIGHT_RANGE_KG.max).nullable(),
  reps: z.int().min(SET_AMOUNT_RANGES.reps.min).max(SET_AMOUNT_RANGES.reps.max).nullable(),
  seconds: z.int().min(SET_AMOUNT_RANGES.seconds.min).max(SET_AMOUNT_RANGES.seconds.max).nullable(),
  /** Set only by a Strong or Hevy file. */
  distanceMeters: z
    .number()
    .min(DISTANCE_RANGE_METERS.min)
    .max(DISTANCE_RANGE_METERS.max)
    .optional(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

export const loggedExerciseSchema = z.object({
  /** The id of a bundled exercise, or the result of `getExerciseKey` for one that the user named. */
  exerciseKey: createTextSchema(400),
  name: localizedNameSchema,
  sets: z.array(loggedSetSchema).min(1).max(MAX_LOGGED_SET_COUNT),
});
export type LoggedExercise = z.infer<typeof loggedExerciseSchema>;

/** The sets of one exercise in one activity. */
export interface ExerciseLog {
  activityId: string;
  date: LocalDate;
  workoutId: string | null;
  sets: LoggedSet[];
}

export interface ExerciseIdentity {
  /** Null for an exercise that the user named. */
  exerciseId: string | null;
  name: LocalizedText;
}

/** Exercises that the user named share a history when their names differ only in case or spacing. */
export function getExerciseKey({ exerciseId, name }: ExerciseIdentity): string {
  return exerciseId ?? `name:${normalizeText(name.en).trim().replace(/\s+/g, ' ')}`;
}

/** Keeps two decimals, for plates of 1.25 kg. */
export function convertSetWeightFromKg(weightKg: number, unitSystem: UnitSystem): number {
  return roundTo(weightKg / convertWeightToKg(1, unitSystem), 2);
}

export function isWorkingSet({ type }: LoggedSet): boolean {
  return type !== 'warmup';
}

export function isSetValid(set: LoggedSet): boolean {
  return (
    Boolean(set.reps ?? set.seconds ?? set.distanceMeters) && loggedSetSchema.safeParse(set).success
  );
}

/** What the weight of a set is: the whole load, an addition to body weight, or a counterweight. */
export type WeightKind = 'total' | 'added' | 'assistance';

/** `measurement` is undefined for an exercise that the user named. */
export function getWeightKind(exerciseKey: string, measurement?: SetMeasurement): WeightKind {
  if (/\bassisted|гравитрон/.test(exerciseKey)) return 'assistance';
  return measurement === 'reps' ? 'added' : 'total';
}

/** The volume of `exercises`, without counterweights. */
export function sumLiftedKg(exercises: readonly LoggedExercise[]): number {
  return sumBy(exercises, ({ exerciseKey, sets }) =>
    getWeightKind(exerciseKey) === 'assistance' ? 0 : sumVolumeKg(sets),
  );
}

/** Weight times repetitions, summed over the working sets. */
export function sumVolumeKg(sets: readonly LoggedSet[]): number {
  return sumBy(sets, (set) => (isWorkingSet(set) ? (set.weightKg ?? 0) * (set.reps ?? 0) : 0));
}
