import { DAY_MS } from '../../platform/common/clock';
import type { LocalDate } from '../../platform/common/dates';
import { clampNumber } from '../../platform/common/numbers';

/** A reading counts half as much in the trend for every this many days of distance. */
const TREND_HALF_LIFE_DAYS = 5;
export const TREND_RADIUS_DAYS = 28;
/** Ridge penalty in days², which keeps the slope near 0 while there are few readings. */
const TREND_SLOPE_PENALTY = 10;

export interface WeightReading {
  date: LocalDate;
  weightKg: number;
  /** Set by `markWeightOutliers`. An outlier is listed, but enters no computation. */
  isOutlier?: boolean;
}

export interface LoggedWeight extends WeightReading {
  /** Id of the `weights` record; null for a reading from Health Connect. */
  recordId: string | null;
}

export interface TrendPoint extends WeightReading {
  trendKg: number;
}

/** Lists one weight per date, in date order. A record replaces the Health Connect reading. */
export function mergeWeights(
  records: readonly (WeightReading & { id: string })[],
  healthReadings: readonly WeightReading[],
): LoggedWeight[] {
  const weights: LoggedWeight[] = [
    ...healthReadings.map((reading) => ({ ...reading, recordId: null })),
    ...records.map(({ id, date, weightKg }) => ({ date, weightKg, recordId: id })),
  ];
  return [...new Map(weights.map((weight) => [weight.date, weight])).values()].sort(
    (first, second) => (first.date < second.date ? -1 : 1),
  );
}

/** Days since 1970-01-01. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export interface RegressionPoint {
  x: number;
  y: number;
}

/** Weighted least squares over the non-empty list `points`; the slope is 0 for a single `x`. */
export function fitLine(
  points: readonly RegressionPoint[],
  getPointWeight: (point: RegressionPoint) => number = () => 1,
  slopePenalty = 0,
): { slope: number; intercept: number } {
  let [total, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (const point of points) {
    const pointWeight = getPointWeight(point);
    total += pointWeight;
    sumX += pointWeight * point.x;
    sumY += pointWeight * point.y;
    sumXX += pointWeight * point.x * point.x;
    sumXY += pointWeight * point.x * point.y;
  }
  const spread = sumXX - (sumX * sumX) / total + slopePenalty;
  const slope = spread > 0 ? (sumXY - (sumX * sumY) / total) / spread : 0;
  return { slope, intercept: (sumY - slope * sumX) / total };
}

/**
 * Smooths `allReadings` (in date order) by local linear regression, which unlike a moving average
 * does not lag a steady change. Returns a point for each reading from `startDate` on.
 */
export function computeWeightTrend(
  allReadings: readonly WeightReading[],
  startDate: LocalDate,
): TrendPoint[] {
  const readings = allReadings.filter(({ isOutlier }) => !isOutlier);
  const points = readings.map(({ date, weightKg }) => ({ x: getDayNumber(date), y: weightKg }));
  return readings.flatMap(({ date, weightKg }, index) => {
    if (date < startDate) return [];
    const dayNumber = getDayNumber(date);
    const neighbors = points
      .slice(Math.max(0, index - TREND_RADIUS_DAYS), index + TREND_RADIUS_DAYS + 1)
      .map(({ x, y }) => ({ x: x - dayNumber, y }))
      .filter(({ x }) => Math.abs(x) <= TREND_RADIUS_DAYS);
    const { intercept } = fitLine(
      neighbors,
      ({ x }) => 0.5 ** (Math.abs(x) / TREND_HALF_LIFE_DAYS),
      TREND_SLOPE_PENALTY,
    );
    const neighborWeights = neighbors.map(({ y }) => y);
    return {
      date,
      weightKg,
      trendKg: clampNumber(intercept, Math.min(...neighborWeights), Math.max(...neighborWeights)),
    };
  });
}

/** Last minus first trend value; null with fewer than two points. */
export function computeTrendChangeKg(points: readonly TrendPoint[]): number | null {
  const [first, last] = [points[0], points.at(-1)];
  return first && last && first !== last ? last.trendKg - first.trendKg : null;
}
