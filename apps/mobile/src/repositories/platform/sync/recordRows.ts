import {
  formatRecordKey,
  type RecordKey,
  type Rejection,
  type SyncRecord,
} from '@tarelka/core/platform/sync/protocol';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';

export const OUTBOX_TOPIC = 'syncOutbox';

/** A stored record together with its outbox entry. */
export interface RecordRow extends SyncRecord {
  table: TableName;
  /** Fields that the server has not acknowledged; empty when there is no outbox entry. */
  pendingFields: string[];
  movedFromScopeId: string | null;
  rejectionCode: Rejection['code'] | null;
}

type SerializedRow = Omit<RecordRow, 'table' | 'values' | 'timestamps' | 'pendingFields'> &
  Record<'values' | 'timestamps' | 'pendingFields', string>;

const KEY_SELECTION = `SELECT value ->> 0, value ->> 1 FROM json_each(?)`;

function serializeKeys(keys: readonly RecordKey[]): string {
  return JSON.stringify(keys.map(({ id, scopeId }) => [id, scopeId]));
}

/** Returns the stored rows of `keys`, tombstones included, by `formatRecordKey`. */
export async function readRows(
  reader: SqlReader,
  table: TableName,
  keys: readonly RecordKey[],
): Promise<Map<string, RecordRow>> {
  const rows = await reader.query<SerializedRow>(
    `SELECT r.id, r.scope_id AS scopeId, r.author_id AS authorId, r.fields AS "values", r.timestamps,
       coalesce(o.pending_fields, '[]') AS pendingFields, o.moved_from_scope_id AS movedFromScopeId,
       o.rejection_code AS rejectionCode
     FROM json_each(?) k
     CROSS JOIN ${getSqlTableName(table)} r ON r.id = k.value ->> 0 AND r.scope_id = k.value ->> 1
     LEFT JOIN sync_outbox o ON o.table_name = ? AND o.id = r.id AND o.scope_id = r.scope_id`,
    [serializeKeys(keys), table],
  );
  return new Map(
    rows.map((row) => [
      formatRecordKey(row),
      {
        ...row,
        table,
        values: JSON.parse(row.values) as RecordRow['values'],
        timestamps: JSON.parse(row.timestamps) as RecordRow['timestamps'],
        pendingFields: JSON.parse(row.pendingFields) as string[],
      },
    ]),
  );
}

export async function writeRows(
  transaction: SqlTransaction,
  table: TableName,
  rows: readonly SyncRecord[],
): Promise<void> {
  if (rows.length === 0) return;
  // `json_each` would render `value` as text again for each of its five uses.
  await transaction.query(
    `WITH items AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${getSqlTableName(table)} (id, scope_id, author_id, fields, timestamps)
     SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3, value -> 4 FROM items WHERE true
     ON CONFLICT DO UPDATE SET author_id = excluded.author_id, fields = excluded.fields, timestamps = excluded.timestamps`,
    [
      JSON.stringify(
        rows.map((row) => [row.id, row.scopeId, row.authorId, row.values, row.timestamps]),
      ),
    ],
  );
}

/** Creates or updates the outbox entries of `rows`; an entry keeps its position in the queue. */
export async function writeOutboxEntries(
  transaction: SqlTransaction,
  table: TableName,
  rows: readonly RecordRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await transaction.query(
    `INSERT INTO sync_outbox (table_name, id, scope_id, pending_fields, moved_from_scope_id, rejection_code)
     SELECT ?, value ->> 0, value ->> 1, value -> 2, value ->> 3, value ->> 4 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET pending_fields = excluded.pending_fields,
       moved_from_scope_id = excluded.moved_from_scope_id, rejection_code = excluded.rejection_code`,
    [
      table,
      JSON.stringify(
        rows.map((row) => [
          row.id,
          row.scopeId,
          row.pendingFields,
          row.movedFromScopeId,
          row.rejectionCode,
        ]),
      ),
    ],
  );
  transaction.markChanged(OUTBOX_TOPIC);
}

export async function deleteOutboxEntries(
  transaction: SqlTransaction,
  table: TableName,
  keys: readonly RecordKey[],
): Promise<void> {
  if (keys.length === 0) return;
  await transaction.query(
    `DELETE FROM sync_outbox WHERE table_name = ? AND (id, scope_id) IN (${KEY_SELECTION})`,
    [table, serializeKeys(keys)],
  );
  transaction.markChanged(OUTBOX_TOPIC);
}

/** Removes rows from this device only, leaving no tombstone. */
export async function purgeRows(
  transaction: SqlTransaction,
  table: TableName,
  keys: readonly RecordKey[],
): Promise<void> {
  await transaction.query(
    `DELETE FROM ${getSqlTableName(table)} WHERE (id, scope_id) IN (${KEY_SELECTION})`,
    [serializeKeys(keys)],
  );
  await deleteOutboxEntries(transaction, table, keys);
  transaction.markChanged(table);
}
