import { SYNC_TOPIC } from '@tarelka/core/platform/api/live';
import type { RecordKey, SyncRecord } from '@tarelka/core/platform/sync/protocol';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import { getTableColumns, getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { prepareQuery, type PreparedQuery } from '../../../database/preparedQuery';
import type { ServerContext } from '../../../serverModule';
import { LIVE_CHANNEL } from '../live/publisher';
import { MAX_BYTE_COUNT, MAX_HOURLY_PUSH_COST, MAX_RECORD_COUNT } from './pushLimits';

type VersionedRecord = SyncRecord & { version: number };

/** A `SyncRecord` as JSON text, which a pull sends without parsing it. */
const RECORD_JSON = `(select row_to_json(record)::text
  from (select "table", "scopeId", id, "authorId", "values", timestamps) record) as json`;

export interface RecordQueries {
  /** Parameters: scope ids and record ids, pairwise. */
  selectByKeys: PreparedQuery<VersionedRecord>;
  /** Parameters: scope id, exclusive lower version, row limit, and a byte limit that the last row may cross. */
  selectAfterVersion: PreparedQuery<{ json: string; version: number; cumulativeBytes: number }>;
  /** History tables only. Parameters: scope id, inclusive lower date, row limit. */
  selectFromDate: PreparedQuery<{ json: string }>;
  /** Parameter: scope id. Excludes tombstones. */
  selectByScope: PreparedQuery<VersionedRecord>;
  /** Parameter: JSON array of flat rows keyed by field name. */
  upsertRows: PreparedQuery<object>;
  /**
   * Inserts rows into the scopes of users with their change events, and returns the ids of these
   * scopes. Skips a scope if it is locked, an id exists, a timestamp has a replacement or a limit
   * would be exceeded. Parameters: a JSON array of one `PushSummary` per scope, and JSON rows with
   * versions from 1 in each scope.
   */
  insertNewRows: PreparedQuery<{ scopeIds: string[] }>;
  /** Parameters: exclusive upper timestamp of the deletion, row limit. */
  selectExpiredTombstones: PreparedQuery<RecordKey>;
  /** Parameters: exclusive upper timestamp of the deletion, scope ids, record ids. */
  eraseTombstones: PreparedQuery<object>;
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
  const erasedSelection = `
    select table_name, scope_id, id, author_id, version::float8, timestamps, '{"deleted": true}'
    from erased_records erased where table_name = '${tableName}'`;
  const insertedColumns = joinColumns(insertedFields, ({ name }) => `"${name}"`);
  const incomingColumns = joinColumns(
    insertedFields,
    (column, field) => `"${field}" ${column.getSQLType()}`,
  );
  const isExpiredTombstone = `deleted and timestamps ->> 'deleted' < $1`;

  return {
    // LIMIT keeps the lateral subquery a primary key lookup whatever the table statistics say.
    selectByKeys: prepareQuery(`
      select found.* from unnest($1::uuid[], $2::uuid[]) as keys(key_scope_id, key_id),
        lateral (${selection} where scope_id = key_scope_id and id = key_id
          union all ${erasedSelection} and scope_id = key_scope_id and id = key_id limit 1) found`),
    selectAfterVersion: prepareQuery(`
      select ${RECORD_JSON}, version, "cumulativeBytes" from (
        select *, (sum(octet_length("values"::text)) over (order by version))::float8 as "cumulativeBytes"
        from (
          (${selection} where scope_id = $1 and version > $2 order by stored.version limit $3)
          union all (${erasedSelection} and scope_id = $1 and version > $2 order by erased.version limit $3)
          order by version limit $3) page
      ) sized where "cumulativeBytes" - octet_length("values"::text) < $4 order by version`),
    selectFromDate: prepareQuery(
      `select ${RECORD_JSON} from (${selection} where scope_id = $1 and date >= $2 order by date desc limit $3) page`,
    ),
    selectByScope: prepareQuery(
      `${selection} where scope_id = $1 and not deleted order by stored.version`,
    ),
    upsertRows: prepareQuery(`
      insert into ${sqlName} (${insertedColumns})
      select * from jsonb_to_recordset($1) as incoming(${incomingColumns})
      on conflict (id, scope_id) do update set ${joinColumns(updatedFields, ({ name }) => `"${name}" = excluded."${name}"`)}`),
    insertNewRows: prepareQuery(`
      with incoming as (select * from jsonb_to_recordset($2) as incoming(${incomingColumns})),
      conflicts as (
        select "scopeId" from incoming, lateral (
          select from ${sqlName} where id = incoming.id and scope_id = "scopeId"
          union all select from erased_records where id = incoming.id and scope_id = "scopeId"
          union all select from capped_timestamps where user_id = "scopeId" and original = incoming.timestamps ->> 'deleted'
          limit 1) found
      ), pushes as (
        select push.* from json_to_recordset($1)
            as push("scopeId" uuid, "rowCount" int, "byteCount" int, cost int, hour int, events jsonb),
          lateral (select from scopes where id = "scopeId" for no key update skip locked) unlocked
        where "scopeId" <> all(array(table conflicts))
      ), scope as (
        update scopes set version = version + "rowCount", record_count = record_count + "rowCount",
          byte_count = byte_count + "byteCount",
          table_versions = table_versions || jsonb_build_object('${tableName}', version + "rowCount"),
          push_cost = case push_hour when hour then push_cost else 0 end + cost, push_hour = hour,
          change_events = coalesce(change_events || events, events, change_events)
        from pushes
        where id = any(array(select "scopeId" from pushes)) and id = "scopeId"
          and record_count + "rowCount" <= ${MAX_RECORD_COUNT} and byte_count + "byteCount" <= ${MAX_BYTE_COUNT}
          and (push_hour <> hour or push_cost + cost <= ${MAX_HOURLY_PUSH_COST})
        returning id, version - "rowCount" as base_version
      ), inserted as (
        insert into ${sqlName} (${insertedColumns})
        select ${joinColumns(insertedFields, (_, field) => `incoming."${field}"${field === 'version' ? ' + base_version' : ''}`)}
        from incoming join scope on scope.id = incoming."scopeId"
      )
      select json_agg(id) as "scopeIds", pg_notify('${LIVE_CHANNEL}',
        json_build_object('userIds', json_agg(id), 'event', json_build_object('topic', '${SYNC_TOPIC}'))::text)
      from scope having count(*) > 0`),
    selectExpiredTombstones: prepareQuery(
      `select scope_id as "scopeId", id from ${sqlName} where ${isExpiredTombstone} limit $2`,
    ),
    eraseTombstones: prepareQuery(`
      with erased as (
        delete from ${sqlName} where ${isExpiredTombstone} and scope_id = any($2) and id = any($3)
        returning scope_id, id, author_id, version, timestamps)
      insert into erased_records (table_name, scope_id, id, author_id, version, timestamps)
      select '${tableName}', * from erased`),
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
