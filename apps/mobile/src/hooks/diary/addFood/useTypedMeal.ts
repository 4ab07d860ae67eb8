import type { MealReview } from '@tarelka/core/diary/capture/mealReview';
import { parseMeal } from '@tarelka/core/food/parsing/parseMeal';
import { useMemo, useState } from 'react';
import type { FoodLookup } from './useFoodLookup';

/** Returns null when `query` only names one food, which search handles better. */
function parseTypedMeal(query: string, lookup: FoodLookup): MealReview | null {
  const meal = parseMeal(query, lookup);
  const hasDetails = meal.items.some(
    ({ food, isAmountStated }) =>
      isAmountStated || food.ingredients.length !== lookup.findFood(food.id)?.ingredients.length,
  );
  return meal.items.length > 1 || hasDetails ? meal : null;
}

/** The meal that the search field describes, with the user's corrections until `query` changes. */
export function useTypedMeal(
  query: string,
  lookup: FoodLookup | undefined,
): [MealReview | null, (review: MealReview) => void] {
  const parsedReview = useMemo(
    () => (lookup && query ? parseTypedMeal(query, lookup) : null),
    [query, lookup],
  );
  const [correction, setCorrection] = useState<{ query: string; review: MealReview } | null>(null);
  return [
    correction?.query === query ? correction.review : parsedReview,
    (review) => setCorrection({ query, review }),
  ];
}
