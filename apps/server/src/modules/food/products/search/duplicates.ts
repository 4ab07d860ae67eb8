import { isStopWord } from '@tarelka/core/food/catalog/tokenizer';
import type { FoodUnit } from '@tarelka/core/food/foods/amount';
import { MAIN_NUTRIENT_KEYS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { removePackageSize, splitProductWords } from '@tarelka/core/food/products/productName';
import { groupBy } from '@tarelka/core/platform/common/collections';
import type { ProductRow } from '../tables';
import { isSoldInRegion } from './regions';
import { getStem } from './wordStems';

const ENERGY_TOLERANCE = { ratio: 0.08, kcal: 5 };
const OUTLIER_TOLERANCE = { ratio: 0.3, kcal: 20 };
const MIN_CONSENSUS_COUNT = 3;
const MIN_CONSENSUS_SHARE = 0.75;
const MAX_PACKAGE_SIZE_COUNT = 4;

/** Words about the company or the packaging, which do not distinguish products. */
const IGNORED_WORDS = new Set(
  (
    'inc incorporated llc ltd limited co company corp corporation gmbh sa srl spa ag usa us ' +
    'sales brands foods ооо оао зао ао пао each bottle bottles can cans bag box jar pack pouch tub'
  ).split(' '),
);

/** The rows that are packages of one product. */
export interface ProductGroup {
  rows: ProductRow[];
  /** The words that identify the product, from its first row. */
  nameWords: string[];
  brandWords: string[];
}

export function listSignificantWords(text: string | null): string[] {
  if (!text) return [];
  const words = new Set(splitProductWords(removePackageSize(text)));
  return [...words].filter((word) => !isStopWord(word) && !IGNORED_WORDS.has(word));
}

function isEnergyClose(
  firstKcal: number,
  secondKcal: number,
  tolerance = ENERGY_TOLERANCE,
): boolean {
  const maxDifference = Math.max(tolerance.kcal, tolerance.ratio * Math.max(firstKcal, secondKcal));
  return Math.abs(firstKcal - secondKcal) <= maxDifference;
}

function countCloseValues(kcal: number, kcals: readonly number[]): number {
  return kcals.filter((otherKcal) => isEnergyClose(kcal, otherKcal)).length;
}

/** True when most of `duplicateKcals` agree with each other and `kcal` is far from them. */
export function isEnergyOutlier(kcal: number, duplicateKcals: readonly number[]): boolean {
  const minCount = Math.max(MIN_CONSENSUS_COUNT, MIN_CONSENSUS_SHARE * duplicateKcals.length);
  return duplicateKcals.some(
    (otherKcal) =>
      countCloseValues(otherKcal, duplicateKcals) >= minCount &&
      !isEnergyClose(kcal, otherKcal, OUTLIER_TOLERANCE),
  );
}

/** Returns the largest subset of the non-empty `rows` whose energy agrees. */
function selectConsensusRows(rows: readonly ProductRow[]): ProductRow[] {
  const kcals = rows.map(({ kcal }) => kcal);
  const [consensus] = [...new Set(kcals)]
    .map((kcal) => ({ kcal, count: countCloseValues(kcal, kcals) }))
    .sort((first, second) => second.count - first.count);
  return rows.filter(({ kcal }) => isEnergyClose(kcal, consensus?.kcal ?? kcal));
}

/** Numbers keep their order, because "2,5%" is split into two words. */
function formatWordSet(words: readonly string[]): string {
  const numbers = words.filter((word) => /^\d/.test(word));
  return [...new Set([...numbers, ...words.map(getStem).sort()])].join(' ');
}

/** Of groups with one name, merges those of one brand; the unbranded joins the largest that agrees. */
function mergeBrandVariants(groups: ProductGroup[]): ProductGroup[] {
  if (groups.length === 1) return groups;
  const merged = [...groupBy(groups, ({ brandWords }) => getStem(brandWords[0] ?? '')).values()]
    .map(mergeGroups)
    .sort((first, second) => second.rows.length - first.rows.length);
  const unbranded = merged.find(({ brandWords }) => brandWords.length === 0);
  if (!unbranded) return merged;
  const getKcal = ({ rows }: ProductGroup): number => selectConsensusRows(rows)[0]?.kcal ?? NaN;
  const kcal = getKcal(unbranded);
  const branded = merged.find(
    (group) => group !== unbranded && isEnergyClose(getKcal(group), kcal),
  );
  if (!branded) return merged;
  return [
    mergeGroups([branded, unbranded]),
    ...merged.filter((group) => group !== unbranded && group !== branded),
  ];
}

function mergeGroups(groups: readonly ProductGroup[]): ProductGroup {
  if (groups[0] && groups.length === 1) return groups[0];
  const { nameWords = [], brandWords = [] } = groups[0] ?? {};
  return { nameWords, brandWords, rows: groups.flatMap(({ rows }) => rows) };
}

/** Groups `rows` by the words of their name and brand, ignoring order, inflection and package size. */
export function groupDuplicates(rows: readonly ProductRow[]): ProductGroup[] {
  const singleRowGroups = rows.map((row) => ({
    rows: [row],
    nameWords: listSignificantWords(row.name),
    brandWords: listSignificantWords(row.brand),
  }));
  // A food without a barcode is no package of a product, and has portions of its own.
  const formatKey = ({ rows: [row] }: ProductGroup, words: string[]): string =>
    row?.barcode ? formatWordSet(words) : `:${row?.id}`;
  const groups = [
    ...groupBy(singleRowGroups, (group) =>
      formatKey(group, [...group.nameWords, ...group.brandWords]),
    ).values(),
  ].map(mergeGroups);
  return [...groupBy(groups, (group) => formatKey(group, group.nameWords)).values()].flatMap(
    mergeBrandVariants,
  );
}

function rateReliability(row: ProductRow): number {
  return (
    MAIN_NUTRIENT_KEYS.filter((key) => row[key] !== null).length +
    2 * Number(row.units.some(({ key }) => key === 'serving')) +
    Number(row.allergens.length > 0) +
    Math.log1p(row.scanCount) -
    10 * Number(row.reviewStatus === 'unconfirmed')
  );
}

function listCommonPackages(rows: readonly ProductRow[]): FoodUnit[] {
  const packages = rows.flatMap(({ units }) => units.filter(({ key }) => key === 'package'));
  return [...groupBy(packages, ({ grams }) => Math.round(grams)).values()]
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_PACKAGE_SIZE_COUNT)
    .flatMap((units) => units.slice(0, 1))
    .sort((first, second) => first.grams - second.grams);
}

