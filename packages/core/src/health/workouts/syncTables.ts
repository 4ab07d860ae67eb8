import { z } from 'zod';
import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { activitySchema } from './activity';
import { MAX_EXERCISE_COUNT, workoutSchema } from './workout';

export const workoutsSyncTables = {
  customWorkouts: defineSyncTable({
    scopes: ['user'],
    schema: workoutSchema.extend({
      /** Repeats the ids in `exercises`, because the server tracks files by top-level field. */
      videoMediaIds: z.array(z.uuid()).max(MAX_EXERCISE_COUNT),
    }),
  }),
  activities: defineSyncTable({ scopes: ['user'], schema: activitySchema, isHistory: true }),
};
