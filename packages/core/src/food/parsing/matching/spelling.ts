import { isWithinEditDistance } from '../../catalog/matchWords';
import { stemWord } from '../../catalog/tokenizer';
import { findMeasureUnit } from '../measureUnits';
import { splitWordList } from '../text/terms';
import { skipToken, type Token } from '../text/tokens';
import type { Word } from '../vocabulary/wordClasses';
import vocabulary from '../vocabulary/words.json' with { type: 'json' };
import { isIgnoredInName } from './foodNames';
import type { Lexicon } from './lexicon';

const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_WORD_LENGTH = 30;
const MIN_PART_LENGTH = 3;

const DIMINUTIVE_SUFFIXES = splitWordList(vocabulary.diminutiveSuffixes);
/** Consonants that a diminutive suffix replaces: огурчик and огурец, курочка and курица. */
const BASE_SUFFIXES = ['', 'к', 'ц', 'иц'];

/** Returns the term of the food noun of which `term` is a Russian diminutive. */
export function findDiminutiveBase(
  term: string,
  { isHead, listNames }: Lexicon,
): string | undefined {
  // A diminutive that names other foods, as "сырок" does, keeps its own meaning.
  const isBase = (base: string): boolean =>
    isHead(base) &&
    listNames(term).every(({ foodId }) =>
      listNames(base).some((name) => name.foodId === foodId && name.words.length === 1),
    );
  return DIMINUTIVE_SUFFIXES.filter((suffix) => term.slice(MIN_PART_LENGTH).endsWith(suffix))
    .flatMap(({ length }) =>
      BASE_SUFFIXES.map((ending) => stemWord(term.slice(0, -length) + ending)),
    )
    .find(isBase);
}

export function hasNameWithTerms(firstTerm: string, secondTerm: string, lexicon: Lexicon): boolean {
  return lexicon
    .listNames(secondTerm)
    .some(({ words }) => words.some(({ term }) => term === firstTerm));
}

/** Joins words such as "lemon grass" or "semi-sweet" that the names only spell as one. */
export function joinCompoundWords(tokens: readonly Token[], lexicon: Lexicon): Token[] {
  let endIndex = 0;
  return tokens.flatMap((first, index) => {
    if (index < endIndex) return [];
    const secondIndex = skipToken(tokens, index + 1, '-');
    const second = tokens[secondIndex];
    if (second?.kind !== 'word' || !/^[a-z]{3}/.test(first.text)) return first;
    const text = first.text + second.text;
    const term = stemWord(text);
    const isCompound =
      lexicon.hasTerm(term) &&
      !findMeasureUnit(first.term) &&
      ![first.text, second.text].some(isIgnoredInName) &&
      !hasNameWithTerms(first.term, second.term, lexicon);
    if (isCompound) endIndex = secondIndex + 1;
    return isCompound ? { ...first, text, term, end: second.end } : first;
  });
}

/** Splits an unknown word such as "icecream" where one name has both parts, or corrects its typos. */
export function respellWord(word: Word, lexicon: Lexicon): Word[] {
  const { text } = word;
  if (word.term.length < MIN_LENGTH_FOR_ONE_TYPO || text.length > MAX_WORD_LENGTH) return [word];
  for (let length = MIN_PART_LENGTH; length <= text.length - MIN_PART_LENGTH; length += 1) {
    const terms = [stemWord(text.slice(0, length)), stemWord(text.slice(length))] as const;
    if (hasNameWithTerms(...terms, lexicon)) return terms.map((term) => ({ ...word, term }));
  }
  const findSimilarTerm = (editCount: number): string | undefined =>
    lexicon
      .listTerms(text.charAt(0))
      .filter(
        (term) =>
          term.length >= MIN_LENGTH_FOR_ONE_TYPO - 1 &&
          isWithinEditDistance(word.term, term, editCount, false),
      )
      // A common word is misspelled more often than a rare one.
      .sort((first, second) => lexicon.getFoodIds(second).size - lexicon.getFoodIds(first).size)[0];
  const term =
    findSimilarTerm(1) ?? (text.length >= MIN_LENGTH_FOR_TWO_TYPOS && findSimilarTerm(2));
  return [term ? { ...word, term } : word];
}
