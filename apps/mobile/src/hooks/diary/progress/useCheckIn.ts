import { buildCheckIn, type CheckIn } from '@tarelka/core/diary/progress/checkIn';
import { EXPENDITURE_WINDOW_DAY_COUNT } from '@tarelka/core/diary/progress/expenditure';
import { addDays } from '@tarelka/core/platform/common/dates';
import { useMemo } from 'react';
import {
  useFoodTotals,
  useLastCheckInDate,
  useMeanExtraActivity,
} from '../../../stores/diary/progress/checkInStore';
import { useWeights } from '../../../stores/diary/progress/weightStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** The inputs are separate queries, so that a diary write reloads only the daily totals. */
export function useCheckIn(): QueryResult<CheckIn> {
  const today = useToday();
  const startDate = addDays(today, -EXPENDITURE_WINDOW_DAY_COUNT);
  const targets = useTargets(today);
  const range = { startDate, endDate: addDays(today, -1) };
  const days = useFoodTotals(range);
  const extraKcal = useMeanExtraActivity(range);
  const weights = useWeights(today, startDate);
  const lastDate = useLastCheckInDate(today);
  return useMemo(() => {
    const queries = [targets, days, weights, lastDate, extraKcal];
    const data =
      targets.data?.inputs &&
      days.data &&
      weights.data &&
      lastDate.data !== undefined &&
      extraKcal.data !== undefined
        ? buildCheckIn({
            today,
            profile: targets.data.inputs,
            targets: { values: targets.data.averageValues, overrides: targets.data.overrides },
            days: days.data,
            weights: [...weights.data].reverse(),
            lastCheckInDate: lastDate.data,
            allowanceKcal: Math.round(extraKcal.data * targets.data.inputs.activityShare),
          })
        : undefined;
    return {
      data,
      error: queries.find(({ error }) => error)?.error,
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    };
  }, [today, targets, days, weights, lastDate, extraKcal]);
}
