import { createFoodDraft } from '@tarelka/core/diary/entries/entry';
import type { Food } from '@tarelka/core/food/foods/food';
import type { FoodLookup } from '../../../hooks/diary/addFood/useFoodLookup';
import type { FoodOption } from './FoodList';

/** Offers each food at the amount last logged, or else at its default portion. */
export function createFoodOptions(
  foods: readonly Food[],
  lookup: FoodLookup | undefined,
): FoodOption[] {
  return foods.map((food) => ({
    food,
    draft: createFoodDraft(food, lookup?.lastAmounts.get(food.id)),
  }));
}
