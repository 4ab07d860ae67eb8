import * as endpoints from '@tarelka/core/community/feed/postEndpoints';
import { creditRecipeSource } from '@tarelka/core/cooking/recipes/recipeSource';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { grantSubjectMedia } from '../../platform/media/references';
import { selectComments, selectDeletableComment } from './commentRepository';
import { createComment, deleteComment, updateComment } from './commentService';
import { registerWriteEndpoint } from './operation';
import { listPosts, selectPost, selectPostRecipe, selectSavedPosts } from './postRepository';
import { createPost, deletePost, getOwnPost, updatePost } from './postService';
import { setPostReaction } from './reactionService';

export function registerPostRoutes(server: FastifyInstance): void {
  const { database } = server.context;

  registerEndpoint(server, endpoints.listPostsEndpoint, ({ user, query }) =>
    listPosts(database, user.id, query),
  );
  registerEndpoint(server, endpoints.listSavedPostsEndpoint, ({ user, query }) =>
    selectSavedPosts(database, [user.id], query.cursor),
  );
  registerEndpoint(server, endpoints.getPostEndpoint, ({ user, params }) =>
    selectPost(database, [user.id, params.id]),
  );
  registerWriteEndpoint(server, endpoints.createPostEndpoint, (operation, { body }) =>
    createPost(operation, body),
  );
  registerWriteEndpoint(server, endpoints.updatePostEndpoint, (operation, { params, body }) =>
    updatePost(operation, params.id, body),
  );
  registerWriteEndpoint(server, endpoints.deletePostEndpoint, async (operation, { params }) =>
    deletePost(operation, (await getOwnPost(operation, params.id)).id),
  );
  registerWriteEndpoint(server, endpoints.setPostReactionEndpoint, (operation, { params, body }) =>
    setPostReaction(operation, params.id, body),
  );

  registerEndpoint(server, endpoints.getPostRecipeEndpoint, async ({ user, params }) => {
    const isModerator = user.role === 'moderator';
    return (await selectPostRecipe(database, [user.id, params.id, isModerator])).recipe;
  });
  registerEndpoint(server, endpoints.copyPostRecipeEndpoint, async ({ user, params }) => {
    const { id, recipe, recipeId, authorName } = await selectPostRecipe(database, [
      user.id,
      params.id,
      false,
    ]);
    await grantSubjectMedia(database, { type: 'postRecipe', id }, user.id);
    return creditRecipeSource(recipe, { recipeId: recipeId ?? id, authorName });
  });

  registerEndpoint(server, endpoints.listCommentsEndpoint, async ({ user, params, query }) => {
    const post = await selectPost(database, [user.id, params.id]);
    return selectComments(database, [user.id, post.id], query.cursor);
  });
  registerWriteEndpoint(server, endpoints.createCommentEndpoint, (operation, { params, body }) =>
    createComment(operation, params.id, body),
  );
  registerWriteEndpoint(server, endpoints.updateCommentEndpoint, (operation, { params, body }) =>
    updateComment(operation, params.id, body.body),
  );
  registerWriteEndpoint(server, endpoints.deleteCommentEndpoint, async (operation, { params }) => {
    const { transaction, user } = operation;
    const comment = await selectDeletableComment(transaction, [user.id, params.id]);
    await deleteComment(operation, comment.id);
  });
}
