import { GLASS_ML } from '@tarelka/core/diary/entries/water';
import { MILLILITERS_PER_FLUID_OUNCE } from '@tarelka/core/food/nutrition/conversions';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { useFormatters } from '../../platform/common/useFormatters';

interface VolumeUnit {
  symbol: string;
  mlPerUnit: number;
  glassMl: number;
  formatVolume: (ml: number) => string;
  /** For example "750 / 2,100 ml". */
  formatVolumeProgress: (totalMl: number, targetMl: number) => string;
}

/** The unit in which the user reads and enters water. */
export function useVolumeUnit(): VolumeUnit {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unitSystem = useUnitSystem();
  const isMetric = unitSystem === 'metric';
  const symbol = t(isMetric ? 'units.ml' : 'units.flOz');
  const mlPerUnit = isMetric ? 1 : MILLILITERS_PER_FLUID_OUNCE;
  const formatVolume = (ml: number): string => `${formatNumber(ml / mlPerUnit)}\u00a0${symbol}`;
  return {
    symbol,
    mlPerUnit,
    glassMl: GLASS_ML[unitSystem],
    formatVolume,
    formatVolumeProgress: (totalMl, targetMl) =>
      `${formatNumber(totalMl / mlPerUnit)} / ${formatVolume(targetMl)}`,
  };
}
