import type { LocalizedText } from '@tarelka/core/platform/common/language';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const customFoods = pgTable(
  'custom_foods',
  {
    ...syncedColumns,
    name: jsonb('name').$type<LocalizedText>().notNull(),
    barcode: text('barcode'),
    nutrition: jsonb('nutrition').notNull(),
    photoMediaId: uuid('photo_media_id'),
    isOffered: boolean('is_offered').notNull().default(false),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.barcode)],
);

export const favoriteFoods = pgTable(
  'favorite_foods',
  { ...syncedColumns, food: jsonb('food').notNull() },
  createSyncedIndexes,
);
