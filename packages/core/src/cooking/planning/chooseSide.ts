import type { RandomSource } from '../../platform/common/random';
import type { Recipe } from '../recipes/recipe';
import { getCandidate, type Candidate } from './candidates';
import { createConstraints, fitsCookingTime, takeAllowed, type SlotGroup } from './constraints';
import type { PlanContext } from './planContext';
import { createTagCost, type TasteCost } from './preferenceCosts';
import { hasTrait } from './recipeTraits';
import { getPosition, type Assignment, type WeekState } from './WeekState';

/** Keeps braised cabbage away from cabbage patties. */
const SAME_BASE_FOOD_COST = 10;
const SIDE_COST_JITTER = 3;

export interface SearchEnvironment {
  state: WeekState;
  context: PlanContext;
  getTasteCost: TasteCost;
}

export function listSides({ recipesById }: Pick<PlanContext, 'recipesById'>): Recipe[] {
  return [...recipesById.values()].filter((recipe) => hasTrait(recipe, 'side'));
}

/** Returns a function that picks the cheapest allowed one of `sides` for a main dish of `group`. */
export function createSideChooser(
  sides: readonly Recipe[],
  group: SlotGroup,
  { state, context, getTasteCost }: SearchEnvironment,
  random: RandomSource = () => 0,
): (main: Candidate) => Assignment | undefined {
  const constraints = createConstraints(group, context);
  const getTagCost = createTagCost(group, constraints.eaters, context);
  const position = getPosition(group.keys[0]);
  const options = sides
    .filter((recipe) => fitsCookingTime(recipe, constraints))
    .map((recipe) => {
      const candidate = getCandidate(recipe, context.catalog);
      const assignment = state.createSideAssignment(candidate, position);
      const cost =
        state.computeMarginalCost(assignment) +
        getTagCost(recipe) +
        getTasteCost(candidate, constraints.eaters) +
        random() * SIDE_COST_JITTER;
      return { recipe, assignment, cost, baseFoodId: candidate.mainFoodIds[0] ?? '' };
    });
  return ({ mainFoodIds }) => {
    const rankedOptions = options
      .map(({ recipe, assignment, cost, baseFoodId }) => ({
        recipe,
        assignment,
        cost: cost + (mainFoodIds.includes(baseFoodId) ? SAME_BASE_FOOD_COST : 0),
      }))
      .sort((first, second) => first.cost - second.cost);
    return takeAllowed(rankedOptions, 1, constraints)[0]?.assignment;
  };
}
