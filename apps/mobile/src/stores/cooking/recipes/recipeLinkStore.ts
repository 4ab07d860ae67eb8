import { useQuery } from '@tanstack/react-query';
import {
  copySharedRecipeEndpoint,
  createRecipeLinkEndpoint,
  getRecipeLinkEndpoint,
  getSharedRecipeEndpoint,
  listMemberLinksEndpoint,
  revokeMemberLinkEndpoint,
  revokeRecipeLinkEndpoint,
  type MemberLink,
  type SharedRecipe,
} from '@tarelka/core/cooking/recipes/endpoints';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { queryClient } from '../../platform/api/queryClient';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import { syncNow } from '../../platform/sync/syncStore';
import { saveRecipeCopy } from './recipeActions';

function getLinkQueryKey(recipeId: string): string[] {
  return ['recipeLink', recipeId];
}

export function useRecipeLink(id: string): QueryResult<{ url: string | null }> {
  return useQuery({
    queryKey: getLinkQueryKey(id),
    queryFn: () => getSession().api.callEndpoint(getRecipeLinkEndpoint, { params: { id } }),
    // The recipe's author may have revoked the link.
    staleTime: 0,
  });
}

/** Pushes local edits first, because the link shows the server's copy. Returns its URL. */
export async function createRecipeLink({ id, language }: Recipe): Promise<string> {
  await syncNow();
  const link = await getSession().api.callEndpoint(createRecipeLinkEndpoint, {
    params: { id },
    body: { language },
  });
  queryClient.setQueryData(getLinkQueryKey(id), link);
  return link.url;
}

export async function revokeRecipeLink(id: string): Promise<void> {
  queryClient.setQueryData(
    getLinkQueryKey(id),
    await getSession().api.callEndpoint(revokeRecipeLinkEndpoint, { params: { id } }),
  );
}

/** The links that other members made to a family recipe of the user. */
export function useMemberLinks(id: string): QueryResult<{ links: MemberLink[] }> {
  return useQuery({
    queryKey: ['memberLinks', id],
    queryFn: () => getSession().api.callEndpoint(listMemberLinksEndpoint, { params: { id } }),
    staleTime: 0,
  });
}

export async function revokeMemberLink(id: string, userId: string): Promise<void> {
  await getSession().api.callEndpoint(revokeMemberLinkEndpoint, { params: { id, userId } });
  await queryClient.invalidateQueries({ queryKey: ['memberLinks', id] });
}

export function useSharedRecipe(code: string): QueryResult<SharedRecipe> {
  return useQuery({
    queryKey: ['sharedRecipe', code],
    queryFn: () => getSession().api.callEndpoint(getSharedRecipeEndpoint, { params: { code } }),
    // A revoked link must not open from the cache.
    gcTime: 0,
  });
}

/** Saves a personal copy once. Returns its id, or null if the user declined the paywall. */
export async function saveSharedRecipe(code: string): Promise<string | null> {
  return saveRecipeCopy(
    await getSession().api.callEndpoint(copySharedRecipeEndpoint, { params: { code } }),
  );
}
