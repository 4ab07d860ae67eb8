import type { WorkoutMode } from '@tarelka/core/health/workouts/activeWorkout';
import type { Workout } from '@tarelka/core/health/workouts/workout';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { startWorkout, usePlayerState } from '../../../stores/health/workouts/playerStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { useAction, type Action } from '../../platform/common/useAction';
import { useFormatters } from '../../platform/common/useFormatters';

/** Starts a workout and opens the player. It asks before it discards a workout in progress. */
export function useWorkoutStart(
  navigationMethod: 'push' | 'replace',
): Action<[workout: Workout, mode?: WorkoutMode]> & { isReady: boolean } {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const { data: activeWorkout } = usePlayerState();
  const isReady = activeWorkout !== undefined;
  const action = useAction(async (workout: Workout, mode?: WorkoutMode) => {
    if (!isReady) return;
    if (activeWorkout) {
      const isConfirmed = await requestConfirmation({
        title: t('details.replaceTitle'),
        message: t('details.replaceMessage', { title: activeWorkout.workout.title[language] }),
        confirmLabel: t('details.replace'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await startWorkout(workout, mode);
    router[navigationMethod]('/workouts/player');
  });
  return { ...action, isReady };
}
