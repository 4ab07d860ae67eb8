import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useEffect, useReducer } from 'react';
import { AppState, Platform } from 'react-native';
import { getCurrentTime } from '../../../stores/platform/common/clockStore';

const TICK_INTERVAL_MS = 200;
const COUNTDOWN_CUE_SECONDS = 3;
/** Browsers block vibration that does not follow a tap. */
const HAS_TIMED_HAPTICS = Platform.OS !== 'web';

/** Returns the seconds until `endMs`, or null without it. It reads the wall clock on every tick and gives haptic cues. */
export function useCountdown(endMs: number | null): number | null {
  const [, handleTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingSeconds =
    endMs === null ? null : Math.max(0, Math.ceil((endMs - getCurrentTime()) / SECOND_MS));
  const isRunning = Boolean(remainingSeconds);

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background') handleTick();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  useEffect(() => {
    if (!HAS_TIMED_HAPTICS || remainingSeconds === null || remainingSeconds > COUNTDOWN_CUE_SECONDS)
      return;
    void (remainingSeconds === 0
      ? notificationAsync(NotificationFeedbackType.Success)
      : impactAsync(ImpactFeedbackStyle.Medium));
  }, [remainingSeconds]);

  return remainingSeconds;
}
