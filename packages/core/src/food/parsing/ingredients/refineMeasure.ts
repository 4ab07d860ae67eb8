import type { Food } from '../../foods/food';
import { findFoodUnit, getAisle, isCountable, PIECE_KEYS } from '../foodTraits';
import { readDimension } from '../measures/readUnit';
import { describeAmount, type AmountDescription } from '../measures/resolveAmount';
import { MEASURE_UNITS, type PortionSize, type UnitDefinition } from '../measureUnits';
import { findStatedSize, isContentWord, type Word } from '../vocabulary/wordClasses';
import type { LineStructure } from './lineStructure';

const RHIZOME_NAME = /^(ginger|gingerroot|galangal|turmeric|horseradish|имбир.*|хрена?)$/;
const RHIZOME_GRAMS_PER_INCH = 7.5;
const TORTILLA_INCHES = { maxSmall: 6.5, minLarge: 10 };
const HEAPED_SPOON_FACTOR = 1.5;
/** A mass above this multiple of one piece is the total of the pieces. */
const MAX_PIECE_MASS_RATIO = 2;
const MIN_PACKED_PIECE_COUNT = 3;

/** Reads the length that precedes the food's name, as in "2-inch piece ginger". */
function findLeadingInches(words: readonly Word[]): number | null {
  for (const [index, word] of words.entries()) {
    const dimension = readDimension(words, index);
    if (dimension) return dimension.inches;
    if (isContentWord(word)) break;
  }
  return null;
}

function findTortillaSize(words: readonly Word[], inches: number | null): PortionSize | null {
  if (words.some(({ text }) => text === 'burrito') || (inches ?? 0) >= TORTILLA_INCHES.minLarge)
    return 'large';
  return inches && inches <= TORTILLA_INCHES.maxSmall ? 'small' : null;
}

/** True for "4 (1 lb) chicken breasts", and false for "4 (6 oz) chicken breasts". */
function isTotalEquivalent({ quantity, unit, equivalent }: AmountDescription, food: Food): boolean {
  if (unit || !equivalent || (quantity ?? 1) < MIN_PACKED_PIECE_COUNT) return false;
  const { grams = 0 }: UnitDefinition = MEASURE_UNITS[equivalent.unit];
  const pieceGrams = findFoodUnit(food, PIECE_KEYS)?.grams ?? Infinity;
  return equivalent.quantity * grams > MAX_PIECE_MASS_RATIO * pieceGrams;
}

/** Returns the amount of `food` that a line means, using the words around its measure. */
export function refineMeasure(
  { measure, nameWords }: Pick<LineStructure, 'measure' | 'nameWords'>,
  lineWords: readonly Word[],
  food: Food,
): AmountDescription | null {
  const hasWord = (pattern: RegExp): boolean => lineWords.some(({ text }) => pattern.test(text));
  const inches = findLeadingInches(lineWords);
  const unit = measure?.unit ?? null;
  const quantity = measure?.quantity ?? 1;
  const isPiece = unit === null || ['piece', 'knob', 'chunk'].includes(unit);
  if (isPiece && !measure?.equivalent && hasWord(RHIZOME_NAME)) {
    const length = lineWords.map((_, index) => readDimension(lineWords, index)).find(Boolean);
    if (length) return describeAmount(quantity * length.inches * RHIZOME_GRAMS_PER_INCH, 'g');
  }
  if (!measure) return inches && isCountable(food) ? describeAmount(1, 'piece') : null;

  const isSheet =
    (unit === 'sheet' || unit === 'leaf') &&
    getAisle(food) !== 'produce' &&
    findFoodUnit(food, ['piece']) !== undefined;
  if (isSheet) return { ...measure, unit: 'piece' };
  const isSpoon = unit === 'tbsp' || unit === 'tsp';
  if (isSpoon && hasWord(/^(heaping|heaped|горкой)$/))
    return { ...measure, quantity: quantity * HEAPED_SPOON_FACTOR };
  if (measure.equivalent && isTotalEquivalent(measure, food) && !hasWord(/^(each|whole|по)$/))
    return { ...measure, equivalent: { ...measure.equivalent, isPerUnit: false } };
  if (measure.size || (unit !== null && unit !== 'piece')) return measure;
  const tortillaSize = food.id.endsWith('tortilla') ? findTortillaSize(lineWords, inches) : null;
  const hasSizeUnit = food.units.some(({ key }) => key === tortillaSize);
  return { ...measure, size: findStatedSize(nameWords) ?? (hasSizeUnit ? tortillaSize : null) };
}
