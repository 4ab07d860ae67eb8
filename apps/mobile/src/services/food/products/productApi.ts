import { getProductEndpoint, searchFoodsEndpoint } from '@tarelka/core/food/products/endpoints';
import type { MenuItem } from '@tarelka/core/food/products/menuItem';
import { convertToProduct, type Product } from '@tarelka/core/food/products/product';
import { ApiError, getErrorCode } from '@tarelka/core/platform/api/errors';
import type { Language } from '@tarelka/core/platform/common/language';
import type { ApiClient } from '../../platform/api/apiClient';

/** Short, so that a scan on a weak connection is queued instead of keeping the user waiting. */
const LOOKUP_TIMEOUT_MS = 8000;

/** Returns null when the server has no product with `barcode`. */
export async function fetchProduct(api: ApiClient, barcode: string): Promise<Product | null> {
  try {
    return convertToProduct(
      await api.callEndpoint(
        getProductEndpoint,
        { params: { code: barcode } },
        { timeout: LOOKUP_TIMEOUT_MS },
      ),
    );
  } catch (error) {
    if (getErrorCode(error) === 'product_not_found') return null;
    throw error;
  }
}

/** `regionCode` is the device's; one that is no country, such as 419, is ignored. */
export async function fetchMatchingProducts(
  api: ApiClient,
  query: string,
  { language, regionCode }: { language: Language; regionCode: string | null },
  signal: AbortSignal,
): Promise<{ products: Product[]; menuItems: MenuItem[] }> {
  const region = searchFoodsEndpoint.query.shape.region.safeParse(regionCode).data;
  const { items, menuItems } = await api.callEndpoint(
    searchFoodsEndpoint,
    { query: { q: query, language, region, scope: 'products' } },
    { signal },
  );
  return { products: items.map(convertToProduct), menuItems };
}

/** True when no response arrived or the server failed, so that a later request can succeed. */
export function isServerUnavailable(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 0 || error.status >= 500);
}
