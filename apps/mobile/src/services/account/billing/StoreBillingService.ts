import {
  findPlanId,
  PLAN_IDS,
  PLANS,
  type Offer,
  type PlanId,
  type StoreName,
} from '@tarelka/core/account/billing/plans';
import { CodedError, getErrorCode } from '@tarelka/core/platform/api/errors';
import type * as ExpoIap from 'expo-iap';
import { ServerBillingService } from './ServerBillingService';
import type { BillingAccount, PurchaseOutcome } from './types';

/** Server error codes for which another attempt gives the same result. */
const REFUSAL_CODES = ['purchase_invalid', 'purchase_other_account'];

const ERROR_CODE_BY_STORE_CODE: Partial<Record<`${ExpoIap.ErrorCode}`, string>> = {
  'already-owned': 'purchase_already_owned',
  'billing-unavailable': 'billing_unavailable',
  'deferred-payment': 'purchase_pending',
  'iap-not-available': 'billing_unavailable',
  'item-unavailable': 'billing_unavailable',
  'network-error': 'offline',
  pending: 'purchase_pending',
  'user-cancelled': 'cancelled',
};

type StoreOffer = Offer & { offerToken: string | null };

function convertStoreError(error: unknown): CodedError {
  if (error instanceof CodedError) return error;
  const { code, message } = error as ExpoIap.PurchaseError;
  return new CodedError(ERROR_CODE_BY_STORE_CODE[code] ?? 'store_unavailable', message);
}

function rethrowStoreError(error: unknown): never {
  throw convertStoreError(error);
}

function convertToOffer(
  plan: PlanId,
  product: ExpoIap.Product | ExpoIap.ProductSubscription,
): StoreOffer {
  // Google Play lists trials and discounts beside the base plan, which has a single pricing phase.
  const basePlan = product.subscriptionOffers?.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const { displayPrice, price = null } = basePlan ?? product;
  return { plan, displayPrice, price, offerToken: basePlan?.offerTokenAndroid ?? null };
}

/** Billing through Google Play or the App Store. */
export class StoreBillingService extends ServerBillingService {
  /** Running and finished submissions by purchase id, so that each is sent once per launch. */
  private readonly submissions = new Map<string, Promise<PurchaseOutcome>>();

  constructor(
    account: BillingAccount,
    override readonly store: StoreName,
    private readonly iap: typeof ExpoIap,
  ) {
    super(account);
  }

  override async listOffers(): Promise<StoreOffer[]> {
    if (!(await this.readIsStoreConfigured()) || !(await this.connectToStore())) return [];
    const skus = PLAN_IDS.map((plan) => PLANS[plan].productId);
    const products = await this.iap.fetchProducts({ skus, type: 'all' }).catch(rethrowStoreError);
    return PLAN_IDS.flatMap((plan) => {
      const product = products?.find(
        ({ id, displayPrice }) => id === PLANS[plan].productId && displayPrice,
      );
      return product ? [convertToOffer(plan, product)] : [];
    });
  }

  override async purchase(plan: PlanId): Promise<PurchaseOutcome> {
    const offer = (await this.listOffers()).find((candidate) => candidate.plan === plan);
    if (!offer) return super.purchase(plan);
    let purchase: ExpoIap.Purchase;
    try {
      purchase = await this.requestPayment(offer).catch(rethrowStoreError);
    } catch (error) {
      if (getErrorCode(error) === 'cancelled') return { status: 'cancelled' };
      if (getErrorCode(error) === 'purchase_pending') return { status: 'pending' };
      throw error;
    }
    if (purchase.purchaseState !== 'purchased') return { status: 'pending' };
    return this.submitPurchaseOnce(plan, purchase).catch((error: unknown) => {
      if (REFUSAL_CODES.includes(getErrorCode(error))) throw error;
      return { status: 'unconfirmed' };
    });
  }

