import { stemWord } from '../../catalog/tokenizer';
import { findMeasureUnit, getUnitKind } from '../measureUnits';
import { isCyrillic, WORD_PATTERNS } from '../text/terms';
import { getTextAt, skipTerms, type Token } from '../text/tokens';
import { classifyToken, isCookingMethod, isFoodWord, type Word } from '../vocabulary/wordClasses';
import type { Lexicon } from './lexicon';
import { scanStandardTokens } from './nameIndex';
import { findDiminutiveBase, hasNameWithTerms, joinCompoundWords } from './spelling';

/** Returns the index after the longest fixed name at `index`, or `index` if there is none. */
function skipFixedName(tokens: readonly Token[], index: number, lexicon: Lexicon): number {
  const firstTerm = tokens[index]?.term ?? '';
  const unit = findMeasureUnit(firstTerm);
  // In "1 pound cake flour" and "3 ears of corn" the unit belongs to the number.
  const isCounted = unit && tokens[index - 1]?.kind === 'number';
  if (isCounted && (getUnitKind(unit) !== 'count' || tokens[index + 1]?.text === 'of'))
    return index;
  // "филе" or "decaf" names a food only when it modifies none.
  const isFoodToken = (token?: Token): boolean => isFoodWord(token && classifyToken(token));
  const names = lexicon
    .listFixedNames(firstTerm)
    .filter((terms) => terms[1] ?? ![tokens[index - 1], tokens[index + 1]].some(isFoodToken));
  return Math.max(index, ...names.map((terms) => skipTerms(tokens, index, terms)));
}

function classifyWithLexicon(tokens: readonly Token[], index: number, lexicon: Lexicon): Word {
  const word = classifyToken(tokens[index] as Token);
  const previousText = getTextAt(tokens, index - 1);
  const { text, term, wordClass } = word;
  // The participles of "dipped in honey" and "loaded with cheese" only link two foods.
  const isLink = /[a-z]{3}[^e]ed (in|into|with|around)$/.test(
    `${text} ${getTextAt(tokens, index + 1)}`,
  );
  if (isLink && !isCookingMethod(term) && !lexicon.isInList(term, 'preparation'))
    return { ...word, wordClass: 'filler' };
  // "tender" is prose in "a tender steak", but the noun of "a chicken tender".
  const isPossibleHead = wordClass === 'filler' && lexicon.isHead(term);
  if (isPossibleHead && hasNameWithTerms(stemWord(previousText), term, lexicon))
    return { ...word, wordClass: 'content' };
  if (wordClass !== 'content') return word;
  const baseTerm = !lexicon.brandAliases.has(term) && findDiminutiveBase(term, lexicon);
  if (baseTerm) return { ...word, term: baseTerm };
  const isAdverbial = lexicon.isInList(term, 'adverbialNoun');
  // "Walking" is part of a name only in "walking taco".
  const isNameWord =
    (isAdverbial || text.endsWith('ing')) && !lexicon.isHead(term) && !isCyrillic(text)
      ? [-1, 1].some((offset) =>
          hasNameWithTerms(tokens[index + offset]?.term ?? '', term, lexicon),
        )
      : lexicon.hasTerm(term);
  const isProse = (isAdverbial || WORD_PATTERNS.proseEnding.test(text)) && !isNameWord;
  return isProse || /^(i|we)$/.test(previousText) ? { ...word, wordClass: 'filler' } : word;
}

/** Tokenizes and classifies `text`. The tokens of a fixed name get the kind `name`. */
export function scanWords(text: string, lexicon: Lexicon): Word[] {
  const tokens = joinCompoundWords(scanStandardTokens(text, lexicon.standardWords), lexicon);
  let fixedEndIndex = 0;
  return tokens.map(({ term }, index) => {
    if (index >= fixedEndIndex) fixedEndIndex = skipFixedName(tokens, index, lexicon);
    const word = classifyWithLexicon(tokens, index, lexicon);
    const wordClass = lexicon.hasTerm(term) ? 'content' : word.wordClass;
    if (index < fixedEndIndex) return { ...word, kind: 'name', wordClass };
    // The "breakfast" of "breakfast burrito" is part of a name, not the meal.
    const isMeal = WORD_PATTERNS.subjectOrMeal.test(word.text) && tokens[index - 1]?.text !== 'for';
    const names = isMeal ? lexicon.listNames(tokens[index + 1]?.term ?? '') : [];
    const isNamePrefix = names.some(({ words }) => words.length === 2 && words[0]?.term === term);
    return isNamePrefix ? { ...word, kind: 'name' } : word;
  });
}
