import { addDays, getLocalDate } from '@tarelka/core/platform/common/dates';
import { createSampleEntry, sampleRecords } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { getButton, getField, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createScenarioOptions, getLocalNoon } from './healthActions';

test('coach items give reasons, open their action, stay checked and can be replaced', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ aiConsent: true });
  const date = addDays(getLocalDate(getTestTime()), -1);
  await user.saveRecords('diaryEntries', [createSampleEntry({ date })]);
  await user.saveRecords('waterLogs', [{ ...sampleRecords.waterLogs, date }]);
  const page = await openApp({ user, time: getLocalNoon(), ...createScenarioOptions('denied') });
  const card = page.getByTestId('coach-card');
  const movement = page.getByTestId('coach-move');
  await expect(page.getByTestId('coach-food')).toContainText('about 3 g of your 112 g of protein');
  await expect(movement).toContainText('No activity is logged');
  const firstMovementText = await movement.textContent();

  await movement.getByRole('button').click();
  await expect(getButton(page, 'Start workout')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByTestId('coach-food').getByRole('button').click();
  await expect(page).toHaveURL(/\/add-food/);
  await getButton(page, 'Back').click();
  await page.getByRole('checkbox', { name: /Drink 2,100/ }).click();
  await expect(card).toContainText('1 of 3');

  await getButton(page, 'Ask for another plan').click();
  const [request] = await Promise.all([
    page.waitForRequest('**/ai/coach'),
    getButton(page, 'Get another plan').click(),
  ]);
  expect(request.postDataJSON().context).toHaveProperty('guidance');
  expect(request.postData()).not.toContain('noActivity');
  await expect(getVisibleText(page, 'Your plan is updated')).toBeVisible();
  await expect(movement).not.toHaveText(firstMovementText);
  await expect(page.getByRole('checkbox', { name: /Drink 2,100/ })).toBeChecked();

  await getButton(page, 'Ask for another plan').click();
  await expect(page.getByTestId('ai-quota')).toContainText('4');
  await getField(page, /Anything to take into account/).fill('Only 15 minutes');
  await page.context().setOffline(true);
  await getButton(page, 'Get another plan').click();
  await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByTestId('offline-banner')).toHaveCount(0);
  await getButton(page, 'Get another plan').click();
  await expect(movement).toContainText('Do a short session at an easy pace');
});
