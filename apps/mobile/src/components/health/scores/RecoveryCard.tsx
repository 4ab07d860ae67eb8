import type { RecoveryScore } from '@tarelka/core/health/scores/recovery';
import { compareScore } from '@tarelka/core/health/scores/scores';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { InputRow, ScoreCard } from './ScoreCard';

export function RecoveryCard({ recovery }: { recovery: RecoveryScore | null }): ReactElement {
  const { t } = useTranslation('health');
  const { formatMetric } = useHealthFormatters();
  return (
    <ScoreCard
      name="recovery"
      result={
        recovery && {
          score: recovery.score,
          summary: t(`comparisons.${compareScore('recovery', recovery.score)}`),
        }
      }
    >
      {recovery?.components.map(({ metric, value, usualValue }) => (
        <InputRow
          key={metric}
          label={t(`types.${metric}`)}
          value={formatMetric(metric, value)}
          detail={t('usually', { value: formatMetric(metric, usualValue) })}
        />
      ))}
    </ScoreCard>
  );
}
