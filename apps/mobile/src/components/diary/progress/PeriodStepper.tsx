import type { DateRange } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRangeFormatter } from '../../../hooks/diary/progress/useRangeFormatter';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Row } from '../../ui/Layout';

interface PeriodStepperProps {
  range: DateRange;
  /** 0 is the period that ends today. */
  periodIndex: number;
  onChange: (periodIndex: number) => void;
}

export function PeriodStepper({ range, periodIndex, onChange }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation('progress');
  const formatRange = useRangeFormatter();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        color="secondary"
        label={t('period.previous')}
        onPress={() => onChange(periodIndex + 1)}
      />
      <AppText
        testID="period-range"
        aria-live="polite"
        variant="subtitle"
        align="center"
        isFlexible
      >
        {formatRange(range)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        color="secondary"
        label={t('period.next')}
        isDisabled={periodIndex === 0}
        onPress={() => onChange(periodIndex - 1)}
      />
    </Row>
  );
}
