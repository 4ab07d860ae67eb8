import { buildSyncedTableSql } from '../syncedTableSql';

export const diaryMigration = `
  ${buildSyncedTableSql('profiles')}
  ${buildSyncedTableSql('dated_targets', ['date'])}
  ${buildSyncedTableSql('custom_foods', ['barcode'])}
  ${buildSyncedTableSql('favorite_foods')}
  ${buildSyncedTableSql('diary_entries', ['date', 'createdAt'])}
  ${buildSyncedTableSql('water_logs', ['date', 'createdAt'])}

  CREATE INDEX dated_targets_by_date ON dated_targets (date);
  CREATE INDEX custom_foods_by_barcode ON custom_foods (barcode);
  CREATE INDEX diary_entries_by_date ON diary_entries (date, createdAt);
  CREATE INDEX water_logs_by_date ON water_logs (date, createdAt);`;
