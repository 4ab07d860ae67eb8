import { DAY_MS } from '../../../platform/common/clock';
import { getLocalDate, localDateSchema, type LocalDate } from '../../../platform/common/dates';
import { getLocalTime } from '../../../platform/common/dayStart';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const YEAR_FIRST = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?=$|[T\s,])/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)(?=$|\d{6}$|[T\s])/;
const YEAR_LAST = /^(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d{2})(?=\.?$|[\s,г])/;
const DAY_BEFORE_NAME =
  /^(\d{1,2})(?:st|nd|rd|th)?[-. ]{1,2}([a-zäа-я]{3,9})[-., ]{1,2}(\d{4}|\d{2})(?![\d:])/;
const NAME_BEFORE_DAY = /^([a-zäа-я]{3,9})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})(?!\d)/;
const WEEKDAY_PREFIX =
  /^(mo|tu|we|th|fr|sa|su|di|mi|do|so|пн|пон|вт|ср|чт|чет|пт|пят|сб|суб|вс|вос)[a-zа-я]{0,8}\.?,?\s+/i;
/** In the order of `Date.getUTCDay`. */
const WEEKDAYS = [
  'sun(day)?|вс|воскресенье',
  'mon(day)?|пн|понедельник',
  'tue(s|sday)?|вт|вторник',
  'wed(nesday)?|ср|среда',
  'thu(rs?|rsday)?|чт|четверг',
  'fri(day)?|пт|пятница',
  'sat(urday)?|сб|суббота',
].map((names) => new RegExp(`^(${names})\\.?$`, 'i'));
const NUMERIC_DAY_AND_MONTH = /^\d{1,2}([-/.])\d{1,2}(?=\.?$|,? )/;
const NAMED_DAY_AND_MONTH =
  /^(\d{1,2}(st|nd|rd|th)?[-. ][a-zäа-я]{3,9}|[a-zäа-я]{3,9}\.? \d{1,2}(st|nd|rd|th)?)(?=\.?$|,? )/i;
/** Any year that has 29 February. */
export const LEAP_YEAR = 2000;
const TIME_BEFORE_DATE = /^(\d{1,2}(?::\d\d){1,2}(?: ?[ap]m)?),? (.{6,})$/i;
const UNIX_TIME = /^\d{10}(\d{3})?$/;
/** Midnight UTC is how programs write a date without a time. */
const UTC_TIME = /^(\d{4}-\d\d-\d\d)[T ](?!00:00:00)(\d\d:\d\d:\d\d)(?:\.\d+)? ?(?:Z|\+00:?00)$/;
/** As in POSIX, a two-digit year from this one on is in the 20th century. */
const FIRST_PAST_CENTURY_YEAR = 69;
const SERIAL_NUMBER = /^([3-6]\d{4})(?:[.,]\d+)?$/;
/** Day 0 of spreadsheet serial dates. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
// prettier-ignore
const MONTH_PREFIXES = [
  ['jan', 'янв'], ['feb', 'фев'], ['mar', 'мар', 'mär', 'mrz'], ['apr', 'апр'], ['may', 'май', 'мая', 'mai'], ['jun', 'июн'],
  ['jul', 'июл'], ['aug', 'авг'], ['sep', 'сен'], ['oct', 'окт', 'okt'], ['nov', 'ноя'], ['dec', 'дек', 'dez'],
];
const CLOCK_TIME =
  /(?:^|[T\s])(\d{1,2})(?::([0-5]\d)(?::\d\d(?:\.\d{1,9})?)?|(?=\s?[ap]\.?m\b))\s?(?:([ap])\.?m)?/i;

function padNumber(value: number | string): string {
  return String(value).padStart(2, '0');
}

function buildDate(year = '', month: number | string = '', day = ''): LocalDate | null {
  const century = Number(year) < FIRST_PAST_CENTURY_YEAR ? '20' : '19';
  const date = `${year.padStart(4, century)}-${padNumber(month)}-${padNumber(day)}`;
  return localDateSchema.safeParse(date).data ?? null;
}

function findMonthNumber(name = ''): number {
  return MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(name.slice(0, 3))) + 1;
}

/** Removes a weekday, puts the date first, and converts a time in UTC to the device's time zone. */
function normalizeCell(text: string): string {
  const [, date, time] = UTC_TIME.exec(text) ?? [];
  let timeMs = date ? Date.parse(`${date}T${time}Z`) : NaN;
  if (UNIX_TIME.test(text)) timeMs = Number(text.padEnd(13, '0'));
  return Number.isNaN(timeMs)
    ? text.replace(WEEKDAY_PREFIX, '').replace(TIME_BEFORE_DATE, '$2 $1')
    : `${getLocalDate(timeMs)} ${getLocalTime(timeMs)}`;
}

