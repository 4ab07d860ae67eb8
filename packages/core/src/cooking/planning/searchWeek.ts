import { countDaysBetween, type LocalDate } from '../../platform/common/dates';
import type { RandomSource } from '../../platform/common/random';
import { fitsMeal, type Candidate, type CandidatePool } from './candidates';
import type { PlanContext } from './planContext';
import { getSlotRecipeId, WEEK_DAY_COUNT, type PlanSlot } from './slots';
import { createAssignment, WeekState, type Assignment, type Position } from './WeekState';

const SWEEP_COUNT = 30;
/** Candidates priced per variable and sweep, which bounds the search for any library size. */
const SAMPLE_SIZE = 24;
const START_TEMPERATURE = 2.5;
const END_TEMPERATURE = 0.3;
/** Range of a random cost per recipe, so that successive weeks differ. */
const RECIPE_COST_JITTER = 5;

/** Positions that get one recipe. The first position decides which recipes qualify. */
export type Variable = [Position, ...Position[]];

/** Creates the state of the week at `weekStart` with the recipes of `fixedSlots` in it. */
export function createWeekState(
  weekStart: LocalDate,
  fixedSlots: readonly PlanSlot[],
  pool: CandidatePool,
  { targets }: PlanContext,
): WeekState {
  const state = new WeekState(pool);
  for (const slot of fixedSlots) {
    const dayIndex = countDaysBetween(weekStart, slot.date);
    const recipeId = getSlotRecipeId(slot);
    const candidate = pool.candidates.find(({ recipe }) => recipe.id === recipeId);
    if (candidate && dayIndex >= 0 && dayIndex < WEEK_DAY_COUNT)
      state.addAssignment(createAssignment(candidate, [{ dayIndex, meal: slot.meal }], targets));
  }
  return state;
}

interface SearchOptions {
  state: WeekState;
  pool: CandidatePool;
  context: PlanContext;
  random: RandomSource;
  getExtraCost(candidate: Candidate): number;
}

/**
 * Chooses a candidate for each variable, or null where none qualifies. Annealed Gibbs sampling:
 * each step frees one variable and takes the lowest cost after adding Gumbel noise.
 */
export function searchWeek(
  variables: readonly Variable[],
  options: SearchOptions,
): (Candidate | null)[] {
  const { state, pool, context, random } = options;
  const entries = pool.candidates.map((candidate) => ({
    candidate,
    extraCost: options.getExtraCost(candidate) + random() * RECIPE_COST_JITTER,
  }));
  const entriesByMeal = new Map(
    [...new Set(variables.map(([{ meal }]) => meal))].map((meal) => [
      meal,
      entries.filter(({ candidate }) => fitsMeal(candidate.recipe, meal, context)),
    ]),
  );
  const searches = variables.map((positions) => ({
    positions,
    domain: entriesByMeal.get(positions[0].meal) ?? [],
    assignments: new Map<number, Assignment>(),
    selectedIndex: -1,
  }));

  function resampleVariable(search: (typeof searches)[number], temperature: number): void {
    const { positions, domain, assignments, selectedIndex } = search;
    const selected = assignments.get(selectedIndex);
    if (selected) state.removeAssignment(selected);
    let lowestCost = Infinity;
    for (let sampleIndex = selected ? -1 : 0; sampleIndex < SAMPLE_SIZE; sampleIndex++) {
      const index = sampleIndex < 0 ? selectedIndex : Math.floor(random() * domain.length);
      const entry = domain[index];
      if (!entry) return;
      let assignment = assignments.get(index);
      if (!assignment)
        assignments.set(
          index,
          (assignment = createAssignment(entry.candidate, positions, context.targets)),
        );
      const noise = temperature * Math.log(-Math.log(random() || Number.EPSILON));
      const cost = state.computeMarginalCost(assignment) + entry.extraCost + noise;
      if (cost >= lowestCost) continue;
      lowestCost = cost;
      search.selectedIndex = index;
    }
    const best = assignments.get(search.selectedIndex);
    if (best) state.addAssignment(best);
  }

  for (let sweepIndex = 0; sweepIndex < SWEEP_COUNT; sweepIndex++) {
    const temperature =
      START_TEMPERATURE * (END_TEMPERATURE / START_TEMPERATURE) ** (sweepIndex / (SWEEP_COUNT - 1));
    for (const search of searches) resampleVariable(search, temperature);
  }
  return searches.map(({ domain, selectedIndex }) => domain[selectedIndex]?.candidate ?? null);
}
