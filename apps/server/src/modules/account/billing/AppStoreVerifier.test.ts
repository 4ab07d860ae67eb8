import {
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import {
  appleNotificationEndpoint,
  getPlanEndpoint,
  submitPurchaseEndpoint,
} from '@tarelka/core/account/billing/endpoints';
import { listGiftsEndpoint, redeemGiftEndpoint } from '@tarelka/core/account/gifts/endpoints';
import { createFakeReceipt } from '@tarelka/dev-fakes/fakeReceipt';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { AppStoreVerifier } from './AppStoreVerifier';
import { createSigningChain } from './test/signingChain';

const APP = { bundleId: 'app.tarelka', appAppleId: 1234, environment: Environment.PRODUCTION };

let user;
/** The App Store's transactions of one purchase, oldest first. */
let transactions;
let renewal;
let sandboxEmails;

const { rootCertificate, signPayload } = createSigningChain();
const api = {
  getTransactionInfo: vi.fn(async (id) => ({
    signedTransactionInfo: signPayload(
      transactions.find(({ transactionId }) => transactionId === id),
    ),
  })),
  async getAllSubscriptionStatuses() {
    const { status, ...renewalInfo } = renewal;
    const latest = transactions.at(-1);
    const item = {
      status,
      originalTransactionId: latest.originalTransactionId,
      signedTransactionInfo: signPayload(latest),
      signedRenewalInfo: signPayload({ environment: latest.environment, ...renewalInfo }),
    };
    return { data: [{ lastTransactions: [item] }] };
  },
};

function createVerifier(...environments) {
  return new AppStoreVerifier(async () =>
    environments.map((environment) => ({
      api,
      allowedEmails: environment === Environment.SANDBOX ? sandboxEmails : undefined,
      verifier: new SignedDataVerifier(
        [rootCertificate],
        false,
        environment,
        APP.bundleId,
        APP.appAppleId,
      ),
    })),
  );
}

const server = await startTestServer();
afterAll(() => server.close());

beforeEach(async () => {
  server.clock.setTime('2026-06-01T00:01:00Z');
  server.context.storeVerifiers.apple = createVerifier(Environment.PRODUCTION);
  user = await server.createUser({ profile: null });
  transactions = [];
  renewal = { status: Status.ACTIVE, autoRenewStatus: 1 };
});

function addTransaction(fields = {}) {
  const transaction = {
    ...APP,
    originalTransactionId: `${user.id}-0`,
    transactionId: `${user.id}-${transactions.length}`,
    appAccountToken: user.id.toUpperCase(),
    productId: 'premium_monthly',
    purchaseDate: Date.parse('2026-06-01'),
    expiresDate: Date.parse('2026-07-01'),
    ...fields,
  };
  transactions.push(transaction);
  return transaction;
}

const submitToken = (purchaseToken, account = user) =>
  account.callEndpoint(submitPurchaseEndpoint, {
    body: { store: 'apple', plan: 'monthly', purchaseToken },
  });
const readPremiumDate = async (account = user) =>
  (await account.getSessionUser()).premiumUntil?.toISOString().slice(0, 10);

function sendNotification(notificationType, transaction?) {
  const data = { ...APP, signedTransactionInfo: transaction && signPayload(transaction) };
  return user.callEndpoint(appleNotificationEndpoint, {
    body: { signedPayload: signPayload({ notificationType, data }) },
  });
}

test('a subscription follows its grace period, renewal, refund and refund reversal', async () => {
  const first = addTransaction();
  await submitToken(signPayload(first));
  expect(await readPremiumDate()).toBe('2026-07-01');

  renewal = {
    status: Status.BILLING_GRACE_PERIOD,
    autoRenewStatus: 1,
    gracePeriodExpiresDate: Date.parse('2026-07-17'),
  };
  await sendNotification('DID_FAIL_TO_RENEW', first);
  expect(await readPremiumDate()).toBe('2026-07-17');

  renewal = { status: Status.ACTIVE, autoRenewStatus: 0 };
  const second = addTransaction({
    purchaseDate: first.expiresDate,
    expiresDate: Date.parse('2026-08-01'),
  });
  const secondBeforeRefund = { ...second };
  await Promise.all([sendNotification('DID_RENEW', second), sendNotification('DID_RENEW', second)]);
  expect(await user.callEndpoint(getPlanEndpoint, {})).toMatchObject({
    premiumUntil: '2026-08-01T00:00:00.000Z',
    subscription: { store: 'apple', plan: 'monthly', isRenewing: false },
  });

  second.revocationDate = Date.parse('2026-07-03');
  await sendNotification('REFUND', second);
  await sendNotification('DID_RENEW', secondBeforeRefund);
  await submitToken(signPayload(secondBeforeRefund));
  expect(await readPremiumDate()).toBe('2026-07-01');

  delete second.revocationDate;
  await sendNotification('REFUND_REVERSED', second);
  expect(await readPremiumDate()).toBe('2026-08-01');
});

test('the refund of a redeemed gift removes its months until the refund is reversed', async () => {
  const transaction = addTransaction({ productId: 'gift_3_months', expiresDate: undefined });
  await submitToken(signPayload(transaction));
  const [{ code }] = (await user.callEndpoint(listGiftsEndpoint, {})).items;
  const recipient = await server.createUser();
  await recipient.callEndpoint(redeemGiftEndpoint, { body: { code } });
  transaction.revocationDate = Date.parse('2026-06-02');
  await sendNotification('REFUND', transaction);
  expect(await readPremiumDate(recipient)).toBeUndefined();
  delete transaction.revocationDate;
  await sendNotification('REFUND_REVERSED', transaction);
  expect(await readPremiumDate(recipient)).toBe('2026-09-01');
});

test.each([
  ['a fake receipt', () => createFakeReceipt('monthly', user.id).purchaseToken],
  ['another root certificate', () => createSigningChain().signPayload(addTransaction())],
  ['another app', () => signPayload(addTransaction({ bundleId: 'app.other' }))],
  ['an unknown product', () => signPayload(addTransaction({ productId: 'other' }))],
  [
    'the sandbox environment',
    () => signPayload(addTransaction({ environment: Environment.SANDBOX })),
  ],
  ['the Xcode environment', () => signPayload(addTransaction({ environment: Environment.XCODE }))],
])('a token of %s grants nothing', async (_description, createToken) => {
  await expect(submitToken(createToken())).rejects.toMatchObject({ code: 'purchase_invalid' });
  expect(await readPremiumDate()).toBeUndefined();
});

test('a sandbox purchase is granted when that environment is configured', async () => {
  server.context.storeVerifiers.apple = createVerifier(Environment.PRODUCTION, Environment.SANDBOX);
  await submitToken(signPayload(addTransaction({ environment: Environment.SANDBOX })));
  expect(await readPremiumDate()).toBe('2026-07-01');
});

test('with a list of sandbox accounts, only a listed account is granted a sandbox purchase', async () => {
  server.context.storeVerifiers.apple = createVerifier(Environment.PRODUCTION, Environment.SANDBOX);
  onTestFinished(() => void (sandboxEmails = undefined));
  const token = signPayload(addTransaction({ environment: Environment.SANDBOX }));
  sandboxEmails = ['review@example.com'];
  await expect(submitToken(token)).rejects.toMatchObject({ code: 'purchase_invalid' });
  expect(await readPremiumDate()).toBeUndefined();
  sandboxEmails = [user.email];
  await submitToken(token);
  expect(await readPremiumDate()).toBe('2026-07-01');
});

test('another account is refused, an outage is retryable, and a test message is acknowledged', async () => {
  const token = signPayload(addTransaction());
  await expect(submitToken(token, await server.createUser())).rejects.toMatchObject({
    code: 'purchase_other_account',
  });
  api.getTransactionInfo.mockRejectedValueOnce(new APIException(500));
  await expect(submitToken(token)).rejects.toMatchObject({
    status: 503,
    code: 'store_unavailable',
  });
  expect(await sendNotification('TEST')).toEqual({});
});
