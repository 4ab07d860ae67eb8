import { z } from 'zod';
import { nameSchema } from '../../platform/common/language';
import { recipeIngredientSchema, type RecipeContent } from './recipe';
import { computeIngredientKcal } from './recipeNutrition';

const TITLE_SUFFIXES = { en: ' (lighter)', ru: ' (лёгкая версия)' };
/** The steps still name the original ingredient, so the new line refers to it. */
export const REPLACEMENT_LABELS = { en: 'replaces', ru: 'в оригинале:' };
const REPLACEMENT_NOTE = new RegExp(` \\((${Object.values(REPLACEMENT_LABELS).join('|')}) .*\\)$`);

export function removeReplacementNote(line: string): string {
  return line.replace(REPLACEMENT_NOTE, '');
}

/** The replacement of the ingredient at `index`. */
export const ingredientChangeSchema = z.object({
  index: z.int().min(0),
  ingredient: recipeIngredientSchema,
});
export type IngredientChange = z.infer<typeof ingredientChangeSchema>;

/** The energy that `change` removes from one serving. */
export function computeSavedKcal(recipe: RecipeContent, change: IngredientChange): number {
  const original = recipe.ingredients[change.index];
  const originalKcal = original ? computeIngredientKcal(original) : 0;
  return (originalKcal - computeIngredientKcal(change.ingredient)) / recipe.servings;
}

export function createLighterContent(
  recipe: RecipeContent,
  changes: readonly IngredientChange[],
): RecipeContent {
  const suffix = TITLE_SUFFIXES[recipe.language];
  return {
    ...recipe,
    title: nameSchema.safeParse(recipe.title.replace(suffix, '') + suffix).data ?? recipe.title,
    ingredients: recipe.ingredients.map(
      (ingredient, index) =>
        changes.find((change) => change.index === index)?.ingredient ?? ingredient,
    ),
    cookedGrams: null,
    publishedNutrition: null,
  };
}
