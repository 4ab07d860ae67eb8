import {
  advancePlayer,
  getStepElapsedMs,
  type PlayerState,
  type PlayerStep,
} from '@tarelka/core/health/workouts/player';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { updatePlayer } from '../../../stores/health/workouts/playerStore';
import { setRestAlarm } from '../../../stores/health/workouts/restAlarm';
import { showErrorToast } from '../../../stores/platform/common/toastStore';
import { useCountdown } from './useCountdown';

/**
 * Returns the seconds left in the current step, or null for an untimed one. It advances the player
 * when the step is over, and sets an alarm for a rest that continues in the background.
 */
export function usePlayerTimer(
  state: PlayerState,
  { phase, durationMs }: PlayerStep,
): number | null {
  const { stepIndex, stepStartMs, pauseStartMs } = state;
  const endMs = durationMs === null || pauseStartMs !== null ? null : stepStartMs + durationMs;
  const remainingSeconds = useCountdown(endMs);

  useEffect(() => {
    if (remainingSeconds === 0) updatePlayer(advancePlayer, stepIndex).catch(showErrorToast);
  }, [remainingSeconds, stepIndex]);

  useEffect(() => {
    if (phase !== 'rest') return;
    const subscription = AppState.addEventListener(
      'change',
      (status) => void setRestAlarm(status === 'active' ? null : endMs),
    );
    return () => subscription.remove();
  }, [phase, endMs]);

  return durationMs === null || pauseStartMs === null
    ? remainingSeconds
    : Math.max(0, Math.ceil((durationMs - getStepElapsedMs(state, pauseStartMs)) / SECOND_MS));
}
