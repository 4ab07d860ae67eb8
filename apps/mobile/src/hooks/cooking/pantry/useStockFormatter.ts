import { findPurchaseUnit } from '@tarelka/core/cooking/shopping/purchaseAmounts';
import type { Product } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { useAmountFormatter } from '../shopping/useAmountFormatter';

/** Returns a formatter of a mass of `product` in the unit in which it is bought; empty if unknown. */
export function useStockFormatter(): (product: Product, grams: number | null) => string {
  const formatAmounts = useAmountFormatter();
  const catalog = useCatalog();
  return ({ foodId }, grams) => {
    if (!grams) return '';
    const unit = findPurchaseUnit(catalog?.getFood(foodId ?? ''), grams);
    const count = roundTo(grams / unit.grams, unit.key === 'g' || unit.key === 'ml' ? 0 : 1);
    return formatAmounts([
      count > 0
        ? { measure: 'g', quantity: count * unit.grams, unit }
        : { measure: 'g', quantity: grams, unit: null },
    ]);
  };
}
