import type { Lexicon } from '../matching/lexicon';
import type { Relation } from '../vocabulary/connectors';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { assignMeasures, attachTrailingMeasure, isDistributive } from './assignMeasures';
import { splitClauses } from './clauses';
import { hasExplicitMeasure, isPartitive, type Phrase } from './phrase';

const FORWARD_RELATIONS: readonly Relation[] = [
  'separate',
  'and',
  'with',
  'madeOf',
  'list',
  'correction',
];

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
  if (FORWARD_RELATIONS.includes(relation) || isPartitive(phrase)) return false;
  // "oatmeal (40 g dry)", "rice, 1 cup cooked".
  const isDetail =
    relation === 'detail' || (relation === 'comma' && measure?.unit && !previous.measure);
  if (measure && isDetail) previous.words.push(...words);
  else if (measure && hasSignificantWord(phrase) && relation !== 'without')
    return isAdverbialPhrase;
  // Neither "on a plate" nor "at mile 8" is an amount.
  const isAmount = isAdverbialPhrase
    ? measure?.quantity && (measure.unit ?? relation === 'medium')
    : (measure?.quantity ?? !previous.measure?.unit);
  if (measure && (isAmount || measure.quantity === 0 || measure.isMultiplier))
    attachTrailingMeasure(previous, measure, isPerUnit);
  if (!measure && relation !== 'aside' && relation !== 'without') previous.words.push(...words);
  return true;
}

/** Splits a sentence into phrases that each have a content word or an unused measure. */
export function splitPhrases(sentenceWords: readonly Word[], lexicon: Lexicon): Phrase[] {
  const phrases: Phrase[] = [];
  let pendingRelation: Relation | null = null;
  for (const clause of splitClauses(sentenceWords)) {
    const relation = combineRelations(pendingRelation, clause.relation);
    const isPerUnit = clause.segments.some(isDistributive);
    const clausePhrases: Phrase[] = assignMeasures({ ...clause, relation }, lexicon).filter(
      (phrase) => hasExplicitMeasure(phrase) || hasSignificantWord(phrase),
    );
    pendingRelation = clausePhrases.length === 0 ? relation : null;
    for (const phrase of clausePhrases) {
      const previous = phrases[phrases.length - 1];
      // In "a large, ripe banana" the first phrase waits for its noun.
      const isPreviousOpen = previous !== undefined && !previous.words.some(isContentWord);
      // "2 poached with toast" does not count the toast.
      const isCounted =
        previous?.measure?.quantity && (previous.measure.unit ?? 'piece') === 'piece';
      const isNewFood = phrase.relation === 'separate' || (phrase.relation === 'with' && isCounted);
      if (isPreviousOpen && !phrase.measure && !isNewFood) previous.words.push(...phrase.words);
      else if (
        phrase.words.some(isContentWord) ||
        !extendPreviousPhrase(isPreviousOpen ? undefined : previous, phrase, isPerUnit)
      )
        phrases.push(phrase);
    }
  }
  return phrases.filter((phrase) => phrase.words.some(isContentWord) || hasExplicitMeasure(phrase));
}
