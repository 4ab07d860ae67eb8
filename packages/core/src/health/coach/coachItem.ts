import { z } from 'zod';
import { mealSchema } from '../../diary/entries/meals';
import { localDateSchema, localTimeSchema, type LocalDate } from '../../platform/common/dates';
import { localizedNameSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { ACTIVITY_TYPES, workoutIdSchema } from '../workouts/activity';

export const COACH_KINDS = ['move', 'food', 'habit'] as const;
export type CoachKind = (typeof COACH_KINDS)[number];
export const COACH_NUTRIENTS = ['protein', 'kcal', 'fiber', 'sugar'] as const;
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
  'plannedSession',
  'trainingCarbs',
  'trainingFluid',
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
  'poorNight',
  'largerPortion',
  'allowance',
  'noAllowance',
  'carbsGuideline',
  'fluidGuideline',
  'requested',
  'logged',
  'checked',
] as const;

/** The app translates a message's `code` with these values; code `custom` shows `text` alone. */
const messageValues = {
  text: localizedNameSchema.optional(),
  meal: mealSchema.optional(),
  activityType: z.enum(ACTIVITY_TYPES).optional(),
  time: localTimeSchema.optional(),
  value: z.number().min(0).max(1e9).optional(),
  target: z.number().min(0).max(1e9).optional(),
};

export const walkMinutesSchema = z.int().min(1).max(240);
export const waterMlSchema = z.int().min(100).max(5000);

const coachActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('workout'), workoutId: workoutIdSchema }),
  z.object({ type: z.literal('walk'), minutes: walkMinutesSchema }),
  z.object({
    type: z.literal('addFood'),
    meal: mealSchema.optional(),
    nutrient: z.enum(COACH_NUTRIENTS).optional(),
  }),
  /** Without `ml`, the amount is the day's target. */
  z.object({ type: z.literal('water'), ml: waterMlSchema.optional() }),
  z.object({
    type: z.enum([
      'workouts',
      'diary',
      'plan',
      'review',
      'logWeight',
      'reminders',
      'sleep',
      'training',
      'none',
    ]),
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

export type UnexplainedSuggestion = Omit<CoachSuggestion, 'reason'>;

/** A check mark if `done`, otherwise an item of a plan that the user requested. */
export const coachRecordSchema = z.object({
  date: localDateSchema,
  /** Unique for a date: the task key of a check mark, or a kind and an index, such as `food:1`. */
  slot: createTextSchema(300),
  suggestion: coachSuggestionSchema.extend({
    /** A reason can quote a score, so parsing replaces any reason with the empty one. */
    reason: z.object({ code: z.literal('custom').catch('custom') }),
  }),
  done: z.boolean(),
});
export type CoachRecord = z.infer<typeof coachRecordSchema>;

/** Equal for the suggestions of one task, whatever their amounts are. */
export function getTaskKey({ task }: UnexplainedSuggestion): string {
  return [task.code, task.meal ?? '', task.text?.en ?? ''].join(':');
}

/** Replaces each reason, which can quote a score. */
export function redactReasons(suggestions: readonly CoachSuggestion[]): CoachSuggestion[] {
  return suggestions.map(({ kind, task, action }) => ({
    kind,
    task,
    action,
    reason: { code: 'requested' },
  }));
}

/** Drops the reason, and each amount that can derive from imported health data. */
function createStoredSuggestion({
  kind,
  task: { code, text, meal, value },
  action,
}: UnexplainedSuggestion): CoachRecord['suggestion'] {
  const hasFixedValue = code === 'workout' || code === 'walk';
  return {
    kind,
    action,
    task: { code, text, meal, value: hasFixedValue ? value : undefined },
    reason: { code: 'custom' },
  };
}

/** Its slot differs from those of requested items, so no plan from another device replaces it. */
export function createCheckMark(date: LocalDate, suggestion: UnexplainedSuggestion): CoachRecord {
  const slot = getTaskKey(suggestion);
  return { date, slot, suggestion: createStoredSuggestion(suggestion), done: true };
}

/** Gives each suggestion the first slot of its kind that `keptRecords` do not occupy. */
export function createRequestedRecords(
  date: LocalDate,
  suggestions: readonly UnexplainedSuggestion[],
  keptRecords: readonly CoachRecord[] = [],
): CoachRecord[] {
  const usedSlots = new Set(keptRecords.map(({ slot }) => slot));
  return suggestions.map((suggestion) => {
    let index = 0;
    while (usedSlots.has(`${suggestion.kind}:${index}`)) index += 1;
    const slot = `${suggestion.kind}:${index}`;
    usedSlots.add(slot);
    return { date, slot, suggestion: createStoredSuggestion(suggestion), done: false };
  });
}
