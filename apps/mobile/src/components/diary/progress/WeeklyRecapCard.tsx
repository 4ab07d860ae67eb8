import { PERIOD_DAY_COUNTS } from '@tarelka/core/diary/progress/periods';
import { addDays, getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWeightUnit } from '../../../hooks/diary/progress/useWeightUnit';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { SHORT_DATE_FORMATS } from '../../../i18n/formatters';
import {
  updateDiarySettings,
  useDiarySettings,
} from '../../../stores/diary/entries/diarySettingsStore';
import { useWeeklyRecap } from '../../../stores/diary/progress/progressStore';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';
import { FigureRow } from './FigureRow';

const MIN_LOGGED_DAY_COUNT = 2;

function RecapContent({ today }: { today: LocalDate }): ReactElement | null {
  const { t } = useTranslation('progress');
  const { language, formatDate, formatGrams, formatKcal } = useFormatters();
  const { formatWeightChange } = useWeightUnit();
  const recap = useWeeklyRecap(today).data;
  if (!recap || recap.loggedDayCount < MIN_LOGGED_DAY_COUNT) return null;
  const { averages, targets, loggedDayCount, weightChangeKg } = recap;
  const [kcal, targetKcal] = [Math.round(averages.kcal ?? 0), Math.round(targets.kcal)];
  const comparison = kcal < targetKcal ? 'below' : 'above';
  return (
    <Card testID="weekly-recap">
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="title">
            {t('recap.title')}
          </AppText>
          <AppText variant="small" color="secondary">
            {[recap.startDate, recap.endDate]
              .map((date) => formatDate(date, SHORT_DATE_FORMATS[language]))
              .join(' – ')}
          </AppText>
        </Column>
        <IconButton
          icon="close"
          color="secondary"
          label={t('recap.dismiss')}
          onPress={() => updateDiarySettings({ dismissedRecapDate: recap.startDate })}
        />
      </Row>
      <AppText>
        {t(`recap.${kcal === targetKcal ? 'equal' : comparison}`, {
          kcal: formatKcal(kcal),
          difference: formatKcal(Math.abs(kcal - targetKcal)),
        })}
      </AppText>
      <FigureRow
        figures={[
          {
            label: t('streak.loggedDays'),
            value: t('countOfTotal', { value: loggedDayCount, total: PERIOD_DAY_COUNTS.week }),
          },
          ...(averages.protein === null
            ? []
            : [{ label: t('recap.protein'), value: formatGrams(Math.round(averages.protein)) }]),
          ...(weightChangeKg === null
            ? []
            : [{ label: t('recap.weight'), value: formatWeightChange(weightChangeKg) }]),
        ]}
      />
    </Card>
  );
}

/** Summarizes the previous week until the user closes it. */
export function WeeklyRecapCard({ date }: { date: LocalDate }): ReactElement | null {
  const weekStart = addDays(getWeekStart(date), -PERIOD_DAY_COUNTS.week);
  const isDismissed = useDiarySettings().data?.dismissedRecapDate === weekStart;
  return isDismissed ? null : <RecapContent today={date} />;
}
