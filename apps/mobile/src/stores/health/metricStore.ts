import { addDays, type LocalDate } from '@tarelka/core/common/dates';
import { buildMetricTrend, type MetricTrend } from '@tarelka/core/health/metricTrend';
import { HEALTH_METRICS, type DailyValue, type HealthMetric } from '@tarelka/core/health/samples';
import { listMetricValues } from '../../repositories/health/metricRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../repositories/health/sampleRepository';
import type { RecordRepository } from '../../repositories/sync/RecordRepository';
import { createQueryStore } from '../createQueryStore';

export const TREND_DAY_COUNT = 90;

async function loadTrend(
  { database }: RecordRepository,
  metric: HealthMetric,
  today: LocalDate,
): Promise<MetricTrend | null> {
  return buildMetricTrend(
    metric,
    await listMetricValues(database, metric, addDays(today, 1 - TREND_DAY_COUNT), today),
    today,
  );
}

/** `useMetricTrends(today)` lists the metrics that have data in the last `TREND_DAY_COUNT` days. */
export const useMetricTrends = createQueryStore({
  topics: [HEALTH_SAMPLES_TOPIC],
  async load(records, today: LocalDate): Promise<MetricTrend[]> {
    const trends = await Promise.all(
      HEALTH_METRICS.map((metric) => loadTrend(records, metric, today)),
    );
    return trends.filter((trend) => trend !== null);
  },
});

/**
 * `useMetricValues(metric, startDate, endDate)` lists one value per date with data: the
 * de-duplicated total for `steps`, the latest kilograms for `weight`. Empty without permission.
 */
export const useMetricValues = createQueryStore({
  topics: [HEALTH_SAMPLES_TOPIC],
  load: (
    { database },
    metric: HealthMetric,
    startDate: LocalDate,
    endDate: LocalDate,
  ): Promise<DailyValue[]> => listMetricValues(database, metric, startDate, endDate),
});
