import { createPlanContext, type PlanContext } from '@tarelka/core/cooking/planning/planContext';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage } from '../../../i18n';
import { listSavedRecipes } from '../../../repositories/cooking/recipes/recipeRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getToday } from '../../platform/common/clockStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { loadRecipeBundle } from '../recipes/recipeBundleStore';
import { createWeekPlan, loadWeekRecords, type WeekPlan } from './planStore';

export type LoadedPlan = WeekPlan & PlanContext;

/** Runs `operation` in a transaction in which `loadPlan` reads a week with the writes made so far. */
export async function runPlanTransaction<Result>(
  operation: (
    writer: RecordWriter,
    loadPlan: (weekStart: LocalDate) => Promise<LoadedPlan>,
  ) => Promise<Result>,
): Promise<Result> {
  const { records } = getSession();
  const [catalog, { recipesByLanguage }] = await Promise.all([getCatalog(), loadRecipeBundle()]);
  return records.runWrite((writer) =>
    operation(writer, async (weekStart) => {
      const recipes = [...(await listSavedRecipes(writer)), ...recipesByLanguage[getLanguage()]];
      const plan = createWeekPlan(await loadWeekRecords(writer, weekStart), recipes, getToday());
      return { ...plan, ...createPlanContext(plan, catalog) };
    }),
  );
}

/** Runs `operation` on the week as stored at the start of its transaction, never on a stale render. */
export function runPlanWrite<Result>(
  weekStart: LocalDate,
  operation: (writer: RecordWriter, plan: LoadedPlan) => Promise<Result>,
): Promise<Result> {
  return runPlanTransaction(async (writer, loadPlan) =>
    operation(writer, await loadPlan(weekStart)),
  );
}
