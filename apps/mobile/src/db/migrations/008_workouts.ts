import { buildSyncedTableSql } from '../syncedTableSql';

export const workoutsMigration = `
  ${buildSyncedTableSql('custom_workouts')}
  ${buildSyncedTableSql('activities', ['date'])}
  ${buildSyncedTableSql('coach_items', ['date'])}

  CREATE INDEX activities_by_date ON activities (date);
  CREATE INDEX coach_items_by_date ON coach_items (date);`;
