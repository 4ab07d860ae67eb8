import type { DiaryEntry, DiarySection, EntryDraft } from '@tarelka/core/diary/entries/entry';
import { sumEntryNutrients } from '@tarelka/core/diary/entries/entryTotals';
import type { Meal } from '@tarelka/core/diary/entries/meals';
import { createRepeatDraft } from '@tarelka/core/diary/entries/recentFoods';
import { type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage, i18n } from '../../../i18n';
import { insertEntries, listEntries } from '../../../repositories/diary/entries/diaryRepository';
import { queueMediaUploads } from '../../../repositories/platform/media/mediaRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getCurrentTime } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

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
    return insertEntries(writer, entries, getCurrentTime());
  });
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
