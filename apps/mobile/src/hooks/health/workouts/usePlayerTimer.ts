import {
  advancePlayer,
  getStepElapsedMs,
  type PlayerState,
} from '@tarelka/core/health/workouts/player';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect, useReducer } from 'react';
import { AppState, Platform } from 'react-native';
import { updatePlayer } from '../../../stores/health/workouts/playerStore';
import { getCurrentTime } from '../../../stores/platform/common/clockStore';
import { showErrorToast } from '../../../stores/platform/common/toastStore';

const TICK_INTERVAL_MS = 200;
const COUNTDOWN_CUE_SECONDS = 3;
/** Browsers block vibration that does not follow a tap. */
const HAS_TIMED_HAPTICS = Platform.OS !== 'web';

/**
 * Returns the seconds left in the current step, or null for an untimed one. It reads the wall
 * clock on every tick, gives haptic cues and advances the player when the step is over.
 */
export function usePlayerTimer(state: PlayerState, durationMs: number | null): number | null {
  const [, handleTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const isRunning = durationMs !== null && state.pauseStartMs === null;
  const elapsedMs = getStepElapsedMs(state, getCurrentTime());
  const remainingSeconds =
    durationMs === null ? null : Math.max(0, Math.ceil((durationMs - elapsedMs) / SECOND_MS));

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') handleTick();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  useEffect(() => {
    if (!isRunning || remainingSeconds === null || remainingSeconds > COUNTDOWN_CUE_SECONDS) return;
    if (remainingSeconds === 0) updatePlayer(advancePlayer, state.stepIndex).catch(showErrorToast);
    if (HAS_TIMED_HAPTICS)
      void (remainingSeconds === 0
        ? notificationAsync(NotificationFeedbackType.Success)
        : impactAsync(ImpactFeedbackStyle.Medium));
  }, [isRunning, remainingSeconds, state]);

  return remainingSeconds;
}
