import type { Ingredient } from '../../food/foods/food';
import {
  buildNutrients,
  scaleNutrients,
  sumNutrients,
  type Nutrients,
} from '../../food/nutrition/nutrients';
import { roundTo, sumBy } from '../../platform/common/numbers';
import type { RecipeContent, RecipeIngredient } from './recipe';

/** Salt, soy sauce and stock cubes exceed this, so a small amount changes a dish's sodium. */
const SEASONING_SODIUM_MG_PER_100G = 2000;

export interface RecipeNutrition {
  perServing: Nutrients;
  /** Lines without a food or a mass; `perServing` is partial while this is above 0. */
  unmatchedCount: number;
}

export function isIngredientMatched(ingredient: RecipeIngredient): boolean {
  return ingredient.food !== null && ingredient.grams !== null;
}

/** Lists the ingredients that have a food and a mass above 0, with grams for the whole recipe. */
export function listWeighedIngredients(content: Pick<RecipeContent, 'ingredients'>): Ingredient[] {
  return content.ingredients.flatMap(({ food, grams }) =>
    food && grams ? { foodId: food.id, name: food.name, grams, per100g: food.per100g } : [],
  );
}

/** Returns `nutrients` without sodium when a salty ingredient of `content` has no mass. */
export function omitUnmeasuredSodium(
  nutrients: Nutrients,
  content: Pick<RecipeContent, 'ingredients'>,
): Nutrients {
  const hasUnmeasuredSalt = content.ingredients.some(
    ({ food, grams }) =>
      !grams &&
      (food?.id === 'salt' || (food?.per100g.sodium ?? 0) >= SEASONING_SODIUM_MG_PER_100G),
  );
  return hasUnmeasuredSalt
    ? buildNutrients((key) => (key === 'sodium' ? null : nutrients[key]))
    : nutrients;
}

export function computeRecipeNutrition(
  content: Pick<RecipeContent, 'ingredients' | 'servings'>,
): RecipeNutrition {
  const contributions = listWeighedIngredients(content).map(({ per100g, grams }) =>
    scaleNutrients(per100g, grams / 100 / content.servings, 4),
  );
  return {
    perServing: omitUnmeasuredSodium(sumNutrients(contributions), content),
    unmatchedCount: content.ingredients.filter((item) => !isIngredientMatched(item)).length,
  };
}

/** Mass of the whole dish: `cookedGrams` if it was weighed, else the sum of the ingredients. */
export function getDishGrams(content: Pick<RecipeContent, 'ingredients' | 'cookedGrams'>): number {
  return (
    content.cookedGrams ??
    roundTo(
      sumBy(content.ingredients, ({ grams }) => grams ?? 0),
      1,
    )
  );
}
