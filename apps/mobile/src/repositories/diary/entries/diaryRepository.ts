import type { DiaryEntry, DiarySection, EntryDraft } from '@tarelka/core/diary/entries/entry';
import { formatInstant, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { LocalRecord, RecordReader } from '../../platform/sync/RecordReader';
import type { RecordWriter } from '../../platform/sync/RecordWriter';

export type WaterLog = LocalRecord<'waterLogs'>;

const DATE_RANGE_FILTER = { where: 'date BETWEEN ? AND ?', orderBy: 'date, createdAt' };

export function listEntries(
  reader: RecordReader,
  startDate: LocalDate,
  endDate: LocalDate = startDate,
): Promise<DiaryEntry[]> {
  return reader.listRecords('diaryEntries', {
    ...DATE_RANGE_FILTER,
    parameters: [startDate, endDate],
  });
}

/** Lists the newest entries first. */
export function listLatestEntries(reader: RecordReader, limit: number): Promise<DiaryEntry[]> {
  return reader.listRecords('diaryEntries', { orderBy: 'date DESC, createdAt DESC', limit });
}

/** Lists the latest quick entry of each name, newest first. */
export function listQuickEntries(reader: RecordReader, limit: number): Promise<DiaryEntry[]> {
  // Beside max(), SQLite takes a bare column from the row that holds the maximum.
  return reader.listRecords('diaryEntries', {
    where: `rowid IN (SELECT entry_rowid FROM (
      SELECT rowid AS entry_rowid, max(createdAt) FROM diary_entries INDEXED BY diary_entries_quick
      WHERE NOT deleted AND fields ->> '$.inputMethod' = 'quickAdd' GROUP BY fields ->> '$.name.en'))`,
    orderBy: 'createdAt DESC',
    limit,
  });
}

/** Inserts entries 1 ms apart, so that every device shows them in the same order. */
export function insertEntries(
  writer: RecordWriter,
  entries: readonly (EntryDraft & DiarySection)[],
  timeMs: number,
): Promise<string[]> {
  return writer.saveRecords(
    'diaryEntries',
    entries.map((entry, index) => ({
      ...entry,
      id: undefined,
      createdAt: formatInstant(timeMs + index),
    })),
  );
}

export function listWaterLogs(
  reader: RecordReader,
  startDate: LocalDate,
  endDate: LocalDate = startDate,
): Promise<WaterLog[]> {
  return reader.listRecords('waterLogs', {
    ...DATE_RANGE_FILTER,
    parameters: [startDate, endDate],
  });
}

export function insertWaterLog(
  writer: RecordWriter,
  date: LocalDate,
  ml: number,
  timeMs: number,
): Promise<string[]> {
  return writer.saveRecords('waterLogs', [{ date, ml, createdAt: formatInstant(timeMs) }]);
}
