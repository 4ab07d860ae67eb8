import type { Page } from '@playwright/test';
import { sampleRecords } from '@tarelka/dev-fakes/sampleRecords/reminders';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';

function listScheduledTriggers(page: Page) {
  return page.evaluate(() => globalThis.fakeNotifications.requests.map(({ trigger }) => trigger));
}

test('a reminder is scheduled for its days, opens its screen, and can be switched off and edited', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser(), path: '/reminders' });
  await getButton(page, 'Add a reminder').click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await getField(page, 'Reminder text').fill('a'.repeat(101));
  await page.getByRole('radio').first().click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await page.getByLabel('Time', { exact: true }).fill('19:45');
  for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'])
    await page.getByRole('checkbox', { name: day }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Choose at least one day.')).toBeVisible();
  for (const day of ['Sun', 'Sat']) await page.getByRole('checkbox', { name: day }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleTestId(page, 'reminder')).toContainText('Dinner7:45 PM · Weekends');
  await expect
    .poll(() => listScheduledTriggers(page))
    .toEqual([7, 1].map((weekday) => ({ weekday, hour: 19, minute: 45 })));

  await page.evaluate(() => globalThis.fakeNotifications.tapNotification('Dinner'));
  await expect(page).toHaveURL(/\/add-food\?meal=dinner/);
  await getButton(page, 'Back').click();
  await page.getByRole('switch').click();
  await expect.poll(() => listScheduledTriggers(page)).toEqual([]);

  await getButton(page, /Dinner/).click();
  await page.getByRole('radio', { name: 'Something else' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Fill in this field.')).toBeVisible();
  await getField(page, 'Reminder text').fill('Soak the beans');
  await getButton(page, 'Save').click();
  await getButton(page, /Soak the beans/).click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No reminders yet')).toBeVisible();
});

test('a workout reminder opens the Workouts section from another screen', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('reminders', [{ ...sampleRecords.reminders, kind: 'workout' }]);
  const page = await openApp({ user, path: '/reminders' });
  await getButton(page, 'Allow notifications').click();
  await expect.poll(() => listScheduledTriggers(page)).toHaveLength(5);
  await page.evaluate(() => globalThis.fakeNotifications.tapNotification('Workout'));
  await expect(getVisibleTestId(page, 'week-totals')).toBeVisible();
  await expect(page.getByTestId('tab-bar')).toHaveCount(1);
});

test('denied notifications show a warning and schedule nothing', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.createUser(),
    path: '/reminders?notifications=denied',
  });
  await getButton(page, 'Add a reminder').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Notifications are turned off')).toBeVisible();
  await expect(getVisibleTestId(page, 'reminder')).toContainText('Breakfast8:30 AM · Every day');
  expect(await listScheduledTriggers(page)).toEqual([]);
});
