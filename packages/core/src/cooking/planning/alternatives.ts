import { getWeekStart } from '../../platform/common/dates';
import { getCandidate } from './candidates';
import { createSideChooser, listSides } from './chooseSide';
import { createConstraints, fitsMeal, takeAllowed, type SlotGroup } from './constraints';
import { createRecipeDish, fillSlot } from './editSlots';
import type { Course, PlanContext } from './planContext';
import { findPlannedMeal, type PlannedMeal } from './plannedMeals';
import { listDependentSlots } from './pots';
import { createTagCost, createTasteCost } from './preferenceCosts';
import {
  compareSlots,
  getSlot,
  getSlotRecipeId,
  mergeSlots,
  type PlanSlot,
  type SlotKey,
} from './slots';
import { getPosition, WeekState } from './WeekState';

const ALTERNATIVE_COUNT = 12;
/** Avoid lists, likes and dislikes read text, so they apply to this many of the best recipes. */
const SHORTLIST_LENGTH = 48;

export interface Alternative extends PlannedMeal {
  /** Energy of the suggested portion, minus that of the slot's current one. */
  kcalDifference: number;
}

/** Lists up to `count` other valid courses for `group`, by how well they fit the rest of its week. */
export function rankCourses(
  slots: readonly PlanSlot[],
  group: SlotGroup,
  count: number,
  context: PlanContext,
): Course[] {
  const [key] = group.keys;
  const otherSlots = slots.filter((slot) =>
    group.keys.every((other) => compareSlots(slot, other) !== 0),
  );
  const weekStart = getWeekStart(key.date);
  const state = new WeekState(weekStart, otherSlots, context);
  const positions = group.keys
    .filter(({ date }) => getWeekStart(date) === weekStart)
    .map(getPosition);
  const constraints = createConstraints(group, context);
  const getTagCost = createTagCost(group, constraints.eaters, context);
  const getTasteCost = createTasteCost(context);
  const currentId = getSlotRecipeId(getSlot(slots, key));
  const options = [...context.recipesById.values()]
    .filter((recipe) => recipe.id !== currentId && fitsMeal(recipe, constraints))
    .map((recipe) => {
      const candidate = getCandidate(recipe, context.catalog);
      const cost = state.computeMarginalCost(state.createAssignment(candidate, positions));
      return { recipe, candidate, cost: cost + getTagCost(recipe) };
    })
    .sort((first, second) => first.cost - second.cost);
  let chooseSide: ReturnType<typeof createSideChooser> | undefined;
  return takeAllowed(options, SHORTLIST_LENGTH, constraints)
    .map(({ candidate, cost }) => ({
      candidate,
      cost: cost + getTasteCost(candidate, constraints.eaters),
    }))
    .sort((first, second) => first.cost - second.cost)
    .slice(0, count)
    .map(({ candidate }) => {
      if (!candidate.needsSide) return { recipe: candidate.recipe, side: null };
      chooseSide ??= createSideChooser(listSides(context), group, { state, context, getTasteCost });
      return { recipe: candidate.recipe, side: chooseSide(candidate)?.candidate.recipe ?? null };
    });
}

export function listAlternatives(
  slots: readonly PlanSlot[],
  key: SlotKey,
  context: PlanContext,
): Alternative[] {
  const dependentSlots = listDependentSlots(slots, key, context);
  const group: SlotGroup = { keys: [key, ...dependentSlots], isPot: dependentSlots.length > 0 };
  // A portion depends only on the meals of its own date.
  const daySlots = slots.filter(({ date }) => date === key.date);
  const dayInputs = { ...context, adjacentSlots: [] };
  const currentKcal = findPlannedMeal(daySlots, key, dayInputs)?.nutrients.kcal ?? 0;
  return rankCourses(slots, group, ALTERNATIVE_COUNT, context).flatMap((course) => {
    const slot = fillSlot(getSlot(slots, key), createRecipeDish(course, true));
    const meal = findPlannedMeal(mergeSlots(daySlots, [slot]), key, dayInputs);
    return meal
      ? { ...meal, kcalDifference: Math.round(meal.nutrients.kcal) - Math.round(currentKcal) }
      : [];
  });
}
