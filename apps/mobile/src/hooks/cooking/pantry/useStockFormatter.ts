import { measureStock } from '@tarelka/core/cooking/pantry/stock';
import type { Product } from '@tarelka/core/cooking/shopping/shoppingRecords';
import type { FoodUnit } from '@tarelka/core/food/foods/amount';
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
    const { count, unit } = measureStock(
      catalog?.getFood(foodId ?? ''),
      grams,
      preferredUnit ?? undefined,
    );
    return formatAmounts([{ measure: 'g', quantity: count * unit.grams, unit }]);
  };
}
