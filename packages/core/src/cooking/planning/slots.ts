import { z } from 'zod';
import { MEALS, mealSchema } from '../../diary/entries/meals';
import { addDays, localDateSchema, type LocalDate } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { RECIPE_SERVINGS_RANGE, recipeIdSchema } from '../recipes/recipe';
import { recipeCopySchema } from './recipeCopy';

export const WEEK_DAY_COUNT = 7;
export const MAX_NOTE_LENGTH = 120;
export const WEEK_STATUSES = ['draft', 'active', 'archived'] as const;
export type WeekStatus = (typeof WEEK_STATUSES)[number];

const emptyReasonSchema = z.enum(['avoidList', 'cookingTime', 'noRecipes']);
export type EmptyReason = z.infer<typeof emptyReasonSchema>;

const dishSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('recipe'),
    recipeId: recipeIdSchema,
    /** A member chose the recipe; it may have unidentified ingredients. */
    isManual: z.boolean(),
    sideRecipeId: recipeIdSchema.nullish(),
    /** Eaten from an earlier pot if there is one. Unset, a lunch reheats the last day's dinner. */
    isReheated: z.boolean().nullish(),
    /** The pantry item that is eaten. */
    leftoverId: z.uuid().nullish(),
  }),
  z.object({ kind: z.literal('copy'), copy: recipeCopySchema }),
  z.object({ kind: z.literal('note'), text: createTextSchema(MAX_NOTE_LENGTH) }),
  z.object({ kind: z.literal('skipped') }),
  /** `reason` is set when generation found no valid recipe. */
  z.object({ kind: z.literal('empty'), reason: emptyReasonSchema.nullable() }),
]);
export type Dish = z.infer<typeof dishSchema>;
export type RecipeDish = Extract<Dish, { kind: 'recipe' }>;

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
  sideRecipeId: recipeIdSchema.nullish(),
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
  /** Null follows the eaters' portions. */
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

/** Orders by date, then by meal. */
export function compareSlots(first: SlotKey, second: SlotKey): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return MEALS.indexOf(first.meal) - MEALS.indexOf(second.meal);
}

/** Returns the id of the recipe or copy in `dish`. */
export function getDishId(dish: Dish): string | null {
  if (dish.kind === 'copy') return dish.copy.id;
  return dish.kind === 'recipe' ? dish.recipeId : null;
}

export function getActiveReplacement({ dish, replacement }: PlanSlot): Replacement | null {
  return replacement?.originalRecipeId === getDishId(dish) ? replacement : null;
}

/** Returns the id of the recipe or copy that the household eats in `slot`. */
export function getSlotRecipeId(slot: PlanSlot): string | null {
  const replacement = getActiveReplacement(slot);
  return replacement ? replacement.recipeId : getDishId(slot.dish);
}

export function getSlotSideId(slot: PlanSlot): string | null {
  const source = getActiveReplacement(slot) ?? (slot.dish.kind === 'recipe' ? slot.dish : null);
  return source?.sideRecipeId ?? null;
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
