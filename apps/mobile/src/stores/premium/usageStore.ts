import { FREE_LIMITS, type LimitName } from '@tarelka/core/premium/limits';
import { countOwnRecipes } from '../../repositories/recipeRepository';
import { useAiStatus } from '../ai/aiStatusStore';
import { useToday } from '../clockStore';
import { createQueryStore } from '../createQueryStore';
import { useGenerationCount } from '../planning/weekActions';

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
