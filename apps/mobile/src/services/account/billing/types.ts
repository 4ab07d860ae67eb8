import type { PlanStatus } from '@tarelka/core/account/billing/endpoints';
import type { Offer, PlanId, StoreName } from '@tarelka/core/account/billing/plans';
import type { RewardId } from '@tarelka/core/account/billing/rewards';
import type { ApiClient } from '../../platform/api/apiClient';

export type PurchaseOutcome =
  | { status: 'purchased'; giftId: string | null }
  | { status: 'cancelled' }
  /** The store waits for a payment or an approval. */
  | { status: 'pending' }
  /** Paid, but the server could not confirm it yet; `recoverPurchases` completes it. */
  | { status: 'unconfirmed' };

/** The purchases of one account. Only the server grants Premium. */
export interface BillingService {
  /** Null on a platform without a store. */
  readonly store: StoreName | null;
  getPlan(): Promise<PlanStatus>;
  /** Empty when the device has no store or the server cannot verify its purchases. */
  listOffers(): Promise<Offer[]>;
  purchase(plan: PlanId): Promise<PurchaseOutcome>;
  /** Submits every purchase of the store account again; the store may ask the user to sign in. */
  restore(): Promise<void>;
  redeemPoints(reward: RewardId, requestId: string): Promise<void>;
  /** Submits the purchases that the server has not confirmed, without any prompt. */
  recoverPurchases(): Promise<void>;
  /** Calls `listener` when the store delivers a purchase. Returns the function that unsubscribes. */
  subscribeToPurchases(listener: () => void): () => void;
}

export interface BillingAccount {
  userId: string;
  api: Pick<ApiClient, 'callEndpoint'>;
}

export interface BillingServices {
  createBillingService: (account: BillingAccount) => BillingService;
}

declare module '../../platform/common/AppServices' {
  interface AppServices extends BillingServices {}
}
