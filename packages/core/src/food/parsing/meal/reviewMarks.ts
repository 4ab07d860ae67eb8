import { getAmountGrams } from '../../foods/amount';
import { ENTRY_RANGE_GRAMS } from '../../foods/entryContent';
import { getAisle, isCatalogFood, isCondiment, isDrink, isMeat, isProduct } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { findPortionSize, getUnitKind, isExactUnit, type MeasureUnit } from '../measureUnits';
import { readConnector } from '../vocabulary/connectors';
import { findStatedSize, isCookingMethod, type Word } from '../vocabulary/wordClasses';
import { computePortionRatio, type DraftItem } from './dish';
import { getPhraseRange, hasTrailingMeasure, type Phrase } from './phrase';

/** A larger weight after a topping may be that of its main food. */
const MAX_TOPPING_RATIO = 5;
/** More in one item without a stated weight suggests a misread count. */
const MAX_UNWEIGHED = { kcal: 1600, grams: 1200 };
/** A generic mass of a unit cannot be far off while it gives less energy than this. */
const MAX_ESTIMATED_KCAL = 80;
/** «Веточка винограда» is not the sprig of a herb, nor "a square of flan" that of chocolate. */
const MIN_PORTION_RATIO = 0.1;
const MAX_SINGLE_SERVING_RATIO = 1.5;
/** A smaller weight of a grain is more often its dry weight. */
const MIN_COOKED_GRAIN_GRAMS = 90;

/** Only a brand's package and a single serving have a standard size. */
function isBulkPackage(item: DraftItem, unit: MeasureUnit | null): boolean {
  const { phrase, food, amount, isEstimated } = item;
  if (getUnitKind(unit) !== 'container' || phrase.measure?.size || isProduct(food)) return false;
  if (isEstimated) return !isCondiment(food) || unit === 'jar';
  return computePortionRatio(item) > MAX_SINGLE_SERVING_RATIO * amount.quantity;
}

/** True when the mass of a unit or size that the food lacks may be far off. */
function isRoughEstimate(item: DraftItem, kcal: number): boolean {
  const { phrase, food, amount, isEstimated } = item;
  const size = findStatedSize(phrase.words);
  if (size && size !== amount.unit.key && isProduct(food)) return true;
  if (size === 'mini' && getAisle(food) === 'other') return true;
  const isTiny =
    /produce|other/.test(getAisle(food)) && computePortionRatio(item) < MIN_PORTION_RATIO;
  return isEstimated && (kcal > MAX_ESTIMATED_KCAL || isTiny);
}

export function isAmountDoubtful(item: DraftItem): boolean {
  const { phrase, amount, food } = item;
  const { measure, words, relation } = phrase;
  const unit = measure?.equivalent?.unit ?? measure?.unit ?? null;
  const [kind, aisle, grams] = [getUnitKind(unit), getAisle(food), getAmountGrams(amount)];
  const kcal = (grams * food.per100g.kcal) / 100;
  const isExcessive = kcal > MAX_UNWEIGHED.kcal || (grams > MAX_UNWEIGHED.grams && !isDrink(food));
  if (grams > ENTRY_RANGE_GRAMS.max || (isExcessive && !isExactUnit(measure?.unit))) return true;
  if (isCondiment(food) && isExactUnit(unit) && /with|medium/.test(relation))
    return computePortionRatio(item) > MAX_TOPPING_RATIO;
  if (isExactUnit(unit)) return false;
  if (!item.noun.length && !isProduct(food) && words.some((word) => word.kind === 'length'))
    return true;
  // "Sandwich 450" may state calories.
  if (!unit && amount.unit.key === 'g' && amount.quantity === measure?.quantity)
    return (
      (/other|bakery|snacks/.test(aisle) || !hasTrailingMeasure(phrase)) &&
      computePortionRatio(item) > 2
    );
  if (isDrink(food)) return unit === 'scoop' && item.isEstimated;
  if (kind === 'household' || /handful|slice|bite/.test(unit ?? '')) return false;
  return isBulkPackage(item, unit) || isRoughEstimate(item, kcal);
}

/** True when the measure suits another food: "a tall pike", "a cava bowl", "60 g of rice" (dry?). */
function suitsOtherFood({ phrase: { measure, words }, food, amount }: DraftItem): boolean {
  const [unit, aisle] = [measure?.equivalent?.unit ?? measure?.unit, getAisle(food)];
  if (aisle === 'drinks') return amount.unit.key === 'bowl';
  if (isMeat(food)) return getUnitKind(unit) === 'volume';
  const isGrain = /grains|other/.test(aisle) && isCatalogFood(food) && !!food.rawFoodId;
  const isSmallWeight = isExactUnit(unit) && getAmountGrams(amount) < MIN_COOKED_GRAIN_GRAMS;
  return isGrain && isSmallWeight && !words.some(({ term }) => isCookingMethod(term));
}

export function isFoodDoubtful(item: DraftItem, lexicon: Lexicon): boolean {
  const { phrase, match, isGuess = false } = item;
  const isBareNoun = phrase.words.every(
    ({ kind, term, wordClass }) =>
      term === match.head || (kind !== 'name' && ['filler', 'neutral'].includes(wordClass)),
  );
  const isVague = isBareNoun && lexicon.getNoun(match.head).isVagueDish && isCatalogFood(item.food);
  return (
    isGuess || !!phrase.isGuess || isVague || match.confidence !== 'high' || suitsOtherFood(item)
  );
}

function canChangeNutrients({ term, wordClass }: Word, { hasTerm, isInList }: Lexicon): boolean {
  if (wordClass === 'content') return hasTerm(term) && !isInList(term, 'adverbialNoun');
  const isModifier = wordClass === 'variant' || (wordClass === 'neutral' && findPortionSize(term));
  return !!isModifier && !isInList(term, 'plainState') && !isInList(term, 'minorVariant');
}

/** Marks the phrase before each significant word that is in no phrase: «пицца на курином тесте». */
export function markDroppedWords(
  phrases: readonly Phrase[],
  sentenceWords: readonly Word[],
  lexicon: Lexicon,
): Phrase[] {
  const ranges = phrases.map(getPhraseRange);
  const guessIndexes = new Set<number>();
  for (const [wordIndex, word] of sentenceWords.entries()) {
    if (!canChangeNutrients(word, lexicon) || readConnector(sentenceWords, wordIndex)) continue;
    const index = ranges.findLastIndex(({ start }) => start <= word.start);
    if (word.start >= (ranges[index]?.end ?? 0)) guessIndexes.add(Math.max(index, 0));
  }
  return phrases.map((phrase, index) =>
    guessIndexes.has(index) ? { ...phrase, isGuess: true } : phrase,
  );
}
