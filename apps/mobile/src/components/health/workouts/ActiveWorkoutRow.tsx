import { hasWorkoutEnded } from '@tarelka/core/health/workouts/activeWorkout';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  confirmDiscard,
  confirmRestart,
} from '../../../hooks/health/workouts/workoutConfirmations';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { usePlayerState } from '../../../stores/health/workouts/playerStore';
import { IconButton } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/List';
import { MenuSheet } from '../../ui/MenuSheet';

function openPlayer(): void {
  router.push('/workouts/player');
}

/** Renders nothing without a workout in progress. */
export function ActiveWorkoutRow(): ReactElement | null {
  const { t } = useTranslation('workouts');
  const { language } = useFormatters();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const state = usePlayerState().data;
  if (!state) return null;
  const title = state.workout.title[language];
  return (
    <>
      <ListGroup>
        <ListRow
          icon="play"
          iconColor="success"
          title={t(hasWorkoutEnded(state) ? 'summary.pending' : 'player.continue')}
          subtitle={title}
          trailing={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('player.actions')}
              onPress={() => setIsMenuOpen(true)}
            />
          }
          onPress={openPlayer}
        />
      </ListGroup>
      {isMenuOpen && (
        <MenuSheet
          title={title}
          items={[
            {
              title: t('player.restart'),
              icon: 'refresh',
              onPress: () => confirmRestart(state, openPlayer),
            },
            {
              title: t('player.discard'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => confirmDiscard(),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
