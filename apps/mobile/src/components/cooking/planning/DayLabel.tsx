import type { LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';

export function DayLabel({ date }: { date: LocalDate }): ReactElement {
  const { formatDate } = useFormatters();
  const { formatShortWeekday } = usePlanFormatters();
  const isToday = date === useToday();
  return (
    <Column align="center" style={styles.label}>
      <AppText variant="caption" color={isToday ? 'accent' : 'secondary'}>
        {formatShortWeekday(date)}
      </AppText>
      <AppText variant="subtitle" color={isToday ? 'accent' : 'text'} isNumeric>
        {formatDate(date, 'D')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 28 } });
