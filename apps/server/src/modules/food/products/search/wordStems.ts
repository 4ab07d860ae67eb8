import { stemWord } from '@tarelka/core/food/catalog/tokenizer';

const MAX_CACHED_STEM_COUNT = 20_000;
const stemsByWord = new Map<string, string>();

/** A cached `stemWord`: one search stems the same few hundred words thousands of times. */
export function getStem(word: string): string {
  let stem = stemsByWord.get(word);
  if (stem === undefined) {
    if (stemsByWord.size === MAX_CACHED_STEM_COUNT) stemsByWord.clear();
    stemsByWord.set(word, (stem = stemWord(word)));
  }
  return stem;
}
