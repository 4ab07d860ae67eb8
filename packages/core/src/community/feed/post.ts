import { z } from 'zod';
import { recipeIdSchema } from '../../cooking/recipes/recipe';
import { languageSchema } from '../../platform/common/language';
import { createTextSchema } from '../../platform/common/text';
import { announcementLinkSchema } from '../challenges/challenge';
import { cardSchema, mealCardSchema } from './cards';
import { authorSchema } from './member';
import { summaryCardSchema } from './summaryCard';

export const POST_TYPES = ['text', 'photo', 'recipe', 'mealCard', 'progress'] as const;
export type PostType = (typeof POST_TYPES)[number];

/** What a user can toggle on a post; only the user sees `save`. */
export const POST_REACTIONS = ['like', 'encourage', 'save'] as const;
export type PostReaction = (typeof POST_REACTIONS)[number];

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_POST_PHOTO_COUNT = 4;

const postBodySchema = createTextSchema(MAX_POST_LENGTH, 0);
export const commentBodySchema = createTextSchema(MAX_COMMENT_LENGTH);
const photoIdsSchema = z.array(z.uuid()).max(MAX_POST_PHOTO_COUNT);

const baseInputSchema = z.object({
  /** Repeating a request with the same `id` replaces the content of the first post. */
  id: z.uuid().optional(),
  body: postBodySchema.default(''),
  mediaIds: photoIdsSchema.default([]),
});

export const recipePostInputSchema = baseInputSchema.extend({
  type: z.literal('recipe'),
  recipeId: recipeIdSchema,
  /** Selects the text of a bundled recipe. */
  language: languageSchema.default('en'),
});

export const postInputSchema = z.discriminatedUnion('type', [
  baseInputSchema.extend({ type: z.literal('text'), body: createTextSchema(MAX_POST_LENGTH) }),
  baseInputSchema.extend({ type: z.literal('photo'), mediaIds: photoIdsSchema.min(1) }),
  recipePostInputSchema,
  baseInputSchema.extend({ type: z.literal('mealCard'), card: mealCardSchema }),
  baseInputSchema.extend({
    type: z.literal('progress'),
    card: z.discriminatedUnion('kind', [
      summaryCardSchema,
      z.object({ kind: z.literal('challenge'), id: z.uuid() }),
    ]),
  }),
]);
export type PostInput = z.infer<typeof postInputSchema>;

export const postPatchSchema = z.object({
  body: postBodySchema,
  mediaIds: photoIdsSchema.optional(),
});
export type PostPatch = z.infer<typeof postPatchSchema>;

export const postSchema = z.object({
  id: z.uuid(),
  author: authorSchema,
  type: z.enum(POST_TYPES),
  body: z.string(),
  mediaIds: z.array(z.uuid()),
  card: cardSchema.nullable(),
  /** The contest in which the post is an entry. */
  contest: announcementLinkSchema.extend({ endsAt: z.iso.datetime() }).nullable(),
  likeCount: z.int(),
  encourageCount: z.int(),
  commentCount: z.int(),
  ownReactions: z.array(z.enum(POST_REACTIONS)),
  /** Only the author receives a hidden post. */
  isHidden: z.boolean(),
  isEdited: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = z.object({
  id: z.uuid(),
  postId: z.uuid(),
  author: authorSchema,
  /** The author of the comment that this one answers. */
  addressee: authorSchema,
  body: z.string(),
  isEdited: z.boolean(),
  createdAt: z.iso.datetime(),
});
export type PostComment = z.infer<typeof commentSchema>;

/** Returns `post` as the server will report it after the user sets or clears `reaction`. */
export function applyReaction(post: Post, reaction: PostReaction, isSet: boolean): Post {
  if (post.ownReactions.includes(reaction) === isSet) return post;
  const change = isSet ? 1 : -1;
  return {
    ...post,
    likeCount: post.likeCount + (reaction === 'like' ? change : 0),
    encourageCount: post.encourageCount + (reaction === 'encourage' ? change : 0),
    ownReactions: isSet
      ? [...post.ownReactions, reaction]
      : post.ownReactions.filter((own) => own !== reaction),
  };
}
