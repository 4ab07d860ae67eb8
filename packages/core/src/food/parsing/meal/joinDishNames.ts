import { getAisle, isCountable, isDrink } from '../foodTraits';
import type { FoodName } from '../matching/foodNames';
import type { Lexicon } from '../matching/lexicon';
import { findHeadWord, matchName } from '../matching/matchName';
import { isCyrillic } from '../text/terms';
import {
  isContentWord,
  isFoodWord,
  isPluralWord,
  negateWord,
  type Word,
} from '../vocabulary/wordClasses';
import { hasExplicitMeasure, hasTrailingMeasure, isCoordinated, type Phrase } from './phrase';

const MAX_JOINED_PHRASE_COUNT = 3;
/** A name with this many content words does not match two phrases by chance. */
const MIN_DISTINCTIVE_WORD_COUNT = 3;

/** Concatenates the phrases if at most one measure applies to them, at their start or end. */
function concatenatePhrases(first: Phrase, others: Phrase[]): Phrase | null {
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

/** Returns the head of the name that the phrases form: "macaroni and cheese", "салат с курицей". */
function findJoinedHead(
  first: Phrase,
  others: Phrase[],
  joined: Phrase,
  lexicon: Lexicon,
): Word | undefined {
  const headWord = others.slice(0, 1).some(isCoordinated)
    ? null
    : findHeadWord(first.words, lexicon);
  const { words } = joined;
  const match = matchName(words, lexicon, headWord ?? null);
  if (!match || match.missingWords.some(isFoodWord)) return undefined;
  const { name, unexplainedWords } = match;
  const isDistinctive = name.words.filter(isContentWord).length >= MIN_DISTINCTIVE_WORD_COUNT;
  // "Toast with peanut butter" is not buttered toast.
  const isExplained = unexplainedWords.every((word) =>
    first.words.includes(word)
      ? !isContentWord(word) ||
        !lexicon.hasTerm(word.term) ||
        words.some(({ text }) => text === 'filled')
      : isDistinctive && words.findLast(isContentWord)?.term === name.head,
  );

  // "Cookies and chocolate" is not "cookies with chocolate", nor is "rice and milk" rice milk.
  const isQualified = others.every(
    ({ relation }) => relation === 'without' || relation === 'detail',
  );
  // "Ham and cheese sandwich" may be stored as "ham cheese sandwich".
  const isFillingPair = others.length === 1 && !first.words.filter(isContentWord)[1];
  const hasSameStructure = ({ foodId, words: { length }, head, connector }: FoodName): boolean => {
    if (foodId !== name.foodId || length !== name.words.length) return false;
    if (connector === 'and') return true;
    if (!headWord) return !connector && isFillingPair && isDistinctive && name.noun.isFilledDish;
    return head === headWord.term && (!!connector || isQualified || name.noun.isNamedByFilling);
  };
  // "2 eggs and bacon" counts eggs, and a scoop measures the powder of a shake.
  const isMiscounted =
    first.measure?.unit === 'scoop'
      ? isDrink(name.food)
      : hasExplicitMeasure(first) && !first.measure?.unit && !isCountable(name.food);
  if (!isExplained || isMiscounted) return undefined;
  const hasWording = lexicon.listNames(name.head).some(hasSameStructure);
  return words.find(({ term }) => hasWording && term === name.head);
}

/** True for "a ham and cheese croissant", whose conjunction joins two modifiers of one noun. */
function hasJoinedModifiers(first: Phrase, others: Phrase[], lexicon: Lexicon): boolean {
  const { relation, words } = others.at(-1) ?? first;
  const [head, modifier] = words.filter(isContentWord).reverse();
  if (relation !== 'and' || !head || !modifier || isCyrillic(head.term)) return false;
  const isFilling = (phrase: Phrase): boolean => {
    if (phrase.words.some(isPluralWord) || (phrase !== first && phrase.relation !== 'comma'))
      return false;
    const food = matchName(phrase.words, lexicon)?.name.food;
    return food !== undefined && !/other|bakery|frozen|snacks|drinks/.test(getAisle(food));
  };
  return (
    lexicon.getNoun(head.term).isFilledDish && [first, ...others].slice(0, -1).every(isFilling)
  );
}

function joinPhrases(first: Phrase, others: Phrase[], lexicon: Lexicon): Phrase | null {
  const joined = concatenatePhrases(first, others);
  if (!joined || others.every(({ relation }) => relation === 'comma')) return null;
  const headWord = findJoinedHead(first, others, joined, lexicon);
  if (headWord) return { ...joined, headWord };
  const isDetail = others.every(({ relation }) => relation === 'detail');
  if (!isDetail && !hasJoinedModifiers(first, others, lexicon)) return null;
  // "corn snacks (Cheetos)" is named by its parenthesis, "milk (oat)" by its noun.
  const isNamedByFirst = isDetail && matchName(first.words, lexicon)?.unexplainedWords.length === 0;
  return { ...joined, headWord: findHeadWord((isNamedByFirst ? first : joined).words, lexicon) };
}

/** Rejoins the dish names that "and", "with" or a parenthesis split into several phrases. */
export function joinDishNames(phrases: readonly Phrase[], lexicon: Lexicon): Phrase[] {
  const results = [...phrases];
  for (const [index, first] of results.entries()) {
    const others = results.slice(index + 1, index + MAX_JOINED_PHRASE_COUNT);
    let joined: Phrase | null = null;
    while (others.length > 0 && !(joined = joinPhrases(first, others, lexicon))) others.pop();
    if (joined) results.splice(index, others.length + 1, joined);
  }
  return results;
}