  override async restore(): Promise<void> {
    if (!(await this.connectToStore()))
      throw new CodedError('billing_unavailable', 'the device has no store');
    await this.iap.restorePurchases().catch(rethrowStoreError);
    this.submissions.clear();
    const errors = await this.submitStorePurchases();
    if (errors.length > 0) throw errors[0];
  }

  override async recoverPurchases(): Promise<void> {
    if (!(await this.connectToStore())) return;
    const errors = await this.submitStorePurchases();
    const transientError = errors.find((error) => !REFUSAL_CODES.includes(error.code));
    if (transientError) throw transientError;
  }

  override subscribeToPurchases(listener: () => void): () => void {
    const subscription = this.iap.purchaseUpdatedListener(listener);
    return () => subscription.remove();
  }

  /** Resolves to false on a device without a store. */
  private connectToStore(): Promise<boolean> {
    return this.iap
      .initConnection()
      .catch(
        (error: unknown) =>
          convertStoreError(error).code !== 'billing_unavailable' && rethrowStoreError(error),
      );
  }

  /** The outcome of `requestPurchase` arrives in the listeners. */
  private requestPayment({ plan, offerToken }: StoreOffer): Promise<ExpoIap.Purchase> {
    const { productId: sku, isGift } = PLANS[plan];
    const apple = { sku, appAccountToken: this.account.userId };
    const google = { skus: [sku], obfuscatedAccountId: this.account.userId };
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    const listeners: { remove(): void }[] = [];
    return new Promise<ExpoIap.Purchase>((resolve, reject) => {
      listeners.push(
        // The App Store answers a repeated purchase of a subscription with its earlier transaction.
        this.iap.purchaseUpdatedListener(
          (purchase) => purchase.productId === sku && resolve(purchase),
          { dedupeTransactionIOS: false },
        ),
        this.iap.purchaseErrorListener(reject),
      );
      this.iap
        .requestPurchase(
          isGift
            ? { type: 'in-app', request: { apple, google } }
            : { type: 'subs', request: { apple, google: { ...google, subscriptionOffers } } },
        )
        .catch(reject);
    }).finally(() => listeners.forEach((listener) => listener.remove()));
  }

  /** Submits the active and the unfinished purchases. Returns the errors of those that failed. */
  private async submitStorePurchases(): Promise<CodedError[]> {
    const purchaseLists = await Promise.all([
      this.iap.getAvailablePurchases(),
      this.store === 'apple' ? this.iap.getPendingTransactionsIOS() : [],
    ]).catch(rethrowStoreError);
    const errors: CodedError[] = [];
    for (const purchase of purchaseLists.flat()) {
      const plan = findPlanId(purchase.productId);
      if (plan && purchase.purchaseState === 'purchased')
        await this.submitPurchaseOnce(plan, purchase).catch((error: unknown) =>
          errors.push(convertStoreError(error)),
        );
    }
    return errors;
  }

  private submitPurchaseOnce(plan: PlanId, purchase: ExpoIap.Purchase): Promise<PurchaseOutcome> {
    const submission =
      this.submissions.get(purchase.id) ??
      this.submitPurchase(plan, purchase).catch((error: unknown) => {
        if (!REFUSAL_CODES.includes(getErrorCode(error))) this.submissions.delete(purchase.id);
        throw error;
      });
    this.submissions.set(purchase.id, submission);
    return submission;
  }

  /** The store keeps delivering a purchase until it is finished, so that happens after the grant. */
  private async submitPurchase(plan: PlanId, purchase: ExpoIap.Purchase): Promise<PurchaseOutcome> {
    const outcome = await this.submitReceipt({
      store: this.store,
      plan,
      purchaseToken: purchase.purchaseToken ?? '',
    });
    await this.iap
      .finishTransaction({ purchase, isConsumable: PLANS[plan].isGift })
      .catch(() => this.submissions.delete(purchase.id));
    return outcome;
  }
}
