import type { ExportKind } from '@tarelka/core/health/metrics/healthExports';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';
import { readLocalValue, writeLocalValue } from '../../platform/common/localValues';

export const EXPORT_STATE_TOPIC = 'healthExportState';

export const EXPORT_TABLES = {
  meal: 'diaryEntries',
  water: 'waterLogs',
  weight: 'weights',
  workout: 'activities',
} as const satisfies Record<ExportKind, string>;

export interface ExportState {
  /** The date on which each enabled kind was turned on. Earlier records are not written. */
  startDates: Partial<Record<ExportKind, LocalDate>>;
  /** The latest export's failure. */
  failure: 'denied' | 'failed' | null;
}

export interface PendingExport {
  id: string;
  /** The record's fields as JSON; null when the health store's copy must be deleted. */
  content: string | null;
  /** The version of the previous write, or 0. */
  version: number;
}

export async function readExportState(reader: SqlReader): Promise<ExportState> {
  return (
    (await readLocalValue<ExportState>(reader, EXPORT_STATE_TOPIC)) ?? {
      startDates: {},
      failure: null,
    }
  );
}

export async function patchExportState(
  transaction: SqlTransaction,
  patch: Partial<ExportState>,
): Promise<void> {
  await writeLocalValue(transaction, EXPORT_STATE_TOPIC, {
    ...(await readExportState(transaction)),
    ...patch,
  });
}

/** Lists the records of `kind` up to `today` whose copy in the health store is missing or stale. */
export function listPendingExports(
  reader: SqlReader,
  kind: ExportKind,
  startDate: LocalDate,
  today: LocalDate,
): Promise<PendingExport[]> {
  const tableName = getSqlTableName(EXPORT_TABLES[kind]);
  return reader.query(
    `SELECT id, fields AS content, 0 AS version FROM ${tableName}
     WHERE NOT deleted AND date BETWEEN ? AND ? AND id NOT IN (SELECT id FROM health_exports)
     UNION ALL
     SELECT exports.id, records.fields, exports.version FROM health_exports AS exports
     LEFT JOIN ${tableName} AS records
       ON records.id = exports.id AND NOT records.deleted AND records.date <= ?
     WHERE exports.kind = ? AND (records.id IS NULL OR records.fields IS NOT exports.content)`,
    [startDate, today, today, kind],
  );
}

/** A null `content` marks a write that has started and may not have finished. */
export async function saveExportRow(
  transaction: SqlTransaction,
  kind: ExportKind,
  { id, content, version }: PendingExport,
): Promise<void> {
  await transaction.query('INSERT OR REPLACE INTO health_exports VALUES (?, ?, ?, ?)', [
    id,
    kind,
    content,
    version,
  ]);
}

export async function deleteExportRow(transaction: SqlTransaction, id: string): Promise<void> {
  await transaction.query('DELETE FROM health_exports WHERE id = ?', [id]);
}
