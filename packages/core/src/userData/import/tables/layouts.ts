import { decodePrefix } from '../files/textChunks';
import { ImportError, type NamedFile } from '../importTypes';
import { detectSetLayout } from '../workouts/setColumns';
import { findColumnBlocks, type ColumnBlock } from './columnBlocks';
import { splitIntoLines } from './csvRows';
import { detectColumns } from './detectColumns';
import { findHeaderRow, MAX_HEADER_LINE_COUNT, splitLine, type HeaderRow } from './headerRow';
import type { ColumnName, ColumnUnit, NutrientBasis } from './headers';
import { findPreset, type TablePreset } from './presets';
import { findNamedMeal } from './rowLabels';
import {
  hasRequiredColumns,
  sampleColumns,
  type ColumnIndexes,
  type SampledColumn,
} from './sampledColumns';
import { hasSeveralPeople } from './tableSubject';
import { assessColumns, NO_UNCERTAINTY, type ColumnUncertainty } from './uncertainty';

export const EDITABLE_COLUMNS = [
  'date',
  'weight',
  'kcal',
  'name',
  'meal',
  'time',
  'grams',
  'protein',
  'fat',
  'carbs',
] as const satisfies ColumnName[];
export type EditableColumn = (typeof EDITABLE_COLUMNS)[number];

/** The user's corrections of one table; null leaves a column unassigned. */
export type ColumnOverrides = Partial<Record<EditableColumn, number | null>>;

/** What the user needs to check and correct the columns of a table. */
export interface TableColumns extends ColumnUncertainty {
  fileName: string;
  /** Empty texts for a table without a header row. */
  headers: string[];
  /** The first value of each column. */
  samples: string[];
  columnIndexes: ColumnIndexes;
}

export interface TableLayout
  extends TableColumns, HeaderRow, Pick<TablePreset, 'source' | 'isOutline'> {
  units: Partial<Record<ColumnName, ColumnUnit>>;
  bases: Partial<Record<ColumnName, NutrientBasis>>;
  blocks: ColumnBlock[];
  hasSpaceAfterDelimiter: boolean;
}

/** A table that can be read once the user has assigned its columns. */
export class UnassignedColumnsError extends ImportError {
  constructor(
    code: ConstructorParameters<typeof ImportError>[0],
    readonly table: TableLayout,
  ) {
    super(
      code,
      `${table.fileName} needs a date column and a weight or energy column`,
      table.source,
    );
  }
}

/** The columns that describe a food matter only beside an energy column. */
export function listRelevantColumns({ kcal }: ColumnIndexes): readonly EditableColumn[] {
  return kcal === undefined ? ['date', 'weight', 'kcal'] : EDITABLE_COLUMNS;
}

/** An assigned index leaves the column that had it. */
export function applyColumnOverrides(
  columns: ColumnIndexes,
  overrides: ColumnOverrides,
): ColumnIndexes {
  const assignedIndexes = Object.values(overrides);
  const keptColumns = Object.entries(columns).filter(
    ([, index]) => !assignedIndexes.includes(index),
  );
  return Object.fromEntries(
    Object.entries({ ...Object.fromEntries(keptColumns), ...overrides }).filter(
      ([, index]) => typeof index === 'number',
    ),
  );
}

function createMissingHeaderError({ name }: NamedFile, prefix: string): ImportError {
  if (prefix.trim() === '') return new ImportError('data_file_empty', `${name} is empty`);
  if (/^\uFFFD{2}/.test(prefix) && prefix.includes('\0'))
    return new ImportError('data_file_encoding', `${name} is UTF-16`);
  // Headers in a legacy code page decode to replacement characters.
  if (/\uFFFD.*[,;\t]/.test(prefix) && !prefix.includes('\0'))
    return new ImportError('data_file_encoding', `${name} is not valid UTF-8`);
  return new ImportError('data_file_unrecognized', `${name} has no known header row`);
}

/** In a sheet without a food column, people also write the food under `Meal`. */
function moveMealToName(columns: readonly SampledColumn[], indexes: ColumnIndexes): void {
  const cells = columns[indexes.meal ?? -1]?.cells ?? [];
  if (indexes.name === undefined && !cells.some(findNamedMeal))
    Object.assign(indexes, { name: indexes.meal, meal: undefined });
}

/** Finds the header row and the meaning of its columns. Throws ImportError when it cannot. */
export function detectLayout(file: NamedFile, overrides: ColumnOverrides): TableLayout {
  const prefix = decodePrefix(file);
  const lines = splitIntoLines(prefix.replace(/\r\n?/g, '\n'), 2 * MAX_HEADER_LINE_COUNT);
  const baseName = file.name.slice(file.name.lastIndexOf('/') + 1);
  const headerRow = findHeaderRow(lines, baseName);
  if (!headerRow || headerRow.headers.join().includes('\uFFFD'))
    throw createMissingHeaderError(file, prefix);
  const { delimiter, headerLineCount } = headerRow;
  const sampleRows = lines.slice(headerLineCount).map((line) => splitLine(line, delimiter));
  const columns = sampleColumns(headerRow.headers, sampleRows);
  const samples = columns.map(({ cells }) => cells.find(Boolean) ?? '');

  const { source, isOutline, columnOrder, units: presetUnits } = findPreset(columns);
  const { indexes, hasExerciseColumn, isFood } = detectColumns(columns, baseName);
  columnOrder?.forEach((column, index) => (indexes[column] ??= index));
  if (source === 'csv') moveMealToName(columns, indexes);
  const columnIndexes = applyColumnOverrides(indexes, overrides);
  const units = { ...presetUnits };
  const bases: TableLayout['bases'] = {};
  for (const [name, index] of Object.entries(columnIndexes) as [ColumnName, number][]) {
    const { unit, basis } = columns[index] ?? {};
    if (unit) units[name] = unit;
    if (basis) bases[name] = basis;
  }

  const blocks = findColumnBlocks(columns, columnIndexes);
  const isConfirmed = source !== 'csv' || Object.values(overrides).some((index) => index !== null);
  const firstLine = lines[Math.max(0, headerLineCount - 1)] ?? '';
  const layout: TableLayout = {
    ...headerRow,
    fileName: file.name,
    source,
    isOutline,
    samples,
    columnIndexes,
    units,
    bases,
    blocks,
    ...(isConfirmed ? NO_UNCERTAINTY : assessColumns(columns, columnIndexes, blocks, isFood)),
    hasSpaceAfterDelimiter: !new RegExp(`[${delimiter}]\\S`).test(firstLine),
  };
  const setLayout = detectSetLayout(headerRow.headers, samples);
  if (setLayout) return { ...layout, ...NO_UNCERTAINTY, ...setLayout, blocks: [setLayout] };
  if (hasRequiredColumns(columnIndexes)) {
    if (!hasSeveralPeople(columns)) return layout;
    throw new ImportError('data_file_several_people', `${file.name} has rows of several people`);
  }
  const hasExcludedValue = hasRequiredColumns(indexes);
  if (hasExerciseColumn || hasExcludedValue)
    throw new UnassignedColumnsError('data_file_exercise', layout);
  const hasFoods =
    indexes.name !== undefined &&
    (source !== 'csv' || (indexes.meal ?? indexes.grams ?? indexes.protein) !== undefined);
  throw new UnassignedColumnsError(
    hasFoods ? 'missing_nutrient_columns' : 'data_file_unrecognized',
    layout,
  );
}
