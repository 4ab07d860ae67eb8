import type { CoachRecord } from '@tarelka/core/health/coach/coachItem';
import { ACTIVITY_TYPES } from '@tarelka/core/health/workouts/activity';
import { boolean, date, index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createEnumCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const coachItems = pgTable(
  'coach_items',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    slot: text('slot').notNull(),
    suggestion: jsonb('suggestion').$type<CoachRecord['suggestion']>().notNull(),
    done: boolean('done').notNull(),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.scopeId, table.date)],
);

export const plannedSessions = pgTable(
  'planned_sessions',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    type: text('type', { enum: ACTIVITY_TYPES }).notNull(),
    time: text('time').notNull(),
    minutes: integer('minutes').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    index().on(table.scopeId, table.date),
    createEnumCheck(table.type, ACTIVITY_TYPES),
  ],
);
