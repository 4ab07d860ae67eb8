import type { CoachContext } from '@tarelka/core/health/coach/coachContext';
import { MAX_COACH_ITEM_COUNT, type CoachItem } from '@tarelka/core/health/coach/coachItem';
import { coachTask } from '@tarelka/core/health/coach/endpoints';
import { getLanguage } from '../../../i18n';
import {
  insertGeneratedItems,
  listCoachItems,
  replaceOpenItems,
  saveCoachItems,
} from '../../../repositories/health/coach/coachRepository';
import { runAiTask } from '../../account/ai/aiActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export interface CoachPlan {
  context: CoachContext;
  items: CoachItem[];
}

/** `useStoredCoachItems(date)` is empty until the user acts on the plan of `date`. */
export const useStoredCoachItems = defineLocalQuery({
  topics: ['coachItems'],
  load: listCoachItems,
});

/** Stores `plan`, so that it no longer changes with its inputs. */
export function storeCoachPlan(plan: CoachPlan): Promise<void> {
  return getSession().records.runWrite((writer) => insertGeneratedItems(writer, plan.items));
}

export function toggleCoachItem(plan: CoachPlan, item: CoachItem): Promise<void> {
  return getSession().records.runWrite(async (writer) => {
    await insertGeneratedItems(writer, plan.items);
    await saveCoachItems(writer, [{ ...item, done: !item.done }]);
  });
}

/** Replaces the unchecked items through `/ai/coach`. False when the paywall was dismissed. */
export async function requestAnotherPlan(
  { context, items }: CoachPlan,
  preference: string,
): Promise<boolean> {
  const { records } = getSession();
  const previousPlan = [...items]
    .sort((first, second) => Number(first.done) - Number(second.done))
    .slice(0, MAX_COACH_ITEM_COUNT)
    .map((item) => item.suggestion);
  const reply = await runAiTask(coachTask, {
    context,
    preference,
    previousPlan,
    language: getLanguage(),
  });
  if (reply)
    await records.runWrite((writer) => replaceOpenItems(writer, context.date, reply.items));
  return reply !== null;
}
