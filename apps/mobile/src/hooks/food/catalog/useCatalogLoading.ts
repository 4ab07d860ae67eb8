import { useEffect } from 'react';
import { preloadCatalog } from '../../../stores/food/catalog/catalogStore';
import { useIsOffline } from '../../../stores/platform/api/networkStore';

/** Loads the catalog after the first paint, and retries a failed load when connectivity changes. */
export function useCatalogLoading(): void {
  const isOffline = useIsOffline();
  useEffect(preloadCatalog, [isOffline]);
}
