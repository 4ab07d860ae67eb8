import { MAIN_NUTRIENT_KEYS } from '../../../food/nutrition/nutrientRegistry';
import type { SkippedItem } from '../importTypes';
import { scaleProgress, visitInBatches, type ProgressReporter } from '../progress';
import { DECIMAL_SET_COLUMNS, isSetTable } from '../workouts/setColumns';
import { convertSetRow, type SourceSet } from '../workouts/setRows';
import { convertEntryRow, type SourceEntry } from './entryRows';
import type { ColumnName } from './headers';
import { detectDecimalMark, type DecimalMark } from './numberCells';
import type { Table } from './readTable';
import { resolveDates, type DateQuestions } from './resolveDates';
import { hasValue, RowRejection, type TableRow } from './rowValues';
import { convertWeightRow, type SourceWeight } from './weightRows';

const NUMBER_COLUMNS: readonly ColumnName[] = [
  ...MAIN_NUTRIENT_KEYS,
  ...DECIMAL_SET_COLUMNS,
  'amount',
  'grams',
  'servingCount',
  'servingGrams',
  'weight',
];
/** The part of the work that format detection takes. */
const DETECTION_FRACTION = 0.3;

export interface TableContent {
  entries: SourceEntry[];
  weights: SourceWeight[];
  sets: SourceSet[];
  skippedItems: SkippedItem[];
}

/** Without evidence, a comma-separated table is taken to be as its app wrote it. */
function selectDecimalMark(
  table: Table,
  detectedMarks: ReadonlySet<DecimalMark>,
): DecimalMark | null {
  const [mark = table.delimiter === ',' ? '.' : null] = detectedMarks;
  return detectedMarks.size > 1 ? null : mark;
}

function describeRejection(
  { cells, rowNumber }: TableRow,
  { reason, cellText }: RowRejection,
): SkippedItem {
  const parts = new Set([cells.name ?? cells.date, cellText]);
  return { reason, rowNumber, text: [...parts].filter(Boolean).join(' · ') };
}

function catchRejection(convertRow: () => unknown): RowRejection | null {
  try {
    convertRow();
    return null;
  } catch (error) {
    if (error instanceof RowRejection) return error;
    throw error;
  }
}

export async function convertTables(
  tables: readonly Table[],
  questions: DateQuestions,
  reportProgress: ProgressReporter,
): Promise<TableContent> {
  const items = tables.flatMap((table) => {
    const detectedMarks = new Set<DecimalMark>();
    return table.rows.map((row) => ({ table, row, detectedMarks }));
  });
  const dateOrder = await resolveDates(
    tables.flatMap(({ rows }) => rows),
    questions,
    scaleProgress(reportProgress, 0, DETECTION_FRACTION / 2),
  );
  await visitInBatches(
    items,
    scaleProgress(reportProgress, DETECTION_FRACTION / 2, DETECTION_FRACTION),
    ({ row, detectedMarks }) => {
      if (row.skipReason) return;
      for (const column of NUMBER_COLUMNS) {
        const text = row.cells[column];
        const mark = text && detectDecimalMark(text);
        if (mark) detectedMarks.add(mark);
      }
    },
  );

  const content: TableContent = { entries: [], weights: [], sets: [], skippedItems: [] };
  await visitInBatches(
    items,
    scaleProgress(reportProgress, DETECTION_FRACTION, 1),
    ({ table, row, detectedMarks }) => {
      const format = { dateOrder, decimalMark: selectDecimalMark(table, detectedMarks) };
      if (isSetTable(table)) {
        const rejection = catchRejection(() => content.sets.push(...convertSetRow(row, format)));
        if (rejection) content.skippedItems.push(describeRejection(row, rejection));
        return;
      }
      const { weight, kcal } = table.columnIndexes;
      // A table with both columns may fill either in a row.
      const isWeight = weight !== undefined && (kcal === undefined || hasValue(row.cells.weight));
      const isEntry = !isWeight || hasValue(row.cells.kcal);
      const weightRejection =
        isWeight &&
        catchRejection(() => content.weights.push(convertWeightRow(table, row, format)));
      const entryRejection =
        isEntry && catchRejection(() => content.entries.push(convertEntryRow(table, row, format)));
      const rejection = weightRejection || entryRejection;
      if (rejection) content.skippedItems.push(describeRejection(row, rejection));
    },
  );
  return content;
}
