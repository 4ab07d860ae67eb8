import { isWithinEditDistance } from '../../catalog/matchWords';
import { stemWord } from '../../catalog/tokenizer';
import { findMeasureUnit } from '../measureUnits';
import { skipToken, type Token } from '../text/tokens';
import { isContentWord, type Word } from '../vocabulary/wordClasses';
import { isIgnoredInName } from './foodNames';
import type { Lexicon } from './lexicon';

const MIN_LENGTH_FOR_ONE_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 9;
const MAX_WORD_LENGTH = 30;
const MIN_COMPOUND_PART_LENGTH = 3;

const DIMINUTIVE_SUFFIXES = [
  'очк',
  'ечк',
  'ичк',
  'ушк',
  'ышк',
  'ишк',
  'чик',
  'ик',
  'ек',
  'к',
  'иц',
];
/** Consonants that a diminutive suffix replaces: огурчик and огурец, курочка and курица. */
const BASE_SUFFIXES = ['', 'к', 'ц', 'иц'];

/** Returns the term of the food noun of which `term` is a Russian diminutive. */
export function findDiminutiveBase(term: string, lexicon: Lexicon): string | undefined {
  return DIMINUTIVE_SUFFIXES.filter(
    (suffix) => term.endsWith(suffix) && term.length >= suffix.length + 3,
  )
    .flatMap((suffix) =>
      BASE_SUFFIXES.map((ending) => stemWord(term.slice(0, -suffix.length) + ending)),
    )
    .find(
      (candidate) =>
        lexicon.isHead(candidate) &&
        // A diminutive that names other foods, as "сырок" does, keeps its own meaning.
        lexicon
          .listNames(term)
          .every(({ foodId }) =>
            lexicon
              .listNames(candidate)
              .some((name) => name.foodId === foodId && name.words.length === 1),
          ),
    );
}

export function hasNameWithTerms(firstTerm: string, secondTerm: string, lexicon: Lexicon): boolean {
  return lexicon
    .listNames(secondTerm)
    .some(({ words }) => words.some(({ term }) => term === firstTerm));
}

/** Joins words such as "lemon grass" or "semi-sweet" that the names only spell as one. */
export function joinCompoundWords(tokens: readonly Token[], lexicon: Lexicon): Token[] {
  const joinedTokens: Token[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const first = tokens[index] as Token;
    const secondIndex = skipToken(tokens, index + 1, '-');
    const second = tokens[secondIndex];
    const text = first.kind === 'word' && second?.kind === 'word' ? first.text + second.text : '';
    const term =
      /^[a-z]+$/.test(text) && first.text.length >= MIN_COMPOUND_PART_LENGTH ? stemWord(text) : '';
    if (
      second &&
      term &&
      lexicon.hasTerm(term) &&
      !findMeasureUnit(first.term) &&
      !lexicon.brandAliases
        .get(tokens[index - 1]?.term ?? '')
        ?.some(({ terms }) => terms[1] === first.term) &&
      // "and a" is grammar, although "anda curry" is a name.
      !(isIgnoredInName(first.text) && isIgnoredInName(second.text)) &&
      !hasNameWithTerms(first.term, second.term, lexicon) &&
      !hasNameWithTerms(second.term, first.term, lexicon)
    ) {
      joinedTokens.push({ ...first, text, term, end: second.end });
      index = secondIndex;
    } else {
      joinedTokens.push(first);
    }
  }
  return joinedTokens;
}

/** Splits a word such as "hotdog" or "icecream" where one name has both parts. */
function splitCompoundWord(word: Word, lexicon: Lexicon): Word[] | null {
  const { text } = word;
  for (
    let length = MIN_COMPOUND_PART_LENGTH;
    length <= text.length - MIN_COMPOUND_PART_LENGTH;
    length += 1
  ) {
    const firstTerm = stemWord(text.slice(0, length));
    const secondTerm = stemWord(text.slice(length));
    if (hasNameWithTerms(firstTerm, secondTerm, lexicon))
      return [firstTerm, secondTerm].map((term) => ({ ...word, term }));
  }
  return null;
}

function findSimilarTerm({ term, text }: Word, lexicon: Lexicon): string | undefined {
  if (text.length < MIN_LENGTH_FOR_ONE_TYPO) return undefined;
  const candidates = lexicon.listTerms(term.charAt(0));
  const findWithinEditDistance = (editCount: number): string | undefined =>
    candidates.find((candidate) => isWithinEditDistance(term, candidate, editCount, false));
  return (
    findWithinEditDistance(1) ??
    (text.length >= MIN_LENGTH_FOR_TWO_TYPOS ? findWithinEditDistance(2) : undefined)
  );
}

/** Replaces each unknown content word that is a misspelling of a known one. */
export function respellWords(words: readonly Word[], lexicon: Lexicon): Word[] {
  return words.flatMap((word) => {
    if (!isContentWord(word) || lexicon.hasTerm(word.term) || word.text.length > MAX_WORD_LENGTH)
      return word;
    return (
      splitCompoundWord(word, lexicon) ?? {
        ...word,
        term: findSimilarTerm(word, lexicon) ?? word.term,
      }
    );
  });
}
