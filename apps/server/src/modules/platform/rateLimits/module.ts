import { lt } from 'drizzle-orm';
import { deleteBatch } from '../../../database/batches';
import type { ServerModule } from '../../../serverModule';
import { rateLimits } from './tables';

export const rateLimitsModule: ServerModule = {
  jobs: [
    {
      name: 'deleteExpiredRateLimits',
      schedule: '20 * * * *',
      run: ({ database, clock }) =>
        deleteBatch(database, rateLimits, lt(rateLimits.expiresAt, new Date(clock.getTime()))),
    },
  ],
};
