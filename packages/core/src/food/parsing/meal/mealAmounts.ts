import { clampNumber, roundTo } from '../../../platform/common/numbers';
import { normalizeText } from '../../../platform/common/text';
import type { FoodNoun } from '../../catalog/vocabularyTypes';
import { createGramAmount, getAmountGrams, type Amount } from '../../foods/amount';
import type { Food } from '../../foods/food';
import {
  findFoodUnit,
  getAisle,
  isCountable,
  isDrink,
  isMeat,
  isProduct,
  PIECE_KEYS,
} from '../foodTraits';
import type { FoodMatch } from '../matching/matchFood';
import { findMultiplier } from '../measures/numberWords';
import {
  describeAmount,
  resolveAmount,
  type AmountDescription,
  type ResolvedAmount,
} from '../measures/resolveAmount';
import {
  findMeasureUnit,
  isExactUnit,
  MEASURE_UNITS,
  type MeasureUnit,
  type PortionSize,
} from '../measureUnits';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import { findStatedSize, type Word } from '../vocabulary/wordClasses';
import { hasTrailingMeasure, isPartitive, type Phrase } from './phrase';

/** From this value, a number without a unit is grams, unless that many pieces are plausible. */
export const MIN_BARE_GRAMS = 20;
const MAX_BARE_LITERS = 1.5;
const MAX_PIECE_COUNT = { leading: 99, trailing: 30 };
const MAX_COUNTED_GRAMS = 600;
/** A singular noun means one piece from this mass; smaller foods, such as shrimp, come in numbers. */
const MIN_SINGLE_PIECE_GRAMS = 30;
/** "A piece" of a heavier food, such as a melon, is a slice of it. */
const MAX_WHOLE_PIECE_GRAMS = 450;
const MIN_SERVING_PIECE_GRAMS = 40;
const MAX_PAIRED_PIECE_GRAMS = 100;
const DRINK_ADDITIVE_GRAMS = 30;
const SLICES_PER_WHOLE: Record<PortionSize, number> = { mini: 2, small: 4, medium: 6, large: 8 };
const FILLING_GRAMS = { meat: 50, saladMeat: 85, other: 30 };

/** Finds the unit in "2 bread slices" or "a ketchup packet". */
function findPostposedUnit({ words, measure }: Phrase, food: Food): MeasureUnit | null {
  const word = words.findLast(({ wordClass }) => wordClass !== 'filler');
  // The plate of "nuggets off my plate" is not their unit.
  const unit = word && !words.some(({ text }) => text === 'my') && findMeasureUnit(word.term);
  // "pizza slice" is one slice, but "apple slices" are a usual portion.
  if (!unit || isExactUnit(unit) || (!measure && /[sиы]$/.test(word.text))) return null;
  if (unit === 'cup' && findFoodUnit(food, ['package']) && !isCountable(food)) return 'tub';
  // The "bar" of "chocolate bar" is a unit, but the "cup" of "peanut butter cup" is not.
  const isOwnUnit = unit !== 'cup' && findFoodUnit(food, MEASURE_UNITS[unit].foodKeys.slice(0, 1));
  return word.kind !== 'name' || isOwnUnit ? unit : null;
}

/** Describes "half a melon" or "a whole pizza", which count items larger than a usual portion. */
function describeWholeItems(
  food: Food,
  quantity: number,
  size: PortionSize | null,
  noun: FoodNoun,
): AmountDescription {
  if (food.defaultAmount.unit.key === 'slice' && noun.isSlicedDish)
    return findFoodUnit(food, ['medium'])
      ? describeAmount(quantity, 'serving', size ?? 'medium')
      : describeAmount(roundTo(quantity * SLICES_PER_WHOLE[size ?? 'medium'], 1), 'slice');
  if (noun.wholeGrams && !['frozen', 'other'].includes(getAisle(food)))
    return describeAmount(Math.round(quantity * noun.wholeGrams), 'g');
  return describeAmount(quantity, findFoodUnit(food, ['bar']) ? 'bar' : null, size);
}

/** Decides whether a number without a unit is a mass or volume: "rice 200", "кола 0,5". */
function inferExactUnit(food: Food, quantity: number, phrase: Phrase): MeasureUnit | null {
  const isTrailing = hasTrailingMeasure(phrase);
  const { key } = food.defaultAmount.unit;
  const isLiters = phrase.measure?.hasDecimalMark && quantity <= MAX_BARE_LITERS;
  const isRussian = phrase.words.some(({ text }) => isCyrillic(text));
  if (isDrink(food) && isLiters && isRussian) return 'l';
  if (quantity < MIN_BARE_GRAMS)
    return isTrailing && quantity >= 5 && key === 'g' && !isMeat(food) ? 'g' : null;
  if (isDrink(food)) return 'ml';
  const isCount =
    isCountable(food) &&
    quantity <= MAX_PIECE_COUNT[isTrailing ? 'trailing' : 'leading'] &&
    (!isTrailing || key === 'piece' || !isRussian) &&
    getAmountGrams(resolveAmount(food, describeAmount(quantity, 'piece')).amount) <=
      MAX_COUNTED_GRAMS;
  return isCount ? null : 'g';
}

