import type { NutrientLimit } from '@tarelka/core/diary/review/nutrientLimits';
import { computeTargetPercent } from '@tarelka/core/diary/review/nutrientReview';
import type { Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLimitFormatters } from '../../../hooks/diary/review/useLimitFormatters';
import { useNutrientLimits } from '../../../hooks/diary/review/useNutrientReports';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/Layout';

/** The tracked nutrients in one portion, each with its share of today's limit. */
function TrackedNutrientAmounts({
  nutrients,
}: {
  nutrients: Nutrients | null;
}): ReactElement | null {
  const { t } = useTranslation(['targets', 'common']);
  const { formatLimitAmount } = useLimitFormatters();
  const limits = useNutrientLimits(useToday())?.trackedLimits;
  if (!limits?.length) return null;

  function describeAmount(limit: NutrientLimit): string {
    const amount = nutrients?.[limit.nutrient] ?? null;
    if (nutrients && amount === null) return t('nutrients.noData');
    const [amountText, percent] = [
      formatLimitAmount(limit, amount),
      computeTargetPercent(amount, limit.limit),
    ];
    return percent === null
      ? amountText
      : t(`nutrients.share.${limit.kind}`, { amount: amountText, percent });
  }

  return (
    <Column testID="tracked-amounts" gap="xs">
      {limits.map((limit) => (
        <Row key={limit.nutrient} accessible justify="space-between" gap="xs" isWrapping>
          <AppText variant="smallStrong">{t(`common:nutrients.${limit.nutrient}`)}</AppText>
          <AppText variant="small" color="secondary" isNumeric>
            {describeAmount(limit)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

export function renderTrackedNutrientAmounts(nutrients: Nutrients | null): ReactElement {
  return <TrackedNutrientAmounts nutrients={nutrients} />;
}
