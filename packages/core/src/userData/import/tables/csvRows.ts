import Papa from 'papaparse';

export interface ParsedRow {
  values: string[];
  hasQuoteError: boolean;
}

/** Papa Parse recognizes an opening quote only directly after the delimiter. */
export function removeSpaceBeforeQuotes(text: string, delimiter: string): string {
  return text.replaceAll(`${delimiter} "`, `${delimiter}"`);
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
      rows.push({ values: data, hasQuoteError: errors.length > 0 });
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
