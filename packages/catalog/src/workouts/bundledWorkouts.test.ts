import {
  WORKOUT_CATEGORIES,
  WORKOUT_LEVELS,
  workoutSchema,
} from '@tarelka/core/health/workouts/workout';
import { expect, test } from 'vitest';
import { BUNDLED_WORKOUTS } from './bundledWorkouts';

test('at least 16 valid workouts cover every category at every level', () => {
  expect(new Set(BUNDLED_WORKOUTS.map(({ id }) => id)).size).toBe(BUNDLED_WORKOUTS.length);
  expect(BUNDLED_WORKOUTS.length).toBeGreaterThanOrEqual(16);
  expect(BUNDLED_WORKOUTS.filter((workout) => !workoutSchema.safeParse(workout).success)).toEqual(
    [],
  );
  expect(new Set(BUNDLED_WORKOUTS.map(({ category, level }) => `${category}/${level}`)).size).toBe(
    WORKOUT_CATEGORIES.length * WORKOUT_LEVELS.length,
  );
});

test('the workouts use at least 40 exercises', () => {
  const usedIds = new Set(
    BUNDLED_WORKOUTS.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)),
  );
  expect(usedIds.size).toBeGreaterThanOrEqual(40);
});

test('every text exists in English and Russian', () => {
  const texts = BUNDLED_WORKOUTS.flatMap(({ title, description }) => [title, description]);
  expect(texts.filter(({ en, ru }) => !/^[^а-я]+$/i.test(en) || !/[а-я]/.test(ru))).toEqual([]);
});
