import { convertWeightToKg } from '../../account/profile/bodyUnits';
import type { UnitSystem } from '../../account/profile/profile';
import { addDays, getYear, type LocalDate } from '../../platform/common/dates';
import { clampNumber } from '../../platform/common/numbers';
import {
  computeEnergyBreakdown,
  computeTargets,
  getActiveWeightGoal,
  getMaxPaceKgPerWeek,
  KCAL_PER_KG,
  type FormulaInputs,
  type Targets,
} from './targets';

const MAX_PROJECTION_DAY_COUNT = 5 * 365;
const MAX_PROTEIN_ENERGY_SHARE = 0.35;
const MAX_MILESTONE_COUNT = 5;
const MILESTONE_STEPS = [1, 2, 2.5, 5, 10, 20, 25, 50, 100];
/** Half of the display precision of a weight. */
const REACHED_TOLERANCE_KG = 0.025;

/** Weekly paces in the unit of each system. */
const PACE_STEPS: Record<UnitSystem, readonly number[]> = {
  metric: [0.25, 0.5, 0.75, 1],
  imperial: [0.5, 1, 1.5, 2],
};
const MAX_GAIN_STEP_COUNT = 2;
/** Paces whose targets differ by less are offered as one. */
const MIN_PACE_DIFFERENCE_KCAL = 25;

/** Lists the paces in kg a week, slowest first, that are at most 1% of the weight. */
function listAllowedPaces({ goal, weightKg }: FormulaInputs, unitSystem: UnitSystem): number[] {
  const maxPace =
    Math.floor((10 * getMaxPaceKgPerWeek(weightKg)) / convertWeightToKg(1, unitSystem)) / 10;
  const paces = PACE_STEPS[unitSystem]
    .slice(0, goal === 'gain' ? MAX_GAIN_STEP_COUNT : undefined)
    .map((pace) => convertWeightToKg(Math.min(pace, maxPace), unitSystem));
  return [...new Set(paces)];
}

interface PaceOption {
  /** Null selects the default adjustment of the goal. */
  paceKgPerWeek: number | null;
  kcal: number;
  /** The pace that `kcal` gives, which the floor may reduce. */
  actualKgPerWeek: number;
}

/** Lists the paces to offer, slowest first. Of similar ones the selected pace wins, then the default. */
export function listPaceOptions(
  inputs: FormulaInputs,
  currentYear: number,
  unitSystem: UnitSystem,
): PaceOption[] {
  const options: PaceOption[] = [];
  for (const paceKgPerWeek of [
    inputs.paceKgPerWeek ?? null,
    null,
    ...listAllowedPaces(inputs, unitSystem),
  ]) {
    const { kcal, tdee } = computeEnergyBreakdown({ ...inputs, paceKgPerWeek }, currentYear);
    if (options.some((other) => Math.abs(other.kcal - kcal) < MIN_PACE_DIFFERENCE_KCAL)) continue;
    const changeKcal = Math.max(0, inputs.goal === 'lose' ? tdee - kcal : kcal - tdee);
    options.push({ paceKgPerWeek, kcal, actualKgPerWeek: (7 * changeKcal) / KCAL_PER_KG });
  }
  return options.sort((first, second) => first.actualKgPerWeek - second.actualKgPerWeek);
}

/** True when the default protein exceeds 35% of the calories and the goal weight would lower it. */
export function isProteinByGoalWeightOffered(
  inputs: FormulaInputs,
  currentYear: number,
  overrides: Partial<Targets>,
): boolean {
  const defaults = computeTargets(
    { ...inputs, isProteinByGoalWeight: false },
    currentYear,
    overrides,
  );
  const lowered = computeTargets(
    { ...inputs, isProteinByGoalWeight: true },
    currentYear,
    overrides,
  );
  return (
    4 * defaults.proteinG > MAX_PROTEIN_ENERGY_SHARE * defaults.kcal &&
    lowered.proteinG < defaults.proteinG
  );
}

/**
 * Returns the date on which eating the target moves `inputs.weightKg` to `goalWeightKg`, or null if
 * that takes over 5 years. Expenditure follows the weight, so the floor or `fixedKcal` slows the pace.
 */
function projectGoalDate(
  inputs: FormulaInputs,
  goalWeightKg: number,
  today: LocalDate,
  fixedKcal?: number,
): LocalDate | null {
  const direction = Math.sign(goalWeightKg - inputs.weightKg);
  const body = { ...inputs };
  for (let dayCount = 0; dayCount <= MAX_PROJECTION_DAY_COUNT; dayCount++) {
    if (direction * (goalWeightKg - body.weightKg) <= REACHED_TOLERANCE_KG)
      return addDays(today, dayCount);
    const { kcal, tdee } = computeEnergyBreakdown(body, getYear(today));
    body.weightKg += ((fixedKcal ?? kcal) - tdee) / KCAL_PER_KG;
  }
  return null;
}

export interface Milestone {
  weightKg: number;
  isReached: boolean;
  /** Null when reached, and when the current target does not lead there. */
  expectedDate: LocalDate | null;
}

/** `inputs.weightKg` is the current weight, and `inputs.goal` the direction to `weightKg`. */
export function projectMilestone(
  inputs: FormulaInputs,
  weightKg: number,
  today: LocalDate,
  fixedKcal?: number,
): Milestone {
  const direction = inputs.goal === 'gain' ? 1 : -1;
  const isReached = direction * (weightKg - inputs.weightKg) <= REACHED_TOLERANCE_KG;
  return {
    weightKg,
    isReached,
    expectedDate: isReached ? null : projectGoalDate(inputs, weightKg, today, fixedKcal),
  };
}

export interface GoalProgress extends Milestone {
  startWeightKg: number;
  currentWeightKg: number;
  /** From 0 to 1. */
  completedFraction: number;
  /** In order; the last is the goal. */
  milestones: Milestone[];
}

/** `inputs.weightKg` is the current weight. Null without an active goal weight. */
export function computeGoalProgress(
  inputs: FormulaInputs,
  today: LocalDate,
  unitSystem: UnitSystem,
  fixedKcal?: number,
): GoalProgress | null {
  const goal = getActiveWeightGoal(inputs);
  if (!goal) return null;
  const totalKg = goal.weightKg - goal.startWeightKg;
  const [direction, kgPerUnit] = [Math.sign(totalKg), convertWeightToKg(1, unitSystem)];
  const distance = Math.abs(totalKg) / kgPerUnit;
  const step =
    MILESTONE_STEPS.find((candidate) => candidate * MAX_MILESTONE_COUNT >= Math.floor(distance)) ??
    distance;
  const createMilestone = (weightKg: number): Milestone =>
    projectMilestone(inputs, weightKg, today, fixedKcal);
  const finalMilestone = createMilestone(goal.weightKg);
  const earlierMilestones = Array.from(
    { length: Math.max(0, Math.round(distance / step) - 1) },
    (_, index) => createMilestone(goal.startWeightKg + direction * (index + 1) * step * kgPerUnit),
  );
  return {
    ...finalMilestone,
    startWeightKg: goal.startWeightKg,
    currentWeightKg: inputs.weightKg,
    completedFraction: clampNumber((inputs.weightKg - goal.startWeightKg) / totalKg, 0, 1),
    milestones: [...earlierMilestones, finalMilestone],
  };
}
