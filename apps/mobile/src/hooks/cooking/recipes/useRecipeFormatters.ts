import { reviewRecipeNutrition } from '@tarelka/core/cooking/recipes/nutritionReview';
import type {
  EatenPart,
  RecipeContent,
  RecipeIngredient,
} from '@tarelka/core/cooking/recipes/recipe';
import { computeRecipeNutrition } from '@tarelka/core/cooking/recipes/recipeNutrition';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../platform/common/useFormatters';

interface RecipeFormatters {
  /** For example "1 h 30 min" or "45 s". */
  formatDuration: (seconds: number) => string;
  /** The time and the energy of a serving, such as "25 min · 480 kcal". */
  formatRecipeSummary: (recipe: RecipeContent) => string;
  /** For example "400 g", or "≈ 400 g" for a guess; empty without a mass. */
  formatIngredientMass: (ingredient: RecipeIngredient) => string;
  /** For example "8% absorbed". */
  formatEatenPart: (part: EatenPart) => string;
}

export function useRecipeFormatters(): RecipeFormatters {
  const { t } = useTranslation('recipes');
  const { formatGrams, formatKcal } = useFormatters();

  function formatDuration(seconds: number): string {
    const parts = [
      ['hours', Math.floor(seconds / 3600)],
      ['minutes', Math.floor(seconds / 60) % 60],
      ['seconds', seconds % 60],
    ] as const;
    return parts
      .filter(([, value]) => value > 0)
      .map(([unit, value]) => t(`duration.${unit}`, { value }))
      .join(' ');
  }

  function formatRecipeSummary(recipe: RecipeContent): string {
    const { perServing } = computeRecipeNutrition(recipe);
    const kcal = formatKcal(perServing.kcal);
    const { doubt } = reviewRecipeNutrition(recipe);
    const qualifier = doubt === 'partial' ? 'atLeast' : 'about';
    return [
      recipe.minutes && formatDuration(recipe.minutes * 60),
      perServing.kcal > 0 && (doubt ? t(`nutrition.${qualifier}`, { kcal }) : kcal),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function formatIngredientMass({ grams, isUncertain }: RecipeIngredient): string {
    return grams ? `${isUncertain ? '≈\u00A0' : ''}${formatGrams(grams)}` : '';
  }

  function formatEatenPart({ reason, share, grams }: EatenPart): string {
    if (grams !== undefined) return t('eaten.estimate', { mass: formatGrams(grams) });
    return t(`eaten.${reason}`, { percent: Math.round(100 * share) });
  }

  return { formatDuration, formatEatenPart, formatIngredientMass, formatRecipeSummary };
}
