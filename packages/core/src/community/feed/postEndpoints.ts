import { z } from 'zod';
import { recipeContentSchema } from '../../cooking/recipes/recipe';
import { defineEndpoint, emptyResponseSchema, idParamsSchema } from '../../platform/api/endpoint';
import { createPageSchema, pageQuerySchema } from '../../platform/api/paging';
import {
  commentBodySchema,
  commentSchema,
  POST_REACTIONS,
  POST_TYPES,
  postInputSchema,
  postPatchSchema,
  postSchema,
} from './post';

const postRoute = { path: '/posts/:id', access: 'user', params: idParamsSchema } as const;
const commentRoute = { ...postRoute, path: '/comments/:id' } as const;
const postPageSchema = createPageSchema(postSchema);

const postFilterSchema = z.object({ type: z.enum(POST_TYPES), authorId: z.uuid() }).partial();
export type PostFilter = z.infer<typeof postFilterSchema>;

export const listPostsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/posts',
  summary: 'List the feed, newest first',
  access: 'user',
  query: pageQuerySchema.extend(postFilterSchema.shape),
  response: postPageSchema,
});

export const listSavedPostsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/saved-posts',
  summary: 'List the posts that the user saved, latest save first',
  access: 'user',
  query: pageQuerySchema,
  response: postPageSchema,
});

export const createPostEndpoint = defineEndpoint({
  method: 'POST',
  path: '/posts',
  summary: 'Publish a post',
  access: 'user',
  body: postInputSchema,
  response: postSchema,
});

export const getPostEndpoint = defineEndpoint({
  ...postRoute,
  method: 'GET',
  summary: 'Read a post',
  response: postSchema,
});

export const updatePostEndpoint = defineEndpoint({
  ...postRoute,
  method: 'PATCH',
  summary: 'Edit the text and photos of an own post',
  body: postPatchSchema,
  response: postSchema,
});

export const deletePostEndpoint = defineEndpoint({
  ...postRoute,
  method: 'DELETE',
  summary: 'Delete an own post',
  response: emptyResponseSchema,
});

export const setPostReactionEndpoint = defineEndpoint({
  ...postRoute,
  method: 'PUT',
  path: '/posts/:id/reactions',
  summary: 'Set or clear a like, an encouragement or a save',
  body: z.object({ reaction: z.enum(POST_REACTIONS), isSet: z.boolean() }),
  response: emptyResponseSchema,
});

export const getPostRecipeEndpoint = defineEndpoint({
  ...postRoute,
  method: 'GET',
  path: '/posts/:id/recipe',
  summary: 'Read the whole recipe of a post',
  response: recipeContentSchema,
});

export const copyPostRecipeEndpoint = defineEndpoint({
  ...postRoute,
  method: 'POST',
  path: '/posts/:id/recipe/copy',
  summary: 'Read the recipe of a post for saving, and keep access to its photos',
  response: recipeContentSchema,
});

const publicationRoute = {
  ...postRoute,
  path: '/recipes/:id/publication',
  response: emptyResponseSchema,
} as const;

const publicationSchema = z.object({ postId: z.uuid(), recipe: recipeContentSchema });
export type RecipePublication = z.infer<typeof publicationSchema>;

export const getPublicationEndpoint = defineEndpoint({
  ...publicationRoute,
  method: 'GET',
  summary: 'Read the earliest own post of a recipe, with the version that it shows',
  response: publicationSchema,
});

export const updatePublicationEndpoint = defineEndpoint({
  ...publicationRoute,
  method: 'PUT',
  summary: 'Update the own posts of a recipe to its current version',
});

export const deletePublicationEndpoint = defineEndpoint({
  ...publicationRoute,
  method: 'DELETE',
  summary: 'Delete the own posts of a recipe',
});

export const listCommentsEndpoint = defineEndpoint({
  ...postRoute,
  method: 'GET',
  path: '/posts/:id/comments',
  summary: 'List the comments of a post, oldest first',
  query: pageQuerySchema,
  response: createPageSchema(commentSchema),
});

const commentInputSchema = z.object({
  /** Repeating a request with the same `id` replaces the text of the first comment. */
  id: z.uuid().optional(),
  body: commentBodySchema,
  replyToId: z.uuid().optional(),
});
export type CommentInput = z.infer<typeof commentInputSchema>;

export const createCommentEndpoint = defineEndpoint({
  ...postRoute,
  method: 'POST',
  path: '/posts/:id/comments',
  summary: 'Comment on a post, or reply to one of its comments',
  body: commentInputSchema,
  response: commentSchema,
});

export const updateCommentEndpoint = defineEndpoint({
  ...commentRoute,
  method: 'PATCH',
  summary: 'Edit an own comment',
  body: z.object({ body: commentBodySchema }),
  response: commentSchema,
});

export const deleteCommentEndpoint = defineEndpoint({
  ...commentRoute,
  method: 'DELETE',
  summary: 'Delete an own comment, or a comment on an own post',
  response: emptyResponseSchema,
});
