import { PRODUCT_DATASETS, type Product } from '@tarelka/core/food/products/product';
import { useTranslation } from 'react-i18next';

/** Returns the credit line for the datasets of `products`, or null when none needs one. */
export function useProductAttribution(
  products: readonly Pick<Product, 'dataset'>[],
): string | null {
  const { t } = useTranslation('barcode');
  const credits = PRODUCT_DATASETS.filter((dataset) =>
    products.some((product) => product.dataset === dataset),
  ).map((dataset) => t(`datasets.${dataset}`));
  return credits.length > 0 ? t('attribution', { credits: credits.join('; ') }) : null;
}
