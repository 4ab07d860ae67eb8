import isDeepEqual from 'fast-deep-equal';
import { DETAIL_NUTRIENT_KEYS } from '../../../food/nutrition/nutrientRegistry';
import type { ColumnBlock } from './columnBlocks';
import type { ParsedRow } from './csvRows';
import { parseHeader, type ColumnName } from './headers';
import type { TableLayout } from './layouts';
import { createRowAppender } from './nestedRows';
import type { TableRow } from './rowValues';

/** A row may end before these columns. */
const OPTIONAL_COLUMNS: ReadonlySet<ColumnName> = new Set(DETAIL_NUTRIENT_KEYS);
const DATE_HEADER = /^\W*(\w+ )?(date|time)$|^(дата|время)/i;

/** `isUnterminated` is true for a last row without a line break, which may be cut off. */
type RowCollector = (parsedRow: ParsedRow, rowNumber: number, isUnterminated: boolean) => void;

function createShapeValidator({
  columnIndexes,
  headers,
  source,
}: TableLayout): (values: readonly string[], isUnterminated: boolean) => boolean {
  const columns = Object.entries(columnIndexes) as [ColumnName, number][];
  const lastIndex = Math.max(...Object.values(columnIndexes));
  const lastRequiredIndex = Math.max(
    ...columns.map(([column, index]) => (OPTIONAL_COLUMNS.has(column) ? 0 : index)),
  );
  const endsWithValue = [columnIndexes.weight, columnIndexes.kcal].includes(lastIndex);
  return (values, isUnterminated) => {
    // An unquoted delimiter in or before the value pushes digits into the next cell.
    if (values.length > headers.length)
      return endsWithValue && !/^\s*\d/.test(values[lastIndex + 1] ?? '');
    // One missing cell may have shifted the others; spreadsheets omit runs of trailing empty cells.
    const isTrimmed = source === 'csv' && !isUnterminated && values.length < headers.length - 1;
    return values.length > lastRequiredIndex || isTrimmed;
  };
}

/** Returns null for a data row; for a header row, whether it has the columns of `layout`. */
function compareHeaderRow(
  { columnIndexes, headers }: TableLayout,
  values: readonly string[],
): boolean | null {
  const isRepeated = values.every((value, index) =>
    (headers[index] ?? '').startsWith(value.trim().replaceAll('\n', ' ')),
  );
  if (isRepeated) return true;
  const isHeader =
    DATE_HEADER.test(values[columnIndexes.date ?? 0]?.trim() ?? '') &&
    values.filter((value) => value.trim()).length > 1 &&
    !values.some((value) => /^\s*\d/.test(value));
  if (!isHeader) return null;
  return Object.values(columnIndexes).every((index) =>
    isDeepEqual(parseHeader(values[index] ?? ''), parseHeader(headers[index] ?? '')),
  );
}

/** Returns a function that appends the data rows of one column block to `rows`. */
export function createRowCollector(
  tableLayout: TableLayout,
  { columnIndexes, mealName }: ColumnBlock,
  rows: TableRow[],
): RowCollector {
  const layout = { ...tableLayout, columnIndexes };
  const columns = Object.entries(columnIndexes) as [ColumnName, number][];
  const hasValidShape = createShapeValidator(layout);
  const appendRow = createRowAppender(layout, rows);
  let isInOtherTable = false;
  return ({ values, hasQuoteError }, rowNumber, isUnterminated) => {
    if (!values.some((value) => value.trim())) return;
    const isSameHeader = compareHeaderRow(layout, values);
    if (isSameHeader !== null) {
      isInOtherTable = !isSameHeader;
      return;
    }
    const row: TableRow = { rowNumber, cells: { meal: mealName } };
    for (const [column, index] of columns) {
      const text = values[index]?.trim();
      if (text) row.cells[column] = text;
    }
    if (hasQuoteError || !hasValidShape(values, isUnterminated)) row.skipReason = 'malformedRow';
    if (isInOtherTable) rows.push({ ...row, skipReason: 'otherTable' });
    else appendRow(row, values);
  };
}
