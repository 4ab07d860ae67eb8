import type { Recipe } from '@tarelka/core/recipes/recipe';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../i18n';
import { listSavedRecipes } from '../../repositories/recipeRepository';
import { createQueryStore, type QueryResult } from '../createQueryStore';
import { getSession } from '../sessionStore';
import { loadRecipeBundle, useRecipeBundle } from './recipeBundleStore';

const useSavedRecipes = createQueryStore({ topics: ['recipes'], load: listSavedRecipes });

/** The personal and family recipes, newest first, then the bundled ones in the app's language. */
export function useRecipes(): QueryResult<Recipe[]> {
  // Subscribes to language changes.
  useTranslation();
  const language = getLanguage();
  const saved = useSavedRecipes();
  const bundle = useRecipeBundle();
  return useMemo(
    () => ({
      data: saved.data &&
        bundle.data && [...saved.data, ...bundle.data.recipesByLanguage[language]],
      error: saved.error ?? bundle.error,
      refetch: () => Promise.all([saved.refetch(), bundle.refetch()]),
    }),
    [saved, bundle, language],
  );
}

/** `data` is null when no recipe has `id`. */
export function useRecipe(id: string): QueryResult<Recipe | null> {
  const recipes = useRecipes();
  return useMemo(
    () => ({
      ...recipes,
      data: recipes.data && (recipes.data.find((recipe) => recipe.id === id) ?? null),
    }),
    [recipes, id],
  );
}

/** The result of `useRecipes` outside React. Do not call it inside a write transaction. */
export async function readRecipes(): Promise<Recipe[]> {
  const [saved, bundle] = await Promise.all([
    listSavedRecipes(getSession().records),
    loadRecipeBundle(),
  ]);
  return [...saved, ...bundle.recipesByLanguage[getLanguage()]];
}
