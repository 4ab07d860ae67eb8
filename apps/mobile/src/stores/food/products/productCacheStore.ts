import {
  findCachedProduct,
  PRODUCT_CACHE_TOPIC,
} from '../../../repositories/food/products/productCacheRepository';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export const useCachedProduct = defineLocalQuery({
  topics: [PRODUCT_CACHE_TOPIC],
  load: async ({ database }, barcode: string | null) =>
    barcode ? findCachedProduct(database, barcode) : null,
});
