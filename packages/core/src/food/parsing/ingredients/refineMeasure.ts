import type { Food } from '../../foods/food';
import { findFoodUnit, getAisle, PIECE_KEYS } from '../foodTraits';
import { readDimension } from '../measures/readUnit';
import { describeAmount, type AmountDescription } from '../measures/resolveAmount';
import {
  findMeasureUnit,
  MEASURE_UNITS,
  type MeasureUnit,
  type PortionSize,
  type UnitDefinition,
} from '../measureUnits';
import { isCyrillic } from '../text/terms';
import { joinWords } from '../text/tokens';
import { findStatedSize, isContentWord, type Word } from '../vocabulary/wordClasses';
import type { LineStructure } from './lineStructure';
import { hasWord } from './lineWords';

export type MeasuredLine = Omit<LineStructure, 'addend'>;

const RHIZOME_NAME = /^(ginger|gingerroot|galangal|turmeric|horseradish|имбир.*|хрена?)$/;
const RHIZOME_GRAMS_PER_INCH = 7.5;
const THUMB_INCHES = 2;
const TORTILLA_INCHES = { maxSmall: 6.5, minLarge: 10 };
const HEAPED_SPOON_FACTOR = 1.5;
const MAX_LEVEL_SPOON_RATIO = 1.1;
const SLICES_PER_CAKE = 8;
const MAX_SMALL_ITEM_GRAMS = 60;
const PART_UNITS: readonly MeasureUnit[] = ['leaf', 'wedge', 'cube', 'chunk', 'strip', 'stick'];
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

function findTortillaSize(words: readonly Word[]): PortionSize | null {
  const inches = findLeadingInches(words);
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

function isSmallItem(food: Food): boolean {
  return (findFoodUnit(food, PIECE_KEYS)?.grams ?? 0) <= MAX_SMALL_ITEM_GRAMS;
}

/** Finds the part that a bare number counts: "8 lettuce leaves", "4 lime wedges". */
function findPartUnit(nameWords: readonly Word[], food: Food): MeasureUnit | undefined {
  const unit = findMeasureUnit(nameWords.at(-1)?.term ?? '');
  return unit && PART_UNITS.includes(unit) && !isSmallItem(food) ? unit : undefined;
}

/** The catalog has a diner's rounded spoon of some foods, but English recipes measure level ones. */
function refineSpoons(
  measure: AmountDescription,
  unit: 'tbsp' | 'tsp',
  lineWords: readonly Word[],
  food: Food,
): AmountDescription {
  const factor = hasWord(lineWords, /^(heaping|heaped|горкой)$/) ? HEAPED_SPOON_FACTOR : 1;
  const quantity = (measure.quantity ?? 1) * factor;
  const isLevel =
    getAisle(food) === 'dairy' &&
    food.densityGPerMl !== null &&
    !measure.equivalent &&
    !lineWords.some(({ text }) => isCyrillic(text));
  const milliliters = MEASURE_UNITS[unit].milliliters ?? 0;
  const levelGrams = milliliters * (food.densityGPerMl ?? 0);
  return isLevel && (findFoodUnit(food, [unit])?.grams ?? 0) > MAX_LEVEL_SPOON_RATIO * levelGrams
    ? describeAmount(quantity * milliliters, 'ml')
    : { ...measure, quantity };
}

/** Finds the size of counted items, which may also be a note: "1 onion (large, chopped)". */
function findItemSize(
  { nameWords, noteRuns }: MeasuredLine,
  lineWords: readonly Word[],
  food: Food,
): PortionSize | null {
  if (hasWord(nameWords, /^baby$/) && getAisle(food) === 'produce' && !isSmallItem(food))
    return 'mini';
  const [firstNoteWord, nextWord] = lineWords.slice(
    lineWords.findIndex((word) => word === noteRuns[0]?.[0]),
  );
  const isSizeNote = firstNoteWord && noteRuns[0] && (!nextWord || nextWord.kind === 'symbol');
  const statedSize = findStatedSize(isSizeNote ? [...nameWords, firstNoteWord] : nameWords);
  const tortillaSize = food.id.endsWith('tortilla') ? findTortillaSize(lineWords) : null;
  return statedSize ?? (food.units.some(({ key }) => key === tortillaSize) ? tortillaSize : null);
}

/** Resolves a line whose only figure is a diameter: "9-inch pie crust", "9-inch sponge cake". */
function describeWholeItem(food: Food): AmountDescription | null {
  const [piece, slice] = [findFoodUnit(food, PIECE_KEYS), findFoodUnit(food, ['slice'])];
  if (slice && slice.grams === piece?.grams) return describeAmount(SLICES_PER_CAKE, 'slice');
  return piece ? describeAmount(1, 'piece') : null;
}

/** Returns the amount of `food` that a line means, using the words around its measure. */
export function refineMeasure(
  line: MeasuredLine,
  lineWords: readonly Word[],
  food: Food,
): AmountDescription | null {
  const { measure, nameWords } = line;
  const unit = measure?.unit ?? null;
  const quantity = measure?.quantity ?? 1;
  const isPiece = unit === null || ['piece', 'knob', 'chunk', 'slice'].includes(unit);
  if (isPiece && !measure?.equivalent && hasWord(lineWords, RHIZOME_NAME)) {
    const length = lineWords.map((_, index) => readDimension(lineWords, index)).find(Boolean);
    const inches = length?.inches ?? (hasWord(lineWords, /^thumbs?$/) ? THUMB_INCHES : null);
    if (inches) return describeAmount(quantity * inches * RHIZOME_GRAMS_PER_INCH, 'g');
  }
  if (!measure) return findLeadingInches(lineWords) ? describeWholeItem(food) : null;
  if (!unit && /^a (little|bit) (?!gem)/.test(joinWords(lineWords)))
    return describeAmount(1, getAisle(food) === 'spices' ? 'pinch' : 'tbsp');
  if (unit === 'tbsp' || unit === 'tsp') return refineSpoons(measure, unit, lineWords, food);

  const isSheet =
    (unit === 'sheet' || unit === 'leaf') &&
    getAisle(food) !== 'produce' &&
    findFoodUnit(food, ['piece']) !== undefined;
  if (isSheet) return { ...measure, unit: 'piece' };
  const { equivalent } = measure;
  if (equivalent && isTotalEquivalent(measure, food) && !hasWord(lineWords, /^(each|whole|по)$/))
    return { ...measure, equivalent: { ...equivalent, isPerUnit: false } };
  if (measure.size || (unit !== null && unit !== 'piece')) return measure;
  return {
    ...measure,
    unit: findPartUnit(nameWords, food) ?? unit,
    size: findItemSize(line, lineWords, food),
  };
}
