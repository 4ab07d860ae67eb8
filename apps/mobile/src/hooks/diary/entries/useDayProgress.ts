import type { Targets } from '@tarelka/core/diary/targets/targets';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useDiaryDay, type DiaryDay } from '../../../stores/diary/entries/diaryStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

export interface DayProgress extends DiaryDay {
  targets: Targets;
}

/** The entries and totals of `date` with the targets in force on it. */
export function useDayProgress(date: LocalDate): QueryResult<DayProgress> {
  const [day, targets] = [useDiaryDay(date), useTargets(date)];
  return {
    data: day.data && targets.data ? { ...day.data, targets: targets.data.values } : undefined,
    error: day.error ?? targets.error,
    refetch: () => Promise.all([day.refetch(), targets.refetch()]),
  };
}
