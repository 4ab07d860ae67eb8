import { MEALS } from '../../diary/entries/meals';
import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import { addDays, getWeekStart, listDates, type LocalDate } from '../../platform/common/dates';
import { createSeededRandom } from '../../platform/common/random';
import { isAnyoneAtHome } from '../household/eaters';
import { isCookingDay, listScheduledMeals } from '../household/settings';
import {
  createConstraints,
  findEmptyReason,
  fitsMeal,
  isRecipeAllowed,
  type SlotGroup,
} from './constraints';
import { createRecipeDish, fillSlot } from './editSlots';
import { groupSlots, isMainMeal } from './groupSlots';
import type { PlanContext } from './planContext';
import { isPotCooked, listPots } from './pots';
import { createTasteCost } from './preferenceCosts';
import { listReheatOptions, type ReheatOption } from './reheatOptions';
import { searchWeek } from './searchWeek';
import {
  getSlot,
  getSlotRecipeId,
  isSlotUsed,
  mergeSlots,
  WEEK_DAY_COUNT,
  type Dish,
  type PlanSlot,
  type SlotKey,
} from './slots';
import { WeekState } from './WeekState';

const FRIDAY_INDEX = 4;

interface GenerationRequest {
  weekStart: LocalDate;
  /** The stored slots of the week. */
  slots: readonly PlanSlot[];
  seed: number;
}

/** Lists the weeks that one generation covers: from Friday on, this week and the next go together. */
export function listGeneratedWeeks(weekStart: LocalDate, today: LocalDate): LocalDate[] {
  const weekStarts = [getWeekStart(today), getWeekStart(addDays(today, WEEK_DAY_COUNT))];
  return getWeekdayIndex(today) >= FRIDAY_INDEX && weekStarts.includes(weekStart)
    ? weekStarts
    : [weekStart];
}

function isFixedSlot(slot: PlanSlot, today: LocalDate): boolean {
  const { date, dish, isLocked } = slot;
  return (
    date < today ||
    dish.kind === 'skipped' ||
    dish.kind === 'note' ||
    (isLocked && getSlotRecipeId(slot) !== null)
  );
}

/** When no recipe suits all slots of `group`, each slot gets its own. */
function splitInfeasibleGroup(group: SlotGroup, context: PlanContext): SlotGroup[] {
  const constraints = createConstraints(group, context);
  for (const recipe of context.recipesById.values()) {
    if (fitsMeal(recipe, constraints) && isRecipeAllowed(recipe, constraints)) return [group];
  }
  return group.keys.map((key) => ({ keys: [key], isPot: false }));
}

function isSuitableLeftover({ cookKey, isSufficient, meal }: ReheatOption): boolean {
  const isSuitableMeal = meal.recipe.meals.some(
    (name) => name === meal.meal || (isMainMeal(name) && isMainMeal(meal.meal)),
  );
  return cookKey === null && isSufficient && isSuitableMeal;
}

/**
 * Returns the slots to store, from `context.today` on. Notes, locked and skipped slots and the
 * meals of cooked pots stay; equal inputs give an equal week.
 */
export function generateWeek(
  { weekStart, slots, seed }: GenerationRequest,
  context: PlanContext,
): PlanSlot[] {
  const { settings, today } = context;
  const cookedSlots = listPots(slots, context)
    .filter(([cookSlot]) => isPotCooked(cookSlot, context))
    .flat();
  const isKept = (slot: PlanSlot): boolean =>
    isFixedSlot(slot, today) || cookedSlots.includes(slot);
  const fixedSlots = slots.filter(isKept);
  const filledSlots: PlanSlot[] = [];
  const fillKey = (key: SlotKey, dish: Dish): void => {
    filledSlots.push({ ...fillSlot(getSlot(slots, key), dish), isLocked: false });
  };
  const listOptions = (key: SlotKey): ReheatOption[] =>
    listReheatOptions(mergeSlots(fixedSlots, filledSlots), key, context);

  const openKeys: SlotKey[] = [];
  for (const date of listDates(weekStart, WEEK_DAY_COUNT)) {
    const hasLeftover = context.pantry.some((item) => item.leftover && item.addedDate < date);
    for (const meal of MEALS) {
      const slot = getSlot(slots, { date, meal });
      if (isKept(slot)) continue;
      if (
        !listScheduledMeals(settings, date).includes(meal) ||
        !isAnyoneAtHome(context, date, meal)
      ) {
        if (isSlotUsed(slot)) fillKey(slot, { kind: 'empty', reason: null });
        continue;
      }
      const leftover = hasLeftover && listOptions(slot).find(isSuitableLeftover);
      if (leftover) fillKey(slot, leftover.dish);
      else openKeys.push({ date, meal });
    }
  }

  const groups: SlotGroup[] = [];
  for (const group of groupSlots(openKeys, settings)) {
    // A day off without a generated pot reheats a locked one, or one of the previous week.
    const [key] = group.keys;
    const isDayOff = isMainMeal(key.meal) && !isCookingDay(settings, getWeekdayIndex(key.date));
    const pots = isDayOff ? listOptions(key).filter(({ cookKey }) => cookKey) : [];
    const pot = pots.find(({ cookKey }) => cookKey?.meal === key.meal) ?? pots[0];
    if (pot) fillKey(key, pot.dish);
    else groups.push(...splitInfeasibleGroup(group, context));
  }

  const courses = searchWeek(
    groups,
    {
      state: new WeekState(weekStart, [...fixedSlots, ...filledSlots], context),
      context,
      getTasteCost: createTasteCost(context),
    },
    new Set([...slots, ...context.adjacentSlots].map(getSlotRecipeId)),
    createSeededRandom(seed),
  );
  groups.forEach((group, groupIndex) => {
    const course = courses[groupIndex];
    group.keys.forEach((key, keyIndex) =>
      fillKey(
        key,
        course
          ? { ...createRecipeDish(course, false), isReheated: group.isPot && keyIndex > 0 }
          : { kind: 'empty', reason: findEmptyReason(createConstraints(group, context), context) },
      ),
    );
  });
  return filledSlots;
}
