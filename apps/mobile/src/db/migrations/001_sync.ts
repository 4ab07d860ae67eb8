export const syncMigration = `
  CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE sync_outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    table_name TEXT NOT NULL,
    scope_id TEXT NOT NULL,
    id TEXT NOT NULL,
    pending_fields TEXT NOT NULL,
    moved_from_scope_id TEXT,
    rejection_code TEXT,
    UNIQUE (table_name, id, scope_id)
  );`;
