import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { parseCatalog } from '@tarelka/core/food/catalog/parseCatalog';
import { createAssetStore } from '../../platform/assets/createAssetStore';

export const {
  loadAsset: getCatalog,
  preloadAsset: preloadCatalog,
  useAsset: useCatalogQuery,
} = createAssetStore('foods', parseCatalog);

/** Null until the catalog is loaded. */
export function useCatalog(): Catalog | null {
  return useCatalogQuery().data ?? null;
}
