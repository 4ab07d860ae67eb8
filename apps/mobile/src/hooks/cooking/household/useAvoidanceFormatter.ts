import type { RecipeAvoidance } from '@tarelka/core/cooking/planning/avoidance';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../platform/common/useFormatters';

/** Returns a formatter of who avoids which ingredient, such as "Masha avoids: Egg". */
export function useAvoidanceFormatter(): (avoidance: RecipeAvoidance) => string {
  const { t } = useTranslation('planning');
  const { language } = useFormatters();
  return ({ ingredientName, eaterNames }) => {
    const ingredient = ingredientName[language];
    return eaterNames.length > 0
      ? t('pick.avoidedBy', { ingredient, names: eaterNames.join(', '), count: eaterNames.length })
      : t('pick.avoided', { ingredient });
  };
}
