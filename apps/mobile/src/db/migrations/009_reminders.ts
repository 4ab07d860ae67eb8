import { buildSyncedTableSql } from '../syncedTableSql';

export const remindersMigration = buildSyncedTableSql('reminders');
