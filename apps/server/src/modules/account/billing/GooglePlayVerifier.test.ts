import { randomUUID } from 'node:crypto';
import { androidpublisher } from '@googleapis/androidpublisher';
import {
  getPlanEndpoint,
  googleNotificationEndpoint,
  redeemPointsEndpoint,
  submitPurchaseEndpoint,
} from '@tarelka/core/account/billing/endpoints';
import { listGiftsEndpoint, redeemGiftEndpoint } from '@tarelka/core/account/gifts/endpoints';
import { createFakeReceipt } from '@tarelka/dev-fakes/fakeReceipt';
import { startLoopbackSite } from '@tarelka/dev-server/loopbackSite';
import { creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { GooglePlayVerifier } from './GooglePlayVerifier';
import { pollRefunds } from './service';

const API_PATH = '/androidpublisher/v3/applications/app.tarelka/purchases';
const SECRET = 'notification-secret';

const server = await startTestServer();
const site = await startLoopbackSite();
server.context.storeVerifiers.google = new GooglePlayVerifier({
  packageName: 'app.tarelka',
  notificationSecret: SECRET,
  clock: server.clock,
  loadClient: async () =>
    androidpublisher({ version: 'v3', rootUrl: site.origin, noProxy: ['127.0.0.1'], retry: false }),
});
afterAll(() => Promise.all([server.close(), site.close()]));

let user;
let token;
beforeEach(async () => {
  server.clock.setTime('2026-06-01T00:01:00Z');
  user = await server.createUser({ profile: null });
  token = randomUUID();
});

function serveJson(path, body, status = 200) {
  site.addRoute(API_PATH + path, (request, response) => {
    const content =
      typeof body === 'function' ? body(new URL(request.url, site.origin).searchParams) : body;
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(content));
  });
}

function serveSubscription({
  state = 'ACTIVE',
  expiryDate = '2026-07-01',
  orderId = 'GPA.1',
  productId = 'premium_monthly',
  ...fields
} = {}) {
  serveJson(`/subscriptions/${productId}/tokens/${token}:acknowledge`, {});
  serveJson(`/subscriptionsv2/tokens/${token}`, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: '2026-06-01T00:00:00Z',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: [
      {
        productId,
        expiryTime: `${expiryDate}T00:00:00Z`,
        latestSuccessfulOrderId: orderId,
        autoRenewingPlan: { autoRenewEnabled: state !== 'CANCELED' },
      },
    ],
    ...fields,
  });
}

function serveProduct(purchaseState) {
  serveJson(`/products/gift_1_month/tokens/${token}:acknowledge`, {});
  serveJson(`/products/gift_1_month/tokens/${token}`, {
    purchaseState,
    acknowledgementState: 0,
    orderId: 'GPA.1',
    purchaseTimeMillis: String(server.clock.getTime()),
    obfuscatedExternalAccountId: user.id,
  });
}

const submitToken = (plan = 'monthly', purchaseToken = token) =>
  user.callEndpoint(submitPurchaseEndpoint, { body: { store: 'google', plan, purchaseToken } });
const readPremiumDate = async (account = user) =>
  (await account.getSessionUser()).premiumUntil?.toISOString().slice(0, 10);
const listGifts = async () => (await user.callEndpoint(listGiftsEndpoint, {})).items;
const sendRefund = (orderId) =>
  sendNotification({ voidedPurchaseNotification: { purchaseToken: token, orderId } });

function sendNotification(
  notification = { subscriptionNotification: { purchaseToken: token } },
  secret = SECRET,
) {
  const data = btoa(
    JSON.stringify({ version: '1.0', packageName: 'app.tarelka', ...notification }),
  );
  return user.callEndpoint(googleNotificationEndpoint, {
    query: { secret },
    body: { message: { data } },
  });
}

test('a subscription is acknowledged, renews through a grace period, and loses only a refunded order', async () => {
  serveSubscription();
  await submitToken();
  expect(site.requestedPaths.at(-1)).toBe(
    `${API_PATH}/subscriptions/premium_monthly/tokens/${token}:acknowledge`,
  );
  await creditSamplePoints(server.context, user.id, 1000);
  await user.callEndpoint(redeemPointsEndpoint, { body: { reward: 'premiumMonth' } });
  expect(await readPremiumDate()).toBe('2026-08-01');

  server.clock.setTime('2026-07-02T00:00:00Z');
  serveSubscription({ state: 'IN_GRACE_PERIOD', expiryDate: '2026-07-08' });
  await sendNotification();
  expect(await readPremiumDate()).toBe('2026-08-08');
  serveSubscription({ state: 'CANCELED', expiryDate: '2026-08-01', orderId: 'GPA.1..0' });
  await Promise.all([sendNotification(), sendNotification()]);
  expect(await user.callEndpoint(getPlanEndpoint, {})).toMatchObject({
    premiumUntil: '2026-09-01T00:00:00.000Z',
    subscription: { expiresAt: '2026-08-01T00:00:00.000Z', isRenewing: false },
  });

  await sendRefund('GPA.1..0');
  await submitToken();
  expect(await readPremiumDate()).toBe('2026-08-01');
});

