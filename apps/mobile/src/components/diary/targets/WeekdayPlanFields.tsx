import {
  computeWeekdayOffsets,
  EXTRA_KCAL_RANGE,
  MAX_HIGHER_DAY_COUNT,
  type WeekdayPlan,
} from '@tarelka/core/diary/targets/weekdayPlan';
import { addDays, getWeekStart } from '@tarelka/core/platform/common/dates';
import { capitalizeText } from '@tarelka/core/platform/common/text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useToday } from '../../../stores/platform/common/clockStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Card, Section } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/Progress';
import { Stepper } from '../../ui/Stepper';
import { WeekdayToggles } from '../../ui/WeekdayToggles';

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

interface WeekdayPlanFieldsProps {
  plan: WeekdayPlan;
  averageKcal: number;
  onChange: (plan: WeekdayPlan) => void;
}

export function WeekdayPlanFields({
  plan,
  averageKcal,
  onChange,
}: WeekdayPlanFieldsProps): ReactElement {
  const { t } = useTranslation('targets');
  const { formatDate, formatKcal } = useFormatters();
  const weekStart = getWeekStart(useToday());
  const offsets = computeWeekdayOffsets(averageKcal, plan);
  const appliedExtraKcal = Math.max(...offsets);
  const getDayLabel = (index: number): string =>
    capitalizeText(formatDate(addDays(weekStart, index), 'dd'));
  return (
    <Section title={t('weekdays.title')}>
      <AppText variant="small" color="secondary">
        {t('weekdays.explanation')}
      </AppText>
      <WeekdayToggles
        label={t('weekdays.title')}
        weekdays={WEEKDAY_INDEXES}
        days={plan.higherDayIndexes}
        getDayLabel={getDayLabel}
        onChange={(indexes) =>
          indexes.length > MAX_HIGHER_DAY_COUNT
            ? showToast({ message: t('weekdays.lowerDayRequired') })
            : onChange({ ...plan, higherDayIndexes: indexes })
        }
      />
      {plan.higherDayIndexes.length > 0 && (
        <>
          <Stepper
            label={t('weekdays.extra')}
            value={plan.extraKcal}
            {...EXTRA_KCAL_RANGE}
            step={EXTRA_KCAL_RANGE.min}
            onChange={(extraKcal) => onChange({ ...plan, extraKcal })}
          />
          {appliedExtraKcal < plan.extraKcal && (
            <Notice message={t('weekdays.limited', { kcal: formatKcal(appliedExtraKcal) })} />
          )}
          <Card testID="weekday-targets">
            {offsets.map((offset, index) => (
              <Row key={index} accessible gap="md">
                <AppText variant="small" color="secondary" style={styles.day}>
                  {getDayLabel(index)}
                </AppText>
                <Column isFlexible>
                  <ProgressBar
                    value={averageKcal + offset}
                    max={averageKcal + appliedExtraKcal}
                    color={offset > 0 ? 'accent' : 'strongBorder'}
                  />
                </Column>
                <AppText variant="small" isNumeric>
                  {formatKcal(averageKcal + offset)}
                </AppText>
              </Row>
            ))}
            <AppText variant="smallStrong" align="right" isNumeric>
              {t('weekdays.total', { kcal: formatKcal(7 * averageKcal) })}
            </AppText>
          </Card>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ day: { minWidth: 28 } });
