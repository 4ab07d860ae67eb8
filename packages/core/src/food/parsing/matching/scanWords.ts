import { stemWord } from '../../catalog/tokenizer';
import { findMeasureUnit, getUnitKind } from '../measureUnits';
import { getTextAt, skipTerms, type Token } from '../text/tokens';
import { hasProseEnding, isSubjectOrMeal } from '../vocabulary/fillerWords';
import { isCookingMethod } from '../vocabulary/modifiers';
import { classifyToken, isContentWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';
import { scanStandardTokens } from './nameIndex';
import { findDiminutiveBase, hasNameWithTerms, joinCompoundWords } from './spelling';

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

/** True for the verb of "dipped in honey" and "loaded with cheese". */
function isLinkingParticiple({ text, term }: Token, nextText: string): boolean {
  return (
    /[a-z]{3}[^e]ed$/.test(text) &&
    /^(in|into|with|around)$/.test(nextText) &&
    !isCookingMethod(term)
  );
}

function classifyWithLexicon(tokens: readonly Token[], index: number, lexicon: Lexicon): Word {
  const word = classifyToken(tokens[index] as Token);
  const previousText = getTextAt(tokens, index - 1);
  if (
    isLinkingParticiple(word, getTextAt(tokens, index + 1)) &&
    !lexicon.isInList(word.term, 'preparation')
  )
    return { ...word, wordClass: 'filler' };
  // "tender" is prose in "a tender steak", but the noun of "a chicken tender".
  if (
    word.wordClass === 'filler' &&
    lexicon.isHead(word.term) &&
    hasNameWithTerms(stemWord(previousText), word.term, lexicon)
  )
    return { ...word, wordClass: 'content' };
  if (!isContentWord(word)) return word;
  const baseTerm = findDiminutiveBase(word.term, lexicon);
  if (baseTerm && !lexicon.brandAliases.has(word.term)) return { ...word, term: baseTerm };
  const isVerb = /^(i|we)$/.test(previousText);
  const isProse = hasProseEnding(word.text) || lexicon.isInList(word.term, 'adverbialNoun');
  const isBrand = previousText === 'a' && lexicon.brandAliases.has(word.term) && !tokens[index + 1];
  return isVerb || (isProse && !lexicon.hasTerm(word.term) && !isBrand)
    ? { ...word, wordClass: 'filler' }
    : word;
}

/** Tokenizes and classifies `text`. The tokens of a fixed name or an idiom get the kind `name`. */
export function scanWords(text: string, lexicon: Lexicon): Word[] {
  let fixedEndIndex = 0;
  return joinCompoundWords(scanStandardTokens(text, lexicon.standardWords), lexicon).map(
    (_, index, tokens) => {
      if (index >= fixedEndIndex) fixedEndIndex = skipFixedName(tokens, index, lexicon);
      const word = classifyWithLexicon(tokens, index, lexicon);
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
