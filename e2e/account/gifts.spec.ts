import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { buySampleGift } from '@tarelka/dev-server/sampleRewards';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { answerOnboarding, signIn } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';
import { buyExpiredGift, countPremiumMonths } from './premiumSupport';

test(
  'a gift is refused for its sender, extends the recipient’s Premium and becomes redeemed; an expired one is reissued',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const sender = await server.createUser({ name: 'Anna' });
    const expiredGift = await buyExpiredGift(server, sender);
    const recipient = await server.createUser({
      premiumUntil: new Date(getTestTime() + 30 * DAY_MS),
    });
    const page = await openApp({
      user: sender,
      path: '/gifts',
      contextOptions: { permissions: ['clipboard-read', 'clipboard-write'] },
    });
    await page.getByRole('radio', { name: '3 months' }).click();
    await getButton(page, 'Buy the gift · $14.99').click();
    await getButton(page, 'Share the link').click();
    await expect(getVisibleText(page, 'Copied to the clipboard')).toBeVisible();
    const message = await page.evaluate(() => navigator.clipboard.readText());

    await getButton(page, 'I received a gift').click();
    await getField(page, 'Gift link or code').fill('hello');
    await getButton(page, 'Continue').click();
    await expect(getVisibleText(page, 'There’s no gift code in this text')).toBeVisible();
    await getField(page, 'Gift link or code').fill(message);
    await getButton(page, 'Continue').click();
    await expect(getVisibleText(page, 'You can’t accept a gift that you bought')).toBeVisible();
    const path = new URL(page.url()).pathname;
    await getButton(page, 'Close').click();
    const giftRow = getVisibleTestId(page, 'gift-row').filter({ hasText: '3 months' });
    await expect(giftRow).toContainText('Not accepted yet');

    const recipientPage = await openApp({ user: recipient, path });
    await expect(getVisibleText(recipientPage, 'A gift from Anna')).toBeVisible();
    await getButton(recipientPage, 'Accept the gift').click();
    await expect(getVisibleText(recipientPage, 'Active until')).toBeVisible();
    expect([await countPremiumMonths(sender), await countPremiumMonths(recipient)]).toEqual([0, 4]);
    await expect(giftRow).toContainText('Redeemed');

    await getButton(page, /The link has expired/).click();
    await expect(page.getByTestId('gift-link')).toContainText('/link/gift/');
    await expect(page.getByTestId('gift-link')).not.toContainText(expiredGift.code);
  },
);

test('a gift link survives sign-in and onboarding', async ({ server, openApp }) => {
  const { url } = await buySampleGift(await server.createUser(), 'giftYear');
  const page = await openApp({ path: new URL(url).pathname });
  await signIn(page, server.inbox, `${randomUUID()}@tarelka.test`);
  await answerOnboarding(page, 'Female');
  await getButton(page, /^Start/).click();
  await expect(getVisibleText(page, '12 months of Premium')).toBeVisible();
  await getButton(page, 'Accept the gift').click();
  await expect(getVisibleText(page, 'Premium is yours')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(getVisibleTestId(page, 'calorie-ring')).toBeVisible();
});
