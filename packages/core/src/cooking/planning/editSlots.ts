import { getWeekdayIndex } from '../../diary/targets/weekdayPlan';
import { CodedError } from '../../platform/api/errors';
import { addDays, type LocalDate } from '../../platform/common/dates';
import { findSlotViolation, type Course, type PlanContext } from './planContext';
import { findPot, listDependentSlots } from './pots';
import {
  formatSlotKey,
  getActiveReplacement,
  getSlot,
  type Dish,
  type PlanSlot,
  type RecipeDish,
  type SlotKey,
} from './slots';

// Each edit returns the slots that it changes.

export function createRecipeDish({ recipe, side }: Course, isManual: boolean): RecipeDish {
  return { kind: 'recipe', recipeId: recipe.id, isManual, ...(side && { sideRecipeId: side.id }) };
}

export function fillSlot(slot: PlanSlot, dish: Dish): PlanSlot {
  return { ...slot, dish, replacement: null };
}

function assertNotAvoided(slot: PlanSlot, context: PlanContext): void {
  const violation = findSlotViolation(slot, context);
  if (violation?.kind === 'avoided')
    throw new CodedError(
      'recipe_avoided',
      `dish of slot ${formatSlotKey(slot)} has avoided ingredient "${violation.ingredientName?.en}"`,
    );
}

/** Puts `dish` at `key`, and a cooked recipe also in the slots that reheat it. Throws if it is avoided. */
export function assignDish(
  slots: readonly PlanSlot[],
  key: SlotKey,
  dish: Dish,
  context: PlanContext,
): PlanSlot[] {
  const slot = fillSlot(getSlot(slots, key), dish);
  assertNotAvoided(slot, context);
  if (dish.kind !== 'recipe' || dish.isReheated || dish.leftoverId) return [slot];
  const reheatedSlots = listDependentSlots(slots, key, context)
    .map((dependentSlot) => fillSlot(dependentSlot, { ...dish, isReheated: true }))
    .filter((reheatedSlot) => !findSlotViolation(reheatedSlot, context));
  return [slot, ...reheatedSlots];
}

/** Sets or removes the side of the whole pot that `key` eats from. Throws if it is avoided. */
export function assignSide(
  slots: readonly PlanSlot[],
  key: SlotKey,
  sideRecipeId: string | null,
  context: PlanContext,
): PlanSlot[] {
  return findPot(slots, key, context)
    .map(acceptReplacement)
    .flatMap((slot) => {
      if (slot.dish.kind !== 'recipe') return [];
      const changedSlot = fillSlot(slot, { ...slot.dish, sideRecipeId, isManual: true });
      assertNotAvoided(changedSlot, context);
      return changedSlot;
    });
}

export function skipSlot(slots: readonly PlanSlot[], key: SlotKey): PlanSlot[] {
  return [{ ...fillSlot(getSlot(slots, key), { kind: 'skipped' }), isLocked: false }];
}

/** Exchanges the contents of two slots. Throws if an eater of either avoids their new dish. */
export function moveSlot(
  slots: readonly PlanSlot[],
  source: SlotKey,
  target: SlotKey,
  context: PlanContext,
): PlanSlot[] {
  const movedSlots = [
    { ...getSlot(slots, source), date: target.date, meal: target.meal },
    { ...getSlot(slots, target), date: source.date, meal: source.meal },
  ];
  for (const slot of movedSlots) assertNotAvoided(slot, context);
  return movedSlots;
}

function acceptReplacement(slot: PlanSlot): PlanSlot {
  const replacement = getActiveReplacement(slot);
  if (!replacement) return slot;
  const { recipeId, originalRecipeId, sideRecipeId = null } = replacement;
  if (!recipeId) return fillSlot(slot, { kind: 'empty', reason: 'avoidList' });
  return fillSlot(slot, {
    ...(slot.dish.kind === 'recipe' && slot.dish),
    ...(recipeId !== originalRecipeId && { leftoverId: null }),
    kind: 'recipe',
    recipeId,
    sideRecipeId,
    isManual: false,
  });
}

/** Makes each automatic replacement the slot's own dish, which ends its notice. */
export function acceptReplacements(slots: readonly PlanSlot[]): PlanSlot[] {
  return slots.filter(getActiveReplacement).map(acceptReplacement);
}

/** Copies the dishes, notes and edited servings of one week's `slots` to the week at `weekStart`. */
export function copyWeek(slots: readonly PlanSlot[], weekStart: LocalDate): PlanSlot[] {
  return slots
    .filter(({ dish }) => dish.kind !== 'empty' && dish.kind !== 'skipped')
    .map(acceptReplacement)
    .map(({ dish, ...slot }) => ({
      ...slot,
      dish: dish.kind === 'recipe' && dish.leftoverId ? { ...dish, leftoverId: null } : dish,
      date: addDays(weekStart, getWeekdayIndex(slot.date)),
      isLocked: false,
    }));
}
