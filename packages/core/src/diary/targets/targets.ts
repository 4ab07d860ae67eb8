import { z } from 'zod';
import { isWeightLossAllowed, type BodyProfile, type Goal } from '../../account/profile/profile';
import { localDateSchema } from '../../platform/common/dates';

export const MIN_TARGET_KCAL = 1200;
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

const targetValueSchema = z.int().min(0).max(20_000);

/** Targets in force from `date` until the date of the next record. */
export const datedTargetsSchema = z.object({
  date: localDateSchema,
  targets: z.object({
    values: z.record(z.enum(TARGET_KEYS), targetValueSchema),
    /** The subset of `values` that the user set; a recomputation keeps it. */
    overrides: z.partialRecord(z.enum(TARGET_KEYS), targetValueSchema),
  }),
});
export type DatedTargets = z.infer<typeof datedTargetsSchema>;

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
  isFloorApplied: boolean;
  kcal: number;
}

export function computeEnergyBreakdown(profile: BodyProfile, currentYear: number): EnergyBreakdown {
  const bmr = computeBmr(profile, currentYear);
  const tdee = bmr * profile.activity;
  const isGoalAllowed = profile.goal !== 'lose' || isWeightLossAllowed(profile, currentYear);
  const adjustmentKcal = isGoalAllowed ? GOAL_ADJUSTMENT_KCAL[profile.goal] : 0;
  const adjustedKcal = Math.round(tdee + adjustmentKcal);
  return {
    bmr,
    tdee,
    adjustmentKcal,
    isFloorApplied: adjustedKcal < MIN_TARGET_KCAL,
    kcal: Math.max(MIN_TARGET_KCAL, adjustedKcal),
  };
}

/** Computes the daily targets. Values that derive from an overridden value follow the override. */
export function computeTargets(
  profile: BodyProfile,
  currentYear: number,
  overrides: Partial<Targets> = {},
): Targets {
  const kcal = overrides.kcal ?? computeEnergyBreakdown(profile, currentYear).kcal;
  const proteinG = overrides.proteinG ?? Math.round(1.6 * profile.weightKg);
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
