import { CENTIMETERS_PER_INCH, KILOGRAMS_PER_POUND } from '../../food/nutrition/conversions';
import { roundTo } from '../../platform/common/numbers';
import { WEIGHT_RANGE_KG, type UnitSystem } from './profile';

const INCHES_PER_FOOT = 12;
const KILOGRAMS_PER_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: KILOGRAMS_PER_POUND };

export const WEIGHT_UNITS = { metric: 'kg', imperial: 'lb' } as const;

/** Does not round, so that a weight entered in pounds converts back to the same number. */
export function convertWeightToKg(weight: number, unitSystem: UnitSystem): number {
  return weight * KILOGRAMS_PER_UNIT[unitSystem];
}

export function convertWeightFromKg(weightKg: number, unitSystem: UnitSystem): number {
  return roundTo(weightKg / KILOGRAMS_PER_UNIT[unitSystem], 1);
}

export function getWeightRange(unitSystem: UnitSystem): { min: number; max: number } {
  return {
    min: Math.ceil(WEIGHT_RANGE_KG.min / KILOGRAMS_PER_UNIT[unitSystem]),
    max: Math.floor(WEIGHT_RANGE_KG.max / KILOGRAMS_PER_UNIT[unitSystem]),
  };
}

export function convertHeightToCm(feet: number, inches: number): number {
  return roundTo((feet * INCHES_PER_FOOT + inches) * CENTIMETERS_PER_INCH, 3);
}

export function convertHeightFromCm(heightCm: number): { feet: number; inches: number } {
  const totalInches = roundTo(heightCm / CENTIMETERS_PER_INCH, 1);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: roundTo(totalInches % INCHES_PER_FOOT, 1),
  };
}
