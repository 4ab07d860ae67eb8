import { useState } from 'react';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** Keeps the previous data while `query` loads for new parameters, so the scroll offset survives. */
export function useRetainedResult<Data>(query: QueryResult<Data>): QueryResult<Data> {
  const [retainedData, setRetainedData] = useState(query.data);
  if (query.data !== undefined && query.data !== retainedData) setRetainedData(query.data);
  return query.error ? query : { ...query, data: query.data ?? retainedData };
}
