import { createRecipeCard } from '@tarelka/core/community/feed/cards';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Language } from '@tarelka/core/platform/common/language';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { and, eq, ne } from 'drizzle-orm';
import { snapshotRecipe } from '../../cooking/recipes/recipeSnapshots';
import { users } from '../../platform/sessions/tables';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { writeRecords } from '../../platform/sync/serverRecords';
import { creditPublicRecipe, reversePublicRecipe } from '../points/credits';
import type { Operation } from './operation';
import { attachReadablePhotos } from './photos';
import { createNotFoundError } from './queries';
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

/** Makes the recipe public and returns the columns of its post. The user's scopes must be locked. */
export async function publishRecipe(
  operation: Operation,
  postId: string,
  { recipeId, language }: { recipeId: string; language: Language },
): Promise<Pick<PostRow, 'card' | 'recipe' | 'recipeId'>> {
  const { transaction, user, now } = operation;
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
  if (record) {
    await setVisibility(operation, record, 'public');
    await creditPublicRecipe(transaction, user.id, record.id, now.getTime());
  }
  return { recipe, card: createRecipeCard(recipe), recipeId: record?.id ?? null };
}

/** Undoes `publishRecipe` when `postId` is the last post of its recipe. */
export async function unpublishRecipe(operation: Operation, postId: string): Promise<void> {
  const { transaction, now } = operation;
  const [post] = await transaction
    .select({ recipeId: posts.recipeId, author: { id: users.id, householdId: users.householdId } })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(eq(posts.id, postId));
  if (!post?.recipeId) return;
  const { recipeId, author } = post;
  await lockScopes(transaction, [author.id, author.householdId]);
  const isOtherPost = and(
    eq(posts.authorId, author.id),
    eq(posts.recipeId, recipeId),
    ne(posts.id, postId),
  );
  if ((await transaction.$count(posts, isOtherPost)) > 0) return;
  const record = (await snapshotRecipe(transaction, author, recipeId, 'en'))?.record;
  if (record) await setVisibility(operation, record, 'private');
  await reversePublicRecipe(transaction, author.id, recipeId, now.getTime());
}
