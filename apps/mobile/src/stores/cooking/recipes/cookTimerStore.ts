import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { HOUR_MS, SECOND_MS } from '@tarelka/core/platform/common/clock';
import { create } from 'zustand';
import { i18n } from '../../../i18n';
import { readLocalValue, writeLocalValue } from '../../../repositories/platform/common/localValues';
import { getCurrentTime } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
import { showErrorToast, showToast } from '../../platform/common/toastStore';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '../../platform/notifications/permissionStore';
import { getSession, observeSessions, type Session } from '../../platform/sessions/sessionStore';

export interface CookTimer {
  id: string;
  recipe: Pick<Recipe, 'id' | 'title'>;
  stepNumber: number;
  durationSeconds: number;
  /** Wall-clock time, so that the countdown continues while the app is suspended. */
  endTimeMs: number;
}

const TIMERS_KEY = 'cookTimers';
/** A timer that ended longer ago than this is not restored. */
const EXPIRED_TIMER_RETENTION_MS = HOUR_MS;

/** Timers keep running after cook mode closes, and are restored after a restart. */
export const useCookTimerStore = create<{ timers: CookTimer[]; isRestored: boolean }>(() => ({
  timers: [],
  isRestored: false,
}));

const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

function getAlarmText({ recipe, stepNumber }: CookTimer): { title: string; body: string } {
  return {
    title: i18n.t('recipes:cook.timerDone'),
    body: i18n.t('recipes:cook.alarm', { title: recipe.title, number: stepNumber }),
  };
}

function scheduleToast(timer: CookTimer): void {
  const { title, body } = getAlarmText(timer);
  const delayMs = timer.endTimeMs - getCurrentTime();
  clearTimeout(timeouts.get(timer.id));
  if (delayMs > 0)
    timeouts.set(
      timer.id,
      setTimeout(() => showToast({ message: `${title}: ${body}` }), delayMs),
    );
}

async function scheduleAlarm(timer: CookTimer): Promise<void> {
  const { id, endTimeMs: timeMs } = timer;
  if (timeMs > getCurrentTime())
    await getServices().notifications.scheduleAlarm({ id, timeMs, ...getAlarmText(timer) });
}

/** Keeps the last timer of each id. */
function mergeTimers(timers: readonly CookTimer[]): CookTimer[] {
  return [...new Map(timers.map((timer) => [timer.id, timer])).values()];
}

function saveTimers(timers: CookTimer[]): Promise<void> {
  useCookTimerStore.setState({ timers });
  return getSession().records.database.runTransaction((transaction) =>
    writeLocalValue(transaction, TIMERS_KEY, timers),
  );
}

async function restoreTimers({ records }: Session): Promise<void> {
  const storedTimers = (await readLocalValue<CookTimer[]>(records.database, TIMERS_KEY)) ?? [];
  const timers = storedTimers.filter(
    ({ endTimeMs }) => endTimeMs > getCurrentTime() - EXPIRED_TIMER_RETENTION_MS,
  );
  useCookTimerStore.setState((state) => ({ timers: mergeTimers([...timers, ...state.timers]) }));
  timers.forEach(scheduleToast);
  // A force stop cancels the alarms on Android.
  await Promise.all(timers.map(scheduleAlarm));
}

/** The toast covers a denied notification permission, the alarm a suspended app. */
async function scheduleTimer(timer: CookTimer): Promise<void> {
  const { timers } = useCookTimerStore.getState();
  scheduleToast(timer);
  await saveTimers(mergeTimers([...timers, timer]));
  await requestNotificationPermission();
  if (useCookTimerStore.getState().timers.includes(timer)) await scheduleAlarm(timer);
}

/** Starts the timer, or restarts it if the step already has one of this duration. */
export function startCookTimer(
  recipe: CookTimer['recipe'],
  stepNumber: number,
  durationSeconds: number,
): Promise<void> {
  return scheduleTimer({
    id: ['cook', recipe.id, stepNumber, durationSeconds].join('/'),
    recipe: { id: recipe.id, title: recipe.title },
    stepNumber,
    durationSeconds,
    endTimeMs: getCurrentTime() + durationSeconds * SECOND_MS,
  });
}

export function extendCookTimer(timer: CookTimer, extensionMs: number): Promise<void> {
  return scheduleTimer({
    ...timer,
    endTimeMs: Math.max(timer.endTimeMs, getCurrentTime()) + extensionMs,
  });
}

function cancelAlerts(id: string): Promise<void> {
  clearTimeout(timeouts.get(id));
  timeouts.delete(id);
  return getServices().notifications.cancelAlarm(id);
}

export async function stopCookTimer(id: string): Promise<void> {
  const timers = useCookTimerStore.getState().timers.filter((timer) => timer.id !== id);
  await Promise.all([saveTimers(timers), cancelAlerts(id)]);
}

useNotificationPermissionStore.subscribe(({ canScheduleExactly }, previous) => {
  if (canScheduleExactly && !previous.canScheduleExactly)
    Promise.all(useCookTimerStore.getState().timers.map(scheduleAlarm)).catch(showErrorToast);
});

observeSessions((session) => {
  void restoreTimers(session)
    .catch(showErrorToast)
    .then(() => useCookTimerStore.setState({ isRestored: true }));
  return () => {
    for (const { id } of useCookTimerStore.getState().timers) void cancelAlerts(id);
    useCookTimerStore.setState({ timers: [], isRestored: false });
  };
});
