import type { Aisle, Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import { GRAM_UNIT, type FoodUnit } from '../../food/foods/amount';
import { groupBy } from '../../platform/common/collections';
import { addDays, type LocalDate } from '../../platform/common/dates';
import { roundTo, sumBy } from '../../platform/common/numbers';
import { getCandidate } from '../planning/candidates';
import type { Recipe } from '../recipes/recipe';
import { getProductAisle, getProductKey } from '../shopping/products';
import { findPurchaseUnit } from '../shopping/purchaseAmounts';
import type { Product, Requirement } from '../shopping/shoppingRecords';
import { parseTypedItems } from '../shopping/typedItems';
import {
  isUsableOn,
  type PantryItem,
  type PantryItemValues,
  type PantryRecord,
} from './pantryItems';

/** Rough defaults for a refrigerator; the user can enter the date on the package. */
const SHELF_LIFE_DAYS: Partial<Record<Aisle, number>> = {
  seafood: 2,
  meat: 2,
  bakery: 4,
  dairy: 7,
  produce: 7,
};
const LONG_SHELF_LIFE_DAYS = 21;
const CURED_SHELF_LIFE_DAYS = 5;
const CURED_FOOD_PATTERN =
  /\b(bacon|ham|salami|pepperoni|chorizo|servelat|frankfurter|milk-sausage|smoked)\b/;
export const LONG_LIFE_FOOD_IDS = [
  'cheese',
  'cheddar',
  'parmesan',
  'red-onion',
  'sweet-potato-raw',
  'ginger',
  'orange',
  'lime',
  'egg',
  'onion',
  'garlic',
  'potato-raw',
  'carrot',
  'beet-raw',
  'cabbage',
  'apple',
  'lemon',
  'butter',
];
/** Purchases that nobody used up or removed leave the pantry by themselves. */
const RETENTION_DAYS = { afterUseBy: 14, afterPurchase: 90 };
const MIN_STOCK_GRAMS = 1;
/** A cook adds a remainder below this share of the recipe's amount to the pot. */
const MIN_REMAINDER_SHARE = 0.1;

function estimateUseByDate(product: Product, food: CatalogFood, date: LocalDate): LocalDate | null {
  const dayCount = SHELF_LIFE_DAYS[getProductAisle(product, food)];
  if (dayCount === undefined || product.variant?.includes('dried')) return null;
  if (LONG_LIFE_FOOD_IDS.includes(food.id)) return addDays(date, LONG_SHELF_LIFE_DAYS);
  return addDays(date, CURED_FOOD_PATTERN.test(food.id) ? CURED_SHELF_LIFE_DAYS : dayCount);
}

export function createStockItem(
  product: Product,
  grams: number | null,
  addedDate: LocalDate,
  catalog: Catalog,
): PantryItemValues {
  const food = catalog.getFood(product.foodId ?? '');
  const useByDate = food ? estimateUseByDate(product, food, addedDate) : null;
  return { product, grams, addedDate, useByDate, originKey: null, leftover: null };
}

/** `text` has the syntax of the shopping list's field. */
export function parseTypedStock(
  text: string,
  date: LocalDate,
  catalog: Catalog,
): PantryItemValues[] {
  return parseTypedItems(text, catalog).flatMap((content) => {
    if (content.kind !== 'manual') return [];
    const { product, measure, quantity } = content.requirement;
    return createStockItem(product, measure === 'g' ? quantity : null, date, catalog);
  });
}

export function listStaleItems(pantry: readonly PantryItem[], today: LocalDate): PantryItem[] {
  const minUseByDate = addDays(today, -RETENTION_DAYS.afterUseBy);
  const minAddedDate = addDays(today, -RETENTION_DAYS.afterPurchase);
  return pantry.filter(
    ({ originKey, grams, useByDate, addedDate }) =>
      (originKey !== null || grams === 0) &&
      (useByDate ? useByDate < minUseByDate : addedDate < minAddedDate),
  );
}

/** Orders by use-by date, with undated items last. */
function compareUseByDates(first: PantryItem, second: PantryItem): number {
  const getRank = ({ useByDate, addedDate }: PantryItem): string =>
    `${useByDate ?? '9'}${addedDate}`;
  return Number(getRank(first) > getRank(second)) - Number(getRank(first) < getRank(second));
}

/** Purchases of one product with one use-by date, or a single leftover. */
export interface StockGroup extends PantryItem {
  items: PantryItem[];
}

export function groupStock(pantry: readonly PantryItem[]): StockGroup[] {
  const groups = groupBy(
    [...pantry].sort(compareUseByDates),
    ({ id, leftover, product, useByDate }) =>
      leftover ? id : `${useByDate}:${getProductKey(product)}`,
  );
  return [...groups.values()].flatMap((items) =>
    items[0] ? { ...items[0], grams: sumBy(items, ({ grams }) => grams ?? 0) || null, items } : [],
  );
}

/** Expresses `grams` of `food` in `unit`, or in grams if that would round to nothing. */
export function measureStock(
  food: CatalogFood | undefined,
  grams: number,
  unit: FoodUnit = findPurchaseUnit(food, grams),
): { count: number; unit: FoodUnit } {
  const count = roundTo(grams / unit.grams, unit.key === 'g' || unit.key === 'ml' ? 0 : 1);
  return count === 0 && grams > 0 ? { count: roundTo(grams, 1), unit: GRAM_UNIT } : { count, unit };
}

export function computeRemainingGrams({ grams, usedGrams }: PantryRecord): number | null {
  const totalUsedGrams = sumBy(Object.values(usedGrams), (potGrams) => potGrams);
  if (grams === null || totalUsedGrams === 0) return grams;
  return Math.max(0, roundTo(grams - totalUsedGrams, 1));
}

/** Takes `grams` from `items` in their order. Returns the changed ones; 0 g means used up. */
export function subtractGrams(
  items: readonly PantryItem[],
  grams: number,
  minRemainderGrams = 0,
): PantryItem[] {
  let missingGrams = grams;
  return items.flatMap((item) => {
    if (item.grams === null || missingGrams <= 0) return [];
    const remainingGrams = roundTo(item.grams - missingGrams, 1);
    missingGrams -= item.grams;
    return {
      ...item,
      grams: remainingGrams < Math.max(MIN_STOCK_GRAMS, minRemainderGrams) ? 0 : remainingGrams,
    };
  });
}

/** Returns the items that cooking `requirements` on `date` changes, earliest use-by date first. */
export function consumeStock(
  pantry: readonly PantryItem[],
  requirements: readonly Requirement[],
  date: LocalDate,
): PantryItem[] {
  const stock = pantry
    .filter(({ leftover }) => !leftover)
    .sort(
      (first, second) =>
        Number(isUsableOn(second, date)) - Number(isUsableOn(first, date)) ||
        compareUseByDates(first, second),
    );
  const itemsByKey = groupBy(stock, ({ product }) => getProductKey(product));
  const gramsByKey = new Map<string, number>();
  for (const { product, measure, quantity } of requirements) {
    const key = getProductKey(product);
    if (measure === 'g') gramsByKey.set(key, (gramsByKey.get(key) ?? 0) + quantity);
  }
  return [...gramsByKey].flatMap(([key, grams]) =>
    subtractGrams(itemsByKey.get(key) ?? [], grams, grams * MIN_REMAINDER_SHARE),
  );
}

export interface PantryCoverage {
  stockedCount: number;
  /** Distinct products, without staples. */
  totalCount: number;
}

/** Maps `recipes` to their coverage, ordered by the share of products that are at home on `date`. */
export function rankByPantry(
  recipes: readonly Recipe[],
  pantry: readonly PantryItem[],
  date: LocalDate,
  catalog: Catalog,
): Map<Recipe, PantryCoverage> {
  const stockedIds = new Set(
    pantry.filter((item) => isUsableOn(item, date)).map(({ product }) => product.foodId),
  );
  const getShare = ({ stockedCount, totalCount }: PantryCoverage): number =>
    stockedCount / (totalCount || 1);
  return new Map(
    recipes
      .map((recipe): [Recipe, PantryCoverage] => {
        const { products } = getCandidate(recipe, catalog);
        const stockedCount = products.filter(({ key }) => stockedIds.has(key)).length;
        return [recipe, { stockedCount, totalCount: products.length }];
      })
      .sort(([, first], [, second]) => getShare(second) - getShare(first)),
  );
}
