import {
  listBundledRecipes,
  type RecipeBundle,
} from '@tarelka/core/cooking/recipes/bundledRecipes';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { Language } from '@tarelka/core/platform/common/language';
import { readGeneratedFile } from './readGeneratedFile';

const recipesByLanguage: Partial<Record<Language, Recipe[]>> = {};

/** Reads the built recipes once per process and language. Node only. */
export function loadBundledRecipes(language: Language): Recipe[] {
  return (recipesByLanguage[language] ??= listBundledRecipes(
    JSON.parse(readGeneratedFile('recipes.catalog')) as RecipeBundle,
    language,
  ));
}
