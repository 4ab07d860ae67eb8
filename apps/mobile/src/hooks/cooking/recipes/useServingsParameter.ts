import { recipeContentSchema } from '@tarelka/core/cooking/recipes/recipe';
import { useLocalSearchParams } from 'expo-router';

/** Reads the route's `servings`; undefined when it is missing or invalid. */
export function useServingsParameter(): number | undefined {
  const servings = Number(useLocalSearchParams().servings);
  return recipeContentSchema.shape.servings.safeParse(Math.ceil(servings)).success
    ? servings
    : undefined;
}
