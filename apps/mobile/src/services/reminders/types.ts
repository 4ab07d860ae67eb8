import type { NotificationScheduler } from '@tarelka/core/reminders/NotificationScheduler';

export interface RemindersServices {
  notifications: NotificationScheduler;
}
