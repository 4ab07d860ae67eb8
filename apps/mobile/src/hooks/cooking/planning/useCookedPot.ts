import { listCourseRecipes, type Course } from '@tarelka/core/cooking/planning/planContext';
import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { getWeekStart, localDateSchema, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useLocalSearchParams } from 'expo-router';
import { useWeekPlan } from '../../../stores/cooking/planning/planStore';
import type { LoadedPlan } from '../../../stores/cooking/planning/runPlanWrite';
import { useRecipe } from '../../../stores/cooking/recipes/recipeStore';
import { useCatalogQuery } from '../../../stores/food/catalog/catalogStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';
import { useServingsParameter } from '../recipes/useServingsParameter';
import { useDayMeals } from './useDayMeals';
import { usePlanContext } from './usePlanContext';

export interface CookedPot {
  plan: LoadedPlan;
  date: LocalDate;
  course: Course;
  cookedServings: number;
  /** Undefined for a recipe that was cooked outside the plan. */
  plannedMeal: PlannedMeal | undefined;
}

/** Reads `?recipeId&servings&date&meal` and finds the meal for which that recipe is cooked. */
export function useCookedPot(): QueryResult<CookedPot | null> {
  const parameters = useLocalSearchParams<{ recipeId?: string; date?: string; meal?: string }>();
  const { recipeId = '' } = parameters;
  const today = useToday();
  const date = localDateSchema.safeParse(parameters.date).data ?? today;
  const servings = useServingsParameter();
  const planQuery = useWeekPlan(getWeekStart(date));
  const recipeQuery = useRecipe(recipeId);
  const meals = useDayMeals(planQuery.data, date);
  const plan = usePlanContext(planQuery.data);
  const query = [useCatalogQuery(), recipeQuery].find(({ error }) => error) ?? planQuery;
  if (!plan || recipeQuery.data === undefined) return { ...query, data: undefined };

  const plannedMeal = meals.find(
    (candidate) =>
      candidate.cookedServings > 0 &&
      candidate.meal === (parameters.meal ?? candidate.meal) &&
      listCourseRecipes(candidate).some(({ id }) => id === recipeId),
  );
  const recipe = plannedMeal?.recipe ?? recipeQuery.data;
  if (!recipe) return { ...query, data: null };
  const cookedServings = servings ?? plannedMeal?.cookedServings ?? recipe.servings;
  const course = { recipe, side: plannedMeal?.side ?? null };
  return { ...query, data: { plan, date, course, cookedServings, plannedMeal } };
}
