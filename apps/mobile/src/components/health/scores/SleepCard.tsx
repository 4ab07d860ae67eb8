import type { SleepScore } from '@tarelka/core/health/scores/scores';
import type { SleepNight } from '@tarelka/core/health/scores/sleep';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { InputRow, ScoreCard } from './ScoreCard';
import { SleepStageChart } from './SleepStageChart';

export function SleepCard({
  sleep,
  night,
}: {
  sleep: SleepScore | null;
  night: SleepNight | null;
}): ReactElement {
  const { t } = useTranslation('health');
  const { formatDuration } = useHealthFormatters();
  return (
    <ScoreCard
      name="sleep"
      result={sleep && { score: sleep.score, summary: t(`sleep.${sleep.comparison}`) }}
    >
      {night && (
        <>
          {night.stages.length > 0 && <SleepStageChart night={night} />}
          <InputRow
            label={t('sleep.asleep')}
            value={formatDuration(night.asleepMinutes)}
            detail={sleep ? t('usually', { value: formatDuration(sleep.usualMinutes) }) : undefined}
          />
          {night.stages.length > 0 && (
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
