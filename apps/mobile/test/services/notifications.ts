import { FakeNotificationScheduler } from '@tarelka/dev-fakes/FakeNotificationScheduler';
import type { NotificationServices } from '../../src/services/platform/notifications/types';

export function createNotificationTestServices(): NotificationServices {
  return { notifications: new FakeNotificationScheduler() };
}
