import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_FOOD_QUERY_LENGTH } from '@tarelka/core/food/products/endpoints';
import type { MenuItem } from '@tarelka/core/food/products/menuItem';
import type { Product } from '@tarelka/core/food/products/product';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { useLocales } from 'expo-localization';
import { fetchMatchingProducts } from '../../../services/food/products/productApi';
import { useIsOffline } from '../../../stores/platform/api/networkStore';
import { getSession } from '../../../stores/platform/sessions/sessionStore';
import { useDebouncedValue } from '../../platform/common/useDebouncedValue';
import { useFormatters } from '../../platform/common/useFormatters';
import { useProductAttribution } from './useProductAttribution';

const MIN_QUERY_LENGTH = 3;
const NO_RESULTS = { products: [], menuItems: [] };

interface ProductSearch {
  products: Product[];
  menuItems: MenuItem[];
  /** The credit line to show under `products`. */
  attribution: string | null;
  isLoading: boolean;
  error: unknown;
}

/** Searches the server's products once typing pauses. Offline, the result is empty. */
export function useProductSearch(query: string): ProductSearch {
  const { language } = useFormatters();
  const { regionCode } = useLocales()[0];
  const isOffline = useIsOffline();
  const text = query.trim();
  const isEnabled =
    !isOffline && text.length >= MIN_QUERY_LENGTH && text.length <= MAX_FOOD_QUERY_LENGTH;
  const debouncedText = useDebouncedValue(text, '');

  const { data, error, isFetching } = useQuery({
    queryKey: ['productSearch', debouncedText, language, regionCode],
    queryFn: async ({ signal }) => ({
      text: debouncedText,
      ...(await fetchMatchingProducts(
        getSession().api,
        debouncedText,
        { language, regionCode },
        signal,
      )),
    }),
    enabled: isEnabled && debouncedText === text,
    placeholderData: keepPreviousData,
    staleTime: 5 * MINUTE_MS,
  });
  // Earlier results stay visible only while the same query is being extended or shortened.
  const isRelevant =
    isEnabled && data && (text.startsWith(data.text) || data.text.startsWith(text));
  const { products, menuItems } = isRelevant ? data : NO_RESULTS;

  return {
    products,
    menuItems,
    attribution: useProductAttribution(products),
    isLoading: isEnabled && (isFetching || debouncedText !== text),
    error: isEnabled ? error : null,
  };
}
