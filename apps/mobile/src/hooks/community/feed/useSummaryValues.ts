import type { SummaryValues } from '@tarelka/core/community/feed/summaryCard';
import { addDays } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { useMemo } from 'react';
import { usePeriodSummary, useStreak } from '../../../stores/diary/progress/progressStore';
import { useSessionHistory } from '../../../stores/health/workouts/activityStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** The figures of the Progress screen for the last `dayCount` days. */
export function useSummaryValues(dayCount: number): QueryResult<SummaryValues> {
  const today = useToday();
  const query = usePeriodSummary(today, dayCount);
  const summary = query.data;
  const streak = useStreak(today).data;
  const sessions = useSessionHistory().data;
  const data = useMemo(() => {
    const startDate = addDays(today, 1 - dayCount);
    const periodSessions = sessions?.filter(({ date }) => date >= startDate && date <= today);
    return (
      summary && {
        loggedDays: summary.loggedDayCount,
        streakDays: streak?.currentDayCount ?? null,
        averageKcal: summary.averages.kcal,
        averageProtein: summary.averages.protein,
        averageWaterMl: summary.averages.waterMl,
        activeMinutes: sumBy(periodSessions ?? [], ({ minutes }) => minutes),
        weightChangeKg: summary.weightChangeKg,
      }
    );
  }, [summary, streak, sessions, today, dayCount]);
  return { ...query, data };
}
