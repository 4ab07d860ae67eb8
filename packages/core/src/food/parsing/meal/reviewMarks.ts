import { stemWord, tokenizeText } from '../../catalog/tokenizer';
import { getAmountGrams } from '../../foods/amount';
import { ENTRY_RANGE_GRAMS } from '../../foods/entryContent';
import type { Food } from '../../foods/food';
import {
  getAisle,
  isCatalogFood,
  isCondiment,
  isCookedStarch,
  isCountable,
  isDrink,
  isMeat,
  isProduct,
} from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { findMeasureUnit, getUnitKind, isExactUnit, type MeasureUnit } from '../measureUnits';
import { isCyrillic } from '../text/terms';
import { isCookingMethod, isNeutralModifier } from '../vocabulary/modifiers';
import { findStatedSize, isContentWord, type Word } from '../vocabulary/wordClasses';
import { computePortionRatio, type DraftItem } from './dish';
import { getPhraseRange, type Phrase } from './phrase';

/** More energy or mass in one item without a stated weight suggests a misread count. */
const MAX_UNWEIGHED = { kcal: 1600, grams: 600 };
/** A smaller weight beside a drink is more often its protein: "Core Power 42 g". */
const MIN_DRINK_PORTION_RATIO = 0.15;
/** A larger weight after a topping may be that of its main food. */
export const MAX_TOPPING_RATIO = 5;
const MAX_SINGLE_SERVING_RATIO = 1.5;
/** A smaller weight of a grain is more often its dry weight. */
const MIN_COOKED_GRAIN_GRAMS = 90;
/** A smaller number without a unit may count pieces. */
const MIN_CERTAIN_BARE_GRAMS = 30;
/** Units whose generic mass is as exact as a food's own. */
const APPROXIMATE_UNITS: readonly (MeasureUnit | null)[] = [
  'handful',
  'pinch',
  'bite',
  'slice',
  'pat',
];
/** Units for which the food's own piece only stands in. */
const FRAGMENT_UNITS: readonly (MeasureUnit | null)[] = ['cube', 'chunk'];

function isWeightDoubtful(item: DraftItem): boolean {
  const { phrase, amount, food } = item;
  const grams = getAmountGrams(amount);
  const isPorridge = isCatalogFood(food) && food.kind === 'dish' && food.rawFoodId !== null;
  return (
    grams > ENTRY_RANGE_GRAMS.max ||
    (phrase.relation === 'with' &&
      isCondiment(food) &&
      computePortionRatio(item) > MAX_TOPPING_RATIO) ||
    (getAisle(food) === 'drinks' &&
      amount.unit.key === 'g' &&
      computePortionRatio(item) < MIN_DRINK_PORTION_RATIO) ||
    ((isCookedStarch(food) || isPorridge) &&
      grams < MIN_COOKED_GRAIN_GRAMS &&
      !phrase.words.some(({ term }) => isCookingMethod(term)))
  );
}

/** "Sandwich 450" may state calories, and "grapes 20" a count. */
function isBareWeightDoubtful(item: DraftItem): boolean {
  const { food, amount } = item;
  return (
    isWeightDoubtful(item) ||
    (isCountable(food) && amount.quantity < MIN_CERTAIN_BARE_GRAMS && !isCondiment(food)) ||
    (['other', 'bakery', 'snacks'].includes(getAisle(food)) && computePortionRatio(item) > 2)
  );
}

/** Only a brand's package, a single serving and a drink's can or bottle have a standard size. */
function isContainerDoubtful(item: DraftItem): boolean {
  const { phrase, amount, food, isEstimated } = item;
  if (phrase.measure?.size && !Number.isInteger(amount.quantity)) return true;
  const isBulk = amount.unit.grams > MAX_SINGLE_SERVING_RATIO * getAmountGrams(food.defaultAmount);
  return getAisle(food) !== 'drinks' && (isEstimated || (isBulk && !isProduct(food)));
}

/** True for "a tall pike" and "a cava bowl", whose unit suggests another sense of the noun. */
function isUnitImplausible(food: Food, unit: MeasureUnit | null): boolean {
  if (unit === 'scoop') return isDrink(food);
  if (unit === 'glass') return isMeat(food) || (isCondiment(food) && getAisle(food) === 'produce');
  return unit === 'bowl' || unit === 'plate' || unit === 'slice'
    ? getAisle(food) === 'drinks'
    : (getUnitKind(unit) === 'volume' || unit === 'mug') && isMeat(food);
}

