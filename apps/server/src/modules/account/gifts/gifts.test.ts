import {
  listGiftsEndpoint,
  previewGiftEndpoint,
  redeemGiftEndpoint,
  reissueGiftEndpoint,
} from '@tarelka/core/account/gifts/endpoints';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { buySampleGift } from '@tarelka/dev-server/sampleRewards';
import { startTestServer } from '@tarelka/dev-server/testServer';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { users } from '../../platform/sessions/tables';

const server = await startTestServer();
afterAll(() => server.close());

let sender;
let recipient;
let gift;
beforeEach(async () => {
  server.clock.setTime('2026-06-12T12:00:00Z');
  sender = await server.createUser({ name: '<b>Anna</b>', profile: null });
  recipient = await server.createUser({ profile: null });
  gift = await buySampleGift(sender, 'giftQuarter');
});

const redeemCode = (user, code = gift.code) =>
  user.callEndpoint(redeemGiftEndpoint, { body: { code } });
const reissueGift = (user) => user.callEndpoint(reissueGiftEndpoint, { params: { id: gift.id } });
const readStatus = async () => (await sender.callEndpoint(listGiftsEndpoint, {})).items[0].status;
const readPremiumDate = async (user) =>
  (await user.getSessionUser()).premiumUntil?.toISOString().slice(0, 10);

test('the sender is refused, and the recipient redeems once', async () => {
  await expect(redeemCode(sender)).rejects.toMatchObject({ code: 'gift_sent_by_user' });
  expect(
    await recipient.callEndpoint(previewGiftEndpoint, { params: { code: gift.code } }),
  ).toEqual({ senderName: '<b>Anna</b>', months: 3 });
  expect(await readStatus()).toBe('pending');
  await redeemCode(recipient);
  await expect(redeemCode(recipient)).rejects.toMatchObject({ code: 'gift_redeemed_by_user' });
  await expect(reissueGift(sender)).rejects.toMatchObject({ code: 'gift_redeemed' });
  expect([
    await readStatus(),
    await readPremiumDate(recipient),
    await readPremiumDate(sender),
  ]).toEqual(['redeemed', '2026-09-12', undefined]);
});

test('of 20 users who redeem one code simultaneously, exactly one gets Premium', async () => {
  const concurrentUsers = await Promise.all(
    Array.from({ length: 20 }, () => server.createUser({ profile: null })),
  );
  const results = await Promise.allSettled(concurrentUsers.map((user) => redeemCode(user)));
  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(
    Array(19).fill('gift_redeemed'),
  );
  expect((await Promise.all(concurrentUsers.map(readPremiumDate))).filter(Boolean)).toEqual([
    '2026-09-12',
  ]);
});

test('gifts that one user redeems simultaneously all stack', async () => {
  const secondGift = await buySampleGift(sender, 'giftYear');
  await Promise.all([redeemCode(recipient), redeemCode(recipient, secondGift.code)]);
  expect(await readPremiumDate(recipient)).toBe('2027-09-12');
});

test('a code expires after 30 days, and only its sender can replace it', async () => {
  server.clock.advanceTime(29.9 * DAY_MS);
  expect(await reissueGift(sender)).toEqual(gift);
  server.clock.advanceTime(0.2 * DAY_MS);
  expect(await readStatus()).toBe('expired');
  await expect(redeemCode(recipient)).rejects.toMatchObject({ code: 'gift_expired' });
  await expect(reissueGift(recipient)).rejects.toMatchObject({ status: 404 });
  const { code } = await reissueGift(sender);
  await expect(redeemCode(recipient)).rejects.toMatchObject({ code: 'gift_not_found' });
  await redeemCode(recipient, code);
  expect(await readPremiumDate(recipient)).toBe('2026-10-12');
});

test('a code is found in a pasted message in any case, but not when truncated', async () => {
  await expect(redeemCode(recipient, gift.url.slice(0, -1))).rejects.toMatchObject({
    code: 'gift_not_found',
  });
  expect(await redeemCode(recipient, ` For you: ${gift.url.toUpperCase()}.\n`)).toMatchObject({
    months: 3,
  });
});

test('deleting either account neither loses a gift nor frees a used code', async () => {
  const deleteUser = ({ id }) => server.context.database.delete(users).where(eq(users.id, id));
  await deleteUser(sender);
  expect(await redeemCode(recipient)).toEqual({ senderName: '', months: 3 });
  await deleteUser(recipient);
  await expect(redeemCode(await server.createUser())).rejects.toMatchObject({
    code: 'gift_redeemed',
  });
});

test('the landing page escapes the name, links to the app and explains a used link', async () => {
  const html = await (await fetch(gift.url, { headers: { 'accept-language': 'ru' } })).text();
  expect(html).toContain(`href="tarelka://link/gift/${gift.code}"`);
  expect(html).toMatch(/Anna.*3\sмесяца/s);
  expect(html).not.toContain('<b>');
  await redeemCode(recipient);
  const response = await fetch(gift.url);
  expect([response.status, await response.text()]).toEqual([
    410,
    expect.stringContaining('has been accepted'),
  ]);
  expect((await fetch(`${gift.url}0`)).status).toBe(404);
});
