import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { computeRecipeNutrition } from '@tarelka/core/cooking/recipes/recipeNutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NutrientSummary } from '../../food/foods/NutrientSummary';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface RecipeNutritionCardProps {
  recipe: Pick<RecipeContent, 'ingredients' | 'servings'>;
  /** Adds a button to the notice about unmatched lines. */
  onMatchIngredients?: () => void;
}

export function RecipeNutritionCard({
  recipe,
  onMatchIngredients,
}: RecipeNutritionCardProps): ReactElement | null {
  const { t } = useTranslation('recipes');
  if (recipe.ingredients.length === 0) return null;
  const { perServing, unmatchedCount } = computeRecipeNutrition(recipe);
  return (
    <>
      <NutrientSummary
        nutrients={unmatchedCount < recipe.ingredients.length ? perServing : null}
        caption={t(unmatchedCount > 0 ? 'nutrition.partial' : 'nutrition.perServing')}
      />
      {unmatchedCount > 0 && (
        <Notice tone="warning" message={t('nutrition.unmatched', { count: unmatchedCount })}>
          {onMatchIngredients && (
            <Button variant="secondary" label={t('nutrition.fix')} onPress={onMatchIngredients} />
          )}
        </Notice>
      )}
    </>
  );
}
