import { useState } from 'react';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** Keeps the first record that `query` finds, so that a sync never resets or closes its editor. */
export function useFirstResult<Data>(query: QueryResult<Data>): QueryResult<Data> {
  const [firstResult, setFirstResult] = useState<QueryResult<Data> | null>(null);
  if (!firstResult && query.data && !query.isOutdated) setFirstResult(query);
  return firstResult ?? query;
}
