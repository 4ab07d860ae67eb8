import {
  getPlanEndpoint,
  redeemPointsEndpoint,
  submitPurchaseEndpoint,
  type PlanStatus,
  type Receipt,
} from '@tarelka/core/account/billing/endpoints';
import type { Offer, PlanId, StoreName } from '@tarelka/core/account/billing/plans';
import type { RewardId } from '@tarelka/core/account/billing/rewards';
import { CodedError } from '@tarelka/core/platform/api/errors';
import type { BillingAccount, BillingService, PurchaseOutcome } from './types';

/** Billing on a platform without a store: it reads the plan and redeems points, but sells nothing. */
export class ServerBillingService implements BillingService {
  readonly store: StoreName | null = null;

  constructor(protected readonly account: BillingAccount) {}

  getPlan(): Promise<PlanStatus> {
    return this.account.api.callEndpoint(getPlanEndpoint, {});
  }

  async redeemPoints(reward: RewardId, requestId: string): Promise<void> {
    await this.account.api.callEndpoint(redeemPointsEndpoint, { body: { reward, requestId } });
  }

  async listOffers(): Promise<Offer[]> {
    return [];
  }

  async purchase(plan: PlanId): Promise<PurchaseOutcome> {
    throw new CodedError('billing_unavailable', `no store offers plan "${plan}"`);
  }

  async restore(): Promise<void> {}

  async recoverPurchases(): Promise<void> {}

  subscribeToPurchases(_listener: () => void): () => void {
    return () => undefined;
  }

  protected async readIsStoreConfigured(): Promise<boolean> {
    return (await this.getPlan()).stores.some((store) => store === this.store);
  }

  protected async submitReceipt(receipt: Receipt): Promise<PurchaseOutcome> {
    const { giftId } = await this.account.api.callEndpoint(submitPurchaseEndpoint, {
      body: receipt,
    });
    return { status: 'purchased', giftId };
  }
}
