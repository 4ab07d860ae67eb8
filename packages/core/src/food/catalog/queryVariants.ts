import { isIndexedWord, matchWords } from './matchWords';
import type { SearchIndex } from './searchIndex';
import { tokenizeText } from './tokenizer';

const MIN_WORD_LENGTH = 3;
const LATIN_KEYS = "qwertyuiop[]asdfghjkl;'zxcvbnm,.`";
const CYRILLIC_KEYS = 'йцукенгшщзхъфывапролджэячсмитьбюё';

function switchKeyboardLayout(text: string): string {
  return Array.from(
    text.toLowerCase(),
    (key) =>
      CYRILLIC_KEYS[LATIN_KEYS.indexOf(key)] ?? LATIN_KEYS[CYRILLIC_KEYS.indexOf(key)] ?? key,
  ).join('');
}

function listWordSplits(index: SearchIndex, word: string): string[] {
  const splits: string[] = [];
  for (let offset = MIN_WORD_LENGTH; offset <= word.length - MIN_WORD_LENGTH; offset++) {
    const parts = [word.slice(0, offset), word.slice(offset)];
    if (parts.every((part) => isIndexedWord(index, part))) splits.push(parts.join(' '));
  }
  return splits;
}

/**
 * Lists corrections of `query` for a missing space ("peanutbutter"), an extra space ("water melon")
 * and the wrong keyboard layout (QWERTY or ЙЦУКЕН).
 */
export function listQueryVariants(index: SearchIndex, query: string): string[] {
  const words = tokenizeText(query);
  const variants: string[] = [];
  if (words.length === 1) variants.push(...listWordSplits(index, words.join('')));
  if (words.length === 2) variants.push(words.join(''));
  if (words.some((word) => word.length >= MIN_WORD_LENGTH && matchWords(index, word).size === 0))
    variants.push(switchKeyboardLayout(query));
  return variants;
}
