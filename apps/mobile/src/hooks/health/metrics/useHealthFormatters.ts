import { convertWeightFromKg, WEIGHT_UNITS } from '@tarelka/core/account/profile/bodyUnits';
import type { HealthMetric } from '@tarelka/core/health/metrics/samples';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { useTranslation } from 'react-i18next';
import { useUnitSystem } from '../../../stores/account/profile/profileStore';
import { useFormatters } from '../../platform/common/useFormatters';

const FAHRENHEIT = { factor: 1.8, offset: 32, symbol: '°F' };
const CELSIUS = { factor: 1, offset: 0, symbol: '°C' };

interface HealthFormatters {
  formatDuration: (minutes: number) => string;
  /** Always shows the sign of a non-zero value. */
  formatSigned: (value: number, maxDecimalCount?: number) => string;
  /** Converts to the user's unit system. `unit` is empty where the amount needs none. */
  formatMetricParts: (metric: HealthMetric, value: number) => [amount: string, unit: string];
  formatMetric: (metric: HealthMetric, value: number) => string;
}

export function useHealthFormatters(): HealthFormatters {
  const { t } = useTranslation(['health', 'common']);
  const { formatNumber } = useFormatters();
  const unitSystem = useUnitSystem();
  const temperatureScale = unitSystem === 'metric' ? CELSIUS : FAHRENHEIT;

  const formatDuration: HealthFormatters['formatDuration'] = (exactMinutes) => {
    const [hours, minutes] = [
      Math.floor(Math.round(exactMinutes) / 60),
      Math.round(exactMinutes) % 60,
    ];
    const [hoursText, minutesText] = [t('units.hours', { hours }), t('units.minutes', { minutes })];
    if (hours === 0) return minutesText;
    return minutes === 0 ? hoursText : `${hoursText}\u00a0${minutesText}`;
  };

  const formatSigned: HealthFormatters['formatSigned'] = (value, maxDecimalCount = 0) => {
    const rounded = roundTo(value, maxDecimalCount);
    return `${rounded > 0 ? '+' : ''}${formatNumber(rounded, maxDecimalCount).replace('-', '−')}`;
  };

  const formatMetricParts: HealthFormatters['formatMetricParts'] = (metric, value) => {
    switch (metric) {
      case 'sleep':
        return [formatDuration(value), ''];
      case 'steps':
        return [formatNumber(value), ''];
      case 'activeKcal':
        return [formatNumber(value), t('common:units.kcal')];
      case 'restingHr':
      case 'hrv':
        return [formatNumber(value), t(`units.${metric}`)];
      case 'respRate':
      case 'vo2max':
        return [formatNumber(value, 1), t(`units.${metric}`)];
      case 'spo2':
      case 'bodyFat':
        return [`${formatNumber(value, 1)}%`, ''];
      case 'weight':
      case 'leanMass':
        return [
          formatNumber(convertWeightFromKg(value, unitSystem), 1),
          t(`common:units.${WEIGHT_UNITS[unitSystem]}`),
        ];
      case 'temp':
        return [
          formatNumber(value * temperatureScale.factor + temperatureScale.offset, 1),
          temperatureScale.symbol,
        ];
      case 'skinTemp':
        return [formatSigned(value * temperatureScale.factor, 1), temperatureScale.symbol];
    }
  };

  return {
    formatDuration,
    formatSigned,
    formatMetricParts,
    formatMetric: (metric, value) => formatMetricParts(metric, value).join('\u00a0').trim(),
  };
}
