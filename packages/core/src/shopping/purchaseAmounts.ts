import type { Aisle, CatalogFood } from '../catalog/catalogTypes';
import { GRAM_UNIT, type FoodUnit, type UnitKey } from '../foods/amount';

/** Units in which an aisle's foods are counted, in order of preference. The rest is weighed. */
const COUNT_UNITS: Partial<Record<Aisle, readonly UnitKey[]>> = {
  produce: ['bunch', 'head', 'piece', 'medium', 'stalk', 'clove'],
  bakery: ['piece', 'medium', 'slice'],
  canned: ['can'],
};
/** Smaller produce, such as berries and mushrooms, is sold by weight. */
const MIN_PRODUCE_PIECE_GRAMS = 40;
const MAX_PRODUCE_PIECE_COUNT = 12;
/** A tenth of an onion more does not call for another onion. */
const COUNT_TOLERANCE = 0.1;
const EDITABLE_MEASURES: readonly UnitKey[] = ['piece', 'g', 'ml', 'package'];
const LIQUID_NAME_PATTERN =
  /(milk|kefir|ryazhenka|(?<!sour |ice )cream|oil|vinegar|juice|broth|stock|wine|water|(soy|fish) sauce)(,|\s[\d(]|$)/i;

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

export function findFoodUnit(food: CatalogFood, keys: readonly UnitKey[]): FoodUnit | null {
  const [unit] = keys.flatMap((key) => food.units.filter((candidate) => candidate.key === key));
  return unit ? { key: unit.key === 'medium' ? 'piece' : unit.key, grams: unit.grams } : null;
}

/** Returns the unit in which `grams` of `food` are bought. */
export function findPurchaseUnit(food: CatalogFood | undefined, grams: number): FoodUnit {
  if (!food) return GRAM_UNIT;
  const isEgg = food.aisle === 'dairy' && food.groups?.includes('egg');
  const unit = findFoodUnit(food, isEgg ? ['piece'] : (COUNT_UNITS[food.aisle] ?? []));
  if (unit) {
    const isWeighed =
      food.aisle === 'produce' &&
      unit.key === 'piece' &&
      (unit.grams < MIN_PRODUCE_PIECE_GRAMS || grams > MAX_PRODUCE_PIECE_COUNT * unit.grams);
    return isWeighed ? GRAM_UNIT : unit;
  }
  return food.densityGPerMl && LIQUID_NAME_PATTERN.test(food.name.en)
    ? { key: 'ml', grams: food.densityGPerMl }
    : GRAM_UNIT;
}

function roundUpCount(key: UnitKey, count: number): number {
  if (key !== 'g' && key !== 'ml') return Math.max(1, Math.ceil(count - COUNT_TOLERANCE));
  const step = count > 500 ? 50 : 5;
  return Math.max(step, Math.ceil(Math.round(count) / step) * step);
}

/** Rounds up to whole pieces, or to a round mass or volume. */
export function roundUpAmount(amount: ListAmount): ListAmount {
  const { key, count } = getDisplayedAmount(amount);
  return { ...amount, quantity: roundUpCount(key, count) * (amount.unit?.grams ?? 1) };
}

/** Lists one of each unit in which an amount can be typed, starting with that of `amount`. */
export function listEditableUnits(amount: ListAmount | undefined): ListAmount[] {
  const otherUnits = EDITABLE_MEASURES.filter(
    (measure) => measure !== (amount && getDisplayedAmount(amount).key),
  ).map((measure) => ({ measure, quantity: 1, unit: null }));
  return amount ? [{ ...amount, quantity: amount.unit?.grams ?? 1 }, ...otherUnits] : otherUnits;
}
