import { sumBy } from '../../../platform/common/numbers';
import type { BrandAlias } from '../../catalog/vocabularyTypes';
import type { Food } from '../../foods/food';
import { getAisle, isCatalogFood, isDrink } from '../foodTraits';
import { isIgnoredInName, type FoodName, type NameWord } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { readQuantity } from '../measures/quantities';
import { findMeasureUnit } from '../measureUnits';
import { readConnector } from '../vocabulary/connectors';
import { isContentWord, isProductWord, type Word, type WordClass } from '../vocabulary/wordClasses';

export const MAX_DISTANCE = 8;
const SCORE_WEIGHTS = { ownWord: 1, genericWord: 0.6, region: 0.45, defaultRegion: 0.01 };
export const MISSING_WEIGHTS: Record<WordClass, number> = {
  content: 0.2,
  variant: 0.5,
  neutral: 0.05,
  filler: 0.05,
};
const CATEGORY_ENERGY_TOLERANCE = 0.25;

export interface ProductMatch {
  food: Food;
  genericFoodId: string | null;
  /** The words beside the brand that name the product. */
  words: Word[];
  /** The other nouns of its phrase. */
  otherNouns: Word[];
  /** True when the phrase has only the brand and an amount. */
  isAlone: boolean;
  missingWeight: number;
  score: number;
}

export interface BrandSpan extends BrandAlias {
  index: number;
  endIndex: number;
  hasPreposition: boolean;
  /** True for a chain that says where the foods are from: "at KFC", "KFC: 2 wings". */
  isSetting: boolean;
}

/** Lists the words from `index` to the phrase's edge. A connector before one of `joinedTerms` is no edge. */
export function listNeighbors(
  words: readonly Word[],
  index: number,
  step: 1 | -1,
  joinedTerms: readonly string[],
): Word[] {
  const neighbors: Word[] = [];
  for (let cursor = index; Math.abs(cursor - index) < MAX_DISTANCE; cursor += step) {
    const word = words[cursor];
    if (!word || isProductWord(word) || word.text === ':') break;
    const relation = readConnector(words, cursor)?.relation;
    if (
      relation === 'separate' ||
      (relation && !joinedTerms.includes(words[cursor + step]?.term ?? ''))
    )
      break;
    if (word.kind !== 'symbol' && !isIgnoredInName(word.text)) neighbors.push(word);
  }
  return neighbors;
}

/** True for the noun of "чипсы Принглс", whose own food is like `product`. */
function isCategoryOf(product: Food, word: Word, lexicon: Lexicon): boolean {
  const { isCategoryNoun, isCompoundHead, isSideDish } = lexicon.getNoun(word.term);
  const food =
    (isCategoryNoun || isCompoundHead || isSideDish) &&
    lexicon.listNames(word.term).find(({ words }) => words.length === 1)?.food;
  if (!food || getAisle(food) !== getAisle(product) || getAisle(food) === 'other') return false;
  return (
    Math.abs(food.per100g.kcal - product.per100g.kcal) <
      CATEGORY_ENERGY_TOLERANCE * food.per100g.kcal && !isDrink(food)
  );
}

export function matchProduct(
  names: readonly FoodName[],
  words: readonly Word[],
  span: BrandSpan,
  lexicon: Lexicon,
): ProductMatch {
  const { food } = names[0] as FoodName;
  const product = isCatalogFood(food) ? food.product : undefined;
  const getTerm = ({ term }: NameWord): string => term.replace(/^-/, '');
  const joinedTerms = names.flatMap((name) =>
    name.connector ? name.words.slice(1).map(getTerm) : [],
  );
  const neighbors = [
    ...listNeighbors(words, span.index - (span.hasPreposition ? 2 : 1), -1, joinedTerms),
    ...listNeighbors(words, span.endIndex, 1, joinedTerms),
  ];
  const isSameWord = (word: Word, nameWord: NameWord): boolean =>
    word.term === getTerm(nameWord) || lexicon.listSubstitutes(word.term).includes(nameWord.term);
  const missingWeights = names.map((name) =>
    sumBy(name.words, (nameWord) =>
      neighbors.some((word) => isSameWord(word, nameWord))
        ? 0
        : MISSING_WEIGHTS[nameWord.wordClass],
    ),
  );
  // A number or unit is an amount, unless the whole name is present: "4 Kit Kats", "Kit Kat 4 finger".
  const ownWords = neighbors.filter((word) =>
    names.some(
      (name, index) =>
        (missingWeights[index] === 0 ||
          (word.text === '0' && word === words[span.endIndex]) ||
          (['content', 'variant'].includes(word.wordClass) && !findMeasureUnit(word.term))) &&
        name.words.some((nameWord) => isSameWord(word, nameWord)) &&
        (word.kind !== 'number' || name.words.length > 1 || word === words[span.endIndex]),
    ),
  );
  const nouns = neighbors.filter(
    (word) => isContentWord(word) && !ownWords.includes(word) && !readQuantity([word], 0),
  );
  const genericWords = nouns.filter(
    (word) =>
      lexicon.getFoodIds(word.term).has(product?.genericFoodId ?? '') ||
      isCategoryOf(food, word, lexicon),
  );
  const isInRegion = product?.regions.includes(lexicon.region) ?? false;
  const missingWeight = Math.min(...missingWeights);
  return {
    food,
    genericFoodId: product?.genericFoodId ?? null,
    words: [...ownWords, ...genericWords],
    otherNouns: nouns.filter((word) => !genericWords.includes(word)),
    isAlone:
      !span.hasPreposition &&
      words[span.index]?.wordClass !== 'filler' &&
      neighbors.every((word) => word.wordClass === 'neutral' || readQuantity([word], 0)),
    missingWeight,
    score:
      SCORE_WEIGHTS.ownWord * ownWords.length +
      SCORE_WEIGHTS.genericWord * genericWords.length +
      (isInRegion ? SCORE_WEIGHTS.region : 0) +
      (product?.regions.includes('US') ? SCORE_WEIGHTS.defaultRegion : 0) -
      missingWeight,
  };
}
