import { z } from 'zod';
import { mealSchema } from '../../diary/entries/meals';
import { addDays, localDateSchema, type LocalDate } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { RECIPE_SERVINGS_RANGE, recipeIdSchema } from '../recipes/recipe';

export const WEEK_DAY_COUNT = 7;
export const WEEK_STATUSES = ['draft', 'active', 'archived'] as const;
export type WeekStatus = (typeof WEEK_STATUSES)[number];

const emptyReasonSchema = z.enum(['avoidList', 'cookingTime', 'noRecipes']);
export type EmptyReason = z.infer<typeof emptyReasonSchema>;

const dishSchema = z.discriminatedUnion('kind', [
  /** `isManual` marks a recipe that a member chose; it may have unidentified ingredients. */
  z.object({ kind: z.literal('recipe'), recipeId: recipeIdSchema, isManual: z.boolean() }),
  z.object({ kind: z.literal('skipped') }),
  /** `reason` is set when generation found no valid recipe. */
  z.object({ kind: z.literal('empty'), reason: emptyReasonSchema.nullable() }),
]);
export type Dish = z.infer<typeof dishSchema>;

const violationSchema = z.object({
  kind: z.enum(['avoided', 'unidentified', 'removed']),
  recipeName: localizedNameSchema.nullable(),
  ingredientName: localizedNameSchema.nullable(),
});
export type Violation = z.infer<typeof violationSchema>;

const replacementSchema = z.object({
  originalRecipeId: recipeIdSchema,
  /** Null when no valid recipe exists. */
  recipeId: recipeIdSchema.nullable(),
  violation: violationSchema,
});
export type Replacement = z.infer<typeof replacementSchema>;

export const planSlotSchema = z.object({
  date: localDateSchema,
  meal: mealSchema,
  dish: dishSchema,
  /**
   * An automatic repair. It is a separate sync field that applies only while `dish` holds
   * `originalRecipeId`, so it never overwrites a member's concurrent edit.
   */
  replacement: replacementSchema.nullable(),
  /** Null follows the household size. */
  servings: z.int().min(RECIPE_SERVINGS_RANGE.min).max(RECIPE_SERVINGS_RANGE.max).nullable(),
  isLocked: z.boolean(),
});
export type PlanSlot = z.infer<typeof planSlotSchema>;
export type SlotKey = Pick<PlanSlot, 'date' | 'meal'>;

export function formatSlotKey({ date, meal }: SlotKey): string {
  return `${date}:${meal}`;
}

export function createEmptySlot({ date, meal }: SlotKey): PlanSlot {
  const dish = { kind: 'empty', reason: null } as const;
  return { date, meal, dish, replacement: null, servings: null, isLocked: false };
}

/** False for a slot that was never planned, or was cleared. */
export function isSlotUsed({ dish }: PlanSlot): boolean {
  return dish.kind !== 'empty' || dish.reason !== null;
}

/** Returns the stored slot at `key`, or an empty one. */
export function getSlot(slots: readonly PlanSlot[], key: SlotKey): PlanSlot {
  return (
    slots.find(({ date, meal }) => date === key.date && meal === key.meal) ?? createEmptySlot(key)
  );
}

/** Returns `slots` with each of `changedSlots` inserted or substituted. */
export function mergeSlots(
  slots: readonly PlanSlot[],
  changedSlots: readonly PlanSlot[],
): PlanSlot[] {
  return [
    ...new Map([...slots, ...changedSlots].map((slot) => [formatSlotKey(slot), slot])).values(),
  ];
}

export function getActiveReplacement({ dish, replacement }: PlanSlot): Replacement | null {
  return dish.kind === 'recipe' && replacement?.originalRecipeId === dish.recipeId
    ? replacement
    : null;
}

/** Returns the id of the recipe that the household eats in `slot`. */
export function getSlotRecipeId(slot: PlanSlot): string | null {
  if (slot.dish.kind !== 'recipe') return null;
  return (getActiveReplacement(slot) ?? slot.dish).recipeId;
}

/** A lunch that repeats the previous day's dinner is its leftovers. Returns the other slot. */
export function findLeftoverPair(slots: readonly PlanSlot[], slot: PlanSlot): PlanSlot | null {
  const recipeId = getSlotRecipeId(slot);
  if (recipeId === null || (slot.meal !== 'lunch' && slot.meal !== 'dinner')) return null;
  const otherSlot = getSlot(
    slots,
    slot.meal === 'dinner'
      ? { date: addDays(slot.date, 1), meal: 'lunch' }
      : { date: addDays(slot.date, -1), meal: 'dinner' },
  );
  return getSlotRecipeId(otherSlot) === recipeId ? otherSlot : null;
}

export function getWeekEnd(weekStart: LocalDate): LocalDate {
  return addDays(weekStart, WEEK_DAY_COUNT - 1);
}

/** A week that has ended is archived; one that was filled without generation is active. */
export function getWeekStatus(
  weekStart: LocalDate,
  storedStatus: WeekStatus | undefined,
  today: LocalDate,
): WeekStatus {
  return getWeekEnd(weekStart) < today ? 'archived' : (storedStatus ?? 'active');
}
