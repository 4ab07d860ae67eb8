import type { Evidence, ExpenditureEstimate } from '@tarelka/core/diary/progress/expenditure';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightUnit } from '../../../../hooks/diary/progress/useWeightUnit';
import { useFormatters } from '../../../../hooks/platform/common/useFormatters';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Layout';
import { FigureRow } from '../FigureRow';

interface ExpenditureCardProps {
  estimate: ExpenditureEstimate;
  evidence: Evidence;
}

export function ExpenditureCard({ estimate, evidence }: ExpenditureCardProps): ReactElement {
  const { t } = useTranslation('progress');
  const { formatNumber, formatKcal } = useFormatters();
  const { formatWeightChange } = useWeightUnit();
  return (
    <Card>
      <Column accessible>
        <AppText variant="overline" color="secondary">
          {t('checkIn.expenditure')}
        </AppText>
        <AppText testID="expenditure" variant="metric" isNumeric>
          {formatNumber(estimate.expenditureKcal)}
        </AppText>
        <AppText variant="small" color="secondary">
          {t('checkIn.margin', { margin: formatNumber(estimate.marginKcal) })}
        </AppText>
      </Column>
      <FigureRow
        figures={[
          { label: t('checkIn.meanIntake'), value: formatKcal(estimate.meanIntakeKcal) },
          {
            label: t('checkIn.weeklyChange'),
            value: formatWeightChange(estimate.weeklyChangeKg, 2),
          },
        ]}
      />
      <AppText variant="caption" color="tertiary">
        {t('checkIn.basis', { days: evidence.loggedDayCount, weighIns: evidence.weighInCount })}
      </AppText>
    </Card>
  );
}
