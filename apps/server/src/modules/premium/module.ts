import { getPlanEndpoint } from '@tarelka/core/billing/endpoints';
import { STORE_NAMES } from '@tarelka/core/billing/plans';
import { registerEndpoint } from '../../http/registerEndpoint';
import type { ServerModule } from '../../serverModule';
import { findActiveSubscription } from '../billing/repository';

export const premiumModule: ServerModule = {
  registerRoutes(server, context) {
    registerEndpoint(server, getPlanEndpoint, async ({ user }) => ({
      premiumUntil: user.premiumUntil?.toISOString() ?? null,
      subscription: await findActiveSubscription(
        context.database,
        user.id,
        context.clock.getTime(),
      ),
      stores: STORE_NAMES.filter((store) => context.storeVerifiers[store]),
    }));
  },
};
