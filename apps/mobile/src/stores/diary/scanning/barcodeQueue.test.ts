import { createFoodDraft, type DiarySection } from '@tarelka/core/diary/entries/entry';
import { normalizeBarcode } from '@tarelka/core/food/barcode/barcode';
import { createGramAmount } from '@tarelka/core/food/foods/amount';
import { buildNutrients } from '@tarelka/core/food/nutrition/nutrients';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import {
  createSampleProduct,
  SAMPLE_PRODUCTS,
  seedProducts,
} from '@tarelka/dev-server/seed/seedProducts';
import { startTestServer, type TestServer } from '@tarelka/dev-server/testServer';
import { saveProducts } from '@tarelka/server/modules/food/products/repository';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestSession } from '../../../../test/startTestSession';
import { listEntries } from '../../../repositories/diary/entries/diaryRepository';
import { listPendingBarcodes } from '../../../repositories/diary/scanning/pendingBarcodeRepository';
import { resolvePendingBarcode } from '../../../services/diary/scanning/resolvePendingBarcode';
import { fetchProduct } from '../../../services/food/products/productApi';
import { setFoodFavorite } from '../../food/foods/userFoodStore';
import { useToastStore } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { countUnsyncedItems } from '../../shell/settings/unsyncedItems';
import { logEntries } from '../entries/diaryStore';
import { BARCODES_JOB, startBarcodeQueue } from './barcodeQueue';
import { saveLabel } from './labelStore';
import {
  editPendingBarcode,
  queueScan,
  type PendingBarcode,
  removePendingBarcode,
} from './pendingBarcodeStore';
import { PRODUCT_PREFETCH_JOB, startProductPrefetch } from './productPrefetch';
import { readLabelPhoto } from './readLabelPhoto';
import { submitBarcode } from './scanActions';

const SECTION: DiarySection = { date: '2026-05-02', meal: 'dinner' };
const UNKNOWN_BARCODE = '2999999999991';
const { granola, lemonade, yogurt } = SAMPLE_PRODUCTS;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  await seedProducts(server.context.database);
});
afterAll(() => server.close());
beforeEach(async () => {
  const { session, stopSession } = await startTestSession(server, await server.createUser());
  const stopQueue = startBarcodeQueue(session);
  return () => {
    stopQueue();
    return stopSession();
  };
});

function setOnline(isOnline: boolean) {
  getSession().api.http.defaults.baseURL = isOnline ? server.url : 'offline://server';
}

const readEntries = () => listEntries(getSession().records, SECTION.date);
const readPendingBarcodes = () => listPendingBarcodes(getSession().records.database);

async function scanOffline(barcode: string, section = SECTION) {
  setOnline(false);
  const result = await submitBarcode(barcode, section);
  if (result.status !== 'queued') throw new Error(`expected status queued, got ${result.status}`);
  return result.pending;
}

function runQueueOnline() {
  setOnline(true);
  return getSession().jobs.runJob(BARCODES_JOB);
}

function enterLabel(barcode: string, kcal: number, pending: PendingBarcode | null = null) {
  const per100g = buildNutrients((key) => (key === 'kcal' ? kcal : null));
  const nutrition = {
    per100g,
    units: [],
    defaultAmount: createGramAmount(100),
    densityGPerMl: null,
  };
  const name = createUntranslatedText('From the label');
  return saveLabel(
    { record: null, pending },
    { name, barcode, nutrition, photoMediaId: null },
    null,
  );
}

test('the latest correction wins over the server product for both forms of its barcode', async () => {
  await saveProducts(server.context.database, [
    createSampleProduct({ barcode: '036000291452', name: 'Sample', kcal: 100 }),
  ]);
  expect(await submitBarcode('036000291452', SECTION)).toMatchObject({
    product: { per100g: { kcal: 100 } },
  });
  await enterLabel('036000291452', 200);
  await enterLabel('0036000291452', 250);
  for (const code of ['036000291452', '0036000291452'])
    expect(await submitBarcode(normalizeBarcode(code)!, SECTION)).toMatchObject({
      product: { source: 'user', per100g: { kcal: 250 } },
    });
});

