import type { Food } from '@tarelka/core/food/foods/food';
import { getProductEndpoint } from '@tarelka/core/food/products/endpoints';
import { getProductBarcode, type Product } from '@tarelka/core/food/products/product';
import { useCachedProduct } from '../../../stores/food/products/productCacheStore';
import { useEndpointQuery } from '../../../stores/platform/api/serverQueries';

/** Adds the allergens and warning that the stored copy of a recent or favorite product lacks. */
export function useProductDetails(food: Food | null | undefined): (Food & Partial<Product>) | null {
  const barcode = food && !('dataset' in food) ? getProductBarcode(food.id) : null;
  const { data } = useEndpointQuery(
    getProductEndpoint,
    { params: { code: barcode ?? '' } },
    barcode !== null,
  );
  const cachedProduct = useCachedProduct(barcode).data;
  return food ? { ...(data ?? cachedProduct), ...food } : null;
}
