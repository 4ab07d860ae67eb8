import { extendRest } from '@tarelka/core/health/workouts/setLog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateSetLog } from '../../../../stores/health/workouts/playerStore';
import { IconButton } from '../../../ui/Button';
import { CountdownBar } from './CountdownBar';

export const REST_STEP_SECONDS = 15;

/** Does nothing once another rest has replaced the one that ends at `endMs`. */
function clearRest(endMs: number): Promise<void> {
  return updateSetLog((state) =>
    state.restEndMs === endMs ? { ...state, restEndMs: null } : state,
  );
}

function adjustRest(seconds: number): Promise<void> {
  return updateSetLog((state) => extendRest(state, seconds));
}

export function RestBar({ endMs, startMs }: { endMs: number; startMs: number }): ReactElement {
  const { t } = useTranslation('workouts');
  return (
    <CountdownBar label={t('player.phases.rest')} endMs={endMs} startMs={startMs} onEnd={clearRest}>
      <IconButton
        variant="secondary"
        icon="remove"
        label={t('rest.shorten')}
        onPress={() => adjustRest(-REST_STEP_SECONDS)}
      />
      <IconButton
        variant="secondary"
        icon="add"
        label={t('rest.extend')}
        onPress={() => adjustRest(REST_STEP_SECONDS)}
      />
      <IconButton
        variant="primary"
        icon="play-skip-forward"
        label={t('player.next.rest')}
        onPress={() => clearRest(endMs)}
      />
    </CountdownBar>
  );
}
