import { loadBundledRecipes } from '@tarelka/catalog/loadBundledRecipes';
import { recipeContentSchema, type RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import type { Language } from '@tarelka/core/platform/common/language';
import { and, eq, inArray, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../../database/connection';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { recipes } from './tables';

export interface RecipeSnapshot {
  /** Its media ids come from a client: pass them through the media references before signing one. */
  content: RecipeContent;
  /** The synced record; null for a bundled recipe. */
  record: { id: string; scopeId: string; isOwn: boolean } | null;
}

/**
 * Copies the current content of a personal, family or bundled recipe of `user`, for a link or a
 * post. `language` selects the text of a bundled recipe. Returns null for any other id.
 */
export async function snapshotRecipe(
  database: Database,
  user: Pick<SessionUser, 'id' | 'householdId'>,
  recipeId: string,
  language: Language,
): Promise<RecipeSnapshot | null> {
  if (!z.uuid().safeParse(recipeId).success) {
    const bundledRecipe = loadBundledRecipes(language).find(({ id }) => id === recipeId);
    return bundledRecipe
      ? { content: recipeContentSchema.parse(bundledRecipe), record: null }
      : null;
  }
  const [row] = await database
    .select()
    .from(recipes)
    .where(
      and(
        eq(recipes.id, recipeId),
        inArray(recipes.scopeId, [user.id, user.householdId]),
        not(recipes.deleted),
      ),
    );
  if (!row) return null;
  const { id, scopeId, authorId } = row;
  return {
    // A video stays private: it can hold its location, or be someone else's work.
    content: recipeContentSchema.parse({ ...row, videoMediaId: null }),
    record: { id, scopeId, isOwn: scopeId === user.id || authorId === user.id },
  };
}
