import type { Exercise } from '@tarelka/core/health/workouts/exercise';
import type { Workout } from '@tarelka/core/health/workouts/workout';
import { createAssetStore } from '../../platform/assets/createAssetStore';

interface WorkoutBundle {
  exercisesById: ReadonlyMap<string | null, Exercise>;
  workouts: Workout[];
}

function parseBundle(text: string): WorkoutBundle {
  const { exercises, workouts } = JSON.parse(text) as {
    exercises: Record<string, Exercise>;
    workouts: Workout[];
  };
  return { exercisesById: new Map(Object.entries(exercises)), workouts };
}

export const { loadAsset: loadWorkoutBundle, useAsset: useWorkoutBundle } = createAssetStore(
  'workouts',
  parseBundle,
);

/** Undefined for an exercise that the user named, and until the bundle is loaded. */
export function useExercise(id: string | null): Exercise | undefined {
  return useWorkoutBundle().data?.exercisesById.get(id);
}
