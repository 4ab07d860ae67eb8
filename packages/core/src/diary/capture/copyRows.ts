import { parseMeal } from '../../food/parsing/parseMeal';
import type { CopyRequest, ParserOptions } from '../../food/parsing/parserTypes';
import { addDays } from '../../platform/common/dates';
import { createNameFilter } from '../addFood/userFoods';
import type { DiaryEntryValues } from '../entries/entry';
import { createRepeatDraft } from '../entries/recentFoods';
import { getRowSection, type ReviewDestination } from './mealReview';
import type { ReviewRow } from './reviewRows';

export interface CopyContext extends ReviewDestination {
  /** Newest first; the source of "same as yesterday". */
  entries: readonly DiaryEntryValues[];
}

/**
 * Finds the entries that `text` may exclude from a copy. `certain` ones are that food; `possible`
 * ones only have its name in theirs, as "Tea with milk" for "milk".
 */
function findExcludedEntries(
  text: string,
  entries: readonly DiaryEntryValues[],
  options: ParserOptions,
): Record<'certain' | 'possible', DiaryEntryValues[]> {
  const { items, unrecognized } = parseMeal(text, options);
  const phrases = [...items.map(({ phrase }) => phrase), ...unrecognized];
  return {
    certain: entries.filter(({ foodId }) => items.some(({ food }) => food.id === foodId)),
    possible: phrases.flatMap(createNameFilter(entries)),
  };
}

/** Lists the entries that `request` copies. Those that a `skipped` text names are removed or marked. */
export function createCopyRows(
  request: CopyRequest,
  skipped: readonly string[],
  context: CopyContext & ParserOptions,
): ReviewRow[] {
  const { sourceDayOffset, sourceMeal, ...row } = request;
  const destination = getRowSection(request, context);
  const meal = sourceMeal ?? destination.meal;
  const namedDate = addDays(context.today, sourceDayOffset);
  // On yesterday's diary page, "same as yesterday" means the day before that page.
  const isSelfCopy = namedDate === destination.date && meal === destination.meal;
  const date = isSelfCopy ? addDays(namedDate, -1) : namedDate;
  const id = `copy:${date}:${meal}`;
  const copiedSection = { date, meal };
  const entries = context.entries
    .filter((entry) => entry.date === date && entry.meal === meal)
    .reverse();
  if (entries.length === 0)
    return [{ ...row, kind: 'unresolved', id, copiedSection, needsReview: true }];
  const exclusions = skipped.map((text) => findExcludedEntries(text, entries, context));
  // A skipped food that matches no entry may be any of them, as "coffee" for a latte.
  const doubtfulEntries = exclusions
    .filter(({ certain }) => certain.length === 0)
    .flatMap(({ possible }) => (possible.length > 0 ? possible : entries));
  return entries.map((entry) => ({
    ...row,
    kind: 'draft',
    id: `${id}:${entry.createdAt}`,
    draft: createRepeatDraft(entry),
    copiedSection,
    needsReview: doubtfulEntries.includes(entry),
    isRemoved: exclusions.some(({ certain }) => certain.includes(entry)),
  }));
}

/** Gives a row without a meal that of the copy before it: "same breakfast as yesterday plus a banana". */
export function applyCopiedMeals(rows: readonly ReviewRow[]): ReviewRow[] {
  let copyMeal: ReviewRow['meal'];
  return rows.map((row) => {
    if (row.kind === 'food' || !row.copiedSection) return { ...row, meal: row.meal ?? copyMeal };
    copyMeal = row.meal;
    return row;
  });
}
