import { getButton, getField } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';
import { FAKE_CAMERA_OPTIONS, getTabPath, installSpeechRecognizer } from './captureSupport';

const TRANSCRIPTS = {
  en: '2 eggs, toast with butter, a latte and zorblax',
  ru: 'тарелка борща со сметаной, два куска хлеба и зорблакс',
};

test.use(FAKE_CAMERA_OPTIONS);

defineScreenTour('capture', async ({ server, openApp, language, t, auditScreen }) => {
  const page = await openApp({
    user: await server.createUser({ profile: { language } }),
    path: getTabPath('text'),
    contextOptions: { permissions: ['camera', 'microphone'] },
    preparePage: (newPage) =>
      installSpeechRecognizer(newPage, [{ transcript: TRANSCRIPTS[language] }]),
  });
  const pressButton = (key: string) => getButton(page, t(key)).click();
  const selectTab = (tab: string) =>
    page.getByRole('tab', { name: t(`capture:tabs.${tab}`) }).click();
  const items = page.getByTestId('review-item');

  await page.getByTestId('ai-quota').waitFor();
  await auditScreen(page, 'text');

  await selectTab('photo');
  await expect(getButton(page, t('media:takePhoto'))).toBeEnabled();
  await auditScreen(page, 'camera');
  await pressButton('media:takePhoto');
  await getField(page, t('capture:photo.note')).waitFor();
  await auditScreen(page, 'photo');
  await pressButton('capture:estimate');
  await page.getByTestId('dialog').waitFor();
  await auditScreen(page, 'consent');
  await pressButton('ai:consent.allow');
  await items.nth(1).getByRole('button').last().click();
  await auditScreen(page, 'photo-review');
  await pressButton('capture:review.changePhoto');
  await pressButton('capture:photo.retake');

  await selectTab('voice');
  await auditScreen(page, 'voice');
  await pressButton('capture:voice.start');
  await getField(page, t('capture:voice.transcript')).waitFor();
  await auditScreen(page, 'listening');
  await pressButton('capture:voice.stop');
  await pressButton('capture:estimate');
  await items.first().waitFor();
  await auditScreen(page, 'review');
  await items.first().getByRole('button').first().click();
  await getButton(page, t('actions.close')).click({ trial: true });
  await auditScreen(page, 'review-item');
  await pressButton('actions.close');

  await page.context().clearPermissions();
  await page.context().grantPermissions(['microphone']);
  await selectTab('photo');
  await getButton(page, t('capture:photo.describe')).waitFor();
  await auditScreen(page, 'camera-denied');
});
