import { buildRecord } from '../../../platform/common/collections';
import { stemWord } from '../../catalog/tokenizer';
import patterns from '../vocabulary/wordPatterns.json' with { type: 'json' };

/** Classes of words that are told by their spelling rather than their stem. */
export const WORD_PATTERNS = buildRecord(
  Object.keys(patterns) as (keyof typeof patterns)[],
  (key) => new RegExp(patterns[key]),
);

export function isCyrillic(word: string): boolean {
  return /[а-я]/.test(word);
}

export function splitWordList(words: string): string[] {
  return words.trim().split(/\s+/);
}

/** Maps every inflection of the listed words to the key of their list; stems them on first use. */
export function createTermLookup<Key extends string>(
  wordsByKey: Record<Key, string>,
): (term: string) => Key | undefined {
  let keysByTerm: Map<string, Key> | undefined;
  return (term) => {
    keysByTerm ??= new Map(
      (Object.entries(wordsByKey) as [Key, string][]).flatMap(([key, words]) =>
        splitWordList(words).map((word) => [stemWord(word), key] as const),
      ),
    );
    return keysByTerm.get(term);
  };
}

/** Returns a membership test for the whitespace-separated `words`, in any inflection. */
export function createTermPredicate(...words: string[]): (term: string) => boolean {
  const findKey = createTermLookup({ member: words.join(' ') });
  return (term) => findKey(term) !== undefined;
}
