import { WEIGHT_RANGE_KG } from '@tarelka/core/account/profile/profile';
import { OVERRIDE_RANGES } from '@tarelka/core/diary/targets/targets';
import { date, doublePrecision, index, integer, pgTable } from 'drizzle-orm/pg-core';
import { createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const weights = pgTable(
  'weights',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    weightKg: doublePrecision('weight_kg').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    index().on(table.scopeId, table.date),
    createRangeCheck(table.weightKg, WEIGHT_RANGE_KG),
  ],
);

export const checkIns = pgTable(
  'check_ins',
  { ...syncedColumns, date: date('date').notNull(), acceptedKcal: integer('accepted_kcal') },
  (table) => [
    ...createSyncedIndexes(table),
    createRangeCheck(table.acceptedKcal, OVERRIDE_RANGES.kcal),
  ],
);
