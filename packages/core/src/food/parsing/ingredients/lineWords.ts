import type { Word } from '../vocabulary/wordClasses';

export const CAN_WORD = /^(cans?|tins?|canned|tinned|банк[аи]|банок)$/;

export function hasWord(words: readonly Word[], pattern: RegExp): boolean {
  return words.some(({ text }) => pattern.test(text));
}
