import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import type { ScoreReport } from '../../../services/health/metrics/dailySummary';
import { InputRow, ScoreCard } from './ScoreCard';
import { SleepStageChart } from './SleepStageChart';

export function SleepCard({ scores }: { scores: ScoreReport }): ReactElement {
  const { sleep, night } = scores;
  const { t } = useTranslation('health');
  const { formatDuration } = useHealthFormatters();
  return (
    <ScoreCard name="sleep" scores={scores}>
      {night && (
        <>
          {night.stages.length > 0 && <SleepStageChart night={night} />}
          <InputRow
            label={t('sleep.asleep')}
            value={formatDuration(night.asleepMinutes)}
            detail={sleep ? t('usually', { value: formatDuration(sleep.usualMinutes) }) : undefined}
          />
          {(night.stages.length > 0 || night.efficiency < 1) && (
            <InputRow
              label={t('sleep.efficiency')}
              detail={t('sleep.efficiencyDetail')}
              value={`${Math.round(night.efficiency * 100)}%`}
            />
          )}
          {night.napMinutes > 0 && (
            <InputRow
              label={t('sleep.nap')}
              detail={t('sleep.napDetail')}
              value={formatDuration(night.napMinutes)}
            />
          )}
        </>
      )}
    </ScoreCard>
  );
}
