import type { Eater } from '../household/eaters';
import { createTermMatcher } from '../household/termMatcher';
import type { Recipe } from '../recipes/recipe';
import type { Candidate } from './candidates';
import type { SlotGroup } from './constraints';
import { memoizeByTerms } from './memoizeByTerms';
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

const getLikeMatcher = memoizeByTerms((terms, catalog) =>
  createTermMatcher(terms, catalog, 'like'),
);
const getDislikeMatcher = memoizeByTerms((terms, catalog) =>
  createTermMatcher(terms, catalog, 'avoid'),
);

type CostFunction = (candidate: Candidate) => number;

function memoizeResults<Input, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new Map<Input, Result>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) results.set(input, (result = compute(input)));
    return result;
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

/** The lower bound of a `TasteCost`. */
export function getMinTasteCost({ terms }: PlanContext): number {
  return terms.like.length > 0 ? WEIGHTS.likedRecipe : 0;
}

export type TasteCost = (candidate: Candidate, eaters: readonly Eater[]) => number;

/** Returns a function that prices the household's likes and the dislikes of `eaters`. */
export function createTasteCost({ terms, eaters: allEaters, catalog }: PlanContext): TasteCost {
  const likeMatcher = getLikeMatcher(terms.like, catalog);
  const isTextLiked = memoizeResults((text: string) => likeMatcher.matchesText(text));
  const getLikeCost: CostFunction = memoizeResults(({ recipe: { name, tags }, mainFoodIds }) =>
    mainFoodIds.some((id) => likeMatcher.matchesFoodId(id)) ||
    [...tags, name.en, name.ru].some(isTextLiked)
      ? WEIGHTS.likedRecipe
      : 0,
  );
  const dislikeCostsByEater = new Map<Eater, CostFunction>();
  for (const eater of allEaters) {
    if (eater.terms.dislike.length === 0) continue;
    const matcher = getDislikeMatcher(eater.terms.dislike, catalog);
    const computeCost: CostFunction = ({ recipe: { ingredients, title } }) =>
      ingredients.some(({ food }) => food && matcher.matchesFoodId(food.id)) ||
      matcher.matchesText(title)
        ? WEIGHTS.dislikedRecipe
        : 0;
    dislikeCostsByEater.set(eater, memoizeResults(computeCost));
  }
  return (candidate, eaters) => {
    let cost = terms.like.length > 0 ? getLikeCost(candidate) : 0;
    for (const eater of eaters) cost += dislikeCostsByEater.get(eater)?.(candidate) ?? 0;
    return cost;
  };
}
