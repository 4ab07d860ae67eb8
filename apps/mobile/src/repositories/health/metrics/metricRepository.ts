import { buildHealthDays } from '@tarelka/core/health/metrics/healthDays';
import {
  buildMetricTrend,
  TREND_DAY_COUNT,
  type MetricTrend,
} from '@tarelka/core/health/metrics/metricTrend';
import {
  HEALTH_METRICS,
  type DailyValue,
  type HealthMetric,
} from '@tarelka/core/health/metrics/samples';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { SqlReader } from '../../../db/LocalDatabase';
import { listDailyValues, listSamples } from './sampleRepository';

const AVERAGED_METRICS: readonly HealthMetric[] = ['respRate', 'spo2', 'temp', 'skinTemp'];

/** Lists one value per date with data, in date order. Sleep and HRV equal the scores' inputs. */
export async function listMetricValues(
  reader: SqlReader,
  metric: HealthMetric,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<DailyValue[]> {
  if (metric !== 'sleep' && metric !== 'hrv')
    return listDailyValues(
      reader,
      metric,
      AVERAGED_METRICS.includes(metric) ? 'mean' : 'latest',
      startDate,
      endDate,
    );
  const samples = await listSamples(reader, ['sleep', metric], addDays(startDate, -1), endDate);
  const days = buildHealthDays(samples);
  const hrvMethod = days.some(({ sdnn }) => sdnn !== null) ? 'sdnn' : 'rmssd';
  return days.flatMap(({ date, sleep, [hrvMethod]: hrv }) => {
    const value = metric === 'sleep' ? sleep?.asleepMinutes : hrv;
    return value && date >= startDate ? [{ date, value }] : [];
  });
}

/** Lists the metrics that have data in the last `TREND_DAY_COUNT` days. */
export async function listMetricTrends(
  reader: SqlReader,
  today: LocalDate,
): Promise<MetricTrend[]> {
  const startDate = addDays(today, 1 - TREND_DAY_COUNT);
  const trends = await Promise.all(
    HEALTH_METRICS.map(async (metric) =>
      buildMetricTrend(metric, await listMetricValues(reader, metric, startDate, today), today),
    ),
  );
  return trends.filter((trend) => trend !== null);
}
