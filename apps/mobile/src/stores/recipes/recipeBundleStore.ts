import type { Language } from '@tarelka/core/common/language';
import { listBundledRecipes, type RecipeBundle } from '@tarelka/core/recipes/bundledRecipes';
import type { Recipe } from '@tarelka/core/recipes/recipe';
import type { CoverSet } from '@tarelka/core/recipes/recipeCover';
import { createAssetStore } from '../createAssetStore';

interface LoadedBundle extends CoverSet {
  recipesByLanguage: Record<Language, Recipe[]>;
}

function parseBundle(text: string): LoadedBundle {
  const bundle = JSON.parse(text) as RecipeBundle;
  return {
    covers: bundle.covers,
    shapes: bundle.shapes,
    recipesByLanguage: {
      en: listBundledRecipes(bundle, 'en'),
      ru: listBundledRecipes(bundle, 'ru'),
    },
  };
}

export const { loadAsset: loadRecipeBundle, useAsset: useRecipeBundle } = createAssetStore(
  'recipes',
  parseBundle,
);
