import { computeSessionLoad, type TrainingSession } from '@tarelka/core/health/workouts/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import type { ScoreReport } from '../../../services/health/metrics/dailySummary';
import { InputRow, ScoreCard } from './ScoreCard';

export function LoadCard({
  scores,
  sessions,
}: {
  scores: ScoreReport;
  sessions: readonly TrainingSession[];
}): ReactElement {
  const { load } = scores;
  const { t } = useTranslation(['health', 'workouts']);
  const { language, formatNumber } = useFormatters();
  return (
    <ScoreCard name="load" scores={scores}>
      {load && (
        <>
          {sessions.map((session) => (
            <InputRow
              key={session.id}
              label={session.title?.[language] ?? t(`workouts:types.${session.type}`)}
              detail={t('load.session', {
                minutes: formatNumber(session.minutes),
                intensity: formatNumber(computeSessionLoad(session) / session.minutes, 1),
              })}
              value={formatNumber(computeSessionLoad(session))}
            />
          ))}
          <InputRow
            label={t('load.today')}
            detail={t(load.hasBaseline ? 'load.typical' : 'load.floor', {
              value: formatNumber(load.typicalLoad),
            })}
            value={formatNumber(load.todayLoad)}
          />
        </>
      )}
    </ScoreCard>
  );
}
