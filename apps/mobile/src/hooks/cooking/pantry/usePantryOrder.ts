import { isUsableOn } from '@tarelka/core/cooking/pantry/pantryItems';
import { rankByPantry } from '@tarelka/core/cooking/pantry/stock';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePantry } from '../../../stores/cooking/pantry/pantryStore';
import { useCatalog } from '../../../stores/food/catalog/catalogStore';
import { useToday } from '../../../stores/platform/common/clockStore';

export interface PantryOrder {
  /** `recipes` in their own order, or by what is at home while `isOn`. */
  recipes: readonly Recipe[];
  /** False while the pantry is empty. */
  isAvailable: boolean;
  isOn: boolean;
  toggleOrder: () => void;
  /** Undefined unless `isOn`. */
  describeCoverage: (recipe: Recipe) => string | undefined;
}

export function usePantryOrder(recipes: readonly Recipe[]): PantryOrder {
  const { t } = useTranslation('pantry');
  const { data: pantry } = usePantry();
  const catalog = useCatalog();
  const today = useToday();
  const [isSelected, setIsSelected] = useState(false);
  return useMemo(() => {
    const isAvailable = pantry?.some((item) => !item.leftover && isUsableOn(item, today)) ?? false;
    const isOn = isAvailable && isSelected;
    const coverages =
      isOn && pantry && catalog ? rankByPantry(recipes, pantry, today, catalog) : undefined;
    return {
      recipes: coverages ? [...coverages.keys()] : recipes,
      isAvailable,
      isOn,
      toggleOrder: () => setIsSelected(!isSelected),
      describeCoverage(recipe) {
        const coverage = coverages?.get(recipe);
        return coverage && t('coverage', { ...coverage });
      },
    };
  }, [recipes, pantry, catalog, today, isSelected, t]);
}
