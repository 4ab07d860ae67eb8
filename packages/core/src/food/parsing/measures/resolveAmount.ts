import { roundTo } from '../../../platform/common/numbers';
import {
  createGramAmount,
  getAmountGrams,
  type Amount,
  type FoodUnit,
  type UnitKey,
} from '../../foods/amount';
import type { Food } from '../../foods/food';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '../../nutrition/conversions';
import {
  estimateDensity,
  findFoodUnit,
  getAisle,
  isCondiment,
  isDrink,
  isProduct,
  PIECE_KEYS,
} from '../foodTraits';
import {
  getUnitKind,
  isExactUnit,
  MEASURE_UNITS,
  type MeasureUnit,
  type PortionSize,
} from '../measureUnits';
import type { Measure } from './readMeasure';

export interface ResolvedAmount {
  amount: Amount;
  /** True when the food lacks the unit, so that a generic mass was used. */
  isEstimated: boolean;
}

export type AmountDescription = Pick<Measure, 'quantity' | 'unit' | 'size' | 'equivalent'>;

const SIZE_FACTORS: Record<PortionSize, number> = { mini: 0.35, small: 0.7, medium: 1, large: 1.4 };
/** Units in which a default portion is also one item: "a beer", "2 toasts". */
const ITEM_KEYS: readonly UnitKey[] = ['slice', 'can', 'bottle', 'package', 'glass', 'mug', 'shot'];
const CUT_UNITS: readonly MeasureUnit[] = ['slice', 'wedge', 'square'];
const CAPACITIES_ML: Record<string, number> = { can: 355, bottle: 500, bowl: 350, plate: 350 };
const FOOD_CAN_GRAMS = 400;
const BUTTER_STICK_GRAMS = 113;
const MIN_BUTTER_FAT = 50;
/** A food's piece stands in for a smaller unit up to this multiple of the unit's generic mass. */
const MAX_SUBSTITUTE_RATIO = 6;
/** More default portions than this cannot be what a count such as "12 almonds" means. */
const MAX_PORTION_COUNT = 4;
const PIECES_PER_PORTION = 10;

export function describeAmount(
  quantity: number,
  unit: MeasureUnit | null,
  size: PortionSize | null = null,
): AmountDescription {
  return { quantity, unit, size, equivalent: null };
}

function createUnitAmount(unit: FoodUnit, isEstimated: boolean, quantity = 1): ResolvedAmount {
  return { amount: { quantity, unit }, isEstimated };
}

function createVolumeAmount(food: Food, key: UnitKey, volumeMl: number, count = 1): ResolvedAmount {
  const grams = roundTo(volumeMl * estimateDensity(food), 3);
  return createUnitAmount({ key, grams }, food.densityGPerMl === null, count);
}

function resolveExactUnit(food: Food, unit: MeasureUnit): ResolvedAmount {
  // The ounces of a drink are fluid ounces.
  const definition = MEASURE_UNITS[unit === 'oz' && isDrink(food) ? 'flOz' : unit];
  const { grams = 0, milliliters = 0, foodKeys } = definition;
  const [key = 'g'] = foodKeys;
  if (key === 'g') return { amount: createGramAmount(grams), isEstimated: false };
  if (key === 'oz')
    return createUnitAmount({ key, grams: GRAMS_PER_OUNCE }, false, grams / GRAMS_PER_OUNCE);
  const unitMilliliters = key === 'flOz' ? MILLILITERS_PER_FLUID_OUNCE : 1;
  return createVolumeAmount(food, key, unitMilliliters, milliliters / unitMilliliters);
}

/** Resolves one `unit` that `food` does not define. */
function estimateUnit(food: Food, unit: MeasureUnit): ResolvedAmount {
  const { grams, milliliters, foodKeys } = MEASURE_UNITS[unit];
  const [key] = foodKeys;
  if (milliliters && key) return createVolumeAmount(food, key, milliliters);
  if (grams && key === unit) return createUnitAmount({ key, grams }, true);
  const mass = milliliters
    ? roundTo(milliliters * estimateDensity(food), milliliters < 1 ? 2 : 0)
    : grams;
  if (mass !== undefined) return { amount: createGramAmount(mass), isEstimated: true };
  const isBulkFood = food.ingredients.length === 0 && food.densityGPerMl !== null;
  const isFilled = getUnitKind(unit) === 'container' ? isDrink(food) : isBulkFood;
  const capacity = CAPACITIES_ML[unit];
  if (key && capacity && isFilled) return createVolumeAmount(food, key, capacity);
  if (unit === 'can') return createUnitAmount({ key: unit, grams: FOOD_CAN_GRAMS }, true);
  return { amount: food.defaultAmount, isEstimated: unit !== 'serving' };
}

