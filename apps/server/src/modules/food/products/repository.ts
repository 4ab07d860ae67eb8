import { PRODUCT_DATASETS } from '@tarelka/core/food/products/product';
import { splitProductWords } from '@tarelka/core/food/products/productName';
import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { products, type ProductRow } from './tables';

/** Bounds the comparison of a product with its duplicates. */
const MAX_DUPLICATE_COUNT = 15;

export interface SaveCounts {
  insertedCount: number;
  updatedCount: number;
}

/** `duplicateKcals` is the energy of the other products with the same name and brand. */
export type ProductWithDuplicates = ProductRow & { duplicateKcals: number[] };

/** Lists the writable columns, each formatted by `formatColumn`. */
function listColumns(formatColumn: (name: string, key: string, sqlType: string) => string): string {
  return Object.entries(getTableColumns(products))
    .filter(([, column]) => !column.generated)
    .map(([key, column]) => formatColumn(column.name, key, column.getSQLType()))
    .join(', ');
}

export const PRODUCT_COLUMNS = listColumns((name, key) => `${name} as "${key}"`);

export const VISIBLE_PREDICATE = `review_status is distinct from 'removed'`;

const selectProduct = prepareQuery<ProductWithDuplicates>(`
  select ${PRODUCT_COLUMNS}, array(
    select kcal from products as duplicate
    where duplicate.search_text = products.search_text and duplicate.id <> products.id
    limit ${MAX_DUPLICATE_COUNT}
  ) as "duplicateKcals"
  from products where id = $1 and ${VISIBLE_PREDICATE}`);

const DATASET_ORDER = `'{${PRODUCT_DATASETS.join()}}'::text[]`;
const EXCLUDED_COLUMNS = listColumns((name) => `excluded.${name}`);

const upsertProductRows = prepareQuery<{ isInserted: boolean }>(`
  insert into products (${listColumns((name) => name)})
  select distinct on (id) ${listColumns((_, key) => `"${key}"`)}
  from rows from (json_to_recordset($1) as (${listColumns((_, key, sqlType) => `"${key}" ${sqlType}`)}))
    with ordinality
  order by id, revision desc, ordinality desc
  on conflict (id) do update set (${listColumns((name) => name)}) = (${EXCLUDED_COLUMNS})
  where (coalesce(array_position(${DATASET_ORDER}, excluded.dataset), 0), excluded.revision)
      >= (coalesce(array_position(${DATASET_ORDER}, products.dataset), 0), products.revision)
    and coalesce(products.review_status not in ('approved', 'removed'), true)
    and (${EXCLUDED_COLUMNS}) is distinct from (${listColumns((name) => `products.${name}`)})
  returning xmax = 0 as "isInserted"`);

export async function findProduct(
  database: Database,
  id: string,
): Promise<ProductWithDuplicates | null> {
  const [row] = await selectProduct(database, [id]);
  return row ?? null;
}

export async function isProductRemoved(database: Database, id: string): Promise<boolean> {
  const condition = and(eq(products.id, id), eq(products.reviewStatus, 'removed'));
  return (await database.$count(products, condition)) > 0;
}

export async function hasImportedProducts(database: Database): Promise<boolean> {
  const rows = await database
    .select({ id: products.id })
    .from(products)
    .where(and(isNotNull(products.dataset), isNotNull(products.barcode)))
    .limit(1);
  return rows.length > 0;
}

function buildSearchText({ name, nameEn, nameRu, brand }: ProductRow): string {
  return [name, [nameEn, nameRu, brand].join(' ')]
    .map((text) => splitProductWords(text).join(' '))
    .join('\t');
}

/** Stores `rows` of one dataset. A stored row with a higher precedence or revision is kept. */
export async function saveProducts(
  database: Database,
  rows: readonly ProductRow[],
): Promise<SaveCounts> {
  const records = rows.map((row) => ({ ...row, searchText: buildSearchText(row) }));
  const results = await upsertProductRows(database, [JSON.stringify(records)]);
  const insertedCount = results.filter((result) => result.isInserted).length;
  return { insertedCount, updatedCount: results.length - insertedCount };
}

export async function deleteProduct(database: Database, id: string): Promise<void> {
  await database.delete(products).where(eq(products.id, id));
}

/** Stores `row` whatever the precedence of the stored one. */
export async function replaceProduct(database: Database, row: ProductRow): Promise<void> {
  const values = { ...row, searchText: buildSearchText(row) };
  await database
    .insert(products)
    .values(values)
    .onConflictDoUpdate({ target: products.id, set: values });
}
