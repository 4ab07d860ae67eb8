import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import type { Program } from '@tarelka/core/health/workouts/program';
import type { Workout } from '@tarelka/core/health/workouts/workout';
import { createAssetStore } from '../../platform/assets/createAssetStore';

interface WorkoutBundle {
  exercisesById: ReadonlyMap<string | null, Exercise>;
  workouts: Workout[];
  programs: Program[];
}

function parseBundle(text: string): WorkoutBundle {
  const { exercises, ...lists } = JSON.parse(text) as Omit<WorkoutBundle, 'exercisesById'> & {
    exercises: Record<string, Exercise>;
  };
  return { exercisesById: new Map(Object.entries(exercises)), ...lists };
}

export const { loadAsset: loadWorkoutBundle, useAsset: useWorkoutBundle } = createAssetStore(
  'workouts',
  parseBundle,
);

/** Undefined for an exercise that the user named, and until the bundle is loaded. */
export function useExercise(id: string | null): Exercise | undefined {
  return useWorkoutBundle().data?.exercisesById.get(id);
}
