import type { CatalogFood } from '../../catalog/catalogTypes';
import { stemWord, tokenizeText } from '../../catalog/tokenizer';
import { isVariantModifier } from '../vocabulary/modifiers';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';

const MAX_QUERY_WORD_COUNT = 5;
/** A USDA name states the food in its first comma-separated parts; the rest are details. */
const SUBJECT_PART_COUNT = 3;
const SCORE_WEIGHTS = { matchedWord: 5, extraWord: -1, unrequestedRaw: -4 };

function listTerms(text: string): string[] {
  return tokenizeText(text).map(stemWord);
}

/** USDA writes brand names in capitals. */
function isOtherBrand(
  food: CatalogFood,
  queryTerms: ReadonlySet<string>,
  lexicon: Lexicon,
): boolean {
  const brandWords = food.name.en.match(/[A-Z'&]{3,}/g);
  return (
    brandWords !== null &&
    !listTerms(brandWords.join(' ')).some((term) => queryTerms.has(term) && !lexicon.isHead(term))
  );
}

/** True when the row is about the query's foods only, apart from a category such as "Snacks,". */
function hasSameSubject(
  food: CatalogFood,
  words: readonly Word[],
  head: string | undefined,
  lexicon: Lexicon,
): boolean {
  const [firstPart = [], ...otherParts] = food.name.en
    .split(',', SUBJECT_PART_COUNT)
    .map(listTerms);
  const subjectTerms = [...firstPart, ...otherParts.flat()];
  const hasCategory =
    otherParts.length > 0 &&
    firstPart.every((term) => lexicon.getNoun(term).isCategoryNoun || !lexicon.isHead(term));
  const isQueryTerm = (subjectTerm: string): boolean =>
    words.some(({ term }) => term === subjectTerm);
  // The word "game" does not name "Game meat, elk".
  const hasWholePart = [firstPart, ...otherParts].some((part) => part.every(isQueryTerm));
  return (
    (head ? hasCategory || firstPart.includes(head) : hasWholePart) &&
    words.every(
      (word) =>
        !(isContentWord(word) || lexicon.isInList(word.term, 'preserved')) ||
        subjectTerms.includes(word.term),
    ) &&
    subjectTerms
      .slice(hasCategory ? firstPart.length : 0)
      .every(
        (subjectTerm) =>
          !lexicon.isHead(subjectTerm) ||
          isVariantModifier(subjectTerm) ||
          isQueryTerm(subjectTerm),
      )
  );
}

/** Finds the plainest USDA row whose name has every content word. */
export function findReferenceFood(
  words: readonly Word[],
  head: string | undefined,
  lexicon: Lexicon,
): CatalogFood | undefined {
  const queryWords = words.filter(isContentWord).map(({ text }) => text);
  if (
    queryWords.length > MAX_QUERY_WORD_COUNT ||
    !queryWords.every((text) => /^[a-z]{3}/.test(text))
  )
    return undefined;
  const queryTerms = new Set(words.map(({ term }) => term));

  let bestFood: CatalogFood | undefined;
  let bestScore = -Infinity;
  for (const food of lexicon.searchNames(queryWords.join(' '))) {
    if (food.kind !== 'reference') continue;
    const terms = listTerms(food.name.en);
    const extraTerms = terms.filter((term) => !queryTerms.has(term));
    const score =
      SCORE_WEIGHTS.matchedWord * new Set(terms.filter((term) => queryTerms.has(term))).size +
      SCORE_WEIGHTS.extraWord * extraTerms.length +
      (extraTerms.includes('raw') ? SCORE_WEIGHTS.unrequestedRaw : 0);
    const isReadyToEat =
      terms.includes('prepared') ||
      terms.includes('cooked') ||
      !extraTerms.some((term) => lexicon.isInList(term, 'nonDefaultForm'));
    if (
      score > bestScore &&
      isReadyToEat &&
      !extraTerms.some((term) => lexicon.isInList(term, 'dietVariant')) &&
      !isOtherBrand(food, queryTerms, lexicon) &&
      hasSameSubject(food, words, head, lexicon)
    ) {
      bestFood = food;
      bestScore = score;
    }
  }
  return bestFood;
}
