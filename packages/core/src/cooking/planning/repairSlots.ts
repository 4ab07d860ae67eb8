import { validate as isUuid } from 'uuid';
import { rankCourses } from './alternatives';
import { findSlotViolation, type PlanContext } from './planContext';
import { findPot } from './pots';
import {
  compareSlots,
  getActiveReplacement,
  getDishId,
  getSlot,
  getSlotRecipeId,
  getSlotSideId,
  mergeSlots,
  type PlanSlot,
  type Replacement,
} from './slots';

/** A bundled recipe of a newer app version cannot be judged here. */
function hasUnknownBundledRecipe(slot: PlanSlot, { recipesById }: PlanContext): boolean {
  return [getSlotRecipeId(slot), getSlotSideId(slot)].some(
    (id) => id !== null && !recipesById.has(id) && !isUuid(id),
  );
}

/** Prefers the replacement of an earlier meal of `pot`, then the main dish without its side. */
function chooseReplacement(
  slot: PlanSlot,
  cause: Pick<Replacement, 'originalRecipeId' | 'violation'>,
  pot: readonly PlanSlot[],
  slots: readonly PlanSlot[],
  context: PlanContext,
): Replacement {
  const earlierCourses = pot
    .filter((other) => compareSlots(other, slot) < 0)
    .map((other) => getSlot([...slots, ...context.adjacentSlots], other))
    .map((other) => ({ recipeId: getSlotRecipeId(other), sideRecipeId: getSlotSideId(other) }));
  const replacement = [...earlierCourses, { recipeId: cause.originalRecipeId, sideRecipeId: null }]
    .map((ids) => ({ ...cause, ...ids }))
    .find(
      (option) => option.recipeId && !findSlotViolation({ ...slot, replacement: option }, context),
    );
  if (replacement) return replacement;

  const laterSlots = pot.filter((other) => compareSlots(other, slot) > 0);
  const course =
    rankCourses(
      slots,
      { keys: [slot, ...laterSlots], isPot: laterSlots.length > 0 },
      1,
      context,
    )[0] ?? rankCourses(slots, { keys: [slot], isPot: false }, 1, context)[0];
  return { ...cause, recipeId: course?.recipe.id ?? null, sideRecipeId: course?.side?.id ?? null };
}

/**
 * Returns the slots to store so that none holds a removed recipe or one that its eaters avoid.
 *
 * A recipe that exists again always returns to its slot. One that is no longer avoided returns only
 * with `canRestoreAvoided`: devices with different catalog versions would otherwise undo each
 * other's repairs without end.
 */
export function repairSlots(
  slots: readonly PlanSlot[],
  context: PlanContext,
  canRestoreAvoided = false,
): PlanSlot[] {
  const removeReplacement = (slot: PlanSlot): PlanSlot => ({ ...slot, replacement: null });
  const changedSlots: PlanSlot[] = [];
  for (const slot of [...slots].sort(compareSlots)) {
    const originalSlot = removeReplacement(slot);
    const originalRecipeId = getDishId(slot.dish);
    if (originalRecipeId === null) continue;
    const violation = findSlotViolation(originalSlot, context);
    const replacement = getActiveReplacement(slot);
    const currentViolation = replacement ? findSlotViolation(slot, context) : violation;
    if (
      currentViolation?.kind !== 'avoided' &&
      [slot, originalSlot].some((version) => hasUnknownBundledRecipe(version, context))
    )
      continue;
    if (!violation) {
      if (
        replacement &&
        (canRestoreAvoided || currentViolation || replacement.violation.kind === 'removed')
      )
        changedSlots.push(originalSlot);
    } else if (currentViolation || replacement?.recipeId === null) {
      const pot = findPot(slots.map(removeReplacement), slot, {
        ...context,
        adjacentSlots: context.adjacentSlots.map(removeReplacement),
      });
      const chosen = chooseReplacement(
        slot,
        { originalRecipeId, violation },
        pot,
        mergeSlots(slots, changedSlots),
        context,
      );
      if (currentViolation || chosen.recipeId !== null)
        changedSlots.push({ ...slot, replacement: chosen });
    }
  }
  return changedSlots;
}
