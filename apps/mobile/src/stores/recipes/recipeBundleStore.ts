import type { Language } from '@tarelka/core/common/language';
import { listBundledRecipes, type RecipeBundle } from '@tarelka/core/recipes/bundledRecipes';
import type { Recipe } from '@tarelka/core/recipes/recipe';
import type { CoverSet } from '@tarelka/core/recipes/recipeCover';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { QueryResult } from '../createQueryStore';
import { getServices } from '../servicesStore';

interface LoadedBundle extends CoverSet {
  recipesByLanguage: Record<Language, Recipe[]>;
}

const useBundleStore = create<QueryResult<LoadedBundle>>(() => ({
  data: undefined,
  error: null,
  refetch: refreshBundleStore,
}));

let bundlePromise: Promise<LoadedBundle> | null = null;

async function readBundle(): Promise<LoadedBundle> {
  const bundle = JSON.parse(await getServices().readTextAsset('recipes')) as RecipeBundle;
  return {
    covers: bundle.covers,
    shapes: bundle.shapes,
    recipesByLanguage: {
      en: listBundledRecipes(bundle, 'en'),
      ru: listBundledRecipes(bundle, 'ru'),
    },
  };
}

/** Reads the asset once; after a failure the next call tries again. */
export function loadRecipeBundle(): Promise<LoadedBundle> {
  return (bundlePromise ??= readBundle().catch((error: unknown) => {
    bundlePromise = null;
    throw error;
  }));
}

function refreshBundleStore(): Promise<void> {
  return loadRecipeBundle().then(
    (data) => useBundleStore.setState({ data, error: null }),
    (error: unknown) => useBundleStore.setState({ error }),
  );
}

export function useRecipeBundle(): QueryResult<LoadedBundle> {
  useEffect(() => {
    if (!useBundleStore.getState().data) void refreshBundleStore();
  }, []);
  return useBundleStore();
}
