import type { Product } from '@tarelka/core/food/products/product';
import {
  deleteCachedProduct,
  saveCachedProduct,
} from '../../../repositories/food/products/productCacheRepository';
import type { RecordRepository } from '../../../repositories/platform/sync/RecordRepository';
import type { ApiClient } from '../../platform/api/apiClient';
import { fetchProduct } from './productApi';

export interface LookupSources {
  records: RecordRepository;
  api: ApiClient;
}

/** Fetches the product with `barcode` and updates the device's cache. */
export async function downloadProduct(
  { records, api }: LookupSources,
  barcode: string,
): Promise<Product | null> {
  const product = await fetchProduct(api, barcode);
  await records.database.runTransaction((transaction) =>
    product ? saveCachedProduct(transaction, product) : deleteCachedProduct(transaction, barcode),
  );
  return product;
}
