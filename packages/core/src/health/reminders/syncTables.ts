import { defineSyncTable } from '../../platform/sync/tableDefinition';
import { reminderSchema } from './reminder';

export const remindersSyncTables = {
  reminders: defineSyncTable({ scopes: ['user'], schema: reminderSchema }),
};
