import type { EaterRoster } from '@tarelka/core/cooking/household/eaters';
import { findOwnPlate } from '@tarelka/core/cooking/planning/portions';
import type { Plate } from '@tarelka/core/cooking/planning/servedMeal';
import { useTranslation } from 'react-i18next';

/** Names each of `plates`: by its eater, or for an unnamed one as "You" or by its number. */
export function usePlateNames(plates: readonly Plate[], roster: EaterRoster): string[] {
  const { t } = useTranslation('planning');
  const ownPlate = findOwnPlate(plates, roster);
  return plates.map(
    (plate, index) =>
      roster.eaters.find(({ id }) => id === plate.eaterId)?.name ??
      (plate === ownPlate ? t('serve.you') : t('serve.person', { number: index + 1 })),
  );
}
