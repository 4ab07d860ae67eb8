import type { LocalDate } from '../../platform/common/dates';
import { computeBaseline, selectBaselineWindow } from '../../platform/common/statistics';
import { compareWithRange, type Comparison } from '../scores/scores';
import { isDailyTotalType, type DailyValue, type HealthMetric } from './samples';

export const TREND_DAY_COUNT = 90;

/** Differences below these are measurement noise, however steady the baseline is. */
const MIN_DEVIATIONS: Record<HealthMetric, number> = {
  sleep: 30,
  steps: 500,
  restingHr: 2,
  hrv: 3,
  activeKcal: 30,
  respRate: 0.5,
  spo2: 1,
  temp: 0.2,
  skinTemp: 0.2,
  weight: 0.5,
  bodyFat: 0.5,
  leanMass: 0.5,
  vo2max: 0.5,
};

export interface MetricTrend {
  metric: HealthMetric;
  values: DailyValue[];
  latest: DailyValue;
  /** Mean of the 28 days before `latest`, with one standard deviation on each side. */
  usual: { mean: number; min: number; max: number } | null;
  /** `partial` is today's running total, which whole days are no baseline for. */
  comparison: Comparison | 'partial' | 'unknown';
}

/** `values` must be in date order. Null when there are none. */
export function buildMetricTrend(
  metric: HealthMetric,
  values: DailyValue[],
  today: LocalDate,
): MetricTrend | null {
  const latest = values[values.length - 1];
  if (!latest) return null;
  const baseline = computeBaseline(
    selectBaselineWindow(values, latest.date).map(({ value }) => value),
  );
  const deviation = Math.max(baseline?.stdDev ?? 0, MIN_DEVIATIONS[metric]);
  const usual = baseline && {
    mean: baseline.mean,
    min: Math.max(baseline.mean - deviation, metric === 'skinTemp' ? -Infinity : 0),
    max: baseline.mean + deviation,
  };
  const comparison = usual ? compareWithRange(latest.value, usual) : 'unknown';
  const isPartial = isDailyTotalType(metric) && latest.date === today && comparison !== 'above';
  return { metric, values, latest, usual, comparison: isPartial ? 'partial' : comparison };
}
