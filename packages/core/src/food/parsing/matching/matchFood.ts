import type { Food } from '../../foods/food';
import { getAisle, isCondiment, isDrink } from '../foodTraits';
import { findMultiplier } from '../measures/numberWords';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { FoodMatch } from './foodMatch';
import type { FoodName } from './foodNames';
import { findGenericFood } from './genericFoods';
import type { Lexicon } from './lexicon';
import { findHeadWord, isCompleteMatch, matchName, type NameMatch } from './matchName';
import { findReferenceFood } from './referenceFoods';
import { respellWords } from './spelling';

/** Carbohydrate thresholds, in grams per 100 g. */
const MAX_SAME_KIND_CARBS_DIFFERENCE = 25;
const MIN_CONFECTION_CARBS = 55;
/** Per 100 g. */
const NEGLIGIBLE_GRAMS = 1.5;
const MIN_DRY_FOOD_KCAL = 320;

/** True when `specific` can be a kind of `generic`: brie of cheese, but not coconut of cookie. */
export function isSameKind(specific: FoodName, generic: FoodName): boolean {
  if (!generic.noun.isCategoryNoun) return false;
  if (generic.noun.isBreadDish) return specific.noun.isBreadDish;
  // Raisins have a cookie's carbohydrate but not its fat.
  if (
    getAisle(generic.food) === 'snacks' &&
    (specific.food.per100g.fat ?? 0) < (generic.food.per100g.fat ?? 0) / 3
  )
    return false;
  const specificCarbs = specific.food.per100g.carbs ?? 0;
  const genericCarbs = generic.food.per100g.carbs ?? 0;
  const isSameAisle =
    getAisle(specific.food) === getAisle(generic.food) ||
    (isDrink(specific.food) && isDrink(generic.food));
  return (
    (Math.min(specificCarbs, genericCarbs) > MIN_CONFECTION_CARBS && !isCondiment(specific.food)) ||
    (isSameAisle && Math.abs(specificCarbs - genericCarbs) < MAX_SAME_KIND_CARBS_DIFFERENCE)
  );
}

/** Looks past a generic last noun: "pompano fish" is pompano, "chocolate milk drink" is milk. */
function matchSpecificName(
  words: readonly Word[],
  lexicon: Lexicon,
  headWord = findHeadWord(words, lexicon),
): NameMatch | null {
  const match = matchName(words, lexicon, headWord);
  if (!match || !headWord || !match.unexplainedWords.some(isContentWord)) return match;
  const isHeadUnexplained = match.unexplainedWords.includes(headWord);
  const isGeneric =
    match.name.words.filter(isContentWord).length === 1 && match.name.noun.isCategoryNoun;
  if (!isGeneric && !isHeadUnexplained) return match;
  const specificMatch = matchName(
    words.filter((word) => word !== headWord),
    lexicon,
  );
  if (!isCompleteMatch(specificMatch)) return match;
  if (isHeadUnexplained)
    return { ...specificMatch, unexplainedWords: [...specificMatch.unexplainedWords, headWord] };
  return isSameKind(specificMatch.name, match.name) ? specificMatch : match;
}

/** True when the modifier `term`, which the name lacks, agrees with the nutrients of `food`. */
function isTrueOf(food: Food, term: string, lexicon: Lexicon): boolean {
  const { per100g, defaultAmount } = food;
  if (term === 'sweet') return getAisle(food) === 'produce';
  if (lexicon.isInList(term, 'plainState') || lexicon.isInList(term, 'minorVariant')) return true;
  if (findMultiplier(term)) return defaultAmount.unit.key === 'shot';
  const fat = per100g.fat ?? Infinity;
  if (term.endsWith('%')) return Math.abs(parseFloat(term) - fat) <= NEGLIGIBLE_GRAMS;
  if (lexicon.isInList(term, 'raw')) return per100g.kcal >= MIN_DRY_FOOD_KCAL;
  const isSugarFree = (per100g.sugar ?? Infinity) <= NEGLIGIBLE_GRAMS;
  return (
    isSugarFree &&
    (lexicon.isInList(term, 'lowFat')
      ? fat <= NEGLIGIBLE_GRAMS && !per100g.alcohol
      : term === 'unsweetened' || term.includes('sugar'))
  );
}

function createFoodMatch(
  { name, missingWords, unexplainedWords: words }: NameMatch,
  lexicon: Lexicon,
): FoodMatch {
  const { food, head, noun } = name;
  const unexplainedWords = words.filter(({ term }) => !lexicon.getFoodIds(term).has(food.id));
  const isApproximate =
    missingWords.some(({ wordClass }) => wordClass === 'variant') ||
    !unexplainedWords.every(({ term }) => isTrueOf(food, term, lexicon));
  const completeMatchConfidence = isApproximate ? 'medium' : 'high';
  const confidence = missingWords.some(isContentWord) ? 'low' : completeMatchConfidence;
  return { food, head, noun, confidence, unexplainedWords };
}

function matchCuratedFood(
  words: readonly Word[],
  lexicon: Lexicon,
  headWord?: Word,
): FoodMatch | null {
  const match = matchSpecificName(words, lexicon, headWord);
  return match && createFoodMatch(match, lexicon);
}

function countUnexplainedContent(match: FoodMatch | null): number {
  return match ? match.unexplainedWords.filter(isContentWord).length : Infinity;
}

/** Finds the one food that `words` describe: by name, else among USDA rows, else respelled. */
export function matchFood(
  words: readonly Word[],
  lexicon: Lexicon,
  headWord?: Word,
): FoodMatch | null {
  if (!words.some(isContentWord)) return null;
  const match = matchCuratedFood(words, lexicon, headWord);
  const genericFood = match && findGenericFood(match, lexicon);
  if (genericFood) return { ...match, food: genericFood, unexplainedWords: [], confidence: 'low' };
  const unexplainedCount = countUnexplainedContent(match);
  if (unexplainedCount === 0 && match?.confidence !== 'low') return match;

  // An extra word, such as a brand, does not displace a name of several words.
  const isSpecific =
    match?.confidence !== 'low' && words.filter(isContentWord).length - unexplainedCount > 1;
  const referenceFood = isSpecific
    ? undefined
    : findReferenceFood(words, match?.confidence === 'low' ? undefined : match?.head, lexicon);
  if (referenceFood)
    return {
      food: referenceFood,
      head: match?.head ?? '',
      noun: lexicon.getNoun(match?.head ?? ''),
      confidence: 'medium',
      unexplainedWords: [],
    };

  if (words.some((word) => isContentWord(word) && !lexicon.hasTerm(word.term))) {
    const respelledMatch = matchCuratedFood(respellWords(words, lexicon), lexicon);
    if (
      respelledMatch &&
      respelledMatch.confidence !== 'low' &&
      countUnexplainedContent(respelledMatch) < unexplainedCount
    )
      return { ...respelledMatch, confidence: 'low' };
  }
  return match;
}
