import { getTableName, isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { scopes, users } from '../sessions/tables';

export const recordKeyColumns = {
  scopeId: uuid('scope_id')
    .notNull()
    .references(() => scopes.id, { onDelete: 'cascade' }),
  id: uuid('id').notNull(),
  authorId: uuid('author_id').references(() => users.id, { onDelete: 'set null' }),
  version: bigint('version', { mode: 'number' }).notNull(),
  timestamps: jsonb('timestamps').$type<Record<string, string>>().notNull(),
};

/**
 * Columns of every synced table. Add one column per registry field, under the field's name;
 * any further column belongs to the server and never reaches a client.
 */
export const syncedColumns = { ...recordKeyColumns, deleted: boolean('deleted').notNull() };

export function createSyncedIndexes(
  table: Record<
    'scopeId' | 'id' | 'authorId' | 'version' | 'timestamps' | 'deleted',
    ExtraConfigColumn
  >,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.id, table.scopeId] }),
    index().on(table.scopeId, table.version),
    index().on(table.authorId).where(isNotNull(table.authorId)),
    index(`${getTableName(table.id.table)}_tombstones_index`)
      .on(sql`(${table.timestamps} ->> 'deleted')`)
      .where(sql`${table.deleted}`),
  ];
}
