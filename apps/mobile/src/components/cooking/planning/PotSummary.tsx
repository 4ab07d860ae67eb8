import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { findPot } from '@tarelka/core/cooking/planning/pots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { usePlateNames } from '../../../hooks/cooking/planning/usePlateNames';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';

/** The meals that share the pot of `meal`, and each named eater's plate of it. */
export function PotSummary({
  meal,
  plan,
}: {
  meal: PlannedMeal;
  plan: WeekPlan;
}): ReactElement | null {
  const { t } = useTranslation('planning');
  const { formatPlateGrams, formatServings, formatShortDate } = usePlanFormatters();
  const namedPlates = meal.plates.filter(({ eaterId }) => eaterId !== null);
  const plateNames = usePlateNames(namedPlates, plan);
  const [cookSlot, ...reheatedSlots] = findPot(plan.slots, meal, plan);
  const lastSlot = reheatedSlots.at(-1);
  if (!lastSlot && namedPlates.length === 0) return null;
  return (
    <Column testID="pot-summary" gap="xs">
      {lastSlot && (
        <AppText variant="smallStrong">
          {t('edit.pot', {
            count: reheatedSlots.length + 1,
            dates: [...new Set([cookSlot.date, lastSlot.date])].map(formatShortDate).join(' – '),
          })}
        </AppText>
      )}
      {namedPlates.map(({ portion }, index) => (
        <Row key={index} justify="space-between">
          <AppText variant="small" color="secondary" isFlexible>
            {plateNames[index]}
          </AppText>
          <AppText variant="small" color="secondary" isNumeric>
            {meal.isServed ? '' : '≈ '}
            {formatPlateGrams(meal.servingGrams, portion) || formatServings(portion)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
