import type { Product } from '@tarelka/core/food/products/product';
import {
  findCustomProduct,
  findProductSnapshot,
} from '../../../repositories/diary/scanning/knownFoodRepository';
import { findCachedProduct } from '../../../repositories/food/products/productCacheRepository';
import { downloadProduct, type LookupSources } from '../../food/products/downloadProduct';

/**
 * Finds the product with the normalized `barcode`: the user's own figures first, then the cache,
 * then the server. Rejects when the request fails and the device does not know the product.
 */
export async function lookUpProduct(
  sources: LookupSources,
  barcode: string,
): Promise<Product | null> {
  const { records } = sources;
  const customProduct = await findCustomProduct(records, barcode);
  if (customProduct) return customProduct;

  const cachedProduct = await findCachedProduct(records.database, barcode);
  if (cachedProduct) {
    // Refreshes the cache for the next scan; after a failure the cached copy stays in use.
    downloadProduct(sources, barcode).catch(() => undefined);
    return cachedProduct;
  }

  try {
    return await downloadProduct(sources, barcode);
  } catch (error) {
    const snapshot = await findProductSnapshot(records, barcode);
    if (!snapshot) throw error;
    return snapshot;
  }
}
