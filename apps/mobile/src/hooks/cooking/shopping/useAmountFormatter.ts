import {
  findScaledUnit,
  getDisplayedAmount,
  type ListAmount,
} from '@tarelka/core/cooking/shopping/purchaseAmounts';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { useFormatters } from '../../platform/common/useFormatters';

/** Russian has different words for a head of cabbage and a head of garlic. */
const MIN_LARGE_HEAD_GRAMS = 150;

/** Returns a formatter of an item's amounts, such as "1.5 kg" or "200 g + 1 cup + more". */
export function useAmountFormatter(): (
  amounts: readonly ListAmount[],
  hasUnmeasuredExtra?: boolean,
) => string {
  const { t } = useTranslation(['shopping', 'common']);
  const { formatNumber, formatUnit } = useFormatters();
  const unitSystem = useUnitSystem();

  function listAmountParts(amount: ListAmount): [string, string] {
    const { key, count } = getDisplayedAmount(amount);
    const scaledUnit = findScaledUnit(amount, unitSystem);
    if (scaledUnit) {
      const { name, size, fractionDigitCount } = scaledUnit;
      return [formatNumber(count / size, fractionDigitCount), t(`common:units.${name}`)];
    }
    if (key === 'head' && (amount.unit?.grams ?? 0) >= MIN_LARGE_HEAD_GRAMS)
      return [formatNumber(count, 2), t('largeHead', { count: roundTo(count, 2) })];
    return [formatNumber(count, 2), formatUnit({ key }, count)];
  }

  return (amounts, hasUnmeasuredExtra) =>
    [
      ...amounts.map((amount) => listAmountParts(amount).join('\u00a0')),
      ...(hasUnmeasuredExtra ? [t('extra')] : []),
    ].join(' + ');
}
