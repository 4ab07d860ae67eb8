import isDeepEqual from 'fast-deep-equal';
import type { DiaryEntryValues } from '../../../diary/entries/entry';
import type { Meal } from '../../../diary/entries/meals';
import type { ImportOptions } from '../records/buildImportRecords';
import { findTotalKind } from '../records/entryRecords';
import { matchEntries, type EntryRecord, type StoredEntry } from './matchEntries';
import type { Decision } from './planRecord';
import { reduceTotals, type DayItem } from './reduceTotals';

function replaceNutrients(values: DiaryEntryValues, { after }: DayItem): DiaryEntryValues {
  return after ? { ...values, content: { ...values.content, nutrients: after } } : values;
}

function decideUpdate(
  record: EntryRecord,
  stored: StoredEntry,
  storedValues: DiaryEntryValues,
): Decision {
  const { meal, time, content } = record.values;
  const isSame =
    meal === storedValues.meal &&
    (time ?? null) === (storedValues.time ?? null) &&
    isDeepEqual(content, storedValues.content);
  const values = { ...storedValues, meal, time: time ?? null, content };
  return {
    record: { ...record, id: stored.id, values, replacedTimestamp: stored.timestamp },
    outcome: isSame ? 'duplicate' : 'write',
  };
}

/** Nothing shows whether a total includes the foods that the user logged in this app. */
function coversLoggedEntries(
  { totalOf, values }: EntryRecord,
  loggedMeals: ReadonlySet<Meal>,
): boolean {
  if (totalOf === 'day') return loggedMeals.size > 0;
  return totalOf !== undefined && loggedMeals.has(values.meal);
}

/** Decides on the table rows of one date, and on the stored totals that they reduce. */
export function planDay(
  records: readonly EntryRecord[],
  dayEntries: readonly StoredEntry[],
  storedById: ReadonlyMap<string, StoredEntry>,
  { restoresDeleted }: ImportOptions,
): Decision[] {
  const matches = matchEntries(records, dayEntries, storedById);
  const loggedMeals = new Set(
    dayEntries.flatMap(({ values, isDeleted }) =>
      values && !isDeleted && values.inputMethod !== 'import' ? values.meal : [],
    ),
  );
  const decisions: Decision[] = [];
  const fileItems: (DayItem & { record: EntryRecord; stored?: StoredEntry })[] = [];
  for (const { record: row, freeId, stored, isEquivalent } of matches) {
    const record = { ...row, id: stored?.id ?? freeId };
    const { meal, content } = record.values;
    const before = stored?.values?.content.nutrients ?? null;
    if (stored?.isDeleted && !restoresDeleted)
      decisions.push({ record, outcome: 'kept', choice: 'deleted' });
    else if (stored && !stored.isDeleted && (isEquivalent || stored.isEdited)) {
      const isSame = isEquivalent || before?.kcal === content.nutrients.kcal;
      decisions.push({ record, outcome: isSame ? 'duplicate' : 'editedHere' });
    } else if ((!stored || stored.isDeleted) && coversLoggedEntries(record, loggedMeals)) {
      decisions.push({ record, outcome: 'alreadyLogged' });
    } else {
      const { totalOf } = record;
      fileItems.push({
        record,
        stored,
        meal,
        totalOf,
        before,
        after: content.nutrients,
        state: 'file',
      });
    }
  }

  const rewrittenIds = new Set(fileItems.map(({ record }) => record.id));
  const storedItems = dayEntries.flatMap((stored) => {
    const { id, values, isDeleted, isEdited } = stored;
    if (values?.inputMethod !== 'import' || rewrittenIds.has(id)) return [];
    const totalOf = findTotalKind(values.name);
    // A deleted food still counts, or else its energy would return as part of a total.
    if (isDeleted && totalOf) return [];
    const { nutrients } = values.content;
    const state = totalOf && !isEdited ? 'stored' : 'fixed';
    const item: DayItem = {
      meal: values.meal,
      totalOf,
      before: nutrients,
      after: nutrients,
      state,
    };
    return { ...item, stored, values };
  });
  reduceTotals([...fileItems, ...storedItems]);

  for (const item of fileItems) {
    const { stored } = item;
    const record = { ...item.record, values: replaceNutrients(item.record.values, item) };
    const isExplained = item.after?.kcal === 0 && item.record.values.content.nutrients.kcal > 0;
    if (stored?.values && !stored.isDeleted)
      decisions.push(decideUpdate(record, stored, stored.values));
    else
      decisions.push({
        record,
        outcome: isExplained ? 'alreadyLogged' : 'write',
        choice: stored && 'deleted',
      });
  }
  for (const { stored, values, ...item } of storedItems) {
    if (isDeepEqual(item.after, item.before)) continue;
    const record: EntryRecord = {
      table: 'diaryEntries',
      id: stored.id,
      scope: 'user',
      values: replaceNutrients(values, item),
      origin: { text: values.date },
    };
    decisions.push({ ...decideUpdate(record, stored, values), isSideEffect: true });
  }
  return decisions;
}
