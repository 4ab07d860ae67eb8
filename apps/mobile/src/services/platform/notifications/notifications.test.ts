import { sampleRecords } from '@tarelka/dev-fakes/sampleRecords/reminders';
import * as library from 'expo-notifications';
import { Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createTestServices } from '../../../../test/createTestServices';
import { i18n } from '../../../i18n';
import {
  scheduleReminders,
  useNotificationStore,
} from '../../../stores/health/reminders/notificationStore';
import { installServices } from '../../../stores/platform/common/servicesStore';
import { notifications } from './notifications';

const scheduled = vi.hoisted(() => new Map());
const exactAlarms = vi.hoisted(() => ({ isAllowed: vi.fn(() => true) }));

vi.mock('expo', () => ({ requireOptionalNativeModule: () => exactAlarms }));
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', WEEKLY: 'weekly', DATE: 'date' },
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  scheduleNotificationAsync: vi.fn(async (request) => scheduled.set(request.identifier, request)),
  cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  requestPermissionsAsync: vi.fn(async () => ({ status: 'denied', granted: false })),
  ...Object.fromEntries(
    [
      'setNotificationChannelAsync',
      'setNotificationHandler',
      'getLastNotificationResponse',
      'clearLastNotificationResponse',
      'addNotificationResponseReceivedListener',
    ].map((name) => [name, vi.fn()]),
  ),
}));

function createReminder(id, overrides = {}) {
  return { ...sampleRecords.reminders, id, ...overrides };
}

beforeEach(async () => {
  vi.clearAllMocks();
  scheduled.clear();
  Platform.OS = 'ios';
  installServices(createTestServices({ notifications }));
  await i18n.changeLanguage('en');
});

test('each kind is scheduled with the route that it opens', async () => {
  await scheduleReminders(
    ['meal', 'water', 'workout', 'weighIn', 'custom'].map((kind) =>
      createReminder(kind, { kind, text: 'Vitamins', days: [7] }),
    ),
  );
  expect([...scheduled.values()].map(({ content }) => [content.title, content.data.path])).toEqual([
    ['Lunch', '/add-food?meal=lunch'],
    ['Water', '/diary'],
    ['Workout', '/health?section=workouts'],
    ['Weigh-in', '/progress?action=logWeight'],
    ['Vitamins', '/'],
  ]);
  expect([...scheduled.values()][0].trigger).toEqual({
    type: 'weekly',
    weekday: 1,
    hour: 13,
    minute: 0,
    channelId: 'reminders',
  });
});

test('iOS keeps room for timers within its 64 requests', async () => {
  await scheduleReminders(
    Array.from({ length: 13 }, (_, index) => createReminder(`workdays-${index}`)),
  );
  expect(scheduled.size).toBe(60);
  expect(useNotificationStore.getState().skippedIds).toEqual(['workdays-12']);
});

test('rescheduling touches only what changed and leaves timers alone', async () => {
  const dailyReminder = createReminder('daily', { days: [1, 2, 3, 4, 5, 6, 7] });
  await notifications.scheduleAlarm({ id: 'timer', title: 'Rice', body: 'Done', timeMs: 1 });
  await Promise.all([
    scheduleReminders([dailyReminder, createReminder('removed', { days: [1] })]),
    scheduleReminders([dailyReminder]),
  ]);
  expect([...scheduled.values()].map(({ trigger }) => trigger.type)).toEqual(['date', 'daily']);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(3);
  await i18n.changeLanguage('ru');
  await scheduleReminders([dailyReminder]);
  expect([...scheduled.values()].map(({ content }) => content.title)).toEqual(['Rice', 'Обед']);
});

describe('a stored Android request', () => {
  /** Stores a 13:00 request as an earlier process did. */
  async function storeRequest(id) {
    const reminder = createReminder(id, { days: [1] });
    await scheduleReminders([{ ...reminder, id: 'template' }]);
    const [request] = scheduled.values();
    const identifier = request.identifier.replace('template', id);
    scheduled.clear();
    scheduled.set(identifier, { ...request, identifier });
    return reminder;
  }

  async function countNewAlarms(reminder) {
    library.scheduleNotificationAsync.mockClear();
    await scheduleReminders([reminder]);
    return library.scheduleNotificationAsync.mock.calls.length;
  }

  beforeEach(() => {
    Platform.OS = 'android';
    vi.setSystemTime('2026-06-12T13:10');
    return () => vi.useRealTimers().restoreAllMocks();
  });

  test('gets an alarm after a restart and after a time-zone change', async () => {
    const reminder = await storeRequest('restarted');
    expect([await countNewAlarms(reminder), await countNewAlarms(reminder)]).toEqual([1, 0]);
    vi.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345);
    expect(await countNewAlarms(reminder)).toBe(1);
  });

  test('keeps an inexact alarm that may be overdue, and replaces it once exact alarms are allowed', async () => {
    exactAlarms.isAllowed.mockReturnValue(false);
    const reminder = await storeRequest('inexact');
    expect(await countNewAlarms(reminder)).toBe(0);
    vi.setSystemTime('2026-06-12T14:10');
    expect(await countNewAlarms(reminder)).toBe(1);
    exactAlarms.isAllowed.mockReturnValue(true);
    expect(await countNewAlarms(reminder)).toBe(1);
  });
});

test('a scheduling failure is reported and a retry completes the schedule', async () => {
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('unavailable'));
  await scheduleReminders([createReminder('workdays')]);
  expect(useNotificationStore.getState().hasSchedulingFailed).toBe(true);
  await scheduleReminders([createReminder('workdays')]);
  expect([useNotificationStore.getState().hasSchedulingFailed, scheduled.size]).toEqual([false, 5]);
});

test('Android gets a channel before the permission dialog', async () => {
  Platform.OS = 'android';
  expect(await notifications.requestPermission()).toBe('denied');
  expect(library.setNotificationChannelAsync).toHaveBeenCalledBefore(
    library.requestPermissionsAsync,
  );
});

test('the notification that launched the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: '/diary' } } } },
  });
  const listener = vi.fn();
  notifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledExactlyOnceWith('/diary');
  expect(library.clearLastNotificationResponse).toHaveBeenCalledOnce();
});
