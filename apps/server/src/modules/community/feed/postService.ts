import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { createChallengeCard, type SharedCard } from '@tarelka/core/community/feed/cards';
import type { Post, PostInput, PostPatch, PostType } from '@tarelka/core/community/feed/post';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { and, eq } from 'drizzle-orm';
import { appendJournalEntry, type JournalEntryType } from '../../platform/journal/journal';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { selectChallenge } from '../challenges/repository';
import { createSystemOperation, type Operation, type SystemOperation } from './operation';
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

export function assertEditable({ id, isHidden }: Pick<PostRow, 'id' | 'isHidden'>): void {
  if (isHidden)
    throw new ApiError(409, 'content_under_review', `post ${id} is hidden until review`);
}

/** A contest takes neither a bundled recipe nor a copy. */
export function assertOriginalRecipe({
  recipeId,
  recipe,
}: Pick<PostRow, 'recipeId' | 'recipe'>): void {
  if (!recipeId)
    throw new ApiError(403, 'recipe_not_own', 'recipeId must be a recipe that the user saved');
  if (recipe?.sourceRecipeId)
    throw new ApiError(
      403,
      'recipe_is_copy',
      `recipe ${recipeId} is a copy of ${recipe.sourceRecipeId}`,
    );
}

type PostContent = Pick<PostRow, 'type' | 'body' | 'mediaIds' | 'card' | 'recipe' | 'recipeId'>;

async function publishContent(
  operation: Operation,
  id: string,
  input: PostInput,
): Promise<PostContent> {
  const mediaIds = await attachOwnPhotos(operation, { type: 'post', id }, input.mediaIds);
  const attachment =
    input.type === 'recipe'
      ? await publishRecipe(operation, id, input)
      : { card: await resolveCard(operation, input), recipe: null, recipeId: null };
  return { type: resolveType(input.type, mediaIds), body: input.body, mediaIds, ...attachment };
}

/** Applies a repeated request, whose draft may have changed after the first response was lost. */
async function replacePost(operation: Operation, post: PostRow, input: PostInput): Promise<void> {
  const { transaction, user } = operation;
  const { id } = post;
  await authorizePublication(operation, 'edit', [input.body]);
  assertEditable(post);
  if (input.type !== 'recipe' || input.recipeId !== post.recipeId) {
    await unpublishRecipe(operation, id);
    await detachPhotos(transaction, 'postRecipe', [id]);
  }
  const content = await publishContent(operation, id, input);
  if ((await selectPost(transaction, [user.id, id])).contest) assertOriginalRecipe(content);
  if (isDeepStrictEqual({ ...post, ...content }, post)) return;
  await transaction
    .update(posts)
    .set({ ...content, isEdited: true })
    .where(eq(posts.id, id));
}

async function insertPost(operation: Operation, id: string, input: PostInput): Promise<void> {
  const { transaction, user, now } = operation;
  await authorizePublication(operation, 'post', [input.body]);
  const content = await publishContent(operation, id, input);
  const { rowCount } = await transaction
    .insert(posts)
    .values({ ...content, id, authorId: user.id, createdAt: now })
    .onConflictDoNothing();
  if (rowCount === 0) throw createIdConflictError('post');
}

async function findOwnPost(
  { transaction, user }: Operation,
  id: string,
): Promise<PostRow | undefined> {
  const isOwnPost = and(eq(posts.id, id), eq(posts.authorId, user.id));
  return (await transaction.select().from(posts).where(isOwnPost))[0];
}

export async function createPost(operation: Operation, input: PostInput): Promise<Post> {
  const { transaction, user } = operation;
  const id = input.id?.toLowerCase() ?? randomUUID();
  // The lock also serializes repeated requests.
  await lockScopes(transaction, [user.id, user.householdId]);
  const storedPost = await findOwnPost(operation, id);
  await (storedPost ? replacePost(operation, storedPost, input) : insertPost(operation, id, input));
  return selectPost(transaction, [user.id, id]);
}

export async function getOwnPost(operation: Operation, id: string): Promise<PostRow> {
  const post = await findOwnPost(operation, id);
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
  assertEditable(post);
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
export async function deletePost(operation: SystemOperation, id: string): Promise<void> {
  const { transaction } = operation;
  await unpublishRecipe(operation, id);
  await detachPhotos(transaction, 'post', [id]);
  await detachPhotos(transaction, 'postRecipe', [id]);
  await transaction.delete(posts).where(eq(posts.id, id));
  await appendJournalEntry(transaction, postDeletionEntry, { id });
}

export const postDeletionEntry: JournalEntryType<{ id: string }> = {
  name: 'postDeletion',
  replayEntry: (transaction, context, { id }) =>
    deletePost(createSystemOperation(transaction, context), id),
};
