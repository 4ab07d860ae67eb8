import { FakeNotificationScheduler } from '@tarelka/dev-fakes/FakeNotificationScheduler';
import type { RemindersServices } from '../../src/services/platform/notifications/types';

export function createRemindersTestServices(): RemindersServices {
  return { notifications: new FakeNotificationScheduler() };
}
