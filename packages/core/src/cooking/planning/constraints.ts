import type { Meal } from '../../diary/entries/meals';
import type { AvoidMatcher } from '../household/avoidMatcher';
import { listMealEaters, type Eater } from '../household/eaters';
import { getMaxMinutes } from '../household/settings';
import type { Recipe } from '../recipes/recipe';
import type { PlanContext } from './planContext';
import type { EmptyReason, SlotKey } from './slots';

/** Slots that get one recipe. */
export interface SlotGroup {
  keys: [SlotKey, ...SlotKey[]];
  /** The first slot cooks for later meals. Otherwise each slot is cooked anew. */
  isPot: boolean;
}

/** The hard constraints on a recipe that is planned automatically for a `SlotGroup`. */
export interface Constraints {
  meal: Meal;
  maxMinutes: number;
  eaters: Eater[];
  avoidMatcher: AvoidMatcher;
}

const resultsByMatcher = new WeakMap<AvoidMatcher, WeakMap<Recipe, boolean>>();

export function createConstraints({ keys, isPot }: SlotGroup, context: PlanContext): Constraints {
  const eaters = context.eaters.filter((eater) =>
    keys.some(({ date, meal }) => listMealEaters(context, date, meal).includes(eater)),
  );
  const cookedKeys = isPot ? [keys[0]] : keys;
  return {
    meal: keys[0].meal,
    maxMinutes: Math.min(
      ...cookedKeys.map(({ date, meal }) => getMaxMinutes(context.settings, date, meal)),
    ),
    eaters,
    avoidMatcher: context.getAvoidMatcher(eaters),
  };
}

export function fitsCookingTime({ minutes }: Recipe, { maxMinutes }: Constraints): boolean {
  return (minutes ?? Infinity) <= maxMinutes;
}

export function fitsMeal(recipe: Recipe, constraints: Constraints): boolean {
  return recipe.meals.includes(constraints.meal) && fitsCookingTime(recipe, constraints);
}

/**
 * True when `recipe` has energy and passes the avoid lists with every ingredient identified. It reads
 * the text of each line, so callers apply it last and to as few recipes as they can.
 */
export function isRecipeAllowed(recipe: Recipe, { avoidMatcher }: Constraints): boolean {
  let results = resultsByMatcher.get(avoidMatcher);
  if (!results) resultsByMatcher.set(avoidMatcher, (results = new WeakMap<Recipe, boolean>()));
  let isAllowed = results.get(recipe);
  if (isAllowed === undefined) {
    isAllowed =
      recipe.ingredients.some(({ food, grams }) => grams && food?.per100g.kcal) &&
      !avoidMatcher.findUnidentifiedIngredient(recipe) &&
      !avoidMatcher.findAvoidedIngredient(recipe);
    results.set(recipe, isAllowed);
  }
  return isAllowed;
}

/** Returns the first `maxCount` of `items` whose recipe is allowed. */
export function takeAllowed<Item extends { recipe: Recipe }>(
  items: readonly Item[],
  maxCount: number,
  constraints: Constraints,
): Item[] {
  const allowedItems: Item[] = [];
  for (const item of items) {
    if (allowedItems.length === maxCount) break;
    if (isRecipeAllowed(item.recipe, constraints)) allowedItems.push(item);
  }
  return allowedItems;
}

/** Names the constraint that leaves a slot without a recipe. */
export function findEmptyReason(constraints: Constraints, context: PlanContext): EmptyReason {
  const recipes = [...context.recipesById.values()].filter(({ meals }) =>
    meals.includes(constraints.meal),
  );
  if (recipes.length === 0) return 'noRecipes';
  return recipes.some((recipe) => isRecipeAllowed(recipe, constraints))
    ? 'cookingTime'
    : 'avoidList';
}
