import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { StartupError } from '../../../../settings';
import {
  MAX_RECORD_LENGTH,
  readLines,
  readTextChunks,
  type ReadProgressListener,
  type SourceFile,
} from './sourceFile';

const DELIMITERS = ['\t', ',', ';'];
const MAX_HEADER_LINE_NUMBER = 20;

export type TableRow = Record<string, string | undefined>;

export interface TableColumns {
  required: readonly string[];
  optional: readonly string[];
}

interface TableHeader {
  delimiter: string;
  names: string[];
  lineNumber: number;
}

function unquoteCell(cell: string): string {
  if (cell.length < 2 || !cell.startsWith('"') || !cell.endsWith('"')) return cell;
  const content = cell.slice(1, -1);
  return content.replaceAll('""', '').includes('"') ? cell : content.replaceAll('""', '"');
}

function normalizeColumnName(name: string): string {
  return unquoteCell(name.trim()).trim().toLowerCase().replace(/[ -]/g, '_');
}

/** Spreadsheets that write semicolons and decimal commas also write 1250 as "1.250". */
function createNumberFormatCheck(file: SourceFile): (row: TableRow) => void {
  let commaValue: string | undefined;
  let periodValue: string | undefined;
  return (row) => {
    const cells = Object.values(row);
    commaValue ??= cells.find((cell = '') => /^\d+,\d+$/.test(cell));
    periodValue ??= cells.find((cell = '') => /^[1-9]\d{0,2}(\.\d{3})+$/.test(cell));
    if (commaValue && periodValue)
      throw new StartupError(
        `${file.path} has the decimal comma in "${commaValue}", so "${periodValue}" is ambiguous. ` +
          'Save it without thousands separators.',
      );
  };
}

async function findHeader(file: SourceFile, required: readonly string[]): Promise<TableHeader> {
  let lineNumber = 0;
  for await (const line of readLines(file)) {
    if (++lineNumber > MAX_HEADER_LINE_NUMBER || line.includes('\r')) break;
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(normalizeColumnName);
      if (required.every((name) => names.includes(name))) return { delimiter, names, lineNumber };
    }
  }
  throw new StartupError(
    `${file.path} has no header with the columns ${required.join(', ')}. ` +
      'Expected UTF-8 text, plain or gzipped, with LF or CRLF line ends and tabs, commas or semicolons.',
  );
}

/** Tab-separated exports leave quotes unbalanced, so a quote never spans a tab or a line. */
async function* readTabSeparatedCells(
  file: SourceFile,
  header: TableHeader,
  onProgress: ReadProgressListener,
): AsyncGenerator<string[]> {
  let lineNumber = 0;
  for await (const line of readLines(file, onProgress)) {
    if (++lineNumber > header.lineNumber) yield line.split('\t').map(unquoteCell);
  }
}

function readCells(
  file: SourceFile,
  header: TableHeader,
  onProgress: ReadProgressListener,
): AsyncIterable<string[]> {
  if (header.delimiter === '\t') return readTabSeparatedCells(file, header, onProgress);
  const parser = parse({
    bom: true,
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n'],
    from_line: header.lineNumber + 1,
    max_record_size: MAX_RECORD_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  // `pipeline` destroys `parser` with any error, which its reader then receives.
  return pipeline(readTextChunks(file, onProgress), parser, () => undefined);
}

/** Streams the `columns` of each non-empty row; null is a row that does not fit the header. */
export async function* readTableRows(
  file: SourceFile,
  columns: TableColumns,
  onProgress: ReadProgressListener,
): AsyncGenerator<TableRow | null> {
  const header = await findHeader(file, columns.required);
  const columnCount = header.names.findLastIndex(Boolean) + 1;
  const selectedColumns = [...columns.required, ...columns.optional]
    .map((name) => ({ name, index: header.names.indexOf(normalizeColumnName(name)) }))
    .filter(({ index }) => index >= 0);
  const checkNumberFormat = createNumberFormatCheck(file);
  try {
    for await (const cells of readCells(file, header, onProgress)) {
      if (cells.every((cell) => cell.trim() === '')) continue;
      if (cells.length < columnCount || cells.slice(columnCount).some(Boolean)) {
        yield null;
        continue;
      }
      const row: TableRow = {};
      for (const { name, index } of selectedColumns) row[name] = cells[index]?.trim();
      if (header.delimiter === ';') checkNumberFormat(row);
      yield row;
    }
  } catch (error) {
    throw error instanceof CsvError ? new StartupError(`${file.path}: ${error.message}`) : error;
  }
}
