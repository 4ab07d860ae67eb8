import { validate as isUuid } from 'uuid';
import { rankRecipes } from './alternatives';
import { buildCandidatePool, type CandidatePool } from './candidates';
import { findViolation, type PlanContext } from './planContext';
import {
  findLeftoverPair,
  getActiveReplacement,
  getSlot,
  getSlotRecipeId,
  mergeSlots,
  type PlanSlot,
} from './slots';

/**
 * Returns the slots to store so that none holds a removed or avoided recipe.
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
  const { recipesById, avoidMatcher } = context;
  const isValidRecipe = (recipeId: string | null): boolean =>
    recipeId !== null && !findViolation(recipesById.get(recipeId), false, avoidMatcher);
  /** A bundled recipe of a newer app version cannot be judged here. */
  const isUnknownBundledRecipe = (recipeId: string | null): boolean =>
    recipeId !== null && !recipesById.has(recipeId) && !isUuid(recipeId);
  const changedSlots: PlanSlot[] = [];
  let pool: CandidatePool | undefined;

  function chooseRecipeId(slot: PlanSlot): string | null {
    const currentSlots = mergeSlots(slots, changedSlots);
    const dinnerSlot = slot.meal === 'lunch' ? findLeftoverPair(slots, slot) : null;
    const dinnerRecipeId = dinnerSlot && getSlotRecipeId(getSlot(currentSlots, dinnerSlot));
    if (isValidRecipe(dinnerRecipeId)) return dinnerRecipeId;
    pool ??= buildCandidatePool(context);
    return rankRecipes(currentSlots, slot, pool, context)[0]?.id ?? null;
  }

  for (const slot of [...slots].sort(
    (first, second) => Date.parse(first.date) - Date.parse(second.date),
  )) {
    const { dish } = slot;
    if (
      dish.kind !== 'recipe' ||
      [dish.recipeId, getSlotRecipeId(slot)].some(isUnknownBundledRecipe)
    )
      continue;
    const violation = findViolation(recipesById.get(dish.recipeId), dish.isManual, avoidMatcher);
    const replacement = getActiveReplacement(slot);
    const isRepaired = replacement !== null && isValidRecipe(replacement.recipeId);
    if (!violation) {
      const isReplacementInvalid = !isRepaired && Boolean(replacement?.recipeId);
      if (
        replacement &&
        (canRestoreAvoided || isReplacementInvalid || replacement.violation.kind === 'removed')
      )
        changedSlots.push({ ...slot, replacement: null });
    } else if (!isRepaired) {
      const recipeId = chooseRecipeId(slot);
      if (replacement?.recipeId !== recipeId)
        changedSlots.push({
          ...slot,
          replacement: { originalRecipeId: dish.recipeId, recipeId, violation },
        });
    }
  }
  return changedSlots;
}
