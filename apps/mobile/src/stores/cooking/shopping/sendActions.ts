import { isUsableOn } from '@tarelka/core/cooking/pantry/pantryItems';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { isLineOmitted, listLines } from '@tarelka/core/cooking/shopping/listLines';
import { getProductKey } from '@tarelka/core/cooking/shopping/products';
import { createSentRecipe, createWeekContent } from '@tarelka/core/cooking/shopping/requirements';
import type { Product } from '@tarelka/core/cooking/shopping/shoppingRecords';
import { getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage, i18n } from '../../../i18n';
import {
  findShoppingRecords,
  patchMarks,
  saveSource,
} from '../../../repositories/cooking/shopping/shoppingRepository';
import { getCatalog } from '../../food/catalog/catalogStore';
import { getToday } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { repairPlans } from '../planning/repairActions';
import { runPlanWrite } from '../planning/runPlanWrite';

const MAX_NAMED_ITEM_COUNT = 3;

interface WeekSendOptions {
  startDate?: LocalDate;
  restoresDeletedItems: boolean;
}

async function sendWeek(weekStart: LocalDate, options: WeekSendOptions): Promise<void> {
  await repairPlans();
  const language = getLanguage();
  const { sentDate, omittedNames } = await runPlanWrite(weekStart, async (writer, plan) => {
    const today = getToday();
    const { sources } = await findShoppingRecords(writer, today);
    const [sentStartDate] = sources.flatMap(({ content }) =>
      content.kind === 'week' && getWeekStart(content.startDate) === weekStart
        ? content.startDate
        : [],
    );
    const firstDate = options.startDate ?? sentStartDate ?? (today > weekStart ? today : weekStart);
    const content = createWeekContent(plan.slots, firstDate, plan, plan.catalog);
    const id = await saveSource(writer, content, today);

    const { marks } = await findShoppingRecords(writer, today);
    const omittedMarks = listLines([{ id, content }], marks)
      .filter(isLineOmitted)
      .map(({ mark }) => mark);
    // An item that was skipped because the pantry has it stays off the list.
    const stockedKeys = new Set(
      plan.pantry
        .filter((item) => isUsableOn(item, today))
        .map(({ product }) => getProductKey(product)),
    );
    const restoredMarks = omittedMarks.filter(
      ({ product }) => options.restoresDeletedItems && !stockedKeys.has(getProductKey(product)),
    );
    await patchMarks(
      writer,
      restoredMarks.map((mark) => ({ ...mark, dismissedQuantity: mark.boughtQuantity })),
    );
    const names = omittedMarks
      .filter((mark) => !restoredMarks.includes(mark))
      .map(({ product }) => product.name[language]);
    return { sentDate: firstDate, omittedNames: [...new Set(names)] };
  });
  const message = i18n.t(sentDate === weekStart ? 'shopping:sentWeek' : 'shopping:sentRestOfWeek');
  const hiddenCount = omittedNames.length - MAX_NAMED_ITEM_COUNT;
  const names =
    omittedNames.slice(0, MAX_NAMED_ITEM_COUNT).join(' · ') +
    (hiddenCount > 0 ? ` +${hiddenCount}` : '');
  showToast({ message: names ? i18n.t('shopping:sentWithout', { message, names }) : message });
}

/**
 * Sends a week from `startDate` on: by default from where it was sent before, else from today.
 * Items that were deleted from the list return.
 */
export function sendWeekToList(weekStart: LocalDate, startDate?: LocalDate): Promise<void> {
  return sendWeek(weekStart, { startDate, restoresDeletedItems: true });
}

/** Applies the changes of a sent week. Deleted items stay off the list, and the toast names them. */
export function updateWeekOnList(weekStart: LocalDate): Promise<void> {
  return sendWeek(weekStart, { restoresDeletedItems: false });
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
