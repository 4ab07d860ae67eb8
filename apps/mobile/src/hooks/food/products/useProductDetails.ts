import type { Food } from '@tarelka/core/food/foods/food';
import { getProductEndpoint } from '@tarelka/core/food/products/endpoints';
import { getProductBarcode, type Product } from '@tarelka/core/food/products/product';
import { useEndpointQuery } from '../../../stores/platform/api/serverQueries';

/** A recent or favorite product is stored without its allergens and warning; this fetches them. */
export function useProductDetails(food: Food | null | undefined): (Food & Partial<Product>) | null {
  const barcode = food && !('dataset' in food) ? getProductBarcode(food.id) : null;
  const { data } = useEndpointQuery(
    getProductEndpoint,
    { params: { code: barcode ?? '' } },
    barcode !== null,
  );
  return food ? { ...data, ...food } : null;
}
