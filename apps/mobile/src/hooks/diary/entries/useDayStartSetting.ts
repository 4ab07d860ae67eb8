import { useLayoutEffect, useState } from 'react';
import { useDiarySettings } from '../../../stores/diary/entries/diarySettingsStore';
import { setDayStartHour, useDayStartHour } from '../../../stores/platform/common/clockStore';

/** Applies the account's day start to the clock. False until the first read has been applied or has failed. */
export function useDayStartSetting(): boolean {
  const { data, error } = useDiarySettings();
  const storedHour = data?.dayStartHour;
  const appliedHour = useDayStartHour();
  const [isReady, setIsReady] = useState(false);
  if (!isReady && (storedHour === appliedHour || error)) setIsReady(true);
  useLayoutEffect(() => setDayStartHour(storedHour ?? 0), [storedHour]);
  return isReady;
}
