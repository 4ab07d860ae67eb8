import { BARBELL_LEG_EXERCISES } from './barbellLegExercises';
import { BARBELL_PULL_EXERCISES } from './barbellPullExercises';
import { BARBELL_PUSH_EXERCISES } from './barbellPushExercises';
import { BAR_EXERCISES } from './barExercises';
import { CABLE_EXERCISES } from './cableExercises';
import { CARDIO_EXERCISES } from './cardioExercises';
import { DUMBBELL_LEG_EXERCISES } from './dumbbellLegExercises';
import { DUMBBELL_PULL_EXERCISES } from './dumbbellPullExercises';
import { DUMBBELL_PUSH_EXERCISES } from './dumbbellPushExercises';
import { KETTLEBELL_EXERCISES } from './kettlebellExercises';
import { LEG_EXERCISES } from './legExercises';
import { MACHINE_LEG_EXERCISES } from './machineLegExercises';
import { MACHINE_UPPER_BODY_EXERCISES } from './machineUpperBodyExercises';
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
  ...BARBELL_PUSH_EXERCISES,
  ...BARBELL_PULL_EXERCISES,
  ...BARBELL_LEG_EXERCISES,
  ...DUMBBELL_PUSH_EXERCISES,
  ...DUMBBELL_PULL_EXERCISES,
  ...DUMBBELL_LEG_EXERCISES,
  ...KETTLEBELL_EXERCISES,
  ...CABLE_EXERCISES,
  ...MACHINE_UPPER_BODY_EXERCISES,
  ...MACHINE_LEG_EXERCISES,
  ...BAR_EXERCISES,
};
export type ExerciseId = keyof typeof EXERCISES;
