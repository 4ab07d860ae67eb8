import { z } from 'zod';
import {
  isWeightLossAllowed,
  weightKgSchema,
  type BodyProfile,
  type Goal,
} from '../../account/profile/profile';

export const MIN_TARGET_KCAL = 1200;
export const KCAL_PER_KG = 7700;
const GOAL_ADJUSTMENT_KCAL: Record<Goal, number> = { lose: -500, maintain: 0, gain: 300 };

export const TARGET_KEYS = [
  'kcal',
  'proteinG',
  'carbsG',
  'fatG',
  'sugarMaxG',
  'fiberG',
  'waterMl',
] as const;
export type TargetKey = (typeof TARGET_KEYS)[number];
export type Targets = Record<TargetKey, number>;

export const TARGET_KEY_BY_NUTRIENT = {
  kcal: 'kcal',
  protein: 'proteinG',
  carbs: 'carbsG',
  fat: 'fatG',
  sugar: 'sugarMaxG',
  fiber: 'fiberG',
} as const;

/** The values that the user may set in place of a computed target. */
export const OVERRIDE_RANGES: Record<TargetKey, { min: number; max: number }> = {
  kcal: { min: MIN_TARGET_KCAL, max: 10_000 },
  proteinG: { min: 0, max: 700 },
  carbsG: { min: 0, max: 1500 },
  fatG: { min: 0, max: 700 },
  sugarMaxG: { min: 0, max: 1000 },
  fiberG: { min: 0, max: 200 },
  waterMl: { min: 0, max: 15_000 },
};

export const targetValueSchema = z.int().min(0).max(20_000);
export const targetsSchema = z.record(z.enum(TARGET_KEYS), targetValueSchema);

export const weightGoalSchema = z.object({
  weightKg: weightKgSchema,
  startWeightKg: weightKgSchema,
});
export type WeightGoal = z.infer<typeof weightGoalSchema>;

export interface FormulaInputs extends BodyProfile {
  weightGoal?: WeightGoal | null;
  /** Null selects the default adjustment of the goal. */
  paceKgPerWeek?: number | null;
  isProteinByGoalWeight?: boolean;
}

/** Null when the stored goal weight does not lie in the direction of `goal`. */
export function getActiveWeightGoal({ goal, weightGoal }: FormulaInputs): WeightGoal | null {
  if (!weightGoal || goal === 'maintain') return null;
  const direction = Math.sign(weightGoal.weightKg - weightGoal.startWeightKg);
  return direction === Math.sign(GOAL_ADJUSTMENT_KCAL[goal]) ? weightGoal : null;
}

export function getMaxPaceKgPerWeek(weightKg: number): number {
  return weightKg / 100;
}

function computeAdjustmentKcal({ goal, paceKgPerWeek, weightKg }: FormulaInputs): number {
  if (!paceKgPerWeek) return GOAL_ADJUSTMENT_KCAL[goal];
  const weeklyKcal = Math.min(paceKgPerWeek, getMaxPaceKgPerWeek(weightKg)) * KCAL_PER_KG;
  return Math.sign(GOAL_ADJUSTMENT_KCAL[goal]) * Math.round(weeklyKcal / 7);
}

function computeProteinG(inputs: FormulaInputs): number {
  const weightGoal = inputs.isProteinByGoalWeight ? getActiveWeightGoal(inputs) : null;
  return Math.round(1.6 * Math.min(inputs.weightKg, weightGoal?.weightKg ?? Infinity));
}

/** Basal metabolic rate in kcal a day (Mifflin-St Jeor). */
export function computeBmr(profile: BodyProfile, currentYear: number): number {
  const age = currentYear - profile.birthYear;
  return (
    10 * profile.weightKg + 6.25 * profile.heightCm - 5 * age + (profile.sex === 'male' ? 5 : -161)
  );
}

export interface EnergyBreakdown {
  bmr: number;
  tdee: number;
  adjustmentKcal: number;
  kcal: number;
}

export function computeEnergyBreakdown(
  profile: FormulaInputs,
  currentYear: number,
): EnergyBreakdown {
  const bmr = computeBmr(profile, currentYear);
  const tdee = bmr * profile.activity;
  const isGoalAllowed = profile.goal !== 'lose' || isWeightLossAllowed(profile, currentYear);
  const adjustmentKcal = isGoalAllowed ? computeAdjustmentKcal(profile) : 0;
  const adjustedKcal = Math.round(tdee + adjustmentKcal);
  return { bmr, tdee, adjustmentKcal, kcal: Math.max(MIN_TARGET_KCAL, adjustedKcal) };
}

/** Computes the daily targets. Values that derive from an overridden value follow the override. */
export function computeTargets(
  profile: FormulaInputs,
  currentYear: number,
  overrides: Partial<Targets> = {},
): Targets {
  const kcal = overrides.kcal ?? computeEnergyBreakdown(profile, currentYear).kcal;
  const proteinG = overrides.proteinG ?? computeProteinG(profile);
  const fatG = overrides.fatG ?? Math.round((0.3 * kcal) / 9);
  return {
    kcal,
    proteinG,
    fatG,
    carbsG: overrides.carbsG ?? Math.max(0, Math.round((kcal - 4 * proteinG - 9 * fatG) / 4)),
    sugarMaxG: overrides.sugarMaxG ?? Math.round((90 * kcal) / 2000),
    fiberG: overrides.fiberG ?? Math.round((14 * kcal) / 1000),
    waterMl: overrides.waterMl ?? Math.round(30 * profile.weightKg),
  };
}
