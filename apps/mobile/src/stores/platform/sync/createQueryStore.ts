import isDeepEqual from 'fast-deep-equal/es6';
import { useEffect, useMemo, useState } from 'react';
import { create } from 'zustand';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import { observeSessions, useSessionStore } from '../sessions/sessionStore';

/** Unobserved results kept for instant return visits, such as the previous diary day. */
const MAX_CACHED_KEY_COUNT = 16;

/** `data` is undefined until the first load. React Query results have the same shape. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
  /** `data` lacks a write that committed before this observer mounted; no form may start from it. */
  isOutdated?: boolean;
}

interface QueryEntry<Data> {
  data?: Data;
  error: unknown;
}

interface QueryStoreOptions<Data, Parameters extends unknown[]> {
  /** The query runs again after a transaction changes one of these topics. */
  topics: readonly string[];
  /** Reloads ahead of the other queries, for the data that confirms a user's write. */
  hasPriority?: boolean;
  /** `parameters` must survive a JSON round trip. */
  load: (records: RecordRepository, ...parameters: Parameters) => Promise<Data>;
}

/**
 * Creates a zustand store of SQLite query results and returns its hook. Results follow local
 * writes and pulled changes, and are dropped when the session ends.
 */
export function createQueryStore<Data, Parameters extends unknown[] = []>(
  options: QueryStoreOptions<Data, Parameters>,
): (...parameters: Parameters) => QueryResult<Data> {
  const useEntries = create<Record<string, QueryEntry<Data>>>(() => ({}));
  /** The value of `changeCount` at which each entry was read. */
  const loadedChangeCounts = new WeakMap<QueryEntry<Data>, number>();
  let changeCount = 0;
  const observerCounts = new Map<string, number>();
  /** Keys being loaded, mapped to whether their result became stale meanwhile. */
  const activeLoads = new Map<string, boolean>();

  async function loadEntry(key: string): Promise<void> {
    const { session } = useSessionStore.getState();
    if (!session) return;
    const isLoading = activeLoads.has(key);
    activeLoads.set(key, isLoading);
    if (isLoading) return;
    const initialChangeCount = changeCount;
    const entry = await options.load(session.records, ...(JSON.parse(key) as Parameters)).then(
      (data): QueryEntry<Data> => ({ data, error: null }),
      (error: unknown): QueryEntry<Data> => ({ error }),
    );
    const isStale = activeLoads.get(key);
    activeLoads.delete(key);
    const isRelevant = useSessionStore.getState().session === session && observerCounts.has(key);
    if (isRelevant) {
      const cachedEntry = useEntries.getState()[key];
      const currentEntry = cachedEntry && isDeepEqual(entry, cachedEntry) ? cachedEntry : entry;
      loadedChangeCounts.set(currentEntry, initialChangeCount);
      useEntries.setState({ [key]: currentEntry });
    }
    if (isStale) await loadEntry(key);
  }

  function evictUnobservedEntries(retainedCount: number): void {
    const entries = Object.entries(useEntries.getState());
    const retained = entries.filter(
      ([key], index) => observerCounts.has(key) || index >= entries.length - retainedCount,
    );
    if (retained.length < entries.length) useEntries.setState(Object.fromEntries(retained), true);
  }

  function isEntryOlder(entry: QueryEntry<Data> | undefined, minChangeCount: number): boolean {
    return entry !== undefined && (loadedChangeCounts.get(entry) ?? 0) < minChangeCount;
  }

  function reloadObservedEntries(): void {
    for (const key of observerCounts.keys()) void loadEntry(key);
  }

  function observeKey(key: string): () => void {
    observerCounts.set(key, (observerCounts.get(key) ?? 0) + 1);
    // An entry misses its reload when its last observer unmounts right after a write.
    const entry = useEntries.getState()[key];
    const needsLoad = entry?.data === undefined || isEntryOlder(entry, changeCount);
    if (observerCounts.get(key) === 1 && needsLoad) void loadEntry(key);
    return () => {
      const remainingCount = (observerCounts.get(key) ?? 1) - 1;
      if (remainingCount > 0) observerCounts.set(key, remainingCount);
      else observerCounts.delete(key);
      evictUnobservedEntries(MAX_CACHED_KEY_COUNT);
    };
  }

  observeSessions(({ records }) => {
    const unsubscribe = records.database.subscribeToChanges((changedTopics) => {
      if (!options.topics.some((topic) => changedTopics.has(topic))) return;
      changeCount++;
      evictUnobservedEntries(0);
      if (options.hasPriority) reloadObservedEntries();
      else setTimeout(reloadObservedEntries);
    });
    return () => {
      unsubscribe();
      useEntries.setState({}, true);
    };
  });

  return function useQueryResult(...parameters) {
    const key = JSON.stringify(parameters);
    const entry = useEntries((entries) => entries[key]);
    const [mountChangeCount] = useState(changeCount);
    const isOutdated = useEntries((entries) => isEntryOlder(entries[key], mountChangeCount));
    useEffect(() => observeKey(key), [key]);
    return useMemo(
      () => ({
        data: entry?.data,
        error: entry?.error ?? null,
        isOutdated,
        refetch: () => loadEntry(key),
      }),
      [entry, isOutdated, key],
    );
  };
}
