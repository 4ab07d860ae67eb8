import type { WordMatches } from './matchWords';
import type { SearchIndex } from './searchIndex';

/** The arrays are indexed by phrase. */
export interface PhraseMatches {
  /** The phrases that match at least one token. */
  phraseIndexes: number[];
  matchedTokenCounts: Uint8Array;
  qualitySums: Uint16Array;
  /** 1 where the first token matches the first word. */
  leadingMatches: Uint8Array;
}

/** Accumulates, per phrase, the best match of each query token. */
export function matchPhrases(
  index: SearchIndex,
  matchesByToken: readonly WordMatches[],
): PhraseMatches {
  const phraseCount = index.phraseFoodIndexes.length;
  const phraseIndexes: number[] = [];
  const matchedTokenCounts = new Uint8Array(phraseCount);
  const qualitySums = new Uint16Array(phraseCount);
  const leadingMatches = new Uint8Array(phraseCount);
  const lastTokenIndexes = new Int8Array(phraseCount).fill(-1);
  const lastWordIndexes = new Int32Array(phraseCount).fill(-1);

  matchesByToken.forEach((matches, tokenIndex) => {
    for (const [wordIndex, quality] of [...matches].sort((first, second) => second[1] - first[1])) {
      const postings = index.postings[wordIndex] ?? [];
      // An indexed loop: iterators are several times slower without a JIT.
      for (let offset = 0; offset < postings.length; offset++) {
        const posting = postings[offset] ?? 0;
        const phraseIndex = posting >> 1;
        if (
          lastTokenIndexes[phraseIndex] === tokenIndex ||
          lastWordIndexes[phraseIndex] === wordIndex
        )
          continue;
        lastTokenIndexes[phraseIndex] = tokenIndex;
        lastWordIndexes[phraseIndex] = wordIndex;
        const previousCount = matchedTokenCounts[phraseIndex] ?? 0;
        if (previousCount === 0) phraseIndexes.push(phraseIndex);
        matchedTokenCounts[phraseIndex] = previousCount + 1;
        qualitySums[phraseIndex] = (qualitySums[phraseIndex] ?? 0) + quality;
        if (tokenIndex === 0) leadingMatches[phraseIndex] = posting & 1;
      }
    }
  });
  return { phraseIndexes, matchedTokenCounts, qualitySums, leadingMatches };
}
