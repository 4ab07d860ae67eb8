import type { LocalDate } from '../../platform/common/dates';
import { roundTo, sumBy } from '../../platform/common/numbers';
import { computeMean } from '../../platform/common/statistics';
import { KCAL_PER_KG } from '../targets/targets';
import { fitLine, getDayNumber, type RegressionPoint, type WeightReading } from './weights';

export const EXPENDITURE_WINDOW_DAY_COUNT = 28;
export const EVIDENCE_KEYS = ['loggedDayCount', 'weighInCount', 'weighInSpanDayCount'] as const;
export type Evidence = Record<(typeof EVIDENCE_KEYS)[number], number>;
export const MIN_EVIDENCE: Evidence = {
  loggedDayCount: 14,
  weighInCount: 4,
  weighInSpanDayCount: 21,
};

const MIN_WEIGHT_NOISE_KG = 0.3;
/** A reading further than this from the fitted line is taken for a typing or scale error. */
const MAX_RESIDUAL_KG = 2.5;
const PLAUSIBLE_RANGE_KCAL = { min: 1000, max: 6000 };

interface ExpenditureInputs {
  today: LocalDate;
  days: readonly { date: LocalDate; kcal: number }[];
  /** In date order. */
  weights: readonly WeightReading[];
  /** A day with at most half of this counts as not logged. */
  targetKcal: number;
}

export interface ExpenditureEstimate {
  expenditureKcal: number;
  /** One standard error. */
  marginKcal: number;
  meanIntakeKcal: number;
  weeklyChangeKg: number;
}

export interface ExpenditureAnalysis {
  evidence: Evidence;
  /** Null without enough evidence, and when the result is not plausible. */
  estimate: ExpenditureEstimate | null;
}

export function isEvidenceSufficient(evidence: Evidence): boolean {
  return EVIDENCE_KEYS.every((key) => evidence[key] >= MIN_EVIDENCE[key]);
}

function computeResiduals(points: readonly RegressionPoint[]): number[] {
  const { slope, intercept } = fitLine(points);
  return points.map(({ x, y }) => Math.abs(y - intercept - slope * x));
}

function removeOutliers(points: readonly RegressionPoint[]): readonly RegressionPoint[] {
  const residuals = computeResiduals(points);
  const maxResidual = Math.max(...residuals);
  if (maxResidual <= MAX_RESIDUAL_KG) return points;
  return removeOutliers(points.filter((_, index) => residuals[index] !== maxResidual));
}

function computeSlopeError(points: readonly RegressionPoint[]): number {
  const noiseKg = Math.sqrt(
    sumBy(computeResiduals(points), (residual) => residual ** 2) / (points.length - 2),
  );
  const meanX = computeMean(points.map(({ x }) => x)) ?? 0;
  return (
    Math.max(MIN_WEIGHT_NOISE_KG, noiseKg) / Math.sqrt(sumBy(points, ({ x }) => (x - meanX) ** 2))
  );
}

/**
 * Estimates daily expenditure from the 28 days before `today`. Weight minus the mass equivalent of
 * all earlier intake falls by the expenditure each day, so the estimate is the slope of that
 * series. A day that is not logged is given the mean intake.
 */
export function analyzeExpenditure({
  today,
  days,
  weights,
  targetKcal,
}: ExpenditureInputs): ExpenditureAnalysis {
  const startDayNumber = getDayNumber(today) - EXPENDITURE_WINDOW_DAY_COUNT;
  const getDayIndex = (date: LocalDate): number => getDayNumber(date) - startDayNumber;
  const loggedDays = days.filter(
    ({ date, kcal }) => getDayIndex(date) >= 0 && date < today && kcal * 2 > targetKcal,
  );
  const meanIntakeKcal = computeMean(loggedDays.map(({ kcal }) => kcal)) ?? 0;
  const sumIntakeBefore = (date: LocalDate): number =>
    getDayIndex(date) * meanIntakeKcal +
    sumBy(loggedDays, (day) => (day.date < date ? day.kcal - meanIntakeKcal : 0));
  const points = removeOutliers(
    weights
      .filter(({ date, isOutlier }) => !isOutlier && getDayIndex(date) >= 0 && date <= today)
      .map(({ date, weightKg }) => ({
        x: getDayIndex(date),
        y: weightKg - sumIntakeBefore(date) / KCAL_PER_KG,
      })),
  );
  const evidence = {
    loggedDayCount: loggedDays.length,
    weighInCount: points.length,
    weighInSpanDayCount: (points.at(-1)?.x ?? -1) - (points[0]?.x ?? 0) + 1,
  };
  if (!isEvidenceSufficient(evidence)) return { evidence, estimate: null };
  const expenditureKcal = -fitLine(points).slope * KCAL_PER_KG;
  if (expenditureKcal < PLAUSIBLE_RANGE_KCAL.min || expenditureKcal > PLAUSIBLE_RANGE_KCAL.max)
    return { evidence, estimate: null };
  return {
    evidence,
    estimate: {
      expenditureKcal: roundTo(expenditureKcal, -1),
      marginKcal: roundTo(computeSlopeError(points) * KCAL_PER_KG, -1),
      meanIntakeKcal,
      weeklyChangeKg: (7 * (meanIntakeKcal - expenditureKcal)) / KCAL_PER_KG,
    },
  };
}