/** True for "10 gummy worms", which counts the pieces of a food that has it only as a synonym. */
function isPieceOfOtherFood({ phrase, amount, food }: DraftItem): boolean {
  const nouns = phrase.words.filter(isContentWord);
  if (amount.unit.key !== 'piece' || amount.quantity < 2 || nouns.length < 2 || isProduct(food))
    return false;
  const nameTerms = tokenizeText(`${food.name.en} ${food.name.ru}`).map(stemWord);
  return phrase.measure !== null && !nameTerms.includes(nouns.at(-1)?.term ?? '');
}

function isAmountDoubtful(item: DraftItem): boolean {
  const { phrase, amount, food, isEstimated } = item;
  const { measure, words } = phrase;
  const unit = measure?.equivalent?.unit ?? measure?.unit ?? null;
  if (isUnitImplausible(food, unit)) return true;
  if (isExactUnit(unit)) return isWeightDoubtful(item);
  if (!unit && amount.unit.key === 'g' && amount.quantity === measure?.quantity)
    return isBareWeightDoubtful(item);
  const grams = getAmountGrams(amount);
  const kcal = (grams * food.per100g.kcal) / 100;
  if (kcal > MAX_UNWEIGHED.kcal || grams > ENTRY_RANGE_GRAMS.max) return true;
  if (getUnitKind(unit) === 'container' || unit === 'sachet') return isContainerDoubtful(item);
  if (isDrink(food) || words.some(({ kind }) => kind === 'length')) return false;
  const size = measure?.size ?? findStatedSize(words) ?? 'medium';
  return (
    (size !== 'medium' && size !== amount.unit.key && (isProduct(food) || size === 'mini')) ||
    isPieceOfOtherFood(item) ||
    // «Кусок мяса» is a slice or a whole portion.
    (unit === 'slice' && isCyrillic(item.match.head) && item.match.noun.isMeatSpecies) ||
    (grams > MAX_UNWEIGHED.grams && amount.quantity > 2) ||
    ((isEstimated || FRAGMENT_UNITS.includes(unit)) &&
      getUnitKind(unit) === 'count' &&
      !APPROXIMATE_UNITS.includes(unit))
  );
}

/** True when the food or the amount of `item` rests on a guess. */
export function isDoubtful(item: DraftItem, lexicon: Lexicon): boolean {
  const { phrase, match, isGuess = false } = item;
  const isBareNoun = phrase.words.every(
    ({ kind, term, wordClass }) =>
      term === match.head || (kind !== 'name' && ['filler', 'neutral'].includes(wordClass)),
  );
  return (
    isGuess ||
    phrase.isGuess === true ||
    match.confidence !== 'high' ||
    (isBareNoun && lexicon.getNoun(match.head).isVagueDish && isCatalogFood(match.food)) ||
    isAmountDoubtful(item)
  );
}

function canChangeNutrients(word: Word, lexicon: Lexicon): boolean {
  const { term, wordClass } = word;
  if (isContentWord(word)) return lexicon.hasTerm(term) && !lexicon.isInList(term, 'adverbialNoun');
  if (wordClass === 'variant')
    return !lexicon.isInList(term, 'plainState') && !lexicon.isInList(term, 'minorVariant');
  const unit = wordClass === 'neutral' && !isNeutralModifier(term) && findMeasureUnit(term);
  return Boolean(unit) && unit !== 'plate' && unit !== 'bowl';
}

/** Marks the phrase before each significant word that is in no phrase: "beer and a shot". */
export function markDroppedWords(
  phrases: readonly Phrase[],
  sentenceWords: readonly Word[],
  lexicon: Lexicon,
): Phrase[] {
  const ranges = phrases.map(getPhraseRange);
  const guessIndexes = new Set<number>();
  for (const word of sentenceWords.filter((other) => canChangeNutrients(other, lexicon))) {
    const index = ranges.findLastIndex(({ start }) => start <= word.start);
    if (word.start >= (ranges[index]?.end ?? 0)) guessIndexes.add(Math.max(index, 0));
  }
  return phrases.map((phrase, index) =>
    guessIndexes.has(index) ? { ...phrase, isGuess: true } : phrase,
  );
}
