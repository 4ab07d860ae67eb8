import { FASTING_HOUR_RANGE } from '@tarelka/core/diary/entries/diarySettings';
import { HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { addDays, formatInstant, getLocalDate } from '@tarelka/core/platform/common/dates';
import { getDiaryTimeMs, getLocalTime } from '@tarelka/core/platform/common/dayStart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsFastingOffered } from '../../../hooks/diary/progress/useIsFastingOffered';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import {
  updateDiarySettings,
  useDiarySettings,
} from '../../../stores/diary/entries/diarySettingsStore';
import { getCurrentTime, useClockStore } from '../../../stores/platform/common/clockStore';
import { showErrorToast, showToast } from '../../../stores/platform/common/toastStore';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateTimeField } from '../../ui/DateTimeField';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ProgressRing } from '../../ui/Progress';
import { Stepper } from '../../ui/Stepper';

/** Moves the start to the latest instant at which the clock showed `time`. */
function changeStartTime(time: string): Promise<void> {
  const timeMs = getCurrentTime();
  const date = getLocalDate(timeMs);
  const startDate = time > getLocalTime(timeMs) ? addDays(date, -1) : date;
  return updateDiarySettings({ fastStartedAt: formatInstant(getDiaryTimeMs(startDate, time, 0)) });
}

function RunningFast({
  startedAt,
  goalHours,
}: {
  startedAt: string;
  goalHours: number;
}): ReactElement {
  const { t } = useTranslation('progress');
  const { formatTime } = useFormatters();
  const [startMs, goalMs] = [Date.parse(startedAt), goalHours * HOUR_MS];
  const elapsedMs = useClockStore(({ minuteTimeMs }) => Math.max(0, minuteTimeMs - startMs));
  const isGoalReached = elapsedMs >= goalMs;
  const duration = t('fasting.duration', {
    hours: Math.floor(elapsedMs / HOUR_MS),
    minutes: Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS),
  });

  async function endFast(): Promise<void> {
    await updateDiarySettings({ fastStartedAt: null });
    showToast({
      message: t('fasting.ended', { duration }),
      onUndo: () => updateDiarySettings({ fastStartedAt: startedAt }),
    });
  }

  return (
    <>
      <Row gap="md">
        <ProgressRing size={64} thickness={7} value={elapsedMs} max={goalMs} color="carbs">
          <Icon name={isGoalReached ? 'checkmark' : 'timer-outline'} size={24} color="carbs" />
        </ProgressRing>
        <Column isFlexible>
          <AppText variant="heading" isNumeric>
            {duration}
          </AppText>
          <AppText variant="small" color="secondary">
            {t(isGoalReached ? 'fasting.reached' : 'fasting.until', {
              hours: goalHours,
              time: formatTime(startMs + goalMs),
            })}
          </AppText>
        </Column>
      </Row>
      <DateTimeField
        mode="time"
        label={t('fasting.startTime')}
        value={getLocalTime(startMs)}
        onChange={(time) => void changeStartTime(time).catch(showErrorToast)}
      />
      <Button variant="secondary" label={t('fasting.end')} onPress={endFast} />
    </>
  );
}

export function FastingCard(): ReactElement | null {
  const { t } = useTranslation('progress');
  const settings = useDiarySettings().data;
  if (!useIsFastingOffered() || !settings) return null;
  const { fastStartedAt, fastingHours } = settings;
  return (
    <Card testID="fasting-card">
      <AppText role="heading" variant="title">
        {t('fasting.title', { fastingHours, eatingHours: 24 - fastingHours })}
      </AppText>
      {fastStartedAt ? (
        <RunningFast startedAt={fastStartedAt} goalHours={fastingHours} />
      ) : (
        <>
          <Stepper
            label={t('fasting.hours')}
            value={fastingHours}
            {...FASTING_HOUR_RANGE}
            onChange={(hours) => updateDiarySettings({ fastingHours: hours })}
          />
          <AppText variant="caption" color="tertiary">
            {t('fasting.caution')}
          </AppText>
          <Button
            variant="secondary"
            label={t('fasting.start')}
            onPress={() => changeStartTime(getLocalTime(getCurrentTime()))}
          />
        </>
      )}
    </Card>
  );
}
