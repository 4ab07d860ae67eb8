import { searchFoodsEndpoint } from '@tarelka/core/food/products/endpoints';
import { expect, test } from 'vitest';
import {
  createRow,
  formatTable,
  getProduct,
  importFile,
  registerImportHooks,
  server,
  user,
  type Row,
} from '../import/test/importFixtures';
import { refreshSearchIndex } from './vocabulary';

registerImportHooks();

async function importRows(rows: Row[]) {
  await importFile(formatTable(rows.map((fields, index) => createRow(index, fields))));
  await refreshSearchIndex(server.context.database);
}

async function searchProducts(query: string, region?: string) {
  const { items } = await user.callEndpoint(searchFoodsEndpoint, {
    query: { q: query, scope: 'products', region },
  });
  return items;
}

test('the packages of a product are one row, and an outlier among them is distrusted', async () => {
  const spread = { product_name: 'Nutella', brands: 'Ferrero', 'energy-kcal_100g': 539 };
  await importRows([
    { ...spread, 'energy-kcal_100g': 80, unique_scans_n: 500 },
    { ...spread, quantity: '750 g', allergens: 'en:milk,en:nuts' },
    { ...spread, quantity: '750 g' },
    spread,
    { ...spread, product_name: 'NUTELLA 400g', brands: '', quantity: '400 g' },
    { ...spread, brands: 'Ferrero U.S.A., Inc.', quantity: '25 g' },
    { ...spread, product_name: 'Nutella biscuits' },
  ]);
  expect(await searchProducts('nutella')).toMatchObject([
    {
      per100g: { kcal: 539 },
      units: [{ grams: 25 }, { grams: 400 }, { grams: 750 }],
      allergens: ['treeNuts', 'milk'],
    },
    { name: 'Nutella biscuits' },
  ]);
  expect([(await getProduct(0)).warning, (await getProduct(1)).warning]).toEqual([
    'outlier',
    undefined,
  ]);
});

test('brands and fat contents stay separate products', async () => {
  await importRows([
    { product_name: 'Молоко 2,5%', brands: 'Полянка' },
    { product_name: 'Молоко 5,2%', brands: 'Полянка' },
    { product_name: 'Молоко 2,5%', brands: 'Родничок' },
  ]);
  expect(await searchProducts('молоко')).toHaveLength(3);
});

test('finds the named product despite a typo, a missing space or another alphabet', async () => {
  await importRows([
    { product_name: 'Cool Ranch', brands: 'Doritos' },
    { product_name: 'Nutella' },
    { product_name: 'Ketchup', brands: 'Heinz' },
    { product_name: 'Mac & Cheese' },
    { product_name: 'KitKat' },
    { product_name: 'Cheezies' },
    { product_name: 'Cheez-Its' },
    { product_name: 'Cheez-Its White Cheddar' },
    { product_name: 'Spaghetti', brands: 'Makfa' },
    { product_name: 'Кефир', brands: 'Простоквашино' },
    { product_name: 'Jif 16 Ounce Creamy Peanut Butter Each' },
    { product_name: 'Jif Peanut Butter Popcorn', brands: 'Snack Pop' },
  ]);
  const expectedNames = {
    'dorritos cool ranch': 'Cool Ranch',
    'doritos cool rnach': 'Cool Ranch',
    нутелла: 'Nutella',
    'a jar of nutella': 'Nutella',
    'кетчуп хайнц': 'Ketchup',
    'mac n cheese': 'Mac & Cheese',
    'kit kat': 'KitKat',
    cheezits: 'Cheez-Its',
    'макфа спагетти': 'Spaghetti',
    'prostokvashino kefir': 'Кефир',
    'nutella 400g': 'Nutella',
    'jif peanut butter': 'Jif 16 Ounce Creamy Peanut Butter Each',
    'jif peanutbutter': 'Jif 16 Ounce Creamy Peanut Butter Each',
  };
  for (const [query, name] of Object.entries(expectedNames))
    expect.soft((await searchProducts(query))[0]?.name, query).toBe(name);
});

test("prefers the user's region, by the countries of sale or else by the barcode", async () => {
  await importRows([
    { product_name: 'Muesli', brands: 'Alpha', countries_tags: 'en:united-kingdom,en:germany' },
    { product_name: 'Muesli', brands: 'Beta', countries_tags: 'en:united-states' },
    { product_name: 'Muesli', brands: 'Gamma', code: '4600000000008' },
  ]);
  const brands = [];
  for (const region of ['GB', 'DE', undefined, 'RU'])
    brands.push((await searchProducts('muesli', region))[0]?.brand);
  expect(brands).toEqual(['Alpha', 'Alpha', 'Beta', 'Gamma']);
});
