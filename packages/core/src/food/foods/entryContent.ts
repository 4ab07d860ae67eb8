import { z } from 'zod';
import { roundTo, sumBy } from '../../platform/common/numbers';
import { DETAIL_NUTRIENT_KEYS } from '../nutrition/nutrientRegistry';
import {
  buildMainNutrients,
  computeNutrients,
  nutrientsSchema,
  scaleNutrients,
  sumNutrients,
  type Nutrients,
} from '../nutrition/nutrients';
import { amountSchema, createGramAmount, getAmountGrams, type Amount } from './amount';
import { ingredientSchema, MAX_INGREDIENT_COUNT, type Food, type Ingredient } from './food';

export const ENTRY_RANGE_GRAMS = { min: 1, max: 3000 };
export const INGREDIENT_RANGE_GRAMS = { ...ENTRY_RANGE_GRAMS, min: 0.01 };

/** Decimals kept in intermediate values, so that repeated edits accumulate no visible error. */
const INTERMEDIATE_DECIMAL_COUNT = 6;

/** A dish's detail nutrient is unknown when ingredients without it exceed this share of its energy. */
const MAX_UNKNOWN_ENERGY_SHARE = 0.2;

export function isValidEntryAmount(amount: Amount): boolean {
  const grams = getAmountGrams(amount);
  return grams >= ENTRY_RANGE_GRAMS.min && grams <= ENTRY_RANGE_GRAMS.max;
}

const portionSchema = z.object({
  amount: amountSchema.refine(isValidEntryAmount, 'amount must be 1-3000 g'),
  per100g: nutrientsSchema,
  /** Ingredient grams in this portion; empty for a plain food. */
  ingredients: z.array(ingredientSchema).max(MAX_INGREDIENT_COUNT),
});
export type Portion = z.infer<typeof portionSchema>;

/** Amount, ingredients and nutrients form one sync field because they only make sense together. */
export const entryContentSchema = z.object({
  /** Null for quick-add and imported entries without a mass. */
  portion: portionSchema.nullable(),
  /** With a portion, only the main nutrients; `getEntryNutrients` derives the others. */
  nutrients: nutrientsSchema,
  /** The portion before the user edited its ingredients. */
  basePortion: portionSchema.optional(),
});
export type EntryContent = z.infer<typeof entryContentSchema>;

export function createPortionContent(portion: Portion): EntryContent {
  const nutrients = computeNutrients(portion.per100g, getAmountGrams(portion.amount));
  return { portion, nutrients: buildMainNutrients((key) => nutrients[key]) };
}

/** Sets the amount and scales the ingredients in proportion. */
export function resizePortion(portion: Portion, amount: Amount): Portion {
  const factor = getAmountGrams(amount) / getAmountGrams(portion.amount);
  const ingredients = portion.ingredients.map((ingredient) => ({
    ...ingredient,
    grams: Number((ingredient.grams * factor).toPrecision(INTERMEDIATE_DECIMAL_COUNT)),
  }));
  return { amount, per100g: portion.per100g, ingredients };
}

export function createFoodContent(
  food: Pick<Food, 'per100g' | 'ingredients'>,
  amount: Amount,
): EntryContent {
  const { per100g, ingredients } = food;
  return createPortionContent(
    resizePortion({ amount: createGramAmount(100), per100g, ingredients }, amount),
  );
}

/** Nutrients per 100 g of a dish whose `ingredients` yield `cookedGrams`. */
export function computeDishPer100g(
  ingredients: readonly Pick<Ingredient, 'grams' | 'per100g'>[],
  cookedGrams: number,
): Nutrients {
  const contributions = ingredients.map(({ per100g, grams }) =>
    scaleNutrients(per100g, grams / cookedGrams, INTERMEDIATE_DECIMAL_COUNT),
  );
  const per100g = sumNutrients(contributions, INTERMEDIATE_DECIMAL_COUNT);
  for (const key of DETAIL_NUTRIENT_KEYS) {
    const unknownKcal = sumBy(contributions, (nutrients) =>
      key in nutrients ? 0 : nutrients.kcal,
    );
    if (unknownKcal > MAX_UNKNOWN_ENERGY_SHARE * per100g.kcal) delete per100g[key];
  }
  return per100g;
}

/**
 * Replaces the ingredients with the non-empty list `ingredients`. The mass follows their total,
 * keeping the portion's ratio of cooked to raw mass.
 */
export function replaceIngredients(portion: Portion, ingredients: Ingredient[]): Portion {
  const previousRawGrams = sumBy(portion.ingredients, ({ grams }) => grams);
  const yieldFactor = previousRawGrams > 0 ? getAmountGrams(portion.amount) / previousRawGrams : 1;
  const cookedGrams = Math.max(
    0.1,
    roundTo(sumBy(ingredients, ({ grams }) => grams) * yieldFactor, 1),
  );
  const per100g = computeDishPer100g(ingredients, cookedGrams);
  // Sodium that the ingredients have but the portion lacks is unknown because of unmeasured salt.
  if (!('sodium' in portion.per100g) && 'sodium' in computeDishPer100g(portion.ingredients, 100))
    delete per100g.sodium;
  return { amount: createGramAmount(cookedGrams), per100g, ingredients };
}
