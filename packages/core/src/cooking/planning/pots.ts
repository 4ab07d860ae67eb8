import type { LocalDate } from '../../platform/common/dates';
import { isUsableOn } from '../pantry/pantryItems';
import type { PlanInputs } from './planContext';
import { getServedMealKey } from './servedMeal';
import {
  compareSlots,
  getSlot,
  getSlotRecipeId,
  getSlotSideId,
  mergeSlots,
  type PlanSlot,
  type SlotKey,
} from './slots';

/** A cooked dish is eaten at most this many days after it was cooked. */
export const MAX_POT_AGE_DAYS = 3;
const DAY_MS = 86_400_000;

/** The slot in which a dish is cooked, then those that reheat it. */
export type Pot = [PlanSlot, ...PlanSlot[]];

/** Avoids moment, because Swap regroups three weeks of slots for each alternative. */
export function getPotAge(cookDate: LocalDate, date: LocalDate): number {
  return (Date.parse(date) - Date.parse(cookDate)) / DAY_MS;
}

function isReheatedFrom({ date, meal, dish }: PlanSlot, cookSlot: PlanSlot): boolean {
  if (dish.kind !== 'recipe') return false;
  const age = getPotAge(cookSlot.date, date);
  const isLunchAfterDinner = age === 1 && meal === 'lunch' && cookSlot.meal === 'dinner';
  return (dish.isReheated ?? isLunchAfterDinner) && age <= MAX_POT_AGE_DAYS;
}

/** True when the rest of a served pot was given a use-by date before `date`. */
function isRestExpired(
  cookSlot: PlanSlot,
  id: string,
  date: LocalDate,
  { pantry }: PlanInputs,
): boolean {
  const originKey = getServedMealKey({ ...cookSlot, recipe: { id } });
  return pantry.some((item) => item.originKey === originKey && !isUsableOn(item, date));
}

/** A leftover that has left the pantry counts as eaten up to today, and as discarded after it. */
function isEatenFromPantry(slot: PlanSlot, { pantry, today }: PlanInputs): boolean {
  const { dish, date } = slot;
  if (dish.kind !== 'recipe' || !dish.leftoverId || getSlotRecipeId(slot) !== dish.recipeId)
    return false;
  const item = pantry.find(({ id }) => id === dish.leftoverId);
  return item ? isUsableOn(item, date) : date <= today;
}

/**
 * Groups a week's `slots` and the adjacent ones into pots, without those eaten from the pantry.
 * Pots are derived, so a reheated slot whose pot was moved, skipped or swapped is cooked instead.
 */
export function listPots(slots: readonly PlanSlot[], inputs: PlanInputs): Pot[] {
  const pots: Pot[] = [];
  const latestPotsByCourse = new Map<string, Pot>();
  for (const slot of mergeSlots(inputs.adjacentSlots, slots).sort(compareSlots)) {
    const recipeId = getSlotRecipeId(slot);
    if (recipeId === null || isEatenFromPantry(slot, inputs)) continue;
    const courseKey = `${recipeId}:${getSlotSideId(slot)}`;
    const latestPot = latestPotsByCourse.get(courseKey);
    if (
      latestPot &&
      isReheatedFrom(slot, latestPot[0]) &&
      !isRestExpired(latestPot[0], recipeId, slot.date, inputs)
    ) {
      latestPot.push(slot);
    } else {
      const pot: Pot = [slot];
      pots.push(pot);
      latestPotsByCourse.set(courseKey, pot);
    }
  }
  return pots;
}

/** True once the pot that starts at `cookSlot` was served or its day has passed. */
export function isPotCooked(cookSlot: PlanSlot, { servedMeals, today }: PlanInputs): boolean {
  return (
    cookSlot.date < today ||
    servedMeals.some(
      (served) =>
        compareSlots(served, cookSlot) === 0 && served.recipe.id === getSlotRecipeId(cookSlot),
    )
  );
}

export function findPot(slots: readonly PlanSlot[], key: SlotKey, inputs: PlanInputs): Pot {
  const pot = listPots(slots, inputs).find((potSlots) =>
    potSlots.some((slot) => compareSlots(slot, key) === 0),
  );
  return pot ?? [getSlot(slots, key)];
}

/** Lists the unlocked slots that reheat what is cooked at `key`, and so follow its swap. */
export function listDependentSlots(
  slots: readonly PlanSlot[],
  key: SlotKey,
  inputs: PlanInputs,
): PlanSlot[] {
  const [cookSlot, ...reheatedSlots] = findPot(slots, key, inputs);
  return compareSlots(cookSlot, key) === 0 ? reheatedSlots.filter(({ isLocked }) => !isLocked) : [];
}
