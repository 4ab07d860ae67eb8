import Papa from 'papaparse';
import type { Language } from '../../platform/common/language';

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
export const BYTE_ORDER_MARK = '\uFEFF';

/** What spreadsheets expect in the locale of each language. */
const CSV_DIALECTS: Record<Language, { delimiter: string; decimalMark: string }> = {
  en: { delimiter: ',', decimalMark: '.' },
  ru: { delimiter: ';', decimalMark: ',' },
};

const LEADING_FORMULA = /^(?=\s*[=+\-@＝＋－＠])/;
/** A spreadsheet that expects another delimiter starts a cell after that one, even inside quotes. */
const INNER_FORMULA = /[,;\t\r\n](?="*[=+\-@＝＋－＠])/g;

export type CsvCell = string | number | null;

/** Formats complete lines. An apostrophe precedes text that a spreadsheet would run as a formula. */
export function formatCsvRows(rows: readonly (readonly CsvCell[])[], language: Language): string {
  const { delimiter, decimalMark } = CSV_DIALECTS[language];
  const formatCell = (cell: CsvCell): string =>
    typeof cell === 'number'
      ? String(cell).replace('.', decimalMark)
      : (cell ?? '').replace(INNER_FORMULA, "$&'").replace(LEADING_FORMULA, "'");
  return `${Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    { delimiter },
  )}\r\n`;
}

/** Removes the apostrophes that `formatCsvRows` put before formulas. */
export function unescapeCsvText(text: string): string {
  return text.replace(/(^|[,;\t\r\n])'(?=[\s"]*[=+\-@＝＋－＠])/g, '$1');
}
