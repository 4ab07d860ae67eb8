import { roundTo } from '../../platform/common/numbers';
import type { FoodUnit } from './amount';

/** The plausible masses, as multiples of the usual one. */
const PLAUSIBLE_RATIO_RANGE = { min: 1 / 5, max: 8 };

type UnitMass = Pick<FoodUnit, 'grams'>;

/** Returns `grams` as a quantity of `unit`, rounded for a number field. */
export function convertGramsToQuantity(grams: number, unit: UnitMass): number {
  return roundTo(grams / unit.grams, unit.grams > 5 ? 2 : 1);
}

/**
 * Decides whether a typed quantity is converted when the unit changes. It stays literal unless
 * its mass in `newUnit` is implausible beside `usualGrams` and its mass in the old unit is closer.
 */
export function shouldConvertTypedAmount(
  typed: { quantity: number; unit: UnitMass },
  newUnit: UnitMass,
  usualGrams: number,
): boolean {
  const literalRatio = (typed.quantity * newUnit.grams) / usualGrams;
  const convertedRatio = (typed.quantity * typed.unit.grams) / usualGrams;
  return (
    (literalRatio < PLAUSIBLE_RATIO_RANGE.min || literalRatio > PLAUSIBLE_RATIO_RANGE.max) &&
    Math.abs(Math.log(convertedRatio)) < Math.abs(Math.log(literalRatio))
  );
}
