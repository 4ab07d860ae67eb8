import { skipToken, useQuery, type Query } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import { queryClient } from '../api/queryClient';
import { observeSessions, useSessionStore } from '../sessions/sessionStore';

/** `data` is undefined until the first load. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
  /** `data` lacks a write that committed before this observer mounted; no form may start from it. */
  isOutdated?: boolean;
}

interface LocalQueryOptions<Data, Parameters extends unknown[]> {
  /** The query runs again after a transaction changes one of these topics. */
  topics: readonly string[];
  /** Reloads ahead of the other queries, for the data that confirms a user's write. */
  hasPriority?: boolean;
  /** `parameters` become part of the query key. */
  load: (records: RecordRepository, ...parameters: Parameters) => Promise<Data>;
}

interface Snapshot<Data = unknown> {
  value: Data;
  /** The number of changes of the query's topics when the read started. */
  revision: number;
}

let definitionCount = 0;

/** Returns a hook that reads SQLite through React Query and follows local and pulled changes. */
export function defineLocalQuery<Data, Parameters extends unknown[] = []>({
  topics,
  hasPriority,
  load,
}: LocalQueryOptions<Data, Parameters>): (...parameters: Parameters) => QueryResult<Data> {
  const queryKey = ['local', definitionCount++];
  let revision = 0;

  async function refetchObservedQueries(): Promise<void> {
    const minRevision = revision;
    const filters = {
      queryKey,
      predicate: ({ state }: Query) =>
        ((state.data as Snapshot | undefined)?.revision ?? -1) < minRevision,
    };
    // A read in progress completes, so that a long pull cannot starve it, and is then repeated.
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }

  observeSessions(({ records }) =>
    records.database.subscribeToChanges((changedTopics) => {
      if (!topics.some((topic) => changedTopics.has(topic))) return;
      revision++;
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      if (hasPriority) void refetchObservedQueries();
      else setTimeout(() => void refetchObservedQueries());
    }),
  );

  return function useLocalQuery(...parameters) {
    const records = useSessionStore(({ session }) => session?.records);
    const [mountRevision] = useState(revision);
    const { data, error, refetch } = useQuery(
      {
        queryKey: [...queryKey, records?.userId, ...parameters],
        queryFn: records
          ? async (): Promise<Snapshot<Data>> => ({
              revision,
              value: await load(records, ...parameters),
            })
          : skipToken,
        staleTime: ({ state }) => (state.data?.revision === revision ? Infinity : 0),
        retry: false,
        select: useCallback(
          (snapshot: Snapshot<Data>) => ({
            value: snapshot.value,
            isOutdated: snapshot.revision < mountRevision,
          }),
          [mountRevision],
        ),
      },
      queryClient,
    );
    return useMemo(
      () => ({ data: data?.value, isOutdated: data?.isOutdated, error, refetch }),
      [data, error, refetch],
    );
  };
}
