import type {
  NotificationPermission,
  NotificationScheduler,
  RepeatingTrigger,
} from '@tarelka/core/platform/notifications/NotificationScheduler';
import { requireOptionalNativeModule } from 'expo';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../../i18n';

const REPEATING_ID_PREFIX = 'repeating:';
/** iOS keeps 64 pending requests and Android allows 500 alarms. */
const SYSTEM_REQUEST_LIMIT = Platform.OS === 'ios' ? 64 : 500;
const RESERVED_ALARM_COUNT = 4;
const MAX_INEXACT_DELAY_MINUTES = 60;
const DAY_MINUTES = 24 * 60;

/** Null on iOS, where every notification is exact. */
const exactAlarms = requireOptionalNativeModule<{ isAllowed(): boolean; openSettings(): void }>(
  'ExactAlarms',
);

/**
 * The conditions under which this process set each Android alarm. The library lists stored requests,
 * whose alarms are gone after a force stop and keep their instant after a time-zone change.
 */
const alarmConditionsById = new Map<string, string>();

function canScheduleExactly(): boolean {
  return exactAlarms?.isAllowed() ?? true;
}

function getAlarmConditions(): string {
  return `${new Date().getTimezoneOffset()}/${canScheduleExactly()}`;
}

function isAlarmCurrent(identifier: string, { hour, minute }: RepeatingTrigger): boolean {
  if (Platform.OS !== 'android' || alarmConditionsById.get(identifier) === getAlarmConditions())
    return true;
  // Setting an inexact alarm again would drop it while it is due but not yet shown.
  const now = new Date();
  const overdueMinutes =
    ((now.getHours() - hour) * 60 + now.getMinutes() - minute + DAY_MINUTES) % DAY_MINUTES;
  return !canScheduleExactly() && overdueMinutes < MAX_INEXACT_DELAY_MINUTES;
}

async function createChannel(channelId: 'reminders' | 'timers'): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(channelId, {
    name: i18n.t(`reminders:channels.${channelId}`),
    importance: channelId === 'timers' ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
  });
}

/** Android reports `denied` before the first request, so `canAskAgain` decides. */
function convertPermission({
  status,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function convertTrigger({ weekday, hour, minute }: RepeatingTrigger): NotificationTriggerInput {
  const time = { hour, minute, channelId: 'reminders' };
  return weekday === null
    ? { type: SchedulableTriggerInputTypes.DAILY, ...time }
    : { type: SchedulableTriggerInputTypes.WEEKLY, weekday, ...time };
}

export const notifications: NotificationScheduler = {
  maxRequestCount: SYSTEM_REQUEST_LIMIT - RESERVED_ALARM_COUNT,
  getPermission: async () => convertPermission(await getPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  canScheduleExactly,
  openExactAlarmSettings: () => exactAlarms?.openSettings(),
  cancelAlarm: (id) => cancelScheduledNotificationAsync(id),

  async requestPermission() {
    // Android 13 shows no permission dialog before a channel exists.
    await createChannel('reminders');
    return (await requestPermissionsAsync()).status === 'granted' ? 'granted' : 'denied';
  },

  async replaceRequests(requests) {
    const requestsById = new Map(
      requests.map((request) => [REPEATING_ID_PREFIX + request.id, request]),
    );
    for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
      const request = requestsById.get(identifier);
      if (
        request?.title === content.title &&
        request.body === content.body &&
        isAlarmCurrent(identifier, request.trigger)
      )
        requestsById.delete(identifier);
      else if (identifier.startsWith(REPEATING_ID_PREFIX))
        await cancelScheduledNotificationAsync(identifier);
    }
    if (requestsById.size > 0) await createChannel('reminders');
    for (const [identifier, { title, body, path, trigger }] of requestsById) {
      await scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { path } },
        trigger: convertTrigger(trigger),
      });
      alarmConditionsById.set(identifier, getAlarmConditions());
    }
  },

  async scheduleAlarm({ id, title, body, timeMs }) {
    if (!(await getPermissionsAsync()).granted) return;
    await createChannel('timers');
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: timeMs, channelId: 'timers' },
    });
  },

  subscribeToTaps(listener) {
    function handleResponse(response: NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      clearLastNotificationResponse();
      listener(path);
    }

    // Without a handler, a notification is hidden while the app is in the foreground.
    setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: true,
          shouldSetBadge: false,
        }),
    });
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
