import { createGramAmount, getAmountGrams, type Amount } from '../../food/foods/amount';
import { isValidEntryAmount } from '../../food/foods/entryContent';
import type { Food } from '../../food/foods/food';
import { computeNutrients, type Nutrients } from '../../food/nutrition/nutrients';
import { parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { MealItem } from '../../food/parsing/parserTypes';
import { createFoodDraft, type EntryDraft, type InputMethod } from '../entries/entry';

export interface ReviewItem extends MealItem {
  /** A removed item stays in the list so that it can be restored. */
  isRemoved?: boolean;
}

/** A parsed meal while the user corrects it. */
export interface MealReview {
  items: readonly ReviewItem[];
  unrecognized: readonly string[];
}

export function computeItemNutrients({
  food,
  amount,
}: Pick<ReviewItem, 'food' | 'amount'>): Nutrients {
  return computeNutrients(food.per100g, getAmountGrams(amount));
}

export function listIncludedItems(review: MealReview): ReviewItem[] {
  return review.items.filter((item) => !item.isRemoved);
}

export function updateReviewItem(
  review: MealReview,
  itemIndex: number,
  patch: Partial<ReviewItem>,
): MealReview {
  return {
    ...review,
    items: review.items.map((item, index) => (index === itemIndex ? { ...item, ...patch } : item)),
  };
}

/** A stated amount keeps its count when `food` has the same unit, and its mass otherwise. */
function convertAmount({ amount, isAmountStated }: ReviewItem, food: Food): Amount {
  if (!isAmountStated) return food.defaultAmount;
  const unit = food.units.find(({ key }) => key === amount.unit.key);
  const countedAmount = unit && { quantity: amount.quantity, unit };
  return countedAmount && isValidEntryAmount(countedAmount)
    ? countedAmount
    : createGramAmount(getAmountGrams(amount));
}

export function replaceItemFood(item: ReviewItem, food: Food): ReviewItem {
  return { ...item, food, amount: convertAmount(item, food), confidence: 'high' };
}

/** Appends `food` in place of the unrecognized `phrase`, with the mass that the phrase states. */
export function addReviewFood(review: MealReview, food: Food, phrase = ''): MealReview {
  const statedAmount = createGramAmount(parseIngredientLine(phrase).grams ?? 0);
  const isAmountStated = isValidEntryAmount(statedAmount);
  const amount = isAmountStated ? statedAmount : food.defaultAmount;
  const item: ReviewItem = { text: phrase, food, amount, isAmountStated, confidence: 'high' };
  const phraseIndex = review.unrecognized.indexOf(phrase);
  return {
    items: [...review.items, item],
    unrecognized: review.unrecognized.filter((_, index) => index !== phraseIndex),
  };
}

export function createReviewDrafts(
  review: MealReview,
  inputMethod: InputMethod,
  photoMediaId: string | null,
): EntryDraft[] {
  return listIncludedItems(review).map(({ food, amount }) => ({
    ...createFoodDraft(food, amount, inputMethod),
    isEstimate: true,
    photoMediaId,
  }));
}
