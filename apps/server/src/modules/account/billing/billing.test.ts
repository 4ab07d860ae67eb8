import { getPlanEndpoint, submitPurchaseEndpoint } from '@tarelka/core/account/billing/endpoints';
import { STORE_NAMES } from '@tarelka/core/account/billing/plans';
import { listGiftsEndpoint } from '@tarelka/core/account/gifts/endpoints';
import { addMonths } from '@tarelka/core/account/premium/grants';
import { createFakeReceipt } from '@tarelka/dev-fakes/fakeReceipt';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runTransaction } from '../../../database/connection';
import { createServices } from '../../../services';
import { users } from '../../platform/sessions/tables';
import { applyPurchase } from './entitlements';
import { createBillingServices } from './services';

const server = await startTestServer();
afterAll(() => server.close());

const createUser = () => server.createUser({ profile: null });
const submitReceipt = (user, body) => user.callEndpoint(submitPurchaseEndpoint, { body });
const readPremiumUntil = async (user) => (await user.getSessionUser()).premiumUntil?.getTime();

test('20 simultaneous submissions of one token grant one period, or one gift', async () => {
  const [user, timeMs] = [await createUser(), getTestTime()];
  for (const plan of ['monthly', 'giftMonth'])
    await Promise.all(
      Array.from({ length: 20 }, () =>
        submitReceipt(user, createFakeReceipt(plan, user.id, timeMs)),
      ),
    );
  expect(await readPremiumUntil(user)).toBe(addMonths(timeMs, 1));
  expect((await user.callEndpoint(listGiftsEndpoint, {})).items).toHaveLength(1);
});

test('of 20 users who simultaneously submit a token without an account, exactly one gets it', async () => {
  const concurrentUsers = await Promise.all(Array.from({ length: 20 }, createUser));
  const receipt = createFakeReceipt('yearly', 'none');
  const results = await Promise.allSettled(
    concurrentUsers.map((user) => submitReceipt(user, receipt)),
  );
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
    Array(19).fill('purchase_other_account'),
  );
  expect((await Promise.all(concurrentUsers.map(readPremiumUntil))).filter(Boolean)).toHaveLength(
    1,
  );
});

test('the granted plan comes from the store, not from the request', async () => {
  const user = await createUser();
  await submitReceipt(user, { ...createFakeReceipt('monthly', user.id), plan: 'yearly' });
  expect((await user.callEndpoint(getPlanEndpoint, {})).subscription).toMatchObject({
    plan: 'monthly',
  });
});

test('a subscription moves only after its account is deleted, and a gift is not issued again', async () => {
  const [buyer, otherUser] = [await createUser(), await createUser()];
  const [subscription, gift] = ['monthly', 'giftMonth'].map((plan) =>
    createFakeReceipt(plan, buyer.id),
  );
  await expect(submitReceipt(otherUser, subscription)).rejects.toMatchObject({
    code: 'purchase_other_account',
  });
  await submitReceipt(buyer, subscription);
  await submitReceipt(buyer, gift);
  await server.context.database.delete(users).where(eq(users.id, buyer.id));
  expect(await submitReceipt(otherUser, gift)).toEqual({ giftId: null });
  await submitReceipt(otherUser, subscription);
  expect(await readPremiumUntil(otherUser)).toBeGreaterThan(getTestTime());
});

test('a lookup that started before a refund does not undo it', async () => {
  const user = await createUser();
  const applyLookup = (checkedAtMs, isRefunded) => {
    const payments = [
      { id: 'first', startsAtMs: 0, endsAtMs: addMonths(getTestTime(), 1), isRefunded },
    ];
    const purchase = {
      id: user.id,
      plan: 'monthly',
      accountId: user.id,
      isRenewing: true,
      payments,
    };
    return runTransaction(server.context.database, (transaction) =>
      applyPurchase(transaction, { store: 'apple', purchase, checkedAtMs }),
    );
  };
  await applyLookup(2000, true);
  await applyLookup(1000, false);
  expect(await readPremiumUntil(user)).toBeUndefined();
});

test('the production server without credentials offers nothing and grants nothing for a fake receipt', async () => {
  const productionServer = await startTestServer({ createServices });
  onTestFinished(() => productionServer.close());
  const user = await productionServer.createUser();
  for (const store of STORE_NAMES) {
    for (const plan of ['yearly', 'giftYear'])
      await expect(
        submitReceipt(user, { ...createFakeReceipt(plan, user.id), store }),
      ).rejects.toMatchObject({ status: 503, code: 'billing_unavailable' });
  }
  expect(await user.callEndpoint(getPlanEndpoint, {})).toEqual({
    premiumUntil: null,
    subscription: null,
    stores: [],
  });
  expect(await user.callEndpoint(listGiftsEndpoint, {})).toEqual({ items: [] });
});

test('incomplete store settings stop the start and name each setting', () => {
  expect(() => createBillingServices({ GOOGLE_PLAY_KEY_FILE: 'missing.json' })).toThrow(
    /GOOGLE_PLAY_KEY_FILE: file does not exist.*GOOGLE_PLAY_NOTIFICATION_SECRET/s,
  );
  expect(() => createBillingServices({ APP_STORE_KEY_ID: 'key' })).toThrow(/APP_STORE_ISSUER_ID/);
});
