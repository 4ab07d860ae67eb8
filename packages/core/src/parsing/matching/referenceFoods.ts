import type { CatalogFood } from '../../catalog/catalogTypes';
import { stemWord, tokenizeText } from '../../catalog/tokenizer';
import { createTermPredicate } from '../text/terms';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';

const MAX_QUERY_WORD_COUNT = 5;
const CANDIDATE_COUNT = 20;
/** A USDA name states the food in its first comma-separated parts; the rest are details. */
const SUBJECT_PART_COUNT = 3;
const MATCHED_WORD_WEIGHT = 5;

/** Forms that nobody means without saying so. */
const isUnusualForm = createTermPredicate(`babyfood infant formula dry dehydrated powder mix
  concentrate undiluted unprepared condensed dough imitation flour oil leaves`);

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
    !listTerms(brandWords.join(' ')).some((term) => queryTerms.has(term) && !lexicon.hasTerm(term))
  );
}

/** Finds the plainest catalog food, USDA rows included, whose name has every content word. */
export function findReferenceFood(
  words: readonly Word[],
  lexicon: Lexicon,
): CatalogFood | undefined {
  const contentWords = words.filter(isContentWord);
  if (
    contentWords.length > MAX_QUERY_WORD_COUNT ||
    !contentWords.every(({ text }) => /^[a-z]{3}/.test(text))
  )
    return undefined;
  const queryTerms = new Set(words.map(({ term }) => term));
  const query = contentWords.map(({ text }) => text).join(' ');

  let bestFood: CatalogFood | undefined;
  let bestScore = -Infinity;
  for (const food of lexicon.catalog.searchFoods(query, {
    language: 'en',
    limit: CANDIDATE_COUNT,
  })) {
    const terms = listTerms(food.name.en);
    const subjectTerms = listTerms(food.name.en.split(',', SUBJECT_PART_COUNT).join(' '));
    const extraTerms = terms.filter((term) => !queryTerms.has(term));
    const score = MATCHED_WORD_WEIGHT * (terms.length - extraTerms.length) - extraTerms.length;
    if (
      score > bestScore &&
      !isOtherBrand(food, queryTerms, lexicon) &&
      contentWords.every(({ term }) => subjectTerms.includes(term)) &&
      (terms.includes('prepared') || !extraTerms.some(isUnusualForm))
    ) {
      bestFood = food;
      bestScore = score;
    }
  }
  return bestFood;
}
