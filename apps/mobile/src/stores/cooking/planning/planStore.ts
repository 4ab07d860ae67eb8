import { enlargeOwnPortions } from '@tarelka/core/cooking/planning/allowancePortions';
import { indexSharedRecipes, type PlanInputs } from '@tarelka/core/cooking/planning/planContext';
import {
  listOwnMeals,
  listPlannedMeals,
  type PlannedMeal,
} from '@tarelka/core/cooking/planning/plannedMeals';
import { MAX_POT_AGE_DAYS } from '@tarelka/core/cooking/planning/pots';
import {
  getWeekEnd,
  WEEK_DAY_COUNT,
  type PlanSlot,
  type WeekStatus,
} from '@tarelka/core/cooking/planning/slots';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { computeWeekdayOffsets } from '@tarelka/core/diary/targets/weekdayPlan';
import { addDays, getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useMemo } from 'react';
import { getLanguage } from '../../../i18n';
import {
  findHousehold,
  type Household,
} from '../../../repositories/cooking/household/householdRepository';
import { listPantryItems } from '../../../repositories/cooking/pantry/pantryRepository';
import {
  findWeekStatus,
  listServedMeals,
  listSlots,
} from '../../../repositories/cooking/planning/planRepository';
import { findDayTargets } from '../../../repositories/diary/targets/dayTargetRepository';
import { findTargets, TARGET_TOPICS } from '../../../repositories/diary/targets/targetRepository';
import type { RecordReader } from '../../../repositories/platform/sync/RecordReader';
import { useTargets } from '../../diary/targets/targetStore';
import { getToday, useToday } from '../../platform/common/clockStore';
import { getServices } from '../../platform/common/servicesStore';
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

type WeekRecords = Omit<WeekPlan, 'recipesById' | 'today' | 'language'>;

export function createWeekPlan(
  week: WeekRecords,
  recipes: readonly Recipe[],
  today: LocalDate,
): WeekPlan {
  return { ...week, recipesById: indexSharedRecipes(recipes), today, language: getLanguage() };
}

async function loadWeekTargets(
  reader: RecordReader,
  weekEnd: LocalDate,
): Promise<PlanInputs['targets']> {
  const { averageValues = REFERENCE_TARGETS, inputs } = (await findTargets(reader, weekEnd)) ?? {};
  const { kcal, proteinG } = averageValues;
  const offsets = inputs ? computeWeekdayOffsets(kcal, inputs.weekdayPlan) : [];
  return { kcal, proteinG, dayKcal: offsets.map((offset) => kcal + offset) };
}

export async function loadWeekRecords(
  reader: RecordReader,
  weekStart: LocalDate,
): Promise<WeekRecords> {
  const weekEnd = getWeekEnd(weekStart);
  const pantry = await listPantryItems(reader);
  // The meals that eat a frozen leftover can be weeks apart.
  const startDate = pantry.reduce(
    (date, { leftover, addedDate }) => (leftover && addedDate < date ? addedDate : date),
    addDays(weekStart, -WEEK_DAY_COUNT),
  );
  const slots = await listSlots(reader, startDate, addDays(weekEnd, WEEK_DAY_COUNT));
  const isInWeek = ({ date }: PlanSlot): boolean => date >= weekStart && date <= weekEnd;
  return {
    ...(await findHousehold(reader)),
    weekStart,
    slots: slots.filter(isInWeek),
    adjacentSlots: slots.filter((slot) => !isInWeek(slot)),
    servedMeals: await listServedMeals(reader, addDays(weekStart, -MAX_POT_AGE_DAYS), weekEnd),
    pantry,
    storedStatus: await findWeekStatus(reader, weekStart),
    targets: await loadWeekTargets(reader, weekEnd),
  };
}

const useWeekRecords = defineLocalQuery({
  topics: [
    ...HOUSEHOLD_TABLES,
    'planSlots',
    'planWeeks',
    'servedMeals',
    'pantryItems',
    ...TARGET_TOPICS,
  ],
  load: loadWeekRecords,
});

export function useWeekPlan(weekStart: LocalDate): QueryResult<WeekPlan> {
  const week = useWeekRecords(weekStart);
  const recipes = useRecipes();
  const today = useToday();
  return useMemo(
    () => ({
      data: week.data && recipes.data && createWeekPlan(week.data, recipes.data, today),
      error: week.error ?? recipes.error,
      refetch: () => Promise.all([week.refetch(), recipes.refetch()]),
    }),
    [week, recipes, today],
  );
}

function listConfirmedMeals(plan: WeekPlan, date: LocalDate, allowanceKcal = 0): PlannedMeal[] {
  const isActive = (plan.storedStatus ?? 'active') === 'active';
  const meals = isActive ? listPlannedMeals(plan.slots, date, plan) : [];
  return listOwnMeals(enlargeOwnPortions(meals, allowanceKcal, plan), date, plan);
}

/** The user's served meals and, unless the week is a draft, planned ones. Undefined until loaded. */
export function usePlannedMeals(date: LocalDate): PlannedMeal[] | undefined {
  const { data: plan } = useWeekPlan(getWeekStart(date));
  const allowanceKcal = useTargets(date).data?.allowance.kcal;
  return useMemo(
    () => plan && listConfirmedMeals(plan, date, allowanceKcal),
    [plan, date, allowanceKcal],
  );
}

/** The result of `usePlannedMeals` outside React. Do not call it inside a write transaction. */
export async function readPlannedMeals(date: LocalDate): Promise<PlannedMeal[]> {
  const { records } = getSession();
  const week = await loadWeekRecords(records, getWeekStart(date));
  if (week.slots.length + week.servedMeals.length === 0) return [];
  const targets = await findDayTargets(records, date, getServices().loadActivityEnergy);
  const plan = createWeekPlan(week, await readRecipes(), getToday());
  return listConfirmedMeals(plan, date, targets?.allowance.kcal);
}
