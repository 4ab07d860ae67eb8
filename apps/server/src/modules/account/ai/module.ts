import { getAiStatusEndpoint } from '@tarelka/core/account/ai/endpoints';
import { FREE_LIMITS, isPremiumActive } from '@tarelka/core/account/premium/limits';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { deleteExpiredCalls, readUsage } from './quotaRepository';

export const aiModule: ServerModule = {
  registerRoutes(server, context) {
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
  jobs: [
    {
      name: 'deleteExpiredAiCalls',
      schedule: '20 * * * *',
      run: ({ database, clock }) => deleteExpiredCalls(database, clock.getTime()),
    },
  ],
};
