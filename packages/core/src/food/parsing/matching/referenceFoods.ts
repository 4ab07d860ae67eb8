import { sumBy } from '../../../platform/common/numbers';
import type { CatalogFood } from '../../catalog/catalogTypes';
import { stemWord, tokenizeText } from '../../catalog/tokenizer';
import { isContentWord, isVariantModifier, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';

const MAX_QUERY_WORD_COUNT = 5;
/** A USDA name states the food in its first comma-separated parts; the rest are details. */
const SUBJECT_PART_COUNT = 3;
const SCORE_WEIGHTS = { matchedWord: 5, extraWord: -1, unrequestedRaw: -5 };

function listTerms(text: string): string[] {
  return tokenizeText(text).map(stemWord);
}

/** True when the row is about the foods of `words` only, apart from a category such as "Snacks,". */
function hasSameSubject(
  name: string,
  words: readonly Word[],
  head: string | undefined,
  lexicon: Lexicon,
): boolean {
  const parts = name.split(',', SUBJECT_PART_COUNT).map(listTerms);
  const [firstPart = [], ...details] = parts;
  const isStated = (term: string): boolean => words.some((word) => word.term === term);
  const isStatedPart = (part: string[]): boolean => part.every(isStated);
  const isOtherFood = (term: string): boolean =>
    lexicon.isHead(term) && !isStated(term) && !isVariantModifier(term);
  const hasCategory = firstPart.every(
    (term) => lexicon.getNoun(term).isCategoryNoun || !lexicon.isHead(term),
  );
  // USDA writes brand names in capitals.
  const brandTerms = listTerms(name.match(/[A-Z'&]{3,}/g)?.join(' ') ?? '');
  return (
    (!brandTerms[0] || brandTerms.some((term) => isStated(term) && !lexicon.isHead(term))) &&
    // The word "game" does not name "Game meat, elk".
    (head ? hasCategory || firstPart.includes(head) : parts.slice(0, 2).some(isStatedPart)) &&
    words.filter(isContentWord).every(({ term }) => parts.flat().includes(term)) &&
    !(hasCategory ? details : parts).flat().some(isOtherFood)
  );
}

/** Finds the plainest USDA row whose name has every content word. */
export function findReferenceFood(
  words: readonly Word[],
  head: string | undefined,
  lexicon: Lexicon,
): CatalogFood | undefined {
  const query = words.filter(isContentWord).map(({ text }) => text);
  if (query.length > MAX_QUERY_WORD_COUNT || !query.every((text) => /^[a-z]{3}/.test(text)))
    return undefined;
  const candidates = lexicon.searchNames(query.join(' ')).flatMap((food) => {
    if (food.kind !== 'reference' || !hasSameSubject(food.name.en, words, head, lexicon)) return [];
    const isPrepared = /\b(prepared|cooked)/.test(food.name.en);
    const score = sumBy([...new Set(listTerms(food.name.en))], (term) => {
      if (words.some((word) => word.term === term)) return SCORE_WEIGHTS.matchedWord;
      if (
        lexicon.isInList(term, 'dietVariant') ||
        (!isPrepared && lexicon.isInList(term, 'nonDefaultForm'))
      )
        return -Infinity;
      return term === 'raw' ? SCORE_WEIGHTS.unrequestedRaw : SCORE_WEIGHTS.extraWord;
    });
    return score > -Infinity ? { food, score } : [];
  });
  return candidates.sort((first, second) => second.score - first.score)[0]?.food;
}
