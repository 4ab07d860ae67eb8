import type { Catalog } from '@tarelka/core/catalog/catalogTypes';
import { parseCatalog } from '@tarelka/core/catalog/parseCatalog';
import { useEffect } from 'react';
import { create } from 'zustand';
import type { QueryResult } from '../createQueryStore';
import { getServices } from '../servicesStore';

const useCatalogStore = create<QueryResult<Catalog>>(() => ({
  data: undefined,
  error: null,
  refetch: preloadCatalog,
}));

let catalogPromise: Promise<Catalog> | null = null;

/** Loads the catalog once and keeps it in memory. After a failure, the next call tries again. */
export function getCatalog(): Promise<Catalog> {
  if (catalogPromise) return catalogPromise;
  catalogPromise = getServices().readTextAsset('foods').then(parseCatalog);
  catalogPromise.then(
    (data) => useCatalogStore.setState({ data }),
    (error: unknown) => {
      catalogPromise = null;
      useCatalogStore.setState({ error });
    },
  );
  useCatalogStore.setState({ error: null });
  return catalogPromise;
}

/** Starts loading; a failure is reported through `useCatalogQuery`. */
export function preloadCatalog(): void {
  void getCatalog();
}

/** The catalog with its failure state and retry, for `QueryView`. */
export function useCatalogQuery(): QueryResult<Catalog> {
  useEffect(preloadCatalog, []);
  return useCatalogStore();
}

/** Null until the catalog is loaded. */
export function useCatalog(): Catalog | null {
  return useCatalogQuery().data ?? null;
}
