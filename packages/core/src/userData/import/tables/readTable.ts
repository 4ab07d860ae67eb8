import { sumBy } from '../../../platform/common/numbers';
import { visitTextChunks } from '../files/textChunks';
import { ImportError, type NamedFile } from '../importTypes';
import { enforceImportLimit, IMPORT_LIMITS } from '../limits';
import type { ProgressReporter } from '../progress';
import { parseChunk, parseRows, removeSpaceBeforeQuotes, splitIntoLines } from './csvRows';
import {
  detectLayout,
  UnassignedColumnsError,
  type ColumnOverrides,
  type TableLayout,
} from './layouts';
import { createRowCollector } from './rowCollector';
import type { TableRow } from './rowValues';
import { transposeTable } from './transposedTables';

export interface Table extends TableLayout {
  rows: TableRow[];
}

async function readRows(
  file: NamedFile,
  reportProgress: ProgressReporter,
  overrides: ColumnOverrides,
): Promise<Table> {
  const layout = detectLayout(file, overrides);
  const { delimiter, headerLineCount } = layout;
  const rows: TableRow[] = [];
  const collectors = layout.blocks.map((block) => createRowCollector(layout, block, rows));
  let rowNumber = headerLineCount;
  let remainder: string | null = null;

  await visitTextChunks(file, reportProgress, (chunk, isLast) => {
    // A final CR stays, because the next chunk can start with its LF.
    let text = ((remainder ?? '') + chunk + (isLast ? '\n' : '')).replace(/\r\n|\r(?!$)/g, '\n');
    if (remainder === null)
      text = text.slice(sumBy(splitIntoLines(text, headerLineCount), ({ length }) => length + 1));
    if (layout.hasSpaceAfterDelimiter) text = removeSpaceBeforeQuotes(text, delimiter);
    if (layout.isOutline) text = text.replace(/^( +)"(?=[^"\n]*"(?:[,;\t]|$))/gm, '"$1');
    const result = isLast
      ? { rows: parseRows(text, delimiter), remainder: '' }
      : parseChunk(text, delimiter);
    // The appended line break makes the last row empty.
    const unterminatedRow = isLast && !/[\r\n]$/.test(chunk) ? result.rows.at(-2) : undefined;
    for (const row of result.rows) {
      rowNumber += 1;
      for (const collectRow of collectors) collectRow(row, rowNumber, row === unterminatedRow);
    }
    remainder = result.remainder;
    if (remainder.length > IMPORT_LIMITS.rowLength)
      throw new ImportError(
        'data_file_damaged',
        `row ${rowNumber + 1} does not end`,
        layout.source,
      );
    // The file's final line break and the appended one each add an empty row.
    enforceImportLimit('rowCount', rowNumber - headerLineCount - 2);
  });
  return { ...layout, rows };
}

/** Returns the delimiter of a table whose columns are not recognized, or else null. */
function findUnassignedDelimiter(file: NamedFile): string | null {
  try {
    detectLayout(file, {});
    return null;
  } catch (error) {
    if (error instanceof UnassignedColumnsError) return error.table.delimiter;
    throw error;
  }
}

/** Reads the non-empty rows below the header of a delimited text file. */
export async function readTable(
  file: NamedFile,
  reportProgress: ProgressReporter,
  overrides: ColumnOverrides = {},
): Promise<Table> {
  const delimiter = findUnassignedDelimiter(file);
  const transposedFile = delimiter && (await transposeTable(file, delimiter, reportProgress));
  return readRows(transposedFile || file, reportProgress, overrides);
}
