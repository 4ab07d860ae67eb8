export type DecimalMark = '.' | ',';

const MAX_CELL_LENGTH = 200;
const NUMBER_WITH_SUFFIX =
  /^(?:[~≈] ?)?([-+]?[.,]?\d(?:[\d.,]|[ '’](?=\d{3}(?!\d)))*(?:e[-+]?\d+)?) ?(.*)$/;
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^[-+]?(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d*)?(e[-+]?\d+)?$/,
  ',': /^[-+]?(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?(e[-+]?\d+)?$/,
};

/** A number and the text after it. The value is null for a decimal mark that the text rules out. */
export interface NumberCell {
  values: Record<DecimalMark, number | null>;
  /** In lower case. */
  suffix: string;
}

function parseWithMark(text: string, mark: DecimalMark): number | null {
  if (!NUMBER_PATTERNS[mark].test(text)) return null;
  return Number(text.replace(mark === '.' ? /[, '’]/g : /[. '’]/g, '').replace(',', '.'));
}

export function parseNumberCell(text: string): NumberCell | null {
  if (text.length > MAX_CELL_LENGTH) return null;
  const asciiText = /[^ -~]/.test(text) ? text.normalize('NFKC').replace('−', '-') : text;
  const [, numberText, suffix = ''] = NUMBER_WITH_SUFFIX.exec(asciiText.toLowerCase()) ?? [];
  if (numberText === undefined) return null;
  const values = { '.': parseWithMark(numberText, '.'), ',': parseWithMark(numberText, ',') };
  return values['.'] === null && values[','] === null ? null : { values, suffix };
}

/** Returns the decimal mark that `text` proves: `12,5` proves the comma, and `1,250` neither. */
export function detectDecimalMark(text: string): DecimalMark | null {
  const values = /[.,]/.test(text) ? parseNumberCell(text)?.values : undefined;
  if (values?.['.'] === null) return ',';
  return values?.[','] === null ? '.' : null;
}

/** Returns null when `cell` has two readings and `mark` is unknown. */
export function resolveNumber({ values }: NumberCell, mark: DecimalMark | null): number | null {
  if (values['.'] === null || values[','] === null || values['.'] === values[','])
    return values['.'] ?? values[','];
  return mark && values[mark];
}

/** Reads `text` before the decimal mark is known, so `1,250` is 1250. Gives NaN for other text. */
export function estimateNumber(text: string): number {
  const cell = parseNumberCell(text);
  return (cell && resolveNumber(cell, '.')) ?? NaN;
}
