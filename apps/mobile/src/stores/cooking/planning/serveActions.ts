import { consumeStock } from '@tarelka/core/cooking/pantry/stock';
import { listCourseRecipes } from '@tarelka/core/cooking/planning/planContext';
import { convertServedMeal, type PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import {
  getServedMealKey,
  servedMealSchema,
  type ServedMeal,
} from '@tarelka/core/cooking/planning/servedMeal';
import {
  createLeftover,
  createMealEntries,
  createServedMeal,
  redactServedMeal,
  type ServedPot,
} from '@tarelka/core/cooking/planning/serving';
import { createSentRecipe } from '@tarelka/core/cooking/shopping/requirements';
import type { Catalog } from '@tarelka/core/food/catalog/catalogTypes';
import { i18n } from '../../../i18n';
import {
  deletePantryItems,
  listPantryItems,
  recordConsumption,
  revertConsumption,
} from '../../../repositories/cooking/pantry/pantryRepository';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { logEntries } from '../../diary/entries/diaryStore';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { readHasOtherMembers } from '../household/memberStore';
import type { LoadedPlan } from './runPlanWrite';

type Write = (writer: RecordWriter) => Promise<void>;

export function logPlannedMeal(meal: PlannedMeal): Promise<string[]> {
  return logEntries(createMealEntries(meal));
}

/** Serving a pot again replaces its plates and leftover only. Returns the inverse write. */
async function writeServedPot(
  writer: RecordWriter,
  pot: ServedPot,
  servedMeal: ServedMeal,
  catalog: Catalog,
): Promise<Write> {
  const id = await writer.deriveId('servedMeals', servedMeal);
  const previousMeal = await writer.findRecord('servedMeals', id);
  await writer.saveRecords('servedMeals', [servedMeal]);

  const pantry = await listPantryItems(writer);
  const requirements = listCourseRecipes(pot).flatMap(
    (recipe) => createSentRecipe(recipe, pot.cookedServings, catalog).requirements,
  );
  if (!previousMeal)
    await recordConsumption(writer, id, consumeStock(pantry, requirements, pot.date));

  const previousLeftovers = pantry.filter(({ originKey }) => originKey === getServedMealKey(pot));
  await deletePantryItems(writer, previousLeftovers);
  const leftover = createLeftover(pot, servedMeal.recipe.name);
  const leftoverIds = await writer.saveRecords('pantryItems', leftover ? [leftover] : []);

  return async (undoWriter) => {
    await undoWriter.deleteRecords('pantryItems', leftoverIds);
    await undoWriter.saveRecords('pantryItems', previousLeftovers);
    if (previousMeal) {
      await undoWriter.saveRecords('servedMeals', [servedMealSchema.parse(previousMeal)]);
    } else {
      await undoWriter.deleteRecords('servedMeals', [id]);
      await revertConsumption(undoWriter, id);
    }
  };
}

/** Other members would see the name and ingredients of a personal recipe. */
function confirmPotSharing({ recipe }: ServedPot): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('planning:serve.shareTitle'),
    message: i18n.t('planning:serve.shareMessage', { title: recipe.title }),
    confirmLabel: i18n.t('planning:serve.shareConfirm'),
  });
}

/** In one transaction: logs the user's plate, offers the others theirs and updates the pantry. */
export async function servePot(
  pot: ServedPot,
  plan: LoadedPlan,
  shouldLog: boolean,
): Promise<void> {
  const servedMeal = createServedMeal(pot);
  const entries = shouldLog ? createMealEntries(convertServedMeal(servedMeal, plan)) : [];
  const isPersonal = pot.recipe.collection === 'personal';
  const isRedacted = isPersonal && !(await readHasOtherMembers());
  const isStored = !isPersonal || isRedacted || (await confirmPotSharing(pot));
  const storedMeal = isRedacted ? redactServedMeal(servedMeal) : servedMeal;
  let revertPot: Write | undefined;
  const entryIds = await logEntries(entries, async (writer) => {
    if (isStored) revertPot = await writeServedPot(writer, pot, storedMeal, plan.catalog);
  });
  showToast({
    message: i18n.t(shouldLog ? 'planning:serve.doneAndLogged' : 'planning:serve.done'),
    onUndo: () =>
      getSession().records.runWrite(async (writer) => {
        await writer.deleteRecords('diaryEntries', entryIds);
        await revertPot?.(writer);
      }),
  });
}
