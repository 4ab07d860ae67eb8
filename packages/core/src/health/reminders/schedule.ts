import type { Meal } from '../../diary/entries/meals';
import { HOUR_MS } from '../../platform/common/clock';
import { getDiaryDate, getDiaryTimeMs } from '../../platform/common/dayStart';
import type { RepeatingTrigger } from '../../platform/notifications/NotificationScheduler';
import { WEEKDAYS, type Reminder } from './reminder';

export interface ReminderSchedule {
  entries: { reminder: Reminder; trigger: RepeatingTrigger }[];
  /** Enabled reminders that do not fit into the system's limit. */
  skippedIds: string[];
}

/** An inexact Android alarm can be delivered this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** The meals that have an entry on the diary date of `timeMs`. */
export interface LoggedMeals {
  meals: readonly Meal[];
  timeMs: number;
  dayStartHour: number;
}

/** Returns the days of `reminder` without the one on which it would announce a logged meal. */
function listRemainingDays(
  reminder: Reminder,
  { meals, timeMs, dayStartHour }: LoggedMeals,
): Reminder['days'] {
  if (reminder.kind !== 'meal' || !meals.includes(reminder.meal)) return reminder.days;
  const dueTimeMs = getDiaryTimeMs(getDiaryDate(timeMs, dayStartHour), reminder.time, dayStartHour);
  if (dueTimeMs + MAX_DELIVERY_DELAY_MS < timeMs) return reminder.days;
  return reminder.days.filter((isoWeekday) => isoWeekday % 7 !== new Date(dueTimeMs).getDay());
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

/**
 * Schedules each enabled reminder on all of its days or not at all; earlier items take precedence.
 * A repeating trigger cannot skip one occurrence, so the reminder of a logged meal omits that
 * weekday until the next call, provided that its weekly triggers fit into `maxRequestCount`.
 */
export function buildReminderSchedule(
  reminders: readonly Reminder[],
  maxRequestCount: number,
  loggedMeals?: LoggedMeals,
): ReminderSchedule {
  const schedule: ReminderSchedule = { entries: [], skippedIds: [] };
  for (const reminder of reminders.filter(({ enabled }) => enabled)) {
    const triggers = listTriggers(reminder);
    if (schedule.entries.length + triggers.length > maxRequestCount)
      schedule.skippedIds.push(reminder.id);
    else schedule.entries.push(...triggers.map((trigger) => ({ reminder, trigger })));
  }
  if (!loggedMeals) return schedule;
  for (const reminder of new Set(schedule.entries.map((entry) => entry.reminder))) {
    const triggers = listTriggers({ ...reminder, days: listRemainingDays(reminder, loggedMeals) });
    const entries = [
      ...schedule.entries.filter((entry) => entry.reminder !== reminder),
      ...triggers.map((trigger) => ({ reminder, trigger })),
    ];
    if (entries.length <= maxRequestCount) schedule.entries = entries;
  }
  return schedule;
}
