import {
  DAY_START_HOUR_RANGE,
  FASTING_HOUR_RANGE,
  type DiarySettings,
} from '@tarelka/core/diary/entries/diarySettings';
import { INPUT_METHODS } from '@tarelka/core/diary/entries/entry';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import type { SavedMealValues } from '@tarelka/core/diary/entries/savedMeal';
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
    time: text('time'),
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

export const savedMeals = pgTable(
  'saved_meals',
  {
    ...syncedColumns,
    name: text('name').notNull(),
    meal: text('meal', { enum: MEALS }).notNull(),
    items: jsonb('items').$type<SavedMealValues['items']>().notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [...createSyncedIndexes(table), createEnumCheck(table.meal, MEALS)],
);

export const diarySettings = pgTable(
  'diary_settings',
  {
    ...syncedColumns,
    dayStartHour: integer('day_start_hour').notNull(),
    homeCards: jsonb('home_cards').$type<DiarySettings['homeCards']>().notNull(),
    fastingHours: integer('fasting_hours').notNull(),
    fastStartedAt: createInstantColumn('fast_started_at'),
    dismissedWelcomeDate: date('dismissed_welcome_date'),
    dismissedRecapDate: date('dismissed_recap_date'),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createRangeCheck(table.dayStartHour, DAY_START_HOUR_RANGE),
    createRangeCheck(table.fastingHours, FASTING_HOUR_RANGE),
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
