import { listRecipeMediaIds } from '@tarelka/core/cooking/recipes/recipe';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { mediaReferences } from '../../platform/media/tables';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { listRecords, writeRecords, type RecordWrite } from '../../platform/sync/serverRecords';

/** The user's files in recipes that outlive the account: family recipes and other users' copies. */
interface SharedMedia {
  scopeIds: Set<string>;
  mediaIds: Set<string | null>;
}

export async function findSharedRecipeMedia(
  transaction: Transaction,
  userId: string,
): Promise<SharedMedia> {
  const { ownerId, subjectType, scopeId, isActive } = mediaReferences;
  const rows = await transaction
    .select()
    .from(mediaReferences)
    .where(and(eq(ownerId, userId), eq(subjectType, 'recipes'), ne(scopeId, userId), isActive));
  return {
    scopeIds: new Set(rows.flatMap((row) => row.scopeId ?? [])),
    mediaIds: new Set(rows.map((row) => row.mediaId)),
  };
}

/** Without this, the recipes would show an unavailable photo instead of their cover. */
export async function detachSharedRecipeMedia(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  { scopeIds, mediaIds }: SharedMedia,
): Promise<void> {
  for (const scopeId of scopeIds) {
    const recipes = await listRecords(transaction, context, 'recipes', scopeId);
    const writes = recipes
      .filter(({ values }) => listRecipeMediaIds(values).some((mediaId) => mediaIds.has(mediaId)))
      .map(({ id, values: { photoMediaIds, videoMediaId } }): RecordWrite => ({
        table: 'recipes',
        scopeId,
        id,
        values: {
          photoMediaIds: photoMediaIds.filter((mediaId) => !mediaIds.has(mediaId)),
          videoMediaId: mediaIds.has(videoMediaId) ? null : videoMediaId,
        },
      }));
    await writeRecords(transaction, context, user, writes);
  }
}
