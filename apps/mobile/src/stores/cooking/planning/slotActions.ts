import {
  acceptReplacements,
  assertNotAvoided,
  assignRecipe,
  moveSlot,
  skipSlot,
} from '@tarelka/core/cooking/planning/editSlots';
import type { PlanContext } from '@tarelka/core/cooking/planning/planContext';
import {
  createEmptySlot,
  getSlot,
  type PlanSlot,
  type SlotKey,
} from '@tarelka/core/cooking/planning/slots';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { getWeekStart, type LocalDate } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { saveSlots } from '../../../repositories/cooking/planning/planRepository';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { readAvoidMatcher } from '../household/householdStore';
import { readHasOtherMembers } from '../household/memberStore';
import { moveRecipe } from '../recipes/recipeActions';
import type { WeekPlan } from './planStore';
import { runPlanWrite } from './runPlanWrite';

/** Stores the slots that `edit` returns for the week of `date`. A `message` is shown with Undo. */
export async function editSlots(
  date: LocalDate,
  edit: (plan: WeekPlan & PlanContext) => PlanSlot[],
  message?: string,
): Promise<void> {
  const { records } = getSession();
  const previousSlots = await runPlanWrite(getWeekStart(date), async (writer, plan) => {
    const changedSlots = edit(plan);
    await saveSlots(writer, changedSlots);
    return changedSlots.map((slot) => getSlot(plan.slots, slot));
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

/** Plans `recipe`, sharing a personal one first. Resolves to false if the user declined to share. */
export async function planRecipe(
  key: SlotKey,
  recipe: Recipe,
  servings?: number,
): Promise<boolean> {
  if (recipe.collection === 'personal') {
    assertNotAvoided(recipe, await readAvoidMatcher());
    if (!(await confirmSharing(recipe))) return false;
    await moveRecipe(recipe.id, 'family');
  }
  await editSlots(
    key.date,
    ({ slots, avoidMatcher, settings }) =>
      assignRecipe(slots, key, recipe, avoidMatcher).map((slot) =>
        servings && slot.meal === key.meal ? setServings(slot, servings, settings.people) : slot,
      ),
    i18n.t('planning:toasts.planned', { title: recipe.title }),
  );
  return true;
}

function setServings(slot: PlanSlot, servings: number, people: number): PlanSlot {
  return { ...slot, servings: servings === people ? null : servings };
}

export function setMealServings(key: SlotKey, servings: number): Promise<void> {
  return editSlots(key.date, ({ slots, settings }) => [
    setServings(getSlot(slots, key), servings, settings.people),
  ]);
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

export function moveMeal(source: SlotKey, target: SlotKey): Promise<void> {
  return editSlots(
    source.date,
    ({ slots }) => moveSlot(slots, source, target),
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
