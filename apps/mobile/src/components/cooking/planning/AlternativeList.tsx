import { listAlternatives } from '@tarelka/core/cooking/planning/alternatives';
import { createPlanContext } from '@tarelka/core/cooking/planning/planContext';
import type { SlotKey } from '@tarelka/core/cooking/planning/slots';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { RecipeCover } from '../recipes/RecipeCover';
import { MEAL_COVER_SIZE, MealRow } from './MealRow';

const SIGNS = ['−', '±', '+'];

interface AlternativeListProps {
  plan: WeekPlan;
  catalog: Catalog;
  slotKey: SlotKey;
  /** False for a slot without a recipe, which has no energy to compare with. */
  isSwap: boolean;
  onSelect: (recipe: Recipe) => unknown;
  onBrowse: () => void;
}

function KcalDifference({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Column testID="kcal-difference" align="flex-end" style={styles.difference}>
      <AppText variant="subtitle" isNumeric>
        {SIGNS[Math.sign(value) + 1]}
        {formatNumber(Math.abs(value))}
      </AppText>
      <AppText variant="caption" color="tertiary">
        {t('units.kcal')}
      </AppText>
    </Column>
  );
}

export function AlternativeList({
  plan,
  catalog,
  slotKey,
  isSwap,
  onSelect,
  onBrowse,
}: AlternativeListProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatPortion } = usePlanFormatters();
  const { formatDuration } = useRecipeFormatters();
  const alternatives = useMemo(
    () => listAlternatives(plan.slots, slotKey, createPlanContext(plan, catalog)),
    [plan, slotKey, catalog],
  );
  return (
    <>
      <Button variant="secondary" icon="search" label={t('swap.browse')} onPress={onBrowse} />
      {alternatives.length === 0 ? (
        <Notice message={t('swap.none')} />
      ) : (
        <Section title={t('swap.suggestions')}>
          <ListGroup>
            {alternatives.map((alternative) => (
              <MealRow
                key={alternative.recipe.id}
                testID="alternative"
                leading={<RecipeCover recipe={alternative.recipe} size={MEAL_COVER_SIZE} />}
                captions={[
                  formatDuration((alternative.recipe.minutes ?? 0) * 60),
                  alternative.recipe.collection === 'family' && t('swap.family'),
                ]}
                title={alternative.recipe.title}
                subtitle={formatPortion(alternative)}
                onPress={() => onSelect(alternative.recipe)}
                trailing={isSwap && <KcalDifference value={alternative.kcalDifference} />}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ difference: { paddingHorizontal: spacing.xs } });
