import { findPurchaseUnit } from '@tarelka/core/cooking/shopping/purchaseAmounts';
import type { Product } from '@tarelka/core/cooking/shopping/shoppingRecords';
import type { FoodUnit } from '@tarelka/core/food/foods/amount';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { useAmountFormatter } from '../shopping/useAmountFormatter';

/** Returns a formatter of a mass of `product` in `unit` or its purchase unit; empty if unknown. */
export function useStockFormatter(): (
  product: Product,
  grams: number | null,
  unit?: FoodUnit | null,
) => string {
  const formatAmounts = useAmountFormatter();
  const catalog = useCatalog();
  return ({ foodId }, grams, preferredUnit) => {
    if (!grams) return '';
    const unit = preferredUnit ?? findPurchaseUnit(catalog?.getFood(foodId ?? ''), grams);
    const count = roundTo(grams / unit.grams, unit.key === 'g' || unit.key === 'ml' ? 0 : 1);
    return formatAmounts([
      count > 0
        ? { measure: 'g', quantity: count * unit.grams, unit }
        : { measure: 'g', quantity: grams, unit: null },
    ]);
  };
}
