import { detectSetLayout } from '../workouts/setColumns';
import { parseRows, removeSpaceBeforeQuotes } from './csvRows';
import { isDateText } from './dateCells';
import { detectColumns } from './detectColumns';
import { parseHeader } from './headers';
import { hasRequiredColumns, sampleColumns } from './sampledColumns';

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

/** Adds to the headers the units that `nextLine` lists under them, if it is such a row. */
function mergeUnitRow(row: HeaderRow, nextLine = ''): HeaderRow {
  const cells = splitLine(nextLine, row.delimiter);
  const units = cells
    .map(parseHeader)
    .map(({ label, unit }, index) => (unit && !label ? cells[index] : ''));
  if (!units.some(Boolean) || cells.some((cell) => /\d/.test(cell))) return row;
  const headers = row.headers.map((header, index) => `${header} ${units[index] ?? ''}`.trim());
  return { ...row, headers, headerLineCount: row.headerLineCount + 1 };
}

/** Prefers a row with date and value headers, then with either, then the row above the first date. */
export function findHeaderRow(lines: readonly string[], fileName: string): HeaderRow | undefined {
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
      const { date, time, weight, kcal } = detectColumns(
        sampleColumns(headers, []),
        fileName,
      ).indexes;
      const row = { headers, delimiter, headerLineCount: index + 1 };
      if (hasRequiredColumns({ date: date ?? time, weight, kcal }) || detectSetLayout(headers))
        return mergeUnitRow(row, lines[index + 1]);
      if ((date ?? weight ?? kcal) !== undefined) partialRow ??= row;
    }
  }
  return partialRow ?? unknownRow;
}
