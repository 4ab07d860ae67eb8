import { WEEKDAYS, type Reminder } from '@tarelka/core/reminders/reminder';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../stores/clockStore';
import { getReminderTitle, useNotificationStore } from '../../stores/reminders/notificationStore';
import { updateReminder } from '../../stores/reminders/reminderStore';
import { ListRow } from '../ui/List';
import { Touchable } from '../ui/Touchable';
import { REMINDER_ICONS } from './reminderIcons';

const DAY_SET_NAMES: Record<string, 'everyDay' | 'workdays' | 'weekends'> = {
  '1234567': 'everyDay',
  '12345': 'workdays',
  '67': 'weekends',
};

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t } = useTranslation('reminders');
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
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
          onPress={() => updateReminder(id, { enabled: !enabled })}
          style={styles.switchTarget}
        >
          <View
            style={[
              styles.switchTrack,
              {
                backgroundColor: enabled ? colors.accent : colors.strongBorder,
                alignItems: enabled ? 'flex-end' : 'flex-start',
              },
            ]}
          >
            <View style={[styles.switchThumb, { backgroundColor: colors.onFill }]} />
          </View>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  switchTarget: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  switchTrack: { width: 48, padding: 3, borderRadius: radii.full },
  switchThumb: { width: 22, height: 22, borderRadius: radii.full },
});
