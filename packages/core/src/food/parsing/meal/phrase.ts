import type { FoodMatch } from '../matching/matchFood';
import type { Measure } from '../measures/readMeasure';
import { isExactUnit } from '../measureUnits';
import { joinRanges, type TextRange } from '../text/tokens';
import type { Relation } from '../vocabulary/connectors';
import { isContentWord, type Word } from '../vocabulary/wordClasses';

export interface MeasuredWords {
  measure: Measure | null;
  words: Word[];
}

/** The words that describe a food, with the measure that belongs to them. */
export interface Phrase extends MeasuredWords {
  relation: Relation;
  /** Set on joined phrases, whose word order no longer shows the head noun. */
  headWord?: Word;
  /** Set on joined phrases: the relation inside the name, which a following "and" continues. */
  innerRelation?: Relation;
  /** Set when the measure is that of an ingredient of the food before it. */
  isIngredientAmount?: boolean;
  /** Set when later words say that the food was not eaten. */
  isSkipped?: boolean;
  /** Set when the words around the phrase allow another reading. */
  isGuess?: boolean;
}

/** A phrase that names one food, or tries to. */
export interface Mention extends Phrase {
  match: FoodMatch | null;
}

/** Returns the range of a phrase without the filler at its edges. */
export function getPhraseRange({ measure, words }: Phrase): TextRange {
  const ownWords = words.filter(({ wordClass, kind }) => wordClass !== 'filler' || kind === 'name');
  return joinRanges(measure ? [...ownWords, measure] : ownWords);
}

/** True for a number or a unit, as opposed to an article. */
export function hasExplicitMeasure({ measure }: MeasuredWords): boolean {
  return measure !== null && (measure.quantity ?? measure.unit ?? measure.equivalent) !== null;
}

export function hasExactMeasure({ measure }: MeasuredWords): boolean {
  return isExactUnit(measure?.unit);
}

export function hasTrailingMeasure({ measure, words }: MeasuredWords): boolean {
  return measure !== null && measure.start > (words.find(isContentWord)?.start ?? Infinity);
}

/** True for "rice with beans weighing 200 g", where the verb gives the weight of the whole. */
export function hasTotalWeight(phrase: MeasuredWords): boolean {
  return (
    hasTrailingMeasure(phrase) && phrase.words.some(({ text }) => /^(weigh|total|весом)/.test(text))
  );
}

/** True when "of" ties a measure to the words after it. */
export function isPartitive({ words }: MeasuredWords): boolean {
  return words[0]?.text === 'of';
}

export function isCoordinated({ relation }: Phrase): boolean {
  return relation === 'and' || relation === 'comma';
}

/** Returns the term of the phrase's content word if it has exactly one, otherwise ''. */
export function getOnlyNoun({ words }: Phrase): string {
  const [noun, otherNoun] = words.filter(isContentWord);
  return noun && !otherNoun ? noun.term : '';
}
