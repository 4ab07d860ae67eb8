import type { AllergenDeclaration } from '@tarelka/core/food/products/allergens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllergenFormatter } from '../../../hooks/food/products/useAllergenFormatter';
import { AppText } from '../../ui/AppText';

export function AllergenList({
  food,
}: {
  food: Partial<AllergenDeclaration>;
}): ReactElement | null {
  const { t } = useTranslation('products');
  const formatAllergens = useAllergenFormatter();
  const { allergens = [], traces = [] } = food;
  if (allergens.length + traces.length === 0) return null;
  return (
    <AppText variant="small" color="secondary">
      {[
        allergens.length > 0 && t('allergens.contains', { names: formatAllergens(allergens) }),
        traces.length > 0 && t('allergens.traces', { names: formatAllergens(traces) }),
        t('allergens.disclaimer'),
      ]
        .filter(Boolean)
        .join(' ')}
    </AppText>
  );
}
