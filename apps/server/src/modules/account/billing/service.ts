import type { Receipt } from '@tarelka/core/account/billing/endpoints';
import { STORE_NAMES, type StoreName } from '@tarelka/core/account/billing/plans';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { runTransaction } from '../../../database/connection';
import type { ServerContext } from '../../../serverModule';
import { lockGift } from '../gifts/repository';
import { applyPurchase, applyRefund } from './entitlements';
import { derivePurchaseId } from './repository';
import type { StoreVerifier } from './storeVerifier';

const STORE_TIMEOUT_MS = 20 * SECOND_MS;

/** Runs `operation` with the verifier of `store`; an outage or a timeout becomes a 503. */
async function callStore<Result>(
  { storeVerifiers, logger }: ServerContext,
  store: StoreName,
  operation: (verifier: StoreVerifier) => Promise<Result>,
): Promise<Result> {
  const verifier = storeVerifiers[store];
  if (!verifier)
    throw new ApiError(503, 'billing_unavailable', `store "${store}" has no credentials`);
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new DOMException(`no reply in ${STORE_TIMEOUT_MS} ms`, 'TimeoutError')),
      STORE_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([operation(verifier), timeout]);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // The message is not logged, because it can contain the URL with the purchase token.
    const { name, code, status, httpStatusCode, apiError } = error as Record<string, unknown>;
    logger.warn(
      { store, cause: { name, code, status, httpStatusCode, apiError } },
      'store request failed',
    );
    throw new ApiError(503, 'store_unavailable', `request to store "${store}" failed; retry it`);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the id of the user's gift, if `receipt` bought one. */
export async function submitPurchase(
  context: ServerContext,
  userId: string,
  receipt: Receipt,
): Promise<string | null> {
  const { store } = receipt;
  const checkedAtMs = context.clock.getTime();
  const purchase = await callStore(context, store, (verifier) => verifier.verifyPurchase(receipt));
  const gift = await runTransaction(context.database, async (transaction) => {
    await applyPurchase(transaction, { store, purchase, checkedAtMs, claimantId: userId });
    return lockGift(transaction, 'purchaseId', derivePurchaseId(store, purchase.id));
  });
  // The grant is committed; the app and the store's notification each acknowledge it again.
  if (purchase.acknowledgePurchase)
    await Promise.allSettled([callStore(context, store, purchase.acknowledgePurchase)]);
  return gift?.senderId === userId ? gift.id : null;
}

/** Applies the store's current state, so a repeated or reordered notification changes nothing. */
export async function handleNotification(
  context: ServerContext,
  store: StoreName,
  payload: string,
  secret?: string,
): Promise<void> {
  const checkedAtMs = context.clock.getTime();
  const { purchase, refund } = await callStore(context, store, (verifier) =>
    verifier.readNotification(payload, secret),
  );
  await runTransaction(context.database, async (transaction) => {
    if (purchase) await applyPurchase(transaction, { store, purchase, checkedAtMs });
    if (refund) await applyRefund(transaction, store, refund);
  });
  if (purchase?.acknowledgePurchase && purchase.accountId)
    await callStore(context, store, purchase.acknowledgePurchase);
}

/** Applies the refunds whose notifications were lost. */
export async function pollRefunds(context: ServerContext): Promise<void> {
  for (const store of STORE_NAMES.filter((name) => context.storeVerifiers[name])) {
    const refunds = await callStore(context, store, async (verifier) =>
      verifier.listRecentRefunds?.(),
    );
    for (const refund of refunds ?? [])
      await runTransaction(context.database, (transaction) =>
        applyRefund(transaction, store, refund),
      );
  }
}
