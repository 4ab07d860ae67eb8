import { LEDGER_REASONS } from '@tarelka/core/community/points/history';
import { EARNING_REASONS } from '@tarelka/core/community/points/rules';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import {
  bigint,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn } from '../../../database/columns';
import { userColumn } from '../../platform/sessions/columns';

/** The append-only ledger. `users.points` is its sum. */
export const pointsTransactions = pgTable(
  'points_transactions',
  {
    ...userColumn,
    id: bigint('id', { mode: 'number' }).generatedAlwaysAsIdentity(),
    delta: integer('delta').notNull(),
    reason: text('reason', { enum: LEDGER_REASONS }).notNull(),
    refId: text('ref_id').notNull(),
    date: date('date'),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    createEnumCheck(table.reason, LEDGER_REASONS),
  ],
);

/** The credits that are not reversed. The primary key allows one for each `refId`. */
export const pointsCredits = pgTable(
  'points_credits',
  {
    ...userColumn,
    reason: text('reason', { enum: EARNING_REASONS }).notNull(),
    refId: text('ref_id').notNull(),
    points: integer('points').notNull(),
    date: date('date'),
    /** Recipes only: the time zone in which `date` began. */
    timeZone: text('time_zone'),
  },
  (table) => [
    primaryKey({ columns: [table.refId, table.reason, table.userId] }),
    index().on(table.userId, table.date),
    createEnumCheck(table.reason, EARNING_REASONS),
  ],
);

/** The fields that a recount reads, for each diary entry that was eligible on first receipt. */
export const eligibleEntries = pgTable(
  'eligible_entries',
  {
    ...userColumn,
    entryId: uuid('entry_id').notNull(),
    minDate: date('min_date').notNull(),
    maxDate: date('max_date').notNull(),
    /** Null while the entry is deleted. */
    date: date('date'),
    meal: text('meal', { enum: MEALS }).notNull(),
    /** Exact, so that a sum does not depend on the order of the rows. */
    kcal: numeric('kcal').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.userId] }),
    index().on(table.userId, table.date),
  ],
);
