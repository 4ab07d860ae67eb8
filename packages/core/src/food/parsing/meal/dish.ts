import type { FoodNoun } from '../../catalog/vocabularyTypes';
import { getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { selectFoodForm } from '../matching/foodForms';
import type { Lexicon } from '../matching/lexicon';
import type { FoodMatch } from '../matching/matchFood';
import type { ResolvedAmount } from '../measures/resolveAmount';
import type { TextRange } from '../text/tokens';
import type { Relation } from '../vocabulary/connectors';
import { findStatedSize } from '../vocabulary/wordClasses';
import { resolveMealAmount } from './mealAmounts';
import { getPhraseRange, type Phrase } from './phrase';

export interface DraftItem extends ResolvedAmount, TextRange {
  phrase: Phrase;
  match: FoodMatch;
  food: Food;
  noun: FoodNoun;
  /** The relation to the main food of its dish, with "and" and commas resolved. */
  relation: Relation;
  isAmountStated: boolean;
  /** Set when the way in which a component changes the item is a guess. */
  isGuess?: boolean;
  /** Set when an ingredient was replaced, so that the catalog's name no longer describes `food`. */
  isSubstituted?: boolean;
}

export interface Dish {
  main: DraftItem;
  /** The foods that follow `main` after "with", "without", "made of" or "on". */
  components: DraftItem[];
}

/** Returns the amount of `item` in its food's default portions. */
export function computePortionRatio({ amount, food }: DraftItem): number {
  return getAmountGrams(amount) / getAmountGrams(food.defaultAmount);
}

export function createDraftItem(phrase: Phrase, match: FoodMatch, lexicon: Lexicon): DraftItem {
  const food = selectFoodForm(match, phrase.words, 'cooked', lexicon);
  const hasLength = phrase.words.some(({ kind }) => kind === 'length');
  return {
    phrase,
    match,
    food,
    noun: match.noun,
    relation: phrase.relation,
    isAmountStated: Boolean(phrase.measure ?? findStatedSize(phrase.words)) || hasLength,
    ...resolveMealAmount(food, phrase, match),
    ...getPhraseRange(phrase),
  };
}
