import { afterEach, expect, test, vi } from 'vitest';
import { getDateInTimeZone, getLocalDate, getWeekStart, listDates } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Europe/Berlin', '2026-06-12T00:30+02:00', '2026-06-12'],
  ['Asia/Vladivostok', '2027-01-08T06:41+10:00', '2027-01-08'],
  ['America/Los_Angeles', '2026-12-31T23:59-08:00', '2026-12-31'],
])('the diary date in %s at %s is %s', (timeZone, instant, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(getLocalDate(Date.parse(instant))).toBe(expected);
  expect(getDateInTimeZone(Date.parse(instant), timeZone)).toBe(expected);
});

test('the week in which New York leaves daylight saving time has seven distinct dates', () => {
  vi.stubEnv('TZ', 'America/New_York');
  const dates = listDates(getWeekStart('2026-11-01'), 8);
  expect(dates.map((date) => date.slice(5))).toEqual([
    '10-26',
    '10-27',
    '10-28',
    '10-29',
    '10-30',
    '10-31',
    '11-01',
    '11-02',
  ]);
});
