import type { Workout } from '@tarelka/core/health/workouts/workout';
import { CARDIO_WORKOUTS } from './cardioWorkouts';
import { EXERCISES } from './exercises';
import { MOBILITY_WORKOUTS } from './mobilityWorkouts';
import { RECOVERY_WORKOUTS } from './recoveryWorkouts';
import { STRENGTH_WORKOUTS } from './strengthWorkouts';

export const BUNDLED_WORKOUTS: readonly Workout[] = [
  ...STRENGTH_WORKOUTS,
  ...CARDIO_WORKOUTS,
  ...MOBILITY_WORKOUTS,
  ...RECOVERY_WORKOUTS,
].map((definition) => ({
  ...definition,
  exercises: definition.exercises.map(([exerciseId, sets, amount, unit]) => ({
    exerciseId,
    name: EXERCISES[exerciseId].name,
    sets,
    amount,
    unit,
    videoUrl: null,
    videoMediaId: null,
  })),
}));
