import { enlargeOwnPortions } from '@tarelka/core/cooking/planning/allowancePortions';
import { listPlannedMeals, type PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { useMemo } from 'react';
import type { WeekPlan } from '../../../stores/cooking/planning/planStore';
import { useTargets } from '../../../stores/diary/targets/targetStore';

/** The meals of `date`, with the user's portions enlarged by that day's activity allowance. */
export function useDayMeals(plan: WeekPlan | undefined, date: LocalDate): PlannedMeal[] {
  const allowanceKcal = useTargets(date).data?.allowance.kcal ?? 0;
  return useMemo(
    () =>
      plan ? enlargeOwnPortions(listPlannedMeals(plan.slots, date, plan), allowanceKcal, plan) : [],
    [plan, date, allowanceKcal],
  );
}
