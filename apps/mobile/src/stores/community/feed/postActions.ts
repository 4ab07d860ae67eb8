import {
  applyReaction,
  type Post,
  type PostComment,
  type PostPatch,
  type PostReaction,
} from '@tarelka/core/community/feed/post';
import * as endpoints from '@tarelka/core/community/feed/postEndpoints';
import { saveRecipeCopy } from '../../cooking/recipes/recipeActions';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { reloadContests } from '../contests/contestStore';
import { reloadPost, updateCachedPost } from './postStore';

/** Reactions are sent one at a time, so that rapid taps reach the server in order. */
let lastReaction: Promise<unknown> = Promise.resolve();

/** Shows the change at once, and reverts it if the request fails. */
export async function toggleReaction(
  { id, ownReactions }: Post,
  reaction: PostReaction,
): Promise<void> {
  const { api } = getSession();
  const isSet = !ownReactions.includes(reaction);
  updateCachedPost(id, (post) => applyReaction(post, reaction, isSet));
  const request = lastReaction.then(() =>
    api.callEndpoint(endpoints.setPostReactionEndpoint, {
      params: { id },
      body: { reaction, isSet },
    }),
  );
  lastReaction = request.catch(() =>
    updateCachedPost(id, (post) => applyReaction(post, reaction, !isSet)),
  );
  await request;
}

export async function updatePost(id: string, patch: Required<PostPatch>): Promise<void> {
  await Promise.all(patch.mediaIds.map((mediaId) => uploadMedia(mediaId)));
  const post = await getSession().api.callEndpoint(endpoints.updatePostEndpoint, {
    params: { id },
    body: patch,
  });
  updateCachedPost(id, () => post);
}

export async function deletePost(id: string): Promise<void> {
  await getSession().api.callEndpoint(endpoints.deletePostEndpoint, { params: { id } });
  updateCachedPost(id, () => null);
  void reloadContests();
}

/** Saves a personal copy once. Returns its id, or null if the user declined the paywall. */
export async function savePostRecipe(id: string): Promise<string | null> {
  return saveRecipeCopy(
    await getSession().api.callEndpoint(endpoints.copyPostRecipeEndpoint, { params: { id } }),
  );
}

export async function createComment(postId: string, body: endpoints.CommentInput): Promise<void> {
  await getSession().api.callEndpoint(endpoints.createCommentEndpoint, {
    params: { id: postId },
    body,
  });
  await reloadPost(postId);
}

export async function updateComment({ id, postId }: PostComment, body: string): Promise<void> {
  await getSession().api.callEndpoint(endpoints.updateCommentEndpoint, {
    params: { id },
    body: { body },
  });
  await reloadPost(postId);
}

export async function deleteComment({ id, postId }: PostComment): Promise<void> {
  await getSession().api.callEndpoint(endpoints.deleteCommentEndpoint, { params: { id } });
  await reloadPost(postId);
}
