import { sumBy } from '../../platform/common/numbers';
import { isUsableOn, type PantryItem } from '../pantry/pantryItems';
import { createRecipeDish, fillSlot } from './editSlots';
import { isMainMeal } from './groupSlots';
import { findCourse, findSlotViolation, type PlanContext, type PlanInputs } from './planContext';
import { createMealReader, findPlannedMeal, type PlannedMeal } from './plannedMeals';
import { getPotAge, isPotCooked, listPots, MAX_POT_AGE_DAYS } from './pots';
import {
  compareSlots,
  getSlot,
  getSlotRecipeId,
  mergeSlots,
  type PlanSlot,
  type RecipeDish,
  type SlotKey,
} from './slots';

/** A leftover may fall short of a meal's servings by this share. */
const LEFTOVER_TOLERANCE = 0.1;

/** A way to fill a slot without cooking. */
export interface ReheatOption {
  dish: RecipeDish;
  meal: PlannedMeal;
  /** Where the pot is cooked; null for a leftover in the pantry. */
  cookKey: SlotKey | null;
  /** Servings of a leftover that no other meal takes. A pot that is not cooked yet has no limit. */
  availableServings: number;
  isSufficient: boolean;
}

/** Lists the planned meals that eat the leftover `item`. */
function listLeftoverMeals(
  item: PantryItem,
  slots: readonly PlanSlot[],
  inputs: PlanInputs,
): PlannedMeal[] {
  const listMeals = createMealReader(slots, inputs);
  const isEatingItem = ({ date, dish }: PlanSlot): boolean =>
    dish.kind === 'recipe' && dish.leftoverId
      ? dish.leftoverId === item.id
      : date >= item.addedDate && getPotAge(item.addedDate, date) <= MAX_POT_AGE_DAYS;
  return [...slots, ...inputs.adjacentSlots]
    .filter(
      (slot) =>
        getSlotRecipeId(slot) === item.leftover?.recipeId &&
        isEatingItem(slot) &&
        isUsableOn(item, slot.date),
    )
    .flatMap((slot) =>
      listMeals(slot.date).filter(
        ({ meal, cookedServings }) => meal === slot.meal && cookedServings === 0,
      ),
    );
}

/** Lists the pantry without the servings of leftovers that were planned for past days. */
export function listRemainingStock(slots: readonly PlanSlot[], inputs: PlanInputs): PantryItem[] {
  return inputs.pantry.flatMap((item) => {
    const { leftover, grams } = item;
    if (!leftover) return item;
    const pastMeals = listLeftoverMeals(item, slots, inputs).filter(
      ({ date }) => date < inputs.today,
    );
    const servings = leftover.servings - sumBy(pastMeals, (meal) => meal.servings);
    const share = servings / leftover.servings;
    return share > LEFTOVER_TOLERANCE
      ? { ...item, grams: grams && grams * share, leftover: { ...leftover, servings } }
      : [];
  });
}

/** Lists the pantry's leftovers, oldest first, then the uncooked pots that could last until `key`. */
export function listReheatOptions(
  slots: readonly PlanSlot[],
  key: SlotKey,
  context: PlanContext,
): ReheatOption[] {
  const otherSlots = slots.filter((slot) => compareSlots(slot, key) !== 0);

  function createOption(
    dish: RecipeDish,
    cookKey: SlotKey | null,
    availableServings: number,
  ): ReheatOption[] {
    const slot = fillSlot(getSlot(slots, key), dish);
    if (availableServings <= 0 || findSlotViolation(slot, context)) return [];
    const meal = findPlannedMeal(mergeSlots(slots, [slot]), key, context);
    if (meal?.cookedServings !== 0) return [];
    const isSufficient = availableServings >= meal.servings * (1 - LEFTOVER_TOLERANCE);
    return [{ dish, meal, cookKey, availableServings, isSufficient }];
  }

  const leftoverOptions = [...context.pantry]
    .sort((first, second) => getPotAge(second.addedDate, first.addedDate))
    .flatMap((item) => {
      if (!item.leftover || key.date < item.addedDate || !isUsableOn(item, key.date)) return [];
      const { servings, ...ids } = item.leftover;
      const plannedServings = sumBy(
        listLeftoverMeals(item, otherSlots, context),
        (meal) => meal.servings,
      );
      return createOption(
        { kind: 'recipe', ...ids, isManual: false, leftoverId: item.id },
        null,
        servings - plannedServings,
      );
    });
  const potOptions = listPots(otherSlots, context)
    .reverse()
    .flatMap(([cookSlot]) => {
      const isInReach =
        !isPotCooked(cookSlot, context) &&
        compareSlots(cookSlot, key) < 0 &&
        getPotAge(cookSlot.date, key.date) <= MAX_POT_AGE_DAYS;
      const course =
        isInReach &&
        isMainMeal(cookSlot.meal) &&
        isMainMeal(key.meal) &&
        findCourse(cookSlot, context);
      if (!course) return [];
      return createOption(
        { ...createRecipeDish(course, false), isReheated: true },
        cookSlot,
        Infinity,
      );
    });
  return [...leftoverOptions, ...potOptions];
}
