import type { Product } from '@tarelka/core/food/products/product';
import type { SqlReader, SqlTransaction } from '../../../db/LocalDatabase';

export const PRODUCT_CACHE_TOPIC = 'productCache';
const MAX_CACHED_PRODUCT_COUNT = 5000;

export async function findCachedProduct(
  reader: SqlReader,
  barcode: string,
): Promise<Product | null> {
  const [row] = await reader.query<{ product: string }>(
    'SELECT product FROM cached_products WHERE barcode = ?',
    [barcode],
  );
  return row ? (JSON.parse(row.product) as Product) : null;
}

export async function deleteCachedProduct(
  transaction: SqlTransaction,
  barcode: string,
): Promise<void> {
  transaction.markChanged(PRODUCT_CACHE_TOPIC);
  await transaction.query('DELETE FROM cached_products WHERE barcode = ?', [barcode]);
}

/** Stores `product` under a new rowid and evicts the products stored least recently. */
export async function saveCachedProduct(
  transaction: SqlTransaction,
  product: Product,
): Promise<void> {
  transaction.markChanged(PRODUCT_CACHE_TOPIC);
  await transaction.query('INSERT OR REPLACE INTO cached_products VALUES (?, ?)', [
    product.barcode,
    JSON.stringify(product),
  ]);
  await transaction.query(
    `DELETE FROM cached_products
     WHERE rowid <= (SELECT rowid FROM cached_products ORDER BY rowid DESC LIMIT 1 OFFSET ?)`,
    [MAX_CACHED_PRODUCT_COUNT],
  );
}

export async function selectUncachedBarcodes(
  reader: SqlReader,
  barcodes: readonly string[],
): Promise<string[]> {
  const rows = await reader.query<{ value: string }>(
    'SELECT value FROM json_each(?) WHERE value NOT IN (SELECT barcode FROM cached_products)',
    [JSON.stringify(barcodes)],
  );
  return rows.map(({ value }) => value);
}
