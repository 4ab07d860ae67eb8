import { z } from 'zod';
import { MEALS, mealSchema, type Meal } from '../../diary/entries/meals';
import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import type { LocalDate } from '../../platform/common/dates';

export const PEOPLE_RANGE = { min: 1, max: 12 };
export const DINNER_MINUTES_RANGE = { min: 10, max: 180 };

export const householdSettingsSchema = z.object({
  /** The head count, including named eaters. */
  people: z.int().min(PEOPLE_RANGE.min).max(PEOPLE_RANGE.max),
  /** Upper bound on the cooking time of a generated dinner. */
  maxMinutes: z.int().min(DINNER_MINUTES_RANGE.min).max(DINNER_MINUTES_RANGE.max),
  meals: z.array(mealSchema).min(1).max(MEALS.length),
  /** Each generated dinner is also the next day's lunch. */
  hasLeftovers: z.boolean(),
  /** Replaces `meals` on Saturday and Sunday. */
  weekendMeals: z.array(mealSchema).max(MEALS.length).nullable().default(null),
  /** Each generated lunch and dinner lasts several days. Overrides `hasLeftovers`. */
  isBatchCooking: z.boolean().default(false),
  /** From Monday: the time limit of each dish, or 0 on a day off. Overrides `maxMinutes`. */
  dayMinutes: z
    .array(z.int().min(0).max(DINNER_MINUTES_RANGE.max))
    .length(7)
    .nullable()
    .default(null),
  isBudgetPreferred: z.boolean().default(false),
});
export type HouseholdSettings = z.infer<typeof householdSettingsSchema>;

export const DEFAULT_HOUSEHOLD_SETTINGS: HouseholdSettings = {
  people: 1,
  maxMinutes: 45,
  meals: [...MEALS],
  hasLeftovers: false,
  weekendMeals: null,
  isBatchCooking: false,
  dayMinutes: null,
  isBudgetPreferred: false,
};

/** The time limit of what a day off cannot reheat, such as its breakfast. */
export const DAY_OFF_MINUTES = 15;
const SATURDAY_INDEX = 5;

export function isWeekend(date: LocalDate): boolean {
  return getWeekdayIndex(date) >= SATURDAY_INDEX;
}

export function listScheduledMeals(settings: HouseholdSettings, date: LocalDate): Meal[] {
  return (isWeekend(date) ? settings.weekendMeals : null) ?? settings.meals;
}

export function isCookingDay({ dayMinutes }: HouseholdSettings, dayIndex: number): boolean {
  return dayMinutes?.[dayIndex % 7] !== 0;
}

/** Returns the time limit of a generated dish, or Infinity. */
export function getMaxMinutes(settings: HouseholdSettings, date: LocalDate, meal: Meal): number {
  const minutes = settings.dayMinutes?.[getWeekdayIndex(date)];
  if (minutes !== undefined) return minutes === 0 ? DAY_OFF_MINUTES : minutes;
  return meal === 'dinner' ? settings.maxMinutes : Infinity;
}
