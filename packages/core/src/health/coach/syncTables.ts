import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { coachItemSchema } from './coachItem';

export const coachSyncTables = {
  coachItems: defineSyncTable({
    scopes: ['user'],
    schema: coachItemSchema,
    getKey: ({ date, slot }) => `${date}:${slot}`,
    isHistory: true,
  }),
};
