import type { MealSlot } from '../../food/parsing/parserTypes';
import { groupBy } from '../../platform/common/collections';
import { addDays, type LocalDate } from '../../platform/common/dates';
import type { DiarySection, EntryDraft, InputMethod } from '../entries/entry';
import { createRowDraft, type ReviewRow, type UnresolvedRow } from './reviewRows';

const ADDED_ROW_ID_PREFIX = 'added:';

/** What happened to parsed rows, by row id. It stays valid when the text is parsed again. */
export interface ReviewChanges {
  /** The rows from the server that replace a parsed row. */
  refinements: Readonly<Record<string, readonly ReviewRow[]>>;
  /** The rows that the user changed or added. */
  edits: Readonly<Record<string, ReviewRow>>;
  /** The keys of the stated meals and dates that the destination's section replaces. */
  overriddenSlotKeys?: readonly string[];
}

export const NO_CHANGES: ReviewChanges = { refinements: {}, edits: {} };

export interface ReviewDestination {
  /** Receives the rows whose text names no meal or date. */
  section: DiarySection;
  today: LocalDate;
}

export type ReviewEntry = EntryDraft & DiarySection;

function getSlotKey({ meal, dayOffset }: MealSlot): string {
  return `${meal}:${dayOffset}`;
}

export function hasStatedSlot({ meal, dayOffset }: MealSlot): boolean {
  return meal !== undefined || dayOffset !== undefined;
}

export function applyChanges(
  parsedRows: readonly ReviewRow[],
  { refinements, edits, overriddenSlotKeys = [] }: ReviewChanges,
): ReviewRow[] {
  return [
    ...parsedRows.flatMap((parsedRow) =>
      (refinements[parsedRow.id] ?? [parsedRow]).map((row) => ({
        ...(edits[row.id] ?? row),
        meal: parsedRow.meal,
        dayOffset: parsedRow.dayOffset,
      })),
    ),
    ...Object.values(edits).filter(({ id }) => id.startsWith(ADDED_ROW_ID_PREFIX)),
  ].map((row) =>
    overriddenSlotKeys.includes(getSlotKey(row))
      ? { ...row, meal: undefined, dayOffset: undefined }
      : row,
  );
}

/** Makes `rows`, and later rows with the same stated meal and date, follow the destination. */
export function addSlotOverrides(
  changes: ReviewChanges,
  rows: readonly ReviewRow[],
): ReviewChanges {
  const keys = rows.filter((row) => !row.isRemoved && hasStatedSlot(row)).map(getSlotKey);
  return { ...changes, overriddenSlotKeys: [...(changes.overriddenSlotKeys ?? []), ...keys] };
}

export function addEdit(changes: ReviewChanges, row: ReviewRow): ReviewChanges {
  return { ...changes, edits: { ...changes.edits, [row.id]: row } };
}

/** Ignores the refinement of a row that the user edited while the request was pending. */
export function addRefinements(
  changes: ReviewChanges,
  refinements: ReviewChanges['refinements'],
): ReviewChanges {
  const accepted = Object.entries(refinements).filter(([id]) => !changes.edits[id]);
  return { ...changes, refinements: { ...changes.refinements, ...Object.fromEntries(accepted) } };
}

/** Returns the empty row that a food added to `rows` resolves. */
export function createAddedRow(rows: readonly ReviewRow[]): UnresolvedRow {
  const addedCount = rows.filter(({ id }) => id.startsWith(ADDED_ROW_ID_PREFIX)).length;
  const { meal, dayOffset } = rows.at(-1) ?? {};
  const id = ADDED_ROW_ID_PREFIX + addedCount;
  return { kind: 'unresolved', id, text: '', needsReview: true, meal, dayOffset };
}

export function getRowSection(
  { meal, dayOffset }: MealSlot,
  { section, today }: ReviewDestination,
): DiarySection {
  const date = dayOffset === undefined ? section.date : addDays(today, dayOffset);
  return { date, meal: meal ?? section.meal };
}

export function groupRowsBySection(
  rows: readonly ReviewRow[],
  destination: ReviewDestination,
): { section: DiarySection; rows: ReviewRow[] }[] {
  const groups = groupBy(rows, (row) => JSON.stringify(getRowSection(row, destination)));
  return [...groups.values()].map((groupRows) => ({
    section: getRowSection(groupRows[0] ?? {}, destination),
    rows: groupRows,
  }));
}

/** Returns the section of all `rows` that are not removed; null when they have several or none. */
export function findCommonSection(
  rows: readonly ReviewRow[],
  destination: ReviewDestination,
): DiarySection | null {
  const keptRows = rows.filter(({ isRemoved }) => !isRemoved);
  const [group, otherGroup] = groupRowsBySection(keptRows, destination);
  return group && !otherGroup ? group.section : null;
}

/** Foods from the search field are estimates only when marked; all others always are. */
export function createReviewEntries(
  rows: readonly ReviewRow[],
  destination: ReviewDestination,
  inputMethod: InputMethod,
): ReviewEntry[] {
  return rows.flatMap((row) => {
    if (row.isRemoved || row.kind === 'unresolved') return [];
    const entry = { ...createRowDraft(row), ...getRowSection(row, destination) };
    if (row.kind === 'draft') return entry;
    return { ...entry, inputMethod, isEstimate: entry.isEstimate || inputMethod !== 'search' };
  });
}
