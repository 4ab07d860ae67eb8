import type { Aisle } from '../../catalog/catalogTypes';
import { roundTo } from '../../common/numbers';
import {
  createGramAmount,
  getAmountGrams,
  type Amount,
  type FoodUnit,
  type UnitKey,
} from '../../foods/amount';
import type { Food } from '../../foods/food';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '../../nutrition/conversions';
import { getAisle } from '../matching/matchFood';
import {
  isExactUnit,
  MEASURE_UNITS,
  type MeasureUnit,
  type PortionSize,
  type UnitDefinition,
} from '../measureUnits';
import type { Measure } from './readMeasure';

export interface ResolvedAmount {
  amount: Amount;
  /** True when the food lacks the unit, so that a generic mass was used. */
  isEstimated: boolean;
}

export type AmountDescription = Pick<Measure, 'quantity' | 'unit' | 'size' | 'equivalent'>;

const SIZE_FACTORS: Record<PortionSize, number> = { mini: 0.35, small: 0.7, medium: 1, large: 1.4 };
const PIECE_KEYS: readonly UnitKey[] = [
  'piece',
  'medium',
  'bar',
  'fillet',
  'large',
  'small',
  'head',
  'stalk',
  'clove',
  'leaf',
];
/** Units in which a default portion is also one item: "a beer", "2 toasts". */
const ITEM_KEYS: readonly UnitKey[] = [
  ...PIECE_KEYS,
  'slice',
  'can',
  'bottle',
  'package',
  'glass',
  'mug',
  'shot',
  'scoop',
];
const BULK_DENSITIES: Partial<Record<Aisle, number>> = {
  produce: 0.6,
  bakery: 0.3,
  meat: 0.58,
  seafood: 0.58,
  grains: 0.7,
  baking: 0.6,
  spices: 0.45,
  snacks: 0.3,
  dairy: 0.6,
  other: 0.85,
};
const BOWL_MILLILITERS = 350;
const BUTTER_STICK_GRAMS = 113;
const MIN_BUTTER_FAT = 50;
/** More default portions than this cannot be what a count such as "12 almonds" means. */
const MAX_PORTION_COUNT = 4;
const PIECES_PER_PORTION = 10;

function findFoodUnit(food: Food, keys: readonly UnitKey[]): FoodUnit | undefined {
  return keys.flatMap((key) => food.units.find((unit) => unit.key === key) ?? [])[0];
}

/** True when a number without a unit can count pieces of `food`. */
export function isCountable(food: Food): boolean {
  return findFoodUnit(food, PIECE_KEYS) !== undefined;
}

function scaleAmount({ quantity, unit }: Amount, factor: number): Amount {
  return { quantity: Number((quantity * factor).toPrecision(6)), unit };
}

function resolveVolume(
  food: Food,
  milliliters: number,
  key: UnitKey,
  unitMilliliters: number,
): ResolvedAmount {
  const density = food.densityGPerMl ?? BULK_DENSITIES[getAisle(food)] ?? 1;
  const unit = { key, grams: roundTo(unitMilliliters * density, 3) };
  return {
    amount: scaleAmount({ quantity: 1, unit }, milliliters / unitMilliliters),
    isEstimated: food.densityGPerMl === null,
  };
}

function resolveExactUnit(food: Food, unit: MeasureUnit): ResolvedAmount {
  // The ounces of a drink are fluid ounces.
  const isFluidOunce =
    unit === 'oz' && getAisle(food) === 'drinks' && (food.densityGPerMl ?? 0) > 0.9;
  const {
    grams = 0,
    milliliters,
    foodKeys,
  }: UnitDefinition = MEASURE_UNITS[isFluidOunce ? 'flOz' : unit];
  if (milliliters !== undefined) {
    return foodKeys[0] === 'flOz'
      ? resolveVolume(food, milliliters, 'flOz', MILLILITERS_PER_FLUID_OUNCE)
      : resolveVolume(food, milliliters, 'ml', 1);
  }
  const amount: Amount =
    foodKeys[0] === 'oz'
      ? { quantity: grams / GRAMS_PER_OUNCE, unit: { key: 'oz', grams: GRAMS_PER_OUNCE } }
      : createGramAmount(grams);
  return { amount, isEstimated: false };
}

