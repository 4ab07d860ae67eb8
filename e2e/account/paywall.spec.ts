import { creditSamplePoints } from '@tarelka/dev-server/sampleRewards';
import { FAKE_CAMERA_OPTIONS, listSyncedEntries } from '../diary/captureSupport';
import { getButton, getVisibleTestId, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { countPremiumMonths, exhaustAiQuota } from './premiumSupport';

test.use(FAKE_CAMERA_OPTIONS);

test(
  'buying Premium at the paywall completes the interrupted photo log',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const user = await server.createUser({ aiConsent: true });
    await exhaustAiQuota(user);
    const page = await openApp({ user, contextOptions: { permissions: ['camera'] } });
    await getButton(page, 'Photo').click();
    await getButton(page, 'Take a photo').click();
    await getButton(page, 'Estimate the meal').click();
    await expect(getVisibleTestId(page, 'paywall')).toContainText(/5 free AI requests.*midnight/);

    await page.getByRole('radio', { name: 'Monthly' }).click();
    await page.route('**/billing/purchases', (route) => route.abort(), { times: 1 });
    await getButton(page, 'Subscribe · $5.99 a month').click();
    await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
    await getButton(page, 'Subscribe · $5.99 a month').click();

    await getButton(page, /^Log 3 foods/).click();
    await expect
      .poll(() => listSyncedEntries(server, user))
      .toMatchObject(Array(3).fill({ inputMethod: 'photo' }));
    expect(await countPremiumMonths(user)).toBe(1);

    await page.goto('/premium');
    await expect(page.getByTestId('current-plan')).toContainText(
      /Active until.*Monthly Google Play subscription\. It renews/,
    );
    await getButton(page, /^Restore purchases/).click();
    await expect(getVisibleText(page, 'Your subscription is active')).toBeVisible();

    await page.route(`${server.url}/**`, (route) => route.abort());
    await page.reload();
    await expect(page.getByTestId('current-plan')).toContainText('Active until');
  },
);

test('without store credentials the paywall sells nothing and offers points', async ({
  server,
  openApp,
}) => {
  const { storeVerifiers } = server.context;
  server.context.storeVerifiers = {};
  try {
    const user = await server.createUser();
    await exhaustAiQuota(user);
    await creditSamplePoints(server.context, user.id, 1000);
    const page = await openApp({ user, path: '/premium' });
    await expect(page.getByTestId('usage-aiCallsPerDay')).toContainText('5 of 5');
    await getButton(page, 'Get Premium').click();
    await expect(getVisibleText(page, 'Purchases aren’t available here')).toBeVisible();
    await expect(getButton(page, /^Subscribe/)).toHaveCount(0);
    await getButton(page, 'Redeem for 1,000 points').click();
    await getButton(page, 'Redeem').click();
    await expect(getVisibleTestId(page, 'current-plan')).toContainText('Active until');
    expect([await countPremiumMonths(user), (await user.getSessionUser()).points]).toEqual([1, 0]);
  } finally {
    server.context.storeVerifiers = storeVerifiers;
  }
});
