import type { Food } from '../../foods/food';
import { findFoodUnit, getAisle } from '../foodTraits';
import { describeAmount, type AmountDescription } from '../measures/resolveAmount';
import type { PortionSize } from '../measureUnits';
import { createTermLookup } from '../text/terms';
import type { Word } from '../vocabulary/wordClasses';

/** A larger number of sushi rolls counts their pieces. */
const MAX_ROLL_COUNT = 3;
const SLICES_PER_WHOLE: Record<PortionSize, number> = { mini: 2, small: 4, medium: 6, large: 8 };

/** The edible mass of foods whose usual portion is a small part of one item. */
const WHOLE_GRAMS = { watermelon: 4500, melon: 800, chicken: 600, loaf: 400 };

const findWholeFood = createTermLookup<keyof typeof WHOLE_GRAMS>({
  watermelon: 'watermelon арбуз',
  melon: 'melon cantaloupe honeydew дыня',
  chicken: 'chicken курица',
  loaf: 'батон',
});
const findSlicedDish = createTermLookup({ pizza: 'pizza пицца', cake: 'cake pie торт пирог' });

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
  head: string,
): AmountDescription | null {
  const quantity = description.quantity ?? 1;
  const isWhole = quantity < 1 || hasWholeItemWord(words);
  const slicedDish = food.defaultAmount.unit.key === 'slice' ? findSlicedDish(head) : undefined;
  if (slicedDish && (isWhole || (slicedDish === 'pizza' && quantity === 1))) {
    const isPersonal = words.some(({ text }) => text === 'personal' || text === 'individual');
    const size = isPersonal ? 'mini' : (description.size ?? 'medium');
    return describeAmount(quantity * SLICES_PER_WHOLE[size], 'slice');
  }
  if (head === 'roll' && quantity <= MAX_ROLL_COUNT && findFoodUnit(food, ['serving']))
    return describeAmount(quantity, 'serving');
  if (!isWhole) return null;
  const wholeFood = food.ingredients.length === 0 ? findWholeFood(head) : undefined;
  if (wholeFood && getAisle(food) !== 'frozen')
    return describeAmount(Math.round(quantity * WHOLE_GRAMS[wholeFood]), 'g');
  return findFoodUnit(food, ['bar']) ? describeAmount(quantity, 'bar', description.size) : null;
}
