import { useInfiniteQuery } from '@tanstack/react-query';
import { CURSOR_PAGING_OPTIONS, type Page } from '@tarelka/core/platform/api/paging';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from './ErrorNotice';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  cacheKey: string;
  fetchPage: (query: { cursor?: string }) => Promise<Page<Item>>;
  emptyState: ReactNode;
  /** Must return a keyed element. */
  children: (item: Item) => ReactElement;
}

export function PagedList<Item>({
  cacheKey,
  fetchPage,
  emptyState,
  children,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey: [cacheKey],
    queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam }),
    ...CURSOR_PAGING_OPTIONS,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  return (
    <QueryView query={query}>
      {(items) => (
        <>
          {items.length === 0 ? emptyState : items.map(children)}
          <ErrorNotice error={query.error} />
          {query.hasNextPage && (
            <button disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
              {t('showMore')}
            </button>
          )}
        </>
      )}
    </QueryView>
  );
}
