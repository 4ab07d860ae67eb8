import { countDaysBetween, getWeekStart } from '../../platform/common/dates';
import type { Recipe } from '../recipes/recipe';
import { buildCandidatePool, fitsMeal, type CandidatePool } from './candidates';
import type { PlanContext } from './planContext';
import { listPlannedMeals, type PlannedMeal } from './plannedMeals';
import { createWeekState } from './searchWeek';
import {
  formatSlotKey,
  getSlot,
  getSlotRecipeId,
  mergeSlots,
  type PlanSlot,
  type SlotKey,
} from './slots';
import { createAssignment } from './WeekState';

const ALTERNATIVE_COUNT = 12;

export interface Alternative extends PlannedMeal {
  /** Energy of the suggested portion, minus that of the slot's current one. */
  kcalDifference: number;
}

/** Lists the other valid recipes for `key`, ordered by how well they fit the rest of its week. */
export function rankRecipes(
  slots: readonly PlanSlot[],
  key: SlotKey,
  pool: CandidatePool,
  context: PlanContext,
): Recipe[] {
  const weekStart = getWeekStart(key.date);
  const otherSlots = slots.filter((slot) => formatSlotKey(slot) !== formatSlotKey(key));
  const state = createWeekState(weekStart, otherSlots, pool, context);
  const positions = [{ dayIndex: countDaysBetween(weekStart, key.date), meal: key.meal }];
  const currentId = getSlotRecipeId(getSlot(slots, key));
  return pool.candidates
    .filter(({ recipe }) => recipe.id !== currentId && fitsMeal(recipe, key.meal, context))
    .map((candidate) => ({
      recipe: candidate.recipe,
      cost: state.computeMarginalCost(createAssignment(candidate, positions, context.targets)),
    }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ recipe }) => recipe);
}

export function listAlternatives(
  slots: readonly PlanSlot[],
  key: SlotKey,
  context: PlanContext,
): Alternative[] {
  const findPlannedMeal = (weekSlots: readonly PlanSlot[]): PlannedMeal | undefined =>
    listPlannedMeals(weekSlots, key.date, context).find(({ meal }) => meal === key.meal);
  const currentKcal = findPlannedMeal(slots)?.nutrients.kcal ?? 0;
  return rankRecipes(slots, key, buildCandidatePool(context), context)
    .slice(0, ALTERNATIVE_COUNT)
    .flatMap(({ id: recipeId }) => {
      const dish = { kind: 'recipe', recipeId, isManual: true } as const;
      const meal = findPlannedMeal(
        mergeSlots(slots, [{ ...getSlot(slots, key), dish, replacement: null }]),
      );
      return meal
        ? { ...meal, kcalDifference: Math.round(meal.nutrients.kcal) - Math.round(currentKcal) }
        : [];
    });
}
