import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../i18n';
import {
  findSavedRecipe,
  listSavedRecipes,
} from '../../../repositories/cooking/recipes/recipeRepository';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery, type QueryResult } from '../../platform/sync/defineLocalQuery';
import { loadRecipeBundle, useRecipeBundle } from './recipeBundleStore';

export const useSavedRecipes = defineLocalQuery({ topics: ['recipes'], load: listSavedRecipes });
const useSavedRecipe = defineLocalQuery({ topics: ['recipes'], load: findSavedRecipe });

/** Combines the result of `saved` with the bundled recipes in the app's language. */
function useWithBundledRecipes<Saved, Data>(
  saved: QueryResult<Saved>,
  combine: (saved: Saved, bundledRecipes: Recipe[]) => Data,
): QueryResult<Data> {
  // Subscribes to language changes.
  useTranslation();
  const language = getLanguage();
  const bundle = useRecipeBundle();
  return useMemo(
    () => ({
      data:
        saved.data === undefined
          ? undefined
          : bundle.data && combine(saved.data, bundle.data.recipesByLanguage[language]),
      isOutdated: saved.isOutdated,
      error: saved.error ?? bundle.error,
      refetch: () => Promise.all([saved.refetch(), bundle.refetch()]),
    }),
    [saved, bundle, language, combine],
  );
}

function concatenateRecipes(savedRecipes: Recipe[], bundledRecipes: Recipe[]): Recipe[] {
  return [...savedRecipes, ...bundledRecipes];
}

/** The personal and family recipes, newest first, then the bundled ones. */
export function useRecipes(): QueryResult<Recipe[]> {
  return useWithBundledRecipes(useSavedRecipes(), concatenateRecipes);
}

/** `data` is null when no recipe has `id`. */
export function useRecipe(id: string): QueryResult<Recipe | null> {
  const selectRecipe = useCallback(
    (savedRecipe: Recipe | null, bundledRecipes: Recipe[]) =>
      savedRecipe ?? bundledRecipes.find((recipe) => recipe.id === id) ?? null,
    [id],
  );
  return useWithBundledRecipes(useSavedRecipe(id), selectRecipe);
}

/** The result of `useRecipes` outside React. Do not call it inside a write transaction. */
export async function readRecipes(): Promise<Recipe[]> {
  const [saved, bundle] = await Promise.all([
    listSavedRecipes(getSession().records),
    loadRecipeBundle(),
  ]);
  return concatenateRecipes(saved, bundle.recipesByLanguage[getLanguage()]);
}
