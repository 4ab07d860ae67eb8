import { z } from 'zod';
import { getDayHour } from '../../platform/common/dayStart';
import { sumBy } from '../../platform/common/numbers';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealSchema = z.enum(MEALS);
export type Meal = z.infer<typeof mealSchema>;

/** Each meal's fraction of the daily kcal target. */
export const MEAL_SHARES: Record<Meal, number> = {
  breakfast: 0.25,
  lunch: 0.35,
  dinner: 0.3,
  snack: 0.1,
};

/** Returns the integer share of `dailyAmount` for `meal`. The four shares add up to `dailyAmount`. */
export function computeMealShare(dailyAmount: number, meal: Meal): number {
  const sumShares = (mealCount: number): number =>
    Math.round(dailyAmount * sumBy(MEALS.slice(0, mealCount), (name) => MEAL_SHARES[name]));
  return sumShares(MEALS.indexOf(meal) + 1) - sumShares(MEALS.indexOf(meal));
}

const MEAL_END_HOURS: Record<Meal, number> = { breakfast: 11, lunch: 16, dinner: 22, snack: 24 };

/** Drops the meals whose time has passed at `hour`, except the last one of the day. */
export function listRemainingMeals<Item extends { meal: Meal }>(
  items: readonly Item[],
  hour: number,
): Item[] {
  return items.filter((item) => hour < MEAL_END_HOURS[item.meal] || item === items.at(-1));
}

/** Returns the default meal for `timeMs` in the time zone of the device. */
export function getDefaultMeal(timeMs: number, dayStartHour = 0): Meal {
  return getMealAtHour(getDayHour(timeMs, dayStartHour));
}

function getMealAtHour(hour: number): Meal {
  if (hour >= 4 && hour < MEAL_END_HOURS.breakfast) return 'breakfast';
  if (hour >= 11 && hour < MEAL_END_HOURS.lunch) return 'lunch';
  if (hour >= 17 && hour < MEAL_END_HOURS.dinner) return 'dinner';
  return 'snack';
}

export function isMealTimeOver(meal: Meal, hour: number): boolean {
  return meal !== 'snack' && hour >= MEAL_END_HOURS[meal];
}

/** Orders the meals at `hour`: the current one, the later ones, then those whose time is over. */
export function listMealsFromHour(hour: number): Meal[] {
  return [
    ...new Set([
      getMealAtHour(hour),
      ...MEALS.filter((meal) => !isMealTimeOver(meal, hour)),
      ...MEALS,
    ]),
  ];
}
