import type { Eater } from '../household/eaters';
import { createTermMatcher } from '../household/termMatcher';
import type { Recipe } from '../recipes/recipe';
import type { Candidate } from './candidates';
import type { SlotGroup } from './constraints';
import type { PlanContext } from './planContext';
import { hasTrait } from './recipeTraits';

/** In the unit of the weights in `WeekState.ts`. */
const WEIGHTS = {
  likedRecipe: -2.5,
  /** Per eater. */
  dislikedRecipe: 8,
  familyRecipe: -4,
  budgetRecipe: -5,
  childFriendlyRecipe: -2,
  /** A bundled recipe without the batch tag does not keep well. */
  unsuitablePot: 30,
  /** A saved recipe may lack the tag only because nobody added it. */
  untaggedPot: 3,
};

type CostFunction = (candidate: Candidate) => number;

function memoizeCost(computeCost: CostFunction): CostFunction {
  const costs = new Map<Candidate, number>();
  return (candidate) => {
    let cost = costs.get(candidate);
    if (cost === undefined) costs.set(candidate, (cost = computeCost(candidate)));
    return cost;
  };
}

/** Returns a function that prices the collection and the tags of a recipe for `group`. */
export function createTagCost(
  { isPot }: SlotGroup,
  eaters: readonly Eater[],
  { settings }: PlanContext,
): (recipe: Recipe) => number {
  const hasChild = eaters.some(({ appetite }) => appetite.kind === 'child');
  const isKeptForDays = settings.isBatchCooking || settings.dayMinutes?.includes(0);
  return (recipe) => {
    const isBundled = recipe.collection === 'bundled';
    let cost = isBundled ? 0 : WEIGHTS.familyRecipe;
    if (settings.isBudgetPreferred && hasTrait(recipe, 'budget')) cost += WEIGHTS.budgetRecipe;
    if (hasChild && hasTrait(recipe, 'childFriendly')) cost += WEIGHTS.childFriendlyRecipe;
    if (isPot && !hasTrait(recipe, 'batch'))
      cost += isBundled && isKeptForDays ? WEIGHTS.unsuitablePot : WEIGHTS.untaggedPot;
    return cost;
  };
}

export type TasteCost = (candidate: Candidate, eaters: readonly Eater[]) => number;

/** Returns a function that prices the household's likes and the dislikes of `eaters`. */
export function createTasteCost({ terms, eaters: allEaters, catalog }: PlanContext): TasteCost {
  const likeMatcher = createTermMatcher(terms.like, catalog, 'like');
  const getLikeCost = memoizeCost(({ recipe: { name, tags }, mainFoodIds }) =>
    mainFoodIds.some((id) => likeMatcher.matchesFoodId(id)) ||
    likeMatcher.matchesText(`${name.en} ${name.ru} ${tags.join(' ')}`)
      ? WEIGHTS.likedRecipe
      : 0,
  );
  const dislikeCostsByEater = new Map<Eater, CostFunction>();
  for (const eater of allEaters) {
    if (eater.terms.dislike.length === 0) continue;
    const matcher = createTermMatcher(eater.terms.dislike, catalog, 'avoid');
    const computeCost: CostFunction = ({ recipe: { ingredients, title } }) =>
      ingredients.some(({ food }) => food && matcher.matchesFoodId(food.id)) ||
      matcher.matchesText(title)
        ? WEIGHTS.dislikedRecipe
        : 0;
    dislikeCostsByEater.set(eater, memoizeCost(computeCost));
  }
  return (candidate, eaters) => {
    let cost = terms.like.length > 0 ? getLikeCost(candidate) : 0;
    for (const eater of eaters) cost += dislikeCostsByEater.get(eater)?.(candidate) ?? 0;
    return cost;
  };
}
