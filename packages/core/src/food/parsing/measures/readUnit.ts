import { findMeasureUnit, type MeasureUnit } from '../measureUnits';
import { createTermLookup, isCyrillic, WORD_PATTERNS } from '../text/terms';
import { getTextAt, isAttached, skipToken, type Token } from '../text/tokens';
import measures from '../vocabulary/measures.json' with { type: 'json' };
import { readQuantity } from './quantities';

const MAX_ABBREVIATION_LENGTH = 4;
const MILLIMETERS_PER_INCH = 25.4;

const findSpoonUnit = createTermLookup(measures.spoons);

function skipAbbreviationPeriod(tokens: readonly Token[], wordIndex: number): number {
  return getTextAt(tokens, wordIndex).length <= MAX_ABBREVIATION_LENGTH
    ? skipToken(tokens, wordIndex + 1, '.')
    : wordIndex + 1;
}

/** Reads a unit of one or two words at `index`: "cups", "fl. oz.", "ст. л.". */
export function readUnit(
  tokens: readonly Token[],
  index: number,
): { unit: MeasureUnit; endIndex: number } | null {
  const token = tokens[index];
  if (token?.kind !== 'word' || token.text === 'sprinkles') return null;
  const secondIndex = skipToken(tokens, index + 1, '.', '/', '-');
  const secondUnit = findMeasureUnit(tokens[secondIndex]?.term ?? '');
  let twoWordUnit: MeasureUnit | undefined;
  if (secondUnit === 'oz' && /^(fl|fluid)$/.test(token.text)) twoWordUnit = 'flOz';
  if (secondUnit === 'spoon' || /^(л|лож)$/.test(getTextAt(tokens, secondIndex)))
    twoWordUnit = findSpoonUnit(token.term);
  if (twoWordUnit)
    return { unit: twoWordUnit, endIndex: skipAbbreviationPeriod(tokens, secondIndex) };
  const unit = findMeasureUnit(token.term);
  return unit ? { unit, endIndex: skipAbbreviationPeriod(tokens, index) } : null;
}

/** Skips the unit that only holds an exact amount: the "can" of "12 oz can". */
export function skipContainer(tokens: readonly Token[], index: number): number {
  const reading = readUnit(tokens, index);
  const isFood = reading && ['rib', 'clove'].includes(reading.unit);
  return reading && !isFood && !isCyrillic(getTextAt(tokens, index)) ? reading.endIndex : index;
}

/** Reads a length such as "12-inch" or "1 cm thick" at `index`. */
export function readDimension(
  tokens: readonly Token[],
  index: number,
): { inches: number; endIndex: number } | null {
  if (tokens[index]?.term === 'footlong') return { inches: 12, endIndex: index + 1 };
  const quantity = readQuantity(tokens, index);
  if (!quantity) return null;
  const unitIndex = skipToken(tokens, quantity.endIndex, '-');
  const unitText = getTextAt(tokens, unitIndex);
  const isInches = unitText === 'in' && isAttached(tokens, unitIndex);
  if (!isInches && !WORD_PATTERNS.lengthUnit.test(unitText)) return null;
  const unitsPerInch = /^[i"]/.test(unitText)
    ? 1
    : MILLIMETERS_PER_INCH / (/^[mм]/.test(unitText) ? 1 : 10);
  const adjectiveIndex = skipToken(tokens, unitIndex + 1, '-');
  const hasAdjective = /^(thick|long|wide|diameter)$/.test(getTextAt(tokens, adjectiveIndex));
  return {
    inches: quantity.value / unitsPerInch,
    endIndex: (hasAdjective ? adjectiveIndex : unitIndex) + 1,
  };
}

/** Returns the index after the length at `index`, or `index` if there is none. */
export function skipDimension(tokens: readonly Token[], index: number): number {
  return readDimension(tokens, index)?.endIndex ?? index;
}
