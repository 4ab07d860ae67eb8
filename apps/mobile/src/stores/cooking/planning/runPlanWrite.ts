import {
  createPlanContext,
  indexSharedRecipes,
  type PlanContext,
} from '@tarelka/core/cooking/planning/planContext';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage } from '../../../i18n';
import { listSavedRecipes } from '../../../repositories/cooking/recipes/recipeRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { loadRecipeBundle } from '../recipes/recipeBundleStore';
import { loadWeekRecords, type WeekPlan } from './planStore';

/** Runs `operation` on the week as stored at the start of its transaction, never on a stale render. */
export async function runPlanWrite<Result>(
  weekStart: LocalDate,
  operation: (writer: RecordWriter, plan: WeekPlan & PlanContext) => Promise<Result>,
): Promise<Result> {
  const { records } = getSession();
  const [catalog, { recipesByLanguage }] = await Promise.all([getCatalog(), loadRecipeBundle()]);
  return records.runWrite(async (writer) => {
    const recipes = [...(await listSavedRecipes(writer)), ...recipesByLanguage[getLanguage()]];
    const plan = {
      ...(await loadWeekRecords(writer, weekStart)),
      recipesById: indexSharedRecipes(recipes),
    };
    return operation(writer, { ...plan, ...createPlanContext(plan, catalog) });
  });
}
