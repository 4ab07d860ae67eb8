import { buildSyncedTableSql } from '../syncedTableSql';

export const planningMigration = `
  ${buildSyncedTableSql('household_settings')}
  ${buildSyncedTableSql('food_preferences', ['kind'])}
  ${buildSyncedTableSql('plan_weeks', ['weekStart'])}
  ${buildSyncedTableSql('plan_slots', ['date'])}
  ${buildSyncedTableSql('plan_generations', ['date'])}
  ${buildSyncedTableSql('shopping_sources')}
  ${buildSyncedTableSql('shopping_marks', ['sourceId'])}
  ${buildSyncedTableSql('shopping_products')}

  CREATE INDEX plan_slots_by_date ON plan_slots (date);
  CREATE INDEX shopping_marks_by_source ON shopping_marks (sourceId);`;
