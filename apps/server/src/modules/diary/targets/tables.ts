import type { DatedTargets } from '@tarelka/core/diary/targets/targets';
import { date, index, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { createSyncedIndexes, syncedColumns } from '../../platform/sync/syncedColumns';

export const datedTargets = pgTable(
  'dated_targets',
  {
    ...syncedColumns,
    date: date('date').notNull(),
    targets: jsonb('targets').$type<DatedTargets['targets']>().notNull(),
  },
  (table) => [...createSyncedIndexes(table), index().on(table.scopeId, table.date)],
);
