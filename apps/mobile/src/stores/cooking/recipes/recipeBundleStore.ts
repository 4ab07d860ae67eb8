import {
  listBundledRecipes,
  type RecipeBundle,
} from '@tarelka/core/cooking/recipes/bundledRecipes';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { CoverSet } from '@tarelka/core/cooking/recipes/recipeCover';
import type { Language } from '@tarelka/core/platform/common/language';
import { createAssetStore } from '../../platform/assets/createAssetStore';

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
