import { router } from 'expo-router';
import { useEffect } from 'react';
import { scheduleReminders } from '../../../stores/health/reminders/notificationStore';
import { useReminders } from '../../../stores/health/reminders/reminderStore';
import { getServices } from '../../../stores/platform/common/servicesStore';
import {
  refreshNotificationPermission,
  useNotificationPermissionStore,
} from '../../../stores/platform/notifications/permissionStore';
import { getSession } from '../../../stores/platform/sessions/sessionStore';
import { openTabPath } from '../../platform/common/openTabPath';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';
import { useFormatters } from '../../platform/common/useFormatters';

const TAB_PATH_PATTERN = /^\/(diary|health)?(\?|$)/;

function openReminderPath(path: string): void {
  if (TAB_PATH_PATTERN.test(path)) openTabPath(path);
  else router.push(path);
}

function cancelReminders(): Promise<void> {
  return scheduleReminders([]);
}

/** Keeps the system's notifications equal to the reminders, and opens the route of a tapped one. */
export function useReminderScheduling(): void {
  const reminders = useReminders().data;
  const permission = useNotificationPermissionStore((state) => state.permission);
  const { language } = useFormatters();

  useForegroundEffect(() => {
    void refreshNotificationPermission();
    // The time zone or the exact-alarm permission may have changed.
    if (reminders && permission === 'granted') void scheduleReminders(reminders);
  });
  useEffect(() => {
    void refreshNotificationPermission();
    getSession().sessionCleanups.add(cancelReminders);
    return getServices().notifications.subscribeToTaps(openReminderPath);
  }, []);
  useEffect(() => {
    if (reminders && permission) void scheduleReminders(permission === 'granted' ? reminders : []);
  }, [reminders, permission, language]);
}
