import { FASTING_HOUR_RANGE, type DiarySettings } from '@tarelka/core/diary/entries/diarySettings';
import { addDays, formatInstant, getLocalDate } from '@tarelka/core/platform/common/dates';
import { getDiaryTimeMs, getLocalTime } from '@tarelka/core/platform/common/dayStart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDiarySettings } from '../../../../stores/diary/entries/diarySettingsStore';
import { getCurrentTime } from '../../../../stores/platform/common/clockStore';
import { showErrorToast } from '../../../../stores/platform/common/toastStore';
import { Button } from '../../../ui/Button';
import { DateTimeField } from '../../../ui/DateTimeField';
import { Sheet } from '../../../ui/Sheet';
import { Stepper } from '../../../ui/Stepper';

/** Moves the start to the latest instant at which the clock showed `time`. */
function changeStartTime(time: string): Promise<void> {
  const timeMs = getCurrentTime();
  const date = getLocalDate(timeMs);
  const startDate = time > getLocalTime(timeMs) ? addDays(date, -1) : date;
  return updateDiarySettings({ fastStartedAt: formatInstant(getDiaryTimeMs(startDate, time, 0)) });
}

interface FastingSheetProps {
  title: string;
  settings: DiarySettings;
  onClose: () => void;
}

export function FastingSheet({
  title,
  settings: { fastingHours, fastStartedAt },
  onClose,
}: FastingSheetProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  return (
    <Sheet title={title} onClose={onClose}>
      <Stepper
        label={t('fasting.hours')}
        value={fastingHours}
        {...FASTING_HOUR_RANGE}
        onChange={(hours) => updateDiarySettings({ fastingHours: hours })}
      />
      {fastStartedAt && (
        <DateTimeField
          mode="time"
          label={t('fasting.startTime')}
          value={getLocalTime(Date.parse(fastStartedAt))}
          onChange={(time) => void changeStartTime(time).catch(showErrorToast)}
        />
      )}
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
}
