import { isAmbiguousDecimal } from '../../../platform/common/numbers';
import { KILOJOULES_PER_KCAL } from '../../nutrition/conversions';
import { readQuantity } from '../measures/quantities';
import { joinRanges, scanTokens, type TextRange } from '../text/tokens';
import sources from '../vocabulary/figurePatterns.json' with { type: 'json' };

/** In the order of «КБЖУ». */
const FIGURE_KEYS = ['kcal', 'protein', 'fat', 'carbs'] as const;
const LABEL_PATTERNS = [/^(k|cal|к|$)/, /^[pб]/, /^[fж]/, /^[cу]/];

const MIN_DICTATED_FIGURE = 10;

/** A run of stated nutrients: "200 cal, 20 g protein". */
export interface Figures extends TextRange {
  values: Partial<Record<(typeof FIGURE_KEYS)[number], number>>;
  basis: 'total' | 'each' | 'per100g';
}
type FigureReading = Pick<Figures, 'values' | 'end'>;

/** Compiles a source of `figurePatterns.json`, in which `{name}` stands for a fragment. */
export function compilePattern(source: string, flags = 'i'): RegExp {
  const fragments: Record<string, string> = sources.fragments;
  const expanded = source.replace(/\{([a-z]+)\}/gi, (_, name: string) => fragments[name] ?? '');
  return expanded === source ? new RegExp(source, flags) : compilePattern(expanded, flags);
}

/** Returns a function that matches `source` at an offset; its result is empty on a mismatch. */
function createReader(source: string): (text: string, offset: number) => (string | undefined)[] {
  const pattern = compilePattern(source, 'y');
  return (text, offset) => Object.assign(pattern, { lastIndex: offset }).exec(text) ?? [];
}

const FIGURE_START = compilePattern(sources.start, 'g');
const FIRST_READERS = sources.first.map(createReader);
/** The `later` forms are nutrients only after another figure: "3 белка" alone are egg whites. */
const LATER_READERS = [...FIRST_READERS, ...sources.later.map(createReader)];
const readSlashed = createReader(sources.slashed);
const readRangeStart = createReader(sources.rangeStart);
const readSeparator = createReader(sources.separator);
const readEachPrefix = createReader(sources.eachPrefix);
const readPer100gPrefix = createReader(sources.per100gPrefix);
const readBasis = createReader(sources.basis);

function parseNumber(text: string): number {
  return Number(text.replace(' ', '').replace(',', isAmbiguousDecimal(text) ? '' : '.'));
}

function readFigure(text: string, offset: number, readers = FIRST_READERS): FigureReading | null {
  const [slashed, ...numbers] = readSlashed(text, offset);
  const values: Figures['values'] = {};
  for (const [index, key] of FIGURE_KEYS.entries())
    if (numbers[index]) values[key] = parseNumber(numbers[index]);
  if (slashed) return { values, end: offset + slashed.length };
  const [range = '', minText] = readRangeStart(text, offset);
  const readings = readers.map((read) => read(text, offset + range.length));
  const [source, first = '', second = ''] = readings.find(([match]) => match) ?? [];
  const [number, label] = /^\d/.test(first) ? [first, second] : [second, first];
  const key = FIGURE_KEYS[LABEL_PATTERNS.findIndex((pattern) => pattern.test(label))] ?? 'kcal';
  const value = (parseNumber(minText ?? number) + parseNumber(number)) / 2;
  values[key] = value / (/^(kj|кдж)/.test(label) ? KILOJOULES_PER_KCAL : 1);
  return source ? { values, end: offset + range.length + source.length } : null;
}

/** Writes dictated numbers, such as "two hundred", in digits without changing offsets. */
function convertNumberWords(text: string): string {
  const tokens = scanTokens(text);
  let result = text;
  for (let index = 0; index < tokens.length; index += 1) {
    const reading = tokens[index]?.kind === 'word' && readQuantity(tokens, index);
    if (!reading || reading.value < MIN_DICTATED_FIGURE) continue;
    const { start, end } = joinRanges(tokens.slice(index, reading.endIndex));
    result = result.slice(0, start) + String(reading.value).padEnd(end - start) + result.slice(end);
    index = reading.endIndex - 1;
  }
  return result;
}

/** Finds the stated nutrients in `source`, in order. */
export function listFigures(source: string): Figures[] {
  // Only these ranges keep their length in lower case.
  const text = convertNumberWords(
    source.replace(/[A-ZА-ЯЁ]+/g, (letters) => letters.toLowerCase()),
  );
  const results: Figures[] = [];
  for (const { index: start } of text.matchAll(FIGURE_START)) {
    const isEach = readEachPrefix(text, start).length > 0;
    const figures: Figures = { start, end: start, values: {}, basis: isEach ? 'each' : 'total' };
    const [, per100gPrefix] = readPer100gPrefix(text, start);
    if (per100gPrefix)
      Object.assign(figures, { basis: 'per100g', start: start - per100gPrefix.length });
    let next = start >= (results.at(-1)?.end ?? 0) && readFigure(text, start);
    if (next) results.push(figures);
    while (next && !Object.keys(next.values).some((key) => key in figures.values)) {
      const [basis, per100g] = readBasis(text, next.end);
      if (basis !== undefined) figures.basis = per100g ? 'per100g' : 'each';
      figures.values = { ...figures.values, ...next.values };
      figures.end = next.end + (basis?.length ?? 0);
      const [separator = ''] = readSeparator(text, figures.end);
      next = readFigure(text, figures.end + separator.length, LATER_READERS);
    }
  }
  return results;
}
