import moment from 'moment';
import { z } from 'zod';

const DATE_FORMAT = 'YYYY-MM-DD';

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

/** A calendar date without a time zone, as `yyyy-mm-dd`. */
export type LocalDate = string;
export const localDateSchema = z.iso.date().refine(isSupportedYear, 'year must be 1900-2199');

/** A UTC instant in the format of `Date.prototype.toISOString`. */
export const instantSchema = z.iso.datetime().refine(isSupportedYear, 'year must be 1900-2199');

/** A wall-clock time as `hh:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1 });

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function formatUtcDate(timeMs: number): LocalDate {
  return formatInstant(timeMs).slice(0, 10);
}

/** Returns the calendar date of `timeMs` in the time zone of the device. */
export function getLocalDate(timeMs: number): LocalDate {
  return moment(timeMs).format(DATE_FORMAT);
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar date of `timeMs` in the IANA `timeZone`; throws RangeError if unknown. */
export function getDateInTimeZone(timeMs: number, timeZone: string): LocalDate {
  const cacheKey = timeZone.toLowerCase();
  const formatter =
    formattersByTimeZone.get(cacheKey) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formattersByTimeZone.set(cacheKey, formatter);
  return formatter.format(timeMs);
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    getDateInTimeZone(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isKnownTimeZone, 'unknown IANA time zone');

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(Date.parse(date)).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns `endDate` minus `startDate` in days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return moment.utc(Date.parse(endDate)).diff(Date.parse(startDate), 'days');
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return moment.utc(Date.parse(date)).startOf('isoWeek').format(DATE_FORMAT);
}

export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}
