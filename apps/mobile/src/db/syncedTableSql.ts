/** Converts a registry table name to its SQLite table name. */
export function getSqlTableName(table: string): string {
  return table.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Returns the DDL of a synced table. Field values are one JSON document; each of `queryFields`
 * also becomes a generated column under the field's name, for WHERE, ORDER BY and indexes.
 * Released migrations depend on this output, so it must not change.
 */
export function buildSyncedTableSql(
  sqlTableName: string,
  queryFields: readonly string[] = [],
): string {
  const generatedColumns = queryFields.map(
    (field) => `"${field}" AS (fields ->> '$.${field}') STORED,`,
  );
  return `CREATE TABLE ${sqlTableName} (
    id TEXT NOT NULL,
    scope_id TEXT NOT NULL,
    author_id TEXT,
    deleted INTEGER AS (fields ->> '$.deleted') STORED,
    ${generatedColumns.join('\n')}
    fields TEXT NOT NULL,
    timestamps TEXT NOT NULL,
    PRIMARY KEY (id, scope_id)
  );`;
}
