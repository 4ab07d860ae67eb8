import { getDateInTimeZone, type LocalDate } from '../../platform/common/dates';

/** A calendar date in the time zone that the account had at the date's first call. */
export interface QuotaDay {
  date: LocalDate;
  timeZone: string;
}

/**
 * Returns the day that a call at `timeMs` counts against. `latestDay` lasts until it has ended in
 * both its own time zone and `timeZone`, so a zone change neither resets nor repeats a date.
 */
export function resolveQuotaDay(
  latestDay: QuotaDay | undefined,
  timeZone: string,
  timeMs: number,
): QuotaDay {
  const date = getDateInTimeZone(timeMs, timeZone);
  const isLatestDayActive =
    latestDay &&
    (date <= latestDay.date || getDateInTimeZone(timeMs, latestDay.timeZone) <= latestDay.date);
  return isLatestDayActive ? latestDay : { date, timeZone };
}
