import type { DiarySection } from '../../diary/entries/entry';
import type { LocalDate } from '../../platform/common/dates';
import type { TableName } from '../../platform/sync/registry';
import type { SkipReason } from './importTypes';
import { scaleProgress, visitInBatches, type ProgressReporter } from './progress';
import type { ImportCandidates } from './records/buildImportRecords';
import type { ImportRecord } from './records/importRecord';

/** What the account holds before the import. */
export interface StoredData {
  recordIds: ReadonlySet<string>;
  entries: readonly (DiarySection & { id: string })[];
  /** How many more recipes may be saved. */
  recipeCapacity: number;
}

export interface ImportedDay {
  date: LocalDate;
  entryCount: number;
  kcal: number;
  /** The diary already has entries on this date that are not from this file. */
  hasOtherEntries: boolean;
}

/** `records` holds only what the import will add. */
export interface ImportPlan extends ImportCandidates {
  recordCounts: Partial<Record<TableName, number>>;
  /** The number of records that the account already has. */
  duplicateCount: number;
  /** The dates that get diary entries, newest first. */
  days: ImportedDay[];
}

/** Returns the dates, and the `date:meal` pairs, of stored entries that the file does not hold. */
async function listOccupiedSections(
  records: readonly ImportRecord[],
  entries: StoredData['entries'],
  reportProgress: ProgressReporter,
): Promise<Set<string>> {
  const candidateIds = new Set<string>();
  const sections = new Set<string>();
  await visitInBatches(records, reportProgress, ({ id }) => candidateIds.add(id));
  await visitInBatches(entries, reportProgress, ({ id, date, meal }) => {
    if (!candidateIds.has(id)) sections.add(date).add(`${date}:${meal}`);
  });
  return sections;
}

/** Selects the records to add. An import never changes a record that the account already has. */
export async function planImport(
  candidates: ImportCandidates,
  stored: StoredData,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  const occupiedSections = await listOccupiedSections(
    candidates.records,
    stored.entries,
    scaleProgress(reportProgress, 0, 0),
  );
  const plan: ImportPlan = {
    ...candidates,
    records: [],
    skippedItems: [...candidates.skippedItems],
    recordCounts: {},
    duplicateCount: 0,
    days: [],
  };
  // An archive can hold one day both as foods and as totals.
  const itemizedDates = new Set<LocalDate>();
  for (const { table, values, totalOf } of candidates.records)
    if (table === 'diaryEntries' && !totalOf) itemizedDates.add(values.date);
  const plannedIds = new Set<string>();
  const daysByDate = new Map<LocalDate, ImportedDay>();

  function findSkipReason({
    table,
    id,
    values,
    totalOf,
  }: ImportRecord): SkipReason | 'duplicate' | null {
    if (stored.recordIds.has(id)) return 'duplicate';
    if (plannedIds.has(id)) return table === 'weights' ? 'repeatedDate' : 'duplicate';
    if (table === 'recipes' && (plan.recordCounts.recipes ?? 0) >= stored.recipeCapacity)
      return 'recipeLimit';
    if (table !== 'diaryEntries' || !totalOf) return null;
    const section = totalOf === 'day' ? values.date : `${values.date}:${values.meal}`;
    return occupiedSections.has(section) || itemizedDates.has(values.date) ? 'alreadyLogged' : null;
  }

  function addRecord(record: ImportRecord): void {
    plan.records.push(record);
    plannedIds.add(record.id);
    plan.recordCounts[record.table] = (plan.recordCounts[record.table] ?? 0) + 1;
    if (record.table !== 'diaryEntries') return;
    const { date, content } = record.values;
    const day = daysByDate.get(date) ?? {
      date,
      entryCount: 0,
      kcal: 0,
      hasOtherEntries: occupiedSections.has(date),
    };
    day.entryCount += 1;
    day.kcal += content.nutrients.kcal;
    daysByDate.set(date, day);
  }

  await visitInBatches(candidates.records, reportProgress, (record) => {
    const reason = findSkipReason(record);
    if (reason === null) addRecord(record);
    else if (reason === 'duplicate') plan.duplicateCount += 1;
    else plan.skippedItems.push({ ...record.origin, reason });
  });
  plan.days = [...daysByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
  return plan;
}
