import type {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  JWSTransactionDecodedPayload,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { Receipt } from '@tarelka/core/account/billing/endpoints';
import { findPlanId, PLANS } from '@tarelka/core/account/billing/plans';
import {
  convertToNotification,
  InvalidPurchaseError,
  type StoreNotification,
  type StorePayment,
  type StoreVerifier,
  type VerifiedPurchase,
} from './storeVerifier';

// Importing the enums as values would load the library at start.
const RETRYABLE_FAILURE: VerificationStatus.RETRYABLE_VERIFICATION_FAILURE = 2;
const GRACE_PERIOD: Status.BILLING_GRACE_PERIOD = 4;
const AUTO_RENEW_ON: AutoRenewStatus.ON = 1;

/** The clients of one App Store environment. */
interface AppStoreClients extends Pick<VerifiedPurchase, 'allowedEmails'> {
  verifier: SignedDataVerifier;
  api: Pick<AppStoreServerAPIClient, 'getTransactionInfo' | 'getAllSubscriptionStatuses'>;
}

function convertToPayment(transaction: JWSTransactionDecodedPayload, graceEndMs = 0): StorePayment {
  const {
    transactionId = '',
    purchaseDate = 0,
    expiresDate = purchaseDate,
    revocationDate,
  } = transaction;
  return {
    id: transactionId,
    startsAtMs: purchaseDate,
    endsAtMs: Math.max(expiresDate, graceEndMs),
    isRefunded: revocationDate !== undefined,
  };
}

function convertToPurchase(transaction: JWSTransactionDecodedPayload): VerifiedPurchase {
  const { originalTransactionId, productId, appAccountToken } = transaction;
  const plan = findPlanId(productId);
  if (!plan || !originalTransactionId)
    throw new InvalidPurchaseError(`productId "${productId}" is not a known product`);
  return {
    id: originalTransactionId,
    plan,
    accountId: appAccountToken?.toLowerCase() ?? null,
    isRenewing: false,
    payments: [convertToPayment(transaction)],
  };
}

/** A signed transaction stays valid after a refund, so its state is always fetched again. */
async function readPurchase(
  { verifier, api, allowedEmails }: AppStoreClients,
  transactionId = '',
): Promise<VerifiedPurchase> {
  const { signedTransactionInfo = '' } = await api.getTransactionInfo(transactionId);
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const purchase = { ...convertToPurchase(transaction), allowedEmails };
  if (PLANS[purchase.plan].isGift) return purchase;

  const { data: groups = [] } = await api.getAllSubscriptionStatuses(transactionId);
  const latest = groups
    .flatMap(({ lastTransactions = [] }) => lastTransactions)
    .find(({ originalTransactionId }) => originalTransactionId === purchase.id);
  if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) return purchase;
  const latestTransaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  const latestPayment = convertToPayment(
    latestTransaction,
    latest.status === GRACE_PERIOD ? renewal.gracePeriodExpiresDate : 0,
  );
  return {
    ...convertToPurchase(latestTransaction),
    allowedEmails,
    isRenewing: renewal.autoRenewStatus === AUTO_RENEW_ON,
    payments: [...purchase.payments.filter(({ id }) => id !== latestPayment.id), latestPayment],
  };
}

export class AppStoreVerifier implements StoreVerifier {
  constructor(private readonly loadEnvironments: () => Promise<AppStoreClients[]>) {}

  async verifyPurchase({ purchaseToken }: Omit<Receipt, 'store'>): Promise<VerifiedPurchase> {
    const [clients, transaction] = await this.verifySignature((verifier) =>
      verifier.verifyAndDecodeTransaction(purchaseToken),
    );
    return readPurchase(clients, transaction.transactionId);
  }

  async readNotification(payload: string): Promise<StoreNotification> {
    const [clients, { data }] = await this.verifySignature((verifier) =>
      verifier.verifyAndDecodeNotification(payload),
    );
    if (!data?.signedTransactionInfo) return {};
    const transaction = await clients.verifier.verifyAndDecodeTransaction(
      data.signedTransactionInfo,
    );
    return convertToNotification(readPurchase(clients, transaction.transactionId));
  }

  /** Returns the first configured environment for which `decodePayload` succeeds. */
  private async verifySignature<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<[AppStoreClients, Payload]> {
    for (const clients of await this.loadEnvironments()) {
      try {
        return [clients, await decodePayload(clients.verifier)];
      } catch (error) {
        if ((error as VerificationException).status === RETRYABLE_FAILURE) throw error;
      }
    }
    throw new InvalidPurchaseError('the JWS is not signed by Apple for this app and environment');
  }
}
