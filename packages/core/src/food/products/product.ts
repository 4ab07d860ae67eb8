import { z } from 'zod';
import { localizedNameSchema, nameSchema } from '../../platform/common/language';
import { foodSchema, type Food } from '../foods/food';
import { ALLERGENS } from './allergens';

const PRODUCT_ID_PREFIX = 'product:';

/** In ascending precedence: USDA rows come from manufacturers and win a shared barcode. */
export const PRODUCT_DATASETS = ['openFoodFacts', 'usda'] as const;

/** A food as the `/foods` endpoints return it. */
export const foodResourceSchema = foodSchema.extend({
  /** The name as its dataset spells it. */
  name: nameSchema,
  /** The name to show, with the brand. */
  displayName: localizedNameSchema,
  brand: nameSchema.nullable(),
  barcode: z.string().max(14).nullable(),
  /** The dataset to credit; null for a food that was not imported. */
  dataset: z.enum(PRODUCT_DATASETS).nullable(),
  allergens: z.array(z.enum(ALLERGENS)).optional(),
  traces: z.array(z.enum(ALLERGENS)).optional(),
  /**
   * Why the figures are doubtful: one user's label is their only source, or their energy differs
   * from that of the other packages of the product.
   */
  warning: z.enum(['unconfirmed', 'outlier']).optional(),
});
export type FoodResource = z.infer<typeof foodResourceSchema>;

export type Product = Food & Omit<FoodResource, keyof Food | 'displayName'>;

export function convertToProduct({ displayName, ...resource }: FoodResource): Product {
  return { ...resource, name: displayName };
}

/** Returns the food id of the product with the normalized `barcode`. */
export function getProductId(barcode: string): string {
  return PRODUCT_ID_PREFIX + barcode;
}

/** Returns the barcode in the id of a product, or null for the id of any other food. */
export function getProductBarcode(foodId: string): string | null {
  return foodId.startsWith(PRODUCT_ID_PREFIX) ? foodId.slice(PRODUCT_ID_PREFIX.length) : null;
}
