import { notifications } from './notifications';
import type { NotificationServices } from './types';

export function createNotificationServices(): NotificationServices {
  return { notifications };
}
