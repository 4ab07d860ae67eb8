import type { InfiniteData } from '@tanstack/react-query';
import type { Post, PostComment } from '@tarelka/core/community/feed/post';
import {
  getPostEndpoint,
  getPostRecipeEndpoint,
  listCommentsEndpoint,
  listPostsEndpoint,
  listSavedPostsEndpoint,
  type PostFilter,
} from '@tarelka/core/community/feed/postEndpoints';
import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import type { Page } from '@tarelka/core/platform/api/paging';
import { queryClient } from '../../platform/api/queryClient';
import {
  matchEndpoints,
  reloadQueries,
  useEndpointQuery,
  usePagedQuery,
  type PagedResult,
} from '../../platform/api/serverQueries';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';

export function usePosts(filter: PostFilter | 'saved'): PagedResult<Post> {
  const isSaved = filter === 'saved';
  return usePagedQuery(isSaved ? listSavedPostsEndpoint : listPostsEndpoint, {
    query: isSaved ? {} : filter,
  });
}

export function usePost(id: string): QueryResult<Post> {
  return useEndpointQuery(getPostEndpoint, { params: { id } });
}

export function usePostRecipe(id: string): QueryResult<RecipeContent> {
  return useEndpointQuery(getPostRecipeEndpoint, { params: { id } });
}

export function useComments(postId: string): PagedResult<PostComment> & { hasMore: boolean } {
  return usePagedQuery(listCommentsEndpoint, { params: { id: postId }, query: {} });
}

/** Changes the post in every cached list without reloading any; a null result removes it. */
export function updateCachedPost(id: string, updatePost: (post: Post) => Post | null): void {
  const updateItem = (post: Post): Post | null => (post.id === id ? updatePost(post) : post);
  queryClient.setQueriesData<Post>(matchEndpoints(getPostEndpoint), (post) =>
    post?.id === id ? (updatePost(post) ?? undefined) : undefined,
  );
  queryClient.setQueriesData<InfiniteData<Page<Post>>>(
    matchEndpoints(listPostsEndpoint, listSavedPostsEndpoint),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.flatMap((post) => updateItem(post) ?? []),
        })),
      },
  );
}

/** Reloads the counts and the comments of a post. */
export async function reloadPost(id: string): Promise<void> {
  const request = getSession().api.callEndpoint(getPostEndpoint, { params: { id } });
  await Promise.all([
    reloadQueries(listCommentsEndpoint),
    request.then(
      (post) => updateCachedPost(id, () => post),
      () => reloadQueries(getPostEndpoint),
    ),
  ]);
}