/** Resolves one `unit` that `food` does not define. */
function estimateUnit(food: Food, unit: MeasureUnit): ResolvedAmount {
  const { grams, milliliters, foodKeys }: UnitDefinition = MEASURE_UNITS[unit];
  const [key] = foodKeys;
  if (milliliters !== undefined)
    return resolveVolume(food, milliliters, key ?? 'ml', key ? milliliters : 1);
  if (grams !== undefined)
    return {
      amount: key === unit ? { quantity: 1, unit: { key, grams } } : createGramAmount(grams),
      isEstimated: true,
    };
  if (
    (unit === 'can' || unit === 'bottle') &&
    findFoodUnit(food, ['glass', 'mug', 'can', 'bottle'])
  ) {
    const containerMilliliters = unit === 'can' ? 355 : 500;
    return {
      ...resolveVolume(food, containerMilliliters, unit, containerMilliliters),
      isEstimated: true,
    };
  }
  if (unit === 'can')
    return { amount: { quantity: 1, unit: { key: unit, grams: 400 } }, isEstimated: true };
  if (
    (unit === 'bowl' || unit === 'plate') &&
    food.ingredients.length === 0 &&
    food.densityGPerMl !== null
  )
    return { ...resolveVolume(food, BOWL_MILLILITERS, unit, BOWL_MILLILITERS), isEstimated: true };
  return { amount: food.defaultAmount, isEstimated: unit !== 'serving' };
}

function resolveUnit(food: Food, unit: MeasureUnit): ResolvedAmount {
  if (isExactUnit(unit)) return resolveExactUnit(food, unit);
  if (unit === 'stick' && getAisle(food) === 'dairy' && (food.per100g.fat ?? 0) > MIN_BUTTER_FAT)
    return { amount: createGramAmount(BUTTER_STICK_GRAMS), isEstimated: false };
  // A plain spoon of sugar is a teaspoon, and of sour cream a tablespoon.
  const isTeaspoon = unit === 'spoon' && food.defaultAmount.unit.key === 'tsp';
  const foodUnit = findFoodUnit(food, MEASURE_UNITS[isTeaspoon ? 'tsp' : unit].foodKeys);
  return foodUnit
    ? { amount: { quantity: 1, unit: foodUnit }, isEstimated: false }
    : estimateUnit(food, unit);
}

function resolveItem(food: Food, count: number): ResolvedAmount {
  const { defaultAmount } = food;
  const isDefaultPiece = PIECE_KEYS.includes(defaultAmount.unit.key);
  const unit =
    (isDefaultPiece ? defaultAmount.unit : findFoodUnit(food, PIECE_KEYS)) ??
    (ITEM_KEYS.includes(defaultAmount.unit.key) ? defaultAmount.unit : undefined);
  if (unit) return { amount: { quantity: 1, unit }, isEstimated: false };
  return count > MAX_PORTION_COUNT
    ? {
        amount: createGramAmount(getAmountGrams(defaultAmount) / PIECES_PER_PORTION),
        isEstimated: true,
      }
    : { amount: defaultAmount, isEstimated: false };
}

/** Expresses `description` in a unit of `food`, keeping the stated unit where the app has it. */
export function resolveAmount(food: Food, description: AmountDescription): ResolvedAmount {
  const { unit, size, equivalent } = description;
  const quantity = description.quantity ?? 1;
  const isMassEquivalent = equivalent !== null && MEASURE_UNITS[equivalent.unit].kind === 'mass';
  if (
    equivalent &&
    (equivalent.isPerUnit || !isExactUnit(unit) || (isMassEquivalent && unit === 'ml'))
  )
    return resolveAmount(food, {
      quantity: equivalent.quantity * (equivalent.isPerUnit ? quantity : 1),
      unit: equivalent.unit,
      size: null,
      equivalent: null,
    });

  const isWholeItem = unit === null || unit === 'serving';
  const sizeUnit = size && size !== 'mini' && isWholeItem ? findFoodUnit(food, [size]) : undefined;
  if (sizeUnit) return { amount: { quantity, unit: sizeUnit }, isEstimated: false };
  const { amount, isEstimated } = unit ? resolveUnit(food, unit) : resolveItem(food, quantity);
  const sizeFactor = size && !isExactUnit(unit) ? SIZE_FACTORS[size] : 1;
  return { amount: scaleAmount(amount, quantity * sizeFactor), isEstimated };
}
