import type { Meal } from '../../diary/entries/meals';
import { createTermMatcher, type TermMatcher } from '../household/termMatcher';
import type { Recipe } from '../recipes/recipe';
import { computeRecipeNutrition } from '../recipes/recipeNutrition';
import { findPurchasedFood, isDefaultStaple, isPerishable } from '../shopping/products';
import type { PlanContext } from './planContext';
import type { EmptyReason } from './slots';

const PROTEIN_GROUPS = ['pork', 'beef', 'poultry', 'fish', 'shellfish', 'egg'] as const;
/** A smaller amount per serving is a seasoning, and does not make a dish a liked one. */
const MIN_MAIN_INGREDIENT_GRAMS = 15;

/** A recipe that may be planned automatically, with the features that the search scores. */
export interface Candidate {
  recipe: Recipe;
  servingKcal: number;
  servingProteinG: number;
  /** Indexes into `CandidatePool.products`. */
  productIndexes: number[];
  proteinGroup: (typeof PROTEIN_GROUPS)[number] | null;
  isLiked: boolean;
}

export interface CandidatePool {
  candidates: Candidate[];
  /** The distinct things to buy for all candidates, without pantry staples. */
  products: { isPerishable: boolean }[];
}

function fitsCookingTime({ minutes }: Recipe, meal: Meal, { settings }: PlanContext): boolean {
  return meal !== 'dinner' || (minutes !== null && minutes <= settings.maxMinutes);
}

/** The hard constraints other than the avoid list. */
export function fitsMeal(recipe: Recipe, meal: Meal, context: PlanContext): boolean {
  return recipe.meals.includes(meal) && fitsCookingTime(recipe, meal, context);
}

/** Names the constraint that leaves `meal` without a candidate. */
export function findEmptyMealReason(
  meal: Meal,
  pool: CandidatePool,
  context: PlanContext,
): EmptyReason {
  if (pool.candidates.some(({ recipe }) => recipe.meals.includes(meal))) return 'cookingTime';
  const hasRecipes = [...context.recipesById.values()].some(({ meals }) => meals.includes(meal));
  return hasRecipes ? 'avoidList' : 'noRecipes';
}

function classifyRecipe(
  recipe: Recipe,
  likeMatcher: TermMatcher,
  { catalog }: PlanContext,
): Pick<Candidate, 'proteinGroup' | 'isLiked'> {
  let proteinGroup: Candidate['proteinGroup'] = null;
  let isLiked = false;
  for (const { food, grams } of recipe.ingredients) {
    if (!food || (grams ?? 0) < MIN_MAIN_INGREDIENT_GRAMS * recipe.servings) continue;
    const groups = catalog.getFood(food.id)?.groups;
    if (groups?.length)
      proteinGroup ??= PROTEIN_GROUPS.find((group) => groups.includes(group)) ?? null;
    isLiked ||= likeMatcher.matchesFoodId(food.id);
  }
  const { name, tags } = recipe;
  isLiked ||= likeMatcher.matchesText(`${name.en} ${name.ru} ${tags.join(' ')}`);
  return { proteinGroup, isLiked };
}

/** Keeps the recipes that have energy and pass the avoid list with every ingredient identified. */
export function buildCandidatePool(context: PlanContext): CandidatePool {
  const { catalog, avoidMatcher } = context;
  const likeMatcher = createTermMatcher(context.terms.like, catalog, 'like');
  const pool: CandidatePool = { candidates: [], products: [] };
  const indexesByProductKey = new Map<string, number>();

  function listProductIndexes({ ingredients }: Recipe): number[] {
    const indexes = new Set<number>();
    for (const { food, line } of ingredients) {
      const purchasedFood = food ? findPurchasedFood(food.id, catalog) : undefined;
      if (purchasedFood && isDefaultStaple(purchasedFood.id)) continue;
      const key = purchasedFood?.id ?? food?.id ?? line;
      const index =
        indexesByProductKey.get(key) ??
        pool.products.push({ isPerishable: isPerishable(purchasedFood) }) - 1;
      indexesByProductKey.set(key, index);
      indexes.add(index);
    }
    return [...indexes];
  }

  for (const recipe of context.recipesById.values()) {
    if (recipe.meals.length === 0) continue;
    if (
      avoidMatcher.findUnidentifiedIngredient(recipe) ??
      avoidMatcher.findAvoidedIngredient(recipe)
    )
      continue;
    const { kcal, protein } = computeRecipeNutrition(recipe).perServing;
    if (kcal === 0) continue;
    pool.candidates.push({
      recipe,
      servingKcal: kcal,
      servingProteinG: protein ?? 0,
      productIndexes: listProductIndexes(recipe),
      ...classifyRecipe(recipe, likeMatcher, context),
    });
  }
  return pool;
}
