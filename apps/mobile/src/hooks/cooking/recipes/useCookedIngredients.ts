import { applyCookingMethod } from '@tarelka/core/cooking/recipes/cookingMethod';
import type { RecipeIngredient } from '@tarelka/core/cooking/recipes/recipe';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useCatalogQuery } from '../../../stores/food/catalog/catalogStore';
import type { RecipeForm } from './recipeFormSchema';

/** The ingredients of `form` as they will be saved, with the eaten parts that its steps imply. */
export function useCookedIngredients({ control }: RecipeForm): RecipeIngredient[] {
  const catalog = useCatalogQuery().data;
  const ingredients = useWatch({ control, name: 'ingredients' });
  const stepFields = useDeferredValue(useWatch({ control, name: 'steps' }));
  return useMemo(() => {
    const steps = stepFields.map(({ text }) => text);
    return catalog ? applyCookingMethod({ ingredients, steps }, catalog) : ingredients;
  }, [catalog, ingredients, stepFields]);
}
