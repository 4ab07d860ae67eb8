import type { PantryItem } from '@tarelka/core/cooking/pantry/pantryItems';
import { MAX_SHOPPING_QUANTITY } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { date, doublePrecision, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const pantryItems = pgTable(
  'pantry_items',
  {
    ...syncedColumns,
    product: jsonb('product').$type<PantryItem['product']>().notNull(),
    grams: doublePrecision('grams'),
    usedGrams: jsonb('used_grams').$type<Record<string, number>>().notNull().default({}),
    addedDate: date('added_date').notNull(),
    useByDate: date('use_by_date'),
    originKey: text('origin_key'),
    leftover: jsonb('leftover').$type<PantryItem['leftover']>(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createRangeCheck(table.grams, { min: 0, max: MAX_SHOPPING_QUANTITY }),
  ],
);
