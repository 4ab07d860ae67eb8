import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '../nutrition/conversions';
import { GRAM_UNIT, type FoodUnit, type UnitKey } from './amount';
import type { Food } from './food';

const MEASURE_UNIT_KEYS: readonly UnitKey[] = ['g', 'ml', 'oz', 'flOz'];
const SOLID_UNIT_KEYS: readonly UnitKey[] = [
  'piece',
  'slice',
  'fillet',
  'handful',
  'bar',
  'clove',
  'bunch',
  'head',
  'stalk',
  'leaf',
];

/** True for a unit of mass or volume, false for a household portion. */
export function isMeasureUnit(unit: FoodUnit): boolean {
  return MEASURE_UNIT_KEYS.includes(unit.key) && !unit.label;
}

/** A product can have packages of several sizes. */
export function getUnitId(unit: FoodUnit): string {
  return unit.label ?? (unit.key === 'package' ? `package:${unit.grams}` : unit.key);
}

/** Lists every unit in which `food` can be entered. `currentUnit` replaces the one with its id. */
export function listFoodUnits(
  food: Pick<Food, 'units' | 'densityGPerMl'> | null | undefined,
  currentUnit: FoodUnit = GRAM_UNIT,
): FoodUnit[] {
  const isSolid = food?.units.some(({ key }) => SOLID_UNIT_KEYS.includes(key));
  const density = isSolid ? null : food?.densityGPerMl;
  const units: FoodUnit[] = [
    GRAM_UNIT,
    ...(density ? [{ key: 'ml', grams: density } as const] : []),
    ...(food?.units ?? []),
    { key: 'oz', grams: GRAMS_PER_OUNCE },
    ...(density ? [{ key: 'flOz', grams: density * MILLILITERS_PER_FLUID_OUNCE } as const] : []),
    currentUnit,
  ];
  return [...new Map(units.map((unit) => [getUnitId(unit), unit])).values()];
}
