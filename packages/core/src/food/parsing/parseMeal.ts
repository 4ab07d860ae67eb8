import { clampNumber } from '../../platform/common/numbers';
import { createGramAmount, getAmountGrams } from '../foods/amount';
import { ENTRY_RANGE_GRAMS, isValidEntryAmount } from '../foods/entryContent';
import type { FoodMatch } from './matching/foodMatch';
import { createLexicon, type Lexicon } from './matching/lexicon';
import { composeItems } from './meal/composeItems';
import type { DraftItem } from './meal/dish';
import { groupDishes } from './meal/groupDishes';
import { listMentions } from './meal/mentions';
import { getPhraseRange, type Mention } from './meal/phrase';
import {
  MAX_PARSED_TEXT_LENGTH,
  type MatchConfidence,
  type ParsedMeal,
  type ParsedMealItem,
  type ParserOptions,
} from './parserTypes';
import { createPhraseKey } from './phraseKey';
import { hasRussianAdjectiveEnding, isCyrillic } from './text/terms';
import type { TextRange } from './text/tokens';
import { isCompositeDish, isUnderspecifiedNoun } from './vocabulary/foodClasses';
import { isContentWord } from './vocabulary/wordClasses';

const MAX_EXCESS_PREVIEW_LENGTH = 100;

/** True for "rabbit pie" as any pie: the match leaves out the food that defines the dish. */
function isSubstituteDish({ head, unexplainedWords }: FoodMatch, lexicon: Lexicon): boolean {
  return (
    isCompositeDish(head) &&
    unexplainedWords.some(({ term }) =>
      lexicon.listNames(term).some(({ words }) => words.length === 1),
    )
  );
}

function rateItem({ match, amount, isEstimated }: DraftItem, lexicon: Lexicon): MatchConfidence {
  if (getAmountGrams(amount) > ENTRY_RANGE_GRAMS.max || isSubstituteDish(match, lexicon))
    return 'low';
  return isEstimated && match.confidence === 'high' ? 'medium' : match.confidence;
}

function createItem(draft: DraftItem, text: string, lexicon: Lexicon): ParsedMealItem {
  const { food, amount, isAmountStated, start, end } = draft;
  const validAmount = isValidEntryAmount(amount)
    ? amount
    : createGramAmount(
        clampNumber(getAmountGrams(amount), ENTRY_RANGE_GRAMS.min, ENTRY_RANGE_GRAMS.max),
      );
  const confidence = rateItem(draft, lexicon);
  const { measure } = draft.phrase;
  return {
    text: text.slice(start, end),
    phrase: (measure
      ? text.slice(start, measure.start) + text.slice(measure.end, end)
      : text.slice(start, end)
    ).trim(),
    needsReview: confidence !== 'high',
    alternatives: [],
    food,
    amount: validAmount,
    isAmountStated,
    confidence,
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
      !isUnderspecifiedNoun(word.term) &&
      (isCyrillic(word.text) ? !hasRussianAdjectiveEnding(word.text) : word.start > headStart),
  );
}

/** Parses an English or Russian description of a meal. Never throws. */
export function parseMeal(text: string, options: ParserOptions): ParsedMeal {
  const lexicon = createLexicon(options);
  const parsedText = text.slice(0, MAX_PARSED_TEXT_LENGTH);
  const mentions = listMentions(parsedText, lexicon).filter(
    ({ measure }) => (measure?.maxQuantity ?? measure?.quantity) !== 0,
  );
  const items = groupDishes(mentions, lexicon)
    .flatMap((dish) => composeItems(dish, lexicon))
    .map((draft) => createItem(draft, text, lexicon))
    .map((item) => {
      const correction = options.corrections?.get(createPhraseKey(item.phrase));
      if (!correction) return item;
      const amount = item.isAmountStated
        ? item.amount
        : (correction.amount ?? correction.food.defaultAmount);
      return { ...item, food: correction.food, amount, needsReview: false };
    });
  const unrecognized = mentions
    .flatMap((mention) => listUnrecognizedRanges(mention, lexicon))
    .map(({ start, end }) => text.slice(start, end));
  if (items.length === 0 && unrecognized.length === 0) unrecognized.push(parsedText);
  unrecognized.push(
    text.slice(MAX_PARSED_TEXT_LENGTH, MAX_PARSED_TEXT_LENGTH + MAX_EXCESS_PREVIEW_LENGTH),
  );
  return {
    items,
    quickItems: [],
    copies: [],
    skipped: [],
    unrecognized: unrecognized.map((part) => part.trim()).filter(Boolean),
  };
}
