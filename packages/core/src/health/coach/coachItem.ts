import { z } from 'zod';
import { mealSchema } from '../../diary/entries/meals';
import { localDateSchema } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { workoutIdSchema } from '../workouts/activity';

export const COACH_KINDS = ['move', 'food', 'habit'] as const;
export type CoachKind = (typeof COACH_KINDS)[number];
export const MAX_COACH_ITEM_COUNT = 10;

const TASK_CODES = [
  'custom',
  'workout',
  'walk',
  'plannedMeal',
  'addProtein',
  'addFiber',
  'fullMeal',
  'swapSweets',
  'addVegetables',
  'addFruit',
  'logMeals',
  'drinkWater',
  'earlyBedtime',
  'reviewDay',
  'weighIn',
  'movementBreaks',
  'planMeals',
] as const;
const REASON_CODES = [
  'custom',
  'lowRecovery',
  'usualRecovery',
  'highRecovery',
  'highFatigue',
  'activeToday',
  'weeklyMinutes',
  'noActivity',
  'planned',
  'plannedProtein',
  'proteinGap',
  'fiberGap',
  'kcalGap',
  'sugarGap',
  'waterGap',
  'produceBenefit',
  'noDiary',
  'shortSleep',
  'waterTarget',
  'reviewBenefit',
  'weighInBenefit',
  'breakBenefit',
  'noPlannedMeals',
] as const;

/** The app translates a message's `code` with these values; code `custom` shows `text` alone. */
const messageValues = {
  text: localizedNameSchema.optional(),
  meal: mealSchema.optional(),
  value: z.number().min(0).max(1e9).optional(),
  target: z.number().min(0).max(1e9).optional(),
};

const coachActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('workout'), workoutId: workoutIdSchema }),
  z.object({ type: z.literal('walk'), minutes: z.int().min(1).max(240) }),
  z.object({ type: z.literal('addFood'), meal: mealSchema.optional() }),
  z.object({
    type: z.enum(['workouts', 'diary', 'plan', 'review', 'logWeight', 'reminders', 'sleep']),
  }),
]);
export type CoachAction = z.infer<typeof coachActionSchema>;

export const coachSuggestionSchema = z.object({
  kind: z.enum(COACH_KINDS),
  task: z.object({ code: z.enum(TASK_CODES), ...messageValues }),
  reason: z.object({ code: z.enum(REASON_CODES), ...messageValues }),
  action: coachActionSchema,
});
export type CoachSuggestion = z.infer<typeof coachSuggestionSchema>;

/** One record per item, so that items checked on different devices all stay checked. */
export const coachItemSchema = z.object({
  date: localDateSchema,
  /** The kind and the index within it, such as `food:1`; unique for a date. */
  slot: z.string().regex(/^(move|food|habit):\d$/),
  suggestion: coachSuggestionSchema,
  done: z.boolean(),
});
export type CoachItem = z.infer<typeof coachItemSchema>;

/** Gives each suggestion the first slot of its kind that `keptItems` do not occupy. */
export function createCoachItems(
  date: string,
  suggestions: readonly CoachSuggestion[],
  keptItems: readonly CoachItem[] = [],
): CoachItem[] {
  const usedSlots = new Set(keptItems.map(({ slot }) => slot));
  return suggestions.map((suggestion) => {
    let index = 0;
    while (usedSlots.has(`${suggestion.kind}:${index}`)) index += 1;
    const slot = `${suggestion.kind}:${index}`;
    usedSlots.add(slot);
    return { date, slot, suggestion, done: false };
  });
}

/** Orders items as movement, food, habits. */
export function compareCoachItems(first: CoachItem, second: CoachItem): number {
  return (
    COACH_KINDS.indexOf(first.suggestion.kind) - COACH_KINDS.indexOf(second.suggestion.kind) ||
    (first.slot < second.slot ? -1 : 1)
  );
}
