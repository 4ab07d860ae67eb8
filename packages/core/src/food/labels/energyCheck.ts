import type { NutrientKey } from '../nutrition/nutrientRegistry';

type Amounts = Partial<Record<NutrientKey, number | null>>;

const RELATIVE_TOLERANCE = 0.04;
const MIN_TOLERANCE_KCAL = 4;
/** US labels round grams to whole numbers and energy to 5 or 10 kcal. */
const ROUNDED_TOLERANCE_KCAL = 12;

export function computeMacroEnergy({ protein, carbs, fat, alcohol }: Amounts): number {
  return 4 * (protein ?? 0) + 4 * (carbs ?? 0) + 9 * (fat ?? 0) + 7 * (alcohol ?? 0);
}

/** Compares a label's energy with its macronutrients. Rounding explains a result of up to 1. */
export function computeEnergyMismatch(amounts: Amounts): number {
  const [kcal, fiber] = [amounts.kcal ?? 0, amounts.fiber ?? 0];
  const excessKcal = kcal - computeMacroEnergy(amounts);
  // Fiber adds 2 kcal per gram beside carbohydrate, or as little as none within it.
  const unexplainedKcal = Math.max(
    0,
    excessKcal - 2 * fiber,
    -excessKcal - 4 * Math.min(fiber, amounts.carbs ?? 0),
  );
  const isRounded = kcal % 5 === 0 && [amounts.protein, amounts.carbs].every(Number.isInteger);
  return (
    unexplainedKcal /
    Math.max(RELATIVE_TOLERANCE * kcal, isRounded ? ROUNDED_TOLERANCE_KCAL : MIN_TOLERANCE_KCAL)
  );
}
