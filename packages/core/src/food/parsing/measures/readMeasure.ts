import {
  findPortionSize,
  getUnitKind,
  isExactUnit,
  type MeasureUnit,
  type PortionSize,
} from '../measureUnits';
import { createTermLookup, createTermPredicate } from '../text/terms';
import { getTextAt, skipToken, type TextRange, type Token } from '../text/tokens';
import measures from '../vocabulary/measures.json' with { type: 'json' };
import { findMultiplier } from './numberWords';
import { readFractionSuffix, readQuantity, type QuantityReading } from './quantities';
import { readDimension, readUnit, skipContainer, skipDimension } from './readUnit';

/** A second statement of an amount: the "14 oz" of "1 (14 oz) can". */
interface Equivalent {
  quantity: number;
  unit: MeasureUnit;
  /** True when it measures one unit rather than the total. */
  isPerUnit: boolean;
}

export interface Measure extends TextRange {
  /** Null for an article or a bare unit: "a banana", "pinch of salt". */
  quantity: number | null;
  maxQuantity: number | null;
  unit: MeasureUnit | null;
  size: PortionSize | null;
  equivalent: Equivalent | null;
  hasDecimalMark: boolean;
  /** True for "x2", which counts the food before it. */
  isMultiplier: boolean;
}

export interface MeasureReading {
  measure: Measure;
  /** Index of the first token after the measure. */
  endIndex: number;
}

const MAX_UNIT_MODIFIER_COUNT = 6;
const MAX_RANGE_RATIO = 6;
const MULTIPLICATION_SIGNS = ['x', 'х', '×', '*'];
const ARTICLES = ['a', 'an', 'another'];
const isApproximation = createTermPredicate(measures.approximations);
const isUnitModifier = createTermPredicate(...measures.unitModifiers);
/** Modifiers that state a size only before a unit: "a thick slice", "a fun-size bag". */
const findUnitSize = createTermLookup(measures.unitSizes);

function readEquivalent(
  tokens: readonly Token[],
  index: number,
  isPerUnit: boolean,
): { equivalent: Equivalent; endIndex: number } | null {
  const isParenthesized = getTextAt(tokens, index) === '(';
  let cursor = skipToken(tokens, index, '(', '/', '-');
  if (isApproximation(tokens[cursor]?.term ?? '')) cursor = skipToken(tokens, cursor + 1, '.');
  const quantityIndex = skipToken(tokens, cursor, 'по');
  const quantity = readQuantity(tokens, quantityIndex);
  const unit = quantity && readUnit(tokens, skipToken(tokens, quantity.endIndex, '-'));
  if (!unit || !(isExactUnit(unit.unit) || (isParenthesized && unit.unit === 'cup'))) return null;
  const eachEndIndex = skipToken(tokens, unit.endIndex, 'each');
  const totalEndIndex = skipToken(tokens, eachEndIndex, 'total');
  const closingOffset = isParenthesized
    ? tokens.slice(totalEndIndex, totalEndIndex + 8).findIndex(({ text }) => text === ')')
    : -1;
  const isEach = isPerUnit || eachEndIndex > unit.endIndex || quantityIndex > cursor;
  const isTotal = totalEndIndex > eachEndIndex;
  const equivalent = { quantity: quantity.value, unit: unit.unit, isPerUnit: isEach && !isTotal };
  return { equivalent, endIndex: totalEndIndex + closingOffset + 1 };
}

function readCount(tokens: readonly Token[], index: number): QuantityReading | null {
  const readFirst = (): QuantityReading | null => readQuantity(tokens.slice(0, index + 1), index);
  // In "10 3/4-inch slices" the fraction belongs to the dimension.
  if (readDimension(tokens, index)) return readDimension(tokens, index + 1) && readFirst();
  const count = readQuantity(tokens, index);
  // "2 - 15 oz cans" counts cans; it is too wide to be a range.
  const rangeRatio = count && count.value >= 1 ? (count.maxValue ?? 0) / count.value : 0;
  return rangeRatio > MAX_RANGE_RATIO ? readFirst() : count;
}

/** Skips "of a" in "half of a banana", or "of". */
function skipPartitive(tokens: readonly Token[], index: number): number {
  const articleIndex = skipToken(tokens, index, 'of');
  return articleIndex > index ? skipToken(tokens, articleIndex, ...ARTICLES) : index;
}

