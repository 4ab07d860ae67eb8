import { DETAIL_NUTRIENT_KEYS } from '../../../food/nutrition/nutrientRegistry';
import { visitTextChunks } from '../files/textChunks';
import { ImportError, type NamedFile } from '../importTypes';
import { enforceImportLimit, IMPORT_LIMITS } from '../limits';
import type { ProgressReporter } from '../progress';
import { parseChunk, parseRows, removeSpaceBeforeQuotes, type ParsedRow } from './csvRows';
import type { ColumnName } from './headers';
import { detectLayout, type ColumnOverrides, type TableLayout } from './layouts';
import { createRowAppender } from './nestedRows';
import type { TableRow } from './rowValues';

/** A row may end before these columns. */
const OPTIONAL_COLUMNS: ReadonlySet<ColumnName> = new Set(DETAIL_NUTRIENT_KEYS);

export interface Table extends TableLayout {
  rows: TableRow[];
}

function createCellSelector({
  columnIndexes,
  headers,
}: TableLayout): (parsedRow: ParsedRow, rowNumber: number) => TableRow {
  const columns = Object.entries(columnIndexes) as [ColumnName, number][];
  return ({ values, hasQuoteError }, rowNumber) => {
    const isMalformed = hasQuoteError || values.length > headers.length;
    const row: TableRow = { rowNumber, cells: {}, isMalformed };
    for (const [column, index] of columns) {
      const text = values[index]?.trim();
      if (text) row.cells[column] = text;
      else if (text === undefined && !OPTIONAL_COLUMNS.has(column)) row.isMalformed = true;
    }
    return row;
  };
}

/** Reads the non-empty rows below the header of a delimited text file. */
export async function readTable(
  file: NamedFile,
  reportProgress: ProgressReporter,
  overrides: ColumnOverrides = {},
): Promise<Table> {
  const layout = detectLayout(file, overrides);
  const { delimiter, headers, headerLineCount } = layout;
  const rows: TableRow[] = [];
  const selectCells = createCellSelector(layout);
  const appendRow = createRowAppender(layout, rows);
  let rowNumber = headerLineCount;
  let remainder: string | null = null;

  await visitTextChunks(file, reportProgress, (chunk, isLast) => {
    // A final CR stays, because the next chunk can start with its LF.
    let text = ((remainder ?? '') + chunk + (isLast ? '\n' : '')).replace(/\r\n|\r(?!$)/g, '\n');
    if (remainder === null) text = text.split('\n').slice(headerLineCount).join('\n');
    if (layout.hasSpaceAfterDelimiter) text = removeSpaceBeforeQuotes(text, delimiter);
    if (layout.isOutline) text = text.replace(/^( +)"(?=[^"\n]*"(?:[,;\t]|$))/gm, '"$1');
    const result = isLast
      ? { rows: parseRows(text, delimiter), remainder: '' }
      : parseChunk(text, delimiter);
    for (const row of result.rows) {
      rowNumber += 1;
      // Joined files repeat the header.
      if (row.values.some((value, index) => value.trim() && value.trim() !== headers[index]))
        appendRow(selectCells(row, rowNumber), row.values);
    }
    remainder = result.remainder;
    if (remainder.length > IMPORT_LIMITS.rowLength)
      throw new ImportError(
        'data_file_damaged',
        `row ${rowNumber + 1} does not end`,
        layout.source,
      );
    enforceImportLimit('rowCount', rowNumber - headerLineCount - 1);
  });
  return { ...layout, rows };
}
