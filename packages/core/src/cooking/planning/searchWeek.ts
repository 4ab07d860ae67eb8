import type { RandomSource } from '../../platform/common/random';
import type { Recipe } from '../recipes/recipe';
import { getCandidate } from './candidates';
import { createSideChooser, listSides, type SearchEnvironment } from './chooseSide';
import {
  createConstraints,
  fitsMeal,
  isRecipeAllowed,
  type Constraints,
  type SlotGroup,
} from './constraints';
import type { Course } from './planContext';
import { createTagCost, getMinTasteCost } from './preferenceCosts';
import { getPosition, type Assignment } from './WeekState';

const SWEEP_COUNT = 24;
/** Candidates priced per group and sweep. */
const SAMPLE_SIZE = 24;
/** Samples come from the start of a shuffled domain, which bounds the work for any library size. */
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

/** Avoid lists and tastes read text, so an option is assumed allowed and liked until it would win. */
interface Option {
  entry: DomainEntry;
  assignment: Assignment;
  isVerified: boolean;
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
  const minTasteCost = getMinTasteCost(context);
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
      domainsByKey.get(key) ?? entries.filter(({ recipe }) => fitsMeal(recipe, constraints));
    domainsByKey.set(key, domain);
    return domain;
  }

  const searches = groups.map((group) => {
    const constraints = createConstraints(group, context);
    return {
      group,
      constraints,
      positions: group.keys.map(getPosition),
      getTagCost: createTagCost(group, constraints.eaters, context),
      domain: getDomain(constraints),
      options: new Map<DomainEntry, Option>(),
      selected: undefined as Option | undefined,
    };
  });
  type Search = (typeof searches)[number];

  function drawOption(search: Search): Option | undefined {
    const { domain, options } = search;
    const entry = domain[Math.floor(random() * Math.min(domain.length, MAX_DOMAIN_SIZE))];
    if (!entry) return undefined;
    let option = options.get(entry);
    if (!option) {
      const assignment = state.createAssignment(
        getCandidate(entry.recipe, context.catalog),
        search.positions,
      );
      assignment.fixedCost += entry.extraCost + search.getTagCost(entry.recipe) + minTasteCost;
      options.set(entry, (option = { entry, assignment, isVerified: false }));
    }
    return option;
  }

  /** Gives `option` its true cost, or removes its recipe from the domain. */
  function verifyOption(option: Option, { domain, constraints }: Search): void {
    const { entry, assignment } = option;
    option.isVerified = isRecipeAllowed(entry.recipe, constraints);
    if (option.isVerified)
      assignment.fixedCost += getTasteCost(assignment.candidate, constraints.eaters) - minTasteCost;
    else domain.splice(domain.indexOf(entry), 1);
  }

  function resampleGroup(search: Search, temperature: number): void {
    const { selected } = search;
    if (selected) state.removeAssignment(selected.assignment);
    let lowestCost = Infinity;
    for (
      let sampleIndex = selected ? -1 : 0;
      sampleIndex < SAMPLE_SIZE || !search.selected;
      sampleIndex++
    ) {
      const option = sampleIndex < 0 ? selected : drawOption(search);
      if (!option) break;
      const noise = temperature * Math.log(-Math.log(random() || Number.EPSILON));
      let cost = state.computeMarginalCost(option.assignment) + noise;
      if (cost < lowestCost && !option.isVerified) {
        verifyOption(option, search);
        cost = state.computeMarginalCost(option.assignment) + noise;
      }
      if (cost >= lowestCost || !option.isVerified) continue;
      lowestCost = cost;
      search.selected = option;
    }
    if (search.selected) state.addAssignment(search.selected.assignment);
  }

  for (let sweepIndex = 0; sweepIndex < SWEEP_COUNT; sweepIndex++) {
    const temperature =
      START_TEMPERATURE * (END_TEMPERATURE / START_TEMPERATURE) ** (sweepIndex / (SWEEP_COUNT - 1));
    for (const search of searches) resampleGroup(search, temperature);
  }

  const sides = listSides(context);
  return searches.map(({ group, selected }) => {
    if (!selected) return null;
    const { candidate } = selected.assignment;
    const side = candidate.needsSide
      ? createSideChooser(sides, group, environment, random)(candidate)
      : undefined;
    if (side) state.addAssignment(side);
    return { recipe: candidate.recipe, side: side?.candidate.recipe ?? null };
  });
}
