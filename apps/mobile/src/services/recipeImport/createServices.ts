import type { RecipeImportServices } from './types';

export function createRecipeImportServices(): RecipeImportServices {
  return {};
}
