import type { RepeatingTrigger } from '../../platform/notifications/NotificationScheduler';
import { WEEKDAYS, type Reminder } from './reminder';

export interface ReminderSchedule {
  entries: { reminder: Reminder; trigger: RepeatingTrigger }[];
  /** Enabled reminders that do not fit into the system's limit. */
  skippedIds: string[];
}

function listTriggers({ time, days }: Reminder): RepeatingTrigger[] {
  const weekdays =
    days.length === WEEKDAYS.length ? [null] : days.map((isoWeekday) => (isoWeekday % 7) + 1);
  return weekdays.map((weekday) => ({
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
    weekday,
  }));
}

/** Schedules each enabled reminder on all of its days or not at all; earlier items take precedence. */
export function buildReminderSchedule(
  reminders: readonly Reminder[],
  maxRequestCount: number,
): ReminderSchedule {
  const schedule: ReminderSchedule = { entries: [], skippedIds: [] };
  for (const reminder of reminders.filter(({ enabled }) => enabled)) {
    const triggers = listTriggers(reminder);
    if (schedule.entries.length + triggers.length > maxRequestCount)
      schedule.skippedIds.push(reminder.id);
    else schedule.entries.push(...triggers.map((trigger) => ({ reminder, trigger })));
  }
  return schedule;
}
