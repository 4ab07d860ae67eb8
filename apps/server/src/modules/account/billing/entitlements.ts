import { PLANS, type StoreName } from '@tarelka/core/account/billing/plans';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Transaction } from '../../../database/connection';
import { issueGift, setGiftRefunded } from '../gifts/service';
import {
  derivePurchaseId,
  findUserId,
  grantPeriod,
  hasAnyEmail,
  insertRefund,
  listRefundedPaymentIds,
  lockPurchase,
  revokePeriod,
  savePurchase,
  truncatePeriods,
} from './repository';
import {
  InvalidPurchaseError,
  type StorePayment,
  type StoreRefund,
  type VerifiedPurchase,
} from './storeVerifier';

interface PurchaseUpdate {
  store: StoreName;
  purchase: VerifiedPurchase;
  /** When the lookup of `purchase` started. */
  checkedAtMs: number;
  /** The user who submitted the receipt; absent for a store notification. */
  claimantId?: string;
}

/**
 * Brings the grants or the gift of a purchase in line with the store's state; repeating it changes
 * nothing. The owner is the account that made the purchase or, without one, its first claimant.
 */
export async function applyPurchase(
  transaction: Transaction,
  { store, purchase, checkedAtMs, claimantId }: PurchaseUpdate,
): Promise<void> {
  const { plan, isRenewing, payments } = purchase;
  const id = derivePurchaseId(store, purchase.id);
  const replaced = purchase.replaced && {
    ...purchase.replaced,
    id: derivePurchaseId(store, purchase.replaced.id),
  };
  const stored = await lockPurchase(transaction, id);
  const predecessor = replaced && (await lockPurchase(transaction, replaced.id));
  const userId =
    stored?.userId ??
    (await findUserId(transaction, purchase.accountId)) ??
    predecessor?.userId ??
    claimantId;
  if (claimantId && claimantId !== userId)
    throw new ApiError(409, 'purchase_other_account', 'the purchase is bound to another account');
  if (
    purchase.allowedEmails &&
    !(userId && (await hasAnyEmail(transaction, userId, purchase.allowedEmails)))
  ) {
    // A store would repeat a notification that fails.
    if (!claimantId) return;
    throw new InvalidPurchaseError(
      'a sandbox purchase requires an account in APP_STORE_SANDBOX_ACCOUNTS',
    );
  }
  if (stored && (stored.isReplaced || stored.checkedAt.getTime() > checkedAtMs)) return;

  const refundedIds = await listRefundedPaymentIds(transaction, id);
  const isRefunded = (payment: StorePayment): boolean =>
    payment.isRefunded || refundedIds.includes(payment.id);
  const row = userId
    ? { id, userId, store, plan, isRenewing, checkedAt: new Date(checkedAtMs), isReplaced: false }
    : null;
  if (row) await savePurchase(transaction, row);

  const { isGift, months } = PLANS[plan];
  if (isGift) {
    if (userId)
      await issueGift(transaction, { purchaseId: id, senderId: userId, months }, checkedAtMs);
    // The gift of a deleted buyer has no owner but can still be refunded.
    return setGiftRefunded(transaction, id, payments.some(isRefunded));
  }
  if (!row) return;
  if (replaced && !predecessor?.isReplaced) {
    const replacedRow = {
      ...(predecessor ?? row),
      id: replaced.id,
      isRenewing: false,
      isReplaced: true,
    };
    await savePurchase(transaction, replacedRow);
    await truncatePeriods(transaction, replacedRow, new Date(replaced.atMs));
  }
  for (const payment of payments) {
    // A new period ends the grace period or the upgraded plan before it.
    await truncatePeriods(transaction, row, new Date(payment.startsAtMs));
    if (isRefunded(payment)) await revokePeriod(transaction, row, payment.id);
    else await grantPeriod(transaction, row, payment);
  }
}

/** Stores the refund even if its purchase is unknown, so that a later receipt grants nothing. */
export async function applyRefund(
  transaction: Transaction,
  store: StoreName,
  refund: StoreRefund,
): Promise<void> {
  const id = derivePurchaseId(store, refund.purchaseId);
  const stored = await lockPurchase(transaction, id);
  if (!(await insertRefund(transaction, id, refund.paymentId))) return;
  if (stored && !PLANS[stored.plan].isGift)
    await revokePeriod(transaction, stored, refund.paymentId);
  else await setGiftRefunded(transaction, id, true);
}
