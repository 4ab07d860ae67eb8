import { parseMealTask } from '@tarelka/core/diary/capture/mealTasks';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { createSamplePhoto } from '@tarelka/dev-server/samplePhoto';
import type { AiServices } from '@tarelka/server/modules/account/ai/services';
import { getButton, getField, getVisibleTestId, getVisibleText, openTab } from '../support/actions';
import { expect, test } from '../support/fixtures';
import {
  chooseGalleryPhoto,
  FAKE_CAMERA_OPTIONS,
  getTabPath,
  listSyncedEntries,
} from './captureSupport';

const CAMERA_GRANTED = { permissions: ['camera'] };
/** Chromium denies every permission that is not listed. */
const CAMERA_DENIED = { permissions: ['microphone'] };

let defaultModel: AiServices['aiModel'];

test.use(FAKE_CAMERA_OPTIONS);
test.beforeEach(({ server }) => void (defaultModel = server.context.aiModel));
test.afterEach(({ server }) => void (server.context.aiModel = defaultModel));

test(
  'editing a 200 g AI entry to 100 g halves its nutrients and updates Home',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const user = await server.createUser();
    const page = await openApp({ user, contextOptions: CAMERA_GRANTED });
    const items = page.getByTestId('review-item');
    await getButton(page, 'Photo').click();
    await getButton(page, 'Take a photo').click();
    await getButton(page, 'Estimate the meal').click();
    await getButton(page, 'Allow').click();
    await expect(items.first()).toContainText('200 g');
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await getButton(items.nth(2), /^Remove/).click();
    await getButton(items.nth(1), /^Remove/).click();
    await getButton(page, 'Log 1 food · 330 kcal').click();
    await expect(getVisibleTestId(page, 'eaten-kcal')).toContainText('330');

    await openTab(page, 'Diary');
    await getVisibleTestId(page, 'photo-meal').getByRole('button').click();
    const entryRow = getVisibleTestId(page, 'diary-entry');
    await expect(entryRow).toContainText('Estimate');
    await entryRow.click();
    await expect(getVisibleTestId(page, 'nutrient-summary')).toContainText(/330\skcal.*62\sg/);
    await getField(page, 'Amount').fill('100');
    await expect(getVisibleTestId(page, 'nutrient-summary')).toContainText(/165\skcal.*31\sg/);
    await getButton(page, 'Save').click();
    await openTab(page, 'Home');
    await expect(getVisibleTestId(page, 'eaten-kcal')).toContainText('165');
    await expect
      .poll(() => listSyncedEntries(server, user))
      .toMatchObject([
        {
          inputMethod: 'photo',
          photoMediaId: expect.any(String),
          content: { nutrients: { kcal: 165 } },
        },
      ]);
  },
);

test(
  'a photo log after 5 AI calls opens the paywall',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const user = await server.createUser({ aiConsent: true });
    for (let index = 0; index < 5; index++)
      await user.callEndpoint(parseMealTask.endpoint, {
        body: { text: 'an apple', language: 'en' },
      });
    const page = await openApp({ user, path: getTabPath('photo'), contextOptions: CAMERA_GRANTED });
    await expect(page.getByTestId('ai-quota')).toContainText('0 of 5');
    await getButton(page, 'Take a photo').click();
    await getButton(page, 'Estimate the meal').click();
    await expect(getVisibleTestId(page, 'paywall')).toBeVisible();
    await getButton(page, 'Enter it myself').click();
    await expect(page.getByRole('tab', { name: 'Photo', selected: false })).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await page.getByRole('textbox', { name: /search/i }).fill('100 g banana');
    await getButton(page, /^Add 1 item/).click();
    await expect
      .poll(() => listSyncedEntries(server, user))
      .toMatchObject([{ photoMediaId: expect.any(String) }]);
  },
);

test('a denied camera offers gallery and text, and a failed model opens manual entry', async ({
  server,
  openApp,
}) => {
  server.context.aiModel = {
    runTask: () => Promise.reject(new ApiError(502, 'ai_invalid_reply', 'reply failed validation')),
  };
  const page = await openApp({
    user: await server.createUser(),
    path: getTabPath('photo'),
    contextOptions: CAMERA_DENIED,
  });
  const photoTab = page.getByRole('tab', { name: 'Photo' });
  await expect(getVisibleText(page, 'No access to the camera')).toBeVisible();
  await getButton(page, 'Describe the meal').click();
  await getField(page, 'What did you eat?').fill('no sauce');

  await photoTab.click();
  await expect(getVisibleText(page, 'No access to the camera')).toBeVisible();
  await chooseGalleryPhoto(getButton(page, 'Choose from gallery'), Buffer.from('not an image'));
  await expect(getVisibleText(page, 'This file is damaged')).toBeVisible();
  await chooseGalleryPhoto(getButton(page, 'Choose from gallery'));
  await getButton(page, 'Estimate the meal').click();
  await getButton(page, 'Don’t allow').click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  await getButton(page, 'Estimate the meal').click();
  await expect(photoTab).toHaveAttribute('aria-selected', 'false');
  await expect(getVisibleText(page, 'didn’t give a usable answer')).toBeVisible();
  await expect(page.getByRole('textbox', { name: /search/i })).toHaveValue('no sauce');
  await expect(getVisibleText(page, 'Photo attached')).toBeVisible();
  await photoTab.click();
  await expect(page.getByTestId('ai-quota')).toContainText('5 of 5');
});

test('without a model, a photo stays on a described meal and uploads after a restart', async ({
  server,
  openApp,
}) => {
  server.context.aiModel = null;
  const user = await server.createUser();
  const page = await openApp({ user, path: getTabPath('photo'), contextOptions: CAMERA_GRANTED });
  await page.route(`${server.url}/media`, (route) =>
    route.fulfill({ status: 503, headers: { 'access-control-allow-origin': '*' } }),
  );
  await expect(getVisibleText(page, 'this server doesn’t have one')).toBeVisible();
  await chooseGalleryPhoto(getButton(page, 'Choose from gallery'), await createSamplePhoto(1600));
  await getButton(page, 'Describe the meal').click();
  await expect(page.getByTestId('ai-quota')).toContainText('5 of 5');
  await getField(page, 'What did you eat?').fill('a banana');
  await getButton(page, 'Estimate the meal').click();
  await Promise.all([
    page.waitForResponse(`${server.url}/media`),
    getButton(page, /^Log 1 food/).click(),
  ]);
  await expect.poll(() => listSyncedEntries(server, user)).toHaveLength(1);
  const [entry] = await listSyncedEntries(server, user);
  const getMedia = () =>
    user.callEndpoint(getMediaEndpoint, { params: { id: entry!.photoMediaId! } });

  await page.goto('about:blank');
  await page.unrouteAll();
  await expect(getMedia()).rejects.toMatchObject({ status: 404 });
  await page.goto('/');
  await expect(getMedia).toPass();

  const secondDevice = await openApp({ user, path: `/entry/${entry!.id}` });
  await expect(secondDevice.getByTestId('media-image').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1280,
  );
});
