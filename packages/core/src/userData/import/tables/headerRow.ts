import { detectSetLayout } from '../workouts/setColumns';
import { parseRows, removeSpaceBeforeQuotes } from './csvRows';
import { isDateText } from './dateCells';
import { detectColumns } from './detectColumns';
import { parseHeader } from './headers';
import { hasRequiredColumns, sampleColumns, type ColumnIndexes } from './sampledColumns';

/** The comma is last because it also occurs in the numbers of other dialects. */
const DELIMITERS = ['\t', ';', '|', ','];
export const MAX_HEADER_LINE_COUNT = 100;
const MAX_COLUMN_COUNT = 500;

export function splitLine(line: string, delimiter: string): string[] {
  if (!line.includes(delimiter)) return [];
  const [row] = parseRows(removeSpaceBeforeQuotes(line, delimiter), delimiter);
  return row?.values.slice(0, MAX_COLUMN_COUNT).map((value) => value.trim()) ?? [];
}

export interface HeaderRow {
  headers: string[];
  delimiter: string;
  /** The number of lines above the first data row. */
  headerLineCount: number;
}

/**
 * Joins the headers with `nextLine` if that is a second header row: it has no values, and lists
 * units or subdivides a merged cell, which a spreadsheet saves with empty cells after it.
 */
function mergeSubheaderRow(row: HeaderRow, nextLine = ''): HeaderRow {
  const cells = splitLine(nextLine, row.delimiter);
  const hasUnit = cells.map(parseHeader).some(({ label, unit }) => unit && !label);
  const hasMergedCell =
    !cells[row.headers.findIndex(Boolean)] &&
    cells.some((cell, index) => cell && cells[index - 1] && row.headers[index] === '');
  const isTitle = row.headers.filter(Boolean).length < 2;
  if (isTitle || !(hasUnit || hasMergedCell) || cells.some((cell) => /\d/.test(cell))) return row;
  let parentHeader = '';
  const headers = row.headers.map((header, index) => {
    parentHeader = header || (cells[index] ? parentHeader : '');
    const { label, unit } = parseHeader(cells[index] ?? '');
    const isRepeatedUnit = !label && unit === parseHeader(parentHeader).unit;
    return isRepeatedUnit ? parentHeader : `${parentHeader} ${cells[index] ?? ''}`.trim();
  });
  return { ...row, headers, headerLineCount: row.headerLineCount + 1 };
}

/** Prefers a row with date and value headers, then with either, then the row above the first date. */
export function findHeaderRow(lines: readonly string[], fileName: string): HeaderRow | undefined {
  const detectIndexes = ({ headers }: HeaderRow): ColumnIndexes =>
    detectColumns(sampleColumns(headers, []), fileName).indexes;
  let partialRow: HeaderRow | undefined;
  let unknownRow: HeaderRow | undefined;
  for (const [index, line] of lines.slice(0, MAX_HEADER_LINE_COUNT).entries()) {
    for (const delimiter of DELIMITERS) {
      const headers = splitLine(line, delimiter);
      if (headers.length < 2) continue;
      if (headers.some(isDateText)) {
        const previousCells = splitLine(lines[index - 1] ?? '', delimiter);
        const length = Math.max(headers.length, previousCells.length);
        const unknownHeaders = Array.from(
          { length },
          (_, cellIndex) => previousCells[cellIndex] ?? '',
        );
        unknownRow ??= { headers: unknownHeaders, delimiter, headerLineCount: index };
        continue;
      }
      // A label with numbers under a row of dates is data of a transposed table.
      if (headers.slice(1).every((cell) => /^[\d.,]*$/.test(cell)) && unknownRow) continue;
      const singleRow = { headers, delimiter, headerLineCount: index + 1 };
      if (detectSetLayout(headers)) return singleRow;
      const { date, weight, kcal } = detectIndexes(singleRow);
      const row = date === undefined ? singleRow : mergeSubheaderRow(singleRow, lines[index + 1]);
      if (date !== undefined && hasRequiredColumns(detectIndexes(row))) return row;
      if ((date ?? weight ?? kcal) !== undefined) partialRow ??= row;
    }
  }
  return partialRow ?? unknownRow;
}
