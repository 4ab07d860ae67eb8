import type { NotificationScheduler } from '@tarelka/core/platform/notifications/NotificationScheduler';

export interface NotificationServices {
  notifications: NotificationScheduler;
}
