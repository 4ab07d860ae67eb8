import { getAiStatusEndpoint } from '@tarelka/core/ai/endpoints';
import { HOUR_MS } from '@tarelka/core/common/clock';
import { FREE_LIMITS, isPremiumActive } from '@tarelka/core/premium/limits';
import { registerEndpoint } from '../../http/registerEndpoint';
import type { ServerModule } from '../../serverModule';
import { registerMealRoutes } from './mealRoutes';
import { deleteExpiredCalls, readUsage } from './quotaRepository';

export const aiModule: ServerModule = {
  registerRoutes(server, context) {
    registerMealRoutes(server);
    registerEndpoint(server, getAiStatusEndpoint, async ({ user }) => {
      const timeMs = context.clock.getTime();
      const { usedCount } = await readUsage(context.database, user, timeMs);
      return {
        isModelConfigured: context.aiModel !== null,
        remainingCount: isPremiumActive(user.premiumUntil, timeMs)
          ? null
          : Math.max(0, FREE_LIMITS.aiCallsPerDay - usedCount),
      };
    });
  },
  periodicJobs: [
    {
      name: 'deleteExpiredAiCalls',
      intervalMs: HOUR_MS,
      run: ({ database, clock }) => deleteExpiredCalls(database, clock.getTime()),
    },
  ],
};
