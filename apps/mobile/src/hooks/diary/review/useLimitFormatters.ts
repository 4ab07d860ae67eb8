import {
  getLimitDecimalCount,
  type NutrientLimit,
  type NutrientReport,
} from '@tarelka/core/diary/review/nutrientLimits';
import { NUTRIENTS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../platform/common/useFormatters';

const MIN_ROUNDED_AMOUNT = 10;

type LimitBasis = Pick<NutrientLimit, 'nutrient' | 'kind' | 'limit'>;

interface LimitFormatters {
  /** Null is shown as a dash. */
  formatLimitAmount: (basis: LimitBasis, amount: number | null) => string;
  /** For example "at most 2,300 mg". */
  formatLimit: (basis: LimitBasis) => string;
  /** The day's amount, marked as a lower bound when some food has no data. */
  formatReportAmount: (report: NutrientReport) => string;
}

export function useLimitFormatters(): LimitFormatters {
  const { t } = useTranslation(['targets', 'common']);
  const { formatNumber } = useFormatters();
  const formatLimitAmount: LimitFormatters['formatLimitAmount'] = ({ nutrient, limit }, amount) =>
    amount === null
      ? '—'
      : `${formatNumber(amount, amount < MIN_ROUNDED_AMOUNT ? 1 : getLimitDecimalCount(limit))}\u00a0${t(`common:units.${NUTRIENTS[nutrient].unit}`)}`;
  return {
    formatLimitAmount,
    formatLimit: (basis) =>
      t(`nutrients.limit.${basis.kind}`, { amount: formatLimitAmount(basis, basis.limit) }),
    formatReportAmount: (report) =>
      (report.amount !== null && report.coverage < 1 ? '≥\u00a0' : '') +
      formatLimitAmount(report, report.amount),
  };
}
