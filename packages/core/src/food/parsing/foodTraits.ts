import { clampNumber } from '../../platform/common/numbers';
import type { Aisle, CatalogFood } from '../catalog/catalogTypes';
import type { FoodUnit, UnitKey } from '../foods/amount';
import type { Food } from '../foods/food';
import measures from './vocabulary/measures.json' with { type: 'json' };

/** Units that a bare number can count, in order of preference. */
export const PIECE_KEYS = measures.pieceKeys.split(' ') as readonly UnitKey[];

const BULK_DENSITIES: Partial<Record<Aisle, number>> = measures.bulkDensities;
const MIN_BULK_DENSITY = 0.25;
const DENSITY_PER_DENSE_SHARE = 1.2;
/** The share of a cup that pieces, such as dumplings, fill. */
const PIECE_PACKING_SHARE = 0.6;
/** Per 100 g. */
export const MAX_SAVORY_SUGAR = 8;
const MAX_CONDIMENT_GRAMS = 15;
const MIN_DRINK_DENSITY = 0.85;

export function isCatalogFood(food: Food): food is CatalogFood {
  return 'aisle' in food;
}

export function isProduct(food: Food): boolean {
  return isCatalogFood(food) && food.kind === 'branded';
}

export function getAisle(food: Food): Aisle {
  return isCatalogFood(food) ? food.aisle : 'other';
}

export function findFoodUnit(food: Food, keys: readonly UnitKey[]): FoodUnit | undefined {
  return keys.flatMap((key) => food.units.find((unit) => unit.key === key) ?? [])[0];
}

/** Returns grams per milliliter: the food's own, else an estimate from its aisle or nutrients. */
export function estimateDensity(food: Food): number {
  const { protein, fat, carbs, sugar } = food.per100g;
  // Water and sugar pack densely; starch, protein and fat leave air.
  const denseShare = 1 - ((protein ?? 0) + (fat ?? 0) + (carbs ?? 0) - (sugar ?? 0)) / 100;
  const isInPieces =
    isCountable(food) && getAisle(food) === 'other' && (sugar ?? 0) <= MAX_SAVORY_SUGAR;
  const packing = isInPieces ? PIECE_PACKING_SHARE : 1;
  return (
    food.densityGPerMl ??
    BULK_DENSITIES[getAisle(food)] ??
    clampNumber(DENSITY_PER_DENSE_SHARE * denseShare * packing, MIN_BULK_DENSITY, 1)
  );
}

export function isDrink(food: Food): boolean {
  const aisle = getAisle(food);
  const isPoured = ['glass', 'mug', 'ml'].includes(food.defaultAmount.unit.key);
  const isCafeDrink =
    aisle === 'other' && /glass|mug/.test(findFoodUnit(food, ['glass', 'bowl', 'mug'])?.key ?? '');
  return (
    (aisle === 'drinks' || isPoured || isCafeDrink) && estimateDensity(food) >= MIN_DRINK_DENSITY
  );
}

export function isMeat(food: Food): boolean {
  return ['meat', 'seafood'].includes(getAisle(food));
}

export function hasMeat(food: Food): boolean {
  return isCatalogFood(food) && /meat|shellfish/.test(String(food.groups));
}

export function isCookedStarch(food: Food): boolean {
  return isCatalogFood(food) && food.aisle === 'grains' && food.rawFoodId !== null;
}

/** True when a number without a unit can count pieces of `food`. */
export function isCountable(food: Food): boolean {
  return findFoodUnit(food, PIECE_KEYS) !== undefined;
}

/** True for a sauce, spread or other food whose usual portion is a spoonful or two. */
export function isCondiment({ defaultAmount: { quantity, unit } }: Food): boolean {
  return unit.key === 'g' ? quantity <= MAX_CONDIMENT_GRAMS : ['tbsp', 'tsp'].includes(unit.key);
}
