import {
  getActiveMinutes,
  listCompletedExercises,
} from '@tarelka/core/health/workouts/activeWorkout';
import { sumLiftedKg } from '@tarelka/core/health/workouts/loggedExercise';
import {
  countPendingSets,
  getElapsedMs,
  type SetLogState,
} from '@tarelka/core/health/workouts/setLog';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../../hooks/health/metrics/useHealthFormatters';
import { useTrainingFormatters } from '../../../../hooks/health/workouts/useTrainingFormatters';
import { useClockStore } from '../../../../stores/platform/common/clockStore';
import { AppText } from '../../../ui/AppText';
import { Column, Row } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';

export function SetLogTotals({ state }: { state: SetLogState }): ReactElement {
  const { t } = useTranslation('workouts');
  const { formatDuration } = useHealthFormatters();
  const { formatWeight } = useTrainingFormatters();
  const timeMs = useClockStore((clock) => clock.minuteTimeMs);
  const setCount = sumBy(state.drafts, ({ sets }) => sets.length);
  const doneCount = setCount - countPendingSets(state.drafts);
  const minutes = state.hasEnded
    ? getActiveMinutes(state)
    : getElapsedMs(state, timeMs) / MINUTE_MS;
  const totals = [
    ['duration', formatDuration(minutes)],
    ['volume', formatWeight(Math.max(0, sumLiftedKg(listCompletedExercises(state))), 0)],
    ['sets', t('log.progress', { done: doneCount, total: setCount })],
  ] as const;

  return (
    <Column gap="sm" testID="set-log-totals">
      <Row justify="space-between" isWrapping>
        {totals.map(([name, text]) => (
          <Column key={name} accessible>
            <AppText variant="caption" color="secondary">
              {t(`log.totals.${name}`)}
            </AppText>
            <AppText variant="title" isNumeric>
              {text}
            </AppText>
          </Column>
        ))}
      </Row>
      <ProgressBar value={doneCount} max={setCount} color="success" thickness={4} />
    </Column>
  );
}
