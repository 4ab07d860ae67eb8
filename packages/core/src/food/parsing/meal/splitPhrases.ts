import { stemWord } from '../../catalog/tokenizer';
import type { Lexicon } from '../matching/lexicon';
import { matchName } from '../matching/matchName';
import { findPortionSize, isExactUnit } from '../measureUnits';
import { isEatingVerb } from '../vocabulary/circumstances';
import type { Relation } from '../vocabulary/connectors';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { assignMeasures, attachTrailingMeasure, isDistributive } from './assignMeasures';
import { splitClauses, type Clause } from './clauses';
import { hasExplicitMeasure, isPartitive, type Phrase } from './phrase';

/** Last words of a phrase that only qualifies the food before it: "oatmeal, fruit flavored". */
const DETAIL_SUFFIX = /^(flavou?r(ed)?|filled|coated|covered|based|style|type|kind)$/;
const DETAIL_RELATIONS: readonly Relation[] = ['comma', 'medium'];
const OWN_PART = /^(skin|peel|bone|pulp|crust)$/;
const FORWARD_RELATIONS: readonly Relation[] = ['separate', 'and', 'with', 'madeOf'];

function hasSignificantWord({ words }: Phrase): boolean {
  return words.some(({ wordClass }) => wordClass !== 'filler');
}

/** Keeps the stronger of two relations that have no food between them, as in "and then". */
function combineRelations(first: Relation | null, second: Relation): Relation {
  if (first === null || first === 'aside' || first === 'medium' || first === 'without')
    return second;
  if (second === 'and' || second === 'comma') return first === 'comma' ? second : first;
  return first === 'separate' && ['with', 'detail', 'madeOf'].includes(second) ? first : second;
}

/**
 * Applies a phrase without a food to the food before it: the ", 150 g" or ", grilled" after
 * "chicken". Returns false when the phrase instead starts the next food.
 */
function extendPreviousPhrase(
  previous: Phrase | undefined,
  phrase: Phrase,
  isPerUnit: boolean,
): boolean {
  const { relation, measure, words } = phrase;
  const isAdverbialPhrase = relation === 'aside' || relation === 'medium';
  if (!previous) return isAdverbialPhrase && !measure?.quantity;
  const isOwnPart = relation === 'with' && words.some(({ text }) => OWN_PART.test(text));
  if ((FORWARD_RELATIONS.includes(relation) && !isOwnPart) || isPartitive(phrase)) return false;
  const skinWord = words.find(({ text }) => text === 'skin');
  if (relation === 'without' && skinWord)
    previous.words.push({ ...skinWord, term: stemWord('skinless'), wordClass: 'neutral' });
  if (isOwnPart && !hasExplicitMeasure(phrase)) {
    previous.words.push(...words.filter(({ term }) => !findPortionSize(term)));
    return true;
  }
  // "oatmeal (40 g dry)".
  if (measure && relation === 'detail') previous.words.push(...words);
  else if (measure && hasSignificantWord(phrase) && relation !== 'without')
    return isAdverbialPhrase;
  // "on a plate" is not an amount.
  if (measure && (measure.quantity !== null || !isAdverbialPhrase))
    attachTrailingMeasure(previous, measure, isPerUnit);
  if (!measure && relation !== 'aside' && relation !== 'without') previous.words.push(...words);
  return true;
}

function isExactName(words: readonly Word[], lexicon: Lexicon): boolean {
  const match = matchName(words, lexicon, null);
  return match?.missingWords.length === 0 && match.unexplainedWords.length === 0;
}

/** True for "bread, whole wheat": words that are no name alone but complete the previous one. */
function isNameSuffix(
  { measure, words }: Phrase,
  previous: Phrase | undefined,
  lexicon: Lexicon,
): boolean {
  return (
    previous !== undefined &&
    !measure &&
    matchName(words, lexicon)?.missingWords.length !== 0 &&
    isExactName([...words, ...previous.words], lexicon)
  );
}

function markDetail(phrase: Phrase, previous: Phrase | undefined, lexicon: Lexicon): Phrase {
  const isDetail =
    (DETAIL_RELATIONS.includes(phrase.relation) &&
      DETAIL_SUFFIX.test(phrase.words[phrase.words.length - 1]?.text ?? '')) ||
    (phrase.relation === 'comma' && isNameSuffix(phrase, previous, lexicon));
  return isDetail ? { ...phrase, relation: 'detail' } : phrase;
}

/** True for the weight in "a shake made with fruit and dairy (300 g)", where "dairy" is no food. */
function isWeightAfterModifiers(phrase: Phrase, previous: Phrase): boolean {
  return (
    !previous.measure &&
    !previous.words.some(isContentWord) &&
    isExactUnit(phrase.measure?.unit ?? null) &&
    !hasSignificantWord(phrase) &&
    !isPartitive(phrase)
  );
}

/** True for "and ate 3 slices", which gives the amount of the food before it. */
function isEatenAmount({ segments }: Clause): boolean {
  const words = segments.flatMap((segment) => segment.words);
  return (
    segments.some((segment) => hasExplicitMeasure(segment) && !isPartitive(segment)) &&
    words.some(({ text }) => isEatingVerb(text)) &&
    words.every(({ wordClass }) => wordClass === 'filler')
  );
}

/** Splits a sentence into phrases that each have a content word or an unused measure. */
export function splitPhrases(sentenceWords: readonly Word[], lexicon: Lexicon): Phrase[] {
  const phrases: Phrase[] = [];
  let pendingRelation: Relation | null = null;
  for (const clause of splitClauses(sentenceWords, lexicon)) {
    const relation: Relation =
      isEatenAmount(clause) && phrases.length > 0
        ? 'comma'
        : combineRelations(pendingRelation, clause.relation);
    const isPerUnit = clause.segments.some(isDistributive);
    const clausePhrases: Phrase[] = assignMeasures({ ...clause, relation }, lexicon).filter(
      (phrase) => hasExplicitMeasure(phrase) || hasSignificantWord(phrase),
    );
    pendingRelation = clausePhrases.length === 0 ? relation : null;
    for (const phrase of clausePhrases) {
      if (
        phrases.length > 1 &&
        isWeightAfterModifiers(phrase, phrases[phrases.length - 1] as Phrase)
      ) {
        phrases.pop();
        phrase.relation = 'detail';
      }
      const previous = phrases[phrases.length - 1];
      // In "латте без сахара большой" the size is the drink's.
      if (
        previous &&
        phrase.relation === 'without' &&
        findPortionSize(phrase.words.at(-1)?.term ?? '')
      )
        previous.words.push(...phrase.words.splice(-1));
      // In "a large, ripe banana" the first phrase waits for its noun.
      const isPreviousOpen = previous !== undefined && !previous.words.some(isContentWord);
      if (isPreviousOpen && !phrase.measure && phrase.relation !== 'separate')
        previous.words.push(...phrase.words);
      else if (
        phrase.words.some(isContentWord) ||
        !extendPreviousPhrase(isPreviousOpen ? undefined : previous, phrase, isPerUnit)
      )
        phrases.push(markDetail(phrase, previous, lexicon));
    }
  }
  return phrases.filter(
    (phrase) =>
      phrase.words.some(isContentWord) ||
      phrase.measure?.quantity ||
      (phrase.measure && isPartitive(phrase)),
  );
}
