import type { GapNutrient } from '@tarelka/core/diary/review/gaps';
import { useFormatters } from '../../platform/common/useFormatters';
import { useVolumeUnit } from '../entries/useVolumeUnit';

const MIN_ROUNDED_GRAMS = 10;

/** Formats an amount in the unit of its nutrient. Only small masses keep a decimal. */
export function useNutrientFormatter(): (nutrient: GapNutrient, amount: number | null) => string {
  const { formatKcal, formatGrams } = useFormatters();
  const { formatVolume } = useVolumeUnit();
  return (nutrient, amount) => {
    if (amount === null) return formatGrams(null);
    if (nutrient === 'kcal') return formatKcal(amount);
    if (nutrient === 'water') return formatVolume(amount);
    return formatGrams(amount < MIN_ROUNDED_GRAMS ? amount : Math.round(amount));
  };
}
