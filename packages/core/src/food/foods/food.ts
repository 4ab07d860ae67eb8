import { z } from 'zod';
import { localizedNameSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { nutrientsSchema } from '../nutrition/nutrients';
import { amountSchema, foodUnitSchema } from './amount';

const FOOD_SOURCES = ['db', 'barcode', 'ai', 'user'] as const;
export const MAX_INGREDIENT_COUNT = 100;

export const foodIdSchema = createTextSchema(100);

/** One component of a dish or diary entry, with its own nutrient snapshot. */
export const ingredientSchema = z.object({
  foodId: foodIdSchema.nullable(),
  name: localizedNameSchema,
  grams: z.number().positive().max(100_000),
  per100g: nutrientsSchema,
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** Anything that can be logged: a catalog food or dish, a product or a custom food. */
export const foodSchema = z.object({
  id: foodIdSchema,
  name: localizedNameSchema,
  source: z.enum(FOOD_SOURCES),
  per100g: nutrientsSchema,
  /** Household portions; grams, ounces and (given a density) milliliters are implicit. */
  units: z.array(foodUnitSchema).max(40),
  defaultAmount: amountSchema,
  densityGPerMl: z.number().positive().max(25).nullable(),
  /** For a dish: the ingredient grams that yield 100 g of it. Otherwise empty. */
  ingredients: z.array(ingredientSchema).max(MAX_INGREDIENT_COUNT),
});
export type Food = z.infer<typeof foodSchema>;
