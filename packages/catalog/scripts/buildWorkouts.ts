import { BUNDLED_WORKOUTS } from '../src/workouts/bundledWorkouts';
import { EXERCISES } from '../src/workouts/exercises';
import { PROGRAMS } from '../src/workouts/programs';
import { generateFile } from './generateFile';

generateFile('workouts.catalog', ['src/workouts', '../core/src/health/workouts'], () =>
  JSON.stringify({ exercises: EXERCISES, workouts: BUNDLED_WORKOUTS, programs: PROGRAMS }),
);
