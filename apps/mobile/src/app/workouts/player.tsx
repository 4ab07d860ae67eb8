import { isSetLog } from '@tarelka/core/health/workouts/activeWorkout';
import { getCurrentStep } from '@tarelka/core/health/workouts/player';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SetLogScreen } from '../../components/health/workouts/setLog/SetLogScreen';
import { WorkoutPlayer } from '../../components/health/workouts/WorkoutPlayer';
import { WorkoutSummary } from '../../components/health/workouts/WorkoutSummary';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryScreen } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { usePlayerState } from '../../stores/health/workouts/playerStore';

export default function WorkoutPlayerRoute(): ReactElement {
  const { t } = useTranslation('workouts');
  const playerState = usePlayerState();
  if (playerState.data === null)
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="barbell-outline"
          title={t('player.emptyTitle')}
          message={t('player.emptyMessage')}
        >
          <Button
            label={t('player.browse')}
            onPress={() => router.dismissTo('/health?section=workouts')}
          />
        </EmptyState>
      </Screen>
    );
  return (
    <QueryScreen title={t('title')} query={playerState}>
      {(state) => {
        if (isSetLog(state))
          return state.hasEnded ? <WorkoutSummary state={state} /> : <SetLogScreen state={state} />;
        const step = getCurrentStep(state);
        return step ? (
          <WorkoutPlayer state={state} step={step} />
        ) : (
          <WorkoutSummary state={state} />
        );
      }}
    </QueryScreen>
  );
}
