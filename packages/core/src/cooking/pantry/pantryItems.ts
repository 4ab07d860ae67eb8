import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../../platform/common/dates';
import { createUntranslatedText } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { recipeIdSchema } from '../recipes/recipe';
import { MAX_SHOPPING_QUANTITY, productSchema } from '../shopping/shoppingRecords';

/** Stands for a recipe's name in a household record that must not reveal it. */
export const REDACTED_NAME = createUntranslatedText('-');

const gramsSchema = z.number().min(0).max(MAX_SHOPPING_QUANTITY);

/** One purchase of a product, or the rest of one pot. */
export const pantryItemSchema = z.object({
  product: productSchema,
  /** Null for an unknown mass. */
  grams: gramsSchema.nullable(),
  /** What each served pot took from `grams`, so that concurrent subtractions all count. */
  usedGrams: z.record(z.uuid(), gramsSchema).default({}),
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
export type PantryRecord = z.infer<typeof pantryItemSchema>;

/** `grams` is the remaining mass. */
export type PantryItemValues = Omit<PantryRecord, 'usedGrams'>;

export interface PantryItem extends PantryItemValues {
  id: string;
}

export function isUsableOn({ useByDate }: PantryItem, date: LocalDate): boolean {
  return useByDate === null || date <= useByDate;
}
