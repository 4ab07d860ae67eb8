import { PRODUCT_DATASETS } from '@tarelka/core/food/products/product';
import { splitProductWords } from '@tarelka/core/food/products/productName';
import { getTableColumns } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { POPULAR_PREDICATE, products, SAMPLE_PREDICATE, type ProductRow } from './tables';

const MAX_QUERY_WORD_COUNT = 8;
/** A shorter prefix would match a large share of the index. */
const MIN_PREFIX_LENGTH = 3;

/** Lists the writable columns, each formatted by `formatColumn`. */
function listColumns(formatColumn: (name: string, key: string, sqlType: string) => string): string {
  return Object.entries(getTableColumns(products))
    .filter(([, column]) => !column.generated)
    .map(([key, column]) => formatColumn(column.name, key, column.getSQLType()))
    .join(', ');
}

const SELECTED_COLUMNS = listColumns((name, key) => `${name} as "${key}"`);

const selectProduct = prepareQuery<ProductRow>(
  `select ${SELECTED_COLUMNS} from products where id = $1`,
);

/**
 * Ranks a bounded candidate set: names that start with the query, popular matches and some of the
 * rest. A GIN scan collects every match before a limit applies, so the full index is read only
 * when the sample shows that matches are few. The planner cannot see the terms behind a subquery,
 * so it never trades an index for a sequential scan.
 */
const selectMatchingProducts = prepareQuery<ProductRow>(`
  with terms as materialized (
    select to_tsquery('simple', $2) as literal,
      to_tsquery('simple', $2) || plainto_tsquery('russian', $1) as inflected
  ), sampled as (
    select * from products
    where ${SAMPLE_PREDICATE} and search_vector @@ (select inflected from terms) limit 100
  ), candidates as (
    (select * from products where search_text ~>=~ $1 and search_text ~<~ ($1 || '!')
      order by search_text using ~<~ limit 50)
    union all
    (select * from products
      where ${POPULAR_PREDICATE} and search_vector @@ (select inflected from terms) limit 300)
    union all
    select * from sampled
    union all
    (select * from products
      where (select count(*) from sampled) < 100 and search_vector @@ (select inflected from terms) limit 200)
  )
  select ${SELECTED_COLUMNS} from (select distinct on (id) * from candidates) as distinct_candidates
  order by 3 * starts_with(search_text, $1 || chr(9))::int
    + starts_with(search_text, $1)::int
    + 2 * (search_vector @@ (select literal from terms))::int
    + ln(1 + scan_count)
    - 0.4 * length(search_vector) desc, id
  limit $3`);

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
    and (${EXCLUDED_COLUMNS}) is distinct from (${listColumns((name) => `products.${name}`)})
  returning xmax = 0 as "isInserted"`);

export async function findProduct(database: Database, id: string): Promise<ProductRow | null> {
  const [row] = await selectProduct(database, [id]);
  return row ?? null;
}

export async function searchProducts(
  database: Database,
  query: string,
  limit: number,
): Promise<ProductRow[]> {
  const words = splitProductWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const lastWord = words.at(-1);
  if (!lastWord) return [];
  // `words` hold only letters and digits, so none can be a tsquery operator.
  const prefixMarker = lastWord.length >= MIN_PREFIX_LENGTH ? ':*' : '';
  return selectMatchingProducts(database, [
    words.join(' '),
    words.join(' & ') + prefixMarker,
    limit,
  ]);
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
): Promise<{ insertedCount: number; updatedCount: number }> {
  const records = rows.map((row) => ({ ...row, searchText: buildSearchText(row) }));
  const results = await upsertProductRows(database, [JSON.stringify(records)]);
  const insertedCount = results.filter((result) => result.isInserted).length;
  return { insertedCount, updatedCount: results.length - insertedCount };
}
