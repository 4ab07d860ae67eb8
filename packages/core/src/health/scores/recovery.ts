import type { LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import {
  clampScore,
  computeBaseline,
  roundScore,
  selectBaselineWindow,
} from '../../platform/common/statistics';
import type { HealthDay } from '../metrics/healthDays';

const BASELINE_SCORE = 60;
const POINTS_PER_STD_DEV = 20;

interface ComponentRule {
  metric: 'hrv' | 'restingHr' | 'sleep';
  sign: 1 | -1;
  weight: number;
  minStdDev: number;
  /** Compares natural logarithms of the values. */
  isLogarithmic?: boolean;
  getValue: (day: HealthDay, scoredDay: HealthDay) => number | null;
}

const COMPONENT_RULES: readonly ComponentRule[] = [
  {
    metric: 'hrv',
    sign: 1,
    weight: 0.4,
    minStdDev: 0.1,
    isLogarithmic: true,
    // The baseline holds only readings of the scored day's method.
    getValue: (day, scoredDay) => (scoredDay.rmssd === null ? day.sdnn : day.rmssd),
  },
  { metric: 'restingHr', sign: -1, weight: 0.3, minStdDev: 2, getValue: (day) => day.restingHr },
  {
    metric: 'sleep',
    sign: 1,
    weight: 0.3,
    minStdDev: 45,
    getValue: (day) => day.sleep?.asleepMinutes ?? null,
  },
];

export interface RecoveryComponent extends Pick<ComponentRule, 'metric' | 'weight'> {
  /** Not rounded. */
  score: number;
  value: number;
  usualValue: number;
}

export interface RecoveryScore {
  score: number;
  components: RecoveryComponent[];
}

function computeComponent(
  rule: ComponentRule,
  day: HealthDay,
  previousDays: readonly HealthDay[],
): RecoveryComponent | null {
  const { metric, weight, sign, minStdDev, isLogarithmic, getValue } = rule;
  const scaleValue = (value: number): number => (isLogarithmic ? Math.log(value) : value);
  const value = getValue(day, day);
  const baseline = computeBaseline(
    previousDays.flatMap((previousDay) => getValue(previousDay, day) ?? []).map(scaleValue),
  );
  if (value === null || !baseline) return null;
  const deviation = (scaleValue(value) - baseline.mean) / Math.max(baseline.stdDev, minStdDev);
  return {
    metric,
    weight,
    value,
    usualValue: isLogarithmic ? Math.exp(baseline.mean) : baseline.mean,
    score: clampScore(BASELINE_SCORE + POINTS_PER_STD_DEV * sign * deviation),
  };
}

/** Weighted mean of the components that have a value on `date` and a baseline. */
export function computeRecovery(days: readonly HealthDay[], date: LocalDate): RecoveryScore | null {
  const day = days.find((candidate) => candidate.date === date);
  if (!day) return null;
  const previousDays = selectBaselineWindow(days, date);
  const components = COMPONENT_RULES.flatMap(
    (rule) => computeComponent(rule, day, previousDays) ?? [],
  );
  if (components.length === 0) return null;
  const weightedSum = sumBy(components, ({ score, weight }) => score * weight);
  return { score: roundScore(weightedSum / sumBy(components, ({ weight }) => weight)), components };
}
