import { buildFigure, FIGURE_SIZE } from '@tarelka/core/workouts/figure';
import { WORKOUT_CATEGORIES, WORKOUT_LEVELS, workoutSchema } from '@tarelka/core/workouts/workout';
import { expect, test } from 'vitest';
import { BUNDLED_WORKOUTS } from './bundledWorkouts';
import { EXERCISES } from './exercises';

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

test('the workouts use all of at least 40 exercises', () => {
  const usedIds = new Set(
    BUNDLED_WORKOUTS.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)),
  );
  expect(usedIds).toEqual(new Set(Object.keys(EXERCISES)));
  expect(usedIds.size).toBeGreaterThanOrEqual(40);
});

test('every text exists in English and Russian', () => {
  const texts = [
    ...Object.values(EXERCISES).flatMap(({ name, instructions }) => [name, instructions]),
    ...BUNDLED_WORKOUTS.flatMap(({ title, description }) => [title, description]),
  ];
  expect(texts.filter(({ en, ru }) => !/^[^а-я]+$/i.test(en) || !/[а-я]/.test(ru))).toEqual([]);
});

test('every joint of every illustration lies inside its frame', () => {
  const clippedIds = Object.entries(EXERCISES)
    .filter(([, { poses }]) =>
      poses.some((pose) => {
        const { nearLimbs, farLimbs } = buildFigure(pose);
        return (nearLimbs + farLimbs)
          .split(/[M ]/)
          .filter(Boolean)
          .some((coordinate) => !(Number(coordinate) > 2 && Number(coordinate) < FIGURE_SIZE - 2));
      }),
    )
    .map(([id]) => id);
  expect(clippedIds).toEqual([]);
});
