import { listPhotoIds } from '@tarelka/core/platform/media/mediaFields';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import { SCOPE_KINDS, type ScopeKind } from '@tarelka/core/platform/sync/tableDefinition';
import type { SourceApp } from '@tarelka/core/userData/import/importTypes';
import type { ImportRecord } from '@tarelka/core/userData/import/records/importRecord';
import type { SqlReader } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';
import { queueMediaUploads } from '../../platform/media/mediaRepository';
import type { NewRecord, RecordWriter } from '../../platform/sync/RecordWriter';

export const IMPORTS_TOPIC = 'imports';

export interface ImportRun {
  id: string;
  source: SourceApp;
  createdAtMs: number;
}

export type PastImport = ImportRun & { recordCount: number };

/** Lists the imports made on this device, newest first. */
export function listImports(reader: SqlReader): Promise<PastImport[]> {
  return reader.query(
    'SELECT id, source, created_at AS createdAtMs, record_count AS recordCount FROM imports ORDER BY rowid DESC',
  );
}

const LATEST_TIMESTAMP_SQL = '(SELECT max(value) FROM json_each(r.timestamps))';

/** Saves records whole. The write does not count as an edit for the imports that listed them. */
async function rewriteRecords(
  writer: RecordWriter,
  table: TableName,
  records: readonly NewRecord<TableName>[],
  scope: ScopeKind,
): Promise<void> {
  if (records.length === 0) return;
  const liveRecord = `FROM ${getSqlTableName(table)} r WHERE r.id = imported_records.id AND NOT r.deleted`;
  const listedRows =
    'import_id IN (SELECT id FROM imports) AND table_name = ? AND id IN (SELECT value FROM json_each(?))';
  const parameters = [table, JSON.stringify(records.map(({ id }) => id))];
  await writer.transaction.query(
    `UPDATE imported_records SET timestamp = ''
     WHERE ${listedRows} AND timestamp >= (SELECT ${LATEST_TIMESTAMP_SQL} ${liveRecord})`,
    parameters,
  );
  await writer.saveRecords(table, records, scope);
  await writer.transaction.query(
    `UPDATE imported_records SET timestamp = (SELECT ${LATEST_TIMESTAMP_SQL} ${liveRecord})
     WHERE ${listedRows} AND timestamp = ''`,
    parameters,
  );
}

/**
 * Saves `records`, which share one table and scope, and lists them for undo. A record that has
 * arrived or changed since the preview is left as it is.
 */
export async function insertImportBatch(
  writer: RecordWriter,
  run: ImportRun,
  records: readonly ImportRecord[],
): Promise<void> {
  const { transaction } = writer;
  const [firstRecord] = records;
  if (!firstRecord) return;
  const { table, scope } = firstRecord;
  const liveRows = `json_each(?) k CROSS JOIN ${getSqlTableName(table)} r ON r.id = k.key AND NOT r.deleted`;
  const storedRows = await transaction.query<{ id: string; fields: string; timestamp: string }>(
    `SELECT r.id, r.fields, ${LATEST_TIMESTAMP_SQL} AS timestamp FROM ${liveRows}`,
    [JSON.stringify(Object.fromEntries(records.map(({ id }) => [id, null])))],
  );
  const storedById = new Map(storedRows.map((row) => [row.id, row]));
  const savedRecords = records
    .filter(({ id, replacedTimestamp }) => storedById.get(id)?.timestamp === replacedTimestamp)
    .map(({ id, values }) => ({ ...values, id }));
  if (savedRecords.length === 0) return;

  await rewriteRecords(writer, table, savedRecords, scope);
  await queueMediaUploads(transaction, savedRecords.flatMap(listPhotoIds));
  const previousFields = savedRecords.map(({ id }) => [id, storedById.get(id)?.fields ?? null]);
  await transaction.query(
    `INSERT OR REPLACE INTO imported_records
     SELECT ?, ?, r.id, r.timestamps ->> '$.deleted', k.value FROM ${liveRows}`,
    [run.id, table, JSON.stringify(Object.fromEntries(previousFields))],
  );
  await transaction.query(
    'INSERT INTO imports VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count',
    [run.id, run.source, run.createdAtMs, savedRecords.length],
  );
  transaction.markChanged(IMPORTS_TOPIC);
}

/**
 * Takes up to `maxCount` records off the import and reverts those that nobody has edited since.
 * Returns how many were taken off; 0 means that the import is gone.
 */
export async function revertImportBatch(
  writer: RecordWriter,
  importId: string,
  maxCount: number,
): Promise<number> {
  const { transaction } = writer;
  const [firstRow] = await transaction.query<{ table_name: TableName }>(
    'SELECT table_name FROM imported_records WHERE import_id = ? LIMIT 1',
    [importId],
  );
  if (!firstRow) return 0;
  const table = firstRow.table_name;
  // `scope` is null for a record that was edited or deleted since.
  const rows = await transaction.query<{
    id: string;
    fields: string | null;
    scope: ScopeKind | null;
  }>(
    `SELECT i.id, i.previous_fields AS fields, (
       SELECT iif(r.scope_id = ?, 'user', 'household') FROM ${getSqlTableName(table)} r
       WHERE r.id = i.id AND NOT r.deleted AND ${LATEST_TIMESTAMP_SQL} <= i.timestamp) AS scope
     FROM imported_records i WHERE import_id = ? AND table_name = ? LIMIT ?`,
    [writer.userId, importId, table, maxCount],
  );
  await writer.retractRecords(
    table,
    rows.filter(({ scope, fields }) => scope && !fields).map(({ id }) => id),
  );
  for (const scope of SCOPE_KINDS) {
    const previousRecords = rows.flatMap((row) =>
      row.scope === scope && row.fields
        ? { ...(JSON.parse(row.fields) as NewRecord<TableName>), id: row.id }
        : [],
    );
    await rewriteRecords(writer, table, previousRecords, scope);
  }
  await transaction.query(
    'DELETE FROM imported_records WHERE import_id = ? AND table_name = ? AND id IN (SELECT value FROM json_each(?))',
    [importId, table, JSON.stringify(rows.map(({ id }) => id))],
  );
  await transaction.query('UPDATE imports SET record_count = record_count - ? WHERE id = ?', [
    rows.length,
    importId,
  ]);
  await transaction.query('DELETE FROM imports WHERE record_count = 0');
  transaction.markChanged(IMPORTS_TOPIC);
  return rows.length;
}
