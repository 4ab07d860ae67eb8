import type { ReminderKind } from '@tarelka/core/health/reminders/reminder';
import type { IconName } from '../../ui/Icon';

export const REMINDER_ICONS: Record<ReminderKind, IconName> = {
  meal: 'restaurant-outline',
  water: 'water-outline',
  workout: 'barbell-outline',
  weighIn: 'scale-outline',
  custom: 'notifications-outline',
};
