import { expect, test } from 'vitest';
import { getDiaryDate } from '../../platform/common/dayStart';
import { findEarliestTimeMs, findEntryTime, getEntryTime } from './entryTime';

const date = '2026-06-12';

test.each([
  ['2026-06-13T01:00', 0, '2026-06-13'],
  ['2026-06-13T02:59', 3, date],
  ['2026-06-13T03:00', 3, '2026-06-13'],
])('%s with a day start of %i is on %s', (time, dayStartHour, expected) => {
  expect(getDiaryDate(Date.parse(time), dayStartHour)).toBe(expected);
});

test.each([
  ['breakfast', '2026-06-12T07:40', 0, '07:40'],
  ['breakfast', '2026-06-12T21:00', 0, null],
  ['dinner', '2026-06-13T01:00', 3, '01:00'],
  ['dinner', '2026-06-13T01:00', 0, null],
])(
  '%s logged at %s with a day start of %i has the time %s',
  (meal, createdAt, dayStartHour, expected) => {
    expect(findEntryTime({ date, meal, createdAt }, dayStartHour)).toBe(expected);
  },
);

test('an edited time wins, and one before the day start is the latest of its day', () => {
  const entry = { date, meal: 'breakfast', createdAt: '2026-06-20T08:30' };
  expect(getEntryTime(entry, 0)).toBe('08:00');
  const entries = ['01:00', '23:00'].map((time) => ({ ...entry, time }));
  expect(findEarliestTimeMs(entries, 3)).toBe(Date.parse(`${date}T23:00`));
});
