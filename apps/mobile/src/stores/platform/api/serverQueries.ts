import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryFilters,
} from '@tanstack/react-query';
import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '@tarelka/core/platform/api/endpoint';
import { getErrorCode } from '@tarelka/core/platform/api/errors';
import { CURSOR_PAGING_OPTIONS, type Page } from '@tarelka/core/platform/api/paging';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { useMemo } from 'react';
import { getSession } from '../sessions/sessionStore';
import type { QueryResult } from '../sync/defineLocalQuery';
import { queryClient } from './queryClient';

const ROOT_KEY = 'community';
const MAX_EAGER_PAGE_COUNT = 5;

export interface PagedResult<Item> extends QueryResult<Item[]> {
  isLoadingMore: boolean;
  /** Does nothing on the last page and while a request is running. */
  loadMore: () => unknown;
}

type PageItem<Definition extends Endpoint> =
  EndpointResponse<Definition> extends Page<infer Item> ? Item : never;

export function isNotFound(error: unknown): boolean {
  return getErrorCode(error) === 'not_found';
}

/** Cached data is withheld once the server answers 404, so hidden content does not stay on screen. */
export function useEndpointQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
  isEnabled = true,
): QueryResult<EndpointResponse<Definition>> {
  const { data, error, refetch } = useQuery({
    queryKey: [ROOT_KEY, endpoint.path, input],
    queryFn: () => getSession().api.callEndpoint(endpoint, input),
    enabled: isEnabled,
    staleTime: 0,
  });
  return { data: isNotFound(error) ? undefined : data, error, refetch };
}

export function usePagedQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition> & { query: object },
): PagedResult<PageItem<Definition>> & { hasMore: boolean } {
  const query = useInfiniteQuery({
    queryKey: [ROOT_KEY, endpoint.path, input],
    queryFn: ({ pageParam: cursor }) =>
      getSession().api.callEndpoint(endpoint, {
        ...input,
        query: { ...input.query, cursor },
      }) as Promise<Page<PageItem<Definition>>>,
    ...CURSOR_PAGING_OPTIONS,
    staleTime: 0,
  });
  const { data, error } = query;
  return {
    data: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
    error,
    refetch: query.isFetchNextPageError ? query.fetchNextPage : query.refetch,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}

export function matchEndpoints(...endpoints: Endpoint[]): QueryFilters {
  return {
    queryKey: [ROOT_KEY],
    predicate: ({ queryKey }) => endpoints.some(({ path }) => path === queryKey[1]),
  };
}

export function reloadQueries(...endpoints: Endpoint[]): Promise<void> {
  return queryClient.invalidateQueries(matchEndpoints(...endpoints));
}

export function reloadAllQueries(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT_KEY] });
}

/** Each loaded page costs a request, so a long list is refreshed at most once a minute. */
export function refreshActiveQueries(): void {
  void queryClient.refetchQueries(
    {
      queryKey: [ROOT_KEY],
      type: 'active',
      predicate(query) {
        const data = query.state.data as Partial<InfiniteData<unknown>> | undefined;
        return (data?.pages?.length ?? 1) <= MAX_EAGER_PAGE_COUNT || query.isStaleByTime(MINUTE_MS);
      },
    },
    { cancelRefetch: false },
  );
}
