import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../../platform/common/dates';
import { createTextSchema } from '../../platform/common/text';
import { recipeIdSchema } from '../recipes/recipe';
import { MAX_SHOPPING_QUANTITY, productSchema } from '../shopping/shoppingRecords';

/** One purchase of a product, or the rest of one pot. */
export const pantryItemSchema = z.object({
  product: productSchema,
  /** Null for an unknown mass. */
  grams: z.number().min(0).max(MAX_SHOPPING_QUANTITY).nullable(),
  addedDate: localDateSchema,
  useByDate: localDateSchema.nullable(),
  /** The key of the shopping mark or served meal that added the item; null if it was typed. */
  originKey: createTextSchema(400).nullable(),
  leftover: z
    .object({
      recipeId: recipeIdSchema,
      sideRecipeId: recipeIdSchema.nullable(),
      servings: z.number().positive().max(10_000),
    })
    .nullable(),
});
export type PantryItemValues = z.infer<typeof pantryItemSchema>;

export interface PantryItem extends PantryItemValues {
  id: string;
}

export function isUsableOn({ useByDate }: PantryItem, date: LocalDate): boolean {
  return useByDate === null || date <= useByDate;
}
