import type { DiaryEntry } from '@tarelka/core/diary/entries/entry';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import type { TableName } from '@tarelka/core/platform/sync/registry';
import type { StoredData } from '@tarelka/core/userData/import/importPlan';
import type { SqlReader } from '../../../db/LocalDatabase';
import { getSqlTableName } from '../../../db/syncedTableSql';
import { listEntries } from '../../diary/entries/diaryRepository';
import type { LocalRecord, RecordReader } from '../../platform/sync/RecordReader';
import type { RecordRepository } from '../../platform/sync/RecordRepository';

/** Whole tables are read in pages, so that decoding one result does not block the screen. */
const RECORD_PAGE_SIZE = 500;
const ID_PAGE_SIZE = 5000;
const DIARY_PAGE_DAY_COUNT = 30;

async function listLiveRows<Row extends { id: string }>(
  reader: SqlReader,
  table: TableName,
  columns: string,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (;;) {
    const page = await reader.query<Row>(
      `SELECT ${columns} FROM ${getSqlTableName(table)} WHERE NOT deleted AND id > ? ORDER BY id LIMIT ?`,
      [rows.at(-1)?.id ?? '', ID_PAGE_SIZE],
    );
    rows.push(...page);
    if (page.length < ID_PAGE_SIZE) return rows;
  }
}

export function listRecordIds(reader: SqlReader, table: TableName): Promise<{ id: string }[]> {
  return listLiveRows(reader, table, 'id');
}

export function listEntrySections(reader: SqlReader): Promise<StoredData['entries']> {
  return listLiveRows<StoredData['entries'][number]>(
    reader,
    'diaryEntries',
    `id, date, fields ->> '$.meal' AS meal`,
  );
}

/** Calls `convertPage` on each non-empty page of `table` and returns the results. */
export async function mapRecordPages<Result>(
  reader: RecordReader,
  table: TableName,
  convertPage: (records: LocalRecord<TableName>[]) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let lastId: string | undefined = ''; lastId !== undefined;) {
    const page: LocalRecord<TableName>[] = await reader.listRecords(table, {
      where: 'id > ?',
      parameters: [lastId],
      orderBy: 'id',
      limit: RECORD_PAGE_SIZE,
    });
    if (page.length > 0) results.push(convertPage(page));
    lastId = page.at(-1)?.id;
  }
  return results;
}

/** Like `mapRecordPages`, but each page holds whole days, in date order. */
export async function mapDiaryPages<Result>(
  records: RecordRepository,
  convertPage: (entries: DiaryEntry[]) => Result,
): Promise<Result[]> {
  const days = await records.database.query<{ date: string }>(
    'SELECT DISTINCT date FROM diary_entries WHERE NOT deleted ORDER BY date',
  );
  const results: Result[] = [];
  for (const [startDate = '', ...otherDates] of splitIntoChunks(
    days.map(({ date }) => date),
    DIARY_PAGE_DAY_COUNT,
  ))
    results.push(convertPage(await listEntries(records, startDate, otherDates.at(-1))));
  return results;
}

export function listHealthSampleRows(reader: SqlReader): Promise<object[]> {
  return reader.query(
    'SELECT type, date, start_ms AS startMs, end_ms AS endMs, value, stages, activity_type AS activityType, measurements, hrv_method AS hrvMethod FROM health_samples',
  );
}
