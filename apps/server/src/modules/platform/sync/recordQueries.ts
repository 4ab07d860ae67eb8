import type { SyncRecord } from '@tarelka/core/platform/sync/protocol';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { prepareQuery, type PreparedQuery } from '../../../database/preparedQuery';
import type { ServerContext } from '../../../serverModule';

export type VersionedRecord = SyncRecord & { version: number };

interface RecordQueries {
  /** Parameters: scope ids and record ids, pairwise. */
  selectByKeys: PreparedQuery<VersionedRecord>;
  /** Parameters: scope id, exclusive lower version, row limit, and a byte limit that the last row may cross. */
  selectAfterVersion: PreparedQuery<VersionedRecord & { cumulativeBytes: number }>;
  /** History tables only. Parameters: scope id, inclusive lower date, row limit. */
  selectFromDate: PreparedQuery<VersionedRecord>;
  /** Parameter: scope id. Excludes tombstones. */
  selectByScope: PreparedQuery<VersionedRecord>;
  /** Parameter: JSON array of flat rows keyed by field name. */
  upsertRows: PreparedQuery<object>;
}

/** Formats timestamps like `Date.prototype.toISOString`, so that values round-trip unchanged. */
function buildValueExpression(column: PgColumn): string {
  return column.getSQLType().startsWith('timestamp')
    ? `to_char("${column.name}" at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : `"${column.name}"`;
}

function buildRecordQueries(
  tableName: TableName,
  table: PgTable,
  fieldNames: string[],
): RecordQueries {
  const getColumn = (field: string): PgColumn => {
    const column = getTableColumns(table)[field];
    if (!column) throw new Error(`synced table "${tableName}" has no column for field "${field}"`);
    return column;
  };
  const joinColumns = (
    fields: string[],
    formatColumn: (column: PgColumn, field: string) => string,
  ): string => fields.map((field) => formatColumn(getColumn(field), field)).join(', ');

  const updatedFields = ['authorId', 'version', 'timestamps', ...fieldNames];
  const insertedFields = ['scopeId', 'id', ...updatedFields];
  const sqlName = `"${getTableName(table)}"`;
  const selection = `
    select '${tableName}' as "table", scope_id as "scopeId", id, author_id as "authorId", version::float8, timestamps,
      json_build_object(${joinColumns(fieldNames, (column, field) => `'${field}', ${buildValueExpression(column)}`)}) as "values"
    from ${sqlName} stored`;

  return {
    // LIMIT keeps the lateral subquery a primary key lookup whatever the table statistics say.
    selectByKeys: prepareQuery(`
      select found.* from unnest($1::uuid[], $2::uuid[]) as keys(key_scope_id, key_id),
        lateral (${selection} where scope_id = key_scope_id and id = key_id limit 1) found`),
    selectAfterVersion: prepareQuery(`
      select * from (
        select *, (sum(octet_length("values"::text)) over (order by version))::float8 as "cumulativeBytes"
        from (${selection} where scope_id = $1 and version > $2 order by stored.version limit $3) page
      ) sized where "cumulativeBytes" - octet_length("values"::text) < $4 order by version`),
    selectFromDate: prepareQuery(
      `${selection} where scope_id = $1 and date >= $2 order by date desc limit $3`,
    ),
    selectByScope: prepareQuery(
      `${selection} where scope_id = $1 and not deleted order by stored.version`,
    ),
    upsertRows: prepareQuery(`
      insert into ${sqlName} (${joinColumns(insertedFields, ({ name }) => `"${name}"`)})
      select * from jsonb_to_recordset($1) as incoming(${joinColumns(insertedFields, (column, field) => `"${field}" ${column.getSQLType()}`)})
      on conflict (id, scope_id) do update set ${joinColumns(updatedFields, ({ name }) => `"${name}" = excluded."${name}"`)}`),
  };
}

const queriesByTable = new Map<TableName, RecordQueries>();

export function getRecordQueries(context: ServerContext, tableName: TableName): RecordQueries {
  const cachedQueries = queriesByTable.get(tableName);
  if (cachedQueries) return cachedQueries;
  const table = context.modules.map(({ syncedTables }) => syncedTables?.[tableName]).find(Boolean);
  if (!table) throw new Error(`no server module lists "${tableName}" in syncedTables`);
  const queries = buildRecordQueries(
    tableName,
    table,
    context.syncRegistry.tables[tableName].fieldNames,
  );
  queriesByTable.set(tableName, queries);
  return queries;
}
