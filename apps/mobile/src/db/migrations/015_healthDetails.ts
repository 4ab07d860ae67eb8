export const healthDetailsMigration = `
  ALTER TABLE health_samples ADD COLUMN measurements TEXT;
  ALTER TABLE health_samples ADD COLUMN hrv_method TEXT;

  CREATE TABLE health_exports (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    date TEXT NOT NULL,
    content TEXT,
    version INTEGER NOT NULL
  ) WITHOUT ROWID;

  CREATE INDEX health_exports_by_date ON health_exports (kind, date);`;
