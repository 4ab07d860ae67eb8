import { findCoachOffers } from '@tarelka/core/health/coach/coachOffers';
import { resolveCoachItems } from '@tarelka/core/health/coach/resolveItems';
import { useMemo } from 'react';
import { usePlannedMeals } from '../../../stores/cooking/planning/planStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useCoachInputs, type CoachPlan } from '../../../stores/health/coach/coachStore';
import { useDailySummary } from '../../../stores/health/scores/summaryStore';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { useDayHour, useToday } from '../../../stores/platform/common/clockStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

/** Derives today's plan from the current records. */
export function useCoachPlan(): QueryResult<CoachPlan> {
  const date = useToday();
  const hour = useDayHour();
  const summary = useDailySummary(date);
  const inputs = useCoachInputs(date);
  const plannedMeals = usePlannedMeals(date);
  const targets = useTargets(date);
  const workoutBundle = useWorkoutBundle();
  const workouts = workoutBundle.data?.workouts;
  const data = useMemo(() => {
    if (!summary.data || !inputs.data || targets.data === undefined || !workouts) return undefined;
    const day = {
      ...summary.data,
      ...inputs.data,
      date,
      hour,
      targets: targets.data,
      plannedMeals: plannedMeals ?? [],
    };
    const items = resolveCoachItems(day, workouts, inputs.data.coachRecords);
    return { day, items, offers: findCoachOffers(day, items, workouts) };
  }, [date, hour, summary.data, inputs.data, targets.data, plannedMeals, workouts]);
  return { ...([summary, targets, workoutBundle].find(({ error }) => error) ?? inputs), data };
}
