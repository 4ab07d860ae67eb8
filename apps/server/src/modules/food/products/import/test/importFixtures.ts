import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { appendCheckDigit } from '@tarelka/core/food/barcode/barcode';
import { getProductEndpoint } from '@tarelka/core/food/products/endpoints';
import { startTestServer, type TestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { products } from '../../tables';
import { importProducts, type ImportReport } from '../importProducts';

export type Row = Record<string, string | number>;

export let server: TestServer;
export let user: TestUser;
export let directory: string;

/** Starts one server for the test file and empties the product table before each test. */
export function registerImportHooks() {
  beforeAll(async () => {
    server = await startTestServer();
    user = await server.createUser();
    directory = await mkdtemp(path.join(tmpdir(), 'tarelka-import-'));
  });
  beforeEach(() => server.context.database.delete(products).then(() => undefined));
  afterAll(() => Promise.all([server.close(), rm(directory, { recursive: true })]));
}

export const createBarcode = (index: number) => appendCheckDigit(String(200_000_000_000 + index));
export const getProduct = (index: number) =>
  user.callEndpoint(getProductEndpoint, { params: { code: createBarcode(index) } });
export const createRow = (index: number, fields: Row = {}): Row => ({
  code: createBarcode(index),
  product_name: `Product ${index}`,
  'energy-kcal_100g': 350,
  ...fields,
});
export const countRejections = ({ rejections }: ImportReport) =>
  Object.fromEntries(Object.entries(rejections).map(([reason, { count }]) => [reason, count]));

export function formatTable(rows: Row[], delimiter = '\t') {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return [columns, ...rows.map((row) => columns.map((column) => row[column]))]
    .map((cells) => cells.join(delimiter))
    .join('\n');
}

export async function importFile(content: string | Buffer, fileName = 'export') {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return importProducts(server.context.database, filePath);
}

export async function importUsdaTables(name: string, tables: Record<string, Row[]>) {
  const tableDirectory = path.join(directory, name);
  await mkdir(tableDirectory);
  for (const [table, rows] of Object.entries(tables))
    await writeFile(path.join(tableDirectory, `${table}.csv.gz`), gzipSync(formatTable(rows, ',')));
  return importProducts(server.context.database, tableDirectory);
}
