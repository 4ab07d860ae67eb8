import { groupBy } from '../../platform/common/collections';
import type { Language } from '../../platform/common/language';
import { isStopWord, stemWord, tokenizeText } from './tokenizer';

/** One name or synonym of a food. */
export interface SearchPhrase {
  text: string;
  foodIndex: number;
  language: Language;
  isSynonym: boolean;
}

export const PHRASE_FLAGS = { russian: 1, synonym: 2, negation: 4 };
const NEGATION_PATTERN = / (?:without|no|без) /;

/** An inverted index of parallel arrays, usable directly after `JSON.parse`. */
export interface SearchIndex {
  /** Sorted, so that the words with one prefix are adjacent. */
  words: string[];
  letterMasks: number[];
  /** Per word: `2 × phrase index`, plus 1 where the word starts the phrase. */
  postings: number[][];
  /** Sorted. */
  stems: string[];
  stemWordIndexes: number[][];
  phraseFoodIndexes: number[];
  phraseWordCounts: number[];
  phraseFlags: number[];
}

/** Returns a 30-bit set of the letters in `word`, a cheap lower bound for edit distances. */
export function computeLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) mask |= 1 << (word.charCodeAt(index) % 30);
  return mask;
}

function computePhraseFlags({ text, language, isSynonym }: SearchPhrase): number {
  return (
    (language === 'ru' ? PHRASE_FLAGS.russian : 0) |
    (isSynonym ? PHRASE_FLAGS.synonym : 0) |
    (NEGATION_PATTERN.test(text) ? PHRASE_FLAGS.negation : 0)
  );
}

export function buildSearchIndex(phrases: readonly SearchPhrase[]): SearchIndex {
  const phraseWords = phrases.map(({ text }) => [
    ...new Set(tokenizeText(text).filter((word) => !isStopWord(word))),
  ]);
  const occurrences = groupBy(
    phraseWords.flatMap((words, phraseIndex) =>
      words.map((word, position) => ({ word, posting: 2 * phraseIndex + Number(position === 0) })),
    ),
    ({ word }) => word,
  );
  const words = [...occurrences.keys()].sort();
  const wordsByStem = groupBy(words.entries(), ([, word]) => stemWord(word));
  const stems = [...wordsByStem.keys()].sort();
  return {
    words,
    letterMasks: words.map(computeLetterMask),
    postings: words.map((word) => (occurrences.get(word) ?? []).map(({ posting }) => posting)),
    stems,
    stemWordIndexes: stems.map((stem) => (wordsByStem.get(stem) ?? []).map(([index]) => index)),
    phraseFoodIndexes: phrases.map(({ foodIndex }) => foodIndex),
    phraseWordCounts: phraseWords.map(({ length }) => length),
    phraseFlags: phrases.map(computePhraseFlags),
  };
}
