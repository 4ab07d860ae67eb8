import { PLAN_IDS, type Offer, type PlanId } from '@tarelka/core/account/billing/plans';
import { createFakeReceipt } from '@tarelka/dev-fakes/fakeReceipt';
import { ServerBillingService } from '@tarelka/mobile/src/services/account/billing/ServerBillingService';
import type { PurchaseOutcome } from '@tarelka/mobile/src/services/account/billing/types';

const PRICES: Record<PlanId, number> = {
  yearly: 39.99,
  monthly: 5.99,
  giftMonth: 5.99,
  giftQuarter: 14.99,
  giftYear: 39.99,
};

/** Buys without payment, through the real endpoint. Only the development server accepts it. */
export class FakeBillingService extends ServerBillingService {
  override readonly store = 'google';

  override async listOffers(): Promise<Offer[]> {
    if (!(await this.readIsStoreConfigured())) return [];
    return PLAN_IDS.map((plan) => ({
      plan,
      price: PRICES[plan],
      displayPrice: `$${PRICES[plan]}`,
    }));
  }

  override purchase(plan: PlanId): Promise<PurchaseOutcome> {
    return this.submitReceipt(createFakeReceipt(plan, this.account.userId, Date.now()));
  }
}
