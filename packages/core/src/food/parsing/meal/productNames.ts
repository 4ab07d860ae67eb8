import { groupBy } from '../../../platform/common/collections';
import { sumBy } from '../../../platform/common/numbers';
import type { CatalogFood } from '../../catalog/catalogTypes';
import type { BrandAlias } from '../../catalog/vocabularyTypes';
import { getAmountGrams } from '../../foods/amount';
import { findFoodUnit } from '../foodTraits';
import { isIgnoredInName, type FoodName, type NameWord } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { matchName } from '../matching/matchName';
import { hasNameWithTerms } from '../matching/spelling';
import { isNumeral } from '../measures/numberWords';
import { findMeasureUnit } from '../measureUnits';
import { WORD_PATTERNS } from '../text/terms';
import { joinRanges, skipTerms } from '../text/tokens';
import { readConnector } from '../vocabulary/connectors';
import {
  createProductTerm,
  isContentWord,
  isFoodWord,
  isProductWord,
  type Word,
} from '../vocabulary/wordClasses';

const MAX_DISTANCE = 8;
const SCORE_WEIGHTS = { genericWord: 0.6, region: 0.45, defaultRegion: 0.01 };
const MISSING_WEIGHTS = { content: 0.2, variant: 0.5, neutral: 0.05, filler: 0.05 };
const EQUIVALENCE_TOLERANCE = 0.07;
const PACKAGE_KEY = /^(piece|bar|can|package|slice)$/;

interface BrandSpan extends BrandAlias {
  index: number;
  endIndex: number;
  /** The whole sentence. */
  words: readonly Word[];
  hasPreposition: boolean;
}

interface ProductMatch {
  food: CatalogFood;
  /** The words beside the brand that name the product, and the other nouns of its phrase. */
  words: Word[];
  otherNouns: Word[];
  missingWeight: number;
  score: number;
}

/** Lists the other words of the brand's phrase, which continues past a connector before `joinedTerms`. */
function listNeighbors(span: BrandSpan, joinedTerms: string[] = []): Word[] {
  const { words } = span;
  const neighbors: Word[] = [];
  for (const step of [-1, 1]) {
    const index = step < 0 ? span.index - (span.hasPreposition ? 2 : 1) : span.endIndex;
    for (let cursor = index; Math.abs(cursor - index) < MAX_DISTANCE; cursor += step) {
      const word = words[cursor];
      if (!word || isProductWord(word) || word.text === ':') break;
      if (readConnector(words, cursor) && !joinedTerms.includes(words[cursor + step]?.term ?? ''))
        break;
      if (!isIgnoredInName(word.text)) neighbors.push(word);
    }
  }
  return neighbors;
}

