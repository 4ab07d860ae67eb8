import { extendRest } from '@tarelka/core/health/workouts/setLog';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../../../hooks/health/workouts/useCountdown';
import { formatMinutesAndSeconds } from '../../../../hooks/health/workouts/useTrainingFormatters';
import { updateSetLog } from '../../../../stores/health/workouts/playerStore';
import { showErrorToast } from '../../../../stores/platform/common/toastStore';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/Button';
import { Column, Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';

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

export function RestBar({
  endMs,
  restSeconds,
}: {
  endMs: number;
  restSeconds: number;
}): ReactElement {
  const { t } = useTranslation('workouts');
  const remainingSeconds = useCountdown(endMs) ?? 0;
  const isOver = remainingSeconds === 0;
  useEffect(() => {
    if (isOver) clearRest(endMs).catch(showErrorToast);
  }, [isOver, endMs]);
  return (
    <Column gap="sm">
      <ProgressBar
        value={remainingSeconds}
        max={Math.max(1, restSeconds, remainingSeconds)}
        thickness={4}
      />
      <Row>
        <Column isFlexible>
          <AppText variant="caption" color="secondary">
            {t('player.phases.rest')}
          </AppText>
          <AppText role="timer" variant="heading" isNumeric>
            {formatMinutesAndSeconds(remainingSeconds)}
          </AppText>
        </Column>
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
      </Row>
    </Column>
  );
}
