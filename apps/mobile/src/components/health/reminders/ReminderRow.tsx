import { WEEKDAYS, type Reminder } from '@tarelka/core/health/reminders/reminder';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import {
  getReminderTitle,
  useNotificationStore,
} from '../../../stores/health/reminders/notificationStore';
import { updateReminder } from '../../../stores/health/reminders/reminderStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { ListRow, SwitchTrack } from '../../ui/List';
import { Touchable } from '../../ui/Touchable';
import { REMINDER_ICONS } from './reminderIcons';

const DAY_SET_NAMES: Record<string, 'everyDay' | 'workdays' | 'weekends'> = {
  '1234567': 'everyDay',
  '12345': 'workdays',
  '67': 'weekends',
};

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const { id, enabled } = reminder;
  const isSkipped = useNotificationStore((state) => state.skippedIds.includes(id));
  const time = formatDate(`${useToday()}T${reminder.time}`, 'LT');
  const title = getReminderTitle(reminder);
  const days = WEEKDAYS.filter((day) => reminder.days.includes(day));
  const daySetName = DAY_SET_NAMES[days.join('')];
  const daysText = daySetName ? t(daySetName) : days.map((day) => t(`weekdays.${day}`)).join(', ');
  return (
    <ListRow
      testID="reminder"
      icon={isSkipped ? 'warning-outline' : REMINDER_ICONS[reminder.kind]}
      iconColor={isSkipped ? 'warning' : 'accent'}
      title={title}
      subtitle={`${time} · ${isSkipped ? t('overLimit') : daysText}`}
      onPress={() => router.push(`/reminders/${id}`)}
      trailing={
        <Touchable
          role="switch"
          aria-checked={enabled}
          aria-label={`${title}, ${time}`}
          onPress={() => updateReminder(reminder, { enabled: !enabled })}
          style={styles.switchTarget}
        >
          <SwitchTrack isOn={enabled} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  switchTarget: { justifyContent: 'center', paddingHorizontal: spacing.sm },
});
