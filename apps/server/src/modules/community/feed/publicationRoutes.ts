import * as endpoints from '@tarelka/core/community/feed/postEndpoints';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/registerEndpoint';
import { lockScopes } from '../../platform/sync/scopeRepository';
import { registerWriteEndpoint, type Operation } from './operation';
import { authorizePublication } from './permissions';
import { assertEditable, deletePost } from './postService';
import { createNotFoundError } from './queries';
import { matchRecipePosts, publishRecipe } from './recipePublication';
import { posts, type PostRow } from './tables';

async function lockRecipePosts(
  { transaction, user }: Operation,
  recipeId: string,
): Promise<Pick<PostRow, 'id' | 'isHidden'>[]> {
  await lockScopes(transaction, [user.id, user.householdId]);
  const rows = await transaction
    .select({ id: posts.id, isHidden: posts.isHidden })
    .from(posts)
    .where(matchRecipePosts(user.id, recipeId));
  if (rows.length === 0) throw createNotFoundError('recipe post');
  return rows;
}

async function updateRecipePosts(operation: Operation, recipeId: string): Promise<void> {
  const recipePosts = await lockRecipePosts(operation, recipeId);
  await authorizePublication(operation, 'edit', []);
  for (const post of recipePosts) {
    assertEditable(post);
    const columns = await publishRecipe(operation, post.id, { recipeId, language: 'en' });
    await operation.transaction
      .update(posts)
      .set({ ...columns, isEdited: true })
      .where(eq(posts.id, post.id));
  }
}

export function registerPublicationRoutes(server: FastifyInstance): void {
  registerEndpoint(server, endpoints.getPublicationEndpoint, async ({ user, params }) => {
    const [post] = await server.context.database
      .select()
      .from(posts)
      .where(matchRecipePosts(user.id, params.id))
      .orderBy(posts.position)
      .limit(1);
    if (!post?.recipe) throw createNotFoundError('recipe post');
    return { postId: post.id, recipe: post.recipe };
  });
  registerWriteEndpoint(server, endpoints.updatePublicationEndpoint, (operation, { params }) =>
    updateRecipePosts(operation, params.id),
  );
  registerWriteEndpoint(
    server,
    endpoints.deletePublicationEndpoint,
    async (operation, { params }) => {
      for (const { id } of await lockRecipePosts(operation, params.id))
        await deletePost(operation, id);
    },
  );
}
