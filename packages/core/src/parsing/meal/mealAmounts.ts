import { createGramAmount, getAmountGrams, type Amount } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { getAisle } from '../matching/matchFood';
import {
  isCountable,
  resolveAmount,
  type AmountDescription,
  type ResolvedAmount,
} from '../measures/resolveAmount';
import { findMeasureUnit, isExactUnit, MEASURE_UNITS, type MeasureUnit } from '../measureUnits';
import { findStatedSize, isPluralWord, type Word } from '../vocabulary/wordClasses';
import type { Phrase } from './phrases';

/** From this value, a number without a unit is grams, unless that many pieces are plausible. */
const MIN_BARE_GRAMS = 20;
const MAX_COUNTED_GRAMS = 600;
const MAX_TRAILING_COUNT = 30;
const DRINK_ADDITIVE_GRAMS = 30;
const FILLING_GRAMS = { meat: 50, other: 30 };

/** Finds the unit in "2 bread slices" or "a ketchup packet". */
function findPostposedUnit(words: readonly Word[], food: Food): MeasureUnit | null {
  const word = words.filter(({ wordClass }) => wordClass !== 'filler').pop();
  const unit = word && findMeasureUnit(word.term);
  if (!unit || isExactUnit(unit)) return null;
  const isFoodUnit = food.units.some(({ key }) => key === MEASURE_UNITS[unit].foodKeys[0]);
  // The "cup" of "peanut butter cup" is not a unit.
  return word.kind !== 'name' && word.wordClass === 'neutral'
    ? unit
    : isFoodUnit && unit !== 'cup'
      ? unit
      : null;
}

function isBareGrams(food: Food, description: AmountDescription, isTrailing: boolean): boolean {
  const quantity = description.quantity ?? 0;
  if (description.unit || description.equivalent || quantity < MIN_BARE_GRAMS) return false;
  if (
    !isCountable(food) ||
    (isTrailing && (quantity >= MAX_TRAILING_COUNT || food.defaultAmount.unit.key !== 'piece'))
  )
    return true;
  return (
    quantity >= 100 || getAmountGrams(resolveAmount(food, description).amount) > MAX_COUNTED_GRAMS
  );
}

/** Resolves the amount of `food` that `phrase` states, or else its default portion. */
export function resolveMealAmount(food: Food, { measure, words }: Phrase): ResolvedAmount {
  const wordSize = findStatedSize(words);
  const unit = measure?.unit ?? (measure && findPostposedUnit(words, food));
  // "a large fries" is a serving, not one fry.
  if (
    !measure ||
    (!unit && !measure.equivalent && measure.quantity === null && words.some(isPluralWord))
  )
    return wordSize
      ? resolveAmount(food, { quantity: 1, unit: 'serving', size: wordSize, equivalent: null })
      : { amount: food.defaultAmount, isEstimated: false };

  const { quantity, maxQuantity, equivalent } = measure;
  const description: AmountDescription = {
    quantity: quantity !== null && maxQuantity !== null ? (quantity + maxQuantity) / 2 : quantity,
    unit,
    size: measure.size ?? (measure.unit ? null : wordSize),
    equivalent,
  };
  if (isBareGrams(food, description, measure.start > (words[0]?.start ?? 0)))
    description.unit =
      ['glass', 'mug', 'ml'].includes(food.defaultAmount.unit.key) || getAisle(food) === 'drinks'
        ? 'ml'
        : 'g';
  return resolveAmount(food, description);
}

/** Returns the amount of milk, sugar or lemon that goes into one drink. */
export function getAdditiveAmount(food: Food): Amount {
  if (getAmountGrams(food.defaultAmount) <= DRINK_ADDITIVE_GRAMS) return food.defaultAmount;
  const isSliced = getAisle(food) === 'produce';
  return resolveAmount(food, {
    quantity: isSliced ? 1 : DRINK_ADDITIVE_GRAMS,
    unit: isSliced ? 'slice' : 'ml',
    size: null,
    equivalent: null,
  }).amount;
}

/** Returns the amount of `food` inside one sandwich, salad or omelet. */
export function getFillingAmount(food: Food): Amount {
  const maxGrams = FILLING_GRAMS[['meat', 'seafood'].includes(getAisle(food)) ? 'meat' : 'other'];
  return getAmountGrams(food.defaultAmount) <= FILLING_GRAMS.meat
    ? food.defaultAmount
    : createGramAmount(maxGrams);
}
