import { buildCoachContext, type CoachDay } from '@tarelka/core/health/coach/coachDay';
import { MAX_COACH_ITEM_COUNT, redactReasons } from '@tarelka/core/health/coach/coachItem';
import type { CoachOffers } from '@tarelka/core/health/coach/coachOffers';
import { coachTask } from '@tarelka/core/health/coach/endpoints';
import { redactContext } from '@tarelka/core/health/coach/guidance';
import type { CoachItem } from '@tarelka/core/health/coach/resolveItems';
import type { LocalDate } from '@tarelka/core/platform/common/dates';
import { getLanguage } from '../../../i18n';
import {
  loadCoachInputs,
  replaceRequestedItems,
  writeCheckMark,
} from '../../../repositories/health/coach/coachRepository';
import { HEALTH_SAMPLES_TOPIC } from '../../../repositories/health/metrics/sampleRepository';
import { runAiTask } from '../../account/ai/aiActions';
import { getSession } from '../../platform/sessions/sessionStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

export interface CoachPlan {
  day: CoachDay;
  items: CoachItem[];
  offers: CoachOffers;
}

/** `useCoachInputs(date)` gives the parts of a `CoachDay` that only the coach reads. */
export const useCoachInputs = defineLocalQuery({
  topics: [
    'coachItems',
    'plannedSessions',
    'activities',
    'waterLogs',
    'weights',
    HEALTH_SAMPLES_TOPIC,
  ],
  load: loadCoachInputs,
});

export function toggleCoachItem(date: LocalDate, item: CoachItem): Promise<void> {
  return getSession().records.runWrite((writer) =>
    writeCheckMark(writer, date, item, item.status === 'open'),
  );
}

/** Replaces the open items through `/ai/coach`. False when the paywall was dismissed. */
export async function requestAnotherPlan(
  { day, items }: CoachPlan,
  preference: string,
): Promise<boolean> {
  const { records } = getSession();
  const openItems = items.filter(({ status }) => status === 'open');
  const doneItems = items.filter(({ status }) => status !== 'open');
  const reply = await runAiTask(coachTask, {
    context: redactContext(buildCoachContext(day)),
    preference,
    previousPlan: redactReasons([...openItems, ...doneItems]).slice(0, MAX_COACH_ITEM_COUNT),
    language: getLanguage(),
  });
  if (reply)
    await records.runWrite((writer) =>
      replaceRequestedItems(writer, day.date, reply.items, doneItems),
    );
  return reply !== null;
}
