import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { listRemainingMeals } from '@tarelka/core/diary/entries/meals';
import type { CoachContext } from '@tarelka/core/health/coach/coachContext';
import { createCoachItems } from '@tarelka/core/health/coach/coachItem';
import { buildCoachPlan } from '@tarelka/core/health/coach/coachPlan';
import { addDays, type LocalDate } from '@tarelka/core/platform/common/dates';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { useMemo } from 'react';
import type { DailySummary } from '../../../services/health/metrics/dailySummary';
import { usePlannedMeals } from '../../../stores/cooking/planning/planStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';
import { useStoredCoachItems, type CoachPlan } from '../../../stores/health/coach/coachStore';
import { useDailySummary } from '../../../stores/health/scores/summaryStore';
import { useWorkoutBundle } from '../../../stores/health/workouts/workoutBundleStore';
import { useDayHour, useToday } from '../../../stores/platform/common/clockStore';
import type { QueryResult } from '../../../stores/platform/sync/defineLocalQuery';

function buildContext(
  date: LocalDate,
  summary: DailySummary,
  plannedMeals: readonly PlannedMeal[],
  waterTargetMl: number,
): CoachContext {
  const { profile, scores, weekSessions, recentGaps, hasRecentDiary, loggedMeals } = summary;
  const yesterday = addDays(date, -1);
  return {
    date,
    activity: profile.activity,
    goal: profile.goal,
    recovery: scores?.recovery?.score ?? null,
    fatigue: scores?.fatigue?.score ?? null,
    sleep: scores?.sleep?.score ?? null,
    todayActiveMinutes: sumBy(weekSessions, (session) =>
      session.date === date ? session.minutes : 0,
    ),
    weekActiveMinutes: sumBy(weekSessions, (session) => session.minutes),
    hasRecentStrengthSession: weekSessions.some(
      (session) => session.type === 'strength' && session.date >= yesterday,
    ),
    hasRecentDiary,
    recentGaps,
    waterTargetMl,
    plannedMeals: plannedMeals.map(({ meal, recipe, nutrients }) => ({
      meal,
      title: recipe.name,
      kcal: nutrients.kcal,
      protein: nutrients.protein ?? 0,
      isLogged: loggedMeals.includes(meal),
    })),
  };
}

/** Today's stored plan, or else the one that the rules derive from the current data. */
export function useCoachPlan(): QueryResult<CoachPlan> {
  const today = useToday();
  const hour = useDayHour();
  const summary = useDailySummary(today);
  const storedItems = useStoredCoachItems(today);
  const plannedMeals = usePlannedMeals(today);
  const waterTargetMl = useTargets(today).data?.values.waterMl ?? 0;
  const workoutBundle = useWorkoutBundle();
  const workouts = workoutBundle.data?.workouts;
  const data = useMemo(() => {
    if (!summary.data || !storedItems.data || !workouts) return undefined;
    const remainingMeals = listRemainingMeals(plannedMeals ?? [], hour);
    const context = buildContext(today, summary.data, remainingMeals, waterTargetMl);
    return {
      context,
      items:
        storedItems.data.length > 0
          ? storedItems.data
          : createCoachItems(today, buildCoachPlan(context, workouts)),
    };
  }, [today, hour, summary.data, storedItems.data, plannedMeals, waterTargetMl, workouts]);
  return { ...([summary, workoutBundle].find(({ error }) => error) ?? storedItems), data };
}
