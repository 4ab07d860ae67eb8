import { findPlanId, PLANS } from '@tarelka/core/account/billing/plans';
import { addMonths } from '@tarelka/core/account/premium/grants';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { FAKE_TOKEN_PATTERN } from '@tarelka/dev-fakes/fakeReceipt';
import {
  InvalidPurchaseError,
  type StoreVerifier,
} from '@tarelka/server/modules/account/billing/storeVerifier';
import type { ServerServices } from '@tarelka/server/serverModule';

/** Accepts every receipt of `createFakeReceipt`. It sends no notifications, so nothing renews. */
const fakeStoreVerifier: StoreVerifier = {
  async verifyPurchase({ purchaseToken }) {
    const {
      productId,
      accountId = null,
      timeMs,
    } = FAKE_TOKEN_PATTERN.exec(purchaseToken)?.groups ?? {};
    const plan = findPlanId(productId);
    if (!plan) throw new InvalidPurchaseError('purchaseToken is not a fake receipt');
    const { months, isGift } = PLANS[plan];
    const startsAtMs = Number(timeMs);
    const endsAtMs = addMonths(startsAtMs, isGift ? 0 : months);
    const payments = [{ id: 'first', startsAtMs, endsAtMs, isRefunded: false }];
    return { id: purchaseToken, plan, accountId, isRenewing: !isGift, payments };
  },
  readNotification: () =>
    Promise.reject(new ApiError(403, 'forbidden', 'the fake store sends no notifications')),
};

export function createBillingOverrides(services: ServerServices): Partial<ServerServices> {
  return { storeVerifiers: { ...services.storeVerifiers, google: fakeStoreVerifier } };
}