/**
 * Returns one row for `group`, with the package sizes and allergens of all. Its figures are those
 * on which most rows agree; recipes differ by country, so two agreeing rows of `region` suffice.
 */
export function mergeDuplicates({ rows }: ProductGroup, region: string): ProductRow {
  const regionalRows = selectConsensusRows(rows.filter((row) => isSoldInRegion(row, region)));
  const trustedRows = regionalRows.length > 1 ? regionalRows : selectConsensusRows(rows);
  const rateRow = (row: ProductRow): number =>
    rateReliability(row) +
    3 * Number(isSoldInRegion(row, region)) +
    trustedRows.filter(({ kcal }) => Math.abs(kcal - row.kcal) < 1).length;
  const best = trustedRows.reduce((first, second) =>
    rateRow(second) > rateRow(first) ? second : first,
  );
  if (rows.length === 1) return best;
  const allergens = [...new Set(rows.flatMap((row) => row.allergens))];
  return {
    ...best,
    name: removePackageSize(best.name),
    allergens,
    traces: [...new Set(rows.flatMap((row) => row.traces))].filter(
      (trace) => !allergens.includes(trace),
    ),
    units: [
      ...best.units.filter(({ key }) => key !== 'package'),
      ...listCommonPackages(rows.filter(({ isLiquid }) => isLiquid === best.isLiquid)),
    ],
  };
}
