import { MEDIA_KINDS } from '@tarelka/core/platform/media/limits';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createEnumCheck, createInstantColumn } from '../../../database/columns';
import { scopes, users } from '../sessions/tables';

export const media = pgTable(
  'media',
  {
    id: uuid('id').primaryKey(),
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: MEDIA_KINDS }).notNull(),
    mimeType: text('mime_type').notNull(),
    byteCount: integer('byte_count').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
    /** Ends the key in the media store, so that concurrent uploads of one id write separate files. */
    keySuffix: text('key_suffix').notNull().default(''),
    /** Part of every signed URL; incrementing it ends the URLs that were handed out. */
    urlVersion: integer('url_version').notNull().default(0),
    /** When garbage collection first found the file without an active reference. */
    unreferencedSince: createInstantColumn('unreferenced_since'),
  },
  (table) => [index().on(table.ownerId), createEnumCheck(table.kind, MEDIA_KINDS)],
);
export type MediaRow = typeof media.$inferSelect;

export function getMediaKey(row: Pick<MediaRow, 'ownerId' | 'id' | 'keySuffix'>): string {
  return `${row.ownerId}/${row.id}${row.keySuffix}`;
}

/** The use of a file by a subject: a synced record, a post or a share link. */
export const mediaReferences = pgTable(
  'media_references',
  {
    subjectType: text('subject_type').notNull(),
    subjectId: text('subject_id').notNull(),
    /** No foreign key, because a record can arrive before its upload. */
    mediaId: uuid('media_id').notNull(),
    /** The reference applies only if this user uploaded the file. */
    ownerId: uuid('owner_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The members of this scope may read the file. */
    scopeId: uuid('scope_id').references(() => scopes.id, { onDelete: 'cascade' }),
    /** False after the subject dropped the file; the row remains so that undo can restore it. */
    isActive: boolean('is_active').notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.subjectType, table.subjectId, table.mediaId] }),
    index().on(table.ownerId, table.mediaId),
    index().on(table.scopeId),
  ],
);
