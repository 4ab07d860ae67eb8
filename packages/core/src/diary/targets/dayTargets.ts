import { getYear, type LocalDate } from '../../platform/common/dates';
import type { BaseTargets } from './targetHistory';
import { computeBmr, computeEnergyBreakdown, type Targets } from './targets';

const WATER_ML_PER_ACTIVITY_KCAL = 1;

/** Returns the energy above rest that was spent on `date`. */
export type ActivityEnergyGetter = (
  date: LocalDate,
  body: { bmr: number; weightKg: number },
) => number;

interface ActivityAllowance extends Pick<Targets, 'kcal' | 'carbsG' | 'waterMl'> {
  /** The energy spent beyond what the activity level assumes; `kcal` is the user's share of it. */
  extraKcal: number;
}

export interface DayTargets extends BaseTargets {
  date: LocalDate;
  /** Already included in `values`. */
  allowance: ActivityAllowance;
}

/** Returns the energy spent on `date` beyond what the activity level assumes. */
export function computeExtraActivityKcal(
  { inputs }: BaseTargets,
  date: LocalDate,
  getActivityKcal: ActivityEnergyGetter,
): number {
  if (!inputs) return 0;
  const bmr = computeBmr(inputs, getYear(date));
  const spentKcal = getActivityKcal(date, { bmr, weightKg: inputs.weightKg });
  return Math.max(0, Math.round(spentKcal - (inputs.activity - 1) * bmr));
}

export function addActivityAllowance(
  base: BaseTargets,
  date: LocalDate,
  extraKcal: number,
): DayTargets {
  const { inputs, values } = base;
  const kcal = Math.round(extraKcal * (inputs?.activityShare ?? 0));
  const [carbsG, waterMl] = [Math.round(kcal / 4), kcal * WATER_ML_PER_ACTIVITY_KCAL];
  return {
    ...base,
    date,
    allowance: { extraKcal, kcal, carbsG, waterMl },
    values: {
      ...values,
      kcal: values.kcal + kcal,
      carbsG: values.carbsG + carbsG,
      waterMl: values.waterMl + waterMl,
    },
  };
}

export interface TargetTerm {
  kind:
    | 'resting'
    | 'activityLevel'
    | 'goal'
    | 'floor'
    | 'override'
    | 'snapshot'
    | 'weekday'
    | 'allowance';
  kcal: number;
}

function listAverageTerms({ inputs, overrides, averageValues, date }: DayTargets): TargetTerm[] {
  if (overrides.kcal !== undefined) return [{ kind: 'override', kcal: averageValues.kcal }];
  if (!inputs) return [{ kind: 'snapshot', kcal: averageValues.kcal }];
  const { bmr, tdee, adjustmentKcal, kcal } = computeEnergyBreakdown(inputs, getYear(date));
  return [
    { kind: 'resting', kcal: Math.round(bmr) },
    { kind: 'activityLevel', kcal: Math.round(tdee) - Math.round(bmr) },
    { kind: 'goal', kcal: adjustmentKcal },
    { kind: 'floor', kcal: kcal - Math.round(tdee) - adjustmentKcal },
  ];
}

/** Lists the non-zero integer terms whose sum is `targets.values.kcal`. */
export function listTargetTerms(targets: DayTargets): TargetTerm[] {
  const { values, averageValues, allowance } = targets;
  const terms: TargetTerm[] = [
    ...listAverageTerms(targets),
    { kind: 'weekday', kcal: values.kcal - allowance.kcal - averageValues.kcal },
    { kind: 'allowance', kcal: allowance.kcal },
  ];
  return terms.filter(({ kcal }) => kcal !== 0);
}
