import { getPlanEndpoint } from '@tarelka/core/account/billing/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { expect, test, vi } from 'vitest';
import { StoreBillingService } from './StoreBillingService';

const USER_ID = '5b1f0c0e-6c0a-4a0e-9d51-0d6f2f1c7a11';

const createPlayOffer = (offerTokenAndroid, price, phaseCount) => ({
  offerTokenAndroid,
  price,
  displayPrice: `€${price}`,
  pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount).fill({}) },
});

const PRODUCTS = [
  {
    id: 'premium_monthly',
    displayPrice: 'Free',
    subscriptionOffers: [createPlayOffer('trial', 0, 2), createPlayOffer('base', 5, 1)],
  },
  { id: 'gift_1_month', displayPrice: '€6', price: 6 },
];

function createPurchase(productId, purchaseState = 'purchased') {
  return { id: `id-${productId}`, productId, purchaseState, purchaseToken: `token-${productId}` };
}

/** Builds the service on mocks of expo-iap and the server. `storeEvent` answers `requestPurchase`. */
function createService({ store = 'google', stores = [store], storeEvent = null } = {}) {
  const listeners = { purchase: new Set(), error: new Set() };
  const addListener = (kind) => (listener) => {
    listeners[kind].add(listener);
    return { remove: () => listeners[kind].delete(listener) };
  };
  const iap = {
    initConnection: vi.fn(async () => true),
    fetchProducts: async () => PRODUCTS,
    purchaseUpdatedListener: addListener('purchase'),
    purchaseErrorListener: addListener('error'),
    requestPurchase: vi.fn(async () => {
      setImmediate(() =>
        listeners[storeEvent.code ? 'error' : 'purchase'].forEach((listener) =>
          listener(storeEvent),
        ),
      );
    }),
    finishTransaction: vi.fn(async () => undefined),
    restorePurchases: vi.fn(async () => undefined),
    getAvailablePurchases: vi.fn(async () => []),
    getPendingTransactionsIOS: vi.fn(async () => []),
  };
  const submitReceipt = vi.fn(async () => ({ giftId: null }));
  const callEndpoint = async (endpoint, { body }) =>
    endpoint === getPlanEndpoint ? { stores } : submitReceipt(body);
  const billing = new StoreBillingService({ userId: USER_ID, api: { callEndpoint } }, store, iap);
  return { billing, iap, listeners, submitReceipt };
}

test('a subscription is bought at its base plan for the account, verified, then finished', async () => {
  const purchase = createPurchase('premium_monthly');
  const { billing, iap, listeners, submitReceipt } = createService({ storeEvent: purchase });
  expect(await billing.listOffers()).toMatchObject([
    { plan: 'monthly', displayPrice: '€5' },
    { plan: 'giftMonth', displayPrice: '€6' },
  ]);
  expect(await billing.purchase('monthly')).toEqual({ status: 'purchased', giftId: null });
  const sku = 'premium_monthly';
  expect(iap.requestPurchase).toHaveBeenCalledExactlyOnceWith({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: USER_ID },
      google: {
        skus: [sku],
        obfuscatedAccountId: USER_ID,
        subscriptionOffers: [{ sku, offerToken: 'base' }],
      },
    },
  });
  expect(submitReceipt).toHaveBeenCalledExactlyOnceWith({
    store: 'google',
    plan: 'monthly',
    purchaseToken: purchase.purchaseToken,
  });
  expect(iap.finishTransaction).toHaveBeenCalledExactlyOnceWith({ purchase, isConsumable: false });
  expect(listeners.purchase.size + listeners.error.size).toBe(0);
});

test.each([
  [{ code: 'user-cancelled' }, 'cancelled'],
  [{ code: 'deferred-payment' }, 'pending'],
  [createPurchase('premium_monthly', 'pending'), 'pending'],
  [{ code: 'already-owned' }, 'purchase_already_owned'],
  [{ code: 'service-error' }, 'store_unavailable'],
])('store event %o gives %s and submits nothing', async (storeEvent, expected) => {
  const { billing, submitReceipt } = createService({ storeEvent });
  expect(
    await billing.purchase('monthly').then(
      ({ status }) => status,
      ({ code }) => code,
    ),
  ).toBe(expected);
  expect(submitReceipt).not.toHaveBeenCalled();
});

test('no payment starts when the server cannot verify it or the device has no store', async () => {
  const [unverifiable, storeless] = [createService({ stores: ['apple'] }), createService()];
  storeless.iap.initConnection.mockRejectedValue({ code: 'billing-unavailable' });
  for (const { billing, iap } of [unverifiable, storeless]) {
    await expect(billing.purchase('monthly')).rejects.toMatchObject({
      code: 'billing_unavailable',
    });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  }
});

test.each([
  ['google', 'getAvailablePurchases'],
  ['apple', 'getPendingTransactionsIOS'],
])(
  'a %s gift that was paid while the server was unreachable is recovered once',
  async (store, listMethod) => {
    const purchase = createPurchase('gift_1_month');
    const { billing, iap, submitReceipt } = createService({ store, storeEvent: purchase });
    submitReceipt.mockRejectedValue(new ApiError(0, 'offline', 'no response'));
    iap[listMethod].mockResolvedValue([purchase]);
    expect(await billing.purchase('giftMonth')).toEqual({ status: 'unconfirmed' });
    await expect(billing.recoverPurchases()).rejects.toMatchObject({ code: 'offline' });
    expect(iap.finishTransaction).not.toHaveBeenCalled();

    submitReceipt.mockReset();
    await Promise.all([billing.recoverPurchases(), billing.recoverPurchases()]);
    expect(submitReceipt).toHaveBeenCalledOnce();
    expect(iap.finishTransaction).toHaveBeenCalledExactlyOnceWith({ purchase, isConsumable: true });
    expect(iap.restorePurchases).not.toHaveBeenCalled();
  },
);

test('a purchase of another account is skipped by recovery and reported by restore', async () => {
  const { billing, iap, submitReceipt } = createService();
  const gift = createPurchase('gift_1_month');
  iap.getAvailablePurchases.mockResolvedValue([createPurchase('premium_monthly'), gift]);
  submitReceipt.mockImplementation(async ({ plan }) => {
    if (plan === 'monthly')
      throw new ApiError(409, 'purchase_other_account', 'bound to another account');
    return { giftId: null };
  });
  await billing.recoverPurchases();
  expect(iap.finishTransaction).toHaveBeenCalledExactlyOnceWith({
    purchase: gift,
    isConsumable: true,
  });
  await expect(billing.restore()).rejects.toMatchObject({ code: 'purchase_other_account' });
  expect(iap.restorePurchases).toHaveBeenCalledOnce();
});
