import type {
  NotificationPermission,
  NotificationScheduler,
  RepeatingTrigger,
} from '@tarelka/core/platform/notifications/NotificationScheduler';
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
      // Rescheduling an unchanged request would drop an inexact alarm that is due but not yet shown.
      if (request?.title === content.title && request.body === content.body)
        requestsById.delete(identifier);
      else if (identifier.startsWith(REPEATING_ID_PREFIX))
        await cancelScheduledNotificationAsync(identifier);
    }
    if (requestsById.size > 0) await createChannel('reminders');
    for (const [identifier, { title, body, path, trigger }] of requestsById)
      await scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { path } },
        trigger: convertTrigger(trigger),
      });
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
