import { isNotNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';
import { users } from '../sessions/tables';
import { recordKeyColumns } from './syncedColumns';

/** The replacement that each future timestamp got on its first arrival. */
export const cappedTimestamps = pgTable(
  'capped_timestamps',
  {
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    nodeId: text('node_id').notNull(),
    original: text('original').notNull(),
    capped: text('capped').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.nodeId, table.original] })],
);

/** The tombstones of every synced table whose content was erased. */
export const erasedRecords = pgTable(
  'erased_records',
  { ...recordKeyColumns, tableName: text('table_name').notNull() },
  (table) => [
    primaryKey({ columns: [table.id, table.scopeId, table.tableName] }),
    index().on(table.scopeId, table.tableName, table.version),
    index().on(table.authorId).where(isNotNull(table.authorId)),
  ],
);

/** An operator inserts a row after restoring a disk snapshot, which changes the sync epoch. */
export const snapshotRestores = pgTable('snapshot_restores', {
  restoredAt: createInstantColumn('restored_at').primaryKey().defaultNow(),
});
