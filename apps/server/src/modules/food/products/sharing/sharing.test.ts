import { appendCheckDigit } from '@tarelka/core/food/barcode/barcode';
import { getProductEndpoint, searchFoodsEndpoint } from '@tarelka/core/food/products/endpoints';
import {
  decideSubmissionEndpoint,
  getProductStatusEndpoint,
  listSubmissionsEndpoint,
  reportProductEndpoint,
} from '@tarelka/core/food/products/sharingEndpoints';
import { getMediaEndpoint } from '@tarelka/core/platform/media/endpoints';
import { deleteAccountEndpoint } from '@tarelka/core/userData/accountDeletion/endpoints';
import { uploadSamplePhoto } from '@tarelka/dev-server/sampleCommunity';
import { saveSampleLabel } from '@tarelka/dev-server/sampleLabels';
import { beforeEach, expect, test } from 'vitest';
import {
  createRow,
  formatTable,
  importFile,
  registerImportHooks,
  server,
  user,
} from '../import/test/importFixtures';

let author, moderator, barcode;
let testCount = 0;

registerImportHooks();
beforeEach(async () => {
  author = await server.createUser();
  moderator = await server.createUser({ role: 'moderator' });
  barcode = appendCheckDigit(String(952_000_000_100 + testCount++));
});

const scanProduct = (code = barcode) =>
  user.callEndpoint(getProductEndpoint, { params: { code } }).catch((error) => error.code);
const importProduct = (revision: number) =>
  importFile(formatTable([createRow(0, { code: barcode, last_modified_t: revision })]));

async function listQueue() {
  const { items } = await moderator.callEndpoint(listSubmissionsEndpoint, {});
  return items.filter((item) => item.barcode === barcode);
}

async function decideLatest(body: object) {
  await moderator.callEndpoint(decideSubmissionEndpoint, { params: (await listQueue())[0], body });
}

test("an offered label is unconfirmed until a second user's label agrees", async () => {
  await saveSampleLabel(author, barcode);
  await saveSampleLabel(author, barcode, { isOffered: false });
  await saveSampleLabel(moderator, barcode, { isOffered: false, kcal: 300 });
  expect(await scanProduct()).toMatchObject({ warning: 'unconfirmed', per100g: { kcal: 430 } });

  await saveSampleLabel(user, barcode, { isOffered: false, kcal: 433 });
  const product = await scanProduct();
  expect([product.per100g.kcal, product.warning]).toEqual([430, undefined]);
  expect(await listQueue()).toEqual([]);
});

test('only moderators see the photo, and nobody sees the author', async () => {
  const photoMediaId = await uploadSamplePhoto(server.context, author);
  await saveSampleLabel(author, barcode, { photoMediaId });
  const input = { params: { id: photoMediaId } };
  await expect(user.callEndpoint(getMediaEndpoint, input)).rejects.toMatchObject({ status: 404 });
  const photo = await moderator.callEndpoint(getMediaEndpoint, input);
  expect(await listQueue()).toMatchObject([{ photoMediaId }]);
  expect(JSON.stringify([photo, await listQueue(), await scanProduct()])).not.toContain(author.id);

  await decideLatest({ decision: 'accept' });
  await author.callEndpoint(deleteAccountEndpoint, {});
  const product = await scanProduct();
  expect([product.name, product.warning]).toEqual(['Oat biscuits', undefined]);
});

test.each(['200000000077', '22000000007', '40000000077', '2000007'].map(appendCheckDigit))(
  'the in-store code %s is never shared',
  async (code) => {
    await saveSampleLabel(author, code);
    expect(await scanProduct(code)).toBe('product_not_found');
  },
);

test('withdrawing the offer or deleting the account removes an unconfirmed product', async () => {
  const id = await saveSampleLabel(author, barcode);
  await saveSampleLabel(author, barcode, { id, isOffered: false });
  expect(await scanProduct()).toBe('product_not_found');
  await saveSampleLabel(author, barcode, { id, kcal: 440 });
  expect(await scanProduct()).toMatchObject({ per100g: { kcal: 440 } });
  await author.callEndpoint(deleteAccountEndpoint, {});
  expect(await scanProduct()).toBe('product_not_found');
});

test('a label that is edited into an unpublishable one is withdrawn', async () => {
  const id = await saveSampleLabel(author, barcode);
  await saveSampleLabel(author, barcode, { id, kcal: 5 });
  expect(await scanProduct()).toBe('product_not_found');
});

test('a rejected label is not published by offering it again', async () => {
  const id = await saveSampleLabel(author, barcode);
  await decideLatest({ decision: 'reject' });
  await saveSampleLabel(author, barcode, { id, isOffered: false });
  await saveSampleLabel(author, barcode, { id });
  expect(await scanProduct()).toBe('product_not_found');
});

test("a correction of a dataset's product needs a moderator and then outlasts imports", async () => {
  const getStatus = () => moderator.callEndpoint(getProductStatusEndpoint, {});
  expect(await getStatus()).toEqual({ hasImportedProducts: false });
  await importProduct(1);
  expect(await getStatus()).toEqual({ hasImportedProducts: true });
  await saveSampleLabel(author, barcode);
  await saveSampleLabel(user, barcode);
  expect(await scanProduct()).toMatchObject({ per100g: { kcal: 350 } });
  await decideLatest({ decision: 'accept' });
  await importProduct(2);
  expect(await scanProduct()).toMatchObject({ name: 'Product 0', per100g: { kcal: 430 } });
  expect(await listQueue()).toEqual([]);
});

test('a report lets a moderator correct or remove the product', async () => {
  const sendReport = (note: string) =>
    user.callEndpoint(reportProductEndpoint, { params: { code: barcode }, body: { note } });
  await importProduct(1);
  await sendReport('');
  await sendReport('The label says 120');
  expect(await listQueue()).toMatchObject([{ note: 'The label says 120', label: null }]);
  const per100g = { kcal: 120, protein: 3, carbs: 20, fat: 3, sugar: null, fiber: null };
  await decideLatest({ decision: 'correct', per100g });
  expect(await scanProduct()).toMatchObject({ per100g });

  await sendReport('Not a food');
  await decideLatest({ decision: 'remove' });
  await saveSampleLabel(author, barcode);
  expect(await listQueue()).toHaveLength(1);
  await importProduct(2);
  expect(await scanProduct()).toBe('product_not_found');
  const query = { q: 'product', scope: 'products' } as const;
  expect((await user.callEndpoint(searchFoodsEndpoint, { query })).items).toEqual([]);
});
