import type { ExerciseChoice } from '@tarelka/core/health/workouts/exerciseDrafts';
import {
  EXERCISE_AMOUNT_RANGE,
  videoUrlSchema,
  workoutSchema,
  type WorkoutValues,
} from '@tarelka/core/health/workouts/workout';
import {
  createUntranslatedText,
  nameSchema,
  type Language,
} from '@tarelka/core/platform/common/language';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { loadWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { createNumberFieldSchema, createTextFieldSchema } from '../../platform/common/formSchemas';

/** Accepts a link without its scheme, as people copy it from an address bar. */
const videoUrlFieldSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    if (text === '') return null;
    const url = `https://${text.replace(/^https?:\/\//i, '')}`;
    if (!videoUrlSchema.safeParse(url).success)
      context.addIssue(i18n.t('workouts:video.invalidLink'));
    return url;
  });

const exerciseFormSchema = workoutSchema.shape.exercises.element
  .extend({
    name: createTextFieldSchema(nameSchema),
    amount: createNumberFieldSchema({ ...EXERCISE_AMOUNT_RANGE, isInteger: true }),
    videoUrl: videoUrlFieldSchema,
  })
  .transform(async (exercise) => ({
    ...exercise,
    name:
      (await loadWorkoutBundle()).exercisesById.get(exercise.exerciseId)?.name ??
      createUntranslatedText(exercise.name),
  }));

export const workoutFormSchema = workoutSchema.extend({
  title: createTextFieldSchema(nameSchema).transform(createUntranslatedText),
  exercises: z.array(exerciseFormSchema).min(1),
});

type WorkoutFormValues = z.input<typeof workoutFormSchema>;
export type ExerciseFormValues = z.input<typeof exerciseFormSchema>;
export type WorkoutForm = UseFormReturn<
  WorkoutFormValues,
  unknown,
  z.output<typeof workoutFormSchema>
>;

export function createFormValues(
  workout: WorkoutValues | undefined,
  language: Language,
): WorkoutFormValues {
  return {
    title: workout?.title[language] ?? '',
    category: workout?.category ?? 'strength',
    level: workout?.level ?? 'beginner',
    restSeconds: workout?.restSeconds ?? 30,
    exercises: (workout?.exercises ?? []).map((exercise) => ({
      ...exercise,
      name: exercise.name[language],
      amount: String(exercise.amount),
      videoUrl: exercise.videoUrl ?? '',
    })),
  };
}

export function createExerciseFormValues(
  { exerciseId, name, unit }: ExerciseChoice,
  language: Language,
): ExerciseFormValues {
  return {
    exerciseId,
    name: name[language],
    sets: 3,
    amount: unit === 'seconds' ? '30' : '10',
    unit,
    videoUrl: '',
    videoMediaId: null,
  };
}
