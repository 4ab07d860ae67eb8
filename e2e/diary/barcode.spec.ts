import type { Page } from '@playwright/test';
import { renderPhoto } from '@tarelka/dev-fakes/labels/renderPhoto';
import { LABEL_LAYOUTS, SAMPLE_FOOD } from '@tarelka/dev-fakes/labels/sampleLabels';
import {
  createSampleProduct,
  SAMPLE_PRODUCTS,
  seedProducts,
} from '@tarelka/dev-server/seed/seedProducts';
import { saveProducts } from '@tarelka/server/modules/food/products/repository';
import {
  countActions,
  getButton,
  getField,
  getVisibleTestId,
  getVisibleText,
  openTab,
} from '../support/actions';
import { getEntryRow, listServerValues } from '../support/diaryActions';
import { expect, test } from '../support/fixtures';
import { chooseGalleryPhoto } from './captureSupport';
import { CAMERA_GRANTED, createCameraLaunchOptions } from './fakeCamera';

const { granola, lemonade } = SAMPLE_PRODUCTS;
const UNKNOWN_BARCODE = '2999999999991';

test.use({ launchOptions: createCameraLaunchOptions(granola.barcode) });
test.beforeAll(({ server }) => seedProducts(server.context.database));

async function typeBarcode(page: Page, code: string) {
  await getField(page, 'Barcode number').fill(code);
  await getButton(page, 'Find').click();
}

test(
  'a scanned product saved as 150 g in three actions has 1.5 times its kcal per 100 g',
  { tag: '@acceptance' },
  async ({ server, openApp }) => {
    const page = await openApp({ user: await server.createUser(), contextOptions: CAMERA_GRANTED });

    const actionCount = await countActions(page, async () => {
      await getButton(page, 'Scan').click();
      await expect(getField(page, 'Amount')).toBeFocused();
      await expect(getField(page, 'Amount')).toHaveJSProperty('selectionStart', 0);
      await page.keyboard.insertText('150');
      await getButton(page, /^Add to /).click();
    });
    expect(actionCount).toBe(3);

    await openTab(page, 'Diary');
    await expect(getEntryRow(page, 'Honey granola')).toContainText('150 g');
    await expect(getEntryRow(page, 'Honey granola')).toContainText(`${granola.kcal * 1.5} kcal`);

    await test.step('the product then scans offline', async () => {
      await page.context().setOffline(true);
      await openTab(page, 'Home');
      await getButton(page, 'Scan').click();
      await expect(page.getByRole('heading', { name: 'Honey granola' })).toBeVisible();
    });
  },
);

test('without the camera, products are found by typed code or search, and label figures are remembered', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.createUser() });
  await getButton(page, 'Scan').click();
  await expect(page.getByRole('heading', { name: 'No camera access' })).toBeVisible();
  await typeBarcode(page, '2999999999992');
  await expect(getVisibleText(page, 'One of the digits doesn’t match')).toBeVisible();

  await typeBarcode(page, '2 999999 999991');
  await getButton(page, 'Enter from the label').click();
  await getField(page, 'Name').fill('Market cheese');
  await getField(page, 'Energy').fill('320');
  await getButton(page, /^Add to /).click();
  await expect(getVisibleTestId(page, 'eaten-kcal')).toHaveText('320');

  await getButton(page, 'Scan').click();
  await typeBarcode(page, UNKNOWN_BARCODE);
  await expect(page.getByRole('heading', { name: 'Market cheese' })).toBeVisible();

  await test.step('correcting the user’s own product logs the typed amount', async () => {
    await getField(page, 'Amount').fill('50');
    await getButton(page, 'Correct the figures').click();
    await getField(page, 'Energy').fill('300');
    await getButton(page, /^Add to /).click();
    await expect(getVisibleTestId(page, 'eaten-kcal')).toHaveText('470');
  });

  await test.step('a correction starts from the known figures and wins over them', async () => {
    await getButton(page, 'Scan').click();
    await typeBarcode(page, lemonade.barcode);
    await getButton(page, 'Correct the figures').click();
    await expect(getField(page, 'Energy')).toHaveValue('42');
    await getField(page, 'Energy').fill('45');
    await getButton(page, /^Add to /).click();

    await getButton(page, 'Scan').click();
    await typeBarcode(page, lemonade.barcode);
    await expect(getVisibleText(page, '45 kcal per 100 ml · Your figures')).toBeVisible();
  });

  await test.step('online search lists imported products with their attribution', async () => {
    await saveProducts(server.context.database, [
      createSampleProduct({
        barcode: '2000000000053',
        name: 'Banana chips',
        brand: 'Ember',
        kcal: 520,
        dataset: 'openFoodFacts',
      }),
    ]);
    await getField(page, 'Search or type a meal').fill('banana');
    await expect(getVisibleText(page, 'Banana chips (Ember)')).toBeVisible();
    await expect(getVisibleText(page, 'Open Food Facts contributors')).toBeVisible();
  });
});

