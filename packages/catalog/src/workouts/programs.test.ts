import { listProgramWorkouts, parseProgramWorkoutId } from '@tarelka/core/health/workouts/program';
import { workoutSchema } from '@tarelka/core/health/workouts/workout';
import { expect, test } from 'vitest';
import { EXERCISES } from './exercises';
import { PROGRAMS } from './programs';

test.each(PROGRAMS)('$id has valid, numbered sessions', (program) => {
  const workouts = listProgramWorkouts(program);
  expect(workouts.filter((workout) => !workoutSchema.safeParse(workout).success)).toEqual([]);
  expect(parseProgramWorkoutId(workouts.at(-1).id)).toEqual({
    programId: program.id,
    sessionNumber: program.weekCount * program.sessionsPerWeek,
  });
});

test.each(PROGRAMS)('each exercise of $id has a weight and a single prescription', ({ days }) => {
  const exercises = days.flatMap((day) => day.exercises);
  for (const exercise of exercises) {
    expect(EXERCISES[exercise.exerciseId].measurement).toBe('weightAndReps');
    expect(exercises.find(({ exerciseId }) => exerciseId === exercise.exerciseId)).toEqual(
      exercise,
    );
  }
});
