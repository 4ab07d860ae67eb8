export const healthDetailsMigration = `
  ALTER TABLE health_samples ADD COLUMN measurements TEXT;
  ALTER TABLE health_samples ADD COLUMN hrv_method TEXT;

  CREATE TABLE health_exports (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    content TEXT,
    version INTEGER NOT NULL
  ) WITHOUT ROWID;`;
