import { CodedError } from '../../platform/api/errors';
import {
  addDays,
  countDaysBetween,
  getWeekStart,
  type LocalDate,
} from '../../platform/common/dates';
import type { AvoidMatcher } from '../household/avoidMatcher';
import type { Recipe } from '../recipes/recipe';
import {
  findLeftoverPair,
  getActiveReplacement,
  getSlot,
  type Dish,
  type PlanSlot,
  type SlotKey,
} from './slots';

// Each edit returns the slots that it changes.

export function assertNotAvoided(recipe: Recipe, avoidMatcher: AvoidMatcher): void {
  const ingredient = avoidMatcher.findAvoidedIngredient(recipe);
  if (ingredient)
    throw new CodedError(
      'recipe_avoided',
      `recipe ${recipe.id} has avoided ingredient "${ingredient.line}"`,
    );
}

/** Puts `recipe` at `key`, and at its unlocked lunch of leftovers. Throws if it is avoided. */
export function assignRecipe(
  slots: readonly PlanSlot[],
  key: SlotKey,
  recipe: Recipe,
  avoidMatcher: AvoidMatcher,
): PlanSlot[] {
  assertNotAvoided(recipe, avoidMatcher);
  const slot = getSlot(slots, key);
  const leftoverSlot = key.meal === 'dinner' ? findLeftoverPair(slots, slot) : null;
  const dish: Dish = { kind: 'recipe', recipeId: recipe.id, isManual: true };
  return [slot, ...(leftoverSlot && !leftoverSlot.isLocked ? [leftoverSlot] : [])].map(
    (target) => ({ ...target, dish, replacement: null }),
  );
}

export function skipSlot(slots: readonly PlanSlot[], key: SlotKey): PlanSlot[] {
  return [
    { ...getSlot(slots, key), dish: { kind: 'skipped' }, replacement: null, isLocked: false },
  ];
}

/** Exchanges the contents of two slots. */
export function moveSlot(slots: readonly PlanSlot[], source: SlotKey, target: SlotKey): PlanSlot[] {
  return [
    { ...getSlot(slots, source), date: target.date, meal: target.meal },
    { ...getSlot(slots, target), date: source.date, meal: source.meal },
  ];
}

/** Makes each automatic replacement the slot's own dish, which ends its notice. */
export function acceptReplacements(slots: readonly PlanSlot[]): PlanSlot[] {
  return slots.flatMap((slot) => {
    const replacement = getActiveReplacement(slot);
    if (!replacement) return [];
    const { recipeId } = replacement;
    const dish: Dish = recipeId
      ? { kind: 'recipe', recipeId, isManual: false }
      : { kind: 'empty', reason: 'avoidList' };
    return { ...slot, dish, replacement: null };
  });
}

/** Copies the recipes of one week's `slots` to the same weekdays of the week at `weekStart`. */
export function copyWeek(slots: readonly PlanSlot[], weekStart: LocalDate): PlanSlot[] {
  return slots
    .filter(({ dish }) => dish.kind === 'recipe')
    .map((slot) => ({
      ...(acceptReplacements([slot])[0] ?? slot),
      date: addDays(weekStart, countDaysBetween(getWeekStart(slot.date), slot.date)),
      servings: null,
      isLocked: false,
    }));
}
