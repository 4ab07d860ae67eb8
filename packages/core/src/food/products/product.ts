import { z } from 'zod';
import { localizedNameSchema, nameSchema } from '../../platform/common/language';
import { foodSchema, type Food } from '../foods/food';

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
});
export type FoodResource = z.infer<typeof foodResourceSchema>;

export type Product = Food & Pick<FoodResource, 'brand' | 'barcode' | 'dataset'>;

export function convertToProduct({ displayName, ...resource }: FoodResource): Product {
  return { ...resource, name: displayName };
}

/** Returns the food id of the product with the normalized `barcode`. */
export function getProductId(barcode: string): string {
  return `product:${barcode}`;
}