/** Scores the `names` of one product against the words beside its brand. */
function matchProduct(names: FoodName[], span: BrandSpan, lexicon: Lexicon): ProductMatch {
  const food = names[0]?.food as CatalogFood;
  const { regions = [], genericFoodId } = food.product ?? {};
  const getTerm = ({ term }: NameWord): string => term.replace('-', '');
  const neighbors = listNeighbors(
    span,
    names.flatMap((name) => (name.connector ? name.words.map(getTerm) : [])),
  );
  const isSameWord = (word: Word, nameWord: NameWord): boolean =>
    word.term === getTerm(nameWord) || lexicon.listSubstitutes(word.term).includes(nameWord.term);
  const missingWeights = names.map((name) =>
    sumBy(name.words, (own) =>
      neighbors.some((word) => isSameWord(word, own)) ? 0 : MISSING_WEIGHTS[own.wordClass],
    ),
  );
  const isAmount = (word: Word): boolean =>
    isFoodWord(word)
      ? !!findMeasureUnit(word.term)
      : !neighbors.some(({ text }) => WORD_PATTERNS.lengthUnit.test(text));
  // A number or unit is an amount, unless the whole name is present: "4 Kit Kats", "Kit Kat 4 finger".
  const ownWords = neighbors.filter((word) =>
    names.some(
      (name, index) =>
        (missingWeights[index] === 0 || !isAmount(word)) &&
        name.words.some((own) => isSameWord(word, own)) &&
        (word.kind !== 'number' || name.words.length > 1 || word === span.words[span.endIndex]),
    ),
  );
  const nouns = neighbors.filter(
    (word) => isContentWord(word) && !ownWords.includes(word) && !isNumeral(word),
  );
  // The noun of "чипсы Принглс" names the product's kind.
  const isOwnKind = ({ foodId, words, noun }: FoodName): boolean =>
    foodId === genericFoodId ||
    (words.length === 1 &&
      food.aisle === 'snacks' &&
      (noun.isCompoundHead || noun.isSideDish) &&
      lexicon.catalog.getFood(foodId)?.aisle === 'snacks');
  const genericWords = nouns.filter(({ term }) => lexicon.listNames(term).some(isOwnKind));
  const missingWeight = Math.min(...missingWeights);
  const regionScore = regions.includes(lexicon.region)
    ? SCORE_WEIGHTS.region
    : Number(regions.includes('US')) * SCORE_WEIGHTS.defaultRegion;
  const wordScore = ownWords.length + SCORE_WEIGHTS.genericWord * genericWords.length;
  const score = wordScore + regionScore - missingWeight;
  const otherNouns = nouns.filter((word) => !genericWords.includes(word));
  return { food, words: [...ownWords, ...genericWords], otherNouns, missingWeight, score };
}

/** Finds the brand's best product. "Oreo milkshake" and "Starbucks oat latte" are none. */
function findProduct(
  span: BrandSpan,
  isSetting: boolean,
  lexicon: Lexicon,
): ProductMatch | undefined {
  const neighbors = listNeighbors(span);
  const terms = neighbors.flatMap(({ term }) => [term, ...lexicon.listSubstitutes(term)]);
  const isCandidate = (name: FoodName): boolean =>
    name.words.length === 0 ||
    name.words.some(({ term }) => terms.includes(term) || term.startsWith('-')) ||
    terms.some((term) =>
      lexicon.getFoodIds(term).has((name.food as CatalogFood).product?.genericFoodId ?? ''),
    );
  const isAlone = neighbors.every((word) => word.wordClass === 'neutral' || isNumeral(word));
  // "Campbell's tomato soup" is closer to any tomato soup than to the brand's chicken soup.
  const generic = matchName(neighbors, lexicon);
  const isGenericName =
    !!generic?.name.words[1] && !generic.missingWords[0] && !generic.unexplainedWords[0];
  const isPlausible = ({ words: { length }, otherNouns, missingWeight }: ProductMatch): boolean =>
    (length > 0 || (missingWeight === 0 && !isSetting && (isAlone || !span.isCommonWord))) &&
    !otherNouns.some(({ term }) => {
      const { isFlavoring, isCompoundHead } = lexicon.getNoun(term);
      return span.isChain || span.isCommonWord || isGenericName
        ? lexicon.hasTerm(term)
        : length === 0 && isCompoundHead && !isFlavoring;
    });
  return [...groupBy(lexicon.listNames(span.brandTerm), ({ foodId }) => foodId).values()]
    .filter((names) => names.some(isCandidate))
    .map((names) => matchProduct(names, span, lexicon))
    .sort((first, second) => second.score - first.score)
    .find(isPlausible);
}

/** True when `words` also name an everyday food with the energy of `product`; its row has more nutrients. */
function hasEverydayEquivalent(product: CatalogFood, words: Word[], lexicon: Lexicon): boolean {
  const match = matchName(words, lexicon, null);
  if (match?.missingWords.length !== 0 || match.name.words.length < words.length) return false;
  const { food } = match.name;
  const isClose = (first: number, second: number): boolean =>
    Math.abs(first - second) <= 2 + EQUIVALENCE_TOLERANCE * second;
  return (
    isClose(food.per100g.kcal, product.per100g.kcal) &&
    isClose(getAmountGrams(food.defaultAmount), getAmountGrams(product.defaultAmount)) &&
    product.units.every(
      ({ key, grams }) =>
        !PACKAGE_KEY.test(key) || isClose(findFoodUnit(food, [key])?.grams ?? 0, grams),
    )
  );
}

