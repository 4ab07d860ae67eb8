import { getAmountGrams } from '../../foods/amount';
import type { Food } from '../../foods/food';
import { selectFoodForm } from '../matching/foodForms';
import type { FoodMatch } from '../matching/foodMatch';
import type { Lexicon } from '../matching/lexicon';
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
  isAmountStated: boolean;
  /** Set when the way in which a component changes the item is a guess. */
  isGuess?: boolean;
}

/** A food that follows its main item after "with", "without", "made of" or "on". */
export interface Component {
  relation: Relation;
  item: DraftItem;
}

export interface Dish {
  main: DraftItem;
  components: Component[];
}

/** Returns the amount of `item` in its food's default portions. */
export function computePortionRatio({ amount, food }: DraftItem): number {
  return getAmountGrams(amount) / getAmountGrams(food.defaultAmount);
}

export function createDraftItem(phrase: Phrase, match: FoodMatch, lexicon: Lexicon): DraftItem {
  const food = selectFoodForm(match, phrase.words, 'cooked', lexicon);
  return {
    phrase,
    match,
    food,
    isAmountStated:
      phrase.measure !== null ||
      findStatedSize(phrase.words) !== null ||
      phrase.words.some(({ kind }) => kind === 'length'),
    ...resolveMealAmount(food, phrase, match),
    ...getPhraseRange(phrase),
  };
}
