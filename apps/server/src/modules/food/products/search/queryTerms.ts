import { isWithinEditDistance } from '@tarelka/core/food/catalog/matchWords';
import { isStopWord } from '@tarelka/core/food/catalog/tokenizer';
import { removePackageSize, splitProductWords } from '@tarelka/core/food/products/productName';
import type { Database } from '../../../../database/connection';
import { computePhoneticKey, listAdjacentKeys } from './phoneticKey';
import { findWords, hasPhraseInProducts, MAX_WORD_LENGTH, type VocabularyWord } from './vocabulary';

const MAX_QUERY_WORD_COUNT = 8;
/** A shorter prefix would match a large share of the index. */
const MIN_PREFIX_LENGTH = 3;
const MIN_TRANSLITERATED_LENGTH = 3;
const MIN_CORRECTED_LENGTH = 4;
const MAX_ALTERNATIVE_COUNT = 3;
/** The other words of a query rule out most corrections. */
const MAX_PHRASE_CORRECTION_COUNT = 8;
/** The datasets have typos of their own, so a word this rare may be one even though it occurs. */
const MAX_TYPO_OCCURRENCE_COUNT = 150;

/** The "n" of "mac n cheese", a leading "a can of", and "%" as a word; names rarely have them. */
const FILLER_PATTERN =
  / ['’]?n['’]? (?=\S)|^(?:an? )?(?:can|bottle|bag|pack|box|jar) of (?=\S)|(?<=\d) ?(?:percent|процент\p{L}*)/giu;

/** One word of a query with the other spellings that match it. */
export interface QueryTerm {
  word: string;
  /** The last word may be incomplete. */
  isPrefix: boolean;
  /** The same sound in the other alphabet, or `word` joined with a neighbor: "kitkat" for "kit". */
  equivalents: string[];
  /** Words of which `word` may be a misspelling, the likeliest first. */
  corrections: string[];
}

/** The tsquery for the parameters that `formatTextQueries` returns: whole words, or their stems. */
export const TEXT_QUERY_SQL = `to_tsquery('simple', $1) || to_tsquery('russian', $2)`;

/** Words hold only letters and digits, so none can be a tsquery operator. */
export function formatTextQueries(terms: readonly QueryTerm[]): [string, string] {
  const requiredTerms = terms.filter(({ word, isPrefix }) => isPrefix || !isStopWord(word));
  const formatQuery = (prefixMarker: string): string =>
    (requiredTerms.length > 1 ? requiredTerms : terms)
      .map(({ word, isPrefix, equivalents, corrections }) =>
        [isPrefix ? word + prefixMarker : word, ...equivalents, ...corrections].join(' | '),
      )
      .map((alternatives) => `(${alternatives})`)
      .join(' & ');
  return [formatQuery(':*'), formatQuery('')];
}

function isCyrillic(word: string): boolean {
  return /^[а-я]/.test(word);
}

function getOccurrenceCount(word: string, vocabulary: readonly VocabularyWord[]): number {
  return vocabulary.find((entry) => entry.word === word)?.occurrenceCount ?? 0;
}

function listWordSplits(word: string): string[][] {
  return Array.from({ length: word.length - 2 * MIN_PREFIX_LENGTH + 1 }, (_, index) => [
    word.slice(0, MIN_PREFIX_LENGTH + index),
    word.slice(MIN_PREFIX_LENGTH + index),
  ]);
}

/** A typo can change the sound of its neighbors too, as in "cohcolate" and "cheerois". */
function listReorderings(word: string): string[] {
  return Array.from(word, (letter, index) => [
    word.slice(0, index) + word.charAt(index + 1) + letter + word.slice(index + 2),
    word.slice(0, index) + word.slice(index + 1),
  ]).flat();
}

/** The more often a word occurs, the more its correction must outnumber it. */
function computeMinCorrectionCount(occurrenceCount: number): number {
  return occurrenceCount * Math.max(15, 3 * occurrenceCount);
}

