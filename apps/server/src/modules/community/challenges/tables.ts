import { GOAL_TYPES, type DailyValues } from '@tarelka/core/community/challenges/challenge';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnumCheck } from '../../../database/columns';
import { orderColumns, userColumn } from '../../platform/sessions/columns';

export const announcementColumns = {
  id: uuid('id').primaryKey().defaultRandom(),
  title: jsonb('title').$type<LocalizedText>().notNull(),
  description: jsonb('description').$type<LocalizedText>().notNull(),
  /** Created by the weekly job rather than by a moderator. */
  isRecurring: boolean('is_recurring').notNull().default(false),
};

export const challenges = pgTable(
  'challenges',
  {
    ...announcementColumns,
    goalType: text('goal_type', { enum: GOAL_TYPES }).notNull(),
    goalValue: integer('goal_value').notNull(),
    startDate: date('start_date').notNull(),
    endDate: date('end_date').notNull(),
    /** Maintained by a trigger. */
    participantCount: integer('participant_count').notNull().default(0),
  },
  (table) => [
    index().on(table.endDate),
    uniqueIndex()
      .on(table.startDate)
      .where(sql`${table.isRecurring}`),
    createEnumCheck(table.goalType, GOAL_TYPES),
  ],
);

/** While its challenge counts, a row is written only under the scope lock of its user. */
export const challengeParticipants = pgTable(
  'challenge_participants',
  {
    challengeId: uuid('challenge_id')
      .notNull()
      .references(() => challenges.id),
    ...userColumn,
    ...orderColumns,
    /** Copied from the challenge, so that a push finds current rows without reading past ones. */
    endDate: date('end_date').notNull(),
    /** Lets a push recount only the dates that it changed. Emptied once it can no longer change. */
    dailyValues: jsonb('daily_values').$type<DailyValues>().notNull().default({}),
    /** The earliest date in `dailyValues` that has not arrived yet. */
    nextValueDate: date('next_value_date'),
    progress: integer('progress').notNull().default(0),
    isCompleted: boolean('is_completed').notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.userId] }),
    index().on(table.userId, table.endDate),
    index().on(table.challengeId, table.position),
    index()
      .on(table.endDate)
      .where(sql`${table.dailyValues} <> '{}'`),
    index().on(table.nextValueDate).where(isNotNull(table.nextValueDate)),
  ],
);
