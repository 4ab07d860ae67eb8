import { groupBy } from '../../../platform/common/collections';
import { sumBy } from '../../../platform/common/numbers';
import type { CatalogFood } from '../../catalog/catalogTypes';
import type { BrandAlias } from '../../catalog/vocabularyTypes';
import { isIgnoredInName, type FoodName, type NameWord } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { matchName } from '../matching/matchName';
import { isAmountToken, isNumeral } from '../measures/numberWords';
import { WORD_PATTERNS } from '../text/terms';
import { readConnector } from '../vocabulary/connectors';
import { isContentWord, isProductWord, type Word } from '../vocabulary/wordClasses';

const MAX_DISTANCE = 8;
const SCORE_WEIGHTS = { genericWord: 0.6, region: 0.45, defaultRegion: 0.01 };
const MISSING_WEIGHTS = { content: 0.2, variant: 0.5, neutral: 0.05, filler: 0.001, name: 0.02 };

/** Without `terms`, it finds a chain's item apart from the chain's name. */
export type Brand = Omit<BrandAlias, 'prefix'>;

export interface BrandSpan extends Brand {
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
export function listNeighbors(span: BrandSpan, joinedTerms: string[] = []): Word[] {
  const { words } = span;
  const neighbors: Word[] = [];
  for (const step of [-1, 1]) {
    const index = step < 0 ? span.index - (span.hasPreposition ? 2 : 1) : span.endIndex;
    for (let cursor = index; Math.abs(cursor - index) < MAX_DISTANCE; cursor += step) {
      const word = words[cursor];
      if (!word || isProductWord(word) || word.text === ':') break;
      const relation = readConnector(words, cursor)?.relation;
      const sign = relation === 'without' ? '-' : '';
      if (relation && !joinedTerms.includes(sign + words[cursor + step]?.term)) break;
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
    names.flatMap((name) => (name.connector ? name.words.map(({ term }) => term) : [])),
  );
  const isSameWord = (word: Word, nameWord: NameWord): boolean =>
    word.term === getTerm(nameWord) || lexicon.listSubstitutes(word.term).includes(nameWord.term);
  const sumMissing = (name: FoodName): number =>
    sumBy(name.words, (own) => {
      const word = neighbors.find((other) => isSameWord(other, own));
      return word?.term === getTerm(own) ? 0 : MISSING_WEIGHTS[word ? 'filler' : own.wordClass];
    });
  const hasLength = neighbors.some(({ text }) => WORD_PATTERNS.lengthUnit.test(text));
  const isAmount = (word: Word): boolean => isAmountToken(word) || /^sized?$/.test(word.text);
  // A number or unit is an amount, unless the whole name is present: "4 Kit Kats", "Kit Kat 4 finger".
  const isInName = (word: Word, name: FoodName): boolean =>
    name.words.some((own) => isSameWord(word, own)) &&
    (hasLength || !isAmount(word) || sumMissing(name) < MISSING_WEIGHTS.name) &&
    (word.kind !== 'number' || name.words.length > 1 || word === span.words[span.endIndex]);
  const ownWords = neighbors.filter((word) => names.some((name) => isInName(word, name)));
  const nouns = neighbors.filter(
    (word) => isContentWord(word) && !ownWords.includes(word) && !isNumeral(word),
  );
  // The noun of "чипсы Принглс" or "Twix bar" names the product's kind.
  const isOwnKind = ({ foodId, words, noun }: FoodName): boolean => {
    const isSnackNoun = words.length === 1 && (noun.isCompoundHead || noun.isSideDish);
    const isSnack = food.aisle === 'snacks' && lexicon.catalog.getFood(foodId)?.aisle === 'snacks';
    return foodId === genericFoodId || (isSnackNoun && isSnack);
  };
  const genericWords = nouns.filter(
    ({ term }) => term === food.defaultAmount.unit.key || lexicon.listNames(term).some(isOwnKind),
  );
  // "Jimmy Dean sausage" is the product with that name, not the staple that has both words.
  const getWeight = (name: FoodName): number =>
    sumMissing(name) + (name.words.length < ownWords.length ? MISSING_WEIGHTS.name : 0);
  const missingWeight = Math.min(...names.map(getWeight));
  const regionScore = regions.includes(lexicon.region)
    ? SCORE_WEIGHTS.region
    : Number(regions.includes('US')) * SCORE_WEIGHTS.defaultRegion;
  const wordScore = ownWords.length + SCORE_WEIGHTS.genericWord * genericWords.length;
  const score = wordScore + regionScore - missingWeight;
  const otherNouns = nouns.filter((word) => !genericWords.includes(word));
  return { food, words: [...ownWords, ...genericWords], otherNouns, missingWeight, score };
}

function matchWholeName(words: Word[], lexicon: Lexicon): FoodName | null {
  const match = matchName(words, lexicon);
  return match && !match.missingWords[0] && !match.unexplainedWords[0] ? match.name : null;
}

/** Lists the brand's products, the best first. "Oreo milkshake" is none. */
export function listProducts(
  span: BrandSpan,
  isSetting: boolean,
  lexicon: Lexicon,
): ProductMatch[] {
  const neighbors = listNeighbors(span);
  const terms = neighbors.flatMap(({ term }) => [term, ...lexicon.listSubstitutes(term)]);
  const isCandidate = (name: FoodName): boolean =>
    name.words.length === 0 ||
    !!name.connector ||
    name.words.some(({ term }) => terms.includes(term)) ||
    terms.some((term) =>
      lexicon.getFoodIds(term).has((name.food as CatalogFood).product?.genericFoodId ?? ''),
    );
  const isAlone = neighbors.every((word) => word.wordClass === 'neutral' || isNumeral(word));
  // "Campbell's tomato soup" is closer to any tomato soup than to the brand's chicken soup.
  const isGenericName = !!matchWholeName(neighbors, lexicon)?.words[1];
  const isPlausible = ({ words: { length }, otherNouns, missingWeight }: ProductMatch): boolean =>
    (length > 0 ||
      (missingWeight === 0 && !isSetting && (isAlone || !span.traits.includes('commonWord')))) &&
    !otherNouns.some(({ term }) => {
      const { isFlavoring, isCompoundHead } = lexicon.getNoun(term);
      return span.traits.length > 0 || isGenericName
        ? lexicon.hasTerm(term)
        : length === 0 && isCompoundHead && !isFlavoring;
    });
  return [...groupBy(lexicon.listNames(span.brandTerm), ({ foodId }) => foodId).values()]
    .filter((names) => names.some(isCandidate))
    .map((names) => matchProduct(names, span, lexicon))
    .sort((first, second) => second.score - first.score)
    .filter(isPlausible);
}

/** True when the text leaves out a word that tells `match` from another product or food. */
export function isGuessed(
  match: ProductMatch,
  span: BrandSpan,
  lexicon: Lexicon,
  rivalScore = 0,
): boolean {
  const { food, words, missingWeight, score } = match;
  const isChain = span.traits.includes('chain');
  if (missingWeight < MISSING_WEIGHTS.neutral) return isChain && words.length === 0;
  // "McDonald's fries" lacks only an implied word, but "Oscar Mayer turkey" is no turkey bacon.
  const foodId = matchWholeName(words, lexicon)?.foodId;
  if (foodId)
    return foodId !== food.product?.genericFoodId || missingWeight >= MISSING_WEIGHTS.variant;
  const maxWeight = MISSING_WEIGHTS.content * (isChain ? 1 : 2);
  return score - rivalScore < MISSING_WEIGHTS.neutral || missingWeight >= maxWeight;
}

/** True when the text has a product's whole name of several words, which needs no brand. */
export function isFullName(match: ProductMatch | undefined): boolean {
  return !!match?.words[1] && match.missingWeight < MISSING_WEIGHTS.name;
}
