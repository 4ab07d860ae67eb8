import { isCountable } from '../foodTraits';
import type { FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';

import { formatCueText } from '../statements/statements';
import { isContentWord, type Word } from '../vocabulary/wordClasses';

import { hasIngredient } from './dishIngredients';
import { applyLaterAmount, applyRepetition, isRepetition } from './laterAmounts';
import {
  getOnlyNoun,
  getPhraseRange,
  hasExplicitMeasure,
  hasTrailingMeasure,
  isPartitive,
  type Mention,
} from './phrase';

const DEFINITE_WORD = /^(the|my)$/;

/** True when `specific` is a kind of `generic`: "cheese, cheddar", «коровка, 2 конфеты». */
function isSubtype(specific: Mention, generic: Mention, lexicon: Lexicon): boolean {
  const food = lexicon.catalog.getFood(specific.match?.food.id ?? '');
  const foodId = food?.product?.genericFoodId ?? food?.id;
  if (food?.product && foodId === generic.match?.food.id) return true;
  const noun = getOnlyNoun(generic);
  const { isCategoryNoun, isAssembledDish } = lexicon.getNoun(noun);
  const isOwnName = (name: FoodName): boolean => name.head === noun && name.foodId === foodId;
  const isOtherNoun = isCategoryNoun && !isAssembledDish && specific.match?.head !== noun;
  return isOtherNoun && lexicon.listNames(noun).some(isOwnName);
}

/** Merges two adjacent mentions of one food: "the yolk of an egg", "fruit: an apple". */
function mergeAppositions(previous: Mention, mention: Mention, lexicon: Lexicon): Mention[] | null {
  const { relation, measure } = mention;
  const merged = { ...mention, relation: previous.relation };
  const { isFoodCategory } = lexicon.getNoun(getOnlyNoun(previous));
  const hasSameHead = previous.match?.head === mention.match?.head;
  const isApposition = relation === 'comma' && !(measure && previous.measure);
  if (relation === 'correction' || (isApposition && isSubtype(mention, previous, lexicon)))
    return [{ ...merged, measure: measure ?? previous.measure }];
  if (isApposition && measure && !measure.unit && isSubtype(previous, mention, lexicon))
    return [{ ...previous, measure }];
  if (relation === 'list' && (isFoodCategory || hasSameHead)) return [merged];
  if (!measure || previous.words.at(-1)?.text !== 'of' || hasTrailingMeasure(previous)) return null;
  if (previous.match?.noun.isCompositeDish) return [previous, { ...mention, relation: 'madeOf' }];
  const words = [...previous.words, ...mention.words];
  const match = previous.match && matchFood(words, lexicon);
  const isPart = match?.confidence === 'high' && isCountable(match.food);
  return [isPart ? { ...merged, words, match } : merged];
}

/** True when `mention` only names the foods before it again: "basically a burrito". */
function isRenaming(
  results: Mention[],
  mention: Mention,
  cueText: string,
  lexicon: Lexicon,
): boolean {
  if (results.length === 0 || hasExplicitMeasure(mention)) return false;
  const isDish = lexicon.getNoun(getOnlyNoun(mention)).isCompositeDish;
  const followsParts =
    mention.relation === 'aside' || results.filter(hasExplicitMeasure).length > 1;
  return (
    lexicon.hasCue(cueText, 'alias') ||
    (isDish && followsParts && lexicon.hasCue(cueText, 'summary'))
  );
}

/** Rewrites `mentions` so that a food that the text names twice is counted once. */
export function resolveRestatements(
  mentions: readonly Mention[],
  words: readonly Word[],
  lexicon: Lexicon,
): Mention[] {
  const results: Mention[] = [];
  let occasionIndex = 0;
  let previousEnd = 0;
  let isObtained = false;
  for (const mention of mentions) {
    const { match, relation } = mention;
    const { start, end } = getPhraseRange(mention);
    const leadWords = words.filter((word) => word.start >= previousEnd && word.start < end);
    const lead = formatCueText(leadWords);
    const previous = results.at(-1);
    previousEnd = end;
    if (!mention.words.some(isContentWord)) {
      const isAmount = mention.measure?.quantity ?? isPartitive(mention);
      const cueText = formatCueText([...leadWords, ...mention.words]);
      if (applyLaterAmount(results, mention, cueText, lexicon) || !isAmount) continue;
    }
    if (lexicon.hasCue(lead, 'newOccasion')) occasionIndex = results.length;
    const isDefinite = leadWords.some(
      (word) => DEFINITE_WORD.test(word.text) && word.end + 1 >= start,
    );
    // "The" refers to a food of any earlier occasion, or to an ingredient of one.
    const candidates = results.slice(isDefinite ? 0 : occasionIndex);
    const same = candidates.findLast((other) => match?.head && other.match?.head === match.head);
    const part = isDefinite ? match : null;
    const dishIndex = results.findLastIndex(
      (other) => other.match && hasIngredient(other.match.food, part, lexicon),
    );
    // "Only ate half the fries" limits one food and leaves the others.
    const isShare = (mention.measure?.quantity ?? 1) < 1 && !!same;
    const isExclusive =
      (isObtained || !!same || dishIndex >= 0) && !isShare && lexicon.hasCue(lead, 'exclusive');
    isObtained ||= lexicon.hasCue(lead, 'purchase');
    // "Only the wings" skips the other foods of the occasion.
    if (isExclusive)
      for (const other of results.slice(occasionIndex)) other.isSkipped = other !== same;
    if (isRenaming(results, mention, lead, lexicon)) continue;

    // In "chicken sandwich, the chicken was 4 oz" the dish has no recipe to resize.
    const isNamePart = previous?.words.some(({ term }) => term === part?.head);
    const apposition = previous && mergeAppositions(previous, mention, lexicon);
    if (apposition) results.splice(-1, 1, ...apposition);
    else if (same && isDefinite && lead.includes(' skipped ')) same.isSkipped = true;
    else if (relation === 'without') results.push(mention);
    else if (same && (isDefinite || isExclusive || isRepetition(same, mention, lexicon)))
      applyRepetition(same, mention, lexicon);
    else if (dishIndex >= 0 && hasExplicitMeasure(mention) && !isExclusive)
      results.splice(dishIndex + 1, 0, { ...mention, relation: 'with', isIngredientAmount: true });
    else results.push(isNamePart ? { ...mention, isGuess: true } : mention);
  }
  return results;
}
