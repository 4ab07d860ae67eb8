import { roundTo } from '@tarelka/core/common/numbers';
import { GRAMS_PER_OUNCE, MILLILITERS_PER_FLUID_OUNCE } from '@tarelka/core/nutrition/conversions';
import { getDisplayedAmount, type ListAmount } from '@tarelka/core/shopping/purchaseAmounts';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../stores/profileStore';
import { useFormatters } from '../useFormatters';

/** Russian has different words for a head of cabbage and a head of garlic. */
const MIN_LARGE_HEAD_GRAMS = 150;
const GRAMS_PER_POUND = 16 * GRAMS_PER_OUNCE;

/** Returns a formatter of an item's amounts, such as "1.5 kg" or "200 g + 1 cup". */
export function useAmountFormatter(): (amounts: readonly ListAmount[]) => string {
  const { t } = useTranslation(['shopping', 'common']);
  const { formatNumber, formatUnit } = useFormatters();
  const isImperial = useUnitSystem() !== 'metric';

  function listAmountParts(amount: ListAmount): [string, string] {
    const { key, count } = getDisplayedAmount(amount);
    if (key === 'g' && isImperial) {
      return count >= GRAMS_PER_POUND
        ? [formatNumber(count / GRAMS_PER_POUND, 1), t('common:units.lb')]
        : [formatNumber(count / GRAMS_PER_OUNCE, 1), t('common:units.oz')];
    }
    if (key === 'ml' && isImperial)
      return [formatNumber(count / MILLILITERS_PER_FLUID_OUNCE, 1), t('common:units.flOz')];
    if ((key === 'g' || key === 'ml') && Math.round(count) >= 1000)
      return [formatNumber(count / 1000, 2), key === 'g' ? t('common:units.kg') : t('liters')];
    if (key === 'head' && (amount.unit?.grams ?? 0) >= MIN_LARGE_HEAD_GRAMS)
      return [formatNumber(count, 2), t('largeHead', { count: roundTo(count, 2) })];
    return [formatNumber(count, 2), formatUnit({ key }, count)];
  }

  return (amounts) => amounts.map((amount) => listAmountParts(amount).join('\u00a0')).join(' + ');
}
