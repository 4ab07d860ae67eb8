import { CARDIO_EXERCISES } from './cardioExercises';
import { LEG_EXERCISES } from './legExercises';
import { STRETCH_EXERCISES } from './stretchExercises';
import { TRUNK_EXERCISES } from './trunkExercises';
import { UPPER_BODY_EXERCISES } from './upperBodyExercises';

/** Custom workouts refer to these keys, so a released key must not change. */
export const EXERCISES = {
  ...LEG_EXERCISES,
  ...UPPER_BODY_EXERCISES,
  ...TRUNK_EXERCISES,
  ...CARDIO_EXERCISES,
  ...STRETCH_EXERCISES,
};
export type ExerciseId = keyof typeof EXERCISES;
