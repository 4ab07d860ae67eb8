import type { RecipeContent } from '../../cooking/recipes/recipe';

/** True when `nextText` keeps at least half of `previousText` as its prefix and suffix. */
export function isTextRevision(previousText: string, nextText: string): boolean {
  const maxLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previousText[prefixLength] === nextText[prefixLength])
    prefixLength += 1;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  )
    suffixLength += 1;
  return prefixLength + suffixLength >= previousText.length / 2;
}

function serializePublicFields(recipe: RecipeContent): string {
  const { title, servings, minutes, meals, steps, cookedGrams, photoMediaIds } = recipe;
  return JSON.stringify([
    [title, servings, minutes, meals, steps, cookedGrams, photoMediaIds],
    recipe.publishedNutrition?.isSelected,
    recipe.ingredients.map(({ line, section, grams, food, eaten }) => [
      line,
      section,
      grams,
      food?.id,
      eaten?.share,
    ]),
  ]);
}

/** False when readers of `postedRecipe` would see a difference from `recipe`. */
export function isPostedRecipeCurrent(postedRecipe: RecipeContent, recipe: RecipeContent): boolean {
  return serializePublicFields(postedRecipe) === serializePublicFields(recipe);
}
