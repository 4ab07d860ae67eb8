import { indexSharedRecipes, type PlanInputs } from '@tarelka/core/cooking/planning/planContext';
import { listPlannedMeals, type PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { getWeekEnd, type PlanSlot, type WeekStatus } from '@tarelka/core/cooking/planning/slots';
import { getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useMemo } from 'react';
import {
  findHousehold,
  type Household,
} from '../../../repositories/cooking/household/householdRepository';
import { findWeekStatus, listSlots } from '../../../repositories/cooking/planning/planRepository';
import { findTargets, TARGET_TOPICS } from '../../../repositories/diary/targets/targetRepository';
import type { RecordReader } from '../../../repositories/platform/sync/RecordReader';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery, type QueryResult } from '../../platform/sync/defineLocalQuery';
import { HOUSEHOLD_TABLES } from '../household/householdStore';
import { readRecipes, useRecipes } from '../recipes/recipeStore';

/** The EU reference intakes, used until the first page of the user's targets has been pulled. */
const REFERENCE_TARGETS = { kcal: 2000, proteinG: 50 };

export interface WeekPlan extends PlanInputs, Household {
  weekStart: LocalDate;
  slots: PlanSlot[];
  storedStatus: WeekStatus | undefined;
}

export async function loadWeekRecords(
  reader: RecordReader,
  weekStart: LocalDate,
): Promise<Omit<WeekPlan, 'recipesById'>> {
  const weekEnd = getWeekEnd(weekStart);
  return {
    ...(await findHousehold(reader)),
    weekStart,
    slots: await listSlots(reader, weekStart, weekEnd),
    storedStatus: await findWeekStatus(reader, weekStart),
    targets: (await findTargets(reader, weekEnd))?.averageValues ?? REFERENCE_TARGETS,
  };
}

const useWeekRecords = defineLocalQuery({
  topics: [...HOUSEHOLD_TABLES, 'planSlots', 'planWeeks', ...TARGET_TOPICS],
  load: loadWeekRecords,
});

export function useWeekPlan(weekStart: LocalDate): QueryResult<WeekPlan> {
  const week = useWeekRecords(weekStart);
  const recipes = useRecipes();
  return useMemo(
    () => ({
      data: week.data &&
        recipes.data && { ...week.data, recipesById: indexSharedRecipes(recipes.data) },
      error: week.error ?? recipes.error,
      refetch: () => Promise.all([week.refetch(), recipes.refetch()]),
    }),
    [week, recipes],
  );
}

function listConfirmedMeals(plan: WeekPlan, date: LocalDate): PlannedMeal[] {
  return (plan.storedStatus ?? 'active') === 'active'
    ? listPlannedMeals(plan.slots, date, plan)
    : [];
}

/** The meals planned for `date`, unless its week is a draft. Undefined until loaded. */
export function usePlannedMeals(date: LocalDate): PlannedMeal[] | undefined {
  const { data: plan } = useWeekPlan(getWeekStart(date));
  return useMemo(() => plan && listConfirmedMeals(plan, date), [plan, date]);
}

/** The result of `usePlannedMeals` outside React. Do not call it inside a write transaction. */
export async function readPlannedMeals(date: LocalDate): Promise<PlannedMeal[]> {
  const week = await loadWeekRecords(getSession().records, getWeekStart(date));
  if (week.slots.length === 0) return [];
  return listConfirmedMeals(
    { ...week, recipesById: indexSharedRecipes(await readRecipes()) },
    date,
  );
}
