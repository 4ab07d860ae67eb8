import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  countRejections,
  createBarcode,
  createRow,
  formatTable,
  getProduct,
  importFile,
  registerImportHooks,
  type Row,
} from './test/importFixtures';

registerImportHooks();

test('converts kilojoules, entities and volumes, and keeps unknown nutrients null', async () => {
  await importFile(
    formatTable([
      createRow(1, {
        product_name: 'Bar &quot;Utro&quot;',
        brands: 'Ember, Holding',
        'energy-kcal_100g': '',
        energy_100g: 1500,
        fat_100g: 0,
        serving_size: '1 bar (40 g)',
        quantity: '3 x 40 g',
        product_quantity: 120,
      }),
      createRow(2, {
        product_name: '"Unclosed quote',
        'energy-kcal_100g': 42,
        serving_size: '33 cl',
        quantity: '1,5 L',
      }),
    ]),
  );
  expect(await getProduct(1)).toMatchObject({
    name: 'Bar "Utro"',
    brand: 'Ember',
    dataset: 'openFoodFacts',
    per100g: { kcal: 358.5, fat: 0, protein: null, carbs: null, sugar: null, fiber: null },
    units: [
      { key: 'serving', grams: 40 },
      { key: 'package', grams: 120 },
    ],
  });
  expect(await getProduct(2)).toMatchObject({
    defaultAmount: { quantity: 330, unit: { key: 'ml', grams: 1 } },
    units: [{ grams: 330 }, { grams: 1500 }],
  });
});

test('adds fiber to carbohydrate only where the label leaves it out', async () => {
  const labels: Row[] = [
    { countries_tags: 'en:france' },
    { countries_tags: 'en:canada,en:united-states' },
    { countries: 'United States' },
    { countries_tags: 'en:france', 'carbohydrates-total_100g': 64 },
    { countries_tags: 'en:france', fat_100g: 25, proteins_100g: 12 },
  ];
  await importFile(
    formatTable(
      labels.map((label, index) =>
        createRow(index, { carbohydrates_100g: 60, fiber_100g: 10, ...label }),
      ),
    ),
  );
  const imported = await Promise.all(labels.map((_, index) => getProduct(index)));
  expect(imported.map(({ per100g }) => per100g.carbs)).toEqual([70, 60, 60, 64, 60]);
});

test('reads each JSONL nutrient layout', async () => {
  const createNutrition = (per: string, preparation = 'as_sold') => ({
    aggregated_set: {
      per,
      preparation,
      nutrients: { 'energy-kcal': { value: 120 }, fiber: { value: 3, source: 'estimate' } },
    },
  });
  const lines = [
    { nutriments: { 'energy-kcal_100g': '250', proteins_100g: 1e-5 }, product_name_ru: 'Сырок' },
    { nutriments: { 'energy-kcal_serving': 120 }, serving_size: '30g' },
    { nutriments: {}, nutrition: createNutrition('100ml') },
    { nutrition: createNutrition('serving'), serving_size: '60 g' },
    { nutrition: createNutrition('serving') },
    { nutrition: createNutrition('100g', 'prepared') },
  ].map((fields, index) =>
    JSON.stringify({ code: createBarcode(index), product_name: 'Curd\0bar', ...fields }),
  );

  const report = await importFile(gzipSync([...lines, '', '{"code":', 'null'].join('\n')));

  expect(countRejections(report)).toEqual({ 'missing energy': 2, 'malformed row': 2 });
  expect(await Promise.all([0, 1, 2, 3].map(getProduct))).toMatchObject([
    { per100g: { kcal: 250, protein: 0 }, displayName: { en: 'Curd bar', ru: 'Сырок' } },
    { per100g: { kcal: 400 } },
    { per100g: { kcal: 120, fiber: null }, densityGPerMl: 1 },
    { per100g: { kcal: 200 } },
  ]);
});

test('reads a file saved by a spreadsheet', async () => {
  await importFile(
    `\uFEFFMy products\r\n\r\nCode;product_name;energy-kcal_100g\r\n;;\r\n${createBarcode(1)};"Кефир; 1%";40,5\r\n`,
  );
  expect(await getProduct(1)).toMatchObject({ name: 'Кефир; 1%', per100g: { kcal: 40.5 } });
});

test('reports rejected rows by reason and imports the rest', async () => {
  const faults: Row[] = [
    { code: '2000000000016' },
    { code: '2E+12' },
    { product_name: ' ' },
    { product_name: 'K\uFFFDse' },
    { 'energy-kcal_100g': '' },
    { 'energy-kcal_100g': 903 },
    { fat_100g: '1,500' },
    { fat_100g: -1 },
    { 'energy-kcal_100g': 2, fat_100g: 80 },
  ];
  const report = await importFile(
    `${formatTable([...faults.map((fault, index) => createRow(index, fault)), createRow(99)])}\nshort\trow`,
  );
  expect(report).toMatchObject({ rowCount: 11, insertedCount: 1 });
  expect(countRejections(report)).toEqual({
    'invalid barcode': 2,
    'missing name': 1,
    'text is not UTF-8': 1,
    'missing energy': 1,
    'energy out of range': 1,
    'nutrient is not a number': 1,
    'nutrient out of range': 1,
    'energy contradicts macronutrients': 1,
    'malformed row': 1,
  });
});

test('a repeated import changes nothing, and an older export never replaces a newer one', async () => {
  const rows = Array.from({ length: 2500 }, (_, index) =>
    createRow(index, { last_modified_t: 200 }),
  );
  expect(await importFile(formatTable(rows))).toMatchObject({ insertedCount: 2500 });
  expect(await importFile(formatTable(rows))).toMatchObject({
    insertedCount: 0,
    updatedCount: 0,
    unchangedCount: 2500,
  });

  const report = await importFile(
    formatTable([
      createRow(1, { last_modified_t: 100, 'energy-kcal_100g': 1 }),
      createRow(2, { last_modified_t: 400, 'energy-kcal_100g': 4 }),
      createRow(2, { last_modified_t: 300, 'energy-kcal_100g': 3 }),
    ]),
  );
  expect(report).toMatchObject({ updatedCount: 1, unchangedCount: 2 });
  expect(await Promise.all([1, 2].map(getProduct))).toMatchObject([
    { per100g: { kcal: 350 } },
    { per100g: { kcal: 4 } },
  ]);
});

test.each([
  ['an empty file', '', /no header with the columns code/],
  ['UTF-16 text', Buffer.from(formatTable([createRow(1)]), 'utf16le'), /Expected UTF-8/],
  [
    'a truncated archive',
    gzipSync(formatTable([createRow(1)])).subarray(0, 40),
    /unexpected end of file/,
  ],
  ['an unclosed quote', 'code,product_name\n1,"open', /Quote Not Closed/],
  ['a file without line breaks', gzipSync('x'.repeat(9_000_000)), /line of more than/],
])('names the cause for %s', async (_name, content, message) => {
  await expect(importFile(content)).rejects.toThrow(message);
});
