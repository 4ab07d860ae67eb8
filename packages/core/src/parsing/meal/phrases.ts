import type { Lexicon } from '../matching/lexicon';
import { findHeadWord } from '../matching/matchName';
import type { Measure } from '../measures/readMeasure';
import { getUnitKind, isExactUnit } from '../measureUnits';
import { isCyrillic } from '../text/terms';
import type { TextRange } from '../text/tokens';
import type { Relation } from '../vocabulary/connectors';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { splitClauses, type Clause, type Segment } from './clauses';

/** The words that describe a food, with the measure that belongs to them. */
export interface Phrase {
  relation: Relation;
  measure: Measure | null;
  words: Word[];
}

/** Between two foods, a smaller number counts the second; this one weighs the first. */
const MIN_TRAILING_NUMBER = 30;
const DETAIL_SUFFIX = /^(flavou?r(ed)?|filled|coated|covered|based|style|type)$/;

/** Returns the range of `phrase` without the filler at its edges. */
export function getPhraseRange({ measure, words }: Phrase): TextRange {
  const significantWords = words.filter(
    ({ wordClass, kind }) => wordClass !== 'filler' || kind === 'name',
  );
  const ranges = [
    ...(significantWords.length > 0 ? significantWords : words),
    ...(measure ? [measure] : []),
  ];
  return {
    start: Math.min(...ranges.map(({ start }) => start)),
    end: Math.max(...ranges.map(({ end }) => end)),
  };
}

/** True for a number or a unit, as opposed to an article. */
export function isExplicitMeasure(measure: Measure | null): measure is Measure {
  return (
    measure !== null &&
    (measure.quantity !== null || measure.unit !== null || measure.equivalent !== null)
  );
}

export function hasTrailingMeasure({ measure, words }: Phrase): boolean {
  return measure !== null && measure.start > (words.find(isContentWord)?.start ?? Infinity);
}

/** True when "of" ties a measure to the words after it. */
export function isPartitive({ words }: Segment): boolean {
  return words[0]?.text === 'of';
}

/** Applies a measure that follows its food: "rice 200 g", "2 slices of bread, 30 g each". */
function attachTrailingMeasure(phrase: Phrase, measure: Measure, isPerUnit: boolean): void {
  const { quantity, unit } = measure;
  if (!phrase.measure) phrase.measure = measure;
  else if (isExactUnit(phrase.measure.unit))
    phrase.measure = { ...phrase.measure, end: measure.end };
  else if (unit && getUnitKind(unit) !== 'count')
    phrase.measure = {
      ...phrase.measure,
      equivalent: { quantity: quantity ?? 1, unit, isPerUnit },
      end: measure.end,
    };
  else phrase.measure = { ...measure, start: phrase.measure.start };
}

/** True for "творога" in "чай 200 г творога": the genitive ties a noun to the measure before it. */
function isInflected(word: Word | undefined, lexicon: Lexicon): boolean {
  if (!word || !isCyrillic(word.text)) return false;
  return !lexicon
    .listNames(word.term)
    .some(({ head, words }) => head === word.term && words.some(({ text }) => text === word.text));
}

function isUsuallyTrailing({ quantity, unit }: Measure): boolean {
  return unit ? isExactUnit(unit) || unit === 'piece' : (quantity ?? 0) >= MIN_TRAILING_NUMBER;
}

/** Assigns each measure of `clause` to the words before or after it. */
function assignMeasures(
  { relation, segments }: Clause,
  isPerUnit: boolean,
  lexicon: Lexicon,
): Phrase[] {
  const isMeasureOnly = (segment?: Segment): boolean =>
    isExplicitMeasure(segment?.measure ?? null) && !segment?.words.some(isContentWord);
  const endsWithMeasure = isMeasureOnly(segments[segments.length - 1]);
  const phrases: Phrase[] = [];
  for (const segment of segments) {
    const { measure, words } = segment;
    const previous = phrases[phrases.length - 1];
    const isTrailing =
      previous &&
      isExplicitMeasure(measure) &&
      !isPartitive(segment) &&
      (isMeasureOnly(segment)
        ? previous.words.some(isContentWord)
        : !previous.measure &&
          (endsWithMeasure || isUsuallyTrailing(measure)) &&
          findHeadWord(previous.words, lexicon) !== undefined &&
          !isInflected(findHeadWord(words, lexicon), lexicon));
    if (isTrailing) attachTrailingMeasure(previous, measure, isPerUnit);
    const hasEarlierFood = phrases.some((phrase) => phrase.words.some(isContentWord));
    phrases.push({
      relation: hasEarlierFood ? 'separate' : relation,
      measure: isTrailing ? null : measure,
      words,
    });
  }
  return phrases;
}

