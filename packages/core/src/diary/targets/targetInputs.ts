import { z } from 'zod';
import { profileSchema } from '../../account/profile/profile';
import { instantSchema, localDateSchema } from '../../platform/common/dates';
import { TARGET_KEYS, targetsSchema, targetValueSchema, weightGoalSchema } from './targets';
import { weekdayPlanSchema } from './weekdayPlan';

/** The fractions of the extra activity that a day's target may include. */
export const ACTIVITY_SHARES = [0, 0.5, 1] as const;

export const bodyProfileSchema = profileSchema.pick({
  sex: true,
  birthYear: true,
  heightCm: true,
  weightKg: true,
  activity: true,
  goal: true,
});

const targetInputsSchema = bodyProfileSchema.extend({
  weightGoal: weightGoalSchema.nullable(),
  paceKgPerWeek: z.number().min(0.05).max(4).nullable(),
  isProteinByGoalWeight: z.boolean(),
  weekdayPlan: weekdayPlanSchema,
  activityShare: z.literal(ACTIVITY_SHARES),
});
export type TargetInputs = z.infer<typeof targetInputsSchema>;

export const DEFAULT_TARGET_OPTIONS = {
  weightGoal: null,
  paceKgPerWeek: null,
  isProteinByGoalWeight: false,
  weekdayPlan: { higherDayIndexes: [], extraKcal: 200 },
  activityShare: 0,
} satisfies Partial<TargetInputs>;

/**
 * One edit of the inputs, in force from `date`. It holds only the edited values and is never
 * updated, so concurrent edits of different inputs all apply.
 */
export const targetChangeSchema = z.object({
  date: localDateSchema,
  /** Orders the changes, because `date` depends on the device's time zone. */
  createdAt: instantSchema,
  inputs: targetInputsSchema.partial(),
  /** The user's own targets; null removes one. */
  overrides: z.partialRecord(z.enum(TARGET_KEYS), targetValueSchema.nullable()),
});
export type TargetChange = z.infer<typeof targetChangeSchema>;
export type TargetEdit = Partial<Pick<TargetChange, 'inputs' | 'overrides'>>;

/** Figures stored by release 1.0.0. They apply to the dates before the first `TargetChange`. */
export const targetSnapshotSchema = z.object({
  date: localDateSchema,
  targets: z.object({
    values: targetsSchema,
    overrides: z.partialRecord(z.enum(TARGET_KEYS), targetValueSchema),
  }),
});
export type TargetSnapshot = z.infer<typeof targetSnapshotSchema>;