/** Reads the modifiers and the unit after a quantity into `measure`; returns the next index. */
function readUnitPhrase(tokens: readonly Token[], index: number, measure: Measure): number {
  let endIndex = index;
  let cursor = index;
  let size: PortionSize | null = null;
  let multiplier: number | undefined;
  for (let count = 0; count <= MAX_UNIT_MODIFIER_COUNT; count += 1) {
    const unit = readUnit(tokens, cursor);
    const nextIndex = unit ? skipToken(tokens, unit.endIndex, '-') : cursor;
    // "single-serving bag" and "bite-size cookie" use a unit as a modifier.
    const isAttributive =
      /^sized?$/.test(getTextAt(tokens, nextIndex)) ||
      (unit?.unit === 'serving' && readUnit(tokens, nextIndex) !== null);
    if (unit && !isAttributive) {
      measure.unit = unit.unit;
      measure.size = size;
      if (multiplier) measure.quantity = (measure.quantity ?? 1) * multiplier;
      return unit.endIndex;
    }
    const unitSize = measure.equivalent ? null : readEquivalent(tokens, cursor, true);
    const dimensionIndex = skipToken(tokens, cursor, '(');
    const dimensionEndIndex = skipDimension(tokens, dimensionIndex);
    const term = tokens[cursor]?.term ?? '';
    const isModifier = isUnitModifier(term) || !!(findPortionSize(term) ?? findMultiplier(term));
    if (unitSize) {
      measure.equivalent = unitSize.equivalent;
      cursor = endIndex = unitSize.endIndex;
    } else if (dimensionEndIndex > dimensionIndex) {
      cursor = skipToken(tokens, dimensionEndIndex, ')');
    } else if (unit || isModifier || tokens[cursor]?.kind === 'length') {
      multiplier ??= findMultiplier(term);
      size ??= findPortionSize(term) ?? findUnitSize(term) ?? null;
      cursor += 1;
    } else {
      break;
    }
  }
  return endIndex;
}

/** Reads what may follow a unit into `measure`; returns the next index. */
function readUnitSuffix(tokens: readonly Token[], index: number, measure: Measure): number {
  // Russian inverts an approximate amount: "грамм двести", "штук пять".
  const isInvertible = /^(грамм|штук|ложки|миллил)/.test(getTextAt(tokens, index - 1));
  if (measure.quantity === null && isInvertible) {
    const quantity = readQuantity(tokens, index);
    measure.quantity = quantity?.value ?? null;
    measure.maxQuantity = quantity?.maxValue ?? null;
    return quantity?.endIndex ?? index;
  }
  const fraction = readFractionSuffix(tokens, index);
  if (fraction && measure.quantity === null && !readUnit(tokens, fraction.endIndex)) {
    measure.quantity = 1 + fraction.value;
    return fraction.endIndex;
  }
  if (['(', '/', 'по'].includes(getTextAt(tokens, index))) {
    const reading = readEquivalent(tokens, index, getUnitKind(measure.unit) === 'container');
    measure.equivalent ??= reading?.equivalent ?? null;
    return reading?.endIndex ?? index;
  }
  return index;
}

/** Reads an amount at `index`: "2", "half a cup of", "1 (14 oz) can", "большая тарелка". */
export function readMeasure(tokens: readonly Token[], index: number): MeasureReading | null {
  const firstToken = tokens[index];
  if (!firstToken) return null;
  const countIndex = skipToken(tokens, index, ...ARTICLES, ...MULTIPLICATION_SIGNS);
  const hasArticle = ARTICLES.includes(firstToken.text);
  // After an article, a whole number describes the item: "a 6 oz steak", "a three bean salad".
  const isDescriptive =
    hasArticle && !/^(hundred|dozen|couple|pair|few)$/.test(getTextAt(tokens, countIndex));
  let count = readCount(tokens, countIndex);
  if (isDescriptive && count && count.value >= 1)
    count = readUnit(tokens, skipToken(tokens, count.endIndex, '-')) && count;
  if (!count && !hasArticle && firstToken.kind !== 'word') return null;

  const measure: Measure = {
    quantity: count?.value ?? null,
    maxQuantity: count?.maxValue ?? null,
    unit: null,
    size: null,
    equivalent: null,
    hasDecimalMark: /\d[.,]\d/.test(firstToken.text),
    isMultiplier: MULTIPLICATION_SIGNS.includes(firstToken.text),
    start: firstToken.start,
    end: firstToken.end,
  };
  let cursor = hasArticle ? countIndex : index;
  if (count) {
    cursor = skipPartitive(tokens, skipToken(tokens, count.endIndex, ...MULTIPLICATION_SIGNS));
    if (count.value < 1) cursor = skipToken(tokens, cursor, ...ARTICLES);
  }
  cursor = readUnitPhrase(tokens, cursor, measure);
  if (!count && !hasArticle && (!measure.unit || measure.equivalent)) return null;
  if (measure.unit) cursor = readUnitSuffix(tokens, cursor, measure);
  if (isExactUnit(measure.unit)) cursor = skipContainer(tokens, cursor);
  measure.end = tokens[cursor - 1]?.end ?? measure.end;
  return { measure, endIndex: skipPartitive(tokens, cursor) };
}
