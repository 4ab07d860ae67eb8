export interface RecipeImportServices {}

export function createRecipeImportServices(): RecipeImportServices {
  return {};
}
