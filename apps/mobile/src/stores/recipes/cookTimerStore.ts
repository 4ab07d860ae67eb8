import { SECOND_MS } from '@tarelka/core/common/clock';
import type { Recipe } from '@tarelka/core/recipes/recipe';
import { create } from 'zustand';
import { i18n } from '../../i18n';
import { getCurrentTime } from '../clockStore';
import { requestNotificationPermission } from '../reminders/notificationStore';
import { getServices } from '../servicesStore';
import { observeSessions } from '../sessionStore';
import { showToast } from '../toastStore';

export interface CookTimer {
  id: string;
  recipe: Pick<Recipe, 'id' | 'title'>;
  stepNumber: number;
  durationSeconds: number;
  /** Wall-clock time, so that the countdown continues while the app is suspended. */
  endTimeMs: number;
}

/** Timers keep running after cook mode closes. */
export const useCookTimerStore = create<{ timers: CookTimer[] }>(() => ({ timers: [] }));

const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

/** The toast covers a denied notification permission, the alarm a suspended app. */
async function scheduleTimer(timer: CookTimer): Promise<void> {
  const { id, recipe, stepNumber, endTimeMs } = timer;
  const title = i18n.t('recipes:cook.timerDone');
  const body = i18n.t('recipes:cook.alarm', { title: recipe.title, number: stepNumber });
  useCookTimerStore.setState(({ timers }) => ({
    timers: [...new Map([...timers, timer].map((item) => [item.id, item])).values()],
  }));
  clearTimeout(timeouts.get(id));
  timeouts.set(
    id,
    setTimeout(() => showToast({ message: `${title}: ${body}` }), endTimeMs - getCurrentTime()),
  );
  await requestNotificationPermission();
  if (useCookTimerStore.getState().timers.includes(timer))
    await getServices().notifications.scheduleAlarm({ id, title, body, timeMs: endTimeMs });
}

/** Starts the timer, or restarts it if the step already has one of this duration. */
export function startCookTimer(
  recipe: CookTimer['recipe'],
  stepNumber: number,
  durationSeconds: number,
): Promise<void> {
  return scheduleTimer({
    id: ['cook', recipe.id, stepNumber, durationSeconds].join('/'),
    recipe,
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

export function stopCookTimer(id: string): Promise<void> {
  clearTimeout(timeouts.get(id));
  timeouts.delete(id);
  useCookTimerStore.setState(({ timers }) => ({
    timers: timers.filter((timer) => timer.id !== id),
  }));
  return getServices().notifications.cancelAlarm(id);
}

observeSessions(() => () => {
  for (const id of timeouts.keys()) void stopCookTimer(id);
});
