import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';
import { users } from '../sessions/tables';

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

/** An operator inserts a row after restoring a disk snapshot, which changes the sync epoch. */
export const snapshotRestores = pgTable('snapshot_restores', {
  restoredAt: createInstantColumn('restored_at').primaryKey().defaultNow(),
});
