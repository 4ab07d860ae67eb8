import { buildSyncedTableSql } from '../syncedTableSql';

/** Erases stored reasons, and model-written tasks with a number and the name of a score. */
export const computedCoachMigration = `
  ${buildSyncedTableSql('planned_sessions', ['date'])}

  CREATE INDEX planned_sessions_by_date ON planned_sessions (date);

  UPDATE coach_items
  SET fields = json_replace(fields, '$.suggestion.reason', json('{"code":"custom"}'));

  UPDATE coach_items SET fields = json_remove(fields, '$.suggestion.task.text')
  WHERE fields ->> '$.suggestion.task.code' = 'custom'
    AND fields ->> '$.suggestion.task.text.en' GLOB '*[0-9]*'
    AND EXISTS (
      SELECT 1
      FROM json_each('["recovery", "fatigue", "score", "осстановлен", "сталост", "ценк", "балл"]')
      WHERE coach_items.fields ->> '$.suggestion.task.text.en' LIKE '%' || value || '%');`;
