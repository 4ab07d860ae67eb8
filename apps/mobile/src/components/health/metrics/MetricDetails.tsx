import { TREND_DAY_COUNT, type MetricTrend } from '@tarelka/core/health/metrics/metricTrend';
import { selectWindow } from '@tarelka/core/platform/common/statistics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Card, Section } from '../../ui/Card';
import { Column } from '../../ui/Layout';
import { ListGroup, ListRow } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { InputRow } from '../scores/ScoreCard';
import { TrendChart } from './TrendChart';

const DEFAULT_DAY_COUNT = 30;
const DAY_COUNTS = [7, DEFAULT_DAY_COUNT, TREND_DAY_COUNT];

export function MetricDetails({ trend }: { trend: MetricTrend }): ReactElement {
  const { t } = useTranslation('health');
  const { formatDay } = useFormatters();
  const { formatMetric, formatMetricParts } = useHealthFormatters();
  const today = useToday();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const { metric, latest, usual, comparison } = trend;
  const values = selectWindow(trend.values, today, dayCount);
  return (
    <>
      <SegmentedControl
        label={t('metrics.period')}
        options={DAY_COUNTS.map((count) => ({ value: count, label: t('metrics.days', { count }) }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <Card>
        <Column>
          <AppText variant="display" isNumeric>
            {formatMetric(metric, latest.value)}
          </AppText>
          <AppText color="secondary">
            {comparison === 'partial'
              ? t('comparisons.partial')
              : `${formatDay(latest.date, today)} · ${t(`comparisons.${comparison}`)}`}
          </AppText>
        </Column>
        {values.length > 0 ? (
          <TrendChart
            metric={metric}
            usual={usual}
            values={values}
            endDate={today}
            dayCount={dayCount}
          />
        ) : (
          <Notice message={t('metrics.emptyPeriod')} />
        )}
        {usual && (
          <InputRow
            label={t('metrics.baseline')}
            detail={t('metrics.usualRange', {
              min: formatMetricParts(metric, usual.min)[0],
              max: formatMetricParts(metric, usual.max)[0],
            })}
            value={formatMetric(metric, usual.mean)}
          />
        )}
        <AppText
          variant="caption"
          color="tertiary"
        >{`${t(`descriptions.${metric}`)} ${t(usual ? 'metrics.legend' : 'metrics.noBaseline')}`}</AppText>
      </Card>
      {values.length > 0 && (
        <Section title={t('metrics.byDay')}>
          <ListGroup>
            {[...values].reverse().map(({ date, value }) => (
              <ListRow
                key={date}
                title={formatDay(date, today)}
                value={formatMetric(metric, value)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
