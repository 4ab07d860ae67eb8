import { defineSyncTable } from '../sync/tableDefinition';
import { reminderSchema } from './reminder';

export const remindersSyncTables = {
  reminders: defineSyncTable({ scopes: ['user'], schema: reminderSchema }),
};
