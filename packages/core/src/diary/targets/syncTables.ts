import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { datedTargetsSchema } from './targets';

export const targetsSyncTables = {
  datedTargets: defineSyncTable({
    scopes: ['user'],
    schema: datedTargetsSchema,
    getKey: ({ date }) => date,
  }),
};
