import type { Lexicon } from '../matching/lexicon';
import { CARDINAL_WORDS } from '../measures/numberWords';
import { readQuantity } from '../measures/quantities';
import { readMeasure, type MeasureReading } from '../measures/readMeasure';
import { isCyrillic } from '../text/terms';
import { getTextAt, skipToken } from '../text/tokens';
import { isEatingVerb, isSubjectOrMeal } from '../vocabulary/circumstances';
import { readConnector, type Relation } from '../vocabulary/connectors';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import type { MeasuredWords } from './phrase';

/** The text between two connectors, split before each measure. The first segment has none. */
export interface Clause {
  relation: Relation;
  segments: MeasuredWords[];
}

const NON_FOOD_UNIT =
  /^(am|pm|oclock|hours?|minutes?|mins?|km|miles?|friends|people|days?|дней|st|nd|rd|th|утра|вечера|дня|ночи|час(а|ов)?|минуты?|км)$/;
const EGG_DISH = /^(omelet|omelette|scramble|frittata)$/;
const NON_NUMERIC_AMOUNT = /^(little|side|touch|hint|lot|bit)$/;

/** Returns the index after a number that counts no food, such as a time, else `index`. */
function skipNonFoodNumber(words: readonly Word[], index: number): number {
  const previousText = getTextAt(words, index - 1);
  const nextText = getTextAt(words, index + 1);
  if (words[index]?.kind !== 'number')
    return CARDINAL_WORDS.has(getTextAt(words, index)) && NON_FOOD_UNIT.test(nextText)
      ? index + 2
      : index;
  if (nextText === ':' && /^\d\d$/.test(getTextAt(words, index + 2))) return index + 3;
  const isListMarker = (index === 0 || previousText === '\n') && ['.', ')'].includes(nextText);
  if (isListMarker || NON_FOOD_UNIT.test(nextText)) return index + 2;
  const isHour = ['at', 'в'].includes(previousText) && !readMeasure(words, index)?.measure.unit;
  return isHour ? index + 1 : index;
}

function readMealMeasure(
  words: readonly Word[],
  index: number,
  segment: MeasuredWords,
): MeasureReading | null {
  const reading = readMeasure(words, index);
  if (!reading) return null;
  const { measure, endIndex } = reading;
  const text = getTextAt(words, index);
  const hasArticle = /^an?$/.test(text);
  const lastWord = words[endIndex - 1];
  const nextWord = words[endIndex];
  // In "2 ribs" the unit is the food.
  if (
    measure.unit &&
    lastWord &&
    /^(rib|clov|bar)$/.test(lastWord.term) &&
    (!nextWord || readConnector(words, endIndex) || readQuantity(words, endIndex))
  )
    return readMeasure(words.slice(0, endIndex - 1), index);
  if (
    hasArticle &&
    (!measure.unit || measure.unit === 'bite') &&
    NON_NUMERIC_AMOUNT.test(getTextAt(words, index + 1))
  )
    return null;
  if (measure.quantity !== null || hasArticle) return reading;
  // A bare unit starts a phrase ("cup of tea"); after an English noun it is part of the name.
  const isUnitPosition =
    lastWord?.text === 'of' ||
    isCyrillic(text) ||
    /^(tall|grande|venti|pint)$/.test(text) ||
    (!segment.measure && !segment.words.some(isContentWord));
  return isUnitPosition && text.length > 2 && !NON_NUMERIC_AMOUNT.test(text) ? reading : null;
}

/** Rewrites "3-egg omelet" as "omelet containing 3 egg". */
function expandEggCounts(words: readonly Word[]): Word[] {
  const expandedWords: Word[] = [];
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index] as Word;
    const eggIndex = skipToken(words, index + 1, '-');
    const [egg, dish] = [words[eggIndex], words[eggIndex + 1]];
    if (egg?.text === 'egg' && dish && EGG_DISH.test(dish.text) && readQuantity(words, index)) {
      expandedWords.push(dish, { ...dish, text: 'containing' }, word, egg);
      index = eggIndex + 1;
    } else {
      expandedWords.push(word);
    }
  }
  return expandedWords;
}

