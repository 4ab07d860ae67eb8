import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { computeRecipeNutrition } from '@tarelka/core/cooking/recipes/recipeNutrition';
import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { AppText } from '../../../ui/AppText';
import { Card, Section } from '../../../ui/Card';
import { Column, Row } from '../../../ui/Layout';

export function NutritionComparison(
  props: Record<'original' | 'changed', RecipeContent>,
): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const { language, formatKcal, formatGrams } = useFormatters();
  const columns = [
    {
      title: t('lighten.before'),
      variant: 'body',
      color: 'secondary',
      ...computeRecipeNutrition(props.original),
    },
    {
      title: t('lighten.after'),
      variant: 'subtitle',
      color: 'text',
      ...computeRecipeNutrition(props.changed),
    },
  ] as const;
  return (
    <Section
      title={t(columns[0].unmatchedCount > 0 ? 'nutrition.partial' : 'nutrition.perServing')}
    >
      <Card>
        <Row>
          <Column isFlexible />
          {columns.map(({ title }) => (
            <AppText key={title} variant="smallStrong" color="secondary" align="right" isFlexible>
              {title}
            </AppText>
          ))}
        </Row>
        {orderMacros(MAIN_NUTRIENT_KEYS, language).map((key) => (
          <Row key={key} testID={`comparison-${key}`}>
            <AppText variant="label" color={key === 'kcal' ? 'text' : key} isFlexible>
              {t(`common:nutrients.${key}`)}
            </AppText>
            {columns.map(({ title, variant, color, perServing }) => (
              <AppText
                key={title}
                variant={variant}
                color={color}
                align="right"
                isNumeric
                isFlexible
              >
                {key === 'kcal' ? formatKcal(perServing.kcal) : formatGrams(perServing[key])}
              </AppText>
            ))}
          </Row>
        ))}
      </Card>
    </Section>
  );
}
