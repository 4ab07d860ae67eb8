import { PROGRAMS } from '@tarelka/catalog/workouts/programs';
import type { ActivityValues } from '@tarelka/core/health/workouts/activity';
import type { LoggedSet } from '@tarelka/core/health/workouts/loggedExercise';
import { listProgramWorkouts } from '@tarelka/core/health/workouts/program';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleActivity } from '@tarelka/dev-fakes/sampleRecords/workouts';

const WARMUP_SET: LoggedSet = { type: 'warmup', weightKg: 20, reps: 8, seconds: null };
const STARTING_WEIGHTS_KG: Record<string, number> = {
  barbellSquat: 50,
  barbellDeadlift: 70,
  barbellOverheadPress: 25,
};
const DEFAULT_STARTING_WEIGHT_KG = 40;

/** Sessions of the first program, three a week up to `endDate`. The program repeats as needed. */
export function createStrengthHistory(endDate: LocalDate, sessionCount: number): ActivityValues[] {
  const workouts = PROGRAMS.slice(0, 1).flatMap(listProgramWorkouts);
  return Array.from({ length: sessionCount }, (_, index) => workouts[index % workouts.length] ?? [])
    .flat()
    .map(({ id: workoutId, title, exercises }, index) =>
      createSampleActivity({
        workoutId,
        title,
        date: addDays(endDate, Math.round(((index + 1 - sessionCount) * 7) / 3)),
        type: 'strength',
        minutes: 40,
        exercises: exercises.map(({ exerciseId, name, sets, amount: reps }) => {
          const exerciseKey = String(exerciseId);
          const weightKg =
            (STARTING_WEIGHTS_KG[exerciseKey] ?? DEFAULT_STARTING_WEIGHT_KG) +
            2.5 * Math.floor(Math.sqrt(2 * index));
          const workingSet: LoggedSet = { type: 'normal', weightKg, reps, seconds: null };
          return {
            exerciseKey,
            name,
            sets: [WARMUP_SET, ...Array<LoggedSet>(sets).fill(workingSet)],
          };
        }),
      }),
    );
}
