import { isMainMeal } from '@tarelka/core/cooking/planning/groupSlots';
import { findSlotTitle } from '@tarelka/core/cooking/planning/planContext';
import type { PlannedDay } from '@tarelka/core/cooking/planning/plannedMeals';
import { getSlot } from '@tarelka/core/cooking/planning/slots';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { Touchable } from '../../ui/Touchable';
import { DayLabel } from './DayLabel';

interface DaySummaryProps {
  plan: WeekPlan;
  day: PlannedDay;
  onExpand: () => void;
}

/** A collapsed day: one line per dish, where a lunch or dinner is marked as cooked or reheated. */
export function DaySummary({
  plan,
  day: { date, meals },
  onExpand,
}: DaySummaryProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { formatCourse, formatWeekday } = usePlanFormatters();
  const lines = MEALS.flatMap((meal) => {
    const plannedMeal = meals.find((candidate) => candidate.meal === meal);
    const title = plannedMeal
      ? formatCourse(plannedMeal)
      : findSlotTitle(getSlot(plan.slots, { date, meal }), plan);
    if (!title) return [];
    const preparation = plannedMeal?.cookedServings ? ('cook' as const) : ('reheat' as const);
    return { meal, title, preparation: plannedMeal && isMainMeal(meal) ? preparation : null };
  });
  const descriptions = lines.map(({ meal, title, preparation }) =>
    [t(`common:meals.${meal}`), title, preparation && t(`slot.${preparation}`)]
      .filter(Boolean)
      .join(', '),
  );
  return (
    <ListGroup testID={`plan-summary-${date}`}>
      <Touchable
        aria-expanded={false}
        aria-label={[
          formatWeekday(date),
          ...(lines.length > 0 ? descriptions : [t('slot.empty')]),
        ].join('. ')}
        onPress={onExpand}
        style={styles.row}
      >
        <DayLabel date={date} />
        <Column gap="xs" isFlexible>
          {lines.length === 0 && (
            <AppText variant="small" color="tertiary">
              {t('slot.empty')}
            </AppText>
          )}
          {lines.map(({ meal, title, preparation }) => (
            <Row key={meal}>
              <AppText
                testID="dish-name"
                variant={preparation === 'cook' ? 'smallStrong' : 'small'}
                color={isMainMeal(meal) ? 'text' : 'secondary'}
                numberOfLines={isMainMeal(meal) ? 2 : 1}
                isFlexible
              >
                {title}
              </AppText>
              {preparation && (
                <AppText variant="caption" color={preparation === 'cook' ? 'accent' : 'tertiary'}>
                  {t(`slot.${preparation}`)}
                </AppText>
              )}
            </Row>
          ))}
        </Column>
      </Touchable>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
