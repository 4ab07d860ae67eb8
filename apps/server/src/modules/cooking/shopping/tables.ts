import {
  MAX_SHOPPING_QUANTITY,
  type Product,
  type ShoppingMark,
  type SourceContent,
} from '@tarelka/core/cooking/shopping/shoppingRecords';
import { AISLES } from '@tarelka/core/food/catalog/catalogTypes';
import { boolean, doublePrecision, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEnumCheck, createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

const QUANTITY_RANGE = { min: 0, max: MAX_SHOPPING_QUANTITY };

export const shoppingSources = pgTable(
  'shopping_sources',
  { ...syncedColumns, content: jsonb('content').$type<SourceContent>().notNull() },
  createSyncedIndexes,
);

export const shoppingMarks = pgTable(
  'shopping_marks',
  {
    ...syncedColumns,
    sourceId: uuid('source_id').notNull(),
    product: jsonb('product').$type<Product>().notNull(),
    measure: text('measure'),
    boughtQuantity: doublePrecision('bought_quantity').notNull(),
    dismissedQuantity: doublePrecision('dismissed_quantity').notNull(),
    override: jsonb('override').$type<ShoppingMark['override']>(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createRangeCheck(table.boughtQuantity, QUANTITY_RANGE),
    createRangeCheck(table.dismissedQuantity, QUANTITY_RANGE),
  ],
);

export const shoppingProducts = pgTable(
  'shopping_products',
  {
    ...syncedColumns,
    product: jsonb('product').$type<Product>().notNull(),
    isStaple: boolean('is_staple'),
    aisle: text('aisle', { enum: AISLES }),
  },
  (table) => [...createSyncedIndexes(table), createEnumCheck(table.aisle, AISLES)],
);
