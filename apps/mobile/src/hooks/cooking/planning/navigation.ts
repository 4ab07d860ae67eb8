import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { router } from 'expo-router';

/** Opens the recipe scaled to the servings that are cooked. */
export function openPlannedRecipe(meal: PlannedMeal, recipeId = meal.recipe.id): void {
  router.push(`/recipes/${recipeId}?servings=${meal.cookedServings || meal.servings}`);
}

export function openServeScreen({ recipe, date, meal }: PlannedMeal): void {
  router.push({ pathname: '/plan/serve', params: { recipeId: recipe.id, date, meal } });
}

/** Closes the screens above the tabs and shows a view of the Plan tab. */
export function returnToPlan(params: { view: 'week' | 'list'; week?: LocalDate }): void {
  router.dismissTo({ pathname: '/plan', params });
}
