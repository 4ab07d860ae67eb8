import { z } from 'zod';
import { nameSchema } from '../../platform/common/language';
import { foodIdSchema } from '../foods/food';
import { nutrientsSchema } from '../nutrition/nutrients';

export const restaurantIdSchema = z
  .string()
  .regex(new RegExp(String.raw`^[\p{L}\p{M}\d-]{1,200}$`, 'u'));

export const restaurantSchema = z.object({
  id: restaurantIdSchema,
  name: nameSchema,
  itemCount: z.number().int(),
  /** The year in which the menu was recorded. */
  year: z.number().int(),
  categories: z.array(nameSchema),
});
export type Restaurant = z.infer<typeof restaurantSchema>;

export const menuItemSchema = z.object({
  id: foodIdSchema,
  restaurantId: restaurantIdSchema,
  restaurantName: nameSchema,
  name: nameSchema,
  category: nameSchema.nullable(),
  year: z.number().int(),
  /** Grams, or milliliters when `isLiquid`. Null when the chain publishes no size. */
  servingSize: z.number().positive().nullable(),
  isLiquid: z.boolean(),
  perServing: nutrientsSchema,
});
export type MenuItem = z.infer<typeof menuItemSchema>;
