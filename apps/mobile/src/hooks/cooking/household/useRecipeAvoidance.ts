import {
  findRecipeAvoidance,
  type RecipeAvoidance,
} from '@tarelka/core/cooking/planning/avoidance';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useHousehold } from '../../../stores/cooking/household/householdStore';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';

/** Returns a function that tells who in the household avoids a recipe, and for which ingredient. */
export function useRecipeAvoidance(): (recipe: Recipe) => RecipeAvoidance | null {
  const household = useHousehold().data;
  const catalog = useCatalog();
  return (recipe) =>
    household && catalog ? findRecipeAvoidance(recipe, household, catalog) : null;
}