/** Parses the date at the start of `cell`. `order` applies to numeric dates that do not start with a full year. */
export function parseDateCell(cell: string, order: DateOrder): LocalDate | null {
  const text = normalizeCell(cell);
  let match = YEAR_FIRST.exec(text) ?? COMPACT_DATE.exec(text);
  if (match) return buildDate(match[1], match[2], match[3]);
  match = YEAR_LAST.exec(text);
  if (match) {
    const [, first, separator, second, year] = match;
    if (order === 'yearFirst')
      return separator === '-' && first?.length === 2 ? buildDate(first, second, year) : null;
    return order === 'dayFirst' ? buildDate(year, second, first) : buildDate(year, first, second);
  }
  const lowerCaseText = text.toLowerCase().replace(/\s+/g, ' ');
  match = DAY_BEFORE_NAME.exec(lowerCaseText);
  if (match) return buildDate(match[3], findMonthNumber(match[2]), match[1]);
  match = NAME_BEFORE_DAY.exec(lowerCaseText);
  if (match) return buildDate(match[3], findMonthNumber(match[1]), match[2]);
  match = SERIAL_NUMBER.exec(text);
  return match && new Date(SERIAL_EPOCH_MS + Number(match[1]) * DAY_MS).toISOString().slice(0, 10);
}

/** A plain number is not taken for a serial date here. */
export function isDateText(text: string): boolean {
  return !/^\d+([.,]\d+)?$/.test(text) && DATE_ORDERS.some((order) => parseDateCell(text, order));
}

/** True when `text` is a time of day, or the weekday of `dateText`. */
export function isPartOfDay(text: string, dateText: string): boolean {
  const weekday = WEEKDAYS.findIndex((pattern) => pattern.test(text));
  if (weekday < 0) return /^\d{1,2}(:\d\d){1,2}\s?([ap]m)?$/i.test(text);
  return DATE_ORDERS.some(
    (order) => new Date(parseDateCell(dateText, order) ?? NaN).getUTCDay() === weekday,
  );
}

/** Returns `cell` with `year` after its day and month, or null unless it is a date without one. */
export function insertYear(cell: string, year: number): string | null {
  const text = cell.replace(WEEKDAY_PREFIX, '');
  const numericMatch = NUMERIC_DAY_AND_MONTH.exec(text);
  const [dayAndMonth] = numericMatch ?? NAMED_DAY_AND_MONTH.exec(text) ?? [];
  if (!dayAndMonth || isDateText(text)) return null;
  const formatDate = (value: number): string =>
    `${dayAndMonth}${numericMatch?.[1] ?? ' '}${value}${text.slice(dayAndMonth.length)}`;
  return isDateText(formatDate(LEAP_YEAR)) ? formatDate(year) : null;
}

/** True for any form that a date column can hold, serial numbers and dates without a year included. */
export function isDateCell(text: string): boolean {
  const dateText = insertYear(text, LEAP_YEAR) ?? text;
  return DATE_ORDERS.some((order) => parseDateCell(dateText, order));
}

/** Joins the cells of a day column and a month column into a date that has one reading. */
export function joinDayAndMonth(day: string, month: string): string {
  return `${day} ${MONTH_PREFIXES[Number(month) - 1]?.[0] ?? month}`;
}

/** Returns the time of day in `text` as `hh:mm`, or null. */
export function parseTimeCell(text: string): string | null {
  const [, hourText, minute = '00', period] = CLOCK_TIME.exec(normalizeCell(text)) ?? [];
  const hour = period
    ? (Number(hourText) % 12) + (period.toLowerCase() === 'p' ? 12 : 0)
    : Number(hourText);
  return hour < 24 ? `${padNumber(hour)}:${minute}` : null;
}

/** Infers the order of day and month from all the date cells of a file. */
export class DateOrderDetector {
  private readonly provenOrders = new Set<DateOrder>();
  private ambiguousText: string | null = null;
  private yearFirstText: string | null = null;
  private previousText = '';

  addCell(text: string): void {
    const dateText = YEAR_LAST.exec(normalizeCell(text))?.[0];
    if (!dateText) return;
    const [dayFirstDate, monthFirstDate, yearFirstDate] = DATE_ORDERS.map((order) =>
      parseDateCell(dateText, order),
    );
    // When only the last field changes from one row to the next, it may be the day.
    const isSameMonth = dateText.slice(0, -2) === this.previousText.slice(0, -2);
    if (yearFirstDate && isSameMonth && dateText !== this.previousText)
      this.yearFirstText ??= dateText;
    this.previousText = dateText;
    if (dayFirstDate === monthFirstDate) return;
    if (dayFirstDate && monthFirstDate) this.ambiguousText ??= dateText;
    else this.provenOrders.add(dayFirstDate ? 'dayFirst' : 'monthFirst');
  }

  /** Returns the order, or a cell that has two readings when the file does not determine it. */
  getResult(): { order: DateOrder } | { ambiguousText: string } {
    const { provenOrders, ambiguousText, yearFirstText } = this;
    if (yearFirstText) return { ambiguousText: yearFirstText };
    // No locale writes the month first between dots.
    const isDotted = provenOrders.size === 0 && ambiguousText?.includes('.');
    if (ambiguousText !== null && provenOrders.size !== 1 && !isDotted) return { ambiguousText };
    const [order = 'dayFirst'] = provenOrders;
    return { order };
  }
}
