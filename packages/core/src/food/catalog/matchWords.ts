import { computeLetterMask, type SearchIndex } from './searchIndex';
import { stemWord } from './tokenizer';

export const MATCH_QUALITY = { exact: 100, inflected: 97, prefix: 85, typo: 65, typoInPrefix: 45 };
const QUALITY_LOSS_PER_EXTRA_TYPO = 15;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

/** Match quality by index into `SearchIndex.words`. */
export type WordMatches = Map<number, number>;

function findLowerBound(sortedValues: readonly string[], value: string): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedValues[middle] ?? '') < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * True when at most `maxEditCount` insertions, deletions, substitutions or transpositions turn
 * `token` into `word`, or into a prefix of it if `isPrefix`.
 */
export function isWithinEditDistance(
  token: string,
  word: string,
  maxEditCount: number,
  isPrefix: boolean,
): boolean {
  function compareSuffixes(tokenOffset: number, wordOffset: number, editCount: number): boolean {
    while (tokenOffset < token.length && token[tokenOffset] === word[wordOffset]) {
      tokenOffset++;
      wordOffset++;
    }
    if (tokenOffset >= token.length) return isPrefix || word.length - wordOffset <= editCount;
    if (editCount === 0) return false;
    const isTransposed =
      token[tokenOffset] === word[wordOffset + 1] && token[tokenOffset + 1] === word[wordOffset];
    return (
      compareSuffixes(tokenOffset + 1, wordOffset + 1, editCount - 1) ||
      compareSuffixes(tokenOffset + 1, wordOffset, editCount - 1) ||
      compareSuffixes(tokenOffset, wordOffset + 1, editCount - 1) ||
      (isTransposed && compareSuffixes(tokenOffset + 2, wordOffset + 2, editCount - 1))
    );
  }
  return compareSuffixes(0, 0, maxEditCount);
}

export function isIndexedWord({ words }: SearchIndex, word: string): boolean {
  return words[findLowerBound(words, word)] === word;
}

/** Returns the phrases of the first `foodCount` foods that have a word with `stem`. */
export function findStemPhrases(index: SearchIndex, stem: string, foodCount: number): Set<number> {
  const stemIndex = findLowerBound(index.stems, stem);
  const wordIndexes = index.stems[stemIndex] === stem ? index.stemWordIndexes[stemIndex] : [];
  const phraseIndexes = new Set<number>();
  for (const wordIndex of wordIndexes ?? []) {
    for (const posting of index.postings[wordIndex] ?? []) {
      if ((index.phraseFoodIndexes[posting >> 1] ?? 0) >= foodCount) break;
      phraseIndexes.add(posting >> 1);
    }
  }
  return phraseIndexes;
}

/** Finds the indexed words that equal `token`, share its stem or start with it. */
export function matchWords(index: SearchIndex, token: string): WordMatches {
  const matches: WordMatches = new Map();
  const firstIndex = findLowerBound(index.words, token);
  for (let wordIndex = firstIndex; index.words[wordIndex]?.startsWith(token); wordIndex++)
    matches.set(wordIndex, MATCH_QUALITY.prefix);

  const stem = stemWord(token);
  const stemIndex = findLowerBound(index.stems, stem);
  if (index.stems[stemIndex] === stem) {
    for (const wordIndex of index.stemWordIndexes[stemIndex] ?? [])
      matches.set(wordIndex, MATCH_QUALITY.inflected);
  }
  if (index.words[firstIndex] === token) matches.set(firstIndex, MATCH_QUALITY.exact);
  return matches;
}

function rateMisspelling(token: string, word: string, maxEditCount: number): number {
  for (
    let editCount = Math.max(1, Math.abs(token.length - word.length));
    editCount <= maxEditCount;
    editCount++
  ) {
    if (isWithinEditDistance(token, word, editCount, false))
      return MATCH_QUALITY.typo - (editCount - 1) * QUALITY_LOSS_PER_EXTRA_TYPO;
  }
  return token[0] === word[0] && isWithinEditDistance(token, word, 1, true)
    ? MATCH_QUALITY.typoInPrefix
    : 0;
}

/** Extends `matchWords` by the words of which `token` is a misspelling. */
export function matchWordsWithTypos(index: SearchIndex, token: string): WordMatches {
  const matches = matchWords(index, token);
  if (token.length < MIN_LENGTH_FOR_ONE_TYPO || token < 'a') return matches;
  const maxEditCount = token.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  const tokenMask = computeLetterMask(token);
  const { words, letterMasks } = index;
  const firstCyrillicIndex = findLowerBound(words, 'а');
  const [startIndex, endIndex] =
    token < 'а' ? [0, firstCyrillicIndex] : [firstCyrillicIndex, words.length];
  for (let wordIndex = startIndex; wordIndex < endIndex; wordIndex++) {
    // Each letter that the word lacks costs one edit; `x & (x - 1)` clears one bit.
    let missingLetters = tokenMask & ~(letterMasks[wordIndex] ?? 0);
    missingLetters &= missingLetters - 1;
    if (maxEditCount === 2) missingLetters &= missingLetters - 1;
    if (missingLetters !== 0 || matches.has(wordIndex)) continue;
    const quality = rateMisspelling(token, words[wordIndex] ?? '', maxEditCount);
    if (quality > 0) matches.set(wordIndex, quality);
  }
  return matches;
}
