import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { getLoggedFoodId } from '@tarelka/core/cooking/planning/serving';
import { useDiaryDay } from '../../../stores/diary/entries/diaryStore';

/** True when the diary section of a planned meal holds its recipe; undefined until loaded. */
export function useIsMealLogged({
  date,
  meal,
  recipe,
}: Pick<PlannedMeal, 'date' | 'meal' | 'recipe'>): boolean | undefined {
  return useDiaryDay(date).data?.entries.some(
    (entry) => entry.meal === meal && entry.foodId === getLoggedFoodId(recipe),
  );
}
