import { createFoodContent } from '@tarelka/core/food/foods/entryContent';
import { sumNutrients } from '@tarelka/core/food/nutrition/nutrients';
import type { ParsedMeal } from '@tarelka/core/food/parsing/parserTypes';

const CARBS_TOLERANCE_GRAMS = 7.5;

export type MealTotals = Record<'kcal' | 'protein' | 'fat' | 'carbs', number> & {
  needsReview: boolean;
};
export type MealLabel = { carbs: number } | { minKcal: number; maxKcal: number };

/** Sums a parsed meal for the accuracy tests and the `meal-text` evaluation. */
export function computeMealTotals({ items, quickItems, unrecognized }: ParsedMeal): MealTotals {
  const { kcal, protein, fat, carbs } = sumNutrients([
    ...items.map(({ food, amount }) => createFoodContent(food, amount).nutrients),
    ...quickItems.map(({ nutrients }) => nutrients),
  ]);
  const needsReview =
    unrecognized.length > 0 || [...items, ...quickItems].some((item) => item.needsReview);
  return { kcal, protein: protein ?? 0, fat: fat ?? 0, carbs: carbs ?? 0, needsReview };
}

export function isWithinLabel(actual: MealTotals, expected: MealLabel): boolean {
  return 'carbs' in expected
    ? Math.abs(actual.carbs - expected.carbs) <= CARBS_TOLERANCE_GRAMS
    : actual.kcal >= expected.minKcal && actual.kcal <= expected.maxKcal;
}
