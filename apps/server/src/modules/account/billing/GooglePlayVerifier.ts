import { createHash, timingSafeEqual } from 'node:crypto';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { Receipt } from '@tarelka/core/account/billing/endpoints';
import { findPlanId, PLANS, type PlanId } from '@tarelka/core/account/billing/plans';
import { addMonths } from '@tarelka/core/account/premium/grants';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Clock } from '@tarelka/core/platform/common/clock';
import { z } from 'zod';
import {
  convertToNotification,
  InvalidPurchaseError,
  type StoreNotification,
  type StoreRefund,
  type StoreVerifier,
  type VerifiedPurchase,
} from './storeVerifier';

const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);
const PRODUCT_STATES = { purchased: 0, pending: 2 };
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** The default type of `voidedpurchases` omits subscriptions. */
const ALL_VOIDED_PURCHASES_TYPE = 1;

const notificationSchema = z
  .object({
    subscriptionNotification: z.object({ purchaseToken: z.string() }),
    oneTimeProductNotification: z.object({ purchaseToken: z.string(), sku: z.string() }),
    voidedPurchaseNotification: z.object({ purchaseToken: z.string(), orderId: z.string() }),
  })
  .partial();

interface GooglePlayOptions {
  packageName: string;
  notificationSecret: string;
  clock: Clock;
  loadClient: () => Promise<androidpublisher_v3.Androidpublisher>;
}

function rethrowLookupError(error: { status?: number }): never {
  if (INVALID_TOKEN_STATUSES.includes(error.status ?? 0))
    throw new InvalidPurchaseError(
      `Google Play answered purchaseToken with status ${error.status}`,
    );
  throw error;
}

function createPendingError(): ApiError {
  return new ApiError(409, 'purchase_pending', 'the payment of purchaseToken is pending');
}

function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

function parseNotification(payload: string): z.infer<typeof notificationSchema> {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(payload, 'base64').toString()));
  } catch {
    throw new ApiError(400, 'invalid_request', 'message.data is not a developer notification');
  }
}

export class GooglePlayVerifier implements StoreVerifier {
  constructor(private readonly options: GooglePlayOptions) {}

  verifyPurchase({ plan, purchaseToken }: Omit<Receipt, 'store'>): Promise<VerifiedPurchase> {
    return PLANS[plan].isGift
      ? this.readProduct(plan, purchaseToken)
      : this.readSubscription(purchaseToken);
  }

  async readNotification(payload: string, secret = ''): Promise<StoreNotification> {
    if (!timingSafeEqual(hashSecret(secret), hashSecret(this.options.notificationSecret)))
      throw new ApiError(403, 'forbidden', 'secret differs from GOOGLE_PLAY_NOTIFICATION_SECRET');
    const {
      subscriptionNotification: subscription,
      oneTimeProductNotification: product,
      voidedPurchaseNotification: voided,
    } = parseNotification(payload);
    if (voided) return { refund: { purchaseId: voided.purchaseToken, paymentId: voided.orderId } };
    if (subscription)
      return convertToNotification(this.readSubscription(subscription.purchaseToken));
    const plan = findPlanId(product?.sku);
    return product && plan
      ? convertToNotification(this.readProduct(plan, product.purchaseToken))
      : {};
  }

  /** Covers the last 30 days. */
  async listRecentRefunds(): Promise<StoreRefund[]> {
    const { packageName, loadClient } = this.options;
    const { voidedpurchases } = (await loadClient()).purchases;
    const refunds: StoreRefund[] = [];
    let token: string | undefined;
    do {
      const { data } = await voidedpurchases.list({
        packageName,
        token,
        type: ALL_VOIDED_PURCHASES_TYPE,
      });
      for (const { purchaseToken, orderId } of data.voidedPurchases ?? []) {
        if (purchaseToken) refunds.push({ purchaseId: purchaseToken, paymentId: orderId ?? '' });
      }
      token = data.tokenPagination?.nextPageToken ?? undefined;
    } while (token);
    return refunds;
  }

  private async readProduct(plan: PlanId, token: string): Promise<VerifiedPurchase> {
    const { packageName, loadClient } = this.options;
    const { products } = (await loadClient()).purchases;
    const request = { packageName, productId: PLANS[plan].productId, token };
    const { data } = await products.get(request).catch(rethrowLookupError);
    if ((data.productId ?? request.productId) !== request.productId)
      throw new InvalidPurchaseError(`purchaseToken is not a purchase of plan "${plan}"`);
    if (data.purchaseState === PRODUCT_STATES.pending) throw createPendingError();
    const isRefunded = data.purchaseState !== PRODUCT_STATES.purchased;
    const timeMs = Number(data.purchaseTimeMillis);
    return {
      id: token,
      plan,
      accountId: data.obfuscatedExternalAccountId ?? null,
      isRenewing: false,
      // A purchase with a promo code has no order id.
      payments: [{ id: data.orderId ?? '', startsAtMs: timeMs, endsAtMs: timeMs, isRefunded }],
      acknowledgePurchase:
        isRefunded || data.acknowledgementState ? undefined : () => products.acknowledge(request),
    };
  }

  private async readSubscription(token: string): Promise<VerifiedPurchase> {
    const { packageName, loadClient, clock } = this.options;
    const { subscriptions, subscriptionsv2 } = (await loadClient()).purchases;
    const { data } = await subscriptionsv2.get({ packageName, token }).catch(rethrowLookupError);
    if (data.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') throw createPendingError();
    // A deferred plan change lists both plans; the one in force expires last.
    const [item] = (data.lineItems ?? [])
      .flatMap(({ expiryTime, ...lineItem }) =>
        expiryTime ? [{ ...lineItem, expiryMs: Date.parse(expiryTime) }] : [],
      )
      .sort((first, second) => second.expiryMs - first.expiryMs);
    const plan = findPlanId(item?.productId);
    if (!plan || !item?.latestSuccessfulOrderId || !data.startTime)
      throw new InvalidPurchaseError('purchaseToken has no paid line item of a known product');

    const timeMs = clock.getTime();
    const subscribedAtMs = Date.parse(data.startTime);
    const isEntitled = ENTITLED_STATES.includes(data.subscriptionState ?? '');
    const endsAtMs = isEntitled ? item.expiryMs : Math.min(item.expiryMs, timeMs);
    // The reply has the start of the subscription but not that of its current period.
    const startsAtMs = Math.max(
      subscribedAtMs,
      Math.min(timeMs, addMonths(endsAtMs, -PLANS[plan].months)),
    );
    return {
      id: token,
      plan,
      accountId:
        (
          data.externalAccountIdentifiers ??
          data.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers
        )?.obfuscatedExternalAccountId ?? null,
      isRenewing: item.autoRenewingPlan?.autoRenewEnabled ?? false,
      payments: [{ id: item.latestSuccessfulOrderId, startsAtMs, endsAtMs, isRefunded: false }],
      replaced: data.linkedPurchaseToken
        ? { id: data.linkedPurchaseToken, atMs: subscribedAtMs }
        : undefined,
      acknowledgePurchase:
        isEntitled && data.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
          ? () =>
              subscriptions.acknowledge({
                packageName,
                subscriptionId: PLANS[plan].productId,
                token,
              })
          : undefined,
    };
  }
}
