import type { Receipt } from '@tarelka/core/account/billing/endpoints';
import type { PlanId } from '@tarelka/core/account/billing/plans';
import { ApiError } from '@tarelka/core/platform/api/errors';

/** A Google Play order or an App Store transaction. */
export interface StorePayment {
  id: string;
  startsAtMs: number;
  /** Equals `startsAtMs` for a gift. */
  endsAtMs: number;
  isRefunded: boolean;
}

/** The current state of a purchase, as its store reports it. */
export interface VerifiedPurchase {
  /** Stays the same across renewals. */
  id: string;
  plan: PlanId;
  /** The user id that the app passed to the store; null for a purchase made outside the app. */
  accountId: string | null;
  isRenewing: boolean;
  /** Restricts a sandbox purchase to the accounts with these addresses. */
  allowedEmails?: readonly string[];
  /** Oldest first. */
  payments: StorePayment[];
  /** The earlier purchase whose entitlement this one takes over. */
  replaced?: { id: string; atMs: number };
  /** Present while the store waits for confirmation that the purchase was granted. */
  acknowledgePurchase?: () => Promise<unknown>;
}

export interface StoreRefund {
  purchaseId: string;
  paymentId: string;
}

/** Both fields are absent for a test message or an unknown product. */
export interface StoreNotification {
  purchase?: VerifiedPurchase;
  refund?: StoreRefund;
}

/** Methods throw ApiError for a refusal; any other error means that the store is unavailable. */
export interface StoreVerifier {
  verifyPurchase(receipt: Omit<Receipt, 'store'>): Promise<VerifiedPurchase>;
  /** Authenticates a notification and looks up the current state of its purchase. */
  readNotification(payload: string, secret?: string): Promise<StoreNotification>;
  listRecentRefunds?(): Promise<StoreRefund[]>;
}

export class InvalidPurchaseError extends ApiError {
  constructor(message: string) {
    super(422, 'purchase_invalid', message);
  }
}

/** A store repeats a failed notification, which cannot succeed for a purchase that is not valid. */
export async function convertToNotification(
  lookup: Promise<VerifiedPurchase>,
): Promise<StoreNotification> {
  try {
    return { purchase: await lookup };
  } catch (error) {
    if (error instanceof InvalidPurchaseError) return {};
    throw error;
  }
}
