import {
  acceptReplacements,
  assignDish,
  assignSide,
  createRecipeDish,
  moveSlot,
  skipSlot,
} from '@tarelka/core/cooking/planning/editSlots';
import { findPlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import { sumPortions } from '@tarelka/core/cooking/planning/portions';
import { copyFood, copyRecipe, isSavedMeal } from '@tarelka/core/cooking/planning/recipeCopy';
import {
  createEmptySlot,
  getSlot,
  mergeSlots,
  type Dish,
  type PlanSlot,
  type SlotKey,
} from '@tarelka/core/cooking/planning/slots';
import { COLLECTION_SCOPES, type Recipe } from '@tarelka/core/cooking/recipes/recipe';
import type { Food } from '@tarelka/core/food/foods/food';
import { getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage, i18n } from '../../../i18n';
import { saveSlots } from '../../../repositories/cooking/planning/planRepository';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { getServices } from '../../platform/common/servicesStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { readHasOtherMembers } from '../household/memberStore';
import { runPlanTransaction, runPlanWrite, type LoadedPlan } from './runPlanWrite';

function listStoredSlots(
  { slots, adjacentSlots }: LoadedPlan,
  keys: readonly SlotKey[],
): PlanSlot[] {
  return keys.map((key) => getSlot([...slots, ...adjacentSlots], key));
}

/** Stores the slots that `edit` returns for the week of `date`. A `message` is shown with Undo. */
export async function editSlots(
  date: LocalDate,
  edit: (plan: LoadedPlan) => PlanSlot[],
  message?: string,
): Promise<void> {
  const { records } = getSession();
  const previousSlots = await runPlanWrite(getWeekStart(date), async (writer, plan) => {
    const changedSlots = edit(plan);
    await saveSlots(writer, changedSlots);
    return listStoredSlots(plan, changedSlots);
  });
  if (message)
    showToast({
      message,
      onUndo: () => records.runWrite((writer) => saveSlots(writer, previousSlots)),
    });
}

async function confirmSharing({ title }: Recipe): Promise<boolean> {
  if (!(await readHasOtherMembers())) return true;
  return requestConfirmation({
    title: i18n.t('planning:share.title'),
    message: i18n.t('planning:share.message', { title }),
    confirmLabel: i18n.t('planning:share.confirm'),
  });
}

/** `servings` replaces the sum of the eaters' portions at `key`. */
function listAssignedSlots(
  plan: LoadedPlan,
  key: SlotKey,
  dish: Dish,
  servings?: number,
): PlanSlot[] {
  const slots = assignDish(plan.slots, key, dish, plan);
  if (!servings) return slots;
  return mergeSlots(slots, [resizeSlot(mergeSlots(plan.slots, slots), key, servings, plan)]);
}

/** Servings that equal the eaters' portions keep following them. */
function resizeSlot(
  slots: readonly PlanSlot[],
  key: SlotKey,
  servings: number | null,
  plan: LoadedPlan,
): PlanSlot {
  const plates = findPlannedMeal(slots, key, plan)?.plates ?? [];
  return { ...getSlot(slots, key), servings: servings === sumPortions(plates) ? null : servings };
}

export function planDish(
  key: SlotKey,
  dish: Dish,
  title: string,
  servings?: number,
): Promise<void> {
  return editSlots(
    key.date,
    (plan) => listAssignedSlots(plan, key, dish, servings),
    i18n.t('planning:toasts.planned', { title }),
  );
}

/** Moves a personal recipe to the family collection and plans it. Undo reverts both. */
async function shareAndPlan(
  key: SlotKey,
  { id, title }: Recipe,
  dish: Dish,
  servings?: number,
): Promise<void> {
  const previousSlots = await runPlanTransaction(async (writer, loadPlan) => {
    await writer.moveRecord('recipes', id, COLLECTION_SCOPES.family);
    const plan = await loadPlan(getWeekStart(key.date));
    const changedSlots = listAssignedSlots(plan, key, dish, servings);
    await saveSlots(writer, changedSlots);
    return listStoredSlots(plan, changedSlots);
  });
  showToast({
    message: i18n.t('planning:toasts.plannedAndShared', { title }),
    onUndo: () =>
      getSession().records.runWrite(async (writer) => {
        await saveSlots(writer, previousSlots);
        await writer.moveRecord('recipes', id, COLLECTION_SCOPES.personal);
      }),
  });
}

/**
 * Plans `recipe`. A saved meal is copied into the slot, and any other personal recipe is shared.
 * Resolves to false if the user declined to share.
 */
export async function planRecipe(
  key: SlotKey,
  recipe: Recipe,
  { side = null, servings }: { side?: Recipe | null; servings?: number } = {},
): Promise<boolean> {
  const dish: Dish = isSavedMeal(recipe)
    ? { kind: 'copy', copy: copyRecipe(recipe) }
    : createRecipeDish({ recipe, side }, true);
  if (dish.kind === 'copy' || recipe.collection !== 'personal') {
    await planDish(key, dish, recipe.title, servings);
    return true;
  }
  if (!(await confirmSharing(recipe))) return false;
  await shareAndPlan(key, recipe, dish, servings);
  return true;
}

export function planFood(key: SlotKey, food: Food): Promise<void> {
  const copy = copyFood(food, getServices().createId(), getLanguage());
  return planDish(key, { kind: 'copy', copy }, food.name[getLanguage()]);
}

export function setMealSide(key: SlotKey, sideRecipeId: string | null): Promise<void> {
  return editSlots(key.date, (plan) => assignSide(plan.slots, key, sideRecipeId, plan));
}

/** Null follows the eaters' portions again. */
export function setMealServings(key: SlotKey, servings: number | null): Promise<void> {
  return editSlots(key.date, (plan) => [resizeSlot(plan.slots, key, servings, plan)]);
}

export function setMealLocked(key: SlotKey, isLocked: boolean): Promise<void> {
  return editSlots(key.date, ({ slots }) => [{ ...getSlot(slots, key), isLocked }]);
}

export function skipMeal(key: SlotKey): Promise<void> {
  return editSlots(
    key.date,
    ({ slots }) => skipSlot(slots, key),
    i18n.t('planning:toasts.skipped'),
  );
}

export function clearMeal(key: SlotKey): Promise<void> {
  return editSlots(key.date, () => [createEmptySlot(key)], i18n.t('planning:toasts.mealCleared'));
}

export function moveMeal(source: SlotKey, target: SlotKey): Promise<void> {
  return editSlots(
    source.date,
    (plan) => moveSlot(plan.slots, source, target, plan),
    i18n.t('planning:toasts.moved'),
  );
}

export function clearWeek(weekStart: LocalDate): Promise<void> {
  return editSlots(
    weekStart,
    ({ slots }) => slots.map(createEmptySlot),
    i18n.t('planning:toasts.cleared'),
  );
}

export function dismissReplacementNotice(weekStart: LocalDate): Promise<void> {
  return editSlots(weekStart, ({ slots }) => acceptReplacements(slots));
}
