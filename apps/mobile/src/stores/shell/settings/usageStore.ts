import { FREE_LIMITS, type LimitUsage } from '@tarelka/core/account/premium/limits';
import { countOwnRecipes } from '../../../repositories/cooking/recipes/recipeRepository';
import { useAiStatus } from '../../account/ai/aiStatusStore';
import { useGenerationCount } from '../../cooking/planning/weekActions';
import { useToday } from '../../platform/common/clockStore';
import { defineLocalQuery } from '../../platform/sync/defineLocalQuery';

const useOwnRecipeCount = defineLocalQuery({ topics: ['recipes'], load: countOwnRecipes });

export function useLimitUsage(): LimitUsage {
  const remainingCount = useAiStatus()?.remainingCount;
  return {
    aiCallsPerDay:
      typeof remainingCount === 'number' ? FREE_LIMITS.aiCallsPerDay - remainingCount : undefined,
    planGenerationsPerWeek: useGenerationCount(useToday()).data,
    savedRecipes: useOwnRecipeCount().data,
  };
}