test('codes entered offline stay pending across a restart, then resolve in their meal', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp({ user, path: '/diary' });
  const pendingRows = getVisibleTestId(page, 'meal-dinner').getByTestId('pending-barcode');
  await getButton(page, 'Add to dinner').click();
  await page.getByRole('tab', { name: 'Barcode' }).click();
  await page.context().setOffline(true);

  await typeBarcode(page, UNKNOWN_BARCODE);
  await getButton(page, 'Scan another').click();
  await typeBarcode(page, lemonade.barcode);
  await getField(page, 'How much? (optional)').fill('500');
  await getButton(page, 'Done').click();
  await expect(pendingRows).toHaveCount(2);

  await page.route('**/foods/barcode/*', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(pendingRows).toContainText(['Pending', '500 g or ml']);

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(getEntryRow(page, 'Pear lemonade')).toContainText('500 ml');
  await expect(pendingRows).toContainText('Not found');
  await expect
    .poll(() => listServerValues(server, 'diaryEntries', user.id))
    .toMatchObject([
      { meal: 'dinner', inputMethod: 'barcode', content: { nutrients: { kcal: 210 } } },
    ]);

  await getButton(page, `Remove barcode ${UNKNOWN_BARCODE}`).click();
  await expect(pendingRows).toHaveCount(0);
});

test('an unknown product is logged from a photo of its label, which queues offline', async ({
  server,
  openApp,
}) => {
  const { blocks, expected } = LABEL_LAYOUTS.european(SAMPLE_FOOD);
  const photo = await renderPhoto(blocks);
  const user = await server.createUser();
  const page = await openApp({ user });
  const ocrTimeout = { timeout: 40_000 };
  await getButton(page, 'Scan').click();
  await typeBarcode(page, UNKNOWN_BARCODE);
  await chooseGalleryPhoto(getButton(page, /gallery/), photo);
  await expect(getField(page, 'Energy')).toHaveValue(String(expected.kcal), ocrTimeout);
  await getButton(page, /^Add to /).click();
  await expect(getVisibleTestId(page, 'eaten-kcal')).toHaveText('189');
  await expect
    .poll(() => listServerValues(server, 'customFoods', user.id))
    .toMatchObject([{ barcode: UNKNOWN_BARCODE, photoMediaId: expect.any(String) }]);

  await page.context().setOffline(true);
  await getButton(page, 'Scan').click();
  await typeBarcode(page, '2999999999984');
  await getField(page, 'How much? (optional)').fill('40');
  await getButton(page, 'Enter from the label').click();
  await getButton(page, 'Photograph the label').click();
  await chooseGalleryPhoto(getButton(page, /gallery/), photo);
  await getField(page, 'Name').fill('Muesli');
  await getButton(page, 'Done').click();
  await openTab(page, 'Diary');
  await page.context().setOffline(false);
  await getVisibleText(page, 'Label read. Tap to check').click(ocrTimeout);
  await expect(getField(page, 'Protein')).toHaveValue(String(expected.protein));
  await getButton(page, /^Add to /).click();
  await expect(getEntryRow(page, 'Muesli')).toContainText(/40\sg.*168\skcal/);
  await expect(getVisibleTestId(page, 'pending-barcode')).toHaveCount(0);
});
