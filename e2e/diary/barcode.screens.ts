import { renderPhoto } from '@tarelka/dev-fakes/labels/renderPhoto';
import { LABEL_LAYOUTS, SAMPLE_FOOD } from '@tarelka/dev-fakes/labels/sampleLabels';
import { SAMPLE_PRODUCTS } from '@tarelka/dev-server/seed/seedProducts';
import { saveProducts } from '@tarelka/server/modules/food/products/repository';
import { getButton, getField, getVisibleTestId, getVisibleText } from '../support/actions';
import { test } from '../support/fixtures';
import { defineScreenTour } from '../support/screenAudit';
import { chooseGalleryPhoto } from './captureSupport';
import { CAMERA_GRANTED, createCameraLaunchOptions } from './fakeCamera';

/** Has a wrong check digit, so the scanner stays open. */
const UNREADABLE_BARCODE = '2000000000016';
const UNKNOWN_BARCODE = '2999999999991';
const { granola, crispbread, lemonade } = SAMPLE_PRODUCTS;

test.use({ launchOptions: createCameraLaunchOptions(UNREADABLE_BARCODE) });

defineScreenTour('barcode', async ({ server, openApp, t, auditScreen }) => {
  await saveProducts(server.context.database, [
    { ...granola, dataset: 'openFoodFacts' },
    crispbread,
  ]);
  const user = await server.createUser();
  const page = await openApp({ user, path: '/diary', contextOptions: CAMERA_GRANTED });
  const scanAgainButton = getButton(page, t('barcode:scanAgain'));

  async function auditResult(code: string, name: string | null) {
    await getField(page, t('barcode:code.label')).fill(code);
    await getButton(page, t('barcode:code.submit')).click();
    await scanAgainButton.waitFor();
    if (name) await auditScreen(page, name);
    await scanAgainButton.click();
  }

  await getButton(page, t('diary:addTo.breakfast')).click();
  await page.getByRole('tab', { name: t('capture:tabs.barcode') }).click();
  await page.waitForFunction(() => document.querySelector('video')?.videoWidth);
  await auditScreen(page, 'scanner');
  await auditResult(granola.barcode, 'product');
  await auditResult(crispbread.barcode, 'product-long-name');
  await auditResult(UNKNOWN_BARCODE, 'not-found');

  await page.context().setOffline(true);
  await auditResult(lemonade.barcode, 'queued');
  await auditResult(UNKNOWN_BARCODE, null);
  await getButton(page, t('actions.back')).click();
  await page.route(`**/foods/barcode/${lemonade.barcode}`, (route) => route.abort());
  await page.context().setOffline(false);
  await getVisibleTestId(page, 'pending-barcode')
    .getByText(t('barcode:pending.notFound'))
    .waitFor();
  await auditScreen(page, 'pending-rows');

  const deniedPage = await openApp({ user, path: '/add-food?tab=barcode' });
  await getVisibleText(deniedPage, t('barcode:scanner.deniedTitle')).waitFor();
  await getField(deniedPage, t('barcode:code.label')).fill(UNREADABLE_BARCODE);
  await getButton(deniedPage, t('barcode:code.submit')).click();
  await auditScreen(deniedPage, 'camera-denied');
});

defineScreenTour('label', async ({ server, openApp, t, auditScreen }) => {
  const path = `/custom-food?barcode=${UNKNOWN_BARCODE}`;
  const page = await openApp({
    user: await server.createUser(),
    path,
    contextOptions: CAMERA_GRANTED,
  });
  const { blocks } = LABEL_LAYOUTS.russianTable(SAMPLE_FOOD);
  const blocksByStatus = {
    unreadable: blocks.slice(0, 1),
    doubtful: blocks.map((block) => ({ ...block, text: block.text.replace('8,4', '84') })),
    read: LABEL_LAYOUTS.american(SAMPLE_FOOD).blocks,
    queued: blocks,
  };
  await getButton(page, t('barcode:label.scan')).click();
  for (const status of ['unreadable', 'doubtful', 'read', 'queued'] as const) {
    await page.context().setOffline(status === 'queued');
    const photo = await renderPhoto(blocksByStatus[status], { rotationDegrees: 3 });
    await chooseGalleryPhoto(getButton(page, t('media:chooseFromGallery')), photo);
    await getVisibleText(page, t(`barcode:label.${status}`)).waitFor({ timeout: 40_000 });
    await auditScreen(page, status);
    await getButton(page, t('barcode:label.retake')).click();
  }
});
