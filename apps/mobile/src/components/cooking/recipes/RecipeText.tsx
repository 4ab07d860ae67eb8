import { bindQuantitiesToUnits } from '@tarelka/core/cooking/recipes/formatQuantity';
import type { RecipeContent, RecipeIngredient } from '@tarelka/core/cooking/recipes/recipe';
import {
  computeIngredientKcal,
  isIngredientMatched,
} from '@tarelka/core/cooking/recipes/recipeNutrition';
import { scaleIngredient } from '@tarelka/core/cooking/recipes/scaleIngredient';
import { scaleSteps } from '@tarelka/core/cooking/recipes/scaleSteps';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { IngredientSections } from './IngredientSections';
import { RecipeNutritionCard } from './RecipeNutritionCard';

const METRIC_UNITS: readonly (string | null)[] = ['g', 'kg', 'ml', 'l'];

interface RecipeProps {
  recipe: RecipeContent;
}

interface ScaledRecipeProps extends RecipeProps {
  /** Defaults to the servings of `recipe`. */
  servings?: number;
}

/** The title, time, yield and meal types. `children` are further tags. */
export function RecipeHeading({
  recipe,
  children,
}: RecipeProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { formatDuration } = useRecipeFormatters();
  const facts = [
    recipe.minutes && formatDuration(recipe.minutes * 60),
    t('servingCount', { count: recipe.servings }),
    ...recipe.meals.map((meal) => t(`common:meals.${meal}`)),
  ];
  return (
    <Column gap="sm">
      <AppText role="heading" variant="heading">
        {recipe.title}
      </AppText>
      <AppText color="secondary">{facts.filter(Boolean).join(' · ')}</AppText>
      {recipe.sourceAuthor ? (
        <AppText color="secondary">{t('detail.author', { name: recipe.sourceAuthor })}</AppText>
      ) : null}
      {recipe.tags.length > 0 || children ? (
        <Row gap="xs" isWrapping>
          {children}
          {recipe.tags.map((tag, index) => (
            <Tag key={index} label={tag} />
          ))}
        </Row>
      ) : null}
    </Column>
  );
}

/** A line with its energy, the mass of an amount that is not metric, and the share that is eaten. */
function IngredientLine({ ingredient }: { ingredient: RecipeIngredient }): ReactElement {
  const { t } = useTranslation('recipes');
  const { formatKcal } = useFormatters();
  const { formatEatenPart, formatIngredientMass } = useRecipeFormatters();
  const { line, unit, eaten } = ingredient;
  const grams = METRIC_UNITS.includes(unit) ? 0 : Math.round(ingredient.grams ?? 0);
  const details = [
    formatIngredientMass({ ...ingredient, grams }),
    eaten && formatEatenPart(eaten),
  ].filter(Boolean);
  const kcal = Math.round(computeIngredientKcal(ingredient));
  const isMatched = isIngredientMatched(ingredient);
  return (
    <Row testID="ingredient-line" style={styles.ingredient}>
      <Column isFlexible>
        <AppText>{bindQuantitiesToUnits(line)}</AppText>
        {details.length > 0 && (
          <AppText variant="small" color="secondary" isNumeric>
            {details.join(' · ')}
          </AppText>
        )}
      </Column>
      {(kcal > 0 || !isMatched) && (
        <AppText variant="small" color={isMatched ? 'secondary' : 'warning'} isNumeric>
          {isMatched && ingredient.isUncertain ? '≈' : ''}
          {isMatched ? formatKcal(kcal) : t('nutrition.notCounted')}
        </AppText>
      )}
    </Row>
  );
}

export function IngredientLines({
  recipe,
  servings = recipe.servings,
}: ScaledRecipeProps): ReactElement {
  const ingredients = useMemo(
    () =>
      recipe.ingredients.map((item) =>
        scaleIngredient(item, servings / recipe.servings, recipe.language),
      ),
    [recipe, servings],
  );
  return (
    <IngredientSections
      ingredients={ingredients}
      renderRow={(ingredient) => <IngredientLine ingredient={ingredient} />}
    />
  );
}

export function StepList({
  recipe,
  servings = recipe.servings,
}: ScaledRecipeProps): ReactElement | null {
  const { t } = useTranslation('recipes');
  const { tints } = useTheme();
  const steps = useMemo(
    () =>
      servings === recipe.servings
        ? recipe.steps
        : scaleSteps(recipe, servings).map(({ text }) => text),
    [recipe, servings],
  );
  if (steps.length === 0) return null;
  return (
    <Section title={t('steps')}>
      <Column gap="lg">
        {steps.map((step, index) => (
          <Row key={index} testID="recipe-step" gap="md" align="flex-start">
            <Column
              align="center"
              justify="center"
              style={[styles.stepNumber, { backgroundColor: tints.accent }]}
            >
              <AppText variant="smallStrong" color="accent" isNumeric>
                {index + 1}
              </AppText>
            </Column>
            <AppText variant="bodyLarge" isFlexible>
              {bindQuantitiesToUnits(step)}
            </AppText>
          </Row>
        ))}
      </Column>
    </Section>
  );
}

/** Everything but the media of a recipe that is not saved yet, such as a shared or translated one. */
export function RecipePreview({ recipe }: RecipeProps): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <>
      <RecipeHeading recipe={recipe} />
      <RecipeNutritionCard recipe={recipe} />
      {recipe.ingredients.length > 0 && (
        <Section title={t('ingredients')}>
          <IngredientLines recipe={recipe} />
        </Section>
      )}
      <StepList recipe={recipe} />
    </>
  );
}

const styles = StyleSheet.create({
  ingredient: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
  stepNumber: { minWidth: 28, minHeight: 28, borderRadius: radii.full },
});
