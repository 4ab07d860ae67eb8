import { requestCodeEndpoint } from '@tarelka/core/account/auth/endpoints';
import { signOutEndpoint } from '@tarelka/core/platform/sessions/endpoints';
import { getButton, getField, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import {
  answerOnboarding,
  listServerValues,
  searchFromHome,
  signIn,
} from '../support/diaryActions';
import { expect, test } from '../support/fixtures';

for (const [sex, expectedKcal] of [
  ['Female', '1,412'],
  ['Male', '1,640'],
]) {
  test(
    `onboarding gives a ${sex.toLowerCase()} profile a target of ${expectedKcal} kcal`,
    { tag: '@acceptance' },
    async ({ server, openApp }) => {
      const page = await openApp({ time: '2026-06-12T09:00:00Z' });
      await signIn(page, server.inbox, `${sex.toLowerCase()}@tarelka.test`);
      await answerOnboarding(page, sex);
      await expect(page.getByTestId('energy-breakdown')).toContainText(`${expectedKcal} kcal`);
      await getButton(page, 'Start tracking').click();
      await expect(page.getByTestId('target-kcal')).toHaveText(expectedKcal);
    },
  );
}

test('a 401 returns to sign-in and keeps unsynced entries', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp({ user });
  await searchFromHome(page, 'banana');
  await getButton(page, 'Add Banana').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Add Banana').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, /waiting to sync/)).toBeVisible();

  await user.callEndpoint(signOutEndpoint, { body: { sessions: 'current' } });
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /Please sign in again/)).toBeVisible();
  expect(await listServerValues(server, 'diaryEntries', user.id)).toEqual([]);

  await signIn(page, server.inbox, user.email);
  await expect
    .poll(() => listServerValues(server, 'diaryEntries', user.id))
    .toMatchObject([{ foodId: 'banana' }]);
  await expect(page.getByTestId('eaten-kcal')).toHaveText('105');
});

test('settings change units, targets from today on, and the language', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser() });
  const previousTarget = await page.getByTestId('target-kcal').innerText();
  await getButton(page, 'Settings').click();
  await page.getByRole('tab', { name: 'Imperial' }).click();
  await page.getByRole('tab', { name: 'Imperial', selected: true }).waitFor();
  await page.getByTestId('profile-row').click();
  await getField(page, 'Weight').fill('157');
  await getButton(page, 'Save').click();
  await page.getByTestId('profile-row').click();
  await expect(getField(page, 'Weight')).toHaveValue('157');
  await getButton(page, 'Back').click();

  await getButton(page, /^Daily targets/).click();
  await getField(page, 'Calories').fill('900');
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Enter a value from 1200 to 10000.')).toBeVisible();
  await getField(page, 'Calories').fill('1500');
  await getButton(page, 'Save').click();
  await page.getByTestId('profile-row').waitFor();
  await getButton(page, 'Back').click();
  await openTab(page, 'Diary');
  await expect(getVisibleTestId(page, 'kcal-total')).toContainText('1,500 kcal');
  await getButton(page, 'Previous day').click();
  await expect(getVisibleTestId(page, 'kcal-total')).toContainText(previousTarget);

  await openTab(page, 'Home');
  await getButton(page, 'Settings').click();
  await page.getByRole('tab', { name: 'Русский' }).click();
  await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
});

test('signing out warns about unsynced changes and clears the device', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user });
  await getButton(page, 'Everything is synced').waitFor();
  await page.context().setOffline(true);
  await getButton(page, 'Add a glass of water').click();
  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, /reached your account and will be lost/)).toBeVisible();
  await getButton(page, 'Sign out anyway').click();
  await getField(page, 'Email').waitFor();

  await page.context().setOffline(false);
  await signIn(page, server.inbox, user.email);
  await expect(getVisibleTestId(page, 'water-card')).toContainText('Water0 /');
});

test('a device signed out from another one keeps its notice and address after a restart', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const revokedPage = await openApp();
  await signIn(revokedPage, server.inbox, user.email);
  await getButton(revokedPage, 'Everything is synced').waitFor();

  const page = await openApp({ user });
  await getButton(page, 'Settings').click();
  await getButton(page, /^Devices/).click();
  await getButton(page, 'Sign out of Chrome').click();
  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, /signed in anywhere else/)).toBeVisible();

  await getField(revokedPage, 'Email').waitFor();
  await revokedPage.reload();
  await expect(getVisibleText(revokedPage, /Please sign in again/)).toBeVisible();
  await expect(getField(revokedPage, 'Email')).toHaveValue(user.email);

  // With the hourly codes used up, the long code of the latest mail signs in.
  for (let index = 0; index < 4; index++)
    await user.callEndpoint(requestCodeEndpoint, { body: { email: user.email } });
  await getButton(revokedPage, 'Send code').click();
  await getField(revokedPage, 'Code').fill(server.inbox.getLatestLongCode(user.email));
  await getButton(revokedPage, 'Everything is synced').waitFor();
});
