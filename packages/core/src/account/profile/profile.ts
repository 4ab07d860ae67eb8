import { z } from 'zod';
import { languageSchema } from '../../platform/common/language';

export const SEXES = ['female', 'male'] as const;
export const ACTIVITY_LEVELS = [1.2, 1.375, 1.55, 1.725, 1.9] as const;
export const GOALS = ['lose', 'maintain', 'gain'] as const;
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type Goal = (typeof GOALS)[number];
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const ACTIVITY_NAMES = {
  1.2: 'sedentary',
  1.375: 'light',
  1.55: 'moderate',
  1.725: 'high',
  1.9: 'extreme',
} as const;

export const AGE_RANGE = { min: 13, max: 110 };
export const HEIGHT_RANGE_CM = { min: 100, max: 250 };
export const WEIGHT_RANGE_KG = { min: 25, max: 400 };
export const weightKgSchema = z.number().min(WEIGHT_RANGE_KG.min).max(WEIGHT_RANGE_KG.max);

export const profileSchema = z.object({
  sex: z.enum(SEXES),
  birthYear: z.int().min(1900).max(2199),
  heightCm: z.number().min(HEIGHT_RANGE_CM.min).max(HEIGHT_RANGE_CM.max),
  weightKg: weightKgSchema,
  activity: z.literal(ACTIVITY_LEVELS),
  goal: z.enum(GOALS),
  language: languageSchema,
  unitSystem: z.enum(UNIT_SYSTEMS),
});
export type Profile = z.infer<typeof profileSchema>;
export type BodyProfile = Omit<Profile, 'language' | 'unitSystem'>;

const MIN_WEIGHT_LOSS_AGE = 18;
const MIN_WEIGHT_LOSS_BMI = 18.5;

/** The weight at BMI 18.5, which is the lowest goal weight. */
export function getMinGoalWeightKg(heightCm: number): number {
  return MIN_WEIGHT_LOSS_BMI * (heightCm / 100) ** 2;
}

export function isWeightLossAllowed(
  profile: Pick<BodyProfile, 'birthYear' | 'heightCm' | 'weightKg'>,
  currentYear: number,
): boolean {
  const bmi = profile.weightKg / (profile.heightCm / 100) ** 2;
  return currentYear - profile.birthYear >= MIN_WEIGHT_LOSS_AGE && bmi >= MIN_WEIGHT_LOSS_BMI;
}
