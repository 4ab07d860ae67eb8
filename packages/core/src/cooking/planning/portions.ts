import { MEAL_SHARES, type Meal } from '../../diary/entries/meals';
import type { LocalDate } from '../../platform/common/dates';
import { clampNumber, sumBy } from '../../platform/common/numbers';
import {
  countUnnamedEaters,
  getAppetiteKcal,
  listMealEaters,
  type EaterRoster,
} from '../household/eaters';
import type { Plate } from './servedMeal';

const PORTION_RANGE = { min: 0.5, max: 2 };
/** A named eater ranges from a toddler to an athlete, and the pot grows with their portion. */
const EATER_PORTION_RANGE = { min: 0.25, max: 3 };
export const PORTION_STEP = 0.25;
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
  range = PORTION_RANGE,
): number {
  if (servingKcal <= 0) return 1;
  const portion = (MEAL_SHARES[meal] * targetKcal) / servingKcal;
  return clampNumber(portion, range.min, range.max);
}

/**
 * Chooses one portion per meal of a day, so that their total approaches the meals' combined share
 * of `targetKcal`. Steepest descent from the rounded ideal portions.
 */
export function suggestPortions(
  meals: readonly PortionInput[],
  targetKcal: number,
  range = PORTION_RANGE,
): number[] {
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
        neighbor[index] = clampNumber(portion + step, range.min, range.max);
        const cost = computeCost(neighbor);
        if (cost < best.cost) best = { portions: neighbor, cost };
      }
    });
    return best.portions === portions ? portions : optimizePortions(best.portions);
  }

  return optimizePortions(
    meals.map(
      (meal) =>
        Math.round(computeIdealPortion(meal, targetKcal, range) / PORTION_STEP) * PORTION_STEP,
    ),
  );
}

/** Lists the plates of each of a day's `meals`. They use shared data only, so all devices agree. */
export function listDayPlates(
  meals: readonly PortionInput[],
  date: LocalDate,
  roster: EaterRoster,
): Plate[][] {
  const rows = meals.map(({ meal, servingKcal }) => ({
    meal,
    servingKcal,
    eaters: listMealEaters(roster, date, meal),
    plates: [] as Plate[],
  }));
  for (const eater of roster.eaters) {
    const eatenRows = rows.filter(({ eaters }) => eaters.includes(eater));
    const portions = suggestPortions(
      eatenRows,
      getAppetiteKcal(eater.appetite, date),
      EATER_PORTION_RANGE,
    );
    eatenRows.forEach(({ plates }, index) =>
      plates.push({ eaterId: eater.id, portion: portions[index] ?? 1 }),
    );
  }
  const unnamedPlates = Array.from({ length: countUnnamedEaters(roster) }, () => ({
    eaterId: null,
    portion: 1,
  }));
  return rows.map(({ plates }) => [...plates, ...unnamedPlates]);
}

export function sumPortions(plates: readonly Plate[]): number {
  return sumBy(plates, ({ portion }) => portion);
}

/** A user without an eater record takes an unnamed plate. */
export function findOwnPlate<Item extends Plate>(
  plates: readonly Item[],
  { eaters }: EaterRoster,
): Item | undefined {
  const ownId = eaters.find(({ isSelf }) => isSelf)?.id ?? null;
  return plates.find(({ eaterId }) => eaterId === ownId);
}
