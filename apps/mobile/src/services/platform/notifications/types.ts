import type { NotificationScheduler } from '@tarelka/core/platform/notifications/NotificationScheduler';

export interface RemindersServices {
  notifications: NotificationScheduler;
}
