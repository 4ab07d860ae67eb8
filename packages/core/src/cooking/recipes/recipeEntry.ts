import type { EntryDraft } from '../../diary/entries/entry';
import { createGramAmount, type Amount } from '../../food/foods/amount';
import {
  computeDishPer100g,
  createPortionContent,
  isValidEntryAmount,
  resizePortion,
  type EntryContent,
} from '../../food/foods/entryContent';
import { MACRO_KEYS, PURE_FAT_KCAL_PER_100G, scaleNutrients } from '../../food/nutrition/nutrients';
import { sumBy } from '../../platform/common/numbers';
import { reviewRecipeNutrition } from './nutritionReview';
import type { Recipe } from './recipe';
import {
  computeRecipeNutrition,
  getDishGrams,
  listWeighedIngredients,
  omitUnmeasuredSodium,
} from './recipeNutrition';

/** The `foodId` of a recipe's entries. A bundled recipe's id alone can equal that of a catalog dish. */
export function getRecipeFoodId(recipeId: string): string {
  return `recipe:${recipeId}`;
}

function createContent(recipe: Recipe, amount: Amount, servingCount: number): EntryContent {
  const { perServing } = computeRecipeNutrition(recipe);
  const quickContent = { portion: null, nutrients: scaleNutrients(perServing, servingCount) };
  if (!isValidEntryAmount(amount)) return quickContent;
  const dishGrams = getDishGrams(recipe);
  if (recipe.publishedNutrition?.isSelected) {
    const per100g = scaleNutrients(perServing, (100 * recipe.servings) / dishGrams, 4);
    // With uncounted lines, the known mass can be too small to hold the published nutrients.
    const isPossible =
      per100g.kcal <= PURE_FAT_KCAL_PER_100G &&
      sumBy(MACRO_KEYS, (key) => per100g[key] ?? 0) <= 100;
    return isPossible ? createPortionContent({ amount, per100g, ingredients: [] }) : quickContent;
  }
  const ingredients = listWeighedIngredients(recipe);
  const per100g = omitUnmeasuredSodium(computeDishPer100g(ingredients, dishGrams), recipe);
  return createPortionContent(
    resizePortion({ amount: createGramAmount(dishGrams), per100g, ingredients }, amount),
  );
}

function createDraft(recipe: Recipe, amount: Amount, servingCount: number): EntryDraft {
  return {
    name: recipe.name,
    foodId: getRecipeFoodId(recipe.id),
    content: createContent(recipe, amount, servingCount),
    inputMethod: 'recipe',
    isEstimate: reviewRecipeNutrition(recipe).doubt !== null,
    photoMediaId: null,
  };
}

/** A diary draft for `servingCount` servings. It is a snapshot: later recipe edits leave it as is. */
export function createServingsDraft(recipe: Recipe, servingCount: number): EntryDraft {
  const unit = { key: 'serving', grams: getDishGrams(recipe) / recipe.servings } as const;
  return createDraft(recipe, { quantity: servingCount, unit }, servingCount);
}

/** A diary draft for `grams` of a finished dish whose whole mass is `cookedGrams`. */
export function createCookedWeightDraft(
  recipe: Recipe,
  grams: number,
  cookedGrams: number,
): EntryDraft {
  return createDraft(
    { ...recipe, cookedGrams },
    createGramAmount(grams),
    (grams / cookedGrams) * recipe.servings,
  );
}
