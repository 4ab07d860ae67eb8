import { compareScore } from '@tarelka/core/health/scores/scores';
import type { LoadScore } from '@tarelka/core/health/scores/trainingLoad';
import { computeSessionLoad, type TrainingSession } from '@tarelka/core/health/workouts/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { InputRow, ScoreCard } from './ScoreCard';

export function LoadCard({
  load,
  sessions,
}: {
  load: LoadScore | null;
  sessions: readonly TrainingSession[];
}): ReactElement {
  const { t } = useTranslation(['health', 'workouts']);
  const { language, formatNumber } = useFormatters();
  return (
    <ScoreCard
      name="load"
      result={
        load && {
          score: load.score,
          summary: t(`load.${sessions.length > 0 ? compareScore('load', load.score) : 'none'}`),
        }
      }
    >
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
            detail={t('load.typical', { value: formatNumber(load.typicalLoad) })}
            value={formatNumber(load.todayLoad)}
          />
        </>
      )}
    </ScoreCard>
  );
}
