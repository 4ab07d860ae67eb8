import { recipeContentSchema, type Recipe } from '@tarelka/core/recipes/recipe';
import { useLocalSearchParams } from 'expo-router';
import type { QueryResult } from '../../stores/createQueryStore';
import { useRecipe } from '../../stores/recipes/recipeStore';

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
    servings: recipeContentSchema.shape.servings.safeParse(Number(servings)).data,
  };
}
