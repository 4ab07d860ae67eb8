import { listAlternatives } from '@tarelka/core/cooking/planning/alternatives';
import { createRecipeDish } from '@tarelka/core/cooking/planning/editSlots';
import type { Course } from '@tarelka/core/cooking/planning/planContext';
import { listReheatOptions } from '@tarelka/core/cooking/planning/reheatOptions';
import { getSlot, getSlotRecipeId, type Dish } from '@tarelka/core/cooking/planning/slots';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { planDish } from '../../../stores/cooking/planning/slotActions';
import { AppText } from '../../ui/AppText';
import { Section } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import type { DishPickerProps } from './dishPickerProps';
import { MealCover } from './MealCover';
import { MealRow } from './MealRow';
import type { SlotSheetPage } from './SlotEditor';

const MAX_REHEAT_OPTION_COUNT = 3;
const SIGNS = ['−', '±', '+'];

interface AlternativeListProps extends DishPickerProps {
  /** False for a slot without a recipe, which has no energy to compare with. */
  isSwap: boolean;
  onOpenPage: (page: SlotSheetPage) => void;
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
  slotKey,
  isSwap,
  onOpenPage,
  onClose,
}: AlternativeListProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatCourse, formatPortion, formatServings, formatSlot } = usePlanFormatters();
  const { formatDuration } = useRecipeFormatters();
  const alternatives = useMemo(() => listAlternatives(plan.slots, slotKey, plan), [plan, slotKey]);
  const reheatOptions = useMemo(() => {
    const currentId = getSlotRecipeId(getSlot(plan.slots, slotKey));
    return listReheatOptions(plan.slots, slotKey, plan)
      .filter(({ dish }) => dish.recipeId !== currentId)
      .slice(0, MAX_REHEAT_OPTION_COUNT);
  }, [plan, slotKey]);

  function selectDish(dish: Dish, course: Course): Promise<void> {
    onClose();
    return planDish(slotKey, dish, formatCourse(course));
  }

  return (
    <>
      <Row isWrapping>
        <Chip icon="search" label={t('swap.browse')} onPress={() => onOpenPage('pick')} />
        <Chip icon="nutrition-outline" label={t('swap.food')} onPress={() => onOpenPage('food')} />
        <Chip icon="create-outline" label={t('swap.note')} onPress={() => onOpenPage('note')} />
      </Row>
      {reheatOptions.length > 0 && (
        <Section title={t('swap.reheat')}>
          <ListGroup>
            {reheatOptions.map(({ dish, meal, cookKey, availableServings }, index) => (
              <MealRow
                key={index}
                testID="reheat-option"
                leading={<MealCover recipe={meal.recipe} />}
                captions={[
                  cookKey
                    ? t('swap.cookMore', { slot: formatSlot(cookKey) })
                    : t('swap.leftover', { servings: formatServings(availableServings) }),
                ]}
                title={formatCourse(meal)}
                subtitle={formatPortion(meal)}
                onPress={() => selectDish(dish, meal)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {alternatives.length === 0 ? (
        <Notice message={t('swap.none')} />
      ) : (
        <Section title={t('swap.suggestions')}>
          <ListGroup>
            {alternatives.map((alternative) => (
              <MealRow
                key={alternative.recipe.id}
                testID="alternative"
                leading={<MealCover recipe={alternative.recipe} />}
                captions={[
                  formatDuration((alternative.recipe.minutes ?? 0) * 60),
                  alternative.recipe.collection === 'family' && t('swap.family'),
                ]}
                title={formatCourse(alternative)}
                subtitle={formatPortion(alternative)}
                onPress={() => selectDish(createRecipeDish(alternative, true), alternative)}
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
