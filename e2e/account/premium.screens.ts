import { redeemGiftEndpoint } from '@tarelka/core/account/gifts/endpoints';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { addDays, getLocalDate, listDates } from '@tarelka/core/platform/common/dates';
import { createSampleEntry } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { buySampleGift, creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import { getButton, getVisibleTestId, getVisibleText } from '../support/actions';
import { expect } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';
import { buyExpiredGift, exhaustAiQuota } from './premiumSupport';

defineScreenTour('premium', async ({ server, openApp, t, auditScreen }) => {
  const [user, friend] = [
    await server.createUser({ name: 'Anna' }),
    await server.createUser({ name: 'Boris' }),
  ];
  const dates = listDates(addDays(getLocalDate(getTestTime()), -2), 3);
  await user.saveRecords(
    'diaryEntries',
    dates.flatMap((date) => [...MEALS, ...MEALS].map((meal) => createSampleEntry({ date, meal }))),
  );
  await creditSamplePoints(server.context, user.id, 40);
  await exhaustAiQuota(user);
  await buyExpiredGift(server, user);
  await friend.callEndpoint(redeemGiftEndpoint, { body: await buySampleGift(user, 'giftQuarter') });

  const page = await openApp({ user, path: '/premium' });
  const pressButton = (key: string, values?: Record<string, string>) =>
    page.getByRole('button', { name: t(key, values).trim() }).click();
  const closeSheet = () => getButton(page, t('common:actions.close')).last().click();
  await expect(page.getByTestId('usage-aiCallsPerDay')).not.toContainText('—');
  await auditScreen(page, 'free-plan');

  await pressButton('premium:links.rewards');
  await expect(page.getByTestId('badge-carrot')).toBeVisible();
  await auditScreen(page, 'rewards');
  await page.getByTestId('badge-carrot').click();
  await expect(getVisibleText(page, t('rewards:badgeList.preview'))).toBeInViewport();
  await auditScreen(page, 'badge');
  await pressButton('rewards:redeemFor', { points: '' });
  for (const view of ['earn', 'history']) {
    await page.getByRole('tab', { name: t(`rewards:views.${view}`) }).click();
    await auditScreen(page, view);
  }
  await pressButton('common:actions.back');

  await pressButton('premium:links.gifts');
  await auditScreen(page, 'gifts');
  await pressButton('gifts:buy', { price: '' });
  await expect(page.getByTestId('gift-link')).toBeInViewport();
  await auditScreen(page, 'gift-share');
  await closeSheet();
  await pressButton('gifts:code.open');
  await pressButton('common:actions.continue');
  await auditScreen(page, 'gift-code');
  await closeSheet();
  await pressButton('common:actions.back');

  await pressButton('premium:upgrade');
  await auditScreen(page, 'paywall');
  await pressButton('premium:paywall.subscribe', { price: '', period: '' });
  await expect(getVisibleTestId(page, 'current-plan')).toContainText('Google Play');
  await auditScreen(page, 'premium-plan');

  const gift = await buySampleGift(friend, 'giftQuarter');
  await page.goto(`/link/gift/${gift.code}`);
  await auditScreen(page, 'gift-received');
  await pressButton('gifts:received.accept');
  await expect(getVisibleText(page, t('gifts:received.done'))).toBeVisible();
  await auditScreen(page, 'gift-accepted');
  await page.reload();
  await auditScreen(page, 'gift-refused');
  await page.goto((await buySampleGift(friend, 'giftMonth')).url);
  await auditScreen(page, 'gift-page');
});
