import moment from 'moment';
import { addDays, getLocalDate, type LocalDate } from './dates';

// A day that starts at `dayStartHour` also holds the earlier hours of the next calendar date.
// Every function uses the time zone of the device.

/** Returns the hour within the day, which exceeds 23 between midnight and `dayStartHour`. */
export function getDayHour(timeMs: number, dayStartHour: number): number {
  const hour = new Date(timeMs).getHours();
  return hour < dayStartHour ? hour + 24 : hour;
}

export function getDiaryDate(timeMs: number, dayStartHour: number): LocalDate {
  const date = getLocalDate(timeMs);
  return getDayHour(timeMs, dayStartHour) >= 24 ? addDays(date, -1) : date;
}

/** Returns the instant at which the clock shows `time` (`hh:mm`) during the day `date`. */
export function getDiaryTimeMs(date: LocalDate, time: string, dayStartHour: number): number {
  const calendarDate = Number(time.slice(0, 2)) < dayStartHour ? addDays(date, 1) : date;
  return moment(`${calendarDate}T${time}`).valueOf();
}

/** Returns the wall-clock time of `timeMs` as `hh:mm`. */
export function getLocalTime(timeMs: number): string {
  return moment(timeMs).format('HH:mm');
}