/** True when `word` ends an aside or an omission: "at work", "for lunch", "instead of rice I had". */
function isClauseEnd(
  { kind, text, term, wordClass }: Word,
  relation: Relation,
  lexicon: Lexicon,
): boolean {
  if (kind === 'name') return false;
  if (relation === 'without') return isSubjectOrMeal(text) || /^(just|only|so|только)$/.test(text);
  return (
    (relation === 'aside' || relation === 'medium') &&
    (text === ':' ||
      isSubjectOrMeal(text) ||
      isEatingVerb(text) ||
      (wordClass === 'filler' && lexicon.isInList(term, 'adverbialNoun')))
  );
}

/** True for the negation in "skin not eaten" or "хлеб не ела", which follows its food. */
function isTrailingNegation(words: readonly Word[], index: number): boolean {
  const endIndex = skipToken(words, index + 2, 'есть', 'пить', 'брать');
  const verb = getTextAt(words, index + 1);
  return (
    /^(not|не)$/.test(getTextAt(words, index)) &&
    (isEatingVerb(verb) || /^((бра|ста|заказыва|трога|добавля|кла)л[аи]?|было)$/.test(verb)) &&
    (endIndex === words.length ||
      readConnector(words, endIndex) !== null ||
      getTextAt(words, endIndex) === 'только')
  );
}

/** True for the "extra" of "cheeseburger extra bacon", which implies "with". */
function isAddition(words: readonly Word[], index: number, lexicon: Lexicon): boolean {
  const nextTerm = words[index + 1]?.term ?? '';
  return (
    /^(extra|double|add)$/.test(getTextAt(words, index)) &&
    words[index - 1]?.wordClass === 'content' &&
    words[index + 2]?.wordClass !== 'content' &&
    lexicon.isHead(nextTerm) &&
    !lexicon.getNoun(nextTerm).isCompositeDish
  );
}

/** Splits a sentence at its connectors and reads the measures in each part. */
export function splitClauses(sentenceWords: readonly Word[], lexicon: Lexicon): Clause[] {
  const words = expandEggCounts(sentenceWords);
  const clauses: Clause[] = [];
  let segment: MeasuredWords = { measure: null, words: [] };
  let clause: Clause = { relation: 'separate', segments: [segment] };

  function startClause(relation: Relation): void {
    clauses.push(clause);
    segment = { measure: null, words: [] };
    clause = { relation, segments: [segment] };
  }

  for (let index = 0; index < words.length;) {
    const skippedIndex = skipNonFoodNumber(words, index);
    const connector = readConnector(words, index);
    const reading = connector ? null : readMealMeasure(words, index, segment);
    if (skippedIndex > index) {
      index = skippedIndex;
      if (clause.relation === 'aside' || clause.relation === 'medium') startClause('separate');
    } else if (connector) {
      // A parenthesis that holds a list names components, not the food itself.
      if (clause.relation === 'detail' && getTextAt(words, index) !== ')') clause.relation = 'with';
      if (isTrailingNegation(words, index)) clause.relation = 'without';
      startClause(connector.relation);
      const isSource = getTextAt(words, index) === 'from';
      if (isSource) segment.words.push(words[index] as Word);
      index = isSource ? skipToken(words, connector.endIndex, 'a') : connector.endIndex;
    } else if (reading) {
      const { measure } = reading;
      segment = {
        measure,
        words: words.slice(index, reading.endIndex).filter(({ end }) => end > measure.end),
      };
      clause.segments.push(segment);
      index = reading.endIndex;
    } else {
      const word = words[index] as Word;
      if (isAddition(words, index, lexicon)) startClause('with');
      if (isClauseEnd(word, clause.relation, lexicon)) startClause('separate');
      else if (word.kind !== 'symbol') segment.words.push(word);
      index += 1;
    }
  }
  return [...clauses, clause];
}
