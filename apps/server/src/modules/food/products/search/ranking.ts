import { isStopWord } from '@tarelka/core/food/catalog/tokenizer';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { listSignificantWords, type ProductGroup } from './duplicates';
import type { QueryTerm } from './queryTerms';
import { isSoldInRegion } from './regions';
import { getStem } from './wordStems';

/** The cost of matching a query word in each way; the word itself costs nothing. */
const MATCH_COSTS = { inflection: 0.2, equivalent: 0.4, correction: 1, prefix: 1.5, other: 2.5 };

const WEIGHTS = {
  /** Per word of the name that the query lacks. */
  extraNameWord: 1,
  /** For a name without such words. */
  exactName: 0.6,
  /** For a brand that the query does not name. */
  extraBrand: 0.3,
  /** Added to `extraBrand` in proportion to the matches of the brand that the query does name. */
  conflictingBrand: 1.5,
  /** For a name that is the query's words in their order. */
  phrase: 0.4,
  /** For a brand that the query names completely. */
  namedBrand: 0.8,
  region: 1.2,
  /** Per natural logarithm of the number of packages, and of their scans. */
  packageCount: 0.6,
  scanCount: 0.3,
  /** For a dish or generic food, which has neither packages nor scans. */
  genericFood: 0.8,
};

/** Keeps a product with many packages from outranking an exact name. */
const MAX_COUNTED_PACKAGE_COUNT = 8;

/** Words that name the standard variety. NFS is the "not further specified" of FNDDS. */
const DEFAULT_VARIETY_STEMS = new Set(
  'original classic regular plain flavored flavour flavor nfs классический оригинальный'
    .split(' ')
    .map(getStem),
);

type WordMatcher = (word: string) => number;

/** The matcher returns the cost of reading a word as `term`, or Infinity. */
function createWordMatcher(term: QueryTerm): WordMatcher {
  const costsByStem = new Map([
    ...term.corrections
      .map((word, index) => [getStem(word), MATCH_COSTS.correction * (1 + index)] as const)
      .reverse(),
    ...term.equivalents.map((word) => [getStem(word), MATCH_COSTS.equivalent] as const),
    [getStem(term.word), MATCH_COSTS.inflection],
  ]);
  return (word) => {
    if (word === term.word) return 0;
    const prefixCost = term.isPrefix && word.startsWith(term.word) ? MATCH_COSTS.prefix : Infinity;
    return Math.min(prefixCost, costsByStem.get(getStem(word)) ?? Infinity);
  };
}

function countPackages({ rows }: ProductGroup): number {
  return Math.min(rows.length, MAX_COUNTED_PACKAGE_COUNT);
}

/** Returns the share of rows whose name has each stem. Among Oreos, "cookie" is usual and "cereal" is not. */
function computeStemShares(groups: readonly ProductGroup[]): Map<string, number> {
  const rowCount = sumBy(groups, countPackages);
  const shares = new Map<string, number>();
  for (const group of groups) {
    for (const stem of new Set(group.nameWords.map(getStem)))
      shares.set(stem, (shares.get(stem) ?? 0) + countPackages(group) / rowCount);
  }
  return shares;
}

/** Sorts `groups` so that the product which `terms` name, and nothing more, comes first. */
export function rankGroups(
  groups: readonly ProductGroup[],
  terms: readonly QueryTerm[],
  region: string,
): ProductGroup[] {
  const matchers = terms.filter(({ word }) => !isStopWord(word)).map(createWordMatcher);
  const termIndexes = [...matchers.keys()];
  const stemShares = computeStemShares(groups);
  const costsByWord = new Map<string, number[]>();

  function getMatchCosts(word: string): number[] {
    let costs = costsByWord.get(word);
    if (!costs) costsByWord.set(word, (costs = matchers.map((matchWord) => matchWord(word))));
    return costs;
  }
  const isQueried = (word: string): boolean => getMatchCosts(word).some(Number.isFinite);

  function rateExtraWord(word: string): number {
    const stem = getStem(word);
    return DEFAULT_VARIETY_STEMS.has(stem) ? 0.1 : 1 - 0.8 * Math.sqrt(stemShares.get(stem) ?? 0);
  }

  function rateName(nameWords: readonly string[], brandWords: readonly string[]): number {
    const wordCosts = [...nameWords, ...brandWords].map(getMatchCosts);
    const matchCost = sumBy(termIndexes, (index) =>
      wordCosts.reduce(
        (minCost, costs) => Math.min(minCost, costs[index] ?? Infinity),
        MATCH_COSTS.other,
      ),
    );
    const isPhrase =
      termIndexes.length > 1 &&
      nameWords.length === termIndexes.length &&
      termIndexes.every((index) => Number.isFinite(wordCosts[index]?.[index]));
    const extraWords = nameWords.filter((word) => !isQueried(word) && !brandWords.includes(word));
    const isExact = extraWords.every((word) => DEFAULT_VARIETY_STEMS.has(getStem(word)));
    return (
      WEIGHTS.exactName * Number(isExact) +
      WEIGHTS.phrase * Number(isPhrase) -
      matchCost -
      WEIGHTS.extraNameWord * sumBy(extraWords, rateExtraWord)
    );
  }

  const isNamedBrand = (words: readonly string[]): boolean =>
    words.length > 0 && words.every(isQueried);
  const namedBrandShare =
    groups.filter(({ brandWords }) => isNamedBrand(brandWords)).length / groups.length;

  function rateBrand(brandWords: readonly string[]): number {
    if (brandWords.length === 0) return 0;
    return isNamedBrand(brandWords)
      ? WEIGHTS.namedBrand
      : -WEIGHTS.extraBrand - WEIGHTS.conflictingBrand * namedBrandShare;
  }

  function rateGroup(group: ProductGroup): number {
    const { rows, nameWords, brandWords } = group;
    const translations = [...new Set(rows.flatMap(({ nameEn, nameRu }) => [nameEn, nameRu]))];
    const names = [nameWords, ...translations.filter(Boolean).map(listSignificantWords)];
    return (
      Math.max(...names.map((words) => rateName(words, brandWords))) +
      rateBrand(brandWords) +
      WEIGHTS.region * Number(rows.some((row) => isSoldInRegion(row, region))) +
      WEIGHTS.packageCount * Math.log(countPackages(group)) +
      WEIGHTS.scanCount * Math.log1p(sumBy(rows, ({ scanCount }) => scanCount)) +
      WEIGHTS.genericFood * Number(!rows[0]?.barcode)
    );
  }

  return groups
    .map((group) => ({ group, score: rateGroup(group) }))
    .sort((first, second) => second.score - first.score)
    .map(({ group }) => group);
}
