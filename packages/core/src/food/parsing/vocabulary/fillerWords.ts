import { splitWordList } from '../text/terms';
import words from './words.json';

/** Compared by spelling, because stems would collide with foods ("перед" and "перец"). */
const FILLER_WORDS = new Set(words.filler.flatMap(splitWordList));

/** Endings of English participles and adverbs, and of Russian past-tense verbs. */
const PROSE_ENDING = /[a-z]{3}(ed|ing|ly)$|[а-я]{2}[аеиыя]л(а|и|ся|ась|ись)?$/;

/** True for a word of the prose around foods, which says nothing about them. */
export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word);
}

export function hasProseEnding(word: string): boolean {
  return PROSE_ENDING.test(word);
}
