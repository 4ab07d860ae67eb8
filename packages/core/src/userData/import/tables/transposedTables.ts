import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import { visitTextChunks } from '../files/textChunks';
import type { NamedFile } from '../importTypes';
import type { ProgressReporter } from '../progress';
import { parseRows } from './csvRows';
import { isDateText } from './dateCells';

/** Such a table has a few rows, and is parsed in one task. */
const MAX_TRANSPOSED_BYTES = 128 * 1024;
const MAX_TRANSPOSED_ROW_COUNT = 100;

function isDateRow([label = '', ...cells]: readonly string[]): boolean {
  const dateCount = cells.filter((cell) => isDateText(cell.trim())).length;
  return !isDateText(label) && dateCount >= Math.max(2, cells.filter(Boolean).length / 2);
}

/** Returns `file` with its rows as columns, or null unless its dates run along a row. */
export async function transposeTable(
  file: NamedFile,
  delimiter: string,
  reportProgress: ProgressReporter,
): Promise<NamedFile | null> {
  if (file.bytes.length > MAX_TRANSPOSED_BYTES) return null;
  let text = '';
  await visitTextChunks(file, reportProgress, (chunk) => (text += chunk));
  const rows = parseRows(text.replace(/\r\n?/g, '\n'), delimiter)
    .map(({ values }) => values)
    .filter((values) => values.some(Boolean));
  const dateRow = rows.length > MAX_TRANSPOSED_ROW_COUNT ? undefined : rows.find(isDateRow);
  if (!dateRow) return null;
  const tableRows = rows.slice(rows.indexOf(dateRow));
  const columns = dateRow.map((_, index) => tableRows.map((row) => row[index] ?? ''));
  return { ...file, bytes: strToU8(`${Papa.unparse(columns, { delimiter })}\n`) };
}
