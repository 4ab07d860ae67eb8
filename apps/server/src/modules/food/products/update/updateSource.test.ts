import { execFile } from 'node:child_process';
import { mkdtemp, readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { listRestaurantsEndpoint } from '@tarelka/core/food/products/endpoints';
import { FoodMirror } from '@tarelka/dev-fakes/FoodMirror';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { resolveServerPath } from '../../../../paths';
import {
  createBarcode,
  createRow,
  directory,
  formatTable,
  getProduct,
  registerImportHooks,
  server,
  user,
  type Row,
} from '../import/test/importFixtures';
import { products } from '../tables';
import type { FoodSourceName } from './foodSources';
import { PublisherClient } from './publisherClient';
import { updateSource } from './updateSource';

const EXPORT_NAME = 'en.openfoodfacts.org.products.csv.gz';
const MENUSTAT_PATH = '/api/access/datafile/6191167';

let mirror: FoodMirror;
let mirrorUrl: string;
let downloadDirectory: string;

const runSql = (text: string) => server.context.database.$client.query(text);

registerImportHooks();
beforeEach(async () => {
  mirror = new FoodMirror();
  mirrorUrl = await mirror.start();
  downloadDirectory = await mkdtemp(path.join(directory, 'downloads-'));
  await runSql('delete from food_releases; delete from menu_items');
});
afterEach(() => mirror.close());

const getDaySeconds = (dayIndex: number) => 1_800_000_000 + dayIndex * 86_400;
const getKcal = async (index: number) => (await getProduct(index)).per100g.kcal;
const takeDownloadNames = () => mirror.downloads.splice(0).map(({ fileName }) => fileName);
const createRows = (rowCount: number, fields?: Row) =>
  Array.from({ length: rowCount }, (_, index) => createRow(index, fields));

function runUpdate(source: FoodSourceName) {
  return updateSource(source, {
    database: server.context.database,
    clock: server.clock,
    client: new PublisherClient('Tarelka/test', mirrorUrl),
    downloadDirectory,
    prefersJsonLines: false,
    isForced: false,
    onMessage: () => undefined,
    onProgress: () => undefined,
  });
}

function publishBranded(date: string, kcal: number) {
  return mirror.publishUsdaRelease(`FoodData_Central_branded_food_csv_${date}`, {
    food: 'fdc_id,data_type,description\n1,branded_food,Cracker',
    branded_food: `fdc_id,gtin_upc\n1,${createBarcode(1)}`,
    food_nutrient: `fdc_id,nutrient_id,amount\n1,1008,${kcal}`,
  });
}

function publishExport(dayIndex: number, rows: Row[]) {
  const file = {
    content: gzipSync(formatTable(rows)),
    modifiedTimeMs: getDaySeconds(dayIndex) * 1000,
    failureOffset: undefined as number | undefined,
  };
  mirror.files.set(`/data/${EXPORT_NAME}`, file);
  return file;
}

function publishDelta(dayIndex: number, kcal: number) {
  const name = `openfoodfacts_products_${getDaySeconds(dayIndex - 1)}_${getDaySeconds(dayIndex)}.json.gz`;
  const row = createRow(0, { 'energy-kcal_100g': kcal, last_modified_t: getDaySeconds(dayIndex) });
  mirror.files.set(`/data/delta/${name}`, { content: gzipSync(JSON.stringify(row)) });
  return name;
}

function publishMenu(itemCount: number) {
  const rows = Array.from({ length: itemCount }, (_, index) => `Diner,Dish ${index},300`);
  mirror.files.set(MENUSTAT_PATH, {
    content: Buffer.from(['Restaurant,Item_Name,Calories', ...rows].join('\n')),
  });
}

describe('USDA', () => {
  test('loads the newest ZIP once, then only a newer release', async () => {
    publishBranded('2026-04-30', 410);
    publishBranded('2025-10-30', 400);
    await runUpdate('usda-branded');
    await runUpdate('usda-branded');
    expect(takeDownloadNames()).toEqual(['FoodData_Central_branded_food_csv_2026-04-30.zip']);
    expect(await getKcal(1)).toBe(410);

    publishBranded('2026-10-29', 420);
    await runUpdate('usda-branded');
    expect(await getKcal(1)).toBe(420);
    expect(await readdir(path.join(downloadDirectory, 'usda-branded'))).toEqual([]);
  });

  test('a corrupted ZIP changes no row and is downloaded again', async () => {
    publishBranded('2026-04-30', 410);
    await runUpdate('usda-branded');
    const content = publishBranded('2026-10-29', 420);
    content.write('1008,920', content.indexOf('1008,420'));
    await expect(runUpdate('usda-branded')).rejects.toThrow('CRC-32 mismatch');
    expect(await getKcal(1)).toBe(410);

    publishBranded('2026-10-29', 420);
    await runUpdate('usda-branded');
    expect(await getKcal(1)).toBe(420);
  });
});

describe('Open Food Facts', () => {
  test('loads the export, then new deltas in order, and the export again after a gap', async () => {
    publishExport(10, createRows(2));
    publishDelta(9, 109);
    const overlappingDelta = publishDelta(10, 110);
    await runUpdate('open-food-facts');
    expect(takeDownloadNames()).toEqual([EXPORT_NAME, overlappingDelta]);

    publishExport(12, createRows(2));
    const newDeltas = [publishDelta(11, 111), publishDelta(12, 112)];
    await runUpdate('open-food-facts');
    expect(takeDownloadNames()).toEqual(newDeltas);
    expect(await getKcal(0)).toBe(112);

    mirror.files.clear();
    publishExport(40, createRows(2));
    const lateDelta = publishDelta(40, 140);
    await runUpdate('open-food-facts');
    expect(takeDownloadNames()).toEqual([EXPORT_NAME, lateDelta]);
  });

  test('resumes an interrupted download at its last byte', async () => {
    const file = publishExport(10, createRows(1000));
    file.failureOffset = 3000;
    await expect(runUpdate('open-food-facts')).rejects.toThrow('stopped at byte 3000');
    file.failureOffset = undefined;
    await runUpdate('open-food-facts');
    expect(mirror.downloads.at(-1)).toEqual({ fileName: EXPORT_NAME, offset: 3000 });
    expect(await server.context.database.$count(products)).toBe(1000);
  });

  test('resumes an interrupted import after its last batch, without a second download', async () => {
    publishExport(10, createRows(2100));
    await runSql(`alter table products add constraint outage check (name <> 'Product 2050')`);
    await expect(runUpdate('open-food-facts')).rejects.toThrow('outage');
    await runSql('alter table products drop constraint outage; delete from products');
    await runUpdate('open-food-facts');
    expect(takeDownloadNames()).toEqual([EXPORT_NAME]);
    expect(await server.context.database.$count(products)).toBe(100);
  });

  test.each([
    ['a truncated export', (content: Buffer) => content.subarray(0, -20), 'unexpected end of file'],
    ['an error page', () => Buffer.from('<html>Maintenance</html>'), 'is not a gzip file'],
  ])('%s changes no row', async (_name, damageContent, message) => {
    publishExport(10, createRows(1));
    await runUpdate('open-food-facts');
    const file = publishExport(40, createRows(9000, { 'energy-kcal_100g': 1 }));
    file.content = Buffer.from(damageContent(file.content));
    await expect(runUpdate('open-food-facts')).rejects.toThrow(message);
    expect(await getKcal(0)).toBe(350);
  });
});

describe('the command', () => {
  function runCommand(...options: string[]) {
    const script = resolveServerPath('src/commands/updateFoods.ts');
    return promisify(execFile)(
      process.execPath,
      [
        '--import',
        'tsx',
        script,
        '--mirror',
        mirrorUrl,
        '--directory',
        downloadDirectory,
        ...options,
      ],
      { env: server.environment as NodeJS.ProcessEnv },
    );
  }

  test('continues after a failing source and names it', async () => {
    publishMenu(10);
    await runUpdate('menustat');
    publishMenu(2);
    publishBranded('2026-10-29', 420);
    await expect(
      runCommand('--force', '--source', 'usda-fndds,menustat,usda-branded'),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/too few to replace[^]*Not updated: usda-fndds, menustat\./),
    });
    expect(await getKcal(1)).toBe(420);
    expect((await user.callEndpoint(listRestaurantsEndpoint, {})).items).toMatchObject([
      { itemCount: 10 },
    ]);
  });

  test('rejects an unknown source with the usage text', async () => {
    await expect(runCommand('--source', 'usda')).rejects.toMatchObject({
      stderr: expect.stringMatching(/usda-branded[^]*Usage:/),
    });
  });
});
