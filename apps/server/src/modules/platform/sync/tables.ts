import { isNotNull } from 'drizzle-orm';
import { bigint, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../../../database/columns';
import { userColumn } from '../sessions/columns';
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

/** The events of one push, by consumer name, until they are consumed. */
export const changeEvents = pgTable(
  'change_events',
  {
    ...userColumn,
    /** The version of the user's scope after the push. */
    version: bigint('version', { mode: 'number' }).notNull(),
    events: json('events').$type<Record<string, unknown>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.version] })],
);

/** An operator inserts a row after restoring a disk snapshot, which changes the sync epoch. */
export const snapshotRestores = pgTable('snapshot_restores', {
  restoredAt: createInstantColumn('restored_at').primaryKey().defaultNow(),
});
