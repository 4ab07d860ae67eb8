import type { Catalog } from '@tarelka/core/catalog/catalogTypes';
import { parseCatalog } from '@tarelka/core/catalog/parseCatalog';
import { createAssetStore } from '../createAssetStore';

export const {
  loadAsset: getCatalog,
  preloadAsset: preloadCatalog,
  useAsset: useCatalogQuery,
} = createAssetStore('foods', parseCatalog);

/** Null until the catalog is loaded. */
export function useCatalog(): Catalog | null {
  return useCatalogQuery().data ?? null;
}
