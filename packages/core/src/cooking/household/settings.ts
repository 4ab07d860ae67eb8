import { z } from 'zod';
import { MEALS, mealSchema } from '../../diary/entries/meals';

export const PEOPLE_RANGE = { min: 1, max: 12 };
export const DINNER_MINUTES_RANGE = { min: 10, max: 180 };

export const householdSettingsSchema = z.object({
  people: z.int().min(PEOPLE_RANGE.min).max(PEOPLE_RANGE.max),
  /** Upper bound on the cooking time of a generated dinner. */
  maxMinutes: z.int().min(DINNER_MINUTES_RANGE.min).max(DINNER_MINUTES_RANGE.max),
  meals: z.array(mealSchema).min(1).max(MEALS.length),
  /** Each generated dinner is also the next day's lunch. */
  hasLeftovers: z.boolean(),
});
export type HouseholdSettings = z.infer<typeof householdSettingsSchema>;

export const DEFAULT_HOUSEHOLD_SETTINGS: HouseholdSettings = {
  people: 1,
  maxMinutes: 45,
  meals: [...MEALS],
  hasLeftovers: false,
};
