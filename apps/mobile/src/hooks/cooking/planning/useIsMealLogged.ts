import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { getRecipeFoodId } from '@tarelka/core/cooking/recipes/recipeEntry';
import { useDiaryDay } from '../../../stores/diary/entries/diaryStore';

/** True when the diary section of a planned meal holds its recipe; undefined until loaded. */
export function useIsMealLogged({ date, meal, recipe }: PlannedMeal): boolean | undefined {
  return useDiaryDay(date).data?.entries.some(
    (entry) => entry.meal === meal && entry.foodId === getRecipeFoodId(recipe.id),
  );
}
