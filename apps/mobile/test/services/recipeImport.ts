import type { RecipeImportServices } from '../../src/services/recipeImport/types';

export function createRecipeImportTestServices(): RecipeImportServices {
  return {};
}