test('a product that was scanned, logged or marked as a favorite is found offline', async () => {
  await submitBarcode(granola.barcode, SECTION);
  await setFoodFavorite((await fetchProduct(getSession().api, yogurt.barcode))!, true);
  await logEntries([
    { ...createFoodDraft((await fetchProduct(getSession().api, lemonade.barcode))!), ...SECTION },
  ]);
  setOnline(false);
  for (const { barcode, kcal } of [granola, lemonade, yogurt])
    expect(await submitBarcode(barcode, SECTION)).toMatchObject({
      status: 'found',
      product: { per100g: { kcal } },
    });
});

test('the allergens of a product that was logged without a scan are known offline', async () => {
  const session = getSession();
  const stopPrefetch = startProductPrefetch(session);
  const product = (await fetchProduct(session.api, granola.barcode))!;
  await logEntries([{ ...createFoodDraft(product), ...SECTION }]);
  await session.jobs.runJob(PRODUCT_PREFETCH_JOB);
  stopPrefetch();
  setOnline(false);
  expect(await submitBarcode(granola.barcode, SECTION)).toMatchObject({
    product: { allergens: granola.allergens },
  });
});

test('each queued scan is logged once, in its date and meal, despite repeated runs', async () => {
  await scanOffline(lemonade.barcode);
  const pending = await scanOffline(lemonade.barcode);
  await expect(getSession().jobs.runJob(BARCODES_JOB)).rejects.toMatchObject({ code: 'offline' });
  expect(await readPendingBarcodes()).toHaveLength(2);
  expect(await countUnsyncedItems()).toBe(2);

  await Promise.all([
    runQueueOnline(),
    resolvePendingBarcode(getSession(), pending, readLabelPhoto),
    runQueueOnline(),
  ]);

  expect(await readPendingBarcodes()).toEqual([]);
  expect(await readEntries()).toMatchObject(
    Array(2).fill({
      ...SECTION,
      inputMethod: 'barcode',
      content: {
        nutrients: { kcal: 138.6 },
        portion: { amount: { quantity: 330, unit: { key: 'ml' } } },
      },
    }),
  );
});

test('a quantity and meal apply whether they are saved before or after the barcode resolves', async () => {
  const { id } = await scanOffline(granola.barcode);
  await editPendingBarcode(id, { ...SECTION, meal: 'lunch' }, 150);
  await runQueueOnline();
  expect(await readEntries()).toMatchObject([
    { meal: 'lunch', content: { nutrients: { kcal: 660 } } },
  ]);
  await editPendingBarcode(id, SECTION, 50);
  expect(await readEntries()).toMatchObject([
    { meal: 'dinner', content: { nutrients: { kcal: 220 } } },
  ]);
});

test('one label resolves an unknown barcode in every meal, each with its own amount', async () => {
  await editPendingBarcode((await scanOffline(UNKNOWN_BARCODE)).id, SECTION, 40);
  await editPendingBarcode(
    (await scanOffline(UNKNOWN_BARCODE)).id,
    { ...SECTION, meal: 'lunch' },
    70,
  );
  await runQueueOnline();
  const scans = await readPendingBarcodes();
  expect(scans).toMatchObject([{ status: 'notFound' }, { status: 'notFound' }]);

  await enterLabel(UNKNOWN_BARCODE, 100, scans[0]);

  await expect.poll(readPendingBarcodes).toEqual([]);
  const entries = await readEntries();
  expect(entries.map(({ meal, content }) => `${meal} ${content.nutrients.kcal}`).sort()).toEqual([
    'dinner 40',
    'lunch 70',
  ]);
});

test('a label saved after its scan has resolved replaces that entry', async () => {
  const pending = await scanOffline(granola.barcode);
  await runQueueOnline();
  await enterLabel(granola.barcode, 90, pending);
  expect(await readEntries()).toMatchObject([{ content: { nutrients: { kcal: 90 } } }]);
});

test('a queued photo that cannot be read waits for the user with its amount and offer', async () => {
  const scan = {
    barcode: granola.barcode,
    photoMediaId: crypto.randomUUID(),
    quantity: 40,
    isOffered: true,
  };
  await queueScan(SECTION, scan);
  await runQueueOnline();
  expect(await readPendingBarcodes()).toMatchObject([
    { ...scan, status: 'notFound', reading: null },
  ]);
  expect(await readEntries()).toEqual([]);
});

test('a removed barcode is not logged unless the removal is undone', async () => {
  await removePendingBarcode((await scanOffline(granola.barcode)).id);
  await runQueueOnline();
  expect(await readEntries()).toEqual([]);
  await useToastStore.getState().toast!.onUndo!();
  await expect.poll(readEntries).toHaveLength(1);
});
