import type { Catalog } from '../../food/catalog/catalogTypes';
import type { FoodTerm } from '../household/foodTerms';

const MAX_CACHED_LIST_COUNT = 32;

type MatcherFactory<Matcher> = (terms: readonly FoodTerm[], catalog: Catalog) => Matcher;

/** Reuses matchers between reads of a plan, because each typed term scans the catalog. */
export function memoizeByTerms<Matcher>(
  createMatcher: MatcherFactory<Matcher>,
): MatcherFactory<Matcher> {
  const cachesByCatalog = new WeakMap<Catalog, Map<string, Matcher>>();
  return (terms, catalog) => {
    const matchersByKey = cachesByCatalog.get(catalog) ?? new Map<string, Matcher>();
    if (matchersByKey.size > MAX_CACHED_LIST_COUNT) matchersByKey.clear();
    const key = JSON.stringify(terms);
    const matcher = matchersByKey.get(key) ?? createMatcher(terms, catalog);
    cachesByCatalog.set(catalog, matchersByKey.set(key, matcher));
    return matcher;
  };
}
