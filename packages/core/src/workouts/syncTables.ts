import { defineSyncTable } from '../sync/tableDefinition';
import { activitySchema } from './activity';
import { workoutSchema } from './workout';

export const workoutsSyncTables = {
  customWorkouts: defineSyncTable({ scopes: ['user'], schema: workoutSchema }),
  activities: defineSyncTable({ scopes: ['user'], schema: activitySchema, isHistory: true }),
};
