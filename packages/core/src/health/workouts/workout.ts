import { z } from 'zod';
import { localizedNameSchema, type LocalizedText } from '../../platform/common/language';
import { sumBy } from '../../platform/common/numbers';
import { createTextSchema } from '../../platform/common/text';
import type { ActivityType } from './activity';

export const WORKOUT_CATEGORIES = ['strength', 'cardio', 'mobility', 'recovery'] as const;
export const WORKOUT_LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type WorkoutCategory = (typeof WORKOUT_CATEGORIES)[number];
export type WorkoutLevel = (typeof WORKOUT_LEVELS)[number];

export const ACTIVITY_TYPE_BY_CATEGORY: Record<WorkoutCategory, ActivityType> = {
  strength: 'strength',
  cardio: 'cardio',
  mobility: 'stretching',
  recovery: 'stretching',
};

export const MAX_EXERCISE_COUNT = 40;
export const SET_COUNT_RANGE = { min: 1, max: 20 };
export const REST_SECONDS_RANGE = { min: 0, max: 600 };
export const EXERCISE_UNITS = ['reps', 'seconds'] as const;
export const EXERCISE_AMOUNT_RANGE = { min: 1, max: 3600 };
const SECONDS_PER_REP = 3;

export const videoUrlSchema = createTextSchema(2000).regex(/^https:\/\/[^\s/]+\.[^\s/]+(\/\S*)?$/i);

const workoutExerciseSchema = z.object({
  /** Id of a bundled exercise; null for one that the user named. */
  exerciseId: createTextSchema(64).nullable(),
  name: localizedNameSchema,
  sets: z.int().min(SET_COUNT_RANGE.min).max(SET_COUNT_RANGE.max),
  /** Repetitions or seconds per set, according to `unit`. */
  amount: z.int().min(EXERCISE_AMOUNT_RANGE.min).max(EXERCISE_AMOUNT_RANGE.max),
  unit: z.enum(EXERCISE_UNITS),
  videoUrl: videoUrlSchema.nullable(),
  /** The user's own recording; it takes precedence over `videoUrl`. */
  videoMediaId: z.uuid().nullable(),
});
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;

export const workoutSchema = z.object({
  title: localizedNameSchema,
  category: z.enum(WORKOUT_CATEGORIES),
  level: z.enum(WORKOUT_LEVELS),
  restSeconds: z.int().min(REST_SECONDS_RANGE.min).max(REST_SECONDS_RANGE.max),
  exercises: z.array(workoutExerciseSchema).min(1).max(MAX_EXERCISE_COUNT),
});
export type WorkoutValues = z.infer<typeof workoutSchema>;

/** Repetitions rise from the exercise's `amount` to `maxReps`, then the weight by `incrementKg`. */
export interface Progression {
  maxReps: number;
  incrementKg: number;
}

export interface PlannedExercise extends WorkoutExercise {
  /** Present in the workouts of a program. */
  progression?: Progression;
}

export type Workout = Omit<WorkoutValues, 'exercises'> & {
  id: string;
  description?: LocalizedText;
  exercises: PlannedExercise[];
};

function countSets(workout: Pick<WorkoutValues, 'exercises'>): number {
  return sumBy(workout.exercises, (exercise) => exercise.sets);
}

export function estimateWorkoutMinutes(
  workout: Pick<WorkoutValues, 'exercises' | 'restSeconds'>,
): number {
  const workSeconds = sumBy(
    workout.exercises,
    ({ sets, amount, unit }) => sets * amount * (unit === 'reps' ? SECONDS_PER_REP : 1),
  );
  return Math.max(
    1,
    Math.round((workSeconds + (countSets(workout) - 1) * workout.restSeconds) / 60),
  );
}
