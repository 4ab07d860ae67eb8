import type { CoachSuggestion } from '@tarelka/core/health/coach/coachItem';
import { boolean, date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const coachItems = pgTable(
  'coach_items',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    slot: text('slot').notNull(),
    suggestion: jsonb('suggestion').$type<CoachSuggestion>().notNull(),
    done: boolean('done').notNull(),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.scopeId, table.date)],
);
