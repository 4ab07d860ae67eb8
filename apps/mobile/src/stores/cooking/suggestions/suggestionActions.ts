import { createFoodCandidate, type Candidate } from '@tarelka/core/cooking/suggestions/candidates';
import {
  MAX_EXCLUDED_FOOD_COUNT,
  suggestFoodsTask,
} from '@tarelka/core/cooking/suggestions/endpoints';
import type { SuggestionContext } from '@tarelka/core/cooking/suggestions/suggestions';
import { getLanguage } from '../../../i18n';
import { findHousehold } from '../../../repositories/cooking/household/householdRepository';
import { runAiTask } from '../../account/ai/aiActions';
import { getSession } from '../../platform/sessions/sessionStore';

/** Sends the device's avoid list, which may not have synced yet. Null when the paywall was dismissed. */
export async function requestAiCandidates(
  { meal, totals, targets }: SuggestionContext,
  shownIds: readonly string[],
): Promise<Candidate[] | null> {
  const { ownAvoidList } = await findHousehold(getSession().records);
  const reply = await runAiTask(suggestFoodsTask, {
    language: getLanguage(),
    meal,
    totals,
    targets,
    avoidList: ownAvoidList,
    excludedFoodIds: shownIds.slice(-MAX_EXCLUDED_FOOD_COUNT),
  });
  return reply && reply.items.map(({ food, amount }) => createFoodCandidate(food, amount));
}
