import { findViolation } from '@tarelka/core/cooking/planning/planContext';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useAvoidMatcher } from '../../../stores/cooking/household/householdStore';
import { useFormatters } from '../../platform/common/useFormatters';

/** Returns a function that names a recipe's avoided ingredient; null until the avoid list is loaded. */
export function useAvoidedIngredient(): ((recipe: Recipe) => string | undefined) | null {
  const { language } = useFormatters();
  const avoidMatcher = useAvoidMatcher();
  return (
    avoidMatcher &&
    ((recipe) => findViolation(recipe, true, avoidMatcher)?.ingredientName?.[language])
  );
}
