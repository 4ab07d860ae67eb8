import { createFoodCandidate, type Candidate } from '@tarelka/core/review/candidates';
import { MAX_EXCLUDED_FOOD_COUNT, suggestFoodsTask } from '@tarelka/core/review/endpoints';
import type { SuggestionContext } from '@tarelka/core/review/suggestions';
import { getLanguage } from '../../i18n';
import { findHousehold } from '../../repositories/householdRepository';
import { runAiTask } from '../ai/aiActions';
import { getSession } from '../sessionStore';

/** Sends the device's avoid list, which may not have synced yet. Null when the paywall was dismissed. */
export async function requestAiCandidates(
  { meal, totals, targets }: SuggestionContext,
  shownIds: readonly string[],
): Promise<Candidate[] | null> {
  const { terms } = await findHousehold(getSession().records);
  const reply = await runAiTask(suggestFoodsTask, {
    language: getLanguage(),
    meal,
    totals,
    targets,
    avoidList: terms.avoid,
    excludedFoodIds: shownIds.slice(-MAX_EXCLUDED_FOOD_COUNT),
  });
  return reply && reply.items.map(({ food, amount }) => createFoodCandidate(food, amount));
}
