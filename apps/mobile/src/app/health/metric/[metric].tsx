import { HEALTH_METRICS } from '@tarelka/core/health/metrics/samples';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetricDetails } from '../../../components/health/metrics/MetricDetails';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { useMetricTrends } from '../../../stores/health/metrics/metricStore';
import { useToday } from '../../../stores/platform/common/clockStore';

export default function MetricRoute(): ReactElement {
  const { t } = useTranslation('health');
  const parameters = useLocalSearchParams();
  const metric = HEALTH_METRICS.find((name) => name === parameters.metric);
  return (
    <Screen title={t(metric ? `types.${metric}` : 'metrics.title')}>
      <QueryView query={useMetricTrends(useToday())} skeletonHeights={[320, 200]}>
        {(trends) => {
          const trend = trends.find((candidate) => candidate.metric === metric);
          return trend ? (
            <MetricDetails trend={trend} />
          ) : (
            <EmptyState
              icon="analytics-outline"
              title={t('metrics.emptyTitle')}
              message={t('metrics.emptyMessage')}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
