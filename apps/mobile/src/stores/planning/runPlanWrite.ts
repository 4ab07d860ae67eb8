import type { LocalDate } from '@tarelka/core/common/dates';
import {
  createPlanContext,
  indexSharedRecipes,
  type PlanContext,
} from '@tarelka/core/planning/planContext';
import { getLanguage } from '../../i18n';
import { listSavedRecipes } from '../../repositories/recipeRepository';
import type { RecordWriter } from '../../repositories/sync/RecordWriter';
import { getCatalog } from '../catalog/catalogStore';
import { loadRecipeBundle } from '../recipes/recipeBundleStore';
import { getSession } from '../sessionStore';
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
