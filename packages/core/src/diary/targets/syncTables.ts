import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { targetChangeSchema, targetSnapshotSchema } from './targetInputs';
import { trackedNutrientSchema } from './trackedNutrients';

export const targetsSyncTables = {
  targetChanges: defineSyncTable({ scopes: ['user'], schema: targetChangeSchema }),
  datedTargets: defineSyncTable({
    scopes: ['user'],
    schema: targetSnapshotSchema,
    getKey: ({ date }) => date,
  }),
  trackedNutrients: defineSyncTable({
    scopes: ['user'],
    schema: trackedNutrientSchema,
    getKey: ({ nutrient }) => nutrient,
  }),
};
