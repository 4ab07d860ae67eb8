import { applyRegionalPortions } from '../../catalog/regions';
import type { Food } from '../../foods/food';
import { isCatalogFood } from '../foodTraits';
import { isContentWord, isCookingMethod, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';
import type { FoodMatch } from './matchFood';

type MatchedFood = Pick<FoodMatch, 'food' | 'head' | 'unexplainedWords'>;

/** Returns the uncooked form if the same words name it: "rice" does, "french fries" does not. */
function findRawForm(
  { food, head, unexplainedWords }: MatchedFood,
  words: readonly Word[],
  lexicon: Lexicon,
): Food {
  if (!isCatalogFood(food) || !food.rawFoodId) return food;
  const rawFood = lexicon.catalog.getFood(food.rawFoodId);
  const rawNames = lexicon.listNames(head).filter(({ foodId }) => foodId === food.rawFoodId);
  const isInRawName = ({ term }: Word): boolean =>
    rawNames.some((name) => name.words.some((word) => word.term === term));
  const isPreparation = (word: Word): boolean =>
    word.wordClass === 'variant' && !lexicon.isInList(word.term, 'raw') && !isInRawName(word);
  if (words.some((word) => isPreparation(word) && !unexplainedWords.includes(word))) return food;
  const nouns = words.filter(isContentWord).map(({ term }) => lexicon.getFoodIds(term));
  const isSameNoun = rawNames.some(
    ({ foodId }) => !nouns[1] || nouns.every((ids) => ids.has(foodId)),
  );
  return rawFood && (rawFood.cookedFoodId === food.id || isSameNoun) ? rawFood : food;
}

/** Chooses the raw or cooked form of the match: the one that `words` state, else `defaultForm`. */
export function selectFoodForm(
  match: MatchedFood,
  words: readonly Word[],
  defaultForm: 'raw' | 'cooked',
  lexicon: Lexicon,
): Food {
  const cookedFoodId = isCatalogFood(match.food) ? match.food.cookedFoodId : null;
  const isCooked = words.some(({ term }) => isCookingMethod(term));
  const isRaw =
    !isCooked &&
    (defaultForm === 'raw' ||
      words.some(({ term, wordClass }) => wordClass !== 'filler' && lexicon.isInList(term, 'raw')));
  const food = isRaw
    ? findRawForm(match, words, lexicon)
    : (lexicon.catalog.getFood(cookedFoodId ?? '') ?? match.food);
  return applyRegionalPortions(food, lexicon.region);
}
