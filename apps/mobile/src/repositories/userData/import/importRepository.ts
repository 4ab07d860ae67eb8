import { listRecipeMediaIds } from '@tarelka/core/cooking/recipes/recipe';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import type { SourceApp } from '@tarelka/core/userData/import/importTypes';
import type { ImportRecord } from '@tarelka/core/userData/import/records/importRecord';
import type { SqlReader } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';
import { queueMediaUploads } from '../../platform/media/mediaRepository';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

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

/**
 * Saves `records`, which share one table and scope, and lists them for undo. A record that has
 * arrived by sync since the preview is left as it is.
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
  const liveRows = `json_each(?) k CROSS JOIN ${getSqlTableName(table)} r ON r.id = k.value AND NOT r.deleted`;
  const storedRows = await transaction.query<{ id: string }>(`SELECT r.id FROM ${liveRows}`, [
    JSON.stringify(records.map(({ id }) => id)),
  ]);
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const newRecords = records.filter(({ id }) => !storedIds.has(id));
  if (newRecords.length === 0) return;

  const ids = await writer.saveRecords(
    table,
    newRecords.map(({ id, values }) => ({ ...values, id })),
    scope,
  );
  await queueMediaUploads(
    transaction,
    newRecords.flatMap((record) =>
      record.table === 'recipes' ? listRecipeMediaIds(record.values) : [],
    ),
  );
  await transaction.query(
    `INSERT OR REPLACE INTO imported_records SELECT ?, ?, r.id, r.timestamps ->> '$.deleted' FROM ${liveRows}`,
    [run.id, table, JSON.stringify(ids)],
  );
  await transaction.query(
    'INSERT INTO imports VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count',
    [run.id, run.source, run.createdAtMs, ids.length],
  );
  transaction.markChanged(IMPORTS_TOPIC);
}

/**
 * Takes up to `maxCount` records off the import and deletes those that nobody has edited since.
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
  const rows = await transaction.query<{ id: string; isUnedited: number }>(
    `SELECT i.id, EXISTS (
       SELECT 1 FROM ${getSqlTableName(table)} r WHERE r.id = i.id AND NOT r.deleted
         AND (SELECT max(value) FROM json_each(r.timestamps)) <= i.timestamp) AS isUnedited
     FROM imported_records i WHERE import_id = ? AND table_name = ? LIMIT ?`,
    [importId, table, maxCount],
  );
  await writer.deleteRecords(
    table,
    rows.filter(({ isUnedited }) => isUnedited).map(({ id }) => id),
  );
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
