import { stemWord } from '../../catalog/tokenizer';
import { findMeasureUnit, getUnitKind } from '../measureUnits';
import { getTextAt, skipTerms, type Token } from '../text/tokens';
import { isAdverbialNoun, isSubjectOrMeal } from '../vocabulary/circumstances';
import { skipFillerPhrase } from '../vocabulary/fillerPhrases';
import { hasProseEnding } from '../vocabulary/fillerWords';
import { classifyToken, isContentWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';
import { scanStandardTokens } from './nameIndex';
import { findDiminutiveBase, hasNameWithTerms, joinCompoundWords } from './spelling';

/** Foods that are also verbs of eating. */
const FOOD_VERB = /^(drink|dip|spread|spice|mix|shake)$/;

/** Returns the index after the longest fixed name at `index`, or `index` if there is none. */
function skipFixedName(tokens: readonly Token[], index: number, lexicon: Lexicon): number {
  const firstTerm = tokens[index]?.term ?? '';
  const unit = findMeasureUnit(firstTerm);
  // In "1 pound cake flour" and "3 ears of corn" the unit belongs to the number.
  if (
    unit &&
    tokens[index - 1]?.kind === 'number' &&
    (getUnitKind(unit) !== 'count' || tokens[index + 1]?.text === 'of')
  )
    return index;
  // "филе" or "decaf" names a food only when it modifies none.
  const isModifier = (): boolean =>
    [tokens[index - 1], tokens[index + 1]].some(
      (token) => token && ['content', 'variant'].includes(classifyToken(token).wordClass),
    );
  return lexicon.listFixedNames(firstTerm).reduce((endIndex, terms) => {
    if (terms.length === 1 && isModifier()) return endIndex;
    return Math.max(endIndex, skipTerms(tokens, index, terms));
  }, index);
}

function classifyWithLexicon(token: Token, previousText: string, lexicon: Lexicon): Word {
  const word = classifyToken(token);
  // "tender" is prose in "a tender steak", but the noun of "a chicken tender".
  if (
    word.wordClass === 'filler' &&
    lexicon.isHead(word.term) &&
    hasNameWithTerms(stemWord(previousText), word.term, lexicon)
  )
    return { ...word, wordClass: 'content' };
  if (!isContentWord(word)) return word;
  const baseTerm = findDiminutiveBase(word.term, lexicon);
  if (baseTerm) return { ...word, term: baseTerm };
  const isVerb =
    /^(i|we)$/.test(previousText) || (previousText === 'to' && FOOD_VERB.test(word.text));
  const isProse = hasProseEnding(word.text) || isAdverbialNoun(word.term);
  return isVerb || (isProse && !lexicon.hasTerm(word.term))
    ? { ...word, wordClass: 'filler' }
    : word;
}

/** Tokenizes and classifies `text`. The tokens of a fixed name or filler phrase get the kind `name`. */
export function scanWords(text: string, lexicon: Lexicon): Word[] {
  let fixedEndIndex = 0;
  let fillerEndIndex = 0;
  return joinCompoundWords(scanStandardTokens(text, lexicon.standardWords), lexicon).map(
    (token, index, tokens) => {
      if (index >= fillerEndIndex) fillerEndIndex = skipFillerPhrase(tokens, index);
      if (index < fillerEndIndex) return { ...token, kind: 'name', wordClass: 'filler' };
      if (index >= fixedEndIndex) fixedEndIndex = skipFixedName(tokens, index, lexicon);
      const word = classifyWithLexicon(token, getTextAt(tokens, index - 1), lexicon);
      // The "breakfast" of "breakfast burrito" is part of a name, not the meal.
      const isNamePrefix =
        isSubjectOrMeal(word.text) &&
        getTextAt(tokens, index - 1) !== 'for' &&
        lexicon
          .listNames(tokens[index + 1]?.term ?? '')
          .some(({ words }) => words.length === 2 && words[0]?.term === word.term);
      if (index >= fixedEndIndex) return isNamePrefix ? { ...word, kind: 'name' } : word;
      return {
        ...word,
        kind: 'name',
        wordClass: lexicon.hasTerm(word.term) ? 'content' : word.wordClass,
      };
    },
  );
}
