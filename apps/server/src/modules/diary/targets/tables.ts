import type { TargetChange, TargetSnapshot } from '@tarelka/core/diary/targets/targetInputs';
import {
  LIMIT_KINDS,
  TRACKED_AMOUNT_RANGE,
  type TrackableNutrient,
} from '@tarelka/core/diary/targets/trackedNutrients';
import { boolean, date, doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn, createRangeCheck } from '../../../database/columns';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const targetChanges = pgTable(
  'target_changes',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
    inputs: jsonb('inputs').$type<TargetChange['inputs']>().notNull(),
    overrides: jsonb('overrides').$type<TargetChange['overrides']>().notNull(),
  },
  createSyncedIndexes,
);

export const datedTargets = pgTable(
  'dated_targets',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    targets: jsonb('targets').$type<TargetSnapshot['targets']>().notNull(),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.scopeId, table.date)],
);

export const trackedNutrients = pgTable(
  'tracked_nutrients',
  {
    ...syncedColumns,
    nutrient: text('nutrient').$type<TrackableNutrient>().notNull(),
    kind: text('kind', { enum: LIMIT_KINDS }).notNull(),
    amount: doublePrecision('amount'),
    isPinned: boolean('is_pinned').notNull(),
  },
  (table) => [
    ...createSyncedIndexes(table),
    createEnumCheck(table.kind, LIMIT_KINDS),
    createRangeCheck(table.amount, TRACKED_AMOUNT_RANGE),
  ],
);
