import { z } from 'zod';
import { mealSchema } from '../../diary/entries/meals';
import { localTimeSchema } from '../../platform/common/dates';
import { createTextSchema } from '../../platform/common/text';

export const REMINDER_KINDS = ['meal', 'water', 'workout', 'weighIn', 'custom'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** ISO 8601 weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const reminderTextSchema = createTextSchema(100, 0);

export const reminderSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  /** Used when `kind` is `meal`. */
  meal: mealSchema,
  /** Used when `kind` is `custom`. */
  text: reminderTextSchema,
  /** Wall-clock time as `hh:mm`, in whichever time zone the device is. */
  time: localTimeSchema,
  days: z
    .array(z.literal(WEEKDAYS))
    .min(1)
    .max(WEEKDAYS.length)
    .refine((days) => new Set(days).size === days.length, 'days must be distinct'),
  enabled: z.boolean(),
});
export type ReminderValues = z.infer<typeof reminderSchema>;
export type Reminder = ReminderValues & { id: string };
