import type { PublishedNutrition } from '../recipes/recipe';

export interface IngredientText {
  line: string;
  /** The heading above the line, such as "For the sauce". */
  section: string | null;
}

/** A recipe in the words of its source, before its ingredients are matched to the catalog. */
export interface ExtractedRecipe {
  title: string;
  ingredients: IngredientText[];
  /** True when the source's amounts appeared to be per serving and were multiplied by `servings`. */
  hasScaledAmounts?: boolean;
  steps: string[];
  servings: number | null;
  /** True when `servings` is the lower bound of a range, as in "Serves 4–6". */
  hasServingsRange?: boolean;
  minutes: number | null;
  /** Courses and cuisines that the source names. */
  categories: string[];
  imageUrl: string | null;
  author?: string;
  /** Per serving. */
  nutrition?: Pick<PublishedNutrition, 'kcal' | 'protein' | 'fat' | 'carbs'>;
}

export const EMPTY_RECIPE: ExtractedRecipe = {
  title: '',
  ingredients: [],
  steps: [],
  servings: null,
  minutes: null,
  categories: [],
  imageUrl: null,
};

export function isCompleteRecipe({ ingredients, steps }: ExtractedRecipe): boolean {
  return ingredients.length > 0 && steps.length > 0;
}

export function hasRecipeContent({ ingredients, steps }: ExtractedRecipe): boolean {
  return ingredients.length > 0 || steps.length > 0;
}

/** Fills each empty field of `recipe` from `fallback`. */
export function mergeRecipes(recipe: ExtractedRecipe, fallback: ExtractedRecipe): ExtractedRecipe {
  const { ingredients, hasScaledAmounts } = recipe.ingredients.length > 0 ? recipe : fallback;
  const { servings, hasServingsRange } = recipe.servings === null ? fallback : recipe;
  return {
    title: recipe.title || fallback.title,
    ingredients,
    hasScaledAmounts,
    steps: recipe.steps.length > 0 ? recipe.steps : fallback.steps,
    servings,
    hasServingsRange,
    minutes: recipe.minutes ?? fallback.minutes,
    categories: recipe.categories.length > 0 ? recipe.categories : fallback.categories,
    imageUrl: recipe.imageUrl ?? fallback.imageUrl,
    author: recipe.author ?? fallback.author,
    nutrition: recipe.nutrition ?? fallback.nutrition,
  };
}
