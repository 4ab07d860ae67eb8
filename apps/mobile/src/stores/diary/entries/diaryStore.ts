import type {
  DiaryEntry,
  DiaryEntryValues,
  DiarySection,
  EntryDraft,
} from '@tarelka/core/diary/entries/entry';
import { findEntryTime } from '@tarelka/core/diary/entries/entryTime';
import { sumEntryNutrients } from '@tarelka/core/diary/entries/entryTotals';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { createRepeatDraft } from '@tarelka/core/diary/entries/recentFoods';
import { type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { formatInstant, type LocalDate } from '@tarelka/core/platform/common/dates';
import { create } from 'zustand';
import { getLanguage, i18n } from '../../../i18n';
import { insertEntries, listEntries } from '../../../repositories/diary/entries/diaryRepository';
import { queueMediaUploads } from '../../../repositories/platform/media/mediaRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getCurrentTime, getDayStartHour } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { deleteRecordsWithUndo } from '../../platform/sync/recordActions';

export interface DiaryDay {
  entries: DiaryEntry[];
  totals: Nutrients;
}

export const useDiaryDay = defineLocalQuery({
  topics: ['diaryEntries'],
  hasPriority: true,
  async load(records, date: LocalDate): Promise<DiaryDay> {
    const entries = await listEntries(records, date);
    return { entries, totals: sumEntryNutrients(entries) };
  },
});

export const useDiaryEntry = defineLocalQuery({
  topics: ['diaryEntries'],
  load: (records, id: string): Promise<DiaryEntry | null> => records.findRecord('diaryEntries', id),
});

/** Counts the calls of `logEntries`, so that a screen notices what a screen above it logged. */
export const useLogCountStore = create<{ logCount: number }>(() => ({ logCount: 0 }));

/** Saves new entries in one transaction and shows an undo toast. Returns their ids. */
export async function logEntries(
  entries: readonly (EntryDraft & DiarySection)[],
  writeRelatedRecords?: (writer: RecordWriter) => Promise<void>,
): Promise<string[]> {
  const { records } = getSession();
  const ids = await records.runWrite(async (writer) => {
    await queueMediaUploads(
      writer.transaction,
      entries.map((entry) => entry.photoMediaId),
    );
    await writeRelatedRecords?.(writer);
    const timeMs = getCurrentTime();
    const timedEntries = entries.map((entry) => ({
      ...entry,
      time: findEntryTime({ ...entry, createdAt: formatInstant(timeMs) }, getDayStartHour()),
    }));
    return insertEntries(writer, timedEntries, timeMs);
  });
  useLogCountStore.setState(({ logCount }) => ({ logCount: logCount + 1 }));
  const [onlyEntry] = entries.length === 1 ? entries : [];
  showToast({
    message: onlyEntry
      ? i18n.t(`diary:loggedTo.${onlyEntry.meal}`, { name: onlyEntry.name[getLanguage()] })
      : i18n.t('diary:loggedCount', { count: ids.length }),
    onUndo: () => records.runWrite((writer) => writer.deleteRecords('diaryEntries', ids)),
  });
  return ids;
}

/** Logs `entries` again on `destination.date`; without `destination.meal` each keeps its meal. */
export function copyEntries(
  entries: readonly DiaryEntry[],
  destination: { date: LocalDate; meal?: Meal },
): Promise<string[]> {
  const { date, meal } = destination;
  return logEntries(
    entries.map((entry) => ({ ...createRepeatDraft(entry), date, meal: meal ?? entry.meal })),
  );
}

/**
 * Moves `entries` in one transaction; without `destination.meal` each keeps its meal. An entry that
 * changes both its date and its meal loses its time.
 */
export async function moveEntries(
  entries: readonly DiaryEntry[],
  destination: { date: LocalDate; meal?: Meal },
): Promise<void> {
  const { records } = getSession();
  const savePatches = (getPatch: (entry: DiaryEntry) => Partial<DiaryEntryValues>): Promise<void> =>
    records.runWrite(async (writer) => {
      for (const entry of entries)
        await writer.updateRecord('diaryEntries', entry.id, getPatch(entry));
    });
  await savePatches((entry) => {
    const { date, meal = entry.meal } = destination;
    return { date, meal, ...(date !== entry.date && meal !== entry.meal && { time: null }) };
  });
  showToast({
    message: i18n.t('diary:selection.moved', { count: entries.length }),
    onUndo: () => savePatches(({ date, meal, time = null }) => ({ date, meal, time })),
  });
}

export function deleteEntries(entries: readonly DiaryEntry[]): Promise<void> {
  return deleteRecordsWithUndo(
    'diaryEntries',
    entries.map(({ id }) => id),
    i18n.t('diary:deletedCount', { count: entries.length }),
  );
}
