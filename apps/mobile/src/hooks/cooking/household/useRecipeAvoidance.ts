import { createAvoidMatcher } from '@tarelka/core/cooking/household/avoidMatcher';
import { findViolation } from '@tarelka/core/cooking/planning/planContext';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { useMemo } from 'react';
import { useHousehold } from '../../../stores/cooking/household/householdStore';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';

export interface RecipeAvoidance {
  ingredientName: LocalizedText;
  /** Empty when the whole household avoids the recipe. */
  eaterNames: string[];
}

/** Returns a function that tells who in the household avoids a recipe, and for which ingredient. */
export function useRecipeAvoidance(): (recipe: Recipe) => RecipeAvoidance | null {
  const household = useHousehold().data;
  const catalog = useCatalog();
  const avoidLists = useMemo(
    () =>
      household && catalog
        ? [{ name: null, terms: household.terms }, ...household.eaters]
            .filter(({ terms }) => terms.avoid.length > 0)
            .map(({ name, terms }) => ({ name, matcher: createAvoidMatcher(terms.avoid, catalog) }))
        : [],
    [household, catalog],
  );
  return (recipe) => {
    const matches = avoidLists.flatMap(({ name, matcher }) => {
      const ingredientName = findViolation(recipe, true, matcher)?.ingredientName;
      return ingredientName ? { name, ingredientName } : [];
    });
    const [first] = matches;
    if (!first) return null;
    const eaterNames = first.name === null ? [] : matches.flatMap(({ name }) => name ?? []);
    return { ingredientName: first.ingredientName, eaterNames };
  };
}
