import {
  GROUP_ICON_IDS,
  REACTION_IDS,
  type MessageAttachment,
} from '@tarelka/core/community/groups/group';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { authorColumn, orderColumns, userColumn } from '../../platform/sessions/columns';

const createTsvectorColumn = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const groups = pgTable(
  'groups',
  {
    id: uuid('id').primaryKey(),
    ...orderColumns,
    name: text('name').notNull(),
    description: text('description').notNull(),
    iconId: text('icon_id', { enum: GROUP_ICON_IDS }).notNull(),
    isPublic: boolean('is_public').notNull(),
    /** Members keep a hidden group; nobody else can find or join it. */
    isHidden: boolean('is_hidden').notNull().default(false),
    searchText: text('search_text').notNull(),
    searchWords: createTsvectorColumn('search_words').generatedAlwaysAs(
      sql`array_to_tsvector(array_remove(string_to_array(search_text, ' '), ''))`,
    ),
    inviteCode: text('invite_code').notNull().unique(),
    /** Incremented for each changed message while this row is locked, so versions commit in order. */
    version: bigint('version', { mode: 'number' }).notNull().default(0),
  },
  (table) => [index().on(table.position), index().using('gin', table.searchWords)],
);

const groupColumn = {
  groupId: uuid('group_id')
    .notNull()
    .references(() => groups.id, { onDelete: 'cascade' }),
};

export const groupMembers = pgTable(
  'group_members',
  {
    ...groupColumn,
    ...userColumn,
    ...orderColumns,
    /** The position of the latest message that the member has read. */
    readPosition: bigint('read_position', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.groupId] }),
    index().on(table.groupId, table.position),
  ],
);

export const groupBans = pgTable('group_bans', { ...groupColumn, ...userColumn }, (table) => [
  primaryKey({ columns: [table.groupId, table.userId] }),
  index().on(table.userId),
]);

export const groupMessages = pgTable(
  'group_messages',
  {
    id: uuid('id').primaryKey(),
    ...groupColumn,
    ...authorColumn,
    ...orderColumns,
    /** The group's version at the latest change of this message or its reactions. */
    version: bigint('version', { mode: 'number' }).notNull().default(0),
    body: text('body').notNull(),
    attachment: jsonb('attachment').$type<MessageAttachment>(),
    isHidden: boolean('is_hidden').notNull().default(false),
    /** A tombstone has no content; it tells clients to drop the message and absorbs a late retry. */
    isDeleted: boolean('is_deleted').notNull().default(false),
  },
  (table) => [
    index().on(table.groupId, table.position),
    index().on(table.groupId, table.version),
    index().on(table.authorId),
  ],
);

export const messageReactions = pgTable(
  'message_reactions',
  {
    messageId: uuid('message_id')
      .notNull()
      .references(() => groupMessages.id, { onDelete: 'cascade' }),
    ...userColumn,
    reactionId: text('reaction_id', { enum: REACTION_IDS }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.messageId, table.userId] }), index().on(table.userId)],
);
