export const healthMigration = `
  CREATE TABLE health_samples (
    type TEXT NOT NULL,
    date TEXT NOT NULL,
    id TEXT NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    value REAL NOT NULL,
    stages TEXT,
    activity_type TEXT,
    PRIMARY KEY (type, date, id)
  ) WITHOUT ROWID;

  CREATE UNIQUE INDEX health_samples_by_id ON health_samples (id);`;