/** Adds corrections to a rare `term`, or splits it when it is two words without their space. */
async function correctTerm(
  database: Database,
  term: QueryTerm,
  occurrenceCount: number,
  maxCorrectionCount: number,
): Promise<QueryTerm[]> {
  const { word } = term;
  const phoneticKey = computePhoneticKey(word);
  const similarKeys = new Set([
    ...listAdjacentKeys(phoneticKey),
    ...listReorderings(word).map(computePhoneticKey),
  ]);
  const splits = occurrenceCount === 0 ? listWordSplits(word) : [];
  const vocabulary = await findWords(database, [
    ...similarKeys,
    ...splits.flat().map(computePhoneticKey),
  ]);
  const rateCorrection = (entry: VocabularyWord): number =>
    entry.occurrenceCount *
    (entry.phoneticKey === phoneticKey ? 50 : 1) *
    (isWithinEditDistance(word, entry.word, 1, false) ? 20 : 1);
  const corrections = vocabulary
    .filter(
      (entry) =>
        similarKeys.has(entry.phoneticKey) &&
        entry.word.length >= MIN_CORRECTED_LENGTH &&
        entry.occurrenceCount > computeMinCorrectionCount(occurrenceCount),
    )
    .sort((first, second) => rateCorrection(second) - rateCorrection(first))
    .slice(0, maxCorrectionCount)
    .map((entry) => entry.word);
  const countSplit = (parts: string[]): number =>
    Math.min(...parts.map((part) => getOccurrenceCount(part, vocabulary)));
  const [split] = splits
    .filter((parts) => countSplit(parts) > 0)
    .sort((first, second) => countSplit(second) - countSplit(first));
  const correctionCount = getOccurrenceCount(corrections[0] ?? '', vocabulary);
  const isSplitLikelier =
    split &&
    countSplit(split) > correctionCount &&
    (correctionCount === 0 ||
      (await hasPhraseInProducts(
        database,
        split.map((part, index) => (index > 0 ? part.replace(/s$/, '') : part)),
        correctionCount + 1,
      )));
  // The vocabulary lacks incomplete words, and those of products shared since it was built.
  return isSplitLikelier && !(await hasPhraseInProducts(database, [word], 1))
    ? split.map((part, index) => ({ ...term, word: part, isPrefix: term.isPrefix && index > 0 }))
    : [{ ...term, corrections }];
}

/** Splits `query` into words and finds their spellings in the vocabulary. */
export async function parseQueryTerms(database: Database, query: string): Promise<QueryTerm[]> {
  const words = splitProductWords(removePackageSize(query.replace(FILLER_PATTERN, ' '))).slice(
    0,
    MAX_QUERY_WORD_COUNT,
  );
  const compounds = words.slice(1).map((word, index) => words[index] + word);
  const vocabulary = await findWords(database, [...words, ...compounds].map(computePhoneticKey));
  const maxCorrectionCount = words.length > 1 ? MAX_PHRASE_CORRECTION_COUNT : MAX_ALTERNATIVE_COUNT;
  const terms: QueryTerm[] = [];
  for (const [index, word] of words.entries()) {
    const phoneticKey = computePhoneticKey(word);
    const transliterations = vocabulary
      .filter(
        (entry) => entry.phoneticKey === phoneticKey && isCyrillic(entry.word) !== isCyrillic(word),
      )
      .slice(0, word.length >= MIN_TRANSLITERATED_LENGTH ? MAX_ALTERNATIVE_COUNT : 0)
      .map((entry) => entry.word);
    const isPrefix = index === words.length - 1 && word.length >= MIN_PREFIX_LENGTH;
    const joinedWords = compounds
      .slice(Math.max(0, index - 1), index + 1)
      .filter((compound) => getOccurrenceCount(compound, vocabulary) > 0);
    const term = {
      word,
      isPrefix,
      equivalents: [...transliterations, ...joinedWords],
      corrections: [],
    };
    const occurrenceCount = Math.max(
      ...[word, ...transliterations].map((spelling) => getOccurrenceCount(spelling, vocabulary)),
    );
    const isCorrectable =
      occurrenceCount <= MAX_TYPO_OCCURRENCE_COUNT &&
      word.length >= MIN_CORRECTED_LENGTH &&
      word.length <= MAX_WORD_LENGTH &&
      !/\d/.test(word);
    terms.push(
      ...(isCorrectable
        ? await correctTerm(database, term, occurrenceCount, maxCorrectionCount)
        : [term]),
    );
  }
  return terms;
}