test.each(['ON_HOLD', 'PAUSED', 'EXPIRED'])('state %s ends Premium at once', async (state) => {
  serveSubscription();
  await submitToken();
  serveSubscription({ state });
  await sendNotification();
  expect(await readPremiumDate()).toBe('2026-06-01');
});

test('a pending payment grants nothing until its notification arrives', async () => {
  serveSubscription({ state: 'PENDING' });
  await expect(submitToken()).rejects.toMatchObject({ code: 'purchase_pending' });
  expect(await readPremiumDate()).toBeUndefined();
  serveSubscription();
  await sendNotification();
  expect(await readPremiumDate()).toBe('2026-07-01');
});

test.each([true, false])(
  'a linked token grants nothing after an upgrade (submitted before: %s)',
  async (isSubmittedBefore) => {
    const linkedPurchaseToken = token;
    serveSubscription();
    if (isSubmittedBefore) await submitToken();
    server.clock.setTime('2026-06-10T00:01:00Z');
    token = randomUUID();
    serveSubscription({
      productId: 'premium_yearly',
      startTime: '2026-06-10T00:00:00Z',
      expiryDate: '2027-06-10',
      linkedPurchaseToken,
    });
    await submitToken('yearly');
    await submitToken('monthly', linkedPurchaseToken);
    expect(await readPremiumDate()).toBe('2027-06-10');
  },
);

test('a gift is issued once paid, and a polled refund takes its months back', async () => {
  serveProduct(2);
  await expect(submitToken('giftMonth')).rejects.toMatchObject({ code: 'purchase_pending' });
  serveProduct(0);
  await expect(submitToken('giftYear')).rejects.toMatchObject({ code: 'purchase_invalid' });
  await sendNotification({
    oneTimeProductNotification: { purchaseToken: token, sku: 'gift_1_month' },
  });
  expect(site.requestedPaths.at(-1)).toMatch(/:acknowledge$/);
  const [gift] = await listGifts();
  expect(await submitToken('giftMonth')).toEqual({ giftId: gift.id });
  const recipient = await server.createUser();
  await recipient.callEndpoint(redeemGiftEndpoint, { body: { code: gift.code } });
  expect(await readPremiumDate(recipient)).toBe('2026-07-01');

  serveJson('/voidedpurchases', (query) =>
    query.get('type') === '1' && query.get('token') === 'second'
      ? { voidedPurchases: [{ purchaseToken: token, orderId: 'GPA.1' }] }
      : { tokenPagination: { nextPageToken: query.has('token') ? undefined : 'second' } },
  );
  await pollRefunds(server.context);
  await submitToken('giftMonth');
  expect(await readPremiumDate(recipient)).toBeUndefined();
  expect(await listGifts()).toMatchObject([{ status: 'refunded' }]);
});

test('a refund that arrives before its receipt makes the gift unusable', async () => {
  serveProduct(0);
  await sendRefund('GPA.1');
  await submitToken('giftMonth');
  const [{ code }] = await listGifts();
  await expect(
    (await server.createUser()).callEndpoint(redeemGiftEndpoint, { body: { code } }),
  ).rejects.toMatchObject({ code: 'gift_refunded' });
});

test('a fake receipt, an unknown product and an outage grant nothing', async () => {
  await expect(
    submitToken('monthly', createFakeReceipt('monthly', user.id).purchaseToken),
  ).rejects.toMatchObject({ code: 'purchase_invalid' });
  serveSubscription({ productId: 'other' });
  await expect(submitToken()).rejects.toMatchObject({ code: 'purchase_invalid' });
  serveJson(`/subscriptionsv2/tokens/${token}`, {}, 500);
  await expect(submitToken()).rejects.toMatchObject({ status: 503, code: 'store_unavailable' });
  await expect(sendNotification()).rejects.toMatchObject({ status: 503 });
  expect(await readPremiumDate()).toBeUndefined();
});

test('a notification needs the secret; a test message and an unknown token are acknowledged', async () => {
  await expect(sendNotification(undefined, 'wrong')).rejects.toMatchObject({ status: 403 });
  expect(await sendNotification({ testNotification: { version: '1.0' } })).toEqual({});
  expect(await sendNotification()).toEqual({});
});
