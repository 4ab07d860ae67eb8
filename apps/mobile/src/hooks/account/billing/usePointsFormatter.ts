import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../platform/common/useFormatters';

/** Returns a function that formats, for example, "1,000 points". */
export function usePointsFormatter(): (points: number) => string {
  const { t } = useTranslation('rewards');
  const { formatNumber } = useFormatters();
  return (points) => t('points', { count: points, amount: formatNumber(points) });
}
