import { groupBy } from '../../platform/common/collections';
import type { Language } from '../../platform/common/language';
import type { DiaryEntry, EntryDraft } from './entry';

const TITLE_FOOD_COUNT = 2;

/** Groups the entries that share a photo, in order; an entry without one is a group of its own. */
export function groupEntriesByPhoto(entries: readonly DiaryEntry[]): DiaryEntry[][] {
  return [...groupBy(entries, (entry) => entry.photoMediaId ?? entry.id).values()];
}

/** Returns the stored title, or else names the foods with the most energy and counts the rest. */
export function formatPhotoTitle(entries: readonly EntryDraft[], language: Language): string {
  const storedTitle = entries.find(({ photoTitle }) => photoTitle)?.photoTitle;
  if (storedTitle && entries.length > 1) return storedTitle[language];
  const names = [...entries]
    .sort((first, second) => second.content.nutrients.kcal - first.content.nutrients.kcal)
    .slice(0, TITLE_FOOD_COUNT)
    .map(({ name }) => name[language]);
  const omittedCount = entries.length - names.length;
  return [...names, ...(omittedCount > 0 ? [omittedCount] : [])].join(' + ');
}
