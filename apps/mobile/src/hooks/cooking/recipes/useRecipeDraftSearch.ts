import { createServingsDraft } from '@tarelka/core/cooking/recipes/recipeEntry';
import { createNameFilter } from '@tarelka/core/diary/addFood/userFoods';
import type { EntryDraft } from '@tarelka/core/diary/entries/entry';
import { useMemo } from 'react';
import { useSavedRecipes } from '../../../stores/cooking/recipes/recipeStore';

export function useRecipeDraftSearch(): (query: string) => EntryDraft[] {
  const savedRecipes = useSavedRecipes().data;
  return useMemo(() => {
    const filterRecipes = createNameFilter(savedRecipes ?? []);
    return (query) => filterRecipes(query).map((recipe) => createServingsDraft(recipe, 1));
  }, [savedRecipes]);
}
