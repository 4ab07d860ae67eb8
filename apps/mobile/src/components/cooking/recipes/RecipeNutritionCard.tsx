import { reviewRecipeNutrition } from '@tarelka/core/cooking/recipes/nutritionReview';
import type { PublishedNutrition, RecipeIngredient } from '@tarelka/core/cooking/recipes/recipe';
import {
  computeIngredientKcal,
  computeRecipeNutrition,
  isIngredientMatched,
  type NutritionSource,
} from '@tarelka/core/cooking/recipes/recipeNutrition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { NutrientSummary } from '../../food/foods/NutrientSummary';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { RadioCards } from '../../ui/RadioCards';

interface RecipeNutritionCardProps {
  recipe: NutritionSource;
  /** Adds a button to the notice about doubtful lines. */
  onMatchIngredients?: () => void;
  /** Offers the choice between the computed and the published figures when they differ. */
  onChangePublished?: (publishedNutrition: PublishedNutrition) => unknown;
}

function getBasis({ isSelected }: PublishedNutrition): 'published' | 'computed' {
  return isSelected ? 'published' : 'computed';
}

function DoubtfulLines({
  ingredients,
}: {
  ingredients: readonly RecipeIngredient[];
}): ReactElement {
  const { t } = useTranslation('recipes');
  const { formatKcal } = useFormatters();
  return (
    <Column gap="xs">
      <AppText variant="smallStrong">{t('nutrition.doubtfulLines')}</AppText>
      {ingredients.map((ingredient, index) => (
        <Row key={index} testID="doubtful-line" align="flex-start">
          <AppText variant="small" numberOfLines={2} isFlexible>
            {ingredient.line}
          </AppText>
          <AppText variant="small" isNumeric>
            {isIngredientMatched(ingredient)
              ? formatKcal(computeIngredientKcal(ingredient))
              : t('nutrition.notCounted')}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

export function RecipeNutritionCard({
  recipe,
  onMatchIngredients,
  onChangePublished,
}: RecipeNutritionCardProps): ReactElement | null {
  const { t } = useTranslation('recipes');
  const { formatKcal } = useFormatters();
  const { ingredients, publishedNutrition: published } = recipe;
  if (ingredients.length === 0) return null;
  const { perServing, unmatchedCount } = computeRecipeNutrition(recipe);
  const { computedKcal, publishedKcal, doubt, doubtfulIndexes } = reviewRecipeNutrition(recipe);
  const certainCaption = published?.isSelected ? 'published' : 'perServing';
  const doubtfulCaption = unmatchedCount > 0 ? 'partial' : 'estimate';
  const formatServing = (kcal: number): string =>
    t('nutrition.kcalPerServing', { kcal: formatKcal(kcal) });
  return (
    <>
      <NutrientSummary
        nutrients={unmatchedCount < ingredients.length ? perServing : null}
        caption={t(`nutrition.${doubt ? doubtfulCaption : certainCaption}`)}
      />
      {doubt && (doubt !== 'disputed' || onChangePublished) && (
        <Notice
          tone={doubt === 'uncertain' || doubt === 'fatContent' ? 'info' : 'warning'}
          message={
            doubt === 'partial'
              ? t('nutrition.unmatched', { count: unmatchedCount })
              : t(`nutrition.doubts.${doubt}`)
          }
        >
          {(doubt !== 'partial' || publishedKcal !== null) && (
            <DoubtfulLines
              ingredients={doubtfulIndexes.flatMap((index) => ingredients[index] ?? [])}
            />
          )}
          {onMatchIngredients && (
            <Button
              variant="secondary"
              label={t(doubt === 'partial' ? 'nutrition.fix' : 'nutrition.check')}
              onPress={onMatchIngredients}
            />
          )}
        </Notice>
      )}
      {published && publishedKcal !== null && onChangePublished && (
        <RadioCards
          label={t('nutrition.basis')}
          options={[
            {
              value: 'computed',
              label: t('nutrition.computedOption'),
              description: formatServing(computedKcal),
            },
            {
              value: 'published',
              label: t('nutrition.publishedOption'),
              description: formatServing(publishedKcal),
            },
          ]}
          value={published.isSelected === null ? null : getBasis(published)}
          onChange={(basis) =>
            onChangePublished({ ...published, isSelected: basis === 'published' })
          }
        />
      )}
    </>
  );
}
