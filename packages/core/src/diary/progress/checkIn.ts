import { addDays, getYear, type LocalDate } from '../../platform/common/dates';
import { clampNumber, roundTo } from '../../platform/common/numbers';
import {
  computeEnergyBreakdown,
  computeTargets,
  MIN_TARGET_KCAL,
  type FormulaInputs,
  type Targets,
} from '../targets/targets';
import { analyzeExpenditure, type ExpenditureAnalysis } from './expenditure';
import { computeWeightTrend, type WeightReading } from './weights';

const CHECK_IN_INTERVAL_DAY_COUNT = 7;
export const MAX_TARGET_STEP_KCAL = 300;
const MIN_TARGET_STEP_KCAL = 50;
const MIN_WEIGHT_STEP_KG = 1;

interface CheckInInputs {
  today: LocalDate;
  profile: FormulaInputs;
  /** The targets of an average day: without the weekday's offset and the activity allowance. */
  targets: { values: Targets; overrides: Partial<Targets> };
  days: readonly { date: LocalDate; kcal: number }[];
  weights: readonly WeightReading[];
  lastCheckInDate: LocalDate | null;
  /** The mean daily activity allowance, which the measured expenditure already contains. */
  allowanceKcal?: number;
}

export interface TargetProposal {
  /** The profile weight after acceptance. */
  weightKg: number;
  /** The kcal override after acceptance; null when the proposal follows from the weight alone. */
  measuredKcal: number | null;
  /** The limit that kept `measuredKcal` from expenditure plus the goal's adjustment. */
  limit: 'floor' | 'step' | null;
  targets: Targets;
}

export interface CheckIn extends ExpenditureAnalysis {
  /** True when there is a result, and both the diary and the last check-in are a week old. */
  isDue: boolean;
  /** Null once a week has passed since the last check-in. */
  nextDate: LocalDate | null;
  /** What the goal adds to the expenditure. */
  adjustmentKcal: number;
  allowanceKcal: number;
  current: { weightKg: number; targets: Targets };
  /** Null when the current targets still fit. */
  proposal: TargetProposal | null;
}

function limitTarget(
  idealKcal: number,
  currentKcal: number,
): Pick<TargetProposal, 'measuredKcal' | 'limit'> {
  const differenceKcal = idealKcal - currentKcal;
  const stepKcal = clampNumber(differenceKcal, -MAX_TARGET_STEP_KCAL, MAX_TARGET_STEP_KCAL);
  if (Math.abs(stepKcal) < MIN_TARGET_STEP_KCAL) return { measuredKcal: currentKcal, limit: null };
  if (currentKcal + stepKcal < MIN_TARGET_KCAL)
    return { measuredKcal: MIN_TARGET_KCAL, limit: 'floor' };
  return {
    measuredKcal: Math.round(currentKcal + stepKcal),
    limit: stepKcal === differenceKcal ? null : 'step',
  };
}

export function buildCheckIn({
  today,
  profile,
  targets,
  days,
  weights,
  lastCheckInDate,
  allowanceKcal = 0,
}: CheckInInputs): CheckIn {
  const [currentYear, currentKcal] = [getYear(today), targets.values.kcal];
  const { evidence, estimate } = analyzeExpenditure({
    today,
    days,
    weights,
    targetKcal: currentKcal,
  });
  const recentPoint = computeWeightTrend(weights, addDays(today, -CHECK_IN_INTERVAL_DAY_COUNT)).at(
    -1,
  );
  const weightKg = recentPoint ? roundTo(recentPoint.trendKg, 1) : profile.weightKg;
  const updatedProfile = { ...profile, weightKg };
  const { adjustmentKcal } = computeEnergyBreakdown(updatedProfile, currentYear);
  const { measuredKcal, limit } = estimate
    ? limitTarget(estimate.expenditureKcal + adjustmentKcal - allowanceKcal, currentKcal)
    : { measuredKcal: null, limit: null };
  const hasChange =
    (measuredKcal ?? currentKcal) !== currentKcal ||
    Math.abs(weightKg - profile.weightKg) >= MIN_WEIGHT_STEP_KG;
  const overrides = { ...targets.overrides, kcal: measuredKcal ?? targets.overrides.kcal };
  const dueDate = lastCheckInDate && addDays(lastCheckInDate, CHECK_IN_INTERVAL_DAY_COUNT);
  const nextDate = dueDate && dueDate > today ? dueDate : null;
  const hasFullWeek = days.some(({ date }) => date <= addDays(today, -CHECK_IN_INTERVAL_DAY_COUNT));
  return {
    evidence,
    estimate,
    adjustmentKcal,
    allowanceKcal,
    nextDate,
    isDue: nextDate === null && hasFullWeek && (estimate !== null || hasChange),
    current: { weightKg: profile.weightKg, targets: targets.values },
    proposal: hasChange
      ? {
          weightKg,
          measuredKcal,
          limit,
          targets: computeTargets(updatedProfile, currentYear, overrides),
        }
      : null,
  };
}
