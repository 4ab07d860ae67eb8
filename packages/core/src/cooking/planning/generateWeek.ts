import type { Meal } from '../../diary/entries/meals';
import { listDates, type LocalDate } from '../../platform/common/dates';
import { createSeededRandom } from '../../platform/common/random';
import type { HouseholdSettings } from '../household/settings';
import { buildCandidatePool, findEmptyMealReason, fitsMeal } from './candidates';
import type { PlanContext } from './planContext';
import { createWeekState, searchWeek, type Variable } from './searchWeek';
import { getSlot, getSlotRecipeId, WEEK_DAY_COUNT, type Dish, type PlanSlot } from './slots';
import type { Position } from './WeekState';

/** Distinct recipes in a week; breakfasts and snacks rotate. Dinner is first, as the most constrained. */
const RECIPE_COUNTS: [Meal, number][] = [
  ['dinner', 7],
  ['lunch', 7],
  ['breakfast', 4],
  ['snack', 3],
];
/** Cost of a recipe that was in the previous week or in the plan being replaced. */
const RECENT_RECIPE_COST = 3;

interface GenerationRequest {
  weekStart: LocalDate;
  /** The stored slots of this week and the previous one. */
  slots: readonly PlanSlot[];
  seed: number;
  /** Planned meals before this date have been eaten, and stay. */
  today?: LocalDate;
}

function listVariables(
  { meals, hasLeftovers }: HouseholdSettings,
  isOpen: (position: Position) => boolean,
): Variable[] {
  const variablesByKey = new Map<string, Variable>();
  for (const [meal, recipeCount] of RECIPE_COUNTS.filter(([name]) => meals.includes(name))) {
    for (let dayIndex = 0; dayIndex < WEEK_DAY_COUNT; dayIndex++) {
      const position = { dayIndex, meal };
      if (!isOpen(position)) continue;
      const key = `${meal}:${dayIndex % recipeCount}`;
      const sharedKey = meal === 'lunch' && hasLeftovers ? `dinner:${dayIndex - 1}` : key;
      const variable = variablesByKey.get(sharedKey);
      if (variable) variable.push(position);
      else variablesByKey.set(key, [position]);
    }
  }
  return [...variablesByKey.values()];
}

/** Returns the slots to store. Locked and skipped slots stay; equal inputs give an equal week. */
export function generateWeek(
  { weekStart, slots, seed, today = weekStart }: GenerationRequest,
  context: PlanContext,
): PlanSlot[] {
  const dates = listDates(weekStart, WEEK_DAY_COUNT);
  const isFixedSlot = (slot: PlanSlot): boolean =>
    slot.dish.kind === 'skipped' ||
    ((slot.isLocked || slot.date < today) && getSlotRecipeId(slot) !== null);
  const getSlotAt = ({ dayIndex, meal }: Position): PlanSlot =>
    getSlot(slots, { date: dates[dayIndex] ?? weekStart, meal });
  const fillSlot = (slot: PlanSlot, dish: Dish): PlanSlot => ({
    ...slot,
    dish,
    replacement: null,
    isLocked: false,
  });

  const pool = buildCandidatePool(context);
  const { settings } = context;
  const hasLeftovers =
    settings.hasLeftovers &&
    pool.candidates.some(({ recipe }) => fitsMeal(recipe, 'dinner', context));
  const variables = listVariables(
    { ...settings, hasLeftovers },
    (position) => !isFixedSlot(getSlotAt(position)),
  );
  const recentIds = new Set(slots.map(getSlotRecipeId));
  const choices = searchWeek(variables, {
    state: createWeekState(weekStart, slots.filter(isFixedSlot), pool, context),
    pool,
    context,
    random: createSeededRandom(seed),
    getExtraCost: ({ recipe }) => (recentIds.has(recipe.id) ? RECENT_RECIPE_COST : 0),
  });

  const filledSlots = variables.flatMap((positions, index) =>
    positions.map((position) => {
      const recipeId = choices[index]?.recipe.id;
      return fillSlot(
        getSlotAt(position),
        recipeId
          ? { kind: 'recipe', recipeId, isManual: false }
          : { kind: 'empty', reason: findEmptyMealReason(position.meal, pool, context) },
      );
    }),
  );
  const clearedSlots = slots
    .filter(
      (slot) =>
        dates.includes(slot.date) && !settings.meals.includes(slot.meal) && !isFixedSlot(slot),
    )
    .map((slot) => fillSlot(slot, { kind: 'empty', reason: null }));
  return [...filledSlots, ...clearedSlots];
}
