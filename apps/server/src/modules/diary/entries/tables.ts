import { INPUT_METHODS } from '@tarelka/core/diary/entries/entry';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { WATER_RANGE_ML } from '@tarelka/core/diary/entries/water';
import type { EntryContent } from '@tarelka/core/food/foods/entryContent';
import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn, createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const diaryEntries = pgTable(
  'diary_entries',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    meal: text('meal', { enum: MEALS }).notNull(),
    name: jsonb('name').$type<LocalizedText>().notNull(),
    foodId: text('food_id'),
    content: jsonb('content').$type<EntryContent>().notNull(),
    inputMethod: text('input_method', { enum: INPUT_METHODS }).notNull(),
    isEstimate: boolean('is_estimate').notNull(),
    photoMediaId: uuid('photo_media_id'),
    photoTitle: jsonb('photo_title').$type<LocalizedText>(),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    index().on(table.scopeId, table.date),
    createEnumCheck(table.meal, MEALS),
    createEnumCheck(table.inputMethod, INPUT_METHODS),
  ],
);

export const waterLogs = pgTable(
  'water_logs',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    ml: integer('ml').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    index().on(table.scopeId, table.date),
    createRangeCheck(table.ml, WATER_RANGE_ML),
  ],
);
