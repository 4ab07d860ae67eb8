import { buildSyncedTableSql } from '../syncedTableSql';

export const eatersMigration = `
  ${buildSyncedTableSql('eaters', ['createdAt'])}
  ${buildSyncedTableSql('served_meals', ['date'])}
  ${buildSyncedTableSql('pantry_items', ['addedDate'])}

  CREATE INDEX served_meals_by_date ON served_meals (date);`;
