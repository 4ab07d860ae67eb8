import type { Allergen } from '@tarelka/core/food/products/allergens';
import { useTranslation } from 'react-i18next';

export function useAllergenFormatter(): (allergens: readonly Allergen[]) => string {
  const { t } = useTranslation('products');
  return (allergens) => allergens.map((allergen) => t(`allergens.names.${allergen}`)).join(', ');
}
