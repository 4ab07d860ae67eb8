import type { Database } from '../../../../database/connection';
import { prepareQuery } from '../../../../database/preparedQuery';
import { PRODUCT_COLUMNS, VISIBLE_PREDICATE } from '../repository';
import { GENERIC_PREDICATE, POPULAR_PREDICATE, SAMPLE_PREDICATE, type ProductRow } from '../tables';
import { formatTextQueries, TEXT_QUERY_SQL, type QueryTerm } from './queryTerms';

const MATCH_PREDICATE = 'search_vector @@ (select query from terms)';
/** This many matches in the 5% sample mean about 1,600 in the table. */
const MAX_SAMPLE_MATCH_COUNT = 80;

/**
 * Selects a bounded set: names that start with the query, popular matches, foods without a
 * barcode, and the shortest of the rest. A GIN scan collects every match before a limit applies,
 * so the full index is read only when the sample shows that matches are few. The planner cannot
 * see the terms behind a subquery, so it never trades an index for a sequential scan.
 */
const selectCandidates = prepareQuery<ProductRow>(`
  with terms as materialized (
    select ${TEXT_QUERY_SQL} as query
  ), sampled as (
    select * from products
    where ${SAMPLE_PREDICATE} and ${MATCH_PREDICATE} limit ${MAX_SAMPLE_MATCH_COUNT}
  ), candidates as (
    (select * from products where search_text ~>=~ $3 and search_text ~<~ ($3 || '!')
      order by search_text using ~<~ limit 60)
    union all
    (select * from (
      select * from products where ${POPULAR_PREDICATE} and ${MATCH_PREDICATE} limit 1000
    ) as popular order by scan_count desc limit 100)
    union all
    (select * from products where ${GENERIC_PREDICATE} and ${MATCH_PREDICATE}
      order by length(search_text) limit 10)
    union all
    select * from sampled where (select count(*) from sampled) = ${MAX_SAMPLE_MATCH_COUNT}
    union all
    (select * from products
      where (select count(*) from sampled) < ${MAX_SAMPLE_MATCH_COUNT} and ${MATCH_PREDICATE}
      order by length(search_text), id limit 200)
  )
  select distinct on (id) ${PRODUCT_COLUMNS} from candidates where ${VISIBLE_PREDICATE}`);

export async function findCandidates(
  database: Database,
  terms: readonly QueryTerm[],
): Promise<ProductRow[]> {
  if (terms.length === 0) return [];
  const namePrefix = terms.map(({ word, corrections }) => corrections[0] ?? word).join(' ');
  return selectCandidates(database, [...formatTextQueries(terms), namePrefix]);
}
