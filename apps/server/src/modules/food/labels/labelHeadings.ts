import type { Term } from './labelTerms';
import {
  isNumberToken,
  isNutrientName,
  isTermToken,
  type NumberToken,
  type Token,
} from './labelTokens';
import { isHundredMarker } from './valueSets';

/** "Serving size 2/3 cup (55g)" has its mass in the third token after the heading. */
const MAX_HEADING_DISTANCE = 6;
const MAX_SERVING_SIZE = 2000;

interface Quantity {
  size: number;
  unit: 'g' | 'ml';
  token: NumberToken;
}

/** What a label says about the amount of food that its figures describe. */
export interface LabelHeadings {
  hundredHeadings: NumberToken[];
  /** "Per serving", "per 30 g", or a mass above a column. */
  servingHeadings: Token[];
  hasServingSize: boolean;
  serving: Quantity | undefined;
  /** A mass above the figures whose heading is unreadable, or else the net weight. */
  likelyServing: Quantity | undefined;
}

function parseQuantity(token: NumberToken): Quantity | [] {
  const { digits, suffix } = token;
  const isUnitMisread = !token.unit && /\d9$/.test(digits) && suffix.startsWith(')');
  const size = Number(isUnitMisread ? digits.slice(0, -1) : digits);
  if (size === 0 || size > MAX_SERVING_SIZE) return [];
  if (isUnitMisread || token.unit === 'g') return { size, unit: 'g', token };
  // The "l" of "ml" merges with a table's border.
  return token.unit === 'ml' || /^ ?m\)?$/i.test(suffix) ? { size, unit: 'ml', token } : [];
}

function isMassOrVolume({ unit }: NumberToken): boolean {
  return unit === 'g' || unit === 'ml';
}

function listHeadings(tokens: readonly Token[], term: Term): Token[] {
  return tokens.filter((token) => isTermToken(token) && token.term === term);
}

/** Lists the numbers that follow each heading `term`, up to the next nutrient. */
function listHeadingNumbers(tokens: readonly Token[], term: Term): NumberToken[] {
  return listHeadings(tokens, term).flatMap((heading) => {
    const followers = tokens.slice(tokens.indexOf(heading) + 1).slice(0, MAX_HEADING_DISTANCE);
    const endIndex = followers.findIndex(isNutrientName);
    return followers.slice(0, endIndex === -1 ? undefined : endIndex).filter(isNumberToken);
  });
}

/** On a bent label, the value of `heading` can come before it in reading order. */
function isBeside(number: NumberToken, heading: Token): boolean {
  return number.x > heading.x && Math.abs(number.y - heading.y) < 1.2 * heading.height;
}

/** `figures` are the numbers of the nutrients, none of which is a heading. */
export function findHeadings(
  tokens: readonly Token[],
  figures: readonly NumberToken[],
): LabelHeadings {
  const [netWeight] = listHeadingNumbers(tokens, 'netWeight');
  const isAvailable = (number: NumberToken): boolean =>
    number !== netWeight && !figures.includes(number);
  const isAboveFigures = (number: NumberToken): boolean => figures.every(({ y }) => y > number.y);
  const numbers = tokens.filter(isNumberToken).filter(isAvailable);
  const names = tokens.filter(isNutrientName);
  const headerNumbers = numbers.filter(({ line }) => names.every((name) => name.line !== line));
  const columnHeadings = headerNumbers.filter(
    (number) =>
      !isHundredMarker(number) &&
      isMassOrVolume(number) &&
      isAboveFigures(number) &&
      numbers.some(
        (other) => isHundredMarker(other) && Math.abs(other.y - number.y) < other.height,
      ),
  );
  const basisQuantities = headerNumbers.filter(
    (number) =>
      !number.digits.startsWith('100') &&
      isMassOrVolume(number) &&
      new RegExp(`(?:per|pro|pour|por|на) ?${number.digits}`, 'i').test(number.line.text),
  );
  const sizeHeadings = listHeadings(tokens, 'servingSize');
  const servingNumbers = [
    ...listHeadingNumbers(tokens, 'servingSize'),
    ...headerNumbers.filter((number) => sizeHeadings.some((heading) => isBeside(number, heading))),
    ...listHeadingNumbers(tokens, 'perServing'),
    ...headerNumbers.filter(
      ({ line, suffix }) => /per|serv/i.test(line.text) || /^ ?\w{0,3}\)/.test(suffix),
    ),
    ...basisQuantities,
    ...columnHeadings,
  ].filter(isAvailable);
  const [serving] = [
    ...servingNumbers.filter(
      (number) => !isHundredMarker(number) || sizeHeadings.some(({ line }) => line === number.line),
    ),
    ...listHeadingNumbers(tokens, 'servingSize').filter(({ line }) => !/per/i.test(line.text)),
  ].flatMap(parseQuantity);
  return {
    hundredHeadings: numbers.filter(
      (number) =>
        isHundredMarker(number) ||
        (!number.unit &&
          /^100\d?$/.test(number.digits) &&
          /(?:per|на|ha|в) ?1[0o]{2}/i.test(number.line.text)),
    ),
    servingHeadings: [...listHeadings(tokens, 'perServing'), ...basisQuantities, ...columnHeadings],
    hasServingSize: sizeHeadings.length > 0,
    serving,
    likelyServing: [netWeight ?? [], headerNumbers.filter(isAboveFigures)]
      .flat()
      .flatMap(parseQuantity)
      .at(-1),
  };
}
