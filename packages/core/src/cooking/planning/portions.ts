import { MEAL_SHARES, type Meal } from '../../diary/entries/meals';
import { clampNumber, sumBy } from '../../platform/common/numbers';

const PORTION_RANGE = { min: 0.5, max: 2 };
const PORTION_STEP = 0.25;
/** Weight of each meal's distance from its share, relative to the distance of the day's total. */
const MEAL_BALANCE_WEIGHT = 0.15;

interface PortionInput {
  meal: Meal;
  servingKcal: number;
}

/** Returns the unrounded number of servings that gives `meal` its share of `targetKcal`. */
export function computeIdealPortion(
  { meal, servingKcal }: PortionInput,
  targetKcal: number,
): number {
  if (servingKcal <= 0) return 1;
  const portion = (MEAL_SHARES[meal] * targetKcal) / servingKcal;
  return clampNumber(portion, PORTION_RANGE.min, PORTION_RANGE.max);
}

/**
 * Chooses one portion per meal of a day, so that their total approaches the meals' combined share
 * of `targetKcal`. Steepest descent from the rounded ideal portions.
 */
export function suggestPortions(meals: readonly PortionInput[], targetKcal: number): number[] {
  function computeCost(portions: readonly number[]): number {
    const errors = meals.map(({ meal, servingKcal }, index) =>
      servingKcal > 0 ? servingKcal * (portions[index] ?? 0) - MEAL_SHARES[meal] * targetKcal : 0,
    );
    return (
      sumBy(errors, (error) => error) ** 2 +
      MEAL_BALANCE_WEIGHT * sumBy(errors, (error) => error ** 2)
    );
  }

  function optimizePortions(portions: number[]): number[] {
    let best = { portions, cost: computeCost(portions) };
    portions.forEach((portion, index) => {
      for (const step of [-PORTION_STEP, PORTION_STEP]) {
        const neighbor = [...portions];
        neighbor[index] = clampNumber(portion + step, PORTION_RANGE.min, PORTION_RANGE.max);
        const cost = computeCost(neighbor);
        if (cost < best.cost) best = { portions: neighbor, cost };
      }
    });
    return best.portions === portions ? portions : optimizePortions(best.portions);
  }

  return optimizePortions(
    meals.map(
      (meal) => Math.round(computeIdealPortion(meal, targetKcal) / PORTION_STEP) * PORTION_STEP,
    ),
  );
}
