import { CONTEST_KINDS, PRIZE_MONTH_RANGE } from '@tarelka/core/community/contests/contest';
import { isNull, not, sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn, createRangeCheck } from '../../../database/columns';
import { orderColumns, userColumn } from '../../platform/sessions/columns';
import { users } from '../../platform/sessions/tables';
import { announcementColumns } from '../challenges/tables';
import { buildRankSql } from '../feed/queries';
import { postColumn, posts } from '../feed/tables';

export const contests = pgTable(
  'contests',
  {
    ...announcementColumns,
    ...orderColumns,
    kind: text('kind', { enum: CONTEST_KINDS }).notNull(),
    prizeMonthCount: integer('prize_month_count').notNull(),
    startsAt: createInstantColumn('starts_at').notNull(),
    endsAt: createInstantColumn('ends_at').notNull(),
    /** Set with the prize, and kept when the winning post is deleted. */
    decidedAt: createInstantColumn('decided_at'),
    winnerId: uuid('winner_id').references(() => users.id, { onDelete: 'set null' }),
    winnerPostId: uuid('winner_post_id').references(() => posts.id, { onDelete: 'set null' }),
    /** Maintained by a trigger. */
    entryCount: integer('entry_count').notNull().default(0),
  },
  (table) => [
    uniqueIndex()
      .on(table.startsAt)
      .where(sql`${table.isRecurring}`),
    index().on(table.endsAt).where(isNull(table.decidedAt)),
    index().on(table.position),
    index().on(table.winnerId),
    index().on(table.winnerPostId),
    createEnumCheck(table.kind, CONTEST_KINDS),
    createRangeCheck(table.prizeMonthCount, PRIZE_MONTH_RANGE),
  ],
);

const participationColumns = {
  contestId: uuid('contest_id')
    .notNull()
    .references(() => contests.id, { onDelete: 'cascade' }),
  ...userColumn,
  ...postColumn,
};

export const contestEntries = pgTable(
  'contest_entries',
  {
    ...participationColumns,
    ...orderColumns,
    /** Maintained by a trigger. */
    voteCount: integer('vote_count').notNull().default(0),
    /** Triggers keep it false while the post is hidden or its author is suspended. */
    isEligible: boolean('is_eligible').notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.contestId] }),
    uniqueIndex().on(table.postId),
    index().on(table.contestId, table.position),
    index('contest_entries_standings_index').on(
      table.contestId,
      sql.raw(buildRankSql('vote_count', 'position')),
    ),
    index().on(table.contestId).where(not(table.isEligible)),
  ],
);

export const contestVotes = pgTable('contest_votes', participationColumns, (table) => [
  primaryKey({ columns: [table.userId, table.contestId] }),
  index().on(table.postId),
  index().on(table.contestId),
]);
