import { FakeNotificationScheduler } from '@tarelka/dev-fakes/FakeNotificationScheduler';
import type { NotificationServices } from '@tarelka/mobile/src/services/platform/notifications/types';
import { Platform } from 'react-native';

/**
 * A phone keeps its real notifications. A browser gets the fake, exposed as `fakeNotifications`;
 * with `?notifications=denied` in the address it refuses permission.
 */
export function createRemindersOverrides(): Partial<NotificationServices> {
  if (Platform.OS !== 'web') return {};
  const isDenied = new URLSearchParams(location.search).get('notifications') === 'denied';
  const notifications = new FakeNotificationScheduler(isDenied ? 'denied' : 'granted');
  Object.assign(globalThis, { fakeNotifications: notifications });
  return { notifications };
}
