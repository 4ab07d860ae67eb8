import type { Lexicon } from '../matching/lexicon';
import { getAisle } from '../matching/matchFood';
import { findHeadWord, isCompleteMatch, matchName } from '../matching/matchName';
import { isCountable } from '../measures/resolveAmount';
import { isCyrillic } from '../text/terms';
import { isCompoundHead, isFilledDish } from '../vocabulary/foodClasses';
import { isContentWord, isPluralWord, negateWord, type Word } from '../vocabulary/wordClasses';
import { isExplicitMeasure, type Phrase } from './phrases';

/** A phrase whose head noun is fixed, because its word order no longer shows it. */
export interface JoinedPhrase extends Phrase {
  headWord?: Word;
}

const MAX_JOINED_PHRASE_COUNT = 3;

/** Concatenates `phrases` if one measure at most applies to them, at their start or end. */
function concatenatePhrases(first: Phrase, others: readonly Phrase[]): Phrase | null {
  const last = others[others.length - 1];
  const trailingMeasure =
    !first.measure && last?.measure && last.measure.start > (last.words[0]?.start ?? 0)
      ? last.measure
      : null;
  const isJoinable = others.every(
    ({ relation, measure }) =>
      relation !== 'separate' && relation !== 'aside' && (!measure || measure === trailingMeasure),
  );
  if (!isJoinable || first.relation === 'without') return null;
  const otherWords = others.flatMap(({ relation, words }) =>
    relation === 'without' ? words.map(negateWord) : words,
  );
  return {
    relation: first.relation,
    measure: first.measure ?? trailingMeasure,
    words: [...first.words, ...otherWords],
  };
}

/** Joins phrases that together are one name: "macaroni and cheese", "салат с курицей". */
function joinByName(
  first: Phrase,
  others: readonly Phrase[],
  joined: Phrase,
  lexicon: Lexicon,
): JoinedPhrase | null {
  const isCoordinated = others.some(({ relation }) => relation === 'and' || relation === 'comma');
  const headWord = findHeadWord(
    others[0]?.relation === 'and' || others[0]?.relation === 'comma' ? [] : first.words,
    lexicon,
  );
  const match = matchName(joined.words, lexicon, headWord ?? null);
  if (
    !isCompleteMatch(match) ||
    match.missingWords.some(({ wordClass }) => wordClass === 'variant')
  )
    return null;
  const { name, unexplainedWords } = match;
  const isExplained =
    unexplainedWords.every(
      (word) => first.words.includes(word) && !(isContentWord(word) && lexicon.hasTerm(word.term)),
    ) && first.words.some((word) => isContentWord(word) && !unexplainedWords.includes(word));
  const isListed = others.every(({ relation }) => relation === 'comma');
  const hasSameStructure = name.hasConnector
    ? !isListed
    : !isCoordinated && name.head === headWord?.term;
  // "2 eggs and bacon" counts eggs, not servings of a dish.
  const isCounted = isExplicitMeasure(joined.measure) && !joined.measure.unit;
  if (!isExplained || !hasSameStructure || (isCounted && !isCountable(name.food))) return null;
  return { ...joined, headWord: joined.words.find(({ term }) => term === name.head) };
}

/** True for "a ham and cheese croissant", whose conjunction joins two modifiers of one noun. */
function hasJoinedModifiers(first: Phrase, others: readonly Phrase[], lexicon: Lexicon): boolean {
  const last = others[others.length - 1];
  const head = last && findHeadWord(last.words, lexicon)?.term;
  if (
    !head ||
    isCyrillic(head) ||
    last.relation !== 'and' ||
    last.words.filter(isContentWord).length < 2
  )
    return false;
  return [first, ...others.slice(0, -1)].every((phrase) => {
    const name = matchName(phrase.words, lexicon)?.name;
    if (
      !name ||
      phrase.words.some(isPluralWord) ||
      (phrase !== first && phrase.relation !== 'comma')
    )
      return false;
    const isIngredient = [
      'meat',
      'seafood',
      'dairy',
      'produce',
      'canned',
      'condiments',
      'spices',
    ].includes(getAisle(name.food));
    if (!isIngredient || name.food.ingredients.length > 0) return false;
    const isCounted = first.measure !== null && first.measure.unit === null;
    return isFilledDish(head) || (isCompoundHead(head) && isCounted && !isCountable(name.food));
  });
}

function joinPhrases(
  first: Phrase,
  others: readonly Phrase[],
  lexicon: Lexicon,
): JoinedPhrase | null {
  const joined = concatenatePhrases(first, others);
  if (!joined) return null;
  return (
    joinByName(first, others, joined, lexicon) ??
    (hasJoinedModifiers(first, others, lexicon) ? joined : null)
  );
}

/** Rejoins the dish names that "and", "with" or "without" split into several phrases. */
export function joinDishNames(phrases: readonly Phrase[], lexicon: Lexicon): JoinedPhrase[] {
  const results: JoinedPhrase[] = [];
  for (let index = 0; index < phrases.length;) {
    const first = phrases[index] as Phrase;
    let count = Math.min(MAX_JOINED_PHRASE_COUNT, phrases.length - index);
    let joined: JoinedPhrase | null = null;
    for (; count > 1; count -= 1) {
      joined = joinPhrases(first, phrases.slice(index + 1, index + count), lexicon);
      if (joined) break;
    }
    results.push(joined ?? first);
    index += count;
  }
  return results;
}
