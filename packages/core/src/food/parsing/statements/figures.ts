import { isAmbiguousDecimal } from '../../../platform/common/numbers';
import { KILOJOULES_PER_KCAL } from '../../nutrition/conversions';
import { MACRO_KEYS } from '../../nutrition/nutrients';
import type { TextRange } from '../text/tokens';

type MacroKey = (typeof MACRO_KEYS)[number];

/** A run of stated nutrients: "200 cal, 20 g protein". */
export interface Figures extends TextRange {
  values: Partial<Record<MacroKey | 'kcal', number>>;
  basis: 'total' | 'each' | 'per100g';
}

const NUMBER = String.raw`(\d{1,5}(?:[.,]\d{1,3})?)(?!\d)`;
const END = '(?![a-zа-яё])';
const GRAMS = '(?:g|gr|grams?|г|гр|грамм[а-я]*)\\.?';
const ENERGY = `(k?cals?|(?:kilo)?calories?|kj|к?кал|(?:кило)?калори[а-я]+|кдж)${END}`;
const MACRO = `(protein|fats?|carbs?|carbohydrates?|бел(?:ок|ка|ки|ков)|жир(?:а|ы|ов)?|угл(?:ей|и|евод[а-я]*))${END}`;
const MACRO_LETTER = `([pfcбжу])${END}`;
const KEY_PATTERNS: [keyof Figures['values'], RegExp][] = [
  ['kcal', /^(k|cal|к)/],
  ['protein', /^[pб]/],
  ['fat', /^[fж]/],
  ['carbs', /^[cу]/],
];

const FIGURE_START =
  /(?<![a-zа-яё\d]|\d[.,/])(?:\d|cal|kcal|protein|fat|carb|к?бжу|ккал|калор|бел|жир|угл)/g;
const RANGE_START = new RegExp(`(\\d{2,4})[-–](?=\\d{2,4} *${ENERGY})`, 'y');
const MULTIPLIER = / *[x×х*] ?\d/y;
const SEPARATOR = /[ ,;/|(]*(?:(?:and|with|и) )?/y;
const SLASHED_FIGURES = new RegExp(
  `к?бжу:? *(?:${NUMBER}[/ -]+)?${NUMBER}[/ -]+${NUMBER}[/ -]+${NUMBER}`,
  'y',
);
/** Before any other word a macro starts a food's name: "30 g protein powder", "20 g fat free milk". */
const FOOD_SUFFIX = `(?![ -](?!(?:and|with|for|in|each|per|total|shake|bar|и|на|в|с)${END}|fat|carb|k?cal|жир|угл)[a-zа-яё])`;
/** A number that ends its clause is energy after these: "dinner 850", "the label said 420". */
const ENERGY_INTRODUCTION =
  '(?:(?:^|[,.;\\n] ?)(?:breakfast|lunch|dinner|snack|завтрак|обед|ужин|перекус|первое|второе):?|said|says) ';
const NUMBER_FIRST = [
  `(?<=${ENERGY_INTRODUCTION})(\\d{3,4})(?=$|[;)\\n]|[,.](?!\\d))`,
  `${NUMBER}[ -]*${ENERGY}`,
  `${NUMBER} *${GRAMS} *(?:of )?${MACRO}${FOOD_SUFFIX}`,
];
const LABEL_FIRST = [
  `${ENERGY} *(?:[:=-]|на)? *${NUMBER}`,
  `${MACRO} *[:=] *${NUMBER}(?: *${GRAMS}${END})?`,
];
const FIRST_PATTERNS = [...NUMBER_FIRST, ...LABEL_FIRST].map((source) => new RegExp(source, 'y'));
/** These forms are nutrients only after another figure: "3 белка" alone are egg whites. */
const LATER_PATTERNS = [
  `${NUMBER} *${MACRO}`,
  `${MACRO}[ -]*${NUMBER}(?: *${GRAMS}${END})?`,
  `${NUMBER}g? ?${MACRO_LETTER}`,
  `${MACRO_LETTER}[ :]*${NUMBER}(?:${GRAMS}${END})?`,
].map((source) => new RegExp(source, 'y'));
const BASIS = new RegExp(
  ` *(?:((?:per|/|in|на|в) *100 *(?:${GRAMS}|ml|мл)?)|each|apiece|per [a-z]+|кажд[а-я]+|за штуку)${END}`,
  'y',
);

function matchAt(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

function parseNumber(text: string): number {
  return Number(text.replace(',', isAmbiguousDecimal(text) ? '' : '.'));
}

function readFigure(
  text: string,
  offset: number,
  patterns: readonly RegExp[],
): Pick<Figures, 'values' | 'end'> | null {
  const slashed = matchAt(SLASHED_FIGURES, text, offset);
  if (slashed) {
    const entries = (['kcal', 'protein', 'fat', 'carbs'] as const).flatMap((key, index) => {
      const number = slashed[index + 1];
      return number ? [[key, parseNumber(number)] as const] : [];
    });
    return { values: Object.fromEntries(entries), end: offset + slashed[0].length };
  }
  const [rangeStart, minText = ''] = matchAt(RANGE_START, text, offset) ?? [];
  const upperBound = rangeStart ? readFigure(text, offset + rangeStart.length, patterns) : null;
  if (upperBound?.values.kcal)
    return { ...upperBound, values: { kcal: (parseNumber(minText) + upperBound.values.kcal) / 2 } };
  for (const pattern of patterns) {
    const [source, first = '', second = ''] = matchAt(pattern, text, offset) ?? [];
    if (!source) continue;
    const [number, label] = /^\d/.test(first) ? [first, second] : [second, first];
    const key = KEY_PATTERNS.find(([, keyPattern]) => keyPattern.test(label))?.[0] ?? 'kcal';
    const value = parseNumber(number) / (/^(kj|кдж)/.test(label) ? KILOJOULES_PER_KCAL : 1);
    return { values: { [key]: value }, end: offset + source.length };
  }
  return null;
}

/** Finds the stated nutrients in `source`, in order. */
export function listFigures(source: string): Figures[] {
  // Only these ranges keep their length in lower case.
  const text = source.replace(/[A-ZА-ЯЁ]+/g, (letters) => letters.toLowerCase());
  const results: Figures[] = [];
  for (const { index: start } of text.matchAll(FIGURE_START)) {
    const first =
      start >= (results[results.length - 1]?.end ?? 0) && readFigure(text, start, FIRST_PATTERNS);
    if (!first) continue;
    let { values, end } = first;
    let basis: Figures['basis'] = text.endsWith(' по ', start) ? 'each' : 'total';
    for (let count = 0; count <= MACRO_KEYS.length; count += 1) {
      const basisMatch = matchAt(BASIS, text, end);
      if (basisMatch) basis = basisMatch[1] ? 'per100g' : 'each';
      end += basisMatch?.[0].length ?? 0;
      const nextOffset = end + (matchAt(SEPARATOR, text, end)?.[0].length ?? 0);
      const next = readFigure(text, nextOffset, [...FIRST_PATTERNS, ...LATER_PATTERNS]);
      if (!next || Object.keys(next.values).some((key) => key in values)) break;
      values = { ...values, ...next.values };
      end = next.end;
    }
    if (basis === 'total' && matchAt(MULTIPLIER, text, end)) basis = 'each';
    // In "30 g protein shake" the macro is also a word of the food's name.
    if (/^protein (shake|bar)/.test(text.slice(end - 'protein'.length))) end -= 'protein'.length;
    results.push({ start, end, values, basis });
  }
  return results;
}
