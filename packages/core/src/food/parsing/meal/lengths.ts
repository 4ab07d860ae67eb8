import type { FoodNoun } from '../../catalog/vocabularyTypes';
import { readDimension } from '../measures/readUnit';
import type { Word } from '../vocabulary/wordClasses';

const INCHES_PER_FOOT = 12;

/** Replaces each length, such as "10-inch" or "30 см", by one word whose text is its inches. */
export function mergeLengths(words: readonly Word[]): Word[] {
  const mergedWords: Word[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] as Word;
    const length =
      word.term === 'footlong'
        ? { inches: INCHES_PER_FOOT, endIndex: index + 1 }
        : readDimension(words, index);
    index = length?.endIndex ?? index + 1;
    const end = words[index - 1]?.end ?? word.end;
    const text = `${length?.inches}"`;
    mergedWords.push(
      length ? { ...word, kind: 'length', wordClass: 'neutral', text, term: text, end } : word,
    );
  }
  return mergedWords;
}

/** Converts the length in `words` to the amount of one item, if `noun` has a reference length. */
export function convertLength(
  words: readonly Word[],
  noun: FoodNoun,
): Pick<NonNullable<FoodNoun['length']>, 'quantity' | 'unit'> | null {
  const length = words.find(({ kind }) => kind === 'length');
  if (!length || !noun.length) return null;
  const { inches, quantity, unit, exponent } = noun.length;
  return { quantity: quantity * (parseFloat(length.text) / inches) ** exponent, unit };
}
