import { groupBy } from '../../../platform/common/collections';
import { getAmountGrams, type UnitKey } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { findFoodUnit, isCatalogFood } from '../foodTraits';
import { isIgnoredInName, type FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { matchName } from '../matching/matchName';
import { hasNameWithTerms } from '../matching/spelling';
import { skipTerms } from '../text/tokens';
import { createProductTerm, isContentWord, type Word } from '../vocabulary/wordClasses';
import {
  listNeighbors,
  matchProduct,
  MAX_DISTANCE,
  MISSING_WEIGHTS,
  type BrandSpan,
  type ProductMatch,
} from './matchProduct';

/** Products whose scores differ by less are equally likely. */
const MIN_SCORE_MARGIN = 0.1;
const EQUIVALENCE_TOLERANCE = 0.07;
const PACKAGE_KEYS: readonly UnitKey[] = ['piece', 'bar', 'can', 'package', 'slice'];
const BRAND_PREPOSITION = /^(from|at|by|to|из|в|во|от)$/;

/** True when `words` also name an everyday food with the energy of `product`; its row has more nutrients. */
function hasEverydayEquivalent(product: Food, words: readonly Word[], lexicon: Lexicon): boolean {
  const match = matchName(words, lexicon, null);
  if (match?.missingWords.length !== 0 || match.unexplainedWords.length > 0) return false;
  const { food } = match.name;
  const isClose = (first: number, second: number): boolean =>
    Math.abs(first - second) <= 2 + EQUIVALENCE_TOLERANCE * second;
  return (
    food !== product &&
    words.every(({ wordClass }) => wordClass !== 'neutral') &&
    isClose(food.per100g.kcal, product.per100g.kcal) &&
    product.units.every(
      ({ key, grams }) =>
        !PACKAGE_KEYS.includes(key) || isClose(findFoodUnit(food, [key])?.grams ?? 0, grams),
    ) &&
    isClose(getAmountGrams(food.defaultAmount), getAmountGrams(product.defaultAmount))
  );
}

/** False for "Oreo milkshake" and "Starbucks oat latte", which are other foods than the product. */
function isPlausible(
  { words, otherNouns, missingWeight, isAlone }: ProductMatch,
  span: BrandSpan,
  lexicon: Lexicon,
): boolean {
  if (
    words.length === 0 &&
    (missingWeight > 0 || (span.isCommonWord && !isAlone) || span.isSetting)
  )
    return false;
  return !otherNouns.some(({ term }) => {
    const noun = lexicon.getNoun(term);
    return span.isChain || span.isCommonWord
      ? lexicon.hasTerm(term)
      : words.length === 0 && !noun.isFlavoring && (noun.isCompoundHead || noun.isBread);
  });
}

/** Returns the words that replace the brand's, and the words beside it that they include. */
function resolveBrand(
  words: readonly Word[],
  span: BrandSpan,
  lexicon: Lexicon,
): { replacement: Word[]; mergedWords: Word[] } | null {
  const brandWords = words.slice(span.index, span.endIndex);
  const nearbyTerms = words
    .slice(Math.max(0, span.index - MAX_DISTANCE), span.endIndex + MAX_DISTANCE)
    .flatMap(({ term }) => [term, ...lexicon.listSubstitutes(term)]);
  const nearbyFoodIds = nearbyTerms.map(lexicon.getFoodIds);
  const isCandidate = ({ food, words: nameWords }: FoodName, index: number): boolean =>
    nameWords.length === 0 ||
    nameWords.some(({ term }) => nearbyTerms.includes(term.replace('-', ''))) ||
    (index === 0 &&
      isCatalogFood(food) &&
      nearbyFoodIds.some((ids) => ids.has(food.product?.genericFoodId ?? '')));
  const matches = [...groupBy(lexicon.listNames(span.brandTerm), ({ foodId }) => foodId).values()]
    .filter((names) => names.some(isCandidate))
    .map((names) => matchProduct(names, words, span, lexicon))
    .sort((first, second) => second.score - first.score);
  const [match, nextMatch] = matches.filter((candidate) => isPlausible(candidate, span, lexicon));
  const mergedWords = [...brandWords, ...(match?.words ?? [])].sort(
    (first, second) => first.start - second.start,
  );
  const word: Word = {
    kind: 'name',
    wordClass: 'variant',
    text: mergedWords.map(({ text }) => text).join(' '),
    term: `${span.brandTerm}?`,
    start: mergedWords[0]?.start ?? 0,
    end: mergedWords[mergedWords.length - 1]?.end ?? 0,
  };
  // "Monster Munch" and "Philadelphia roll" are other foods' names.
  const nextWord = words[span.endIndex];
  if (
    nextWord &&
    !mergedWords.includes(nextWord) &&
    brandWords.length === 1 &&
    hasNameWithTerms(nextWord.term, span.terms[0] ?? '', lexicon)
  )
    return null;
  if (match) {
    if (
      !span.isChain &&
      match.otherNouns.length === 0 &&
      hasEverydayEquivalent(match.food, mergedWords, lexicon)
    )
      return null;
    // "McDonald's fries" lacks only a word that "fries" implies.
    const isImplied = matchName(match.words, lexicon)?.name.foodId === match.genericFoodId;
    const isGuess =
      (span.isChain && match.words.length === 0) ||
      match.missingWeight >= (isImplied ? MISSING_WEIGHTS.variant : 2 * MISSING_WEIGHTS.content) ||
      (!isImplied &&
        match.missingWeight >= MISSING_WEIGHTS.content &&
        (span.isChain || match.score - (nextMatch?.score ?? 0) < MIN_SCORE_MARGIN));
    const productWord: Word = {
      ...word,
      wordClass: 'content',
      term: createProductTerm(match.food.id),
      ...(span.isChain && { chainTerm: span.brandTerm }),
    };
    // The unexplained brand word marks the item for review.
    return { replacement: isGuess ? [word, productWord] : [productWord], mergedWords };
  }
  const hasFood = [
    ...listNeighbors(words, span.index - 1, -1, []),
    ...listNeighbors(words, span.endIndex, 1, []),
  ].some(isContentWord);
  if (span.isSetting || (span.isChain && hasFood && !span.isCommonWord))
    return {
      replacement: [{ ...word, wordClass: 'filler', chainTerm: span.brandTerm }],
      mergedWords,
    };
  const isKnown = matchName(brandWords, lexicon)?.unexplainedWords.length === 0;
  if (span.isCommonWord || isKnown) return null;
  return { replacement: [hasFood ? word : { ...word, wordClass: 'content' }], mergedWords };
}

/** Replaces each brand and the words that name its product by one word, hidden from the grammar. */
export function mergeProductNames(
  sentenceWords: readonly Word[],
  lexicon: Lexicon,
): readonly Word[] {
  let words = sentenceWords;
  for (let index = 0; index < words.length; index += 1) {
    const alias = lexicon.brandAliases
      .get(words[index]?.term ?? '')
      ?.find(
        ({ terms, prefix }) =>
          skipTerms(words, index, terms) > index && words[index]?.text.startsWith(prefix),
      );
    if (!alias) continue;
    const endIndex = skipTerms(words, index, alias.terms);
    const hasPreposition = BRAND_PREPOSITION.test(words[index - 1]?.text ?? '');
    const isSetting =
      alias.isChain && (hasPreposition || /^[:,.\n]$/.test(words[endIndex]?.text ?? ''));
    const result = resolveBrand(
      words,
      { ...alias, index, endIndex, hasPreposition, isSetting },
      lexicon,
    );
    if (!result) continue;
    const { replacement, mergedWords } = result;
    const lastWord = mergedWords[mergedWords.length - 1];
    index = words.indexOf(mergedWords[0] as Word);
    const innerWords = words.slice(index, words.indexOf(lastWord as Word) + 1);
    const keptWords = innerWords.filter(
      (word) =>
        !mergedWords.includes(word) && word.kind !== 'symbol' && !isIgnoredInName(word.text),
    );
    words = [
      ...words.slice(0, index),
      ...keptWords,
      ...replacement,
      ...words.slice(index + innerWords.length),
    ];
  }
  return words;
}
