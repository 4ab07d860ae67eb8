import type { Food } from '../../foods/food';
import { findFoodUnit, getAisle } from '../foodTraits';
import type { FoodMatch } from '../matching/foodMatch';
import { describeAmount, type AmountDescription } from '../measures/resolveAmount';
import type { PortionSize } from '../measureUnits';
import type { Word } from '../vocabulary/wordClasses';

/** A larger number of sushi rolls counts their pieces. */
const MAX_ROLL_COUNT = 3;
const SLICES_PER_WHOLE: Record<PortionSize, number> = { mini: 2, small: 4, medium: 6, large: 8 };

export function hasWholeItemWord(words: readonly Word[]): boolean {
  return words.some(
    ({ text }, index) =>
      /^(whole|entire|цел(ый|ая|ую))$/.test(text) &&
      !/^(wheat|grain|milk)$/.test(words[index + 1]?.text ?? ''),
  );
}

/** Describes "half a melon" or "a pizza", which count whole items rather than usual portions. */
export function describeWholeItems(
  food: Food,
  description: AmountDescription,
  words: readonly Word[],
  { head, noun }: Pick<FoodMatch, 'head' | 'noun'>,
): AmountDescription | null {
  const quantity = description.quantity ?? 1;
  const isWhole = quantity < 1 || hasWholeItemWord(words);
  const isSliced = food.defaultAmount.unit.key === 'slice' && noun.isSlicedDish;
  if (isSliced && (isWhole || (noun.isPizza && quantity === 1))) {
    const isPersonal = words.some(({ text }) => text === 'personal' || text === 'individual');
    const size = isPersonal ? 'mini' : (description.size ?? 'medium');
    return describeAmount(quantity * SLICES_PER_WHOLE[size], 'slice');
  }
  if (head === 'roll' && quantity <= MAX_ROLL_COUNT && findFoodUnit(food, ['serving']))
    return describeAmount(quantity, 'serving');
  if (!isWhole) return null;
  if (
    noun.wholeGrams &&
    food.ingredients.length === 0 &&
    !['frozen', 'other'].includes(getAisle(food))
  )
    return describeAmount(Math.round(quantity * noun.wholeGrams), 'g');
  return findFoodUnit(food, ['bar']) ? describeAmount(quantity, 'bar', description.size) : null;
}
