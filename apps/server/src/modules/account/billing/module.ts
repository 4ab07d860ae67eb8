import {
  appleNotificationEndpoint,
  getPlanEndpoint,
  googleNotificationEndpoint,
  submitPurchaseEndpoint,
} from '@tarelka/core/account/billing/endpoints';
import { STORE_NAMES } from '@tarelka/core/account/billing/plans';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerModule } from '../../../serverModule';
import { enforceRateLimit } from '../../platform/rateLimits/service';
import { findActiveSubscription } from './repository';
import { handleNotification, pollRefunds, submitPurchase } from './service';

/** Each receipt costs a request from the store's quota. */
const RECEIPT_LIMIT = { name: 'receipt', maxCount: 60, windowMs: HOUR_MS };

export const billingModule: ServerModule = {
  registerRoutes(server, context) {
    const { database, clock } = context;

    registerEndpoint(server, getPlanEndpoint, async ({ user }) => ({
      premiumUntil: user.premiumUntil?.toISOString() ?? null,
      subscription: await findActiveSubscription(database, user.id, clock.getTime()),
      stores: STORE_NAMES.filter((store) => context.storeVerifiers[store]),
    }));
    registerEndpoint(server, submitPurchaseEndpoint, async ({ user, body }) => {
      await enforceRateLimit(database, RECEIPT_LIMIT, user.id, clock.getTime());
      return { giftId: await submitPurchase(context, user.id, body) };
    });

    registerEndpoint(server, googleNotificationEndpoint, async ({ body, query }) => {
      await handleNotification(context, 'google', body.message.data, query.secret);
      return {};
    });

    registerEndpoint(server, appleNotificationEndpoint, async ({ body }) => {
      await handleNotification(context, 'apple', body.signedPayload);
      return {};
    });
  },
  jobs: [{ name: 'pollRefunds', schedule: '40 */6 * * *', run: pollRefunds }],
};
