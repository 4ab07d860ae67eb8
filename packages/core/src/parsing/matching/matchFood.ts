import type { Aisle, CatalogFood } from '../../catalog/catalogTypes';
import type { Food } from '../../foods/food';
import type { MatchConfidence } from '../parserTypes';
import { isCategoryNoun } from '../vocabulary/foodClasses';
import { isCookingMethod, isRawMarker, isSugarFreeMarker } from '../vocabulary/modifiers';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';
import { isCompleteMatch, matchName, type NameMatch } from './matchName';
import { findReferenceFood } from './referenceFoods';
import { scanWords } from './scanWords';
import { respellWords } from './spelling';

export interface FoodMatch {
  food: Food;
  /** The term of the matched name's head noun. */
  head: string;
  confidence: MatchConfidence;
  /** The phrase's content and variant words that the food's name lacks. */
  unexplainedWords: Word[];
}

/** Drinks with more carbohydrate per 100 g than this are sweetened. */
const MAX_SUGAR_FREE_CARBS = 3;

export function isCatalogFood(food: Food): food is CatalogFood {
  return 'aisle' in food;
}

export function getAisle(food: Food): Aisle {
  return isCatalogFood(food) ? food.aisle : 'other';
}

function rateMatch({ missingWords, unexplainedWords }: NameMatch): MatchConfidence {
  if (missingWords.some(isContentWord)) return 'low';
  const hasUnexplainedWord = unexplainedWords.some(
    ({ term }) => !isCookingMethod(term) && !isRawMarker(term),
  );
  return hasUnexplainedWord || missingWords.length > 0 ? 'medium' : 'high';
}

function createFoodMatch(match: NameMatch, confidence = rateMatch(match)): FoodMatch {
  const { name, unexplainedWords } = match;
  return { food: name.food, head: name.head, confidence, unexplainedWords };
}

/** Prefers "pompano" to "fish" in "pompano fish". */
function matchSpecificName(
  words: readonly Word[],
  lexicon: Lexicon,
  headWord?: Word,
): NameMatch | null {
  const match = matchName(words, lexicon, headWord);
  if (!match || !isCategoryNoun(match.name.head) || !match.unexplainedWords.some(isContentWord))
    return match;
  const specificMatch = matchName(
    words.filter(({ term }) => term !== match.name.head),
    lexicon,
  );
  return isCompleteMatch(specificMatch) &&
    getAisle(specificMatch.name.food) === getAisle(match.name.food)
    ? specificMatch
    : match;
}

function countUnexplainedContent(match: NameMatch | null): number {
  return match ? match.unexplainedWords.filter(isContentWord).length : Infinity;
}

/** True for "diet ginger ale" when only the sweetened drink has a name. */
function isSweetenedByMistake({ name: { food }, unexplainedWords }: NameMatch): boolean {
  return (
    getAisle(food) === 'drinks' &&
    (food.per100g.carbs ?? 0) > MAX_SUGAR_FREE_CARBS &&
    (food.per100g.protein ?? 0) < 1 &&
    unexplainedWords.some(({ term }) => isSugarFreeMarker(term))
  );
}

/** Finds the one food that `words` describe: by name, else among USDA rows, else respelled. */
export function matchFood(
  words: readonly Word[],
  lexicon: Lexicon,
  headWord?: Word,
): FoodMatch | null {
  if (!words.some(isContentWord)) return null;
  const match = matchSpecificName(words, lexicon, headWord);
  if (match && isSweetenedByMistake(match)) {
    const dietMatch = matchName(scanWords('diet soda', lexicon), lexicon);
    if (dietMatch) return createFoodMatch(dietMatch, 'low');
  }
  const unexplainedCount = countUnexplainedContent(match);
  if (unexplainedCount === 0 && match && rateMatch(match) !== 'low') return createFoodMatch(match);

  const referenceFood = findReferenceFood(words, lexicon);
  if (referenceFood)
    return {
      food: referenceFood,
      head: match?.name.head ?? '',
      confidence: 'medium',
      unexplainedWords: [],
    };

  if (words.some((word) => isContentWord(word) && !lexicon.hasTerm(word.term))) {
    const respelledMatch = matchSpecificName(respellWords(words, lexicon), lexicon);
    if (
      isCompleteMatch(respelledMatch) &&
      countUnexplainedContent(respelledMatch) < unexplainedCount
    )
      return createFoodMatch(respelledMatch, 'low');
  }
  return match && createFoodMatch(match);
}