/** Keeps the stronger of two relations that have no food between them, as in "and then". */
function combineRelations(first: Relation | null, second: Relation): Relation {
  if (first === null || first === 'aside' || first === 'medium' || first === 'without')
    return second;
  if (second === 'and' || second === 'comma') return first === 'comma' ? second : first;
  return first === 'separate' && ['with', 'detail', 'madeOf'].includes(second) ? first : second;
}

/** Splits a sentence into phrases that each have a content word or an unused measure. */
export function splitPhrases(sentenceWords: readonly Word[], lexicon: Lexicon): Phrase[] {
  const phrases: Phrase[] = [];
  let pendingRelation: Relation | null = null;
  /** A measure or modifiers that wait for their noun: "a large, ripe banana". */
  let prefix: Phrase | null = null;

  function addPhrase(phrase: Phrase, isPerUnit: boolean): void {
    const previous = phrases[phrases.length - 1];
    const hasModifier =
      isPartitive(phrase) || phrase.words.some(({ wordClass }) => wordClass !== 'filler');
    const canExtendPrevious = previous && phrase.relation !== 'separate';
    if (phrase.words.some(isContentWord)) {
      // "oatmeal, fruit flavored" is one food.
      const isDetail =
        phrase.relation === 'comma' &&
        DETAIL_SUFFIX.test(phrase.words[phrase.words.length - 1]?.text ?? '');
      phrases.push(isDetail ? { ...phrase, relation: 'detail' } : phrase);
    } else if (
      canExtendPrevious &&
      !hasModifier &&
      isExplicitMeasure(phrase.measure) &&
      phrase.relation !== 'and'
    ) {
      const isContainer = phrase.measure.quantity === null && phrase.relation !== 'comma';
      if (!isContainer) attachTrailingMeasure(previous, phrase.measure, isPerUnit);
    } else if (
      canExtendPrevious &&
      !phrase.measure &&
      phrase.relation !== 'and' &&
      phrase.relation !== 'with'
    ) {
      if (
        phrase.relation === 'comma' ||
        phrase.relation === 'detail' ||
        phrase.relation === 'medium'
      )
        previous.words.push(...phrase.words);
    } else if (phrase.relation !== 'aside' && phrase.relation !== 'medium') {
      prefix = phrase;
    }
  }

  function flushPrefix(): void {
    if (prefix?.measure?.quantity) phrases.push(prefix);
    prefix = null;
  }

  function applyPrefix(phrase: Phrase): Phrase {
    const start = prefix;
    if (!start || phrase.measure || phrase.relation === 'separate') {
      flushPrefix();
      return phrase;
    }
    prefix = null;
    start.words.push(...phrase.words);
    return start;
  }

  for (const clause of splitClauses(sentenceWords)) {
    const isPerUnit = clause.segments.some(({ words }) =>
      words.some(({ text }) => /^(each|apiece|по|кажд..)$/.test(text)),
    );
    const relation = combineRelations(pendingRelation, clause.relation);
    const clausePhrases = assignMeasures({ ...clause, relation }, isPerUnit, lexicon).filter(
      ({ measure, words }) =>
        isExplicitMeasure(measure) || words.some(({ wordClass }) => wordClass !== 'filler'),
    );
    pendingRelation = clausePhrases.length === 0 ? relation : null;
    for (const phrase of clausePhrases) addPhrase(applyPrefix(phrase), isPerUnit);
  }
  flushPrefix();
  return phrases;
}