/** Resolves a food without a count, such as "an egg", "eggs" or "a large fries". */
function resolveUncounted(food: Food, size: PortionSize | null, text: string): ResolvedAmount {
  const { unit, quantity } = food.defaultAmount;
  const isOnePiece =
    unit.key === 'piece' &&
    text !== '' &&
    !WORD_PATTERNS.pluralEnding.test(text) &&
    (unit.grams >= MIN_SINGLE_PIECE_GRAMS || (isCyrillic(text) && quantity <= 2));
  if (size) return resolveAmount(food, describeAmount(1, isOnePiece ? null : 'serving', size));
  // "Eggs" are at least two, unlike "hash browns", whose name is a plural.
  const isSeveralPieces =
    unit.key === 'piece' &&
    unit.grams <= MAX_PAIRED_PIECE_GRAMS &&
    !isProduct(food) &&
    /[sыи]$/.test(text) &&
    !normalizeText(food.name.en + food.name.ru)
      .replaceAll("'", '')
      .includes(text.replace(/[ая]ми$/, ''));
  const count = clampNumber(quantity, isSeveralPieces ? 2 : 0, isOnePiece ? 1 : Infinity);
  return { amount: { quantity: count, unit }, isEstimated: false };
}

/** Returns the spelling that tells whether `words` are singular or plural. */
function getHeadSpelling(words: readonly Word[], head: string): string {
  const headIndex = words.findIndex(({ term }) => term === head);
  const [headWord, next] = headIndex < 0 ? [] : words.slice(headIndex);
  // A unit or modifier can end a name: "mozzarella sticks", "hash browns".
  const isNameEnd = next && /neutral|variant/.test(next.wordClass) && /s$|ки$/.test(next.text);
  return (isNameEnd ? next : headWord)?.text ?? '';
}

/** Describes "a 10-inch tortilla" as a multiple of its noun's standard item. */
function describeLength(
  food: Food,
  quantity: number,
  words: readonly Word[],
  noun: FoodNoun,
): AmountDescription | null {
  const length = words.find(({ kind }) => kind === 'length');
  if (!length || !noun.length) return null;
  const { inches, exponent, grams } = noun.length;
  const itemCount = quantity * (parseFloat(length.text) / inches) ** exponent;
  if (grams) return describeAmount(Math.round(itemCount * grams), 'g');
  return describeWholeItems(food, roundTo(itemCount, 2), null, noun);
}

/** Resolves the amount of `food` that `phrase` states, or else its default portion. */
export function resolveMealAmount(
  food: Food,
  phrase: Phrase,
  { head, noun }: FoodMatch,
): ResolvedAmount {
  const { measure, words } = phrase;
  const { quantity: count = null, maxQuantity = null, equivalent = null } = measure ?? {};
  const quantity = count === null ? 1 : (count + (maxQuantity ?? count)) / 2;
  const size =
    measure?.size ?? ((measure?.unit ?? 'piece') === 'piece' ? findStatedSize(words) : null);
  const unit =
    measure?.unit ?? findPostposedUnit(phrase, food) ?? inferExactUnit(food, quantity, phrase);
  const { key } = food.defaultAmount.unit;
  const pieceGrams = findFoodUnit(food, PIECE_KEYS)?.grams ?? NaN;
  const isSlice =
    unit === 'piece' &&
    (pieceGrams > MAX_WHOLE_PIECE_GRAMS || (isPartitive(phrase) && key === 'slice'));
  if (unit || equivalent)
    return resolveAmount(food, { quantity, unit: isSlice ? 'slice' : unit, size, equivalent });

  const shotCount = key === 'shot' && words.map(({ term }) => findMultiplier(term)).find(Boolean);
  if (shotCount) return resolveAmount(food, describeAmount(quantity * shotCount, 'shot'));
  const length = describeLength(food, quantity, words, noun);
  if (length) return resolveAmount(food, length);
  const isWhole =
    words.some(({ text }) => WORD_PATTERNS.wholeItem.test(text)) && !/whole/i.test(food.name.en);
  if (quantity < 1 || isWhole || (noun.isPizza && measure && quantity === 1))
    return resolveAmount(food, describeWholeItems(food, quantity, size, noun));
  // "a large fries" and "a kebab" are servings, not one fry or one chunk.
  const text = getHeadSpelling(words, head);
  const isServing =
    WORD_PATTERNS.pluralEnding.test(text) ||
    (key === 'serving' && pieceGrams < MIN_SERVING_PIECE_GRAMS);
  return !measure || (count === null && isServing)
    ? resolveUncounted(food, size, text)
    : resolveAmount(food, { quantity, unit, size, equivalent });
}

/** Returns the amount of milk, sugar or lemon that goes into one drink. */
export function getAdditiveAmount(food: Food): Amount {
  if (getAmountGrams(food.defaultAmount) <= DRINK_ADDITIVE_GRAMS) return food.defaultAmount;
  const [quantity, unit] =
    getAisle(food) === 'produce' ? [1, 'slice' as const] : [DRINK_ADDITIVE_GRAMS, 'ml' as const];
  return resolveAmount(food, describeAmount(quantity, unit)).amount;
}

/** Returns the amount of `food` inside one `dish`: a sandwich, a salad, a shake. */
export function getFillingAmount(food: Food, dish: FoodMatch): Amount {
  const isTopping = dish.noun.isAssembledDish && !dish.noun.isBreadDish;
  const meatGrams = isTopping ? FILLING_GRAMS.saladMeat : FILLING_GRAMS.meat;
  if (getAmountGrams(food.defaultAmount) <= FILLING_GRAMS.meat) return food.defaultAmount;
  if (isProduct(food) && isProduct(dish.food)) return food.defaultAmount;
  // The fruit of a smoothie is whole.
  if (isDrink(dish.food) && food.defaultAmount.unit.key === 'medium') return food.defaultAmount;
  return createGramAmount(isMeat(food) ? meatGrams : FILLING_GRAMS.other);
}
