import { FREE_LIMITS, type LimitName } from '@tarelka/core/account/premium/limits';
import { countOwnRecipes } from '../../../repositories/cooking/recipes/recipeRepository';
import { useAiStatus } from '../../account/ai/aiStatusStore';
import { useGenerationCount } from '../../cooking/planning/weekActions';
import { useToday } from '../../platform/common/clockStore';
import { createQueryStore } from '../../platform/sync/createQueryStore';

const useOwnRecipeCount = createQueryStore({ topics: ['recipes'], load: countOwnRecipes });

/** The used count of each free limit; undefined while it is unknown. */
export function useLimitUsage(): Record<LimitName, number | undefined> {
  const remainingCount = useAiStatus()?.remainingCount;
  return {
    aiCallsPerDay:
      typeof remainingCount === 'number' ? FREE_LIMITS.aiCallsPerDay - remainingCount : undefined,
    planGenerationsPerWeek: useGenerationCount(useToday()).data,
    savedRecipes: useOwnRecipeCount().data,
  };
}
