import { clampNumber } from '../../../platform/common/numbers';
import { createGramAmount, getAmountGrams, type Amount } from '../../foods/amount';
import { ENTRY_RANGE_GRAMS, isValidEntryAmount } from '../../foods/entryContent';
import type { Food } from '../../foods/food';
import { isCatalogFood } from '../foodTraits';
import { selectFoodForm } from '../matching/foodForms';
import type { Lexicon } from '../matching/lexicon';
import { rankNames } from '../matching/matchName';
import type { ParsedMealItem, ParsedQuickItem, ParserOptions } from '../parserTypes';
import { createPhraseKey } from '../phraseKey';
import { hasRussianAdjectiveEnding, isCyrillic } from '../text/terms';
import type { TextRange } from '../text/tokens';
import { createBrandTerm, isContentWord } from '../vocabulary/wordClasses';
import { composeItems } from './composeItems';
import type { DraftItem } from './dish';
import { groupDishes } from './groupDishes';
import { resolveMealAmount } from './mealAmounts';
import { getPhraseRange, hasExplicitMeasure, type Mention } from './phrase';
import { isDoubtful } from './reviewMarks';

/** A range of the input and what it was read as; with neither item, it is unrecognized. */
export interface MealPart extends TextRange {
  item?: ParsedMealItem;
  quickItem?: ParsedQuickItem;
  /** Shared by a food and its components. */
  dishIndex?: number;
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
  const names = product
    ? lexicon
        .listNames(createBrandTerm(product.brand))
        .map((name) => ({ name, unexplainedWords: [] }))
    : rankNames(words, lexicon, 2 * MAX_ALTERNATIVE_COUNT, headWord).filter(
        ({ name, missingWords }) =>
          (missingWords.length > 0 && name.head === match.head) ||
          (needsReview && missingWords.length === 0),
      );
  const foods = [
    ...[lexicon.catalog.getFood(product?.genericFoodId ?? '') ?? []].flat(),
    ...names
      .map(({ name, unexplainedWords }) =>
        selectFoodForm(
          { food: name.food, head: name.head, unexplainedWords },
          words,
          'cooked',
          lexicon,
        ),
      )
      .filter(
        (other) =>
          !isCatalogFood(other) || (other.product?.regions.includes(lexicon.region) ?? true),
      ),
  ];
  if (needsReview && foods.length <= MAX_ALTERNATIVE_COUNT)
    foods.push(
      ...lexicon.searchNames(
        words
          .filter(isContentWord)
          .map(({ text }) => text)
          .join(' '),
      ),
    );
  const foodsById = new Map(foods.map((other) => [other.id, other]));
  foodsById.delete(food.id);
  return [...foodsById.values()].slice(0, MAX_ALTERNATIVE_COUNT);
}

/** Returns the text of `range` without the measure and the punctuation that this leaves at its edges. */
function getOwnWords(
  { measure }: Pick<Mention, 'measure'>,
  { start, end }: TextRange,
  text: string,
): string {
  const ownText = measure
    ? `${text.slice(start, measure.start)} ${text.slice(measure.end, end)}`
    : text.slice(start, end);
  return ownText.replace(/\s+/g, ' ').replace(/^ ?(of (an? |the )?)?|[ ,(:–—-]+$/g, '');
}

function createItem(
  draft: DraftItem,
  text: string,
  lexicon: Lexicon,
  corrections: ParserOptions['corrections'],
): ParsedMealItem {
  const { match, isAmountStated } = draft;
  const phrase = getOwnWords(draft.phrase, draft, text);
  const description = { text: text.slice(draft.start, draft.end), phrase, isAmountStated };
  const resolveOtherAmount = (food: Food): Amount =>
    limitAmount(resolveMealAmount(food, draft.phrase, match).amount);
  const correction = corrections?.get(createPhraseKey(phrase));
  const needsReview = !correction && isDoubtful(draft, lexicon);
  const alternatives = listAlternativeFoods(draft, needsReview, lexicon).map((food) => ({
    food,
    amount: resolveOtherAmount(food),
  }));
  const choice = { food: draft.food, amount: limitAmount(draft.amount) };
  if (!correction) {
    const isSubstitute =
      match.noun.isCompositeDish && match.unexplainedWords.some(({ term }) => lexicon.isHead(term));
    const isLow = isSubstitute || getAmountGrams(draft.amount) > ENTRY_RANGE_GRAMS.max;
    const confidence =
      draft.isEstimated && match.confidence === 'high' ? 'medium' : match.confidence;
    return {
      ...description,
      ...choice,
      confidence: isLow ? 'low' : confidence,
      needsReview,
      alternatives,
    };
  }
  const { food } = correction;
  // "A latte" states no more than "latte" does.
  const isUsualAmount = !hasExplicitMeasure(draft.phrase);
  return {
    ...description,
    food,
    amount:
      isUsualAmount && correction.amount
        ? limitAmount(correction.amount)
        : resolveOtherAmount(food),
    confidence: 'high',
    needsReview,
    alternatives: [choice, ...alternatives]
      .filter((other) => other.food.id !== food.id)
      .slice(0, MAX_ALTERNATIVE_COUNT),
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
      !lexicon.getNoun(word.term).isUnderspecifiedNoun &&
      (isCyrillic(word.text) ? !hasRussianAdjectiveEnding(word.text) : word.start > headStart),
  );
}

/** Converts `mentions` to items and unrecognized ranges. */
export function listMealParts(
  mentions: readonly Mention[],
  text: string,
  lexicon: Lexicon,
  corrections: ParserOptions['corrections'],
): MealPart[] {
  const correctedMentions = mentions.map((mention): Mention => {
    const food =
      !mention.match &&
      corrections?.get(createPhraseKey(getOwnWords(mention, getPhraseRange(mention), text)))?.food;
    return food
      ? {
          ...mention,
          match: {
            food,
            head: '',
            noun: lexicon.getNoun(''),
            confidence: 'high',
            unexplainedWords: [],
          },
        }
      : mention;
  });
  return [
    ...groupDishes(correctedMentions, lexicon).flatMap((dish, dishIndex) =>
      composeItems(dish, lexicon).map((draft) => ({
        start: draft.start,
        end: draft.end,
        dishIndex,
        item: createItem(draft, text, lexicon, corrections),
      })),
    ),
    ...correctedMentions.flatMap((mention) => listUnrecognizedRanges(mention, lexicon)),
  ];
}
