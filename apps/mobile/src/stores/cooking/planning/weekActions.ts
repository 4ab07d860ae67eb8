import { isLimitReached } from '@tarelka/core/account/premium/limits';
import { copyWeek } from '@tarelka/core/cooking/planning/editSlots';
import { generateWeek, listGeneratedWeeks } from '@tarelka/core/cooking/planning/generateWeek';
import { repairSlots } from '@tarelka/core/cooking/planning/repairSlots';
import {
  getSlot,
  getSlotRecipeId,
  getWeekEnd,
  mergeSlots,
  type PlanSlot,
  type WeekStatus,
} from '@tarelka/core/cooking/planning/slots';
import { type LocalDate } from '@tarelka/core/platform/common/dates';
import { i18n } from '../../../i18n';
import { patchSettings } from '../../../repositories/cooking/household/householdRepository';
import {
  countGenerations,
  listSlots,
  saveGeneratedWeek,
  saveSlots,
  saveWeekStatus,
} from '../../../repositories/cooking/planning/planRepository';
import { readIsPremium, requestPremium } from '../../account/premium/paywallStore';
import { getCurrentTime, getToday } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';
import { runPlanTransaction } from './runPlanWrite';
import { editSlots } from './slotActions';

/** `useGenerationCount(today)` counts the user's generations in this calendar week. */
export const useGenerationCount = defineLocalQuery({
  topics: ['planGenerations'],
  load: countGenerations,
});

/** Generates a draft. Resolves to false if the free limit was reached and the user declined Premium. */
export async function generatePlan(weekStart: LocalDate): Promise<boolean> {
  const date = getToday();
  const [count, isPremium] = await Promise.all([
    countGenerations(getSession().records, date),
    readIsPremium(),
  ]);
  const limit = 'planGenerationsPerWeek';
  if (isLimitReached(limit, count, isPremium) && !(await requestPremium(limit))) return false;

  const previousWeeks = await runPlanTransaction(async (writer, loadPlan) => {
    const weeks: { weekStart: LocalDate; slots: PlanSlot[]; status: WeekStatus }[] = [];
    let hasRecipe = false;
    for (const start of listGeneratedWeeks(weekStart, date)) {
      const plan = await loadPlan(start);
      if (start !== weekStart && plan.slots.some(getSlotRecipeId)) continue;
      const slots = generateWeek({ ...plan, seed: getCurrentTime() + weeks.length }, plan);
      await saveGeneratedWeek(writer, start, slots);
      hasRecipe ||= slots.some(getSlotRecipeId);
      weeks.push({
        weekStart: start,
        slots: slots.map((slot) => getSlot(plan.slots, slot)),
        status: plan.storedStatus ?? 'active',
      });
    }
    await patchSettings(writer, {});
    // A run that found no recipe at all does not use up the free generation.
    if (hasRecipe) await writer.saveRecords('planGenerations', [{ date }]);
    return weeks;
  });
  const message = i18n.t(
    previousWeeks.length > 1 ? 'planning:toasts.twoWeeks' : 'planning:toasts.regenerated',
  );
  if (previousWeeks.some(({ slots }) => slots.some(getSlotRecipeId))) {
    showToast({
      message,
      onUndo: () =>
        getSession().records.runWrite(async (writer) => {
          for (const week of previousWeeks) {
            await saveSlots(writer, week.slots);
            await saveWeekStatus(writer, week.weekStart, week.status);
          }
        }),
    });
  } else if (previousWeeks.length > 1) {
    showToast({ message });
  }
  return true;
}

export function setWeekStatus(weekStart: LocalDate, status: WeekStatus): Promise<void> {
  return getSession().records.runWrite((writer) => saveWeekStatus(writer, weekStart, status));
}

/** Copies the recipes of one week over the unlocked slots of another. */
export async function repeatWeek(sourceWeekStart: LocalDate, weekStart: LocalDate): Promise<void> {
  const sourceSlots = await listSlots(
    getSession().records,
    sourceWeekStart,
    getWeekEnd(sourceWeekStart),
  );
  await editSlots(
    weekStart,
    (plan) => {
      const copies = copyWeek(sourceSlots, weekStart).filter(
        (slot) => !getSlot(plan.slots, slot).isLocked,
      );
      return mergeSlots(copies, repairSlots(mergeSlots(plan.slots, copies), plan));
    },
    i18n.t('planning:toasts.repeated'),
  );
}
