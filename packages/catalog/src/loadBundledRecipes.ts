import type { Language } from '@tarelka/core/common/language';
import { listBundledRecipes, type RecipeBundle } from '@tarelka/core/recipes/bundledRecipes';
import type { Recipe } from '@tarelka/core/recipes/recipe';
import { readGeneratedFile } from './readGeneratedFile';

const recipesByLanguage: Partial<Record<Language, Recipe[]>> = {};

/** Reads the built recipes once per process and language. Node only. */
export function loadBundledRecipes(language: Language): Recipe[] {
  return (recipesByLanguage[language] ??= listBundledRecipes(
    JSON.parse(readGeneratedFile('recipes.catalog')) as RecipeBundle,
    language,
  ));
}
