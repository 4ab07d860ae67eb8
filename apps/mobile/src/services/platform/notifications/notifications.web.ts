import type { NotificationScheduler } from '@tarelka/core/platform/notifications/NotificationScheduler';

/** A browser cannot schedule a notification for a time when the page is closed. */
export const notifications: NotificationScheduler = {
  maxRequestCount: Infinity,
  getPermission: () => Promise.resolve('unsupported'),
  requestPermission: () => Promise.resolve('unsupported'),
  openSettings: () => Promise.resolve(),
  canScheduleExactly: () => true,
  openExactAlarmSettings: () => undefined,
  replaceRequests: () => Promise.resolve(),
  scheduleAlarm: () => Promise.resolve(),
  cancelAlarm: () => Promise.resolve(),
  subscribeToTaps: () => () => undefined,
};
