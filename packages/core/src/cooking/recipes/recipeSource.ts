import type { Recipe, RecipeContent } from './recipe';

const TRACKING_PARAMETER =
  /^(utm_\w+|fbclid|gclid|yclid|igsh(id)?|si|ref|feature|mc_[ce]id|_[rt]|is_from_webapp|sender_device|mibextid|smid)(=|$)/;

/** Equal for addresses that differ only in scheme, "www.", fragment or tracking parameters. */
function getUrlKey(url: string): string {
  const [, host = '', path = '', query = ''] =
    /^https?:\/\/(?:www\.|m\.)?([^/?#]*)([^?#]*)\??([^#]*)/i.exec(url) ?? [];
  const parameters = query.split('&').filter((item) => item && !TRACKING_PARAMETER.test(item));
  return `${host.toLowerCase()}${path.replace(/\/$/, '')}?${parameters.join('&')}`;
}

/** Marks `content` as a copy. An author whom it already credits keeps the credit. */
export function creditRecipeSource(
  content: RecipeContent,
  source: { recipeId: string; authorName: string | null },
): RecipeContent {
  return {
    ...content,
    sourceRecipeId: source.recipeId,
    sourceAuthor: content.sourceAuthor ?? (source.authorName || null),
  };
}

/** Finds the recipe with the id `sourceRecipeId`, or else the oldest copy of it; `recipes` are newest first. */
export function findRecipeCopy(
  recipes: readonly Recipe[],
  sourceRecipeId: string | null,
): Recipe | undefined {
  return (
    recipes.find(({ id }) => id === sourceRecipeId) ??
    recipes.filter((recipe) => sourceRecipeId && recipe.sourceRecipeId === sourceRecipeId).at(-1)
  );
}

/** Finds the oldest recipe that was imported from `url`; `recipes` are newest first. */
export function findRecipeByUrl(
  recipes: readonly Recipe[],
  url: string | null,
): Recipe | undefined {
  return recipes
    .filter(({ sourceUrl }) => url && sourceUrl && getUrlKey(sourceUrl) === getUrlKey(url))
    .at(-1);
}
