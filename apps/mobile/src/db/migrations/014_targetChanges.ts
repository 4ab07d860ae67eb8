import { buildSyncedTableSql } from '../syncedTableSql';

export const targetChangesMigration = `
  ${buildSyncedTableSql('target_changes')}
  ${buildSyncedTableSql('tracked_nutrients')}`;
