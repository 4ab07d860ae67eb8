import * as endpoints from '@tarelka/core/community/feed/postEndpoints';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { isNotFound, reloadAllQueries, useEndpointQuery } from '../../platform/api/serverQueries';
import { uploadMedia } from '../../platform/media/mediaActions';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import { syncNow } from '../../platform/sync/syncStore';

/** The server sets `visibility`, so this is known offline too. */
export function isRecipePosted({ collection, isOwn, visibility }: Recipe): boolean {
  return collection !== 'bundled' && isOwn && visibility === 'public';
}

export function usePublication(id: string): QueryResult<endpoints.RecipePublication> {
  return useEndpointQuery(endpoints.getPublicationEndpoint, { params: { id } });
}

export async function updatePublication({ id, photoMediaIds }: Recipe): Promise<void> {
  await Promise.all(photoMediaIds.map((mediaId) => uploadMedia(mediaId)));
  // The server snapshots its own copy of the recipe.
  await syncNow();
  await getSession().api.callEndpoint(endpoints.updatePublicationEndpoint, { params: { id } });
  await reloadAllQueries();
}

export async function deletePublication(id: string): Promise<void> {
  try {
    await getSession().api.callEndpoint(endpoints.deletePublicationEndpoint, { params: { id } });
  } catch (error) {
    if (!isNotFound(error)) throw error;
  }
  void reloadAllQueries();
}
