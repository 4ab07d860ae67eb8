import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const phraseCorrections = pgTable(
  'phrase_corrections',
  { ...syncedColumns, phrase: text('phrase').notNull(), result: jsonb('result').notNull() },
  createSyncedIndexes,
);
