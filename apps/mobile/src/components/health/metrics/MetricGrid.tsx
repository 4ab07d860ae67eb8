import type { MetricTrend } from '@tarelka/core/health/metrics/metricTrend';
import { splitIntoChunks } from '@tarelka/core/platform/common/collections';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useMetricTrends } from '../../../stores/health/metrics/metricStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Card, Section } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { TYPE_APPEARANCES } from './healthAppearance';
import { MetricSparkline } from './MetricSparkline';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

function MetricTile({ trend }: { trend: MetricTrend }): ReactElement {
  const { metric, latest, comparison } = trend;
  const { t } = useTranslation('health');
  const { formatDay } = useFormatters();
  const [amount, unit] = useHealthFormatters().formatMetricParts(metric, latest.value);
  const today = useToday();
  return (
    <Card
      testID={`metric-${metric}`}
      onPress={() => router.push(`/health/metric/${metric}`)}
      style={styles.tile}
    >
      <Row gap="xs" align="flex-start" style={styles.title}>
        <Icon
          name={TYPE_APPEARANCES[metric].icon}
          color={TYPE_APPEARANCES[metric].color}
          size={16}
        />
        <AppText variant="small" color="secondary" isFlexible>
          {t(`types.${metric}`)}
        </AppText>
      </Row>
      <AppText variant="title" isNumeric>
        {amount}{' '}
        <AppText variant="small" color="secondary">
          {unit}
        </AppText>
      </AppText>
      <MetricSparkline trend={trend} />
      <AppText variant="caption" color="tertiary">
        {latest.date === today ? t(`comparisons.${comparison}`) : formatDay(latest.date, today)}
      </AppText>
    </Card>
  );
}

export function MetricGrid(): ReactElement {
  const { t } = useTranslation('health');
  const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  return (
    <Section title={t('metrics.title')}>
      <QueryView query={useMetricTrends(useToday())} skeletonHeights={[96, 96]}>
        {(trends) =>
          trends.length === 0 ? (
            <Notice message={t('metrics.emptyMessage')} />
          ) : (
            splitIntoChunks(trends, columnCount).map((rowTrends, rowIndex) => (
              <Row key={rowIndex} align="stretch">
                {rowTrends.map((trend) => (
                  <Column key={trend.metric} isFlexible>
                    <MetricTile trend={trend} />
                  </Column>
                ))}
                {rowTrends.length < columnCount && <Column isFlexible />}
              </Row>
            ))
          )
        }
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  title: { flexGrow: 1 },
});
