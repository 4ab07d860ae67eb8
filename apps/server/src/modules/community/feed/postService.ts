import { randomUUID } from 'node:crypto';
import { createChallengeCard, type SharedCard } from '@tarelka/core/community/feed/cards';
import type { Post, PostInput, PostPatch, PostType } from '@tarelka/core/community/feed/post';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { and, eq } from 'drizzle-orm';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { users } from '../../platform/sessions/tables';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { selectChallenge } from '../challenges/repository';
import type { Operation } from './operation';
import { authorizePublication } from './permissions';
import { attachOwnPhotos, detachPhotos } from './photos';
import { selectPost } from './postRepository';
import { createIdConflictError, createNotFoundError } from './queries';
import { publishRecipe, unpublishRecipe } from './recipePublication';
import { posts, type PostRow } from './tables';

async function resolveCard(
  { transaction, user }: Operation,
  input: PostInput,
): Promise<SharedCard | null> {
  if (!('card' in input)) return null;
  const { card } = input;
  if (card.kind === 'meal')
    assertTextAllowed(card.items.flatMap(({ name }) => Object.values(name)));
  if (card.kind !== 'challenge') return card;
  const challengeCard = createChallengeCard(await selectChallenge(transaction, [user.id, card.id]));
  if (!challengeCard) throw createNotFoundError('challenge participation');
  return challengeCard;
}

function resolveType(type: PostType, mediaIds: readonly string[]): PostType {
  if (type !== 'text' && type !== 'photo') return type;
  return mediaIds.length > 0 ? 'photo' : 'text';
}

export async function createPost(operation: Operation, input: PostInput): Promise<Post> {
  const { transaction, user, now } = operation;
  const id = input.id?.toLowerCase() ?? randomUUID();
  // The lock also serializes repeated requests.
  await lockScopes(transaction, [user.id, user.householdId]);
  const isRepeated =
    (await transaction.$count(posts, and(eq(posts.id, id), eq(posts.authorId, user.id)))) > 0;
  if (isRepeated) return selectPost(transaction, [user.id, id]);

  await authorizePublication(operation, 'post', [input.body]);
  const mediaIds = await attachOwnPhotos(operation, { type: 'post', id }, input.mediaIds);
  const attachment =
    input.type === 'recipe'
      ? await publishRecipe(operation, id, input)
      : { card: await resolveCard(operation, input) };
  const { rowCount } = await transaction
    .insert(posts)
    .values({
      id,
      authorId: user.id,
      type: resolveType(input.type, mediaIds),
      body: input.body,
      mediaIds,
      createdAt: now,
      ...attachment,
    })
    .onConflictDoNothing();
  if (rowCount === 0) throw createIdConflictError('post');
  return selectPost(transaction, [user.id, id]);
}

export async function getOwnPost({ transaction, user }: Operation, id: string): Promise<PostRow> {
  const [post] = await transaction
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), eq(posts.authorId, user.id)));
  if (!post) throw createNotFoundError('post');
  return post;
}

export async function updatePost(
  operation: Operation,
  postId: string,
  patch: PostPatch,
): Promise<Post> {
  const { transaction, user } = operation;
  await authorizePublication(operation, 'edit', [patch.body]);
  const post = await getOwnPost(operation, postId);
  const { id } = post;
  if (post.isHidden)
    throw new ApiError(409, 'content_under_review', `post ${id} is hidden until review`);
  const mediaIds = await attachOwnPhotos(
    operation,
    { type: 'post', id },
    patch.mediaIds ?? post.mediaIds,
  );
  if (patch.body === '' && mediaIds.length === 0 && !post.card)
    throw new ApiError(400, 'invalid_request', 'a post without a card needs body or mediaIds');
  await transaction
    .update(posts)
    .set({ body: patch.body, mediaIds, type: resolveType(post.type, mediaIds), isEdited: true })
    .where(eq(posts.id, id));
  return selectPost(transaction, [user.id, id]);
}

/** The caller authorizes the deletion. */
export async function deletePost(operation: Operation, id: string): Promise<void> {
  const { transaction } = operation;
  await unpublishRecipe(operation, id);
  await detachPhotos(transaction, 'post', [id]);
  await detachPhotos(transaction, 'postRecipe', [id]);
  await transaction.delete(posts).where(eq(posts.id, id));
  await appendJournalEntry(transaction, postDeletionEntry, { id });
}

export const postDeletionEntry: JournalEntryType<{ id: string }> = {
  name: 'postDeletion',
  async replayEntry(transaction, context, { id }) {
    const [row] = await transaction
      .select({ author: users })
      .from(posts)
      .innerJoin(users, eq(users.id, posts.authorId))
      .where(eq(posts.id, id));
    if (!row) return transaction.delete(posts).where(eq(posts.id, id));
    const now = new Date(context.clock.getTime());
    return deletePost({ transaction, context, now, user: { ...row.author, tokenHash: '' } }, id);
  },
};
