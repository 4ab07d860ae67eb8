import { groupBy } from '../../platform/common/collections';
import { addDays, type LocalDate } from '../../platform/common/dates';
import { listPhotoIds } from '../../platform/media/mediaFields';
import type { TableName } from '../../platform/sync/registry';
import type { EntryRecord, StoredEntry } from './planning/matchEntries';
import { planDay } from './planning/planDay';
import { planRecord, type Decision } from './planning/planRecord';
import { createTargetRestoration, type RestoreMoment } from './planning/restoredTargets';
import { scaleProgress, visitInBatches, type ProgressReporter } from './progress';
import type { ImportCandidates } from './records/buildImportRecords';
import { findTotalKind } from './records/entryRecords';
import type { StoredRecord } from './records/importRecord';

const DAY_BATCH_SIZE = 5;

/** What the account holds before the import. */
export interface StoredData extends RestoreMoment {
  /** By id, with the records that the user deleted. */
  records: { [Table in TableName]?: ReadonlyMap<string, StoredRecord<Table>> };
  /** How many more recipes may be saved. */
  recipeCapacity: number;
}

export interface ImportedDay {
  date: LocalDate;
  entryCount: number;
  kcal: number;
  /** The diary already has foods on this date that are not from this file. */
  hasOtherEntries: boolean;
}

/** `records` holds only what the import will add or replace. */
export interface ImportPlan extends ImportCandidates {
  /** The added records. */
  recordCounts: Partial<Record<TableName, number>>;
  updatedCount: number;
  photoCount: number;
  /** The number of records that the account already has. */
  duplicateCount: number;
  /** The number of records on which each option decides. */
  choiceCounts: Record<NonNullable<Decision['choice']>, number>;
  /** The dates that get diary entries, newest first. */
  days: ImportedDay[];
}

async function decideRecords(
  { records, options }: ImportCandidates,
  stored: StoredData,
  entriesByDate: ReadonlyMap<LocalDate | undefined, StoredEntry[]>,
  reportProgress: ProgressReporter,
): Promise<Decision[]> {
  const decisions: Decision[] = [];
  const tableEntries: EntryRecord[] = [];
  // The file can come from a later time zone.
  const lastDate = addDays(stored.today, 1);
  const visitedKeys = new Set<string>();
  await visitInBatches(records, reportProgress, (record) => {
    const { table, id } = record;
    if (record.table === 'diaryEntries' && !record.isRestored) tableEntries.push(record);
    else if (record.table === 'weights' && !record.isRestored && record.values.date > lastDate)
      decisions.push({ record, outcome: 'futureDate' });
    else if (visitedKeys.has(table + id))
      decisions.push({ record, outcome: table === 'weights' ? 'repeatedDate' : 'duplicate' });
    else {
      visitedKeys.add(table + id);
      decisions.push(planRecord(record, stored.records[table]?.get(id), options));
    }
  });
  const { diaryEntries = new Map<string, StoredEntry>(), targetChanges } = stored.records;
  await visitInBatches(
    [...groupBy(tableEntries, ({ values }) => values.date)],
    reportProgress,
    ([date, dayRecords]) => {
      for (const decision of planDay(
        dayRecords,
        entriesByDate.get(date) ?? [],
        diaryEntries,
        options,
      ))
        decisions.push(decision);
    },
    DAY_BATCH_SIZE,
  );
  const record = targetChanges && createTargetRestoration(records, targetChanges.values(), stored);
  if (record)
    decisions.push({
      record,
      outcome: options.replacesConflicts ? 'write' : 'kept',
      choice: 'conflict',
    });
  return decisions;
}

/** Selects the records to add and to replace. */
export async function planImport(
  candidates: ImportCandidates,
  stored: StoredData,
  reportProgress: ProgressReporter,
): Promise<ImportPlan> {
  const entriesByDate = groupBy(
    stored.records.diaryEntries?.values() ?? [],
    ({ values }) => values?.date,
  );
  const decisions = await decideRecords(
    candidates,
    stored,
    entriesByDate,
    scaleProgress(reportProgress, 0, 0.8),
  );
  const plan: ImportPlan = {
    ...candidates,
    records: [],
    skippedItems: [...candidates.skippedItems],
    recordCounts: {},
    updatedCount: 0,
    photoCount: 0,
    duplicateCount: 0,
    choiceCounts: { conflict: 0, deleted: 0 },
    days: [],
  };
  const decidedIds = new Set<string>();
  const photoIds = new Set<string>();
  const daysByDate = new Map<LocalDate, ImportedDay>();

  function addRecord({ record, isSideEffect }: Decision): void {
    plan.records.push(record);
    if (record.replacedTimestamp) plan.updatedCount += 1;
    else plan.recordCounts[record.table] = (plan.recordCounts[record.table] ?? 0) + 1;
    for (const id of plan.photos.size > 0 ? listPhotoIds(record.values) : [])
      if (plan.photos.has(id)) photoIds.add(id);
    if (record.table !== 'diaryEntries' || isSideEffect) return;
    const { date, content } = record.values;
    const day = daysByDate.get(date) ?? { date, entryCount: 0, kcal: 0, hasOtherEntries: false };
    day.entryCount += 1;
    day.kcal += content.nutrients.kcal;
    daysByDate.set(date, day);
  }

  await visitInBatches(decisions, scaleProgress(reportProgress, 0.8, 1), (decision) => {
    const { record, outcome, choice } = decision;
    decidedIds.add(record.id);
    if (choice) plan.choiceCounts[choice] += 1;
    const isOverLimit =
      record.table === 'recipes' &&
      !record.replacedTimestamp &&
      (plan.recordCounts.recipes ?? 0) >= stored.recipeCapacity;
    if (outcome === 'write' && !isOverLimit) addRecord(decision);
    else if (outcome === 'duplicate') plan.duplicateCount += 1;
    else if (outcome !== 'kept')
      plan.skippedItems.push({
        ...record.origin,
        reason: outcome === 'write' ? 'recipeLimit' : outcome,
      });
  });
  for (const day of daysByDate.values())
    day.hasOtherEntries = (entriesByDate.get(day.date) ?? []).some(
      ({ id, values, isDeleted }) =>
        values && !isDeleted && !decidedIds.has(id) && !findTotalKind(values.name),
    );
  plan.days = [...daysByDate.values()].sort((first, second) => (first.date < second.date ? 1 : -1));
  plan.photoCount = photoIds.size;
  return plan;
}
