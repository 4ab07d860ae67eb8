import type { Reminder, ReminderValues } from '@tarelka/core/health/reminders/reminder';
import { buildReminderSchedule, type LoggedMeals } from '@tarelka/core/health/reminders/schedule';
import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';
import type { NotificationRequest } from '@tarelka/core/platform/notifications/NotificationScheduler';
import { create } from 'zustand';
import { i18n } from '../../../i18n';
import { getServices } from '../../platform/common/servicesStore';

interface NotificationState {
  /** Reminders that exceed the system's limit of scheduled notifications. */
  skippedIds: string[];
  hasSchedulingFailed: boolean;
}

export const useNotificationStore = create<NotificationState>(() => ({
  skippedIds: [],
  hasSchedulingFailed: false,
}));

const enqueueScheduling = createSerialQueue();

export function getReminderTitle({ kind, meal, text }: ReminderValues): string {
  if (kind === 'meal') return i18n.t(`meals.${meal}`);
  return (kind === 'custom' && text) || i18n.t(`reminders:kinds.${kind}`);
}

function getReminderPath({ kind, meal }: ReminderValues): string {
  return {
    meal: `/add-food?meal=${meal}`,
    water: '/diary',
    workout: '/health?section=workouts',
    weighIn: '/progress?action=logWeight',
    custom: '/',
  }[kind];
}

/** Replaces the scheduled reminders. Calls run in order, and a failure is kept in the store. */
export function scheduleReminders(
  reminders: readonly Reminder[],
  loggedMeals?: LoggedMeals,
): Promise<void> {
  const { notifications } = getServices();
  const { entries, skippedIds } = buildReminderSchedule(
    reminders,
    notifications.maxRequestCount,
    loggedMeals,
  );
  const requests = entries.map(({ reminder, trigger }): NotificationRequest => ({
    id: [reminder.id, reminder.time, trigger.weekday ?? 'daily'].join('/'),
    title: getReminderTitle(reminder),
    body: i18n.t(`reminders:bodies.${reminder.kind}`),
    path: getReminderPath(reminder),
    trigger,
  }));
  return enqueueScheduling(() => notifications.replaceRequests(requests)).then(
    () => useNotificationStore.setState({ skippedIds, hasSchedulingFailed: false }),
    () => useNotificationStore.setState({ hasSchedulingFailed: true }),
  );
}
