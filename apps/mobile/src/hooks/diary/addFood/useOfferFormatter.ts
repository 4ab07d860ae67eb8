import type { MealOffer } from '@tarelka/core/diary/addFood/mealOffers';
import { sumEntryKcal } from '@tarelka/core/diary/entries/entryTotals';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../platform/common/useFormatters';
import { useEntryNameFormatter } from '../entries/useEntryNameFormatter';

export function useOfferFormatter(): (
  offer: MealOffer,
) => Record<'title' | 'foods' | 'kcal', string> {
  const { t } = useTranslation('addFood');
  const { formatKcal } = useFormatters();
  const formatEntryName = useEntryNameFormatter();
  return (offer) => ({
    title: offer.kind === 'saved' ? offer.savedMeal.name : t(`offers.${offer.kind}`),
    foods: offer.drafts.map(formatEntryName).join(' + '),
    kcal: formatKcal(sumEntryKcal(offer.drafts)),
  });
}
