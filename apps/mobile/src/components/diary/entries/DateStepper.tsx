import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { DateTimeInput } from '../../ui/DateTimeInput';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';

interface DateStepperProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function DateStepper({ date, onChange }: DateStepperProps): ReactElement {
  const { t } = useTranslation('diary');
  const { formatDay } = useFormatters();
  const today = useToday();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        color="secondary"
        label={t('previousDay')}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Column isFlexible>
        <DateTimeInput mode="date" label={t('date')} value={date} onChange={onChange}>
          <Row gap="xs" justify="center">
            <AppText testID="selected-day" aria-live="polite" variant="title" align="center">
              {formatDay(date, today)}
            </AppText>
            <Icon name="chevron-down" size={14} />
          </Row>
        </DateTimeInput>
      </Column>
      <IconButton
        icon="chevron-forward"
        color="secondary"
        label={t('nextDay')}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
}
