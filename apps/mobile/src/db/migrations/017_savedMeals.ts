import { buildSyncedTableSql } from '../syncedTableSql';

export const savedMealsMigration = `
  ${buildSyncedTableSql('saved_meals', ['createdAt'])}
  ${buildSyncedTableSql('diary_settings')}

  CREATE INDEX diary_entries_quick ON diary_entries (fields ->> '$.name.en', createdAt)
    WHERE NOT deleted AND fields ->> '$.inputMethod' = 'quickAdd';`;
