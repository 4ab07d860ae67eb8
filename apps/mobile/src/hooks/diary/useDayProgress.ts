import type { LocalDate } from '@tarelka/core/common/dates';
import type { Targets } from '@tarelka/core/profile/targets';
import type { QueryResult } from '../../stores/createQueryStore';
import { useDiaryDay, type DiaryDay } from '../../stores/diaryStore';
import { useTargets } from '../../stores/profileStore';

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
