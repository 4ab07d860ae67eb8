import type { PlanInputs } from '@tarelka/core/cooking/planning/planContext';
import type { PlannedDay } from '@tarelka/core/cooking/planning/plannedMeals';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Layout';
import { ListGroup } from '../../ui/List';
import { ProgressBar } from '../../ui/Progress';
import { Touchable } from '../../ui/Touchable';

interface DayCardProps {
  day: PlannedDay;
  /** Shown until the day's own targets have loaded. */
  averageTargets: PlanInputs['targets'];
  onCollapse: () => void;
  /** The rows of the day's slots. */
  children: ReactNode;
}

export function DayCard({
  day: { date, totals },
  averageTargets,
  onCollapse,
  children,
}: DayCardProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { formatNumber, formatKcal, formatGrams } = useFormatters();
  const { formatWeekday, formatShortDate } = usePlanFormatters();
  const targets = useTargets(date).data?.values ?? averageTargets;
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
      {children}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, padding: spacing.md } });
