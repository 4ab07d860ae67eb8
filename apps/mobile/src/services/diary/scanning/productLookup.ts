import type { Product } from '@tarelka/core/food/products/product';
import {
  deleteCachedProduct,
  findCachedProduct,
  findCustomProduct,
  findProductSnapshot,
  saveCachedProduct,
} from '../../../repositories/diary/scanning/knownFoodRepository';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import { fetchProduct } from '../../food/products/productApi';
import type { ApiClient } from '../../platform/api/apiClient';

export interface LookupSources {
  records: RecordRepository;
  api: ApiClient;
}

async function downloadProduct(
  { records, api }: LookupSources,
  barcode: string,
): Promise<Product | null> {
  const product = await fetchProduct(api, barcode);
  await records.database.runTransaction((transaction) =>
    product ? saveCachedProduct(transaction, product) : deleteCachedProduct(transaction, barcode),
  );
  return product;
}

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
