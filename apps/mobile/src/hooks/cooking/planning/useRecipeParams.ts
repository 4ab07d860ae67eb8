import { recipeContentSchema, type Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useLocalSearchParams } from 'expo-router';
import { useRecipe } from '../../../stores/cooking/recipes/recipeStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** Reads `?recipeId&servings`; an invalid `servings` is undefined. */
export function useRecipeParams(): {
  query: QueryResult<Recipe | null>;
  servings: number | undefined;
} {
  const { recipeId = '', servings } = useLocalSearchParams<{
    recipeId?: string;
    servings?: string;
  }>();
  return {
    query: useRecipe(recipeId),
    servings: recipeContentSchema.shape.servings.safeParse(Math.ceil(Number(servings))).data,
  };
}
