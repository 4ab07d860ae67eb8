/** `timestamp` is the sync timestamp that the import gave to every field of the record. */
export const userDataMigration = `
  CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    record_count INTEGER NOT NULL
  );

  CREATE TABLE imported_records (
    import_id TEXT NOT NULL,
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    timestamp TEXT NOT NULL,
    PRIMARY KEY (import_id, table_name, id)
  ) WITHOUT ROWID;`;
