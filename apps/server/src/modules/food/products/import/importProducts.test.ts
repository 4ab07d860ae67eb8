import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { getProductEndpoint, searchFoodsEndpoint } from '@tarelka/core/food/products/endpoints';
import { describe, expect, test } from 'vitest';
import { resolveServerPath } from '../../../../paths';
import {
  countRejections,
  createBarcode,
  createRow,
  directory,
  formatTable,
  importFile,
  importUsdaTables,
  registerImportHooks,
  server,
  user,
} from './test/importFixtures';

registerImportHooks();

describe('FoodData Central', () => {
  test('joins branded tables in any row order; the latest version wins, also over Open Food Facts', async () => {
    const barcode = '036000291452';
    const label = {
      gtin_upc: Number(barcode),
      brand_owner: 'Ember Inc.',
      serving_size: '2.4E+02',
      serving_size_unit: 'MLT',
    };
    const report = await importUsdaTables('branded', {
      food: [12, 11, 13].map((fdcId) => ({
        fdc_id: fdcId,
        data_type: 'branded_food',
        description: '"PEACH TEA, PEACH"',
      })),
      branded_food: [
        { fdc_id: 11, ...label },
        { fdc_id: 12, ...label },
        { fdc_id: 13, gtin_upc: createBarcode(1) },
      ],
      food_nutrient: [
        { fdc_id: 12, nutrient_id: 1005, amount: 9 },
        { fdc_id: 11, nutrient_id: 1008, amount: 50 },
        { fdc_id: 12, nutrient_id: 1008, amount: '' },
        { fdc_id: 12, nutrient_id: 1079, amount: 1 },
        { fdc_id: 12, nutrient_id: 2047, amount: 35 },
      ],
    });
    await importFile(
      formatTable([createRow(0, { code: `0${barcode}`, last_modified_t: 1_800_000_000 })]),
    );

    expect(countRejections(report)).toEqual({ 'missing energy': 1 });
    expect(
      await user.callEndpoint(getProductEndpoint, { params: { code: barcode } }),
    ).toMatchObject({
      dataset: 'usda',
      displayName: { en: 'Peach Tea (Ember Inc.)' },
      per100g: { kcal: 35, carbs: 9, fiber: 1, fat: null },
      defaultAmount: { quantity: 240, unit: { key: 'ml' } },
    });
  });

  test('reads FNDDS nutrient numbers and portions', async () => {
    await importUsdaTables('survey', {
      food: [{ fdc_id: 7, data_type: 'survey_fndds_food', description: '"Dumpling, steamed"' }],
      survey_fndds_food: [{ fdc_id: 7, food_code: 99000001 }],
      food_nutrient: [
        { fdc_id: 7, nutrient_id: 208, amount: 190 },
        { fdc_id: 7, nutrient_id: 203, amount: 8.25 },
      ],
      food_portion: [
        { fdc_id: 7, portion_description: '1 dumpling', gram_weight: 25 },
        { fdc_id: 7, portion_description: '1 cup', gram_weight: 0 },
        { fdc_id: 7, portion_description: 'Guideline amount in soup', gram_weight: 50 },
        { fdc_id: 7, portion_description: 'Quantity not specified', gram_weight: 75 },
      ],
    });
    const { items } = await user.callEndpoint(searchFoodsEndpoint, {
      query: { q: 'steamed dumplings', scope: 'products' },
    });
    expect(items).toMatchObject([
      {
        id: 'fndds:99000001',
        barcode: null,
        per100g: { kcal: 190, protein: 8.25 },
        units: [
          { key: 'serving', grams: 75 },
          { label: 'dumpling', grams: 25 },
        ],
      },
    ]);
  });

  test('names the missing table', async () => {
    await expect(importUsdaTables('incomplete', { food: [{ fdc_id: 1 }] })).rejects.toThrow(
      'has no food_nutrient.csv',
    );
  });
});

test('the command prints its summary and exits with status 1 for a missing path', async () => {
  const filePath = path.join(directory, 'products.csv');
  await writeFile(filePath, formatTable([createRow(1), createRow(2, { product_name: '' })]));
  const command = [
    '--import',
    'tsx',
    resolveServerPath('src/commands/importFoods.ts'),
    filePath,
    'absent.csv',
  ];
  await expect(
    promisify(execFile)(process.execPath, command, {
      env: server.environment as NodeJS.ProcessEnv,
    }),
  ).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/Added: 1\n[^]*Rejected: 1\n {2}missing name: 1/),
    stderr: expect.stringContaining('absent.csv does not exist'),
  });
});

test('a thousands period beside decimal commas stops the import', async () => {
  const rows = [createRow(0, { fat_100g: '12,5' }), createRow(1, { energy_100g: '1.250' })];
  await expect(importFile(formatTable(rows, ';'))).rejects.toThrow('"1.250" is ambiguous');
});
