import { z } from 'zod';
import { instantSchema } from '../../platform/common/dates';
import { announcementSchema } from '../challenges/challenge';
import { recipeCardSchema } from '../feed/cards';
import { authorSchema } from '../feed/member';

export const CONTEST_KINDS = ['recipeOfWeek', 'battle'] as const;
const BATTLE_ENTRY_COUNT = 2;
export const PRIZE_MONTH_RANGE = { min: 1, max: 12 };

const contestFieldsSchema = announcementSchema.extend({
  kind: z.enum(CONTEST_KINDS),
  /** Months of Premium for the winner. */
  prizeMonthCount: z.int().min(PRIZE_MONTH_RANGE.min).max(PRIZE_MONTH_RANGE.max),
  startsAt: instantSchema,
  endsAt: instantSchema,
});
export type ContestDefinition = z.infer<typeof contestFieldsSchema>;

export const contestDefinitionSchema = contestFieldsSchema.refine(
  ({ startsAt, endsAt }) => Date.parse(startsAt) < Date.parse(endsAt),
  { path: ['endsAt'], message: 'endsAt must be after startsAt' },
);

export const entrySchema = z.object({
  /** The id of the recipe post. */
  id: z.uuid(),
  author: authorSchema,
  body: z.string(),
  mediaIds: z.array(z.uuid()),
  card: recipeCardSchema,
  voteCount: z.int(),
});
export type ContestEntry = z.infer<typeof entrySchema>;

export const contestSchema = contestFieldsSchema.extend({
  id: z.uuid(),
  isRecurring: z.boolean(),
  /** Entries and votes are accepted while `open`; `judging` waits for a moderator. */
  phase: z.enum(['upcoming', 'open', 'judging', 'decided']),
  entryCount: z.int(),
  ownEntryId: z.uuid().nullable(),
  votedEntryId: z.uuid().nullable(),
  /**
   * Null until the contest is decided, and while a block or a suspension hides the winner. `card`
   * is null when the winning post is hidden or deleted.
   */
  winner: z.object({ author: authorSchema, card: recipeCardSchema.nullable() }).nullable(),
});
export type Contest = z.infer<typeof contestSchema>;

export function isContestFull({ kind, entryCount }: Pick<Contest, 'kind' | 'entryCount'>): boolean {
  return kind === 'battle' && entryCount >= BATTLE_ENTRY_COUNT;
}
