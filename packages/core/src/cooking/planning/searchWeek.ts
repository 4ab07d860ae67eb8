import type { RandomSource } from '../../platform/common/random';
import type { Recipe } from '../recipes/recipe';
import { getCandidate } from './candidates';
import { createSideChooser, listSides, type SearchEnvironment } from './chooseSide';
import {
  createConstraints,
  fitsMeal,
  takeAllowed,
  type Constraints,
  type SlotGroup,
} from './constraints';
import type { Course } from './planContext';
import { createTagCost } from './preferenceCosts';
import { getPosition, type Assignment } from './WeekState';

const SWEEP_COUNT = 30;
/** Candidates priced per group and sweep. */
const SAMPLE_SIZE = 24;
/** A larger library is sampled, which bounds the avoid checks for any library size. */
const MAX_DOMAIN_SIZE = 180;
const START_TEMPERATURE = 2.5;
const END_TEMPERATURE = 0.3;
/** Range of a random cost per recipe, so that successive weeks differ. */
const RECIPE_COST_JITTER = 5;
/** Cost of a recipe that was in an adjacent week or in the plan being replaced. */
const RECENT_RECIPE_COST = 3;

interface DomainEntry {
  recipe: Recipe;
  extraCost: number;
}

/**
 * Chooses a course for each group, or null where no recipe qualifies. Annealed Gibbs sampling:
 * each step frees one group and takes the lowest cost after adding Gumbel noise.
 */
export function searchWeek(
  groups: readonly SlotGroup[],
  environment: SearchEnvironment,
  recentIds: ReadonlySet<string | null>,
  random: RandomSource,
): (Course | null)[] {
  const { state, context, getTasteCost } = environment;
  const entries = [...context.recipesById.values()]
    .map((recipe) => ({
      recipe,
      extraCost:
        (recentIds.has(recipe.id) ? RECENT_RECIPE_COST : 0) + random() * RECIPE_COST_JITTER,
      rank: random(),
    }))
    .sort((first, second) => first.rank - second.rank);
  const domainsByKey = new Map<string, DomainEntry[]>();

  function getDomain(constraints: Constraints): DomainEntry[] {
    const { meal, maxMinutes, eaters } = constraints;
    const key = [meal, maxMinutes, ...eaters.map(({ id }) => id)].join();
    const domain =
      domainsByKey.get(key) ??
      takeAllowed(
        entries.filter(({ recipe }) => fitsMeal(recipe, constraints)),
        MAX_DOMAIN_SIZE,
        constraints,
      );
    domainsByKey.set(key, domain);
    return domain;
  }

  const searches = groups.map((group) => {
    const constraints = createConstraints(group, context);
    return {
      group,
      eaters: constraints.eaters,
      positions: group.keys.map(getPosition),
      getTagCost: createTagCost(group, constraints.eaters, context),
      domain: getDomain(constraints),
      assignments: new Map<DomainEntry, Assignment>(),
      selected: undefined as Assignment | undefined,
    };
  });
  type Search = (typeof searches)[number];

  function drawAssignment(search: Search): Assignment | undefined {
    const entry = search.domain[Math.floor(random() * search.domain.length)];
    if (!entry) return undefined;
    let assignment = search.assignments.get(entry);
    if (!assignment) {
      const candidate = getCandidate(entry.recipe, context.catalog);
      assignment = state.createAssignment(candidate, search.positions);
      assignment.fixedCost +=
        entry.extraCost + search.getTagCost(entry.recipe) + getTasteCost(candidate, search.eaters);
      search.assignments.set(entry, assignment);
    }
    return assignment;
  }

  function resampleGroup(search: Search, temperature: number): void {
    const { selected } = search;
    if (selected) state.removeAssignment(selected);
    let lowestCost = Infinity;
    for (let sampleIndex = selected ? -1 : 0; sampleIndex < SAMPLE_SIZE; sampleIndex++) {
      const assignment = sampleIndex < 0 ? selected : drawAssignment(search);
      if (!assignment) return;
      const noise = temperature * Math.log(-Math.log(random() || Number.EPSILON));
      const cost = state.computeMarginalCost(assignment) + noise;
      if (cost >= lowestCost) continue;
      lowestCost = cost;
      search.selected = assignment;
    }
    if (search.selected) state.addAssignment(search.selected);
  }

  for (let sweepIndex = 0; sweepIndex < SWEEP_COUNT; sweepIndex++) {
    const temperature =
      START_TEMPERATURE * (END_TEMPERATURE / START_TEMPERATURE) ** (sweepIndex / (SWEEP_COUNT - 1));
    for (const search of searches) resampleGroup(search, temperature);
  }

  const sides = listSides(context);
  return searches.map(({ group, selected }) => {
    if (!selected) return null;
    const { candidate } = selected;
    const side = candidate.needsSide
      ? createSideChooser(sides, group, environment, random)(candidate)
      : undefined;
    if (side) state.addAssignment(side);
    return { recipe: candidate.recipe, side: side?.candidate.recipe ?? null };
  });
}
