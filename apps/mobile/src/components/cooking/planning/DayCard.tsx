import { listShownMeals, sumMealNutrients } from '@tarelka/core/cooking/planning/plannedMeals';
import { getSlot, type SlotKey } from '@tarelka/core/cooking/planning/slots';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useDayMeals } from '../../../hooks/cooking/planning/useDayMeals';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { ProgressBar } from '../../ui/Progress';
import { Touchable } from '../../ui/Touchable';
import type { SlotSheetPage } from './SlotEditor';
import { SlotRow } from './SlotRow';

interface DayCardProps {
  plan: WeekPlan;
  date: LocalDate;
  onCollapse: () => void;
  /** Undefined in an archived week. */
  onEdit?: (slotKey: SlotKey, page: SlotSheetPage) => void;
}

export function DayCard({ plan, date, onCollapse, onEdit }: DayCardProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { formatNumber, formatKcal, formatGrams } = useFormatters();
  const { formatWeekday, formatShortDate } = usePlanFormatters();
  const targets = useTargets(date).data?.values ?? plan.targets;
  const meals = useDayMeals(plan, date);
  const totals = sumMealNutrients(meals);
  const shownMeals = listShownMeals(plan.slots, date, plan.settings);
  const isToday = date === useToday();
  return (
    <ListGroup testID={`plan-day-${date}`}>
      <Touchable aria-expanded onPress={onCollapse} style={styles.header}>
        <Row justify="space-between" isWrapping>
          <AppText role="heading" variant="title">
            {formatWeekday(date)}
          </AppText>
          <AppText variant="smallStrong" color={isToday ? 'accent' : 'secondary'}>
            {isToday ? t('common:dates.today') : formatShortDate(date)}
          </AppText>
        </Row>
        <ProgressBar value={totals.kcal} max={targets.kcal} thickness={4} />
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="small" color="secondary" isNumeric>
            {t('dayKcal', { value: formatNumber(totals.kcal), target: formatKcal(targets.kcal) })}
          </AppText>
          <AppText variant="small" color="secondary" isNumeric>
            {t('dayProtein', {
              value: formatNumber(totals.protein ?? 0),
              target: formatGrams(targets.proteinG),
            })}
          </AppText>
        </Row>
      </Touchable>
      {(shownMeals.length > 0 ? shownMeals : MEALS).map((meal) => (
        <SlotRow
          key={meal}
          slot={getSlot(plan.slots, { date, meal })}
          plannedMeal={meals.find((plannedMeal) => plannedMeal.meal === meal)}
          onEdit={onEdit && ((page) => onEdit({ date, meal }, page))}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, padding: spacing.md } });
