import { MEALS } from '@tarelka/core/diary/entries/meals';
import { REMINDER_KINDS, type Weekday } from '@tarelka/core/health/reminders/reminder';
import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createEnumCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const reminders = pgTable(
  'reminders',
  {
    ...syncedColumns,
    kind: text('kind', { enum: REMINDER_KINDS }).notNull(),
    meal: text('meal', { enum: MEALS }).notNull(),
    text: text('text').notNull(),
    time: text('time').notNull(),
    days: jsonb('days').$type<Weekday[]>().notNull(),
    enabled: boolean('enabled').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createEnumCheck(table.kind, REMINDER_KINDS),
    createEnumCheck(table.meal, MEALS),
  ],
);
