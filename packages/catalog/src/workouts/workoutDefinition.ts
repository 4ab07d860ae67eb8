import type { Workout, WorkoutExercise } from '@tarelka/core/health/workouts/workout';
import type { ExerciseId } from './exercises';

export interface WorkoutDefinition extends Required<Omit<Workout, 'exercises'>> {
  exercises: [id: ExerciseId, sets: number, amount: number, unit: WorkoutExercise['unit']][];
}
