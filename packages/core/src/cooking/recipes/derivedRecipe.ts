import type { Recipe, RecipeContent } from './recipe';

/** Marks `content`, which was made from `original`, as a copy unless the user wrote `original`. */
export function inheritRecipeSource<Content extends RecipeContent>(
  content: Content,
  original: Recipe,
): Content {
  return {
    ...content,
    sourceRecipeId: original.sourceRecipeId ?? (original.isOwn ? null : original.id),
  };
}
