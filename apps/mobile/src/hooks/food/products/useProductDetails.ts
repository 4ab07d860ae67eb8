import type { Food } from '@tarelka/core/food/foods/food';
import { getProductEndpoint } from '@tarelka/core/food/products/endpoints';
import { getProductBarcode, type Product } from '@tarelka/core/food/products/product';
import { useCachedProduct } from '../../../stores/food/products/productCacheStore';
import { useEndpointQuery } from '../../../stores/platform/api/serverQueries';

/** Adds the allergens, warning and portions that the stored copy of a product lacks. */
export function useProductDetails(food: Food | null | undefined): (Food & Partial<Product>) | null {
  const barcode = food && !('dataset' in food) ? getProductBarcode(food.id) : null;
  const { data } = useEndpointQuery(
    getProductEndpoint,
    { params: { code: barcode ?? '' } },
    barcode !== null,
  );
  const cachedProduct = useCachedProduct(barcode).data;
  const details = data ?? cachedProduct;
  if (!food || !details) return food ?? null;
  return { ...details, ...food, units: food.units.length > 0 ? food.units : details.units };
}
