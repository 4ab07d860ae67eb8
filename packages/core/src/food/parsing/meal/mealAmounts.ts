import { roundTo } from '../../../platform/common/numbers';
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
import type { FoodMatch } from '../matching/foodMatch';
import { findMultiplier } from '../measures/numberWords';
import type { Measure } from '../measures/readMeasure';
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
import { isCyrillic } from '../text/terms';
import { findStatedSize, isPluralWord, type Word } from '../vocabulary/wordClasses';
import { convertLength } from './lengths';
import { hasTrailingMeasure, isPartitive, type Phrase } from './phrase';
import { describeWholeItems, hasWholeItemWord } from './wholeItems';

type NameHead = Pick<FoodMatch, 'head' | 'noun'>;

/** From this value, a number without a unit is grams, unless that many pieces are plausible. */
const MIN_BARE_GRAMS = 20;
const MAX_BARE_LITERS = 1.5;
const MAX_PIECE_COUNT = { leading: 99, trailing: 29 };
const MAX_COUNTED_GRAMS = 600;
/** A singular noun means one piece from this mass; smaller foods, such as shrimp, come in numbers. */
const MIN_SINGLE_PIECE_GRAMS = 30;
/** "A piece" of a heavier food, such as a melon, is a slice of it. */
const MAX_WHOLE_PIECE_GRAMS = 450;
const MIN_SERVING_PIECE_GRAMS = 40;
const MAX_PAIRED_PIECE_GRAMS = 100;
const DRINK_ADDITIVE_GRAMS = 30;
const FILLING_GRAMS = { meat: 50, other: 30 };

/** Finds the unit in "2 bread slices" or "a ketchup packet". */
function findPostposedUnit(words: readonly Word[], food: Food): MeasureUnit | null {
  const word = words.filter(({ wordClass }) => wordClass !== 'filler').pop();
  const unit = word && findMeasureUnit(word.term);
  if (!unit || isExactUnit(unit)) return null;
  if (unit === 'cup' && findFoodUnit(food, ['package']) && !isDrink(food) && !isCountable(food))
    return 'tub';
  if (word.kind !== 'name' && word.wordClass === 'neutral') return unit;
  // The "bar" of "chocolate bar" is a unit, but the "cup" of "peanut butter cup" is not.
  return unit !== 'cup' && food.units.some(({ key }) => key === MEASURE_UNITS[unit].foodKeys[0])
    ? unit
    : null;
}

function isBareGrams(food: Food, description: AmountDescription, isTrailing: boolean): boolean {
  const quantity = description.quantity ?? 0;
  if (quantity < MIN_BARE_GRAMS)
    return isTrailing && quantity >= 5 && !description.size && food.defaultAmount.unit.key === 'g';
  return (
    !isCountable(food) ||
    (isTrailing && food.defaultAmount.unit.key !== 'piece') ||
    quantity > MAX_PIECE_COUNT[isTrailing ? 'trailing' : 'leading'] ||
    getAmountGrams(resolveAmount(food, description).amount) > MAX_COUNTED_GRAMS
  );
}

/** Decides what a number without a unit counts: "rice 200", "кола 0,5", "half a pizza". */
function inferUnit(
  food: Food,
  description: AmountDescription,
  phrase: Phrase,
  name: NameHead,
): AmountDescription {
  const quantity = description.quantity ?? 1;
  const isTrailing = hasTrailingMeasure(phrase);
  if (isBareGrams(food, description, isTrailing))
    return describeAmount(quantity, isDrink(food) ? 'ml' : 'g');
  if (
    isDrink(food) &&
    (isTrailing ? quantity <= MAX_BARE_LITERS : quantity < 1) &&
    phrase.words.some(({ text }) => isCyrillic(text)) &&
    phrase.measure?.hasDecimalMark
  )
    return describeAmount(quantity, 'l');
  return describeWholeItems(food, description, phrase.words, name) ?? description;
}

function resolveDefaultAmount(
  food: Food,
  size: PortionSize | null,
  headWord: Word | undefined,
): ResolvedAmount {
  const { unit } = food.defaultAmount;
  const isOnePiece =
    headWord !== undefined &&
    !isPluralWord(headWord) &&
    unit.key === 'piece' &&
    (unit.grams >= MIN_SINGLE_PIECE_GRAMS ||
      (isCyrillic(headWord.term) && food.defaultAmount.quantity <= 2));
  if (size)
    return resolveAmount(food, {
      ...describeAmount(1, 'serving', size),
      ...(isOnePiece && { unit: null }),
    });
  // "Eggs" are at least two, unlike "hash browns", whose name is a plural.
  const isSeveralPieces =
    headWord?.text.endsWith('s') === true &&
    unit.key === 'piece' &&
    unit.grams <= MAX_PAIRED_PIECE_GRAMS &&
    !food.name.en.toLowerCase().replaceAll("'", '').includes(headWord.text) &&
    !isProduct(food);
  const quantity = isOnePiece
    ? Math.min(food.defaultAmount.quantity, 1)
    : Math.max(food.defaultAmount.quantity, isSeveralPieces ? 2 : 0);
  return { amount: { quantity, unit }, isEstimated: false };
}

