import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { coachRecordSchema } from './coachItem';
import { plannedSessionSchema } from './plannedSession';

export const coachSyncTables = {
  coachItems: defineSyncTable({
    scopes: ['user'],
    schema: coachRecordSchema,
    getKey: ({ date, slot }) => `${date}:${slot}`,
    isHistory: true,
  }),
  plannedSessions: defineSyncTable({
    scopes: ['user'],
    schema: plannedSessionSchema,
    getKey: ({ date }) => date,
    isHistory: true,
  }),
};
