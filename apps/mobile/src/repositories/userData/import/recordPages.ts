import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import { getLatestTimestamp } from '@tarelka/core/platform/sync/timestamp';
import type { ScopeIds, StoredRecord } from '@tarelka/core/userData/import/records/importRecord';
import type { SqlReader } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';
import { listEntries } from '../../diary/entries/diaryRepository';
import type { LocalRecord, RecordReader } from '../../platform/sync/RecordReader';
import type { RecordRepository } from '../../platform/sync/RecordRepository';

/** Whole tables are read in pages, so that decoding one result does not block the screen. */
const RECORD_PAGE_SIZE = 250;
const DIARY_PAGE_DAY_COUNT = 14;

interface StoredRow {
  rowid: number;
  id: string;
  scopeId: string;
  isDeleted: number;
  fields: string;
  timestamps: string;
}

/** Returns null for a record of an undone import, which counts as never stored. */
function decodeStoredRow(
  records: RecordRepository,
  table: TableName,
  row: StoredRow,
): StoredRecord | null {
  const { deleted: deletedTimestamp = '', ...timestamps } = JSON.parse(row.timestamps) as Record<
    string,
    string
  >;
  const { deleted, ...values } = JSON.parse(row.fields) as Record<string, unknown>;
  const fieldTimestamp = getLatestTimestamp(Object.values(timestamps));
  if (row.isDeleted && fieldTimestamp === deletedTimestamp) return null;
  const { applyDefaults } = records.registry.tables[table];
  return {
    id: row.id,
    scope: row.scopeId === records.userId ? 'user' : 'household',
    values:
      Object.keys(values).length > 0 ? (applyDefaults(values) as StoredRecord['values']) : null,
    isDeleted: Boolean(row.isDeleted),
    // No edit of an entry writes its `inputMethod`.
    isEdited: fieldTimestamp > (timestamps.inputMethod ?? deletedTimestamp),
    timestamp: getLatestTimestamp([fieldTimestamp, deletedTimestamp]),
  };
}

/** Reads the records of `table` in `scopeIds` by id, with those that the user deleted. */
export async function readStoredRecords(
  records: RecordRepository,
  table: TableName,
  scopeIds: ScopeIds,
  onPage: () => Promise<void>,
): Promise<Map<string, StoredRecord>> {
  const recordsById = new Map<string, StoredRecord>();
  for (let lastRowId: number | undefined = 0; lastRowId !== undefined;) {
    await onPage();
    const rows: StoredRow[] = await records.database.query<StoredRow>(
      `SELECT rowid, id, scope_id AS scopeId, deleted AS isDeleted, fields, timestamps
       FROM ${getSqlTableName(table)} WHERE rowid > ? AND +scope_id IN (?, ?) ORDER BY rowid LIMIT ?`,
      [lastRowId, scopeIds.user, scopeIds.household, RECORD_PAGE_SIZE],
    );
    for (const row of rows) {
      const record = decodeStoredRow(records, table, row);
      // A moved record leaves a tombstone in its former scope.
      if (record && !(record.isDeleted && recordsById.has(row.id))) recordsById.set(row.id, record);
    }
    lastRowId = rows.at(-1)?.rowid;
  }
  return recordsById;
}

/** Awaits `visitPage` for each page of `table`; the last page is empty. */
export async function visitRecordPages(
  reader: RecordReader,
  table: TableName,
  visitPage: (records: LocalRecord<TableName>[]) => Promise<void>,
): Promise<void> {
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const page: LocalRecord<TableName>[] = await reader.listRecords(table, {
      where: 'id > ?',
      parameters: [lastId],
      orderBy: 'id',
      limit: RECORD_PAGE_SIZE,
    });
    await visitPage(page);
    lastId = page.at(-1)?.id;
  }
}

/** Awaits `visitPage` for pages of whole days, in date order. */
export async function visitDiaryPages(
  records: RecordRepository,
  visitPage: (entries: DiaryEntry[]) => Promise<void>,
): Promise<void> {
  const days = await records.database.query<{ date: string }>(
    'SELECT DISTINCT date FROM diary_entries WHERE NOT deleted ORDER BY date',
  );
  for (const [startDate = '', ...otherDates] of splitIntoChunks(
    days.map(({ date }) => date),
    DIARY_PAGE_DAY_COUNT,
  ))
    await visitPage(await listEntries(records, startDate, otherDates.at(-1)));
}

/** Like `visitRecordPages`, for the readings from the phone's health data. */
export async function visitHealthSamplePages(
  reader: SqlReader,
  visitPage: (samples: object[]) => Promise<void>,
): Promise<void> {
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const page: { id: string }[] = await reader.query<{ id: string }>(
      `SELECT id, type, date, start_ms AS startMs, end_ms AS endMs, value, stages,
         activity_type AS activityType, measurements, hrv_method AS hrvMethod
       FROM health_samples WHERE id > ? ORDER BY id LIMIT ?`,
      [lastId, RECORD_PAGE_SIZE],
    );
    await visitPage(page);
    lastId = page.at(-1)?.id;
  }
}
