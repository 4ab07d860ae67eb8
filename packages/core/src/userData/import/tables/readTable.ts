import Papa from 'papaparse';
import { decodePrefix, visitTextChunks } from '../files/textChunks';
import { ImportError, type NamedFile } from '../importTypes';
import { enforceImportLimit, IMPORT_LIMITS } from '../limits';
import type { ProgressReporter } from '../progress';
import { matchLayout, type ColumnName, type TableLayout } from './layouts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_COUNT = 30;

export interface TableRow {
  rowNumber: number;
  /** The trimmed, non-empty cells of the known columns. */
  cells: Partial<Record<ColumnName, string>>;
  /** The cells do not line up with the header. */
  isMalformed: boolean;
}

export interface Table extends TableLayout {
  delimiter: string;
  rows: TableRow[];
}

interface Header {
  layout: TableLayout;
  delimiter: string;
  cellCount: number;
  hasSpaceAfterDelimiter: boolean;
}

function findHeader(text: string): Header | null {
  for (const line of text.split(/\r\n?|\n/, MAX_HEADER_LINE_COUNT)) {
    for (const delimiter of DELIMITERS) {
      const hasSpaceAfterDelimiter = !new RegExp(`[${delimiter}]\\S`).test(line);
      const headerText = hasSpaceAfterDelimiter ? removeSpaceBeforeQuotes(line, delimiter) : line;
      const [cells = []] = Papa.parse<string[]>(headerText, { delimiter }).data;
      const layout = matchLayout(cells);
      if (layout) return { layout, delimiter, cellCount: cells.length, hasSpaceAfterDelimiter };
    }
  }
  return null;
}

/** Papa Parse recognizes an opening quote only directly after the delimiter. */
function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  return text.replaceAll(`${delimiter} "`, `${delimiter}"`);
}

interface ParsedRow {
  values: string[];
  hasQuoteError: boolean;
  endOffset: number;
}

function parseRows(text: string, delimiter: string): ParsedRow[] {
  const rows: ParsedRow[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) =>
      void rows.push({ values: data, hasQuoteError: errors.length > 0, endOffset: meta.cursor }),
  });
  return rows;
}

function selectCells(
  { layout, cellCount }: Header,
  { values, hasQuoteError }: ParsedRow,
  rowNumber: number,
): TableRow {
  const row: TableRow = {
    rowNumber,
    cells: {},
    isMalformed: hasQuoteError || values.length > cellCount,
  };
  layout.columnIndexes.forEach((index, column) => {
    const text = values[index]?.trim();
    if (text) row.cells[column] = text;
    else if (text === undefined) row.isMalformed = true;
  });
  return row;
}

function getHeader(file: NamedFile): Header {
  const prefix = decodePrefix(file);
  const header = findHeader(prefix);
  if (!header) {
    if (prefix.trim() === '') throw new ImportError('data_file_empty', `${file.name} is empty`);
    if (/^\uFFFD{2}.?\0/.test(prefix))
      throw new ImportError('data_file_encoding', `${file.name} is UTF-16`);
    throw new ImportError('data_file_unrecognized', `${file.name} has no known header row`);
  }
  const { source, kind, columnIndexes } = header.layout;
  if (kind !== 'weights' && !columnIndexes.has('kcal') && !columnIndexes.has('kilojoules'))
    throw new ImportError('missing_nutrient_columns', `${file.name} has no energy column`, source);
  return header;
}

/** Reads the non-empty rows below the header of a delimited text file. */
export async function readTable(file: NamedFile, reportProgress: ProgressReporter): Promise<Table> {
  const header = getHeader(file);
  const { layout, delimiter } = header;
  const rows: TableRow[] = [];
  let isBelowHeader = false;
  let rowNumber = 0;
  let incompleteRow = '';

  await visitTextChunks(file, reportProgress, (chunk, isLast) => {
    // A final CR stays, because the next chunk can start with its LF.
    let text = (incompleteRow + chunk + (isLast ? '\n' : '')).replace(/\r\n|\r(?!$)/g, '\n');
    if (header.hasSpaceAfterDelimiter) text = removeSpaceBeforeQuotes(text, delimiter);
    const parsedRows = parseRows(text, delimiter);
    if (!isLast) parsedRows.pop();
    incompleteRow = text.slice(parsedRows.at(-1)?.endOffset ?? 0);
    for (const row of parsedRows) {
      rowNumber += 1;
      // An unbalanced quote merges the rows below it into one cell.
      if (row.hasQuoteError && row.values.some((value) => value.trim().includes('\n')))
        throw new ImportError(
          'data_file_damaged',
          `row ${rowNumber} has an unbalanced quote`,
          layout.source,
        );
      if (!isBelowHeader) isBelowHeader = matchLayout(row.values) !== null;
      else if (row.values.some((value) => value.trim()))
        rows.push(selectCells(header, row, rowNumber));
    }
    if (incompleteRow.length > IMPORT_LIMITS.rowLength)
      throw new ImportError(
        'data_file_damaged',
        `row ${rowNumber + 1} does not end`,
        layout.source,
      );
    enforceImportLimit('rowCount', rowNumber - MAX_HEADER_LINE_COUNT);
  });
  return { ...layout, delimiter, rows };
}
