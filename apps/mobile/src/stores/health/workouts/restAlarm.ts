import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';
import { i18n } from '../../../i18n';
import { getCurrentTime } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { showErrorToast } from '../../platform/common/toastStore';
import { requestNotificationPermission } from '../../platform/notifications/permissionStore';
import { getSession } from '../../platform/sessions/sessionStore';

const REST_ALARM_ID = 'workoutRest';

const enqueueAlarmChange = createSerialQueue();

function cancelRestAlarm(): Promise<void> {
  return enqueueAlarmChange(() => getServices().notifications.cancelAlarm(REST_ALARM_ID)).catch(
    showErrorToast,
  );
}

/** Replaces the notification for the end of the rest. A null or past `timeMs` cancels it. */
export function setRestAlarm(
  timeMs: number | null,
  { requestsPermission = false } = {},
): Promise<void> {
  if (timeMs === null) return cancelRestAlarm();
  getSession().sessionCleanups.add(cancelRestAlarm);
  return enqueueAlarmChange(async () => {
    const { notifications } = getServices();
    if (requestsPermission) await requestNotificationPermission();
    if (timeMs <= getCurrentTime()) return notifications.cancelAlarm(REST_ALARM_ID);
    return notifications.scheduleAlarm({
      id: REST_ALARM_ID,
      title: i18n.t('workouts:rest.alarmTitle'),
      body: i18n.t('workouts:rest.alarmBody'),
      timeMs,
    });
  }).catch(showErrorToast);
}
