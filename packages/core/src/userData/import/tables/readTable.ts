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
  type TableColumns,
  type TableLayout,
} from './layouts';
import { createRowCollector } from './rowCollector';
import type { TableRow } from './rowValues';
import { transposeTable } from './transposedTables';
import type { GuessedColumn } from './uncertainty';

export interface Table extends TableLayout {
  rows: TableRow[];
}

export interface ColumnQuestions {
  /** Resolves to true if `column` holds body weight or energy eaten, and to false to leave it out. */
  confirmColumn(table: TableColumns, column: GuessedColumn): Promise<boolean>;
}

async function readRows(
  file: NamedFile,
  layout: TableLayout,
  reportProgress: ProgressReporter,
): Promise<Table> {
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

/** Returns the layout and the file that it describes, which is transposed if its dates run along a row. */
async function findLayout(
  file: NamedFile,
  reportProgress: ProgressReporter,
  overrides?: ColumnOverrides,
): Promise<[NamedFile, TableLayout]> {
  let transposedFile: NamedFile | null = null;
  try {
    // The indexes in `overrides` may refer to the transposed file, so the orientation comes first.
    const layout = detectLayout(file, {});
    if (!overrides) return [file, layout];
  } catch (error) {
    if (!(error instanceof UnassignedColumnsError)) throw error;
    transposedFile = await transposeTable(file, error.table.delimiter, reportProgress);
    if (!transposedFile && !overrides) throw error;
  }
  return [transposedFile ?? file, detectLayout(transposedFile ?? file, overrides ?? {})];
}

/** Reads the non-empty rows below the header of a delimited text file. */
export async function readTable(
  file: NamedFile,
  questions: ColumnQuestions,
  reportProgress: ProgressReporter,
  overrides?: ColumnOverrides,
): Promise<Table> {
  const [tableFile, layout] = await findLayout(file, reportProgress, overrides);
  const exclusions: ColumnOverrides = {};
  for (const column of layout.guessedColumns)
    if (!(await questions.confirmColumn(layout, column))) exclusions[column] = null;
  const hasExclusions = Object.keys(exclusions).length > 0;
  return readRows(
    tableFile,
    hasExclusions ? detectLayout(tableFile, exclusions) : layout,
    reportProgress,
  );
}
