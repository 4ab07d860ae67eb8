import { workoutSchema, type Workout } from '@tarelka/core/health/workouts/workout';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkoutStart } from '../../../hooks/health/workouts/useWorkoutStart';
import { confirmRestart } from '../../../hooks/health/workouts/workoutConfirmations';
import { getDefaultMode, usePlayerState } from '../../../stores/health/workouts/playerStore';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** Parsing restores the key order, which a sync changes. */
function serializeWorkout(workout: Workout): string {
  return JSON.stringify(workoutSchema.safeParse(workout).data);
}

function openPlayer(): void {
  router.replace('/workouts/player');
}

export function StartButtons({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation('workouts');
  const { data: activeWorkout } = usePlayerState();
  const start = useWorkoutStart('replace');
  const otherMode =
    getDefaultMode(workout, useWorkoutBundle().data?.exercisesById) === 'guided'
      ? 'setLog'
      : 'guided';
  const isInProgram = workout.exercises.some(({ progression }) => progression);
  if (activeWorkout?.workout.id === workout.id && !start.isPending)
    return (
      <>
        {serializeWorkout(activeWorkout.workout) !== serializeWorkout(workout) && (
          <Notice message={t('details.changed')} />
        )}
        <Button icon="play" label={t('player.continue')} onPress={openPlayer} />
        <Button
          variant="text"
          label={t('player.restart')}
          onPress={() => confirmRestart(activeWorkout, openPlayer)}
        />
      </>
    );
  return (
    <>
      <Button
        icon="play"
        label={t('details.start')}
        isDisabled={!start.isReady}
        onPress={() => start.run(workout)}
      />
      {!isInProgram && (workout.category === 'strength' || otherMode === 'guided') && (
        <Button
          variant="text"
          label={t(`details.modes.${otherMode}`)}
          isDisabled={!start.isReady}
          onPress={() => start.run(workout, otherMode)}
        />
      )}
    </>
  );
}
