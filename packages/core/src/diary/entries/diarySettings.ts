import { z } from 'zod';
import { instantSchema, localDateSchema } from '../../platform/common/dates';
import { createTextSchema } from '../../platform/common/text';

export const DAY_START_HOUR_RANGE = { min: 0, max: 6 };
export const FASTING_HOUR_RANGE = { min: 12, max: 20 };

export const diarySettingsSchema = z.object({
  /** Earlier hours belong to the previous date. */
  dayStartHour: z.int().min(DAY_START_HOUR_RANGE.min).max(DAY_START_HOUR_RANGE.max),
  /** Home's cards in order. Names are free text, so that a card of a later version is kept. */
  homeCards: z.array(z.object({ name: createTextSchema(40), isVisible: z.boolean() })).max(100),
  fastingHours: z.int().min(FASTING_HOUR_RANGE.min).max(FASTING_HOUR_RANGE.max),
  /** Null while no fast is running. */
  fastStartedAt: instantSchema.nullable(),
  /** The date on which the welcome-back card was closed. */
  dismissedWelcomeDate: localDateSchema.nullable(),
  /** The Monday of the last week whose recap was closed. */
  dismissedRecapDate: localDateSchema.nullable(),
});
export type DiarySettings = z.infer<typeof diarySettingsSchema>;

export const DEFAULT_DIARY_SETTINGS: DiarySettings = {
  dayStartHour: 0,
  homeCards: [],
  fastingHours: 16,
  fastStartedAt: null,
  dismissedWelcomeDate: null,
  dismissedRecapDate: null,
};