/** Resolves one item of `food`, of which the text counts `count`. */
function resolveItem(food: Food, count: number): ResolvedAmount {
  const { defaultAmount } = food;
  const { key } = defaultAmount.unit;
  const isDefaultItem = ITEM_KEYS.includes(key) || (isDrink(food) && key !== 'ml');
  // "10 fries" counts pieces, although the usual portion is a medium one.
  const isPortionOfPieces =
    (findFoodUnit(food, ['piece'])?.grams ?? Infinity) * MAX_SUBSTITUTE_RATIO <
    defaultAmount.unit.grams;
  const unit =
    PIECE_KEYS.includes(key) && count <= (isPortionOfPieces ? 2 : MAX_PORTION_COUNT)
      ? defaultAmount.unit
      : findFoodUnit(food, isDefaultItem ? ['piece', key] : [...PIECE_KEYS, 'slice']);
  // "A salad" is its usual serving, not its large one.
  const isServingSize = key === 'serving' && (unit?.key === 'large' || unit?.key === 'small');
  if (unit && !isServingSize) return createUnitAmount(unit, false);
  const pieceAmount = createGramAmount(getAmountGrams(defaultAmount) / PIECES_PER_PORTION);
  if (count > MAX_PORTION_COUNT) return { amount: pieceAmount, isEstimated: true };
  return { amount: defaultAmount, isEstimated: count > 1 && !isDefaultItem && !isCondiment(food) };
}

function findOwnUnit(food: Food, unit: MeasureUnit): FoodUnit | undefined {
  // A plain spoon of sugar is a teaspoon, and of sour cream a tablespoon.
  if (unit === 'spoon' && food.defaultAmount.unit.key === 'tsp') return food.defaultAmount.unit;
  // A "стаканчик" of ice cream is one portion.
  if (unit === 'glass' && getAisle(food) === 'frozen' && !findFoodUnit(food, [unit]))
    return findFoodUnit(food, ['piece', 'package']);
  const { foodKeys, grams = Infinity } = MEASURE_UNITS[unit];
  // A "долька" of chocolate is its square.
  const foodUnit = findFoodUnit(
    food,
    unit === 'wedge' && findFoodUnit(food, ['bar']) ? ['piece'] : foodKeys,
  );
  if (!foodUnit || foodUnit.key === unit) return foodUnit;
  // A slice of lasagna is its piece, but a slice of persimmon or a cube of melon is not.
  const isTooLarge = CUT_UNITS.includes(unit)
    ? getAisle(food) === 'produce' && !['slice', 'clove'].includes(foodUnit.key)
    : foodUnit.grams > MAX_SUBSTITUTE_RATIO * grams;
  return isTooLarge ? undefined : foodUnit;
}

function resolveUnit(food: Food, unit: MeasureUnit | null, count: number): ResolvedAmount {
  if (unit === null || unit === 'piece') return resolveItem(food, count);
  if (isExactUnit(unit)) return resolveExactUnit(food, unit);
  if (unit === 'stick' && getAisle(food) === 'dairy' && (food.per100g.fat ?? 0) > MIN_BUTTER_FAT)
    return { amount: createGramAmount(BUTTER_STICK_GRAMS), isEstimated: false };
  const foodUnit = findOwnUnit(food, unit);
  return foodUnit ? createUnitAmount(foodUnit, false) : estimateUnit(food, unit);
}

/** Finds the food's own size in "a large apple", "a small bag of chips" or "a large cup of tea". */
function findSizeUnit(food: Food, { unit, size }: AmountDescription): FoodUnit | undefined {
  if (unit === 'bag' && food.defaultAmount.unit.key === 'handful')
    return findFoodUnit(food, [size === 'mini' ? 'small' : (size ?? 'small')]);
  const isWholeItem =
    unit === null ||
    unit === 'serving' ||
    (getUnitKind(unit) === 'container' && isProduct(food)) ||
    (isDrink(food) && (unit === 'cup' || (unit === 'glass' && !!food.per100g.alcohol)));
  return size && size !== 'mini' && isWholeItem ? findFoodUnit(food, [size]) : undefined;
}

/** Expresses `description` in a unit of `food`, keeping the stated unit where the app has it. */
export function resolveAmount(food: Food, description: AmountDescription): ResolvedAmount {
  const { unit, size, equivalent } = description;
  const quantity = description.quantity ?? 1;
  const isWeighed = unit === 'ml' && equivalent?.unit === 'g';
  if (equivalent && (!isExactUnit(unit) || isWeighed)) {
    const total = equivalent.quantity * (equivalent.isPerUnit ? quantity : 1);
    return resolveAmount(food, describeAmount(total, equivalent.unit));
  }

  const sizeUnit = findSizeUnit(food, description);
  if (sizeUnit) return createUnitAmount(sizeUnit, false, quantity);
  const { amount, isEstimated } = resolveUnit(food, unit, quantity);
  // The package of a product is its small one, and a mini can is not much smaller than that.
  const isPackage = getUnitKind(unit) === 'container';
  const factors = isPackage
    ? { ...SIZE_FACTORS, mini: 0.6, small: isProduct(food) ? 1 : SIZE_FACTORS.small }
    : SIZE_FACTORS;
  const sizeFactor = size && !isExactUnit(unit) ? factors[size] : 1;
  const total = Number((amount.quantity * quantity * sizeFactor).toPrecision(6));
  return createUnitAmount(amount.unit, isEstimated, total);
}
