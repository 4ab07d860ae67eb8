import type { ActiveWorkout } from '@tarelka/core/health/workouts/activeWorkout';
import { i18n } from '../../../i18n';
import { discardWorkout, restartWorkout } from '../../../stores/health/workouts/playerStore';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';

export async function confirmDiscard(onDiscarded?: () => void): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('workouts:summary.discardTitle'),
    message: i18n.t('workouts:summary.discardMessage'),
    confirmLabel: i18n.t('workouts:summary.discard'),
    isDestructive: true,
  });
  if (isConfirmed) await discardWorkout().then(onDiscarded);
}

export async function confirmRestart(state: ActiveWorkout, onRestarted: () => void): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t('workouts:player.restartTitle'),
    message: i18n.t('workouts:player.restartMessage'),
    confirmLabel: i18n.t('workouts:details.replace'),
    isDestructive: true,
  });
  if (isConfirmed) await restartWorkout(state).then(onRestarted);
}
