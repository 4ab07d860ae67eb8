import type { FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { findHeadWord, isCompleteMatch, matchName } from '../matching/matchName';
import type { Measure } from '../measures/readMeasure';
import { getUnitKind, isExactUnit, type MeasureUnit } from '../measureUnits';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { Clause } from './clauses';
import { hasExplicitMeasure, isPartitive, type MeasuredWords, type Phrase } from './phrase';

/** Beside a food, a smaller number without a unit is a count; from this value it is a weight. */
const MIN_WEIGHT_NUMBER = 30;
const DISTRIBUTIVE_WORD = /^(each|apiece|по|кажд..)$/;

/** True when an amount applies to each piece: "2 sausages, 50 g each". */
export function isDistributive({ words }: MeasuredWords): boolean {
  return words.some(({ text }) => DISTRIBUTIVE_WORD.test(text));
}

/** Infers the unit of the second number in "2 eggs 120" or "2 бутылки по 0,5". */
function inferEquivalentUnit({ quantity, unit, hasDecimalMark }: Measure): MeasureUnit | null {
  if (unit) return getUnitKind(unit) === 'count' ? null : unit;
  if ((quantity ?? 0) >= MIN_WEIGHT_NUMBER) return 'g';
  return hasDecimalMark ? 'l' : null;
}

/** Applies a measure that follows its food: "rice 200 g", "2 slices of bread, 30 g each". */
export function attachTrailingMeasure(phrase: Phrase, measure: Measure, isPerUnit: boolean): void {
  const [previous, quantity, end] = [phrase.measure, measure.quantity ?? 1, measure.end];
  // "330 ml of beer x 3", "a bottle of wine, half".
  const isFactor = !!previous?.unit && !measure.unit && (measure.isMultiplier || quantity < 1);
  const unit = hasExplicitMeasure(phrase) && inferEquivalentUnit(measure);
  const equivalent = unit && { quantity, unit, isPerUnit };
  // The zero of "Fage 0" is a variety, not an amount.
  if (quantity === 0 && !measure.unit) phrase.isGuess = true;
  else if (previous && equivalent) Object.assign(previous, { equivalent, end });
  else if (previous && isFactor)
    Object.assign(previous, { quantity: (previous.quantity ?? 1) * quantity, end });
  else phrase.measure = measure;
}

/** True for a Russian noun in another case than the one in which food names have it. */
export function isInflected(word: Word | undefined, lexicon: Lexicon): boolean {
  if (!word || !isCyrillic(word.text)) return false;
  return !lexicon
    .listNames(word.term)
    .some(({ head, words }) => head === word.term && words.some(({ text }) => text === word.text));
}

/** True for a Russian adjective that is not also a noun, as «мороженое» is. */
export function isAdjective({ text, term }: Word, lexicon: Lexicon): boolean {
  const isName = ({ words }: FoodName): boolean => !words[1] && words[0]?.text === text;
  return WORD_PATTERNS.russianAdjective.test(text) && !lexicon.listNames(term).some(isName);
}

/** True for a measure with at most modifiers after it: "200 g raw", «2 шт куриные». */
function isMeasureOnly(segment: MeasuredWords, lexicon: Lexicon): boolean {
  const isModifier = (word: Word): boolean =>
    isAdjective(word, lexicon) && /[ыи][ей]$|ая$/.test(word.text);
  const hasNoun = segment.words.some((word) => isContentWord(word) && !isModifier(word));
  return hasExplicitMeasure(segment) && !isPartitive(segment) && !hasNoun;
}

/** True when a measure between two foods belongs to the first: "chicken 150 g rice". */
function isMeasureOfPrevious(
  segment: MeasuredWords,
  previous: Phrase,
  endsWithMeasure: boolean,
  lexicon: Lexicon,
): boolean {
  const { measure, words } = segment;
  if (previous.measure || isPartitive(segment) || !hasExplicitMeasure(segment)) return false;
  const unit = measure?.unit ?? ((measure?.quantity ?? 0) >= MIN_WEIGHT_NUMBER ? 'g' : null);
  const isWeight = isExactUnit(unit) || unit === 'piece';
  // In "чай 200 г творога" the genitive ties the noun to the measure.
  if (isInflected(findHeadWord(words, lexicon), lexicon)) return false;
  // In "zorblax 170 g honey 1 tsp" the pattern also holds for an unknown food.
  if (measure?.isMultiplier || (endsWithMeasure && isWeight)) return true;
  return (endsWithMeasure || isWeight) && isCompleteMatch(matchName(previous.words, lexicon));
}

/** Assigns each measure of `clause` to the words before or after it. */
export function assignMeasures(clause: Clause, lexicon: Lexicon): Phrase[] {
  const { relation, segments } = clause;
  const endsWithMeasure = segments.slice(-1).some((segment) => isMeasureOnly(segment, lexicon));
  const isPerUnit = segments.some(isDistributive);
  let previous: Phrase | undefined;
  return segments.map((segment) => {
    const phrase: Phrase = { ...segment, relation: previous ? 'comma' : relation };
    const hasNoFood = isMeasureOnly(segment, lexicon);
    if (
      previous &&
      segment.measure &&
      (hasNoFood || isMeasureOfPrevious(segment, previous, endsWithMeasure, lexicon))
    ) {
      attachTrailingMeasure(previous, segment.measure, isPerUnit);
      phrase.measure = null;
      if (hasNoFood) phrase.relation = 'detail';
    }
    if (phrase.words.some(isContentWord)) previous = phrase;
    return phrase;
  });
}
