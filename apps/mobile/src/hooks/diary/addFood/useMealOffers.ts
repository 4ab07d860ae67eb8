import {
  createSavedMealOffer,
  listMealOffers,
  type MealOffer,
} from '@tarelka/core/diary/addFood/mealOffers';
import { MEALS, type Meal } from '@tarelka/core/diary/entries/meals';
import { createNameSearch } from '@tarelka/core/food/catalog/nameSearch';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useMemo } from 'react';
import { useFoodHistory } from '../../../stores/diary/addFood/foodHistoryStore';
import { useSavedMeals } from '../../../stores/diary/entries/savedMealStore';
import { useCustomFoods } from '../../../stores/food/foods/userFoodStore';

/** The offers for each meal of `date`; undefined until loaded. */
export function useMealOffers(date: LocalDate): Record<Meal, MealOffer[]> | undefined {
  const entries = useFoodHistory().data?.entries;
  const savedMeals = useSavedMeals().data;
  const customFoods = useCustomFoods().data;
  return useMemo(
    () =>
      entries &&
      savedMeals &&
      customFoods &&
      buildRecord(MEALS, (meal) =>
        listMealOffers({ entries, savedMeals, customFoods }, { date, meal }),
      ),
    [entries, savedMeals, customFoods, date],
  );
}

/** The saved meals whose name matches `query`; all of them for an empty one. */
export function useSavedMealOffers(query = ''): MealOffer[] {
  const savedMeals = useSavedMeals().data;
  const customFoods = useCustomFoods().data ?? [];
  const searchMeals = useMemo(
    () => createNameSearch(savedMeals ?? [], ({ name }) => [name]),
    [savedMeals],
  );
  return searchMeals(query).map((savedMeal) => createSavedMealOffer(savedMeal, customFoods));
}
