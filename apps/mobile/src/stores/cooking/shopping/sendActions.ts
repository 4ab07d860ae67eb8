import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { createSentRecipe, createWeekContent } from '@tarelka/core/cooking/shopping/requirements';
import type { Product } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage, i18n } from '../../../i18n';
import { formattersByLanguage } from '../../../i18n/formatters';
import {
  findShoppingRecords,
  saveSource,
} from '../../../repositories/cooking/shopping/shoppingRepository';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getToday } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { repairPlans } from '../planning/repairActions';
import { runPlanWrite } from '../planning/runPlanWrite';

/** Sends a week from `startDate` on: by default from where it was sent before, else from today. */
export async function sendWeekToList(weekStart: LocalDate, startDate?: LocalDate): Promise<void> {
  await repairPlans();
  const sentDate = await runPlanWrite(weekStart, async (writer, plan) => {
    const today = getToday();
    const { sources } = await findShoppingRecords(writer, today);
    const [sentStartDate] = sources.flatMap(({ content }) =>
      content.kind === 'week' && getWeekStart(content.startDate) === weekStart
        ? content.startDate
        : [],
    );
    const firstDate = startDate ?? sentStartDate ?? (today > weekStart ? today : weekStart);
    await saveSource(writer, createWeekContent(plan.slots, firstDate, plan, plan.catalog), today);
    return firstDate;
  });
  const date = formattersByLanguage[getLanguage()].formatDate(sentDate);
  showToast({
    message: i18n.t(sentDate === weekStart ? 'shopping:sentWeek' : 'shopping:sentRestOfWeek', {
      date,
    }),
  });
}

export async function sendRecipeToList(recipe: Recipe, servings: number): Promise<void> {
  const sentRecipe = createSentRecipe(recipe, servings, await getCatalog());
  await getSession().records.runWrite((writer) =>
    saveSource(writer, { kind: 'recipe', recipeId: recipe.id, recipe: sentRecipe }, getToday()),
  );
}

/** Puts a pantry staple that has run out on the list. */
export async function restockStaple(product: Product): Promise<void> {
  const requirement = { product, measure: null, quantity: 1 };
  await getSession().records.runWrite((writer) =>
    writer.saveRecords('shoppingSources', [
      { content: { kind: 'manual', requirement, unit: null } },
    ]),
  );
}
