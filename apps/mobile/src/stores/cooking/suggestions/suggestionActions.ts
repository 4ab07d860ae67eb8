import { createFoodCandidate, type Candidate } from '@tarelka/core/cooking/suggestions/candidates';
import {
  MAX_EXCLUDED_FOOD_COUNT,
  suggestFoodsTask,
} from '@tarelka/core/cooking/suggestions/endpoints';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { imputeTotals } from '@tarelka/core/diary/review/nutrientReview';
import { getLanguage } from '../../../i18n';
import { findHousehold } from '../../../repositories/cooking/household/householdRepository';
import { listEntries } from '../../../repositories/diary/entries/diaryRepository';
import { findTargets } from '../../../repositories/diary/targets/targetRepository';
import { runAiTask } from '../../account/ai/aiActions';
import { getSession } from '../../platform/sessions/sessionStore';

/**
 * Sends the device's avoid list, which may not have synced yet, and the base targets, because the
 * activity allowance derives from health data. Null when the paywall was dismissed.
 */
export async function requestAiCandidates(
  { date, meal }: DiarySection,
  shownIds: readonly string[],
): Promise<Candidate[] | null> {
  const { records } = getSession();
  const [{ ownAvoidList }, targets, entries] = await Promise.all([
    findHousehold(records),
    findTargets(records, date),
    listEntries(records, date),
  ]);
  if (!targets) throw new Error(`requestAiCandidates found no targets for date ${date}`);
  const reply = await runAiTask(suggestFoodsTask, {
    language: getLanguage(),
    meal,
    totals: imputeTotals(entries, targets.values),
    targets: targets.values,
    avoidList: ownAvoidList,
    excludedFoodIds: shownIds.slice(-MAX_EXCLUDED_FOOD_COUNT),
  });
  return reply && reply.items.map(({ food, amount }) => createFoodCandidate(food, amount));
}
