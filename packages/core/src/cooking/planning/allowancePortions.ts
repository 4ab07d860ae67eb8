import type { EaterRoster } from '../household/eaters';
import { computeCourseNutrients, getServingKcal, type PlannedMeal } from './plannedMeals';
import { findOwnPlate, PORTION_STEP } from './portions';

/** In order of priority. */
const ENLARGED_MEALS = ['dinner', 'lunch', 'breakfast'] as const;
const MAX_EXTRA_PORTION = 1;

/** Adds at most `allowanceKcal` to the user's portions of one date's `meals`. */
export function enlargeOwnPortions(
  meals: readonly PlannedMeal[],
  allowanceKcal: number,
  roster: EaterRoster,
): PlannedMeal[] {
  const extraPortions = new Map<PlannedMeal, number>();
  let remainingKcal = allowanceKcal;
  for (const name of ENLARGED_MEALS) {
    const meal = meals.find((candidate) => candidate.meal === name && candidate.nutrients.kcal > 0);
    if (!meal) continue;
    const stepCount = Math.floor(remainingKcal / (getServingKcal(meal) * PORTION_STEP));
    const extraPortion = Math.min(MAX_EXTRA_PORTION, Math.max(0, stepCount) * PORTION_STEP);
    remainingKcal -= extraPortion * getServingKcal(meal);
    extraPortions.set(meal, extraPortion);
  }
  return meals.map((meal) => {
    const extraPortion = extraPortions.get(meal);
    // The plates of a served meal are final.
    if (!extraPortion || meal.isServed) return meal;
    const ownIndex = meal.plates.findIndex((plate) => plate === findOwnPlate(meal.plates, roster));
    const portion = meal.portion + extraPortion;
    return {
      ...meal,
      portion,
      extraPortion,
      nutrients: computeCourseNutrients(meal, portion),
      plates: meal.plates.map((plate, index) =>
        index === ownIndex ? { ...plate, portion: plate.portion + extraPortion } : plate,
      ),
    };
  });
}
