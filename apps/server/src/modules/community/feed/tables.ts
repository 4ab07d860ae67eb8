import type { SharedCard } from '@tarelka/core/community/feed/cards';
import {
  NOTIFICATION_KINDS,
  type ModerationNotice,
} from '@tarelka/core/community/feed/memberEndpoints';
import { POST_REACTIONS, POST_TYPES } from '@tarelka/core/community/feed/post';
import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createEnumCheck } from '../../../database/columns';
import { media } from '../../platform/media/tables';
import { authorColumn, orderColumns, userColumn } from '../../platform/sessions/columns';
import { users } from '../../platform/sessions/tables';
import { challenges } from '../challenges/tables';
import { groupMessages } from '../groups/tables';

const contentColumns = {
  id: uuid('id').primaryKey().defaultRandom(),
  ...orderColumns,
  ...authorColumn,
  body: text('body').notNull(),
  isEdited: boolean('is_edited').notNull().default(false),
  isHidden: boolean('is_hidden').notNull().default(false),
};

export const posts = pgTable(
  'posts',
  {
    ...contentColumns,
    type: text('type', { enum: POST_TYPES }).notNull(),
    mediaIds: jsonb('media_ids').$type<string[]>().notNull().default([]),
    card: jsonb('card').$type<SharedCard>(),
    recipe: jsonb('recipe').$type<RecipeContent>(),
    /** The author's synced record behind `recipe`; null for a bundled recipe. */
    recipeId: uuid('recipe_id'),
    likeCount: integer('like_count').notNull().default(0),
    encourageCount: integer('encourage_count').notNull().default(0),
    commentCount: integer('comment_count').notNull().default(0),
  },
  (table) => [
    index().on(table.position),
    index().on(table.type, table.position),
    index().on(table.authorId, table.position),
    createEnumCheck(table.type, POST_TYPES),
  ],
);
export type PostRow = typeof posts.$inferSelect;

export const postColumn = {
  postId: uuid('post_id')
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' }),
};

export const postReactions = pgTable(
  'post_reactions',
  {
    ...postColumn,
    ...userColumn,
    ...orderColumns,
    reaction: text('reaction', { enum: POST_REACTIONS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId, table.reaction] }),
    index().on(table.userId, table.reaction, table.position),
    createEnumCheck(table.reaction, POST_REACTIONS),
  ],
);

export const comments = pgTable(
  'comments',
  {
    ...contentColumns,
    ...postColumn,
    addresseeId: uuid('addressee_id').references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [
    index().on(table.postId, table.position),
    index().on(table.authorId),
    index().on(table.addresseeId),
  ],
);

export const notifications = pgTable(
  'notifications',
  {
    ...userColumn,
    ...orderColumns,
    kind: text('kind', { enum: NOTIFICATION_KINDS }).notNull(),
    actorId: uuid('actor_id').references(() => users.id, { onDelete: 'cascade' }),
    postId: uuid('post_id').references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid('comment_id').references(() => comments.id, { onDelete: 'cascade' }),
    messageId: uuid('message_id').references(() => groupMessages.id, { onDelete: 'cascade' }),
    challengeId: uuid('challenge_id').references(() => challenges.id, { onDelete: 'cascade' }),
    /** Has no foreign key, because it outlives its target. */
    notice: jsonb('notice').$type<ModerationNotice & { excerpt: string }>(),
    isUnread: boolean('is_unread').notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.position] }),
    index()
      .on(table.userId)
      .where(sql`${table.isUnread}`),
    index().on(table.actorId),
    index().on(table.postId, table.actorId),
    index().on(table.commentId),
    index().on(table.messageId),
    index().on(table.challengeId, table.userId),
    createEnumCheck(table.kind, NOTIFICATION_KINDS),
  ],
);

export const avatars = pgTable(
  'avatars',
  {
    ...userColumn,
    mediaId: uuid('media_id')
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.userId] }), index().on(table.mediaId)],
);

export const userBlocks = pgTable(
  'user_blocks',
  {
    ...userColumn,
    ...orderColumns,
    blockedId: uuid('blocked_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);

export const suspensions = pgTable('suspensions', { ...userColumn, ...orderColumns }, (table) => [
  primaryKey({ columns: [table.userId] }),
]);
