import { CodedError } from '@tarelka/core/platform/api/errors';
import type { ReactNode } from 'react';
import type { QueryResult } from '../../stores/platform/sync/defineLocalQuery';
import { ErrorState } from './EmptyState';
import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  /** The result of a query store or of React Query. */
  query: QueryResult<Data>;
  skeletonHeights?: readonly number[];
  children: (data: Data) => ReactNode;
}

/** Renders the loading, error and offline states of `query`, or `children` with its data. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton heights={skeletonHeights} />
  );
}

interface QueryScreenProps<Data> extends Omit<QueryViewProps<Data | null>, 'children'> {
  title: string;
  children: (data: Data) => ReactNode;
}

/** For a route whose `children` render their own `Screen` from one record; null is "not found". */
export function QueryScreen<Data>({
  title,
  query,
  skeletonHeights,
  children,
}: QueryScreenProps<Data>): ReactNode {
  const data = query.isOutdated ? undefined : query.data;
  if (data !== undefined && data !== null) return children(data);
  return (
    <Screen title={title}>
      <QueryView query={{ ...query, data }} skeletonHeights={skeletonHeights}>
        {() => (
          <ErrorState
            error={new CodedError('not_found', 'query returned null')}
            onRetry={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}
