import { appendCheckDigit } from '@tarelka/core/food/barcode/barcode';
import { getProductEndpoint, searchFoodsEndpoint } from '@tarelka/core/food/products/endpoints';
import {
  createSampleProduct,
  SAMPLE_PRODUCTS,
  seedProducts,
} from '@tarelka/dev-server/seed/seedProducts';
import { startTestServer, type TestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveProducts } from './repository';

let server: TestServer;
let user: TestUser;

const createBarcode = (index: number) => appendCheckDigit(String(210_000_000_000 + index));
const getProduct = (code: string) => user.callEndpoint(getProductEndpoint, { params: { code } });

async function searchProductNames(query: string) {
  const { items } = await user.callEndpoint(searchFoodsEndpoint, {
    query: { q: query, scope: 'products' },
  });
  return items.map((item) => item.name);
}

beforeAll(async () => {
  server = await startTestServer();
  user = await server.createUser();
  await seedProducts(server.context.database);
  await saveProducts(
    server.context.database,
    [
      ...Array.from({ length: 2500 }, (_, index) => ({
        name: `Wafer rolls with banana filling ${index}`,
      })),
      { name: 'Dried banana chips', scanCount: 12 },
      { name: 'Banana' },
      { name: 'Молоко' },
      { name: 'Свёкла варёная' },
      { name: 'UPC-A sample', barcode: '036000291452' },
      { name: 'UPC-E sample', barcode: '042100005264' },
    ].map((values, index) =>
      createSampleProduct({ barcode: createBarcode(index), kcal: 100, ...values }),
    ),
  );
});
afterAll(() => server.close());

test('a UPC-A code and its EAN-13 form are one product', async () => {
  const product = await getProduct('036000291452');
  expect(product).toMatchObject({ name: 'UPC-A sample', per100g: { kcal: 100 } });
  expect(await getProduct('0036000291452')).toEqual(product);
});

test('UPC-E 04252614 looks up 042100005264', async () => {
  expect(await getProduct('04252614')).toMatchObject({
    name: 'UPC-E sample',
    barcode: '042100005264',
  });
});

test.each([
  ['2999999999991', 404, 'product_not_found'],
  ['2999999999992', 404, 'barcode_check_digit'],
  ['granola', 400, 'barcode_length'],
])('answers code %s with %i %s', async (barcode, status, code) => {
  await expect(getProduct(barcode)).rejects.toMatchObject({ status, code });
});

test.each([
  ['молоко', 'Молоко'],
  ['МОЛОКА', 'Молоко'],
  ['вареной свеклы', 'Свёкла варёная'],
  ['polyanka gran', 'Honey granola'],
  ['гранола с медом', 'Honey granola'],
  ['blueberries yogurts', 'Blueberry yogurt 2.5%'],
  ["pear' & (lemonade:* | !\\", 'Pear lemonade'],
  [SAMPLE_PRODUCTS.lemonade.barcode, 'Pear lemonade'],
])('the query %j finds %j', async (query, name) => {
  expect(await searchProductNames(query)).toEqual([name]);
});

test.each(['%_', 'the', 'zzzqqq'])('the query %j finds nothing', async (query) => {
  expect(await searchProductNames(query)).toEqual([]);
});

test('the exact name and a popular product outrank thousands of other matches', async () => {
  const names = await searchProductNames('banana');
  expect(names.slice(0, 2)).toEqual(['Banana', 'Dried banana chips']);
  expect(names).toHaveLength(20);
});

test('the default scope lists catalog foods above products', async () => {
  const { items } = await user.callEndpoint(searchFoodsEndpoint, {
    query: { q: 'banana', language: 'ru', limit: 4 },
  });
  expect(items[0]?.name).toBe('Банан');
  expect(items.map((item) => item.source)).toEqual(['db', 'db', 'barcode', 'barcode']);
});
