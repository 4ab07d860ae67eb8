const DELETE_OLD_ROWS = 'DELETE FROM exercise_logs WHERE activity_id = OLD.id;';
const INSERT_NEW_ROWS = `
  INSERT INTO exercise_logs
  SELECT value ->> '$.exerciseKey', NEW.fields ->> '$.start', NEW.id, key, NEW.fields ->> '$.date',
    NEW.fields ->> '$.workoutId', value -> '$.name', value -> '$.sets'
  FROM json_each(NEW.fields, '$.exercises') WHERE NOT (NEW.fields ->> '$.deleted');`;

/** `exercise_logs` indexes the `exercises` field of activities by exercise. */
export const exerciseLogsMigration = `
  CREATE TABLE exercise_logs (
    exercise_key TEXT NOT NULL,
    start TEXT NOT NULL,
    activity_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    date TEXT NOT NULL,
    workout_id TEXT,
    name TEXT NOT NULL,
    sets TEXT NOT NULL,
    PRIMARY KEY (exercise_key, start DESC, activity_id, position)
  ) WITHOUT ROWID;
  CREATE INDEX exercise_logs_by_activity ON exercise_logs (activity_id);

  CREATE TRIGGER activities_after_insert AFTER INSERT ON activities BEGIN ${INSERT_NEW_ROWS} END;
  CREATE TRIGGER activities_after_delete AFTER DELETE ON activities BEGIN ${DELETE_OLD_ROWS} END;
  CREATE TRIGGER activities_after_update AFTER UPDATE OF fields ON activities
  WHEN NEW.fields IS NOT OLD.fields BEGIN ${DELETE_OLD_ROWS} ${INSERT_NEW_ROWS} END;`;
