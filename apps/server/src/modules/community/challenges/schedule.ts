import {
  getDateInTimeZone,
  getWeekStart,
  type LocalDate,
} from '@tarelka/core/platform/common/dates';

/** UTC+14, where each date starts first. */
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

/** Returns the latest calendar date that any user can have at `timeMs`. */
export function getLatestDate(timeMs: number): LocalDate {
  return getDateInTimeZone(timeMs, EASTERNMOST_TIME_ZONE);
}

/** Lists the Monday of the current UTC week, and the next one once it has begun anywhere. */
export function listDueWeekStarts(timeMs: number): LocalDate[] {
  return [...new Set([getDateInTimeZone(timeMs, 'UTC'), getLatestDate(timeMs)].map(getWeekStart))];
}
