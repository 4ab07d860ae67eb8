import type { Aisle } from '../../catalog/catalogTypes';
import { findFoodUnit, getAisle, isCountable, isDrink } from '../foodTraits';
import type { FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { findModifierRule } from '../matching/matchFood';
import { findHeadWord, isCompleteMatch, matchName, type NameMatch } from '../matching/matchName';
import { isCyrillic } from '../text/terms';
import { isContentWord, isPluralWord, negateWord, type Word } from '../vocabulary/wordClasses';
import { hasExplicitMeasure, hasTrailingMeasure, isCoordinated, type Phrase } from './phrase';

const MAX_JOINED_PHRASE_COUNT = 3;
/** A name with this many content words does not match two phrases by chance. */
const MIN_DISTINCTIVE_WORD_COUNT = 3;
const NON_FILLING_AISLES: readonly Aisle[] = ['other', 'bakery', 'frozen', 'snacks'];

function isDistinctive({ words }: FoodName): boolean {
  return words.filter(isContentWord).length >= MIN_DISTINCTIVE_WORD_COUNT;
}

/** Concatenates the phrases if at most one measure applies to them, at their start or end. */
function concatenatePhrases(first: Phrase, others: readonly Phrase[]): Phrase | null {
  const last = others[others.length - 1];
  const trailingMeasure =
    !hasExplicitMeasure(first) && last && hasTrailingMeasure(last) ? last.measure : null;
  const isJoinable = others.every(
    ({ relation, measure, words }) =>
      !(measure && words.some(({ text }) => text === 'the')) &&
      !['separate', 'aside', 'list'].includes(relation) &&
      (!measure || measure === trailingMeasure),
  );
  if (!isJoinable || first.relation === 'without') return null;
  const otherWords = others.flatMap(({ relation, words }) =>
    relation === 'without' ? words.map(negateWord) : words,
  );
  return {
    relation: first.relation,
    measure: trailingMeasure ?? first.measure,
    innerRelation: others.find(({ relation }) => relation === 'with' || relation === 'madeOf')
      ?.relation,
    words: [...first.words, ...otherWords],
  };
}

/** True when the name leaves no food of `joined` out: "toast with peanut butter" is not buttered toast. */
function isFullyExplained(
  { name, unexplainedWords }: NameMatch,
  first: Phrase,
  joined: Phrase,
  lexicon: Lexicon,
): boolean {
  const unmatchedWords = unexplainedWords.filter((word) =>
    first.words.includes(word)
      ? isContentWord(word) &&
        lexicon.hasTerm(word.term) &&
        !first.words.some(({ text }) => text === 'filled')
      : word.text !== 'fat',
  );

  const lastContentWord = joined.words.filter(isContentWord).pop();
  return (
    (unmatchedWords.length === 0 ||
      (isDistinctive(name) &&
        lastContentWord?.term === name.head &&
        !unmatchedWords.some((word) => first.words.includes(word)))) &&
    first.words.some((word) => isContentWord(word) && !unexplainedWords.includes(word)) &&
    first.words.every(
      (word) =>
        word.kind !== 'name' ||
        word.wordClass === 'filler' ||
        name.words.some(({ term }) => term === word.term),
    )
  );
}

/** Lists the food's names that have the words of `name`: "fruit yogurt", "yogurt with fruit". */
function listReorderedNames(name: FoodName, lexicon: Lexicon): FoodName[] {
  const terms = name.words.map(({ term }) => term);
  return lexicon
    .listNames(name.head)
    .filter(
      ({ food, words }) =>
        food === name.food &&
        words.length === terms.length &&
        words.every(({ term }) => terms.includes(term)),
    );
}

/** "Cookies and chocolate" is not "cookies with chocolate", nor is "rice and milk" rice milk. */
function hasSameStructure(name: FoodName, others: readonly Phrase[], headWord?: Word): boolean {
  if (name.connector === 'and') return true;
  if (!headWord) return others.length === 1 && !name.connector && isDistinctive(name);
  const isQualified = others.every(
    ({ relation }) => relation === 'without' || relation === 'detail',
  );
  return (
    name.head === headWord.term &&
    (name.connector !== undefined || isQualified || name.noun.isNamedByFilling)
  );
}

/** Joins phrases that together are one name: "macaroni and cheese", "салат с курицей". */
function joinByName(
  first: Phrase,
  others: readonly Phrase[],
  joined: Phrase,
  lexicon: Lexicon,
): Phrase | null {
  if (others.every(({ relation }) => relation === 'comma')) return null;
  const headWord = others.slice(0, 1).some(isCoordinated)
    ? undefined
    : findHeadWord(first.words, lexicon);
  const match = matchName(joined.words, lexicon, headWord ?? null);
  const plainWords = joined.words.filter(({ term }) => !lexicon.isInList(term, 'plainState'));
  // The name "cooked rice" would otherwise outscore "rice with milk" in "cooked rice with milk".
  if (match?.unexplainedWords.some(isContentWord) && plainWords.length < joined.words.length)
    return joinByName(first, others, { ...joined, words: plainWords }, lexicon);
  if (
    !isCompleteMatch(match) ||
    match.missingWords.some(({ wordClass }) => wordClass === 'variant')
  )
    return null;
  const { name, unexplainedWords } = match;
  const hasEveryPhrase = others.every(
    ({ relation, words }) =>
      relation === 'without' ||
      words.some((word) => isContentWord(word) && !unexplainedWords.includes(word)),
  );

  // "2 eggs and bacon" counts eggs, and a scoop measures the powder of a shake.
  const isMiscounted =
    first.measure?.unit === 'scoop'
      ? !findFoodUnit(name.food, ['scoop']) && isDrink(name.food)
      : hasExplicitMeasure(first) && !first.measure?.unit && !isCountable(name.food);
  if (
    !hasEveryPhrase ||
    !listReorderedNames(name, lexicon).some((wording) =>
      hasSameStructure(wording, others, headWord),
    ) ||
    isMiscounted ||
    !isFullyExplained(match, first, joined, lexicon)
  )
    return null;
  return { ...joined, headWord: joined.words.find(({ term }) => term === name.head) };
}

/** True for "a ham and cheese croissant", whose conjunction joins two modifiers of one noun. */
function hasJoinedModifiers(first: Phrase, others: readonly Phrase[], lexicon: Lexicon): boolean {
  const last = others[others.length - 1];
  const head = last && findHeadWord(last.words, lexicon)?.term;
  if (
    !head ||
    isCyrillic(head) ||
    !lexicon.getNoun(head).isFilledDish ||
    last.relation !== 'and' ||
    last.words.filter(({ term }) => lexicon.isHead(term)).length < 2
  )
    return false;
  return [first, ...others.slice(0, -1)].every((phrase) => {
    const food = matchName(phrase.words, lexicon)?.name.food;
    if (
      !food ||
      phrase.words.some(isPluralWord) ||
      (phrase !== first && phrase.relation !== 'comma')
    )
      return false;
    return !NON_FILLING_AISLES.includes(getAisle(food)) && !isDrink(food);
  });
}

function joinPhrases(first: Phrase, others: readonly Phrase[], lexicon: Lexicon): Phrase | null {
  const joined = concatenatePhrases(first, others);
  if (!joined) return null;
  const namedPhrase = joinByName(first, others, joined, lexicon);
  if (namedPhrase) return namedPhrase;
  if (hasJoinedModifiers(first, others, lexicon))
    return { ...joined, headWord: findHeadWord(joined.words, lexicon) };

  const isDetail = others.every(({ relation }) => relation === 'detail');
  const sugarWord = joined.words.find(
    ({ term }) => term.startsWith('-') && lexicon.isInList(term, 'sugarFree'),
  );
  const firstMatch = isDetail || sugarWord ? matchName(first.words, lexicon) : null;
  const isSugarRemoved =
    others.length === 1 &&
    firstMatch?.name.noun.isJuice === false &&
    findModifierRule(firstMatch.name.food, sugarWord?.term ?? '', lexicon)?.foodId !== undefined;
  if (!isDetail && !isSugarRemoved) return null;
  // "corn snacks (Cheetos)" is named by its parenthesis, "milk (oat)" by its noun.
  const isNamedByFirst = isSugarRemoved || firstMatch?.unexplainedWords.length === 0;
  return {
    ...joined,
    headWord: findHeadWord(isNamedByFirst ? first.words : joined.words, lexicon),
  };
}

/** Rejoins the dish names that "and", "with" or a parenthesis split into several phrases. */
export function joinDishNames(phrases: readonly Phrase[], lexicon: Lexicon): Phrase[] {
  const results: Phrase[] = [];
  for (let index = 0; index < phrases.length;) {
    const first = phrases[index] as Phrase;
    let count = Math.min(MAX_JOINED_PHRASE_COUNT, phrases.length - index);
    let joined: Phrase | null = null;
    for (; count > 1; count -= 1) {
      joined = joinPhrases(first, phrases.slice(index + 1, index + count), lexicon);
      if (joined) break;
    }
    results.push(joined ?? first);
    index += count;
  }
  return results;
}
