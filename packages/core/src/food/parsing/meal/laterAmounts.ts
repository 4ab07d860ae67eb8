import { isDrink } from '../foodTraits';
import type { Lexicon } from '../matching/lexicon';
import { matchFood } from '../matching/matchFood';
import { findHeadWord } from '../matching/matchName';
import { isExactUnit } from '../measureUnits';
import { isContentWord } from '../vocabulary/wordClasses';
import { isInflected } from './assignMeasures';
import { MIN_BARE_GRAMS } from './mealAmounts';
import {
  getOnlyNoun,
  getPhraseRange,
  hasExplicitMeasure,
  hasTrailingMeasure,
  type Mention,
} from './phrase';

/** True when `mention` gives the amount of `earlier`: "eggs with cheese, 3 eggs". */
export function isRepetition(earlier: Mention, mention: Mention, lexicon: Lexicon): boolean {
  const { match, measure, innerRelation } = earlier;
  if (!match || measure || innerRelation || !hasExplicitMeasure(mention)) return false;
  if (!/comma|separate|and|list/.test(mention.relation)) return false;
  // The genitive of «орехов 20 г» refers back.
  if (hasTrailingMeasure(mention) && isInflected(findHeadWord(mention.words, lexicon), lexicon))
    return true;
  // "Cereal with milk and a glass of milk" has two portions of milk.
  if (earlier.relation === 'with' && isDrink(match.food)) return false;
  // Peanut butter is not the butter before it, but beef tacos are the tacos.
  const bareCount = [earlier, mention].filter(getOnlyNoun).length + Number(match.noun.isBreadDish);
  return bareCount > 1 || match.food === mention.match?.food;
}

/** Gives `earlier` the measure of `mention` and the words that it adds. */
export function applyRepetition(earlier: Mention, mention: Mention, lexicon: Lexicon): void {
  const { start } = getPhraseRange(earlier);
  const range = { start, end: start };
  const newWords = mention.words.filter(
    ({ term }) => !earlier.words.some((word) => word.term === term),
  );
  if (getOnlyNoun(earlier) && newWords.some(isContentWord)) earlier.match = mention.match;
  earlier.words = [...earlier.words, ...newWords.map((word) => ({ ...word, ...range }))];
  if (mention.measure) earlier.measure = { ...mention.measure, ...range };
  // In "pasta with pesto, the pasta was 100 g" the amount is that of one ingredient.
  if (earlier.headWord) earlier.isGuess ||= !!mention.measure;
  else if (newWords.some(({ wordClass }) => wordClass === 'variant')) {
    // A variant word selects another form of the food, never another noun of the phrase.
    const match = matchFood(earlier.words, lexicon);
    if (match?.head === earlier.match?.head) earlier.match = match;
  }
}

/**
 * Applies an amount without a noun to the last dish: "pizza. 3 slices", "a beer, then two more".
 * Returns false when the amount cannot be that dish's.
 */
export function applyLaterAmount(
  results: Mention[],
  mention: Mention,
  cueText: string,
  lexicon: Lexicon,
): boolean {
  const dish = results.findLast(({ relation }) => !/with|medium|madeOf/.test(relation));
  if (!dish?.match || /with|aside/.test(mention.relation)) return false;
  if (!mention.measure || !hasExplicitMeasure(mention)) return false;
  const { quantity, unit } = mention.measure;
  const measure = { ...mention.measure, unit: unit ?? dish.measure?.unit ?? null };
  // A bare number inherits the dish's unit: a count cannot inherit grams, nor a weight pieces.
  const isWeight = (quantity ?? 1) >= MIN_BARE_GRAMS;
  if (!unit && ((quantity ?? 1) < 1 || isWeight !== isExactUnit(measure.unit))) return false;

  const isFinal = lexicon.hasCue(cueText, 'finalAmount');
  const isSecondPortion = mention.relation === 'and' && unit === dish.measure?.unit && !!unit;
  if (lexicon.hasCue(cueText, 'addition') || (isSecondPortion && !isFinal)) {
    const words = dish.words.map((word) => ({ ...word, start: measure.start, end: measure.end }));
    results.push({ ...dish, relation: 'separate', words, measure });
    return true;
  }
  const isCorrected = mention.relation === 'correction' || isFinal;
  if (hasExplicitMeasure(dish) && !isCorrected) return false;
  applyRepetition(dish, { ...mention, measure }, lexicon);
  // After several foods, the amount may be another one's.
  dish.isGuess ||= results.length > 1 && !isCorrected;
  return true;
}
