import { createRecipeCard } from '@tarelka/core/community/feed/cards';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Language } from '@tarelka/core/platform/common/language';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import { snapshotRecipe, type RecipeSnapshot } from '../../cooking/recipes/recipeSnapshots';
import { users } from '../../platform/sessions/tables';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { writeRecords } from '../../platform/sync/serverRecords';
import { creditPublicRecipe, reverseCredit } from '../points/credits';
import type { Operation, SystemOperation } from './operation';
import { attachReadablePhotos } from './photos';
import { createNotFoundError } from './queries';
import { buildRemovedSql } from './sqlFragments';
import { posts, type PostRow } from './tables';

function setVisibility(
  { transaction, context, user }: Operation,
  { id, scopeId }: { id: string; scopeId: string },
  visibility: Recipe['visibility'],
): Promise<void> {
  return writeRecords(transaction, context, user, [
    { table: 'recipes', scopeId, id, values: { visibility } },
  ]);
}

/** A copy of another user's recipe earns no points. */
async function markRecipePublic(
  operation: Operation,
  { content, record }: RecipeSnapshot,
): Promise<void> {
  if (!record) return;
  const { transaction, user, now } = operation;
  await setVisibility(operation, record, 'public');
  if (!content.sourceRecipeId)
    await creditPublicRecipe(transaction, user.id, record.id, now.getTime());
}

/** Leaves out the posts that a moderator removed. */
export function matchRecipePosts(authorId: string, recipeId: string): SQL | undefined {
  return and(
    eq(posts.authorId, authorId),
    eq(posts.recipeId, recipeId),
    sql.raw(`not ${buildRemovedSql('post', 'posts.id')}`),
  );
}

/** Makes the recipe public and returns the columns of its post. The user's scopes must be locked. */
export async function publishRecipe(
  operation: Operation,
  postId: string,
  { recipeId, language }: { recipeId: string; language: Language },
): Promise<Pick<PostRow, 'card' | 'recipe' | 'recipeId'>> {
  const { transaction, user } = operation;
  const snapshot = await snapshotRecipe(transaction, user, recipeId, language);
  if (!snapshot) throw createNotFoundError('recipe');
  const { content, record } = snapshot;
  if (record && !record.isOwn)
    throw new ApiError(
      403,
      'recipe_not_own',
      `recipe ${recipeId} belongs to another household member`,
    );
  assertTextAllowed([
    content.title,
    content.sourceAuthor ?? '',
    ...content.steps,
    ...content.ingredients.flatMap(({ line, section }) => [line, section ?? '']),
  ]);
  const photoMediaIds = await attachReadablePhotos(
    operation,
    { type: 'postRecipe', id: postId },
    content.photoMediaIds,
  );
  // Tags are the author's private filing.
  const recipe = { ...content, photoMediaIds, tags: [] };
  await markRecipePublic(operation, snapshot);
  return { recipe, card: createRecipeCard(recipe), recipeId: record?.id ?? null };
}

/** Locks the scopes of the author and acts as them. Returns null unless the post has a saved recipe. */
async function lockPostedRecipe(
  operation: SystemOperation,
  postId: string,
): Promise<{
  authorOperation: Operation;
  recipeId: string;
  snapshot: RecipeSnapshot | null;
} | null> {
  const { transaction } = operation;
  const [post] = await transaction
    .select({ recipeId: posts.recipeId, author: users })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(eq(posts.id, postId));
  if (!post?.recipeId) return null;
  const { recipeId, author } = post;
  await lockScopes(transaction, [author.id, author.householdId]);
  return {
    authorOperation: { ...operation, user: { ...author, tokenHash: '' } },
    recipeId,
    snapshot: await snapshotRecipe(transaction, author, recipeId, 'en'),
  };
}

/** Undoes `publishRecipe` when `postId` is the last post of its recipe. */
export async function unpublishRecipe(operation: SystemOperation, postId: string): Promise<void> {
  const postedRecipe = await lockPostedRecipe(operation, postId);
  if (!postedRecipe) return;
  const { authorOperation, recipeId, snapshot } = postedRecipe;
  const { transaction, user, now } = authorOperation;
  const isOtherPost = and(matchRecipePosts(user.id, recipeId), ne(posts.id, postId));
  if ((await transaction.$count(posts, isOtherPost)) > 0) return;
  if (snapshot?.record) await setVisibility(authorOperation, snapshot.record, 'private');
  await reverseCredit(transaction, user.id, { reason: 'recipe', refId: recipeId }, now.getTime());
}

/** Undoes `unpublishRecipe`. */
export async function republishRecipe(operation: SystemOperation, postId: string): Promise<void> {
  const postedRecipe = await lockPostedRecipe(operation, postId);
  if (postedRecipe?.snapshot)
    await markRecipePublic(postedRecipe.authorOperation, postedRecipe.snapshot);
}
