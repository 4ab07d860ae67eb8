import {
  deskewBoxes,
  groupIntoRows,
  type TextBox,
  type TextLine,
} from '../../platform/ocr/textLine';
import { findTerms, type Term } from './labelTerms';

/** Each pattern includes the Latin recognizer's rendering of the Cyrillic symbol. */
const UNIT_PATTERNS = {
  percent: /^%/,
  kcal: /^(?:k?ca[l1i](?!c)|kc|[kк]{1,2}[aа][лnj]|[kк]{2}[aа])/i,
  kj: /^(?:k[j)\]]|к[дл]ж?|k[a-z]{0,2}[kx]|k[il]?(?![a-z]))/i,
  mcg: /^(?:mcg|[uµμ]g|мкг)/i,
  mg: /^(?:m[gqr9]|мг)/i,
  ml: /^(?:m[l1inj]|мл)/i,
  g: /^(?:[gг]|[qrт](?![a-zа-я]{2}))/i,
};
const NUMBER_PATTERN = new RegExp(
  [
    /[1-3] \d{3}(?= ?[kк][jд])/,
    // The recognizer joins the cells of narrow columns: "59.641.7" is 59.6 and 41.7.
    /\d+[.,]\d\d(?=\d+[.,]\d\d(?![\d.,]))/,
    /\d+[.,]\d(?=\d+[.,]\d)/,
    /\d+(?:[.,]\d+|[.,] \d(?= ?[gгr]|$))?/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'gi',
);
const ROW_NUMBER_PATTERN = /^\d{1,2}[.)] ?(?=\p{L}{3})/u;
const UPPER_BOUND_PATTERN = /(?:<|less ?than) ?$/i;
const MISREADINGS: readonly [RegExp, string][] = [
  [/\([9o0q]\)/gi, '(g)'],
  [
    /(?<!\p{L})[oо](?=[.,]\d|\d| ?(?:m?[gг]|kcal|kj)|$)|(?<=\d[.,]?[oо]?)[oо](?![a-fh-lnp-qs-zа-вд-нп-я])/giu,
    '0',
  ],
  [/(?<=\d)[oо](?=0)/gi, '0'],
  [/(?<![\p{L}\d])[Il](?=[.,]?\d|m?g\b)|(?<=\d[.,])[Il]/gu, '1'],
  [/(?<=\d[.,]\d+ |#, ?)9$/g, 'g'],
  [/(?<=\d)[:·'](?=\d)/g, '.'],
];
const HEADING_TERMS: readonly Term[] = [
  'servingSize',
  'servingCount',
  'perServing',
  'netWeight',
  'negligible',
  'reference',
];
/** The first name of each pair absorbs the second when they are adjacent: "trans fat" is not fat. */
const COMPOUND_NAMES: readonly [Term, Term][] = [
  ['saturatedFat', 'fat'],
  ['saturatedFat', 'fattyAcids'],
  ['other', 'fat'],
  ['other', 'fattyAcids'],
  ['other', 'sugar'],
  ['other', 'fiber'],
  ['other', 'energy'],
];

export type Unit = keyof typeof UNIT_PATTERNS;

interface BaseToken extends TextBox {
  line: TextLine;
  /** Printed after a number, or after a name as in "Sodium (mg)". */
  unit: Unit | null;
  /** The text between this token and the next one of its line. */
  suffix: string;
}
export interface TermToken extends BaseToken {
  term: Term;
}
export interface NumberToken extends BaseToken {
  /** With a period as the decimal separator. */
  digits: string;
  /** Printed as "<0.5" or "less than 1". */
  isUpperBound: boolean;
}
export type Token = TermToken | NumberToken;

export function isTermToken(token: Token): token is TermToken {
  return 'term' in token;
}

export function isNumberToken(token: Token): token is NumberToken {
  return 'digits' in token;
}

export function isNutrientName(token: Token): token is TermToken {
  return isTermToken(token) && !HEADING_TERMS.includes(token.term);
}

function parseUnit(suffix: string): Unit | null {
  const units = Object.keys(UNIT_PATTERNS) as Unit[];
  return units.find((unit) => UNIT_PATTERNS[unit].test(suffix.trimStart())) ?? null;
}

function tokenizeLine(line: TextLine): Token[] {
  const sourceText = line.text
    .replace(ROW_NUMBER_PATTERN, '')
    .replace(/\b(?:traces?|nil|blq|bdl|nd|absent)\b(?! of)|следы$/gi, '0g');
  // A cell that holds only a unit of energy names its row or column.
  const isEnergyHeading = /^\(?(?:kcal|kj|ккал|кдж|kka[nj]i?)\)?$/i.test(sourceText);
  const terms = isEnergyHeading
    ? [{ term: 'energy' as const, start: 0, end: 0 }]
    : findTerms(sourceText);
  const maskedText = terms.reduce(
    (text, { start, end }) => text.slice(0, start) + '#'.repeat(end - start) + text.slice(end),
    sourceText,
  );
  const text = MISREADINGS.reduce(
    (result, [pattern, digit]) => result.replace(pattern, digit),
    maskedText,
  );
  const numbers = [...text.matchAll(NUMBER_PATTERN)].map(({ 0: digits, index }) => ({
    digits: digits.replace(',', '.').replace(' ', ''),
    isUpperBound: UPPER_BOUND_PATTERN.test(text.slice(0, index)),
    start: index,
    end: index + digits.length,
  }));
  const spans = [...terms.filter(({ term }) => term !== 'qualifier'), ...numbers].sort(
    (first, second) => first.start - second.start,
  );
  return spans.map(({ start, end, ...content }, index) => {
    const suffix = text.slice(end, spans[index + 1]?.start);
    const unit = parseUnit('term' in content ? suffix.replace(/^\p{L}*[ ,([]+/u, '') : suffix);
    const unitLength =
      unit && ('digits' in content || isEnergyHeading)
        ? (/^[ (]?[\p{L}%]{1,4}/u.exec(suffix)?.[0].length ?? 0)
        : 0;
    const offset = ((start + end + unitLength) / 2 / text.length - 0.5) * line.width;
    return {
      ...content,
      line,
      unit,
      suffix,
      x: line.x + offset * Math.cos(line.angle),
      y: line.y + offset * Math.sin(line.angle),
      width: ((end + unitLength - start) / text.length) * line.width,
      height: line.height,
      angle: line.angle,
    };
  });
}

function isAbsorbed(token: Token, neighbor: Token | undefined): boolean {
  if (!neighbor || !isTermToken(token) || !isTermToken(neighbor)) return false;
  const gap = Math.abs(token.x - neighbor.x) - (token.width + neighbor.width) / 2;
  return (
    gap < 1.5 * token.height &&
    COMPOUND_NAMES.some(([outer, inner]) => outer === neighbor.term && inner === token.term)
  );
}

/** The names in "negligible amounts of fat and protein" have no figures. */
function removeNegligibleNames(tokens: readonly Token[]): Token[] {
  let isNegligible = false;
  return tokens.filter((token) => {
    isNegligible = isTermToken(token) && (isNegligible || token.term === 'negligible');
    return !isNegligible;
  });
}

export interface LabelLayout {
  lines: TextLine[];
  /** In reading order. */
  tokens: Token[];
}

export function tokenizeLabel(recognizedLines: readonly TextLine[]): LabelLayout {
  const rows = groupIntoRows(deskewBoxes(recognizedLines.filter(({ text }) => text)));
  const tokens = rows.flatMap((row) =>
    row
      .flatMap(tokenizeLine)
      .filter(
        (token, index, all) =>
          !isAbsorbed(token, all[index - 1]) && !isAbsorbed(token, all[index + 1]),
      ),
  );
  // "Saturated fatty acids" often wraps, with its value on the second line.
  tokens.filter(isTermToken).forEach((token, index, terms) => {
    if (token.term === 'fattyAcids' && terms[index - 1]?.term === 'saturatedFat')
      token.term = 'saturatedFat';
  });
  return { lines: rows.flat(), tokens: removeNegligibleNames(tokens) };
}
