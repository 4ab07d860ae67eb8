import { sampleRecords } from '@tarelka/dev-fakes/sampleRecords/diary';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getTabPath, installSpeechRecognizer, listSyncedEntries } from './captureSupport';

test('a typed meal is corrected on the review list and logged as estimates', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  await user.saveRecords('customFoods', [sampleRecords.customFoods]);
  const page = await openApp({ user, path: getTabPath('text') });
  const items = page.getByTestId('review-item');
  const sheet = page.getByTestId('sheet');
  const pickGranola = async () => {
    await sheet.getByRole('textbox', { name: /search/i }).fill('house granola');
    await sheet.getByRole('button', { name: /^House granola/ }).click();
  };

  await expect(page.getByTestId('ai-quota')).toContainText('5 of 5');
  await getField(page, 'What did you eat?').fill('100 g banana, 50 g oats, a latte, zorblax');
  await getButton(page, 'Estimate the meal').click();
  await getButton(page, 'Don’t allow').click();
  await expect(items).toHaveCount(3);
  await expect(page.getByTestId('ai-quota')).toContainText('5 of 5');

  await items.getByText('89 kcal').click();
  await getField(sheet, 'Amount').fill('5000');
  await expect(getButton(sheet, 'Done')).toBeDisabled();
  await getField(sheet, 'Amount').fill('200');
  await getButton(sheet, 'Done').click();
  await expect(items.first()).toContainText('178 kcal');

  await getButton(items.nth(2), /^Remove/).click();
  await items.nth(1).getByRole('button').first().click();
  await getButton(sheet, 'Replace').click();
  await pickGranola();
  await getButton(sheet, 'Done').click();

  await page.getByTestId('unrecognized-phrase').getByText('“zorblax”').click();
  await pickGranola();
  await getButton(sheet, 'Done').click();
  await expect(page.getByTestId('unrecognized-phrase')).toHaveCount(0);

  await getButton(page, 'Change the description').click();
  await getButton(page, 'Estimate the meal').click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await expect(page.getByTestId('ai-quota')).toContainText('5 of 5');
  await getButton(page, 'Log 3 foods · 498 kcal').click();
  await expect
    .poll(() => listSyncedEntries(server, user))
    .toMatchObject(
      [178, 200, 120].map((kcal) => ({
        meal: 'dinner',
        inputMethod: 'text',
        isEstimate: true,
        content: { nutrients: { kcal } },
      })),
    );

  await test.step('offline, a typed meal is parsed on the device and syncs later', async () => {
    await getButton(page, 'Add food').click();
    await page.getByRole('tab', { name: 'Text' }).click();
    await getField(page, 'What did you eat?').fill('qwxzv');
    await getButton(page, 'Estimate the meal').click();
    await expect(getButton(page, 'Nothing to log yet')).toBeDisabled();
    await getButton(page, 'Change the description').click();

    await page.context().setOffline(true);
    await getField(page, 'What did you eat?').fill('2 eggs, toast with butter and a latte');
    await getButton(page, 'Estimate the meal').click();
    await expect(getVisibleTestId(page, 'offline-banner')).toBeVisible();
    await expect(getVisibleText(page, 'Offline estimate')).toBeVisible();
    await getButton(page, /^Log 4 foods/).click();
    await expect(page.getByTestId('tab-bar')).toBeVisible();

    await page.context().setOffline(false);
    await expect.poll(() => listSyncedEntries(server, user)).toHaveLength(3 + 4);
  });
});

test('a meal dictated in Russian in two parts is logged', async ({ server, openApp }) => {
  const user = await server.createUser({ aiConsent: true, profile: { language: 'ru' } });
  const page = await openApp({
    user,
    language: 'ru',
    path: getTabPath('voice'),
    contextOptions: { permissions: ['microphone'] },
    preparePage: (newPage) =>
      installSpeechRecognizer(newPage, [
        { error: 'no-speech' },
        { transcript: 'тарелка борща со сметаной' },
        { transcript: 'яблоко' },
      ]),
  });
  await getButton(page, 'Начать диктовку').click();
  await expect(getVisibleText(page, 'Ничего не слышно')).toBeVisible();
  for (let index = 0; index < 2; index++) {
    await getButton(page, 'Начать диктовку').click();
    await getButton(page, 'Остановить диктовку').click();
  }
  await expect(page.locator('body')).toHaveAttribute('data-recognition-language', 'ru-RU');
  await expect(getField(page, 'Вы сказали')).toHaveValue('тарелка борща со сметаной, яблоко');
  await getButton(page, 'Рассчитать').click();
  await expect(page.getByTestId('review-item')).toContainText([/борщ/i, /сметана/i, /яблоко/i]);
  await getButton(page, /^Записать \(3\)/).click();
  await expect
    .poll(() => listSyncedEntries(server, user))
    .toMatchObject(Array(3).fill({ inputMethod: 'voice' }));
});

test('a denied microphone hides Voice, at the prompt and on later visits', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.createUser(),
    path: getTabPath('voice'),
    preparePage: (newPage) => installSpeechRecognizer(newPage, [{ error: 'not-allowed' }]),
  });
  const tabs = page.getByRole('tablist', { name: 'Ways to log' }).getByRole('tab');
  await getButton(page, 'Start listening').click();
  await expect(getVisibleText(page, 'Microphone access is off')).toBeVisible();
  await expect(tabs).toHaveText([/Photo/, /Barcode/, /Text/]);

  // Chromium denies every permission that is not listed.
  await page.context().grantPermissions(['camera']);
  await page.reload();
  await expect(getField(page, 'What did you eat?')).toBeVisible();
  await expect(tabs).toHaveText([/Photo/, /Barcode/, /Text/]);
});
