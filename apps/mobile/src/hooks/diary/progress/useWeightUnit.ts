import {
  convertWeightFromKg,
  convertWeightToKg,
  WEIGHT_UNITS,
} from '@tarelka/core/account/profile/bodyUnits';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { useFormatters } from '../../platform/common/useFormatters';

interface WeightUnit {
  symbol: string;
  kgPerUnit: number;
  formatWeight: (weightKg: number) => string;
  /** Signed, with at most `maxDecimalCount` decimals (default 1). */
  formatWeightChange: (changeKg: number, maxDecimalCount?: number) => string;
}

/** The unit in which the user reads and enters body weight. */
export function useWeightUnit(): WeightUnit {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const unitSystem = useUnitSystem();
  const symbol = t(`units.${WEIGHT_UNITS[unitSystem]}`);
  const kgPerUnit = convertWeightToKg(1, unitSystem);
  return {
    symbol,
    kgPerUnit,
    formatWeight: (weightKg) =>
      `${formatNumber(convertWeightFromKg(weightKg, unitSystem), 1)}\u00a0${symbol}`,
    formatWeightChange(changeKg, maxDecimalCount = 1) {
      const magnitude = roundTo(Math.abs(changeKg) / kgPerUnit, maxDecimalCount);
      const sign = changeKg > 0 ? '+' : '−';
      return `${magnitude === 0 ? '' : sign}${formatNumber(magnitude, maxDecimalCount)}\u00a0${symbol}`;
    },
  };
}
