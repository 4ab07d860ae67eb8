import { readMeasure, type Measure } from '../measures/readMeasure';
import { getUnitKind } from '../measureUnits';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import { getTextAt } from '../text/tokens';
import { readConnector, type Relation } from '../vocabulary/connectors';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { MeasuredWords } from './phrase';

/** The text between two connectors, split before each measure. The first segment has none. */
export interface Clause {
  relation: Relation;
  segments: MeasuredWords[];
}

/** A bare unit starts a phrase ("cup of tea"); after an English noun it is part of the name. */
function isMeasurePosition(measure: Measure, ownWords: Word[], segment: MeasuredWords): boolean {
  const text = getTextAt(ownWords, 0);
  if (measure.quantity !== null || /^an?$/.test(text)) return true;
  const isFirst = !segment.measure && !segment.words.some(isContentWord);
  const isAlwaysUnit = isCyrillic(text) || getUnitKind(measure.unit) === 'volume';
  return text.length > 2 && (isFirst || isAlwaysUnit || ownWords.at(-1)?.text === 'of');
}

/** True when `word` ends an aside or an omission: "for lunch", "instead of rice I had". */
function isClauseEnd(word: Word, relation: Relation): boolean {
  const { kind, text, wordClass } = word;
  const isSubject = WORD_PATTERNS.subjectOrMeal.test(text);
  if (kind === 'name') return relation === 'aside' && wordClass === 'filler' && !isSubject;
  if (relation === 'without') return isSubject || /^(just|only|so|только)$/.test(text);
  if (relation !== 'aside' && relation !== 'medium') return false;
  return isSubject || text === ':' || WORD_PATTERNS.eatingVerb.test(text);
}

/** Marks the last food as not eaten, with its components: «пирог с вишней не ела». */
function negateDish(clauses: Clause[]): void {
  const startIndex = clauses.findLastIndex(({ relation }) => relation !== 'with');
  for (const clause of clauses.slice(startIndex)) clause.relation = 'without';
}

/** Splits a sentence at its connectors and reads the measures in each part. */
export function splitClauses(words: readonly Word[]): Clause[] {
  const clauses: Clause[] = [];
  let segment: MeasuredWords = { measure: null, words: [] };
  let clause: Clause = { relation: 'separate', segments: [segment] };

  function startClause(relation: Relation): void {
    clauses.push(clause);
    segment = { measure: null, words: [] };
    clause = { relation, segments: [segment] };
  }

  for (let index = 0; index < words.length;) {
    const connector = readConnector(words, index);
    const reading = connector ? null : readMeasure(words, index);
    const measureWords = words.slice(index, reading?.endIndex ?? index);
    if (connector) {
      // A parenthesis that holds a list names components, not the food itself.
      if (clause.relation === 'detail' && getTextAt(words, index) !== ')') clause.relation = 'with';
      if (connector.relation === 'negation') negateDish([...clauses, clause]);
      startClause(connector.relation === 'negation' ? 'separate' : connector.relation);
      index = connector.endIndex;
    } else if (reading && isMeasurePosition(reading.measure, measureWords, segment)) {
      const { measure } = reading;
      segment = { measure, words: measureWords.filter(({ end }) => end > measure.end) };
      clause.segments.push(segment);
      index = reading.endIndex;
    } else {
      const word = words[index] as Word;
      if (isClauseEnd(word, clause.relation)) startClause('separate');
      else if (word.kind !== 'symbol') segment.words.push(word);
      index += 1;
    }
  }
  return [...clauses, clause];
}
