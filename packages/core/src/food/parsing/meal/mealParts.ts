import { clampNumber } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams, type Amount } from '../../foods/amount';
import { ENTRY_RANGE_GRAMS, isValidEntryAmount } from '../../foods/entryContent';
import type { Food } from '../../foods/food';
import { isCatalogFood } from '../foodTraits';
import { selectFoodForm } from '../matching/foodForms';
import type { Lexicon } from '../matching/lexicon';
import { rankNames } from '../matching/matchName';
import type { FoodChoice, MatchConfidence, ParsedMealItem, ParsedQuickItem } from '../parserTypes';
import { createPhraseKey, createPhraseName } from '../phraseKey';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import type { TextRange } from '../text/tokens';
import { createBrandTerm, isContentWord } from '../vocabulary/wordClasses';
import { composeItems } from './composeItems';
import type { DraftItem } from './dish';
import { groupDishes } from './groupDishes';
import { resolveMealAmount } from './mealAmounts';
import { getPhraseRange, hasExplicitMeasure, type Mention, type Phrase } from './phrase';
import { isAmountDoubtful, isFoodDoubtful } from './reviewMarks';

/** A range of the input and what it was read as; with neither item, it is unrecognized. */
export interface MealPart extends TextRange {
  item?: ParsedMealItem;
  quickItem?: ParsedQuickItem;
  /** Shared by a food and its components. */
  dishIndex?: number;
  /** The number in the item's measure. */
  count?: number | null;
}

const MAX_ALTERNATIVE_COUNT = 4;

function limitAmount(amount: Amount): Amount {
  const { min, max } = ENTRY_RANGE_GRAMS;
  return isValidEntryAmount(amount)
    ? amount
    : createGramAmount(clampNumber(getAmountGrams(amount), min, max));
}

function listAlternativeFoods(
  { phrase, food, match }: DraftItem,
  needsReview: boolean,
  lexicon: Lexicon,
): Food[] {
  const { words, headWord } = phrase;
  const product = isCatalogFood(food) ? food.product : undefined;
  const foods: Food[] = product
    ? [product.genericFoodId ?? '', ...lexicon.getFoodIds(createBrandTerm(product.brand))]
        .flatMap((id) => lexicon.catalog.getFood(id) ?? [])
        .filter((other) => other.product?.regions.includes(lexicon.region) ?? true)
    : rankNames(words, lexicon, 2 * MAX_ALTERNATIVE_COUNT, headWord)
        .filter(({ name, missingWords }) =>
          missingWords[0] ? name.head === match.head : needsReview,
        )
        .map((other) =>
          selectFoodForm({ ...match, ...other, food: other.name.food }, words, 'cooked', lexicon),
        );
  const query = words.flatMap((word) => (isContentWord(word) ? word.text : [])).join(' ');
  return needsReview && foods.length <= MAX_ALTERNATIVE_COUNT
    ? [...foods, ...lexicon.searchNames(query)]
    : foods;
}

/** Returns the text of `range` without the measure and the punctuation that this leaves at its edges. */
function getOwnWords({ measure }: Phrase, { start, end }: TextRange, text: string): string {
  const ownText = measure
    ? `${text.slice(start, measure.start)} ${text.slice(measure.end, end)}`
    : text.slice(start, end);
  return ownText.replace(/\s+/g, ' ').replace(/^ ?(of (an? |the )?)?|[ ,(:–—-]+$/g, '');
}

function rateConfidence(draft: DraftItem, lexicon: Lexicon): MatchConfidence {
  const { match, amount, isEstimated } = draft;
  const isSubstitute =
    match.confidence !== 'high' &&
    match.noun.isCompositeDish &&
    match.unexplainedWords.some(({ term }) => lexicon.isHead(term));
  if (isSubstitute || getAmountGrams(amount) > ENTRY_RANGE_GRAMS.max) return 'low';
  return isEstimated && match.confidence === 'high' ? 'medium' : match.confidence;
}

function createItem(draft: DraftItem, text: string, lexicon: Lexicon): ParsedMealItem {
  const phrase = getOwnWords(draft.phrase, draft, text);
  const correction = lexicon.corrections?.get(createPhraseKey(phrase));
  const isFoodCertain = !!correction || !isFoodDoubtful(draft, lexicon);
  const isConfirmed = correction && (draft.phrase.measure?.quantity ?? 1) === 1;
  const needsReview = !isFoodCertain || (!isConfirmed && isAmountDoubtful(draft));
  const createChoice = (food: Food): FoodChoice => {
    const { amount } =
      food === draft.food ? draft : resolveMealAmount(food, draft.phrase, draft.match);
    return { food, amount: limitAmount(amount) };
  };
  if (draft.isSubstituted) draft.food = { ...draft.food, name: createPhraseName(phrase) };
  const choice = createChoice(correction?.food ?? draft.food);
  // "A latte" states no more than "latte" does.
  if (correction?.amount && !hasExplicitMeasure(draft.phrase))
    choice.amount = limitAmount(correction.amount);
  const foods = [draft.food, ...listAlternativeFoods(draft, needsReview, lexicon)];
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  foodsById.delete(choice.food.id);
  return {
    ...choice,
    text: text.slice(draft.start, draft.end),
    phrase,
    isAmountStated: draft.isAmountStated,
    confidence: correction ? 'high' : rateConfidence(draft, lexicon),
    needsReview,
    isFoodCertain,
    alternatives: [...foodsById.values()].slice(0, MAX_ALTERNATIVE_COUNT).map(createChoice),
  };
}

/** An unknown word before an English noun, or a Russian adjective, only describes a known food. */
function listUnrecognizedRanges(mention: Mention, lexicon: Lexicon): TextRange[] {
  const { match, words, relation } = mention;
  if (relation === 'without') return [];
  if (!match) return [getPhraseRange(mention)];
  const headStart = words.find(({ term }) => term === match.head)?.start ?? Infinity;
  return match.unexplainedWords.filter(
    (word) =>
      isContentWord(word) &&
      !lexicon.hasTerm(word.term) &&
      (isCyrillic(word.text)
        ? !WORD_PATTERNS.russianAdjective.test(word.text)
        : word.start > headStart),
  );
}

/** Converts `mentions` to items and unrecognized ranges. */
export function listMealParts(
  mentions: readonly Mention[],
  text: string,
  lexicon: Lexicon,
): MealPart[] {
  for (const mention of mentions.filter(({ match }) => !match)) {
    const key = createPhraseKey(getOwnWords(mention, getPhraseRange(mention), text));
    const [food, noun] = [lexicon.corrections?.get(key)?.food, lexicon.getNoun('')];
    if (food) mention.match = { food, head: '', noun, confidence: 'high', unexplainedWords: [] };
  }
  const parts = groupDishes(mentions, lexicon).flatMap((dish, dishIndex) =>
    composeItems(dish, lexicon).map((draft) => {
      const { start, end, phrase } = draft;
      const item = createItem(draft, text, lexicon);
      return { start, end, dishIndex, count: phrase.measure?.quantity, item };
    }),
  );
  return [...parts, ...mentions.flatMap((mention) => listUnrecognizedRanges(mention, lexicon))];
}
