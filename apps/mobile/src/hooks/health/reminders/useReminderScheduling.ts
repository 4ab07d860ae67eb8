import { MEALS } from '@tarelka/core/diary/entries/meals';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDiaryDay } from '../../../stores/diary/entries/diaryStore';
import { scheduleReminders } from '../../../stores/health/reminders/notificationStore';
import { useReminders } from '../../../stores/health/reminders/reminderStore';
import {
  getCurrentTime,
  useDayStartHour,
  useToday,
} from '../../../stores/platform/common/clockStore';
import { getServices } from '../../../stores/platform/common/servicesStore';
import {
  refreshNotificationPermission,
  useNotificationPermissionStore,
} from '../../../stores/platform/notifications/permissionStore';
import { getSession } from '../../../stores/platform/sessions/sessionStore';
import { openTabPath } from '../../platform/common/openTabPath';
import { useForegroundEffect } from '../../platform/common/useForegroundEffect';
import { useFormatters } from '../../platform/common/useFormatters';
import { useLatestCallback } from '../../platform/common/useLatestCallback';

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
  const [today, dayStartHour] = [useToday(), useDayStartHour()];
  const entries = useDiaryDay(today).data?.entries;
  const meals = entries && MEALS.filter((meal) => entries.some((entry) => entry.meal === meal));
  const mealsKey = meals?.join();
  const refreshSchedule = useLatestCallback(() => {
    if (reminders && meals && permission)
      void scheduleReminders(permission === 'granted' ? reminders : [], {
        meals,
        timeMs: getCurrentTime(),
        dayStartHour,
      });
  });

  useForegroundEffect(() => {
    void refreshNotificationPermission();
    // The time zone or the exact-alarm permission may have changed.
    refreshSchedule();
  });
  useEffect(() => {
    void refreshNotificationPermission();
    getSession().sessionCleanups.add(cancelReminders);
    return getServices().notifications.subscribeToTaps(openReminderPath);
  }, []);
  useEffect(
    () => refreshSchedule(),
    [refreshSchedule, reminders, permission, language, mealsKey, today, dayStartHour],
  );
}
