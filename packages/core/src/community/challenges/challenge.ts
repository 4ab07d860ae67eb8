import { z } from 'zod';
import { countDaysBetween, localDateSchema, type LocalDate } from '../../platform/common/dates';
import { sumBy } from '../../platform/common/numbers';
import { createTextSchema } from '../../platform/common/text';

/** The units are days, ml, g, steps, workouts and minutes. */
export const GOAL_TYPES = [
  'loggedDays',
  'water',
  'protein',
  'steps',
  'workouts',
  'activeMinutes',
] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

/** The most that one date contributes, so that no challenge rewards an unsafe amount. */
export const DAILY_CAPS: Record<GoalType, number> = {
  loggedDays: 1,
  water: 4000,
  protein: 250,
  steps: 40_000,
  workouts: 3,
  activeMinutes: 240,
};

export const MAX_CHALLENGE_DAY_COUNT = 92;
/** Records of a challenge's dates still count when they sync this many days after its end. */
export const LATE_SYNC_DAY_COUNT = 7;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 1000;

const titleSchema = createTextSchema(MAX_TITLE_LENGTH);
const descriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH);

/** The text of a challenge or a contest, in both languages. */
export const announcementSchema = z.object({
  title: z.object({ en: titleSchema, ru: titleSchema }),
  description: z.object({ en: descriptionSchema, ru: descriptionSchema }),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementLinkSchema = announcementSchema
  .pick({ title: true })
  .extend({ id: z.uuid() });

const challengeFieldsSchema = announcementSchema.extend({
  goalType: z.enum(GOAL_TYPES),
  /** The total to reach from `startDate` through `endDate`. */
  goalValue: z.int().min(1),
  startDate: localDateSchema,
  endDate: localDateSchema,
});
export type ChallengeDefinition = z.infer<typeof challengeFieldsSchema>;
type DateRange = Pick<ChallengeDefinition, 'startDate' | 'endDate'>;

export function countChallengeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export const challengeDefinitionSchema = challengeFieldsSchema
  .refine(
    (range) =>
      countChallengeDays(range) >= 1 && countChallengeDays(range) <= MAX_CHALLENGE_DAY_COUNT,
    { path: ['endDate'], message: `a challenge must last 1-${MAX_CHALLENGE_DAY_COUNT} days` },
  )
  .refine(
    (fields) => fields.goalValue <= DAILY_CAPS[fields.goalType] * countChallengeDays(fields),
    { path: ['goalValue'], message: 'goalValue exceeds the daily cap times the day count' },
  );

export const challengeSchema = challengeFieldsSchema.extend({
  id: z.uuid(),
  isRecurring: z.boolean(),
  participantCount: z.int(),
  /** Null unless the user joined. It equals `goalValue` while the challenge is completed. */
  progress: z.int().nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export function getChallengePhase(
  { startDate, endDate }: DateRange,
  today: LocalDate,
): 'upcoming' | 'active' | 'ended' {
  if (today < startDate) return 'upcoming';
  return today > endDate ? 'ended' : 'active';
}

export type DailyValues = Record<LocalDate, number>;

/** Sums the capped values of the dates through `today`; a date ahead counts once it arrives. */
export function computeProgress(
  { goalType, goalValue }: Pick<ChallengeDefinition, 'goalType' | 'goalValue'>,
  dailyValues: DailyValues,
  today: LocalDate,
): { progress: number; nextValueDate: LocalDate | null } {
  const entries = Object.entries(dailyValues).filter(([, value]) => value > 0);
  const total = sumBy(entries, ([date, value]) =>
    date <= today ? Math.min(value, DAILY_CAPS[goalType]) : 0,
  );
  const futureDates = entries.map(([date]) => date).filter((date) => date > today);
  return {
    progress: Math.min(goalValue, Math.round(total)),
    nextValueDate: futureDates.sort()[0] ?? null,
  };
}

/** True while the server counts the user's step totals for `challenge`. */
export function isCountingSteps(
  { goalType, goalValue, progress, endDate }: Challenge,
  today: LocalDate,
): boolean {
  return (
    goalType === 'steps' &&
    progress !== null &&
    progress < goalValue &&
    countDaysBetween(endDate, today) <= LATE_SYNC_DAY_COUNT
  );
}
