import { SAMPLE_MODEL_ITEM } from '@tarelka/dev-server/mockModelServer';
import type { AiServices } from '@tarelka/server/modules/account/ai/services';
import { exhaustAiQuota } from '../account/premiumSupport';
import { getButton, getField, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { FAKE_CAMERA_OPTIONS, getTabPath, listSyncedEntries } from './captureSupport';

let defaultModel: AiServices['aiModel'];

test.use(FAKE_CAMERA_OPTIONS);
test.beforeEach(({ server }) => void (defaultModel = server.context.aiModel));
test.afterEach(({ server }) => void (server.context.aiModel = defaultModel));

test('a correction survives more text and the paywall, is remembered and can be removed', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ aiConsent: true });
  await exhaustAiQuota(user);
  const page = await openApp({ user, path: getTabPath('text') });
  const banana = page.getByTestId('review-item').first();
  const estimateText = async (text: string) => {
    await getField(page, 'What did you eat?').fill(text);
    await getButton(page, 'Estimate the meal').click();
  };

  await estimateText('a banana');
  await banana.getByRole('button').first().click();
  await getField(page, 'Amount').fill('3');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Dinner' }).click();
  await getButton(page, 'Change the description').click();
  await estimateText('a banana, and tea');
  await expect(banana).toContainText('315 kcal');
  await expect(page.getByRole('heading', { name: 'Dinner · Today' })).toBeVisible();

  await getButton(page, 'Change the description').click();
  await estimateText('a banana, and tea, zorblax');
  await getButton(page, 'Enter it myself').click();
  await expect(page.getByRole('textbox', { name: /search/i })).toHaveValue(
    'a banana, and tea, zorblax',
  );
  await expect(banana).toContainText('315 kcal');
  await expect(getVisibleText(page, '1 phrase isn’t counted yet')).toBeVisible();
  await getButton(page, /^Add 2 items/).click();
  await expect
    .poll(() => listSyncedEntries(server, user))
    .toMatchObject(Array(2).fill({ meal: 'dinner' }));

  const secondDevice = await openApp({ user, path: '/add-food' });
  await secondDevice.getByRole('textbox', { name: /search/i }).fill('banana and an apple');
  await expect(secondDevice.getByTestId('review-item').first()).toContainText(
    /315\skcal.*Remembered/,
  );
  await page.goto('/settings/corrections');
  await getButton(page, 'Forget “banana”').click();
  await expect(getVisibleText(page, 'Nothing remembered yet')).toBeVisible();
  await expect(secondDevice.getByTestId('review-item').first()).toContainText('105 kcal');

  await getButton(secondDevice, 'Back').click();
  await getButton(secondDevice, 'Keep editing').click();
  await secondDevice.getByRole('tab', { name: 'Text' }).click();
  await expect(getField(secondDevice, 'What did you eat?')).toHaveValue('banana and an apple');
});

test('a slow model blocks nothing, and the photo and the text are logged together', async ({
  server,
  openApp,
}) => {
  let releaseModel = (): void => {};
  const modelRelease = new Promise<void>((resolve) => (releaseModel = resolve));
  server.context.aiModel = {
    async runTask(task, input) {
      await modelRelease;
      if (task.name === 'identify-photo') return defaultModel!.runTask(task, input);
      return { items: [{ ...SAMPLE_MODEL_ITEM, phraseIndex: 0 }] } as never;
    },
  };
  const user = await server.createUser({ aiConsent: true });
  const page = await openApp({
    user,
    path: getTabPath('photo'),
    contextOptions: { permissions: ['camera'] },
  });
  const items = page.getByTestId('review-item');
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Estimate the meal').click();
  await page.getByRole('tab', { name: 'Text' }).click();
  await getField(page, 'What did you eat?').fill('100 g banana and a zorblax');
  await getButton(page, 'Estimate the meal').click();
  await expect(getButton(page, 'Log 1 food · 89 kcal')).toBeEnabled();
  await getButton(page.getByTestId('request-status').last(), 'Cancel').click();

  releaseModel();
  await expect(items).toHaveCount(3 + 1);
  await expect(page.getByTestId('ai-quota')).toContainText('4 of 5');
  await page.getByRole('tab', { name: '½' }).click();
  await getButton(page, 'Change the description').click();
  await getButton(page, 'Estimate the meal').click();
  await expect(items.last()).toContainText('Counted as: Zorblax');
  await getButton(items.last(), 'That’s right').click();
  await getButton(page, /^Log 5 foods/).click();
  await expect
    .poll(() => listSyncedEntries(server, user))
    .toMatchObject([
      ...[100, 75, 40].map((quantity) => ({
        photoMediaId: expect.any(String),
        content: { portion: { amount: { quantity } } },
      })),
      ...[89, 500].map((kcal) => ({ photoMediaId: null, content: { nutrients: { kcal } } })),
    ]);

  await openTab(page, 'Diary');
  const card = getVisibleTestId(page, 'photo-meal');
  await getButton(card, /^Chicken with rice and broccoli/).click();
  await expect(card.getByTestId('diary-entry')).toHaveCount(3);
});
