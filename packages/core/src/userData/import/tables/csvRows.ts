import Papa from 'papaparse';

export interface ParsedRow {
  values: string[];
  hasQuoteError: boolean;
}

/** Papa Parse recognizes an opening quote only directly after the delimiter. */
export function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  return text.replaceAll(`${delimiter} "`, `${delimiter}"`);
}

/** A line break in a short quoted cell, such as a wrapped header, becomes a space. */
export function splitIntoLines(text: string, maxLineCount: number): string[] {
  return text
    .replace(/(^|[,;\t|])"[^"]{0,200}"(?=[,;\t|]|$)/gm, (cell) => cell.replaceAll('\n', ' '))
    .split('\n', maxLineCount);
}

/** Quotes each cell that starts with a quote but does not end with one, such as `"Big" Egg`. */
function escapeStrayQuotes(text: string, delimiter: string, isComplete: boolean): string {
  const quotedText = '"[^"]*(?:""[^"]*)*';
  const quotedCell = `${quotedText}(?:" *(?=[${delimiter}\\n]|$)${isComplete ? '' : '|$'})`;
  return text.replace(
    new RegExp(`${quotedCell}|([^${delimiter}\\n]+)`, 'g'),
    (cell, plainCell?: string) =>
      plainCell?.startsWith('"') ? `"${cell.replaceAll('"', '""')}"` : cell,
  );
}

function runParser(text: string, delimiter: string): { rows: ParsedRow[]; lastRowText: string } {
  const rows: ParsedRow[] = [];
  const endOffsets: number[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      // A spreadsheet that expects another delimiter saves a line with quotes as one quoted cell.
      const [line = ''] = data;
      const isQuotedLine =
        data.length === 1 && (line.includes(`${delimiter}"`) || line.includes(`"${delimiter}`));
      const [values = data] = isQuotedLine ? Papa.parse<string[]>(line, { delimiter }).data : [];
      rows.push({ values, hasQuoteError: errors.length > 0 });
      endOffsets.push(meta.cursor);
    },
  });
  return { rows, lastRowText: text.slice(endOffsets.at(-2) ?? 0) };
}

function parseText(
  text: string,
  delimiter: string,
  isComplete: boolean,
): ReturnType<typeof runParser> {
  const result = runParser(text, delimiter);
  return result.rows.some(({ hasQuoteError }) => hasQuoteError)
    ? runParser(escapeStrayQuotes(text, delimiter, isComplete), delimiter)
    : result;
}

export function parseRows(text: string, delimiter: string): ParsedRow[] {
  return parseText(text, delimiter, true).rows;
}

/** Parses the rows that end in `text`; `remainder` is the text to prepend to the next chunk. */
export function parseChunk(
  text: string,
  delimiter: string,
): { rows: ParsedRow[]; remainder: string } {
  const endOffset = text.lastIndexOf('\n') + 1;
  const { rows, lastRowText } = parseText(text.slice(0, endOffset), delimiter, false);
  return { rows: rows.slice(0, -1), remainder: lastRowText + text.slice(endOffset) };
}
