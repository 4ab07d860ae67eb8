import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import { getServerDataEndpoint } from '@tarelka/core/userData/export/endpoints';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { enforceRateLimit, type RateLimit } from '../../platform/rateLimits/service';
import { selectServerData } from './repository';

const EXPORT_LIMIT: RateLimit = { name: 'exports', maxCount: 30, windowMs: HOUR_MS };

export const exportModule: ServerModule = {
  registerRoutes(server, { database, clock }) {
    registerEndpoint(server, getServerDataEndpoint, async ({ user }) => {
      await enforceRateLimit(database, EXPORT_LIMIT, user.id, clock.getTime());
      return selectServerData(database, user.id);
    });
  },
};
