import { z } from 'zod';
import { MAX_LINE_FOOD_COUNT } from '../recipes/lineParts';
import { MEALS } from '../../diary/entries/meals';
import { AISLES } from '../../food/catalog/catalogTypes';
import { foodUnitSchema, UNIT_KEYS } from '../../food/foods/amount';
import { foodIdSchema, MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { localDateSchema } from '../../platform/common/dates';
import { languageSchema, localizedNameSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { WEEK_DAY_COUNT } from '../planning/slots';
import { ingredientLineSchema } from '../recipes/recipe';

export const MAX_SHOPPING_QUANTITY = 1e10;

const quantitySchema = z.number().min(0).max(MAX_SHOPPING_QUANTITY);

/** Something to buy: a catalog food, or anything else by name. */
export const productSchema = z.object({
  foodId: foodIdSchema.nullable(),
  name: localizedNameSchema,
  /** Keys of the qualifiers that make it another product than the plain food, such as `glutenFree`. */
  variant: z.array(createTextSchema(40)).max(40).optional(),
});
export type Product = z.infer<typeof productSchema>;

/** `g` wherever the mass is known, else the unit of the line; null is an unspecified amount. */
const measureSchema = z.enum(UNIT_KEYS).nullable();

const requirementSchema = z.object({
  product: productSchema,
  measure: measureSchema,
  quantity: quantitySchema,
  /** The recipe's line as written; only a bundled recipe has it in both languages. */
  line: z.partialRecord(languageSchema, ingredientLineSchema).optional(),
});
export type Requirement = z.infer<typeof requirementSchema>;

/** A snapshot, so that the list also works for members who cannot read a personal recipe. */
const sentRecipeSchema = z.object({
  name: localizedNameSchema,
  servings: z.int().min(1).max(10_000),
  /** The last date on which a week cooks the recipe. */
  cookDate: localDateSchema.optional(),
  /** A line may list several products. */
  requirements: z.array(requirementSchema).max(MAX_LINE_FOOD_COUNT * MAX_INGREDIENT_COUNT),
});
export type SentRecipe = z.infer<typeof sentRecipeSchema>;

export const sourceContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('week'),
    /** The first date sent; the source runs to the end of that date's week. */
    startDate: localDateSchema,
    recipes: z.array(sentRecipeSchema).max(2 * WEEK_DAY_COUNT * MEALS.length),
  }),
  z.object({
    kind: z.literal('recipe'),
    recipeId: foodIdSchema.nullable().default(null),
    recipe: sentRecipeSchema,
  }),
  z.object({
    kind: z.literal('manual'),
    requirement: requirementSchema,
    /** The typed unit of a mass, which the list keeps. */
    unit: foodUnitSchema.nullable(),
  }),
]);
export type SourceContent = z.infer<typeof sourceContentSchema>;
export type WeekContent = Extract<SourceContent, { kind: 'week' }>;

export interface ShoppingSource {
  id: string;
  content: SourceContent;
}

/** What members did about one product of one source. Quantities are in `measure`. */
export const shoppingMarkSchema = z.object({
  sourceId: z.uuid(),
  product: productSchema,
  measure: measureSchema,
  boughtQuantity: quantitySchema,
  /** Deleted, or cleared after it was bought. */
  dismissedQuantity: quantitySchema,
  /** An edited amount as a difference, so that later changes of the source still apply. */
  override: z
    .object({
      difference: z.number().min(-MAX_SHOPPING_QUANTITY).max(MAX_SHOPPING_QUANTITY),
      unit: foodUnitSchema.nullable(),
    })
    .nullable(),
});
export type ShoppingMark = z.infer<typeof shoppingMarkSchema>;

/** Lasting choices about one product; null keeps the default. */
export const productSettingsSchema = z.object({
  product: productSchema,
  isStaple: z.boolean().nullable(),
  aisle: z.enum(AISLES).nullable(),
});
export type ProductSettings = z.infer<typeof productSettingsSchema>;