function computeMidpoint({ quantity, maxQuantity }: Measure): number | null {
  return quantity === null ? null : (quantity + (maxQuantity ?? quantity)) / 2;
}

function resolveMeasure(food: Food, phrase: Phrase, name: NameHead): ResolvedAmount {
  const { measure, words } = phrase;
  const headWord = words.find(({ term }) => term === name.head);
  const isPlural = !headWord || isPluralWord(headWord);
  const wordSize = findStatedSize(words);
  const unit = measure?.unit ?? findPostposedUnit(words, food);
  const isServedInPieces =
    food.defaultAmount.unit.key === 'serving' &&
    (findFoodUnit(food, ['piece', 'slice'])?.grams ?? Infinity) < MIN_SERVING_PIECE_GRAMS;
  // "a large fries" and "a kebab" are servings, not one fry or one chunk.
  const isUncounted =
    measure &&
    !unit &&
    !measure.equivalent &&
    measure.quantity === null &&
    headWord &&
    (isPlural || isServedInPieces);
  // "pizza slice" is one slice, but "apple slices" are a usual portion.
  if (
    !measure &&
    unit &&
    (unit === 'bar' ||
      !words.some(({ text, term }) => findMeasureUnit(term) && /[sиы]$/.test(text)))
  )
    return resolveAmount(food, describeAmount(1, unit, wordSize));
  const wholeItem =
    !measure &&
    hasWholeItemWord(words) &&
    describeWholeItems(food, describeAmount(1, 'piece', wordSize), words, name);
  if (wholeItem) return resolveAmount(food, wholeItem);
  if (!measure || isUncounted) return resolveDefaultAmount(food, wordSize, headWord);

  const isCutPiece =
    unit === 'piece' &&
    ((findFoodUnit(food, PIECE_KEYS)?.grams ?? 0) > MAX_WHOLE_PIECE_GRAMS ||
      (isPartitive(phrase) && food.defaultAmount.unit.key === 'slice'));
  const description: AmountDescription = {
    quantity: computeMidpoint(measure),
    unit: isCutPiece ? 'slice' : unit,
    size: measure.size ?? (measure.unit ? null : wordSize),
    equivalent: measure.equivalent,
  };
  return resolveAmount(
    food,
    unit || measure.equivalent ? description : inferUnit(food, description, phrase, name),
  );
}

/** Resolves the amount of `food` that `phrase` states, or else its default portion. */
export function resolveMealAmount(food: Food, phrase: Phrase, name: NameHead): ResolvedAmount {
  const { measure, words } = phrase;
  if (measure?.unit || measure?.equivalent) return resolveMeasure(food, phrase, name);
  const count = (measure && computeMidpoint(measure)) ?? 1;
  const shotCount = words.map(({ term }) => findMultiplier(term)).find(Boolean);
  if (shotCount && food.defaultAmount.unit.key === 'shot')
    return resolveAmount(food, describeAmount(count * shotCount, 'shot'));
  if (!words.some(({ kind }) => kind === 'length')) return resolveMeasure(food, phrase, name);
  const item = findPostposedUnit(words, food) ? null : convertLength(words, name.noun);
  const { amount } = item
    ? resolveAmount(
        food,
        describeAmount(roundTo(count * item.quantity, item.unit === 'g' ? 0 : 1), item.unit),
      )
    : resolveMeasure(food, phrase, name);
  return { amount, isEstimated: true };
}

/** Returns the amount of milk, sugar or lemon that goes into one drink. */
export function getAdditiveAmount(food: Food): Amount {
  if (getAmountGrams(food.defaultAmount) <= DRINK_ADDITIVE_GRAMS) return food.defaultAmount;
  const isSliced = getAisle(food) === 'produce';
  return resolveAmount(
    food,
    isSliced ? describeAmount(1, 'slice') : describeAmount(DRINK_ADDITIVE_GRAMS, 'ml'),
  ).amount;
}

/** Returns the amount of `food` inside one sandwich, salad or omelet. */
export function getFillingAmount(food: Food): Amount {
  const grams = FILLING_GRAMS[isMeat(food) ? 'meat' : 'other'];
  return getAmountGrams(food.defaultAmount) <= FILLING_GRAMS.meat
    ? food.defaultAmount
    : createGramAmount(grams);
}
