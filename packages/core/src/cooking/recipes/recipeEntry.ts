import type { EntryDraft } from '../../diary/entries/entry';
import { createGramAmount, type Amount } from '../../food/foods/amount';
import {
  computeDishPer100g,
  createPortionContent,
  isValidEntryAmount,
  resizePortion,
  type EntryContent,
} from '../../food/foods/entryContent';
import { scaleNutrients } from '../../food/nutrition/nutrients';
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

function createDraft(recipe: Recipe, amount: Amount, servingCount: number): EntryDraft {
  const { perServing, unmatchedCount } = computeRecipeNutrition(recipe);
  const ingredients = listWeighedIngredients(recipe);
  const dishGrams = getDishGrams(recipe);
  const content: EntryContent = isValidEntryAmount(amount)
    ? createPortionContent(
        resizePortion(
          {
            amount: createGramAmount(dishGrams),
            per100g: omitUnmeasuredSodium(computeDishPer100g(ingredients, dishGrams), recipe),
            ingredients,
          },
          amount,
        ),
      )
    : { portion: null, nutrients: scaleNutrients(perServing, servingCount) };
  return {
    name: recipe.name,
    foodId: getRecipeFoodId(recipe.id),
    content,
    inputMethod: 'recipe',
    isEstimate: unmatchedCount > 0,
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
