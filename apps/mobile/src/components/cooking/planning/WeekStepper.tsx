import { WEEK_DAY_COUNT, type WeekStatus } from '@tarelka/core/cooking/planning/slots';
import { addDays, getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Tag } from '../../ui/Chip';
import { Column, Row } from '../../ui/Layout';

const STATUS_COLORS = { draft: 'warning', active: 'success', archived: 'secondary' } as const;

interface WeekStepperProps {
  weekStart: LocalDate;
  onChange: (weekStart: LocalDate) => void;
  status?: WeekStatus;
  isPastDisabled?: boolean;
}

export function WeekStepper({
  weekStart,
  onChange,
  status,
  isPastDisabled,
}: WeekStepperProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatWeekRange } = usePlanFormatters();
  const isCurrent = weekStart === getWeekStart(useToday());
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        color="secondary"
        label={t('previousWeek')}
        isDisabled={isPastDisabled && isCurrent}
        onPress={() => onChange(addDays(weekStart, -WEEK_DAY_COUNT))}
      />
      <Column align="center" isFlexible>
        <AppText aria-live="polite" variant="title" align="center">
          {formatWeekRange(weekStart)}
        </AppText>
        <Row justify="center" isWrapping>
          {isCurrent && (
            <AppText variant="caption" color="secondary">
              {t('thisWeek')}
            </AppText>
          )}
          {status && <Tag label={t(`status.${status}`)} color={STATUS_COLORS[status]} />}
        </Row>
      </Column>
      <IconButton
        icon="chevron-forward"
        color="secondary"
        label={t('nextWeek')}
        onPress={() => onChange(addDays(weekStart, WEEK_DAY_COUNT))}
      />
    </Row>
  );
}
