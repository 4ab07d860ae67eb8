import { useEffect } from 'react';
import { create } from 'zustand';
import type { TextAssetName } from '../../../services/platform/assets/types';
import { getServices } from '../common/servicesStore';
import type { QueryResult } from '../sync/defineLocalQuery';

interface AssetStore<Data> {
  /** Reads the asset once and keeps it in memory. After a failure, the next call tries again. */
  loadAsset: () => Promise<Data>;
  /** Starts loading; a failure is reported through `useAsset`. */
  preloadAsset: () => void;
  /** The asset with its failure state and retry, for `QueryView`. */
  useAsset: () => QueryResult<Data>;
}

export function createAssetStore<Data>(
  name: TextAssetName,
  parseAsset: (text: string) => Data,
): AssetStore<Data> {
  const useResult = create<QueryResult<Data>>(() => ({
    data: undefined,
    error: null,
    refetch: preloadAsset,
  }));
  let dataPromise: Promise<Data> | null = null;

  function loadAsset(): Promise<Data> {
    if (dataPromise) return dataPromise;
    dataPromise = getServices().readTextAsset(name).then(parseAsset);
    dataPromise.then(
      (data) => useResult.setState({ data }),
      (error: unknown) => {
        dataPromise = null;
        useResult.setState({ error });
      },
    );
    useResult.setState({ error: null });
    return dataPromise;
  }

  function preloadAsset(): void {
    void loadAsset();
  }

  function useAsset(): QueryResult<Data> {
    useEffect(() => preloadAsset(), []);
    return useResult();
  }

  return { loadAsset, preloadAsset, useAsset };
}
