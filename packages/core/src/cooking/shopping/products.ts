import type { Aisle, Catalog, CatalogFood } from '../../food/catalog/catalogTypes';
import { stemWord } from '../../food/catalog/tokenizer';
import { createUntranslatedText, MAX_NAME_LENGTH } from '../../platform/common/language';
import { normalizeText, truncateText } from '../../platform/common/text';
import type { Product } from './shoppingRecords';

const PERISHABLE_AISLES: readonly Aisle[] = ['produce', 'bakery', 'meat', 'seafood', 'dairy'];
const VARIANT_AISLES: readonly Aisle[] = ['canned', 'frozen'];

export const TAP_WATER_ID = 'water';
const DEFAULT_STAPLE_IDS = [TAP_WATER_ID, 'salt', 'black-pepper'];

/** The plain word for milk means another fat content in each language, but one purchase. */
const EQUIVALENT_FOOD_IDS = new Map([['milk-2-5', 'milk']]);
const RAW_QUALIFIER_PATTERN = /, raw$|,? сыр(ой|ая|ое|ые)$/;

export function removeRawQualifier(name: string): string {
  return name.replace(RAW_QUALIFIER_PATTERN, '');
}

export function createFoodProduct({ id, name }: CatalogFood): Product {
  return { foodId: id, name: { en: removeRawQualifier(name.en), ru: removeRawQualifier(name.ru) } };
}

export function createNamedProduct(name: string): Product {
  const capitalizedName = name.trim().replace(/^./u, (initial) => initial.toUpperCase());
  return {
    foodId: null,
    name: createUntranslatedText(truncateText(capitalizedName, MAX_NAME_LENGTH)),
  };
}

/** Returns the food that a shop sells for `foodId`: dry rice for boiled rice. */
export function findPurchasedFood(foodId: string, catalog: Catalog): CatalogFood | undefined {
  const food = catalog.getFood(EQUIVALENT_FOOD_IDS.get(foodId) ?? foodId);
  return food?.rawFoodId ? findPurchasedFood(food.rawFoodId, catalog) : food;
}

export function isDefaultStaple(foodId: string | null): boolean {
  return DEFAULT_STAPLE_IDS.includes(foodId ?? '');
}

export function isPerishable(food: CatalogFood | undefined): boolean {
  return food !== undefined && PERISHABLE_AISLES.includes(food.aisle);
}

/** Returns the aisle of a catalog product; a canned or frozen variant is not beside the fresh food. */
export function getProductAisle({ variant }: Product, food: CatalogFood): Aisle {
  return VARIANT_AISLES.find((aisle) => variant?.includes(aisle)) ?? food.aisle;
}

/** Products with equal keys share a row: one variant of a food in any language, or one name in any inflection. */
export function getProductKey({ foodId, name, variant = [] }: Product): string {
  return foodId
    ? [foodId, ...variant].join('+')
    : `name:${normalizeText(name.en).split(/\s+/).map(stemWord).join(' ')}`;
}
