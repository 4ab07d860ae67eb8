import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import { lt } from 'drizzle-orm';
import type { ServerModule } from '../../../serverModule';
import { rateLimits } from './tables';

export const rateLimitsModule: ServerModule = {
  periodicJobs: [
    {
      name: 'deleteExpiredRateLimits',
      intervalMs: HOUR_MS,
      async run({ database, clock }) {
        await database
          .delete(rateLimits)
          .where(lt(rateLimits.expiresAt, new Date(clock.getTime())));
      },
    },
  ],
};
