import { loadCatalog } from '@tarelka/catalog/loadCatalog';
import { applyCookingMethod } from '../../src/cooking/recipes/cookingMethod';
import { matchIngredientLines } from '../../src/cooking/recipes/ingredientLines';
import { createEmptyContent } from '../../src/cooking/recipes/recipe';

/** Matches `lines` to the catalog and applies the eaten parts that `steps` imply. */
export function createRecipe(lines, steps = [], servings = 1) {
  const catalog = loadCatalog();
  const ingredients = matchIngredientLines(lines, { catalog, language: 'en' });
  return {
    ...createEmptyContent('en'),
    servings,
    steps,
    ingredients: applyCookingMethod({ ingredients, steps }, catalog),
  };
}
