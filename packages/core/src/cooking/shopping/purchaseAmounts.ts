import type { UnitSystem } from '../../account/profile/profile';
import type { Aisle, CatalogFood } from '../../food/catalog/catalogTypes';
import { GRAM_UNIT, type FoodUnit, type UnitKey } from '../../food/foods/amount';
import { convertGramsToQuantity, shouldConvertTypedAmount } from '../../food/foods/unitChange';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '../../food/nutrition/conversions';

/** Units in which an aisle's foods are counted, in order of preference. The rest is weighed. */
const COUNT_UNITS: Partial<Record<Aisle, readonly UnitKey[]>> = {
  produce: ['bunch', 'stalk', 'piece', 'medium', 'head'],
  bakery: ['slice', 'piece', 'medium'],
  canned: ['can'],
};
/** Smaller produce, such as berries and mushrooms, is sold by weight. */
const MIN_PRODUCE_PIECE_GRAMS = 40;
const MAX_PRODUCE_PIECE_COUNT = 12;
/** More bread than a loaf is bought by weight. */
const MAX_SLICE_COUNT = 16;
/** Produce with a heavier bunch or stalk, such as broccoli, is sold by weight. */
const MAX_BUNCH_GRAMS = 300;
const MAX_STALK_GRAMS = 100;
/** A tenth of an onion more does not call for another onion. */
const COUNT_TOLERANCE = 0.1;
/** A mass or volume above `minCount` rounds up to a multiple of `step`. */
const ROUNDING_STEPS = [
  { minCount: 1000, step: 100 },
  { minCount: 500, step: 50 },
];
const GRAMS_PER_POUND = 16 * GRAMS_PER_OUNCE;
const EDITABLE_MEASURES: readonly UnitKey[] = ['piece', 'g', 'ml', 'package'];
const LIQUID_NAME_PATTERN =
  /(?<! in | with )(milk|kefir|ryazhenka|(?<!sour |ice )cream|oil|vinegar|juice|broth|stock|wine|water|(soy|fish) sauce)(,|\s[\d(]|$)/i;

/** A quantity of `measure`. A mass with a `unit` is shown in that unit: 300 g as 6 eggs. */
export interface ListAmount {
  measure: UnitKey;
  quantity: number;
  unit: FoodUnit | null;
}

export function getDisplayedAmount({ measure, quantity, unit }: ListAmount): {
  key: UnitKey;
  count: number;
} {
  return { key: unit?.key ?? measure, count: quantity / (unit?.grams ?? 1) };
}

/** Lists the food's own units among `keys`, in their order. A medium one counts as a piece. */
export function selectFoodUnits(food: CatalogFood, keys: readonly UnitKey[]): FoodUnit[] {
  return keys
    .flatMap((key) => food.units.filter((unit) => unit.key === key))
    .map(({ key, grams }) => ({ key: key === 'medium' ? 'piece' : key, grams }));
}

function isCountableProduce(unit: FoodUnit, grams: number): boolean {
  if (unit.key === 'bunch') return unit.grams <= MAX_BUNCH_GRAMS;
  if (unit.key === 'stalk' && unit.grams > MAX_STALK_GRAMS) return false;
  return (
    grams <= MAX_PRODUCE_PIECE_COUNT * unit.grams &&
    (unit.key === 'head' || unit.grams >= MIN_PRODUCE_PIECE_GRAMS)
  );
}

/** Returns the unit in which `grams` of `food` are bought. */
export function findPurchaseUnit(food: CatalogFood | undefined, grams: number): FoodUnit {
  if (!food) return GRAM_UNIT;
  if (food.aisle !== 'canned' && food.densityGPerMl && LIQUID_NAME_PATTERN.test(food.name.en))
    return { key: 'ml', grams: food.densityGPerMl };
  const isEgg = food.aisle === 'dairy' && food.groups?.includes('egg');
  const countUnit = selectFoodUnits(food, isEgg ? ['piece'] : (COUNT_UNITS[food.aisle] ?? [])).find(
    (unit) => food.aisle !== 'produce' || isCountableProduce(unit, grams),
  );
  const isLoaf = countUnit?.key === 'slice' && grams > MAX_SLICE_COUNT * countUnit.grams;
  return countUnit && !isLoaf ? countUnit : GRAM_UNIT;
}

function roundUpCount(key: UnitKey, count: number): number {
  if (key !== 'g' && key !== 'ml') return Math.max(1, Math.ceil(count - COUNT_TOLERANCE));
  const step = ROUNDING_STEPS.find(({ minCount }) => count > minCount)?.step ?? 5;
  return Math.max(step, Math.ceil(Math.round(count) / step) * step);
}

/** Rounds up to whole pieces, or to a round mass or volume. */
export function roundUpAmount(amount: ListAmount): ListAmount {
  const { key, count } = getDisplayedAmount(amount);
  return { ...amount, quantity: roundUpCount(key, count) * (amount.unit?.grams ?? 1) };
}

export interface ScaledUnit {
  name: 'kg' | 'l' | 'lb' | 'oz' | 'flOz';
  /** Grams or milliliters per unit. */
  size: number;
  fractionDigitCount: number;
}

/** Returns the unit that replaces grams or milliliters for display, such as kg from 1,000 g. */
export function findScaledUnit(amount: ListAmount, unitSystem: UnitSystem): ScaledUnit | null {
  const { key, count } = getDisplayedAmount(amount);
  if (key !== 'g' && key !== 'ml') return null;
  if (unitSystem === 'metric') {
    const name = key === 'g' ? 'kg' : 'l';
    return Math.round(count) >= 1000 ? { name, size: 1000, fractionDigitCount: 2 } : null;
  }
  if (key === 'ml')
    return { name: 'flOz', size: MILLILITERS_PER_FLUID_OUNCE, fractionDigitCount: 1 };
  return count >= GRAMS_PER_POUND
    ? { name: 'lb', size: GRAMS_PER_POUND, fractionDigitCount: 1 }
    : { name: 'oz', size: GRAMS_PER_OUNCE, fractionDigitCount: 1 };
}

/** Lists one of each unit in which an amount can be typed, starting with the displayed one. */
export function listEditableUnits(
  amount: ListAmount | undefined,
  scaledUnit: ScaledUnit | null,
): ListAmount[] {
  const otherUnits = EDITABLE_MEASURES.filter(
    (measure) => scaledUnit !== null || measure !== (amount && getDisplayedAmount(amount).key),
  ).map((measure) => ({ measure, quantity: 1, unit: null }));
  if (!amount) return otherUnits;
  return [
    { ...amount, quantity: (amount.unit?.grams ?? 1) * (scaledUnit?.size ?? 1) },
    ...otherUnits,
  ];
}

/** Returns one `unit` as a quantity of the measure of `amount`, or null when the two are unrelated. */
function findUnitSize(unit: ListAmount, amount: ListAmount): number | null {
  if (unit.measure === amount.measure) return unit.quantity;
  if (unit.measure === amount.unit?.key) return amount.unit.grams;
  const isMetric = ({ measure }: ListAmount): boolean => measure === 'g' || measure === 'ml';
  return isMetric(unit) && isMetric(amount) ? 1 : null;
}

/**
 * Returns the count to show when the unit of the item with `amount` changes. As in the diary, an
 * untouched count is converted, and a typed one only when it is implausible in `newUnit`.
 */
export function convertEditedCount(
  edited: { count: number; unit: ListAmount; isTyped: boolean },
  newUnit: ListAmount,
  amount: ListAmount,
): number {
  const { count, unit, isTyped } = edited;
  const [size, newSize] = [findUnitSize(unit, amount), findUnitSize(newUnit, amount)];
  if (newSize === null) return isTyped ? count : 1;
  if (size === null)
    return isTyped ? count : convertGramsToQuantity(amount.quantity, { grams: newSize });
  const typed = { quantity: count, unit: { grams: size } };
  return !isTyped || shouldConvertTypedAmount(typed, { grams: newSize }, amount.quantity)
    ? convertGramsToQuantity(count * size, { grams: newSize })
    : count;
}