/** Returns the words of the brand and its product, and the changes that make each new word of them. */
function resolveBrand(
  span: BrandSpan,
  lexicon: Lexicon,
): [merged: Word[], ...replacement: Partial<Word>[]] | null {
  const { words, isChain, isCommonWord, brandTerm } = span;
  const brandWords = words.slice(span.index, span.endIndex);
  const next = words[span.endIndex];
  // A chain may only say where the foods are from: "at KFC", "KFC: 2 wings".
  const isSetting = isChain && (span.hasPreposition || /^[:,.\n]$/.test(next?.text ?? ''));
  const match = findProduct(span, isSetting, lexicon);
  const merged = words.filter((word) => brandWords.includes(word) || match?.words.includes(word));
  // "Monster Munch" and "Philadelphia roll" are other foods' names.
  if (next && !merged.includes(next) && hasNameWithTerms(next.term, span.terms.join(), lexicon))
    return null;
  if (!match) {
    const hasFood = listNeighbors(span).some(isContentWord);
    if (isSetting || (isChain && hasFood && !isCommonWord))
      return [merged, { wordClass: 'filler', chainTerm: brandTerm }];
    const isKnown = isCommonWord || matchName(brandWords, lexicon)?.unexplainedWords.length === 0;
    return isKnown ? null : [merged, hasFood ? {} : { wordClass: 'content' }];
  }
  if (!isChain && !match.otherNouns[0] && hasEverydayEquivalent(match.food, merged, lexicon))
    return null;
  // "McDonald's fries" lacks only a word that "fries" implies.
  const isImplied =
    matchName(match.words, lexicon)?.name.foodId === match.food.product?.genericFoodId;
  const maxMissingWeight = isImplied
    ? MISSING_WEIGHTS.variant
    : MISSING_WEIGHTS.content * (isChain ? 1 : 2);
  const isGuess = (isChain && match.words.length === 0) || match.missingWeight >= maxMissingWeight;
  const term = createProductTerm(match.food.id);
  const chainTerm = isChain ? brandTerm : undefined;
  // An unexplained brand word before the product marks it for review.
  return [merged, ...(isGuess ? [{}] : []), { wordClass: 'content', term, chainTerm }];
}

/** Replaces each brand and the words that name its product by one word, hidden from the grammar. */
export function mergeProductNames(sentenceWords: readonly Word[], lexicon: Lexicon): Word[] {
  const words = [...sentenceWords];
  for (let index = 0; index < words.length; index += 1) {
    const { term, text } = words[index] as Word;
    const isPresent = ({ terms, prefix }: BrandAlias): boolean =>
      skipTerms(words, index, terms) > index && text.startsWith(prefix);
    const alias = lexicon.brandAliases.get(term)?.find(isPresent);
    if (!alias) continue;
    const endIndex = skipTerms(words, index, alias.terms);
    const hasPreposition = WORD_PATTERNS.brandPreposition.test(words[index - 1]?.text ?? '');
    const [merged = [], ...changes] =
      resolveBrand({ ...alias, words, index, endIndex, hasPreposition }, lexicon) ?? [];
    const [first, last] = [merged[0], merged.at(-1)];
    if (!first || !last) continue;
    const name: Word = {
      kind: 'name',
      wordClass: 'variant',
      text: merged.map((word) => word.text).join(' '),
      term: `${alias.brandTerm}?`,
      ...joinRanges([first, last]),
    };
    index = words.indexOf(first);
    const inner = words.slice(index, words.indexOf(last) + 1);
    const kept = inner.filter(
      (word) => !merged.includes(word) && word.kind !== 'symbol' && !isIgnoredInName(word.text),
    );
    const names = changes.map((change) => ({ ...name, ...change }));
    words.splice(index, inner.length, ...kept, ...names);
  }
  return words;
}
