import { WEEKDAYS, type Weekday } from '@tarelka/core/health/reminders/reminder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekdayToggles } from '../../ui/WeekdayToggles';

interface WeekdayPickerProps {
  days: readonly Weekday[];
  onChange: (days: Weekday[]) => void;
}

export function WeekdayPicker({ days, onChange }: WeekdayPickerProps): ReactElement {
  const { t } = useTranslation('reminders');
  return (
    <WeekdayToggles
      label={t('days')}
      weekdays={WEEKDAYS}
      days={days}
      getDayLabel={(day) => t(`weekdays.${day}`)}
      onChange={onChange}
    />
  );
}
