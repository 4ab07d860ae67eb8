import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import type { ScoreReport } from '../../../services/health/metrics/dailySummary';
import { InputRow, ScoreCard } from './ScoreCard';

export function RecoveryCard({ scores }: { scores: ScoreReport }): ReactElement {
  const { recovery } = scores;
  const { t } = useTranslation('health');
  const { formatMetric } = useHealthFormatters();
  return (
    <ScoreCard name="recovery" scores={scores}>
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
