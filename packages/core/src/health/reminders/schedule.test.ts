import { sampleRecords } from '@tarelka/dev-fakes/sampleRecords/reminders';
import { expect, test } from 'vitest';
import { reminderSchema, WEEKDAYS } from './reminder';
import { buildReminderSchedule } from './schedule';

const IOS_REQUEST_LIMIT = 64;

function createReminder(overrides) {
  return { ...sampleRecords.reminders, id: 'reminder', ...overrides };
}

function listTriggers(overrides) {
  return buildReminderSchedule([createReminder(overrides)], IOS_REQUEST_LIMIT).entries.map(
    ({ trigger }) => trigger,
  );
}

test.each(WEEKDAYS)('ISO weekday %i maps to getDay() + 1', (isoWeekday) => {
  // 1 June 2026 is a Monday.
  const expectedWeekday = new Date(2026, 5, isoWeekday).getDay() + 1;
  expect(listTriggers({ days: [isoWeekday], time: '08:05' })).toEqual([
    { weekday: expectedWeekday, hour: 8, minute: 5 },
  ]);
});

test('seven days need one daily trigger, and a disabled reminder none', () => {
  expect(listTriggers({ days: [...WEEKDAYS] })).toEqual([{ weekday: null, hour: 13, minute: 0 }]);
  expect(listTriggers({ enabled: false })).toEqual([]);
});

test('past the iOS limit whole reminders are skipped and reported, and smaller ones still fit', () => {
  const workdayReminders = Array.from({ length: 13 }, (_, index) =>
    createReminder({ id: `workdays-${index}` }),
  );
  const schedule = buildReminderSchedule(
    [...workdayReminders, createReminder({ days: [...WEEKDAYS] })],
    IOS_REQUEST_LIMIT,
  );
  expect(schedule.entries).toHaveLength(61);
  expect(schedule.skippedIds).toEqual(['workdays-12']);
});

test.each([
  { time: '24:00' },
  { time: '8:00' },
  { time: '08:00:00' },
  { days: [] },
  { days: [0] },
  { days: [1, 1] },
])('%o is rejected', (overrides) => {
  expect(reminderSchema.safeParse(createReminder(overrides)).success).toBe(false);
});

// 3 June 2026 is a Wednesday, which is weekday 4.
test.each([
  ['the meal is logged', { meals: ['lunch'] }, [2, 3, 5, 6, 7, 1]],
  ['another meal is logged', { meals: ['breakfast'] }, [null]],
  ['its time has passed', { meals: ['lunch'], time: '09:00' }, [null]],
  [
    'it is due before the next day start',
    { meals: ['lunch'], time: '01:00', dayStartHour: 3 },
    [2, 3, 4, 6, 7, 1],
  ],
  ['weekly triggers exceed the limit', { meals: ['lunch'], limit: 5 }, [null]],
])(
  'the triggers of a daily meal reminder when %s',
  (_name, { meals, time = '13:00', dayStartHour = 0, limit = IOS_REQUEST_LIMIT }, expected) => {
    const reminder = createReminder({ kind: 'meal', meal: 'lunch', time, days: [...WEEKDAYS] });
    const { entries } = buildReminderSchedule([reminder], limit, {
      meals,
      dayStartHour,
      timeMs: Date.parse('2026-06-03T12:00'),
    });
    expect(entries.map(({ trigger }) => trigger.weekday)).toEqual(expected);
  },
);
