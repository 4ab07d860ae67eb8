import type { FoodNoun, ModifierRule } from '../../catalog/vocabularyTypes';
import type { Food } from '../../foods/food';
import { getAisle, isCatalogFood, isCondiment, isDrink } from '../foodTraits';
import type { MatchConfidence } from '../parserTypes';
import { isContentWord, isFoodWord, type Word } from '../vocabulary/wordClasses';
import type { FoodName } from './foodNames';
import type { Lexicon } from './lexicon';
import { findHeadWord, isCompleteMatch, matchName, type NameMatch } from './matchName';
import { findReferenceFood } from './referenceFoods';
import { respellWord } from './spelling';

export interface FoodMatch {
  food: Food;
  /** The term of the matched name's head noun. */
  head: string;
  noun: FoodNoun;
  confidence: MatchConfidence;
  /** The phrase's content and variant words that the food's names lack. */
  unexplainedWords: Word[];
}

/** Carbohydrate thresholds, in grams per 100 g. */
const MAX_SAME_KIND_CARBS_DIFFERENCE = 25;
const MIN_CONFECTION_CARBS = 55;
/** Per 100 g. */
const NEGLIGIBLE_GRAMS = 1.5;
/** A shorter unknown word may be another food rather than a misspelling. */
const MIN_CERTAIN_TYPO_LENGTH = 8;

/** True when `specific` can be a kind of `generic`: brie of cheese, but not coconut of cookie. */
export function isSameKind(specific: FoodName, generic: FoodName): boolean {
  if (!generic.noun.isCategoryNoun) return false;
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
  if (!match || !headWord || !match.unexplainedWords[0]) return match;
  const isHeadUnexplained = match.unexplainedWords.includes(headWord);
  const isOneNoun = match.name.words.filter(isContentWord).length === 1;
  const isGeneric = !isCompleteMatch(match) || (isOneNoun && countUnexplainedContent(match) > 0);
  if (!(isGeneric && match.name.noun.isCategoryNoun) && !isHeadUnexplained) return match;
  const otherWords = words.filter((word) => word !== headWord);
  const specific = matchName(otherWords, lexicon);
  if (!isCompleteMatch(specific)) return match;
  if (isHeadUnexplained) specific.unexplainedWords.push(headWord);
  return isHeadUnexplained || isSameKind(specific.name, match.name) ? specific : match;
}

/** Finds what the word `term`, which the names of `food` lack, means for it. */
function findModifierRule(food: Food, term: string, lexicon: Lexicon): ModifierRule | undefined {
  const ownCategories: string[] = isCatalogFood(food) ? [food.id, food.aisle, food.kind] : [];
  return lexicon.modifierRules.get(term)?.find(
    ({ categories, rangesPer100g }) =>
      (categories.length === 0 || categories.some((name) => ownCategories.includes(name))) &&
      rangesPer100g.every(([key, min, max]) => {
        const value = food.per100g[key] ?? 0;
        return value >= min && value <= max;
      }),
  );
}

/** True when the word `term`, which the name lacks, agrees with the nutrients or recipe of `food`. */
function isTrueOf(food: Food, term: string, lexicon: Lexicon): boolean {
  if (lexicon.isInList(term, 'plainState') || lexicon.isInList(term, 'minorVariant')) return true;
  if (term.endsWith('%'))
    return Math.abs(parseFloat(term) - (food.per100g.fat ?? Infinity)) <= NEGLIGIBLE_GRAMS;
  return (
    findModifierRule(food, term, lexicon)?.isGuess === false ||
    food.ingredients.some(({ foodId }) => lexicon.getFoodIds(term).has(foodId ?? ''))
  );
}

/** Rates `match` as `high` if every word that its food's names lack is true of the food. */
function rateMatch(match: Omit<FoodMatch, 'confidence'>, lexicon: Lexicon): FoodMatch {
  const { food } = match;
  const unexplainedWords = match.unexplainedWords.filter(
    ({ term }) => !lexicon.getFoodIds(term).has(food.id),
  );
  const isExact = unexplainedWords.every(({ term }) => isTrueOf(food, term, lexicon));
  return { ...match, unexplainedWords, confidence: isExact ? 'high' : 'medium' };
}

export function matchCuratedFood(
  words: readonly Word[],
  lexicon: Lexicon,
  headWord?: Word,
): FoodMatch | null {
  const match = matchSpecificName(words, lexicon, headWord);
  if (!match) return null;
  const { food, head, noun } = match.name;
  const rated = rateMatch({ food, head, noun, unexplainedWords: match.unexplainedWords }, lexicon);
  if (match.missingWords.some(isFoodWord))
    rated.confidence = isCompleteMatch(match) ? 'medium' : 'low';
  return rated;
}

/** Replaces the food by the variant that an unexplained word selects: "light" ice cream. */
function selectVariant(match: FoodMatch, lexicon: Lexicon): FoodMatch | null {
  for (const word of match.unexplainedWords) {
    const rule = findModifierRule(match.food, word.term, lexicon);
    const food = rule?.foodId ? lexicon.catalog.getFood(rule.foodId) : undefined;
    if (!food) continue;
    const unexplainedWords = match.unexplainedWords.filter((other) => other !== word);
    const variant = rateMatch({ ...match, food, unexplainedWords }, lexicon);
    if (rule?.isGuess || match.confidence === 'low') variant.confidence = 'low';
    return selectVariant(variant, lexicon) ?? variant;
  }
  return null;
}

function countUnexplainedContent(match: FoodMatch | NameMatch | null): number {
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
  const variant = match && selectVariant(match, lexicon);
  if (variant) return variant;
  const unexplainedCount = countUnexplainedContent(match);
  if (match?.confidence === 'high' || (unexplainedCount === 0 && match?.confidence !== 'low'))
    return match;

  // An extra word, such as a brand, does not displace a name of several words.
  const head = match?.confidence === 'low' ? undefined : match?.head;
  const isSpecific = head && words.filter(isContentWord).length - unexplainedCount > 1;
  const reference = !isSpecific && findReferenceFood(words, head, lexicon);
  const name = { head: match?.head ?? '', noun: lexicon.getNoun(match?.head ?? '') };
  if (reference) return { ...name, food: reference, confidence: 'medium', unexplainedWords: [] };

  const unknownWords = words.filter((word) => isContentWord(word) && !lexicon.hasTerm(word.term));
  const respelled =
    unknownWords[0] &&
    matchCuratedFood(
      words.flatMap((word) => (unknownWords.includes(word) ? respellWord(word, lexicon) : word)),
      lexicon,
    );
  if (!respelled || respelled.confidence === 'low') return match;
  // The other words of a whole name confirm the correction: "blueberry muffn".
  const isCertain =
    unknownWords.every(({ text }) => text.length >= MIN_CERTAIN_TYPO_LENGTH) ||
    (words.filter(isContentWord).length > unknownWords.length && !respelled.unexplainedWords[0]);
  if (countUnexplainedContent(respelled) >= unexplainedCount) return match;
  return isCertain ? respelled : { ...respelled, confidence: 'low' };
}
