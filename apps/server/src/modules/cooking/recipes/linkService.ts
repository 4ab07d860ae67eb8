import type { SharedRecipe } from '@tarelka/core/cooking/recipes/endpoints';
import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import { creditRecipeSource } from '@tarelka/core/cooking/recipes/recipeSource';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Database } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { grantSubjectMedia, listSubjectMedia } from '../../platform/media/references';
import { createSignedMediaUrl, type SignableFile } from '../../platform/media/signedUrls';
import { findLinkTarget } from './linkRepository';
import { snapshotRecipe } from './recipeSnapshots';

interface LinkedRecipe {
  /** Has only the media that the record may use and that is uploaded. */
  content: RecipeContent;
  /** The synced record as a subject of media references; null for a bundled recipe. */
  mediaSubject: { type: string; id: string } | null;
  photos: SignableFile[];
  /** `authorName` is null when the owner of the link did not write the recipe. */
  source: { recipeId: string; authorName: string | null };
}

/** A link shows the recipe as its owner sees it now, so it ends with the owner's access. */
async function resolveLink(database: Database, code: string): Promise<LinkedRecipe> {
  const target = await findLinkTarget(database, code);
  const snapshot =
    target && (await snapshotRecipe(database, target.owner, target.recipeId, target.language));
  if (!snapshot)
    throw new ApiError(404, 'recipe_link_not_found', 'code matches no link with a readable recipe');
  const { content, record } = snapshot;
  const source = {
    recipeId: target.recipeId,
    authorName: record?.isOwn ? target.owner.name : null,
  };
  if (!record) return { content, mediaSubject: null, photos: [], source };

  const mediaSubject = { type: 'recipes', id: `${record.scopeId}/${record.id}` };
  const files = await listSubjectMedia(database, mediaSubject.type, [mediaSubject.id]);
  const photos = content.photoMediaIds.flatMap((id) =>
    files.filter(({ mediaId }) => mediaId === id).map(({ urlVersion }) => ({ id, urlVersion })),
  );
  return {
    photos,
    content: { ...content, photoMediaIds: photos.map(({ id }) => id) },
    mediaSubject,
    source,
  };
}

export async function getSharedRecipe(context: ServerContext, code: string): Promise<SharedRecipe> {
  const { content, photos } = await resolveLink(context.database, code);
  return { content, photoUrls: photos.map((photo) => createSignedMediaUrl(context, photo)) };
}

/** Returns the content for `userId` to save; its media stays readable after the link is revoked. */
export async function copySharedRecipe(
  database: Database,
  code: string,
  userId: string,
): Promise<RecipeContent> {
  const { content, mediaSubject, source } = await resolveLink(database, code);
  if (mediaSubject) await grantSubjectMedia(database, mediaSubject, userId, content.photoMediaIds);
  return creditRecipeSource(content, source);
}
