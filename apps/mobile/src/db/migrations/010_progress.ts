import { buildSyncedTableSql } from '../syncedTableSql';

/** The two `_totals` indexes let SQLite sum a year of records without parsing their JSON. */
export const progressMigration = `
  ${buildSyncedTableSql('weights', ['date', 'weightKg'])}
  ${buildSyncedTableSql('check_ins', ['date'])}

  CREATE INDEX weights_by_date ON weights (date, weightKg, id) WHERE NOT deleted;
  CREATE INDEX diary_entries_totals ON diary_entries (
    date,
    fields ->> '$.content.nutrients.kcal',
    fields ->> '$.content.nutrients.protein',
    fields ->> '$.content.nutrients.carbs',
    fields ->> '$.content.nutrients.fat'
  ) WHERE NOT deleted;
  CREATE INDEX water_logs_totals ON water_logs (date, fields ->> '$.ml') WHERE NOT deleted;`;
