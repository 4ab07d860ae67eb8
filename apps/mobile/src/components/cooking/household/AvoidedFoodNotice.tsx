import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAllergenFormatter } from '../../../hooks/food/products/useAllergenFormatter';
import { useAvoidMatcher } from '../../../stores/cooking/household/householdStore';
import type { FoodWarningsProps } from '../../food/products/FoodWarnings';
import { Notice } from '../../ui/Notice';

function AvoidedFoodNotice({ food }: FoodWarningsProps): ReactElement | null {
  const { t } = useTranslation('products');
  const formatAllergens = useAllergenFormatter();
  const matcher = useAvoidMatcher();
  if (!matcher) return null;
  const messages = (['allergens', 'traces'] as const).flatMap((kind) => {
    const allergens = food[kind]?.filter(matcher.isAllergenAvoided) ?? [];
    return allergens.length > 0
      ? [t(`avoided.${kind}`, { names: formatAllergens(allergens) })]
      : [];
  });
  if (messages.length > 0) return <Notice tone="error" message={messages.join(' ')} />;
  return matcher.isFoodAvoided(food) ? <Notice tone="warning" message={t('avoided.name')} /> : null;
}

export function renderAvoidedFoodNotice(props: FoodWarningsProps): ReactElement {
  return <AvoidedFoodNotice {...props} />;
}
